export { AddScreen as default } from '@/screens/editor/AddScreen';
