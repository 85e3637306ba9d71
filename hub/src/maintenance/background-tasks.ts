import type { Logger } from '@tuckloft/core/ports/logger';

/** Work that no response waits for, but a shutdown does. */
export interface BackgroundTasks {
  /** A failure is logged as "`description` failed". */
  startTask(description: string, runTask: () => Promise<unknown>): void;
  waitUntilIdle(): Promise<void>;
}

export function createBackgroundTasks(logger: Logger): BackgroundTasks {
  const pendingTasks = new Set<Promise<unknown>>();
  return {
    startTask(description, runTask) {
      const task = runTask()
        .catch((error: unknown) => logger.warn({ err: error }, `${description} failed`))
        .finally(() => pendingTasks.delete(task));
      pendingTasks.add(task);
    },
    async waitUntilIdle() {
      while (pendingTasks.size > 0) await Promise.all(pendingTasks);
    },
  };
}
