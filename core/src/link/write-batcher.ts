import { Uint8ArrayList } from 'uint8arraylist';

const NOISE_RECORD_PAYLOAD_BYTES = 65_519;
/** Below `MAX_PIPE_MESSAGE_BYTES`, also as base64. */
const MAX_BATCH_BYTES = 11 * NOISE_RECORD_PAYLOAD_BYTES;

/**
 * Returns a function that collects the writes of one turn of the event loop. Small frames then
 * share a Noise record and a socket message, and bulk data fills whole records.
 */
export function createWriteBatcher(
  deferTask: (task: () => void) => void,
  writeBatch: (batch: Uint8ArrayList) => void,
): (bytes: Uint8Array | Uint8ArrayList) => void {
  const pending = new Uint8ArrayList();
  let isFlushScheduled = false;

  function writeBatches(minBatchBytes: number): void {
    while (pending.byteLength >= minBatchBytes) {
      const batch = pending.sublist(0, Math.min(pending.byteLength, MAX_BATCH_BYTES));
      pending.consume(batch.byteLength);
      writeBatch(batch);
    }
  }

  return (bytes) => {
    pending.append(bytes);
    writeBatches(MAX_BATCH_BYTES);
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    deferTask(() => {
      isFlushScheduled = false;
      writeBatches(1);
    });
  };
}
