export { ReleasePrepScreen as default } from '@/src/components/release/ReleasePrepScreen';
