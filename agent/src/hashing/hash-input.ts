import { claimRetained, isAwaitingConsumer, retainTransient } from '../memory/transient-buffers';

const BATCH_BYTES = 2 * 1024 * 1024;
/** Above what a link or a disk writer holds back. A consumer that lags further never reports. */
export const MAX_RETAINED_BYTES = 6 * 1024 * 1024;

/**
 * Collects the input of one hash in buffers that may move to another thread. A transient buffer
 * moves once the link or the disk has consumed it. Any other input is copied.
 */
interface HashInput {
  addBytes(bytes: Uint8Array): void;
  hasFullBatch(): boolean;
  takeBatch(): Uint8Array[];
  /** Copies the buffers that are not consumed yet. */
  takeAll(): Uint8Array[];
}

export function createHashInput(): HashInput {
  const batch: Uint8Array[] = [];
  /** These follow `batch`. The first still awaits its consumer. */
  const waitingBuffers: Uint8Array[] = [];
  let batchBytes = 0;
  let waitingBytes = 0;

  function fillBatch(maxWaitingBytes: number): void {
    for (let buffer = waitingBuffers[0]; buffer; buffer = waitingBuffers[0]) {
      if (waitingBytes <= maxWaitingBytes && isAwaitingConsumer(buffer)) return;
      waitingBuffers.shift();
      waitingBytes -= buffer.byteLength;
      batchBytes += buffer.byteLength;
      batch.push(claimRetained(buffer));
    }
  }

  function takeBatch(): Uint8Array[] {
    batchBytes = 0;
    return batch.splice(0);
  }

  return {
    addBytes(bytes) {
      waitingBuffers.push(retainTransient(bytes) ? bytes : new Uint8Array(bytes));
      waitingBytes += bytes.byteLength;
      fillBatch(MAX_RETAINED_BYTES);
    },
    hasFullBatch: () => batchBytes >= BATCH_BYTES,
    takeBatch,
    takeAll() {
      fillBatch(0);
      return takeBatch();
    },
  };
}
