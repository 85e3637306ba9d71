/** Runs `task` once a slot is free. */
export type BurstLimiter = <Result>(task: () => Promise<Result>) => Promise<Result>;

/**
 * Runs at most `concurrency` tasks, and starts waiting ones only when half have ended. Small files
 * that start together share turns of the event loop and the disk's writes of their directory.
 */
export function createBurstLimiter(concurrency: number): BurstLimiter {
  const waitingStarts: (() => void)[] = [];
  let runningCount = 0;

  function releaseSlot(): void {
    runningCount -= 1;
    if (runningCount > concurrency / 2) return;
    const starts = waitingStarts.splice(0, concurrency - runningCount);
    runningCount += starts.length;
    for (const start of starts) start();
  }

  return async (task) => {
    if (runningCount < concurrency && waitingStarts.length === 0) runningCount += 1;
    else await new Promise<void>((resolve) => waitingStarts.push(resolve));
    try {
      return await task();
    } finally {
      releaseSlot();
    }
  };
}
