import { Uint8ArrayList } from 'uint8arraylist';

/** Returns a function that collects the records of one pipe message, so that yamux runs once for all. */
export function createReadBatcher(
  readBatch: (batch: Uint8ArrayList) => void,
): (bytes: Uint8Array | Uint8ArrayList) => void {
  let pending = new Uint8ArrayList();

  function flushPending(): void {
    const batch = pending;
    pending = new Uint8ArrayList();
    readBatch(batch);
  }

  return (bytes) => {
    if (pending.byteLength === 0) void Promise.resolve().then(flushPending);
    pending.append(bytes);
  };
}
