export { ExportScreen as default } from '@/src/components/export/ExportScreen';
