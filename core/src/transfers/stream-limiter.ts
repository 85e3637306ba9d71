import pLimit from 'p-limit';
import { createCancelledError, subscribeToAbort, throwIfAborted } from '../async/cancellation';
import { SMALL_FILE_BYTES } from '../rules/limits';

/** Concurrent small files share their round trips and flushes. */
const MAX_SMALL_STREAMS = 256;
/** Large files are bound by bandwidth, and each of their streams buffers a few megabytes. */
const MAX_LARGE_BODIES = 8;
/** Includes the files that are being flushed and committed, so that the link does not wait for them. */
const MAX_LARGE_STREAMS = 20;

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
  const limitSmallStreams = pLimit(MAX_SMALL_STREAMS);
  const limitLargeStreams = pLimit(MAX_LARGE_STREAMS);
  const limitLargeBodies = pLimit(MAX_LARGE_BODIES);

  /** Resolves to the function that releases the slot. */
  function acquireBodySlot(): Promise<() => void> {
    return new Promise((resolve) => {
      void limitLargeBodies(() => new Promise<void>((releaseSlot) => resolve(releaseSlot)));
    });
  }

  function runInSlot<Result>(sizeBytes: number, task: StreamTask<Result>): Promise<Result> {
    if (sizeBytes <= SMALL_FILE_BYTES) return limitSmallStreams(task, () => {});
    return limitLargeStreams(async () => {
      const releaseSlot = await acquireBodySlot();
      return task(releaseSlot).finally(releaseSlot);
    });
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
