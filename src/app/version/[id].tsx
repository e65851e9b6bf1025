export { VersionScreen as default } from '@/screens/detail/VersionScreen';
