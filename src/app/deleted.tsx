import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('DeletedScreen', () => import('@/screens/deleted/DeletedScreen'));
