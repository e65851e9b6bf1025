export { SharedInScreen as default } from '@/screens/editor/SharedInScreen';
