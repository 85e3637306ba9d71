import type { Clock } from '../ports/clock';

export interface TimeoutOptions {
  clock: Clock;
  timeoutMs: number;
  createTimeoutError(): Error;
  signal?: AbortSignal;
}

/** Rejects on timeout or abort without waiting for `promise`, whose work is not cancelled. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  options: TimeoutOptions,
): Promise<Result> {
  const { clock, timeoutMs, createTimeoutError, signal } = options;
  let removeListeners = () => {};
  const interruption = new Promise<never>((_resolve, reject) => {
    const rejectAsAborted = () => reject(new Error('operation was aborted'));
    const cancelTimer = clock.setTimeout(() => reject(createTimeoutError()), timeoutMs);
    signal?.addEventListener('abort', rejectAsAborted);
    if (signal?.aborted) rejectAsAborted();
    removeListeners = () => {
      cancelTimer();
      signal?.removeEventListener('abort', rejectAsAborted);
    };
  });
  return Promise.race([interruption, promise]).finally(removeListeners);
}
