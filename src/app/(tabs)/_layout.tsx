export { TabScreens as default } from '@/screens/frame/TabScreens';
