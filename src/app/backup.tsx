import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('BackupScreen', () => import('@/screens/backup/BackupScreen'));
