import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit(
  'ImportExportScreen',
  () => import('@/screens/lists/ImportExportScreen'),
);
