// Metro puts `./none` or the stand-in in this module's place, as VAULT_ADS says.
export { adPorts } from './provider';
