export { LibraryScreen as default } from '@/src/components/library/LibraryScreen';
