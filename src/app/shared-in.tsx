import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('SharedInScreen', () => import('@/screens/editor/SharedInScreen'));
