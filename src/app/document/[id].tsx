export { DocumentDetail as default } from '@/screens/detail/DocumentDetail';
