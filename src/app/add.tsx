import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('AddScreen', () => import('@/screens/editor/AddScreen'));
