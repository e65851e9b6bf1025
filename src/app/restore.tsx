import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('RestoreScreen', () => import('@/screens/backup/RestoreScreen'));
