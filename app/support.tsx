export { SupportScreen as default } from '@/src/components/support/SupportScreen';
