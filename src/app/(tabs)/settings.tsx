import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit('Settings', () => import('@/screens/settings/Settings'));
