import { sleep } from '@tuckloft/core/ports/clock';
import { sweepNodeHealth } from '../health/health-alerts';
import type { HubContext } from '../hub-context';
import { endNoticePeriods } from '../members/erase-notices';
import { MINUTE_MS } from './durations';
import {
  deleteAbandonedNodes,
  deleteExpiredCodes,
  deleteOldHistory,
  signOutIdleDevices,
} from './expired-records';

const MAINTENANCE_INTERVAL_MS = 5 * MINUTE_MS;

/** Every instance runs every job, so each must be safe to run twice at once. */
const JOBS = {
  endNoticePeriods,
  sweepNodeHealth,
  deleteExpiredCodes,
  signOutIdleDevices,
  deleteAbandonedNodes,
  deleteOldHistory,
};

async function runJobs(context: HubContext, signal: AbortSignal): Promise<void> {
  for (const [job, runJob] of Object.entries(JOBS)) {
    if (signal.aborted) return;
    await runJob(context).catch((error: unknown) =>
      context.logger.warn({ err: error, job }, 'maintenance job failed'),
    );
  }
}

/** Returns the function that stops the schedule. */
export function startMaintenance(context: HubContext): () => void {
  const { clock, backgroundTasks } = context;
  const controller = new AbortController();
  backgroundTasks.startTask('maintenance', async () => {
    while (!controller.signal.aborted) {
      const nextRunAt = clock.now() + MAINTENANCE_INTERVAL_MS;
      await runJobs(context, controller.signal);
      await sleep(clock, Math.max(0, nextRunAt - clock.now()), controller.signal);
    }
  });
  return () => controller.abort();
}
