export { WorkspaceScreen as default } from '@/src/components/workspace/WorkspaceScreen';
