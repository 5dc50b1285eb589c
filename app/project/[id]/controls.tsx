export { ControlsScreen as default } from '@/src/components/controls/ControlsScreen';
