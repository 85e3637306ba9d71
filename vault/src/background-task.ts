import type { CancelTimer, Clock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';

/** Work that runs on request, never twice at once, and again after a failure. */
export interface BackgroundTask {
  /** Allows runs, and schedules the first. */
  start(delayMs?: number): void;
  /** The earliest request wins. During a run, the delay counts from its end. Ignored while stopped. */
  schedule(delayMs?: number): void;
  /** Aborts the current run and waits for it. */
  stop(): Promise<void>;
}

export interface BackgroundTaskParts {
  name: string;
  retryDelayMs: number;
  run(signal: AbortSignal): Promise<void>;
  clock: Clock;
  logger: Logger;
}

export function createBackgroundTask(parts: BackgroundTaskParts): BackgroundTask {
  const { clock, logger } = parts;
  let controller: AbortController | null = null;
  let timer: { dueAtMs: number; cancel: CancelTimer } | null = null;
  let currentRun: Promise<void> | null = null;
  let nextDelayMs = Infinity;

  function schedule(delayMs = 0): void {
    if (!controller) return;
    if (currentRun) {
      nextDelayMs = Math.min(nextDelayMs, delayMs);
      return;
    }
    const dueAtMs = clock.now() + delayMs;
    if (timer && timer.dueAtMs <= dueAtMs) return;
    timer?.cancel();
    const { signal } = controller;
    timer = { dueAtMs, cancel: clock.setTimeout(() => startRun(signal), delayMs) };
  }

  function startRun(signal: AbortSignal): void {
    timer = null;
    nextDelayMs = Infinity;
    currentRun = Promise.resolve(signal)
      .then(parts.run)
      .catch((error: unknown) => {
        if (signal.aborted) return;
        logger.warn({ err: error, task: parts.name }, 'background task failed');
        schedule(parts.retryDelayMs);
      })
      .finally(() => {
        currentRun = null;
        if (nextDelayMs !== Infinity) schedule(nextDelayMs);
      });
  }

  return {
    schedule,
    start(delayMs) {
      controller ??= new AbortController();
      schedule(delayMs);
    },
    async stop() {
      controller?.abort();
      controller = null;
      timer?.cancel();
      timer = null;
      await currentRun;
    },
  };
}
