export { AppRoot as default } from '@/src/components/root/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/src/components/root/CrashScreen';

// A screen opened by a link has the Library behind it.
export const unstable_settings = { anchor: 'index' };
