export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function getTimestamp(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. It never rejects. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const cancelTimer = clock.setTimeout(finishSleep, delayMs);
    signal?.addEventListener('abort', finishSleep);

    function finishSleep() {
      cancelTimer();
      signal?.removeEventListener('abort', finishSleep);
      resolve();
    }
  });
}
