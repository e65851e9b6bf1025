export { subtleCrypto as deviceCrypto } from './subtleCrypto';
