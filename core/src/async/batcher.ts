export { splitIntoBatches } from './split-into-batches';
