import { loadedOnVisit } from '@/screens/frame/loadedOnVisit';

export default loadedOnVisit(
  'RemindersScreen',
  () => import('@/screens/reminders/RemindersScreen'),
);
