// The one target for `import()`. With several, the bundler would move their shared code into the
// chunk that the first screen loads.
export { readDocument } from './readDocument';
export { sensitivePlaces } from './sensitivePlaces';
export { textOfSheet } from './textOfSheet';
