import pLimit from 'p-limit';
import { createCancelledError, subscribeToAbort } from '../link/cancellation';
import { throwIfAborted } from './abort';

const SMALL_FILE_BYTES = 128 * 1024;
/** Small files are bound by round trips and flushes, which many concurrent files share. */
const MAX_SMALL_STREAMS = 192;
/** Large files are bound by bandwidth, and each of their streams buffers a few megabytes. */
const MAX_LARGE_STREAMS = 8;

/** Runs `task` when a stream slot is free. Aborting `signal` rejects a task that has not started. */
export type StreamLimiter = <Result>(
  sizeBytes: number,
  signal: AbortSignal | undefined,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Bounds the file bodies in flight. Small files never wait behind large ones. */
export function createStreamLimiter(): StreamLimiter {
  const limitSmallStreams = pLimit(MAX_SMALL_STREAMS);
  const limitLargeStreams = pLimit(MAX_LARGE_STREAMS);
  return (sizeBytes, signal, task) =>
    new Promise((resolve, reject) => {
      const unsubscribe = subscribeToAbort(signal, () => reject(createCancelledError()));
      const limitStreams = sizeBytes <= SMALL_FILE_BYTES ? limitSmallStreams : limitLargeStreams;
      limitStreams(() => {
        unsubscribe();
        throwIfAborted(signal);
        return task();
      }).then(resolve, reject);
    });
}
