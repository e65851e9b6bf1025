import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('AddManyScreen', () => import('@/screens/editor/many/AddManyScreen'));
