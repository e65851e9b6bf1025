export { RestoreScreen as default } from '@/screens/backup/RestoreScreen';
