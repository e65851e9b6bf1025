import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('YearScreen', () => import('@/screens/year/YearScreen'));
