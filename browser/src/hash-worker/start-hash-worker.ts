import { subscribeToAbort } from '@tuckloft/core/async/cancellation';
import type { CreateHasher, Sha256Hasher } from '@tuckloft/core/ports/hashing';
import { createBrowserHasher } from '../network/hasher';

const WORKER_URL = '/hash-worker.js';
const MIN_WORKER_BYTES = 1024 * 1024;

function createWorkerHasher(worker: Worker, failureSignal: AbortSignal): Sha256Hasher {
  const { port1: port, port2: workerPort } = new MessageChannel();
  worker.postMessage(workerPort, [workerPort]);
  let lastReply = Promise.resolve<string | null>('');

  /** Resolves to null when the worker fails. */
  function receiveReply(): Promise<string | null> {
    return new Promise((resolve) => {
      const unsubscribe = subscribeToAbort(failureSignal, () => resolve(null));
      port.onmessage = ({ data }: MessageEvent<string>) => {
        // Without a listener, the port of an abandoned hasher is garbage-collected.
        port.onmessage = null;
        unsubscribe();
        resolve(data);
      };
    });
  }

  async function requireReply(): Promise<string> {
    const reply = await lastReply;
    if (reply === null) throw new Error(`worker ${WORKER_URL} failed`);
    return reply;
  }

  /** Waits only for the previous message, so the caller encrypts while the worker hashes. */
  async function sendMessage(bytes: Uint8Array<ArrayBuffer> | null): Promise<void> {
    await requireReply();
    lastReply = receiveReply();
    port.postMessage(bytes, bytes ? [bytes.buffer] : []);
  }

  return {
    update: (bytes) => sendMessage(bytes.slice()),
    digestHex: () => sendMessage(null).then(requireReply),
  };
}

/**
 * Hashes large content off the main thread. Call it when the app starts, because the hub serves
 * the worker's script and may be unreachable later. Once the worker fails, the main thread hashes.
 */
export function startHashWorker(): CreateHasher {
  const worker = new Worker(WORKER_URL);
  const failure = new AbortController();
  worker.onerror = () => failure.abort();
  return async (expectedBytes = 0) =>
    expectedBytes < MIN_WORKER_BYTES || failure.signal.aborted
      ? createBrowserHasher()
      : createWorkerHasher(worker, failure.signal);
}
