export { SelfCheckScreen as default } from '@/screens/selfCheck/SelfCheckScreen';
