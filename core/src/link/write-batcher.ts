import { Uint8ArrayList } from 'uint8arraylist';

const NOISE_RECORD_PAYLOAD_BYTES = 65_519;
const FLUSH_THRESHOLD_BYTES = 4 * NOISE_RECORD_PAYLOAD_BYTES;
/** Below `MAX_PIPE_MESSAGE_BYTES`, also as base64. */
const MAX_BATCH_BYTES = 8 * NOISE_RECORD_PAYLOAD_BYTES;

/**
 * Returns a function that collects the writes of one turn of the event loop. Small frames then
 * share a Noise record and a socket message.
 */
export function createWriteBatcher(
  deferTask: (task: () => void) => void,
  writeBatch: (batch: Uint8ArrayList) => void,
): (bytes: Uint8Array | Uint8ArrayList) => void {
  const pending = new Uint8ArrayList();
  let isFlushScheduled = false;

  function flushPending(): void {
    while (pending.byteLength > 0) {
      const batch = pending.sublist(0, Math.min(pending.byteLength, MAX_BATCH_BYTES));
      pending.consume(batch.byteLength);
      writeBatch(batch);
    }
  }

  return (bytes) => {
    pending.append(bytes);
    if (pending.byteLength >= FLUSH_THRESHOLD_BYTES) return flushPending();
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    deferTask(() => {
      isFlushScheduled = false;
      flushPending();
    });
  };
}
