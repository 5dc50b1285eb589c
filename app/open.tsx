export { OpenWithScreen as default } from '@/src/components/shortcut/OpenWithScreen';
