import type { CancelTimer, Clock } from '../ports/clock';

export type PassTrigger = 'manual' | 'automatic';

export interface PassRequest {
  trigger: PassTrigger;
  signal: AbortSignal;
  /** True once another pass is queued behind this one. */
  shouldYield(): boolean;
}

export interface PassScheduler {
  /** Resolves when a pass that started after this call has ended. Waiting requests share one pass. */
  requestPass(trigger: PassTrigger): Promise<void>;
  /** Requests an automatic pass after `delayMs`, unless one is due sooner. */
  schedulePass(delayMs: number): void;
  abortRunningPass(): void;
  close(): Promise<void>;
}

/** Runs one pass at a time. `runPass` must not reject. */
export function createPassScheduler(
  clock: Clock,
  runPass: (request: PassRequest) => Promise<void>,
): PassScheduler {
  let lastPass = Promise.resolve();
  let queuedTrigger: PassTrigger | null = null;
  let controller = new AbortController();
  let timer: { dueAtMs: number; cancel: CancelTimer } | null = null;
  let isClosed = false;

  function cancelTimer(): void {
    timer?.cancel();
    timer = null;
  }

  async function runQueuedPass(): Promise<void> {
    const trigger = queuedTrigger;
    queuedTrigger = null;
    if (isClosed || !trigger) return;
    cancelTimer();
    controller = new AbortController();
    await runPass({
      trigger,
      signal: controller.signal,
      shouldYield: () => queuedTrigger !== null,
    });
  }

  function requestPass(trigger: PassTrigger): Promise<void> {
    if (!queuedTrigger) lastPass = lastPass.then(runQueuedPass);
    if (queuedTrigger !== 'manual') queuedTrigger = trigger;
    return lastPass;
  }

  return {
    requestPass,
    schedulePass(delayMs) {
      const dueAtMs = clock.now() + delayMs;
      if (isClosed || (timer && timer.dueAtMs <= dueAtMs)) return;
      cancelTimer();
      timer = { dueAtMs, cancel: clock.setTimeout(() => void requestPass('automatic'), delayMs) };
    },
    abortRunningPass: () => controller.abort(),
    async close() {
      isClosed = true;
      cancelTimer();
      controller.abort();
      await lastPass;
    },
  };
}
