import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('EditScreen', () => import('@/screens/editor/EditScreen'));
