import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit(
  'CategoriesScreen',
  () => import('@/screens/categories/CategoriesScreen'),
);
