export * from './dates';
export * from './numbers';
export * from './translator';
export * from './words';
