import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit(
  'CheckVaultScreen',
  () => import('@/screens/checkVault/CheckVaultScreen'),
);
