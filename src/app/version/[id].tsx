import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('VersionScreen', () => import('@/screens/detail/VersionScreen'));
