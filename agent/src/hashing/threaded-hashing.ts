import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { CreateHasher, Sha256Hasher } from '@tuckloft/core/ports/hashing';
import { createNodeHasher } from '../adapters/hasher';
import { consumeTransient } from '../memory/transient-buffers';
import { createHashInput } from './hash-input';
import type { HashRequest, HashResponse, HashResults } from './hash-protocol';

/** The worker's entry is in the directory of this module, in the source tree and in the bundle alike. */
const WORKER_URL = new URL(`./hash-worker${extname(import.meta.url)}`, import.meta.url);
/** Below this size, the messages to the thread cost as much as the hashing. */
export const MIN_THREADED_BYTES = 256 * 1024;
const MAX_QUEUED_BATCHES = 6;

type SendRequest = <Request extends HashRequest>(
  request: Request,
  transferList?: ArrayBuffer[],
) => Promise<HashResults[Request['type']]>;

/** An error in the thread ends the process, since no running hash could be trusted after it. */
function startHashThread(workerUrl: URL): SendRequest {
  const worker = new Worker(workerUrl);
  const resolvers: ((response: HashResponse) => void)[] = [];
  worker.on('message', (response: HashResponse) => {
    resolvers.shift()?.(response);
    if (resolvers.length === 0) worker.unref();
  });
  worker.unref();
  return (request, transferList) =>
    new Promise((resolve) => {
      worker.postMessage(request, transferList);
      worker.ref();
      resolvers.push(resolve as (response: HashResponse) => void);
    });
}

function createHasherFactory(sendRequest: SendRequest): () => Sha256Hasher {
  /** One for each batch that the thread has yet to hash, oldest first. */
  const queuedBatches: Promise<void>[] = [];
  // A transfer that fails never asks for its digest.
  const abandonedHashes = new FinalizationRegistry<number>(
    (hashId) => void sendRequest({ type: 'digest', hashId }),
  );
  let nextHashId = 0;

  /** Resolves once the memory of `buffers` has moved to the thread. */
  async function queueBatch(hashId: number, buffers: Uint8Array[]): Promise<void> {
    if (buffers.length === 0) return;
    while (queuedBatches.length >= MAX_QUEUED_BATCHES) await queuedBatches[0];
    const transferList = buffers.map(({ buffer }) => buffer as ArrayBuffer);
    const response = sendRequest({ type: 'hashBuffers', hashId, buffers }, transferList);
    queuedBatches.push(response.then(() => void queuedBatches.shift()));
  }

  return () => {
    const hashId = nextHashId++;
    const input = createHashInput();

    function update(bytes: Uint8Array): Promise<void> | void {
      input.addBytes(bytes);
      if (input.hasFullBatch()) return queueBatch(hashId, input.takeBatch());
    }

    const hasher: Sha256Hasher = {
      update,
      async consumeBytes(bytes) {
        await update(bytes);
        consumeTransient(bytes);
      },
      async hashFileRange(descriptor, offset, length) {
        await queueBatch(hashId, input.takeAll());
        return sendRequest({ type: 'hashFileRange', hashId, descriptor, offset, length });
      },
      async digestHex() {
        abandonedHashes.unregister(hasher);
        await queueBatch(hashId, input.takeAll());
        return sendRequest({ type: 'digest', hashId });
      },
    };
    abandonedHashes.register(hasher, hashId, hasher);
    return hasher;
  };
}

/** Hashes large inputs on a second thread, which starts on first use, while this one encrypts. */
export function createThreadedHashing(workerUrl = WORKER_URL): CreateHasher {
  let createThreadedHasher: (() => Sha256Hasher) | undefined;
  return async (expectedBytes = 0) => {
    if (expectedBytes < MIN_THREADED_BYTES) return createNodeHasher();
    createThreadedHasher ??= createHasherFactory(startHashThread(workerUrl));
    return createThreadedHasher();
  };
}
