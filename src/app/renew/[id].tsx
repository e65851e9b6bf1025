export { RenewScreen as default } from '@/screens/editor/EditScreen';
