import type { Clock } from '../ports/clock';
import { subscribeToAbort } from './cancellation';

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
    const unsubscribe = subscribeToAbort(signal, rejectAsAborted);
    removeListeners = () => {
      cancelTimer();
      unsubscribe();
    };
  });
  return Promise.race([interruption, promise]).finally(removeListeners);
}
