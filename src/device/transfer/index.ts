export { transferPorts } from './transfer';
