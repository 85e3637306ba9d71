import { Semaphore } from 'async-mutex';
import { createCancelledError, subscribeToAbort, throwIfAborted } from '../async/cancellation';
import { SMALL_FILE_BYTES } from '../rules/limits';

const MEBIBYTE = 1024 * 1024;

/** A limit in bytes. A file counts with its size, within what one stream can hold in memory. */
interface ByteLimit {
  totalBytes: number;
  minFileBytes: number;
  maxFileBytes: number;
}

/** Concurrent small files share their round trips and flushes. */
const SMALL_FILE_LIMIT: ByteLimit = {
  totalBytes: 32 * MEBIBYTE,
  minFileBytes: MEBIBYTE / 16,
  maxFileBytes: SMALL_FILE_BYTES,
};
/** Larger files are bound by bandwidth. */
const BODY_LIMIT: ByteLimit = {
  totalBytes: 24 * MEBIBYTE,
  minFileBytes: MEBIBYTE / 2,
  maxFileBytes: 3 * MEBIBYTE,
};
/** Includes the files that are being flushed and committed, so that the link does not wait for them. */
const STREAM_LIMIT: ByteLimit = {
  totalBytes: 128 * MEBIBYTE,
  minFileBytes: MEBIBYTE,
  maxFileBytes: 8 * MEBIBYTE,
};

function createByteLimiter({ totalBytes, minFileBytes, maxFileBytes }: ByteLimit) {
  const semaphore = new Semaphore(totalBytes);
  /** Resolves to the function that releases the slot. */
  return async (sizeBytes: number) => {
    const [, releaseSlot] = await semaphore.acquire({
      weight: Math.min(Math.max(sizeBytes, minFileBytes), maxFileBytes),
    });
    return releaseSlot;
  };
}

/** Calls `onBodyEnd` once its last byte has passed the link. */
type StreamTask<Result> = (onBodyEnd: () => void) => Promise<Result>;

/** Runs `task` when a stream slot is free. Aborting `signal` rejects a task that has not started. */
export type StreamLimiter = <Result>(
  sizeBytes: number,
  signal: AbortSignal | undefined,
  task: StreamTask<Result>,
) => Promise<Result>;

/** Bounds the file bodies in flight. Small files never wait behind large ones. */
export function createStreamLimiter(): StreamLimiter {
  const acquireSmallFileSlot = createByteLimiter(SMALL_FILE_LIMIT);
  const acquireStreamSlot = createByteLimiter(STREAM_LIMIT);
  const acquireBodySlot = createByteLimiter(BODY_LIMIT);

  async function runInSlot<Result>(sizeBytes: number, task: StreamTask<Result>): Promise<Result> {
    if (sizeBytes <= SMALL_FILE_BYTES) {
      const releaseSlot = await acquireSmallFileSlot(sizeBytes);
      return task(() => {}).finally(releaseSlot);
    }
    const releaseStreamSlot = await acquireStreamSlot(sizeBytes);
    const releaseBodySlot = await acquireBodySlot(sizeBytes);
    return task(releaseBodySlot).finally(releaseBodySlot).finally(releaseStreamSlot);
  }

  return (sizeBytes, signal, task) =>
    new Promise((resolve, reject) => {
      const unsubscribe = subscribeToAbort(signal, () => reject(createCancelledError()));
      runInSlot(sizeBytes, async (onBodyEnd) => {
        unsubscribe();
        throwIfAborted(signal);
        return task(onBodyEnd);
      }).then(resolve, reject);
    });
}
