export { AddManyScreen as default } from '@/screens/editor/many/AddManyScreen';
