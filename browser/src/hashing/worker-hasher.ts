import { subscribeToAbort } from '@tuckloft/core/async/cancellation';
import type { CreateHasher, Sha256Hasher } from '@tuckloft/core/ports/hashing';
import type { HasherRequest, HashRequest, HashResponse } from './hash-protocol';
import { createLocalHashing } from './local-hashing';

const WORKER_URL = '/hash-worker.js';
const MIN_WORKER_BYTES = 1024 * 1024;

function createWorkerHasher(
  worker: Worker,
  expectedBytes: number,
  failureSignal: AbortSignal,
): Sha256Hasher {
  const { port1: port, port2: workerPort } = new MessageChannel();
  worker.postMessage({ port: workerPort, expectedBytes } satisfies HasherRequest, [workerPort]);
  let lastResponse = Promise.resolve<HashResponse | null>(new ArrayBuffer(0));

  /** Resolves to null when the worker fails. */
  function sendRequest(bytes: HashRequest): Promise<HashResponse | null> {
    return new Promise((resolve) => {
      const unsubscribe = subscribeToAbort(failureSignal, () => resolve(null));
      port.onmessage = ({ data }: MessageEvent<HashResponse>) => {
        // Without a listener, the port of an abandoned hasher is garbage-collected.
        port.onmessage = null;
        unsubscribe();
        resolve(data);
      };
      port.postMessage(bytes, bytes ? [bytes.buffer] : []);
    });
  }

  return {
    // Waits only for the previous request, so the caller encrypts while the worker hashes.
    async update(bytes) {
      const freeBuffer = await lastResponse;
      if (!(freeBuffer instanceof ArrayBuffer)) throw new Error(`worker ${WORKER_URL} failed`);
      const buffer =
        freeBuffer.byteLength < bytes.byteLength ? new ArrayBuffer(bytes.byteLength) : freeBuffer;
      const copy = new Uint8Array(buffer, 0, bytes.byteLength);
      copy.set(bytes);
      lastResponse = sendRequest(copy);
    },
    async digestHex() {
      await lastResponse;
      const digest = await sendRequest(null);
      if (typeof digest !== 'string') throw new Error(`worker ${WORKER_URL} failed`);
      return digest;
    },
  };
}

/**
 * Hashes large content off the main thread. Call it when the app starts, because the hub serves
 * the worker's script and may be unreachable later. Once the worker fails, the main thread hashes.
 */
export function startHashWorker(): CreateHasher {
  const createLocalHasher = createLocalHashing();
  const worker = new Worker(WORKER_URL);
  const failure = new AbortController();
  worker.onerror = () => failure.abort();
  return async (expectedBytes) =>
    expectedBytes === undefined || expectedBytes < MIN_WORKER_BYTES || failure.signal.aborted
      ? createLocalHasher(expectedBytes)
      : createWorkerHasher(worker, expectedBytes, failure.signal);
}
