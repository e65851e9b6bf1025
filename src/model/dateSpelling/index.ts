export { type DateOrder, type DateReading, readDateValue } from './dates';
export { readTermValue } from './terms';
