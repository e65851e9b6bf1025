export { EditScreen as default } from '@/screens/editor/EditScreen';
