import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('ShareScreen', () => import('@/screens/share/ShareScreen'));
