import type { CancelTimer, Clock } from '../ports/clock';

export interface DelayedCall {
  /** Does nothing while a call is pending, so repeated requests never postpone it. */
  schedule(): void;
  cancel(): void;
  isPending(): boolean;
}

/** Coalesces a burst of requests into one call of `callback`, `delayMs` after the first request. */
export function createDelayedCall(
  clock: Clock,
  delayMs: number,
  callback: () => void,
): DelayedCall {
  let cancelTimer: CancelTimer | null = null;
  return {
    schedule() {
      cancelTimer ??= clock.setTimeout(() => {
        cancelTimer = null;
        callback();
      }, delayMs);
    },
    cancel() {
      cancelTimer?.();
      cancelTimer = null;
    },
    isPending: () => cancelTimer !== null,
  };
}
