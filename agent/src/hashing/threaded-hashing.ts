import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { CreateHasher, Sha256Hasher } from '@tuckloft/core/ports/hashing';
import { createNodeHasher } from '../adapters/hasher';
import { claimTransient } from '../memory/transient-buffers';
import type { HashRequest, HashResponse } from './hash-protocol';

/** The worker's entry is in the directory of this module, in the source tree and in the bundle alike. */
const WORKER_URL = new URL(`./hash-worker${extname(import.meta.url)}`, import.meta.url);
/** Below this size, the messages to the thread cost as much as the hashing. */
export const MIN_THREADED_BYTES = 256 * 1024;
const BLOCK_BYTES = 1024 * 1024;
const MAX_QUEUED_BLOCKS = 8;
const MAX_FREE_BLOCKS = 24;

type SendRequest = (request: HashRequest, transferList?: ArrayBuffer[]) => Promise<HashResponse>;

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
      resolvers.push(resolve);
    });
}

function createHasherFactory(sendRequest: SendRequest): () => Sha256Hasher {
  const freeBlocks: Buffer[] = [];
  /** One for each block that the thread has yet to hash, oldest first. */
  const queuedUpdates: Promise<void>[] = [];
  // A transfer that fails never asks for its digest.
  const abandonedHashes = new FinalizationRegistry<number>(
    (hashId) => void sendRequest({ type: 'digest', hashId }),
  );
  let nextHashId = 0;

  /** Resolves once `runUpdate` has started. */
  async function queueUpdate(runUpdate: () => Promise<unknown>): Promise<void> {
    while (queuedUpdates.length >= MAX_QUEUED_BLOCKS) await queuedUpdates[0];
    queuedUpdates.push(runUpdate().then(() => void queuedUpdates.shift()));
  }

  function queueBlock(hashId: number, block: Buffer, byteCount: number): Promise<void> {
    return queueUpdate(async () => {
      await sendRequest({ type: 'update', hashId, bytes: block.subarray(0, byteCount) });
      if (freeBlocks.length < MAX_FREE_BLOCKS) freeBlocks.push(block);
    });
  }

  return () => {
    const hashId = nextHashId++;
    let block: Buffer | undefined;
    let filledBytes = 0;

    async function flushBlock(): Promise<void> {
      if (block) await queueBlock(hashId, block, filledBytes);
      block = undefined;
      filledBytes = 0;
    }

    const hasher: Sha256Hasher = {
      async update(bytes) {
        for (let offset = 0; offset < bytes.byteLength;) {
          block ??= freeBlocks.pop() ?? Buffer.from(new SharedArrayBuffer(BLOCK_BYTES));
          const part = bytes.subarray(offset, offset + BLOCK_BYTES - filledBytes);
          // `set` and `copy` write unaligned data to shared memory byte by byte, 15 times slower.
          block.fill(part, filledBytes, filledBytes + part.byteLength);
          offset += part.byteLength;
          filledBytes += part.byteLength;
          if (filledBytes === BLOCK_BYTES) await flushBlock();
        }
      },
      async consumeBytes(bytes) {
        const buffer = bytes.byteLength < MIN_THREADED_BYTES ? null : claimTransient(bytes);
        if (!buffer) return hasher.update(bytes);
        await flushBlock();
        await queueUpdate(() => sendRequest({ type: 'update', hashId, bytes }, [buffer]));
      },
      async digestHex() {
        abandonedHashes.unregister(hasher);
        await flushBlock();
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
