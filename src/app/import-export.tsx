export { ImportExportScreen as default } from '@/screens/lists/ImportExportScreen';
