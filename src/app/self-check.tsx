import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit(
  'SelfCheckScreen',
  () => import('@/screens/selfCheck/SelfCheckScreen'),
);
