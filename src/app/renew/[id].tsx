import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('RenewScreen', () => import('@/screens/editor/EditScreen'));
