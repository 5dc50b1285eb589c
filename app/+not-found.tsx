export { NotFoundScreen as default } from '@/src/components/library/NotFoundScreen';
