import { sleep } from '@tuckloft/core/ports/clock';
import { MINUTE_MS } from '@tuckloft/core/rules/durations';
import { sweepNodeHealth } from '../health/health-alerts';
import type { HubContext } from '../hub-context';
import { endNoticePeriods } from '../members/erase-notices';
import {
  deleteAbandonedNodes,
  deleteExpiredCodes,
  deleteOldHistory,
  signOutIdleDevices,
} from './expired-records';

const MAINTENANCE_INTERVAL_MS = 5 * MINUTE_MS;

type Jobs = Record<string, (context: HubContext) => Promise<void>>;

/** Every instance runs every job, so each must be safe to run twice at once. */
const START_UP_JOBS: Jobs = {
  endNoticePeriods,
  deleteExpiredCodes,
  signOutIdleDevices,
  deleteAbandonedNodes,
  deleteOldHistory,
};
/** At start-up no node has reconnected yet, so after a long outage all would be reported offline. */
const PERIODIC_JOBS: Jobs = { sweepNodeHealth, ...START_UP_JOBS };

async function runJobs(context: HubContext, jobs: Jobs, signal: AbortSignal): Promise<void> {
  for (const [job, runJob] of Object.entries(jobs)) {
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
    for (let jobs = START_UP_JOBS; !controller.signal.aborted; jobs = PERIODIC_JOBS) {
      const nextRunAt = clock.now() + MAINTENANCE_INTERVAL_MS;
      await runJobs(context, jobs, controller.signal);
      await sleep(clock, Math.max(0, nextRunAt - clock.now()), controller.signal);
    }
  });
  return () => controller.abort();
}
