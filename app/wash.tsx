export { WashScreen as default } from '@/src/components/shortcut/WashScreen';
