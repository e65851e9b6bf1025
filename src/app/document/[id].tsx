import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('DocumentDetail', () => import('@/screens/detail/DocumentDetail'));
