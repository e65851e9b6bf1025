export { YearScreen as default } from '@/screens/year/YearScreen';
