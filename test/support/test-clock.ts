import type { Clock } from '@tuckloft/core/ports/clock';

export interface TestClock extends Clock {
  /** Jumps forward. Timers that become due fire on the next turn of the event loop. */
  advanceTime(durationMs: number): void;
  /** The delay with which each pending timer was set. */
  listPendingDelays(): number[];
}

interface PendingTimer {
  callback: () => void;
  delayMs: number;
  dueAt: number;
  handle?: NodeJS.Timeout;
}

/** A clock that runs in real time and can also jump, so that real I/O and slow rules work together. */
export function createTestClock(): TestClock {
  const timers = new Set<PendingTimer>();
  let offsetMs = 0;
  const now = () => Date.now() + offsetMs;

  function scheduleTimer(timer: PendingTimer): void {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => {
        timers.delete(timer);
        timer.callback();
      },
      Math.max(0, timer.dueAt - now()),
    );
  }

  return {
    now,
    setTimeout(callback, delayMs) {
      const timer: PendingTimer = { callback, delayMs, dueAt: now() + delayMs };
      timers.add(timer);
      scheduleTimer(timer);
      return () => {
        clearTimeout(timer.handle);
        timers.delete(timer);
      };
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
      [...timers].sort((left, right) => left.dueAt - right.dueAt).forEach(scheduleTimer);
    },
    listPendingDelays: () => [...timers].map(({ delayMs }) => delayMs),
  };
}
