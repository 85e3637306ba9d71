import { Uint8ArrayList } from 'uint8arraylist';

const NOISE_RECORD_PAYLOAD_BYTES = 65_519;
const BATCH_BYTES = 4 * NOISE_RECORD_PAYLOAD_BYTES;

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

  function flushBytes(byteCount: number): void {
    const batch = pending.sublist(0, byteCount);
    pending.consume(byteCount);
    writeBatch(batch);
  }

  function flushRemainder(): void {
    isFlushScheduled = false;
    if (pending.byteLength > 0) flushBytes(pending.byteLength);
  }

  return (bytes) => {
    pending.append(bytes);
    while (pending.byteLength >= BATCH_BYTES) flushBytes(BATCH_BYTES);
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    deferTask(flushRemainder);
  };
}
