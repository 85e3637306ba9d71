import type { CancelTimer, Clock } from '../ports/clock';
import type { Logger } from '../ports/logger';

/** Work that runs on request, never twice at once, and again after a failure. */
export interface BackgroundTask {
  /** Allows runs, and schedules the first. */
  start(delayMs?: number): void;
  /** The earliest due time applies. Ignored while stopped. */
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
  let cancelTimer: CancelTimer | undefined;
  let currentRun: Promise<void> | null = null;
  let nextDueAtMs = Infinity;

  function schedule(delayMs = 0): void {
    const dueAtMs = clock.now() + delayMs;
    if (!controller || dueAtMs >= nextDueAtMs) return;
    nextDueAtMs = dueAtMs;
    if (!currentRun) startTimer(controller.signal, delayMs);
  }

  function startTimer(signal: AbortSignal, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(() => startRun(signal), delayMs);
  }

  function startRun(signal: AbortSignal): void {
    nextDueAtMs = Infinity;
    currentRun = Promise.resolve(signal)
      .then(parts.run)
      .catch((error: unknown) => {
        if (signal.aborted) return;
        logger.warn({ err: error, task: parts.name }, 'background task failed');
        schedule(parts.retryDelayMs);
      })
      .finally(() => {
        currentRun = null;
        if (controller && nextDueAtMs !== Infinity) {
          startTimer(controller.signal, Math.max(0, nextDueAtMs - clock.now()));
        }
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
      nextDueAtMs = Infinity;
      cancelTimer?.();
      await currentRun;
    },
  };
}
