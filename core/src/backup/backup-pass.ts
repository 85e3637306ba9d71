import type { BackupContext } from './backup-context';
import type { BackupPlan } from './backup-plan';
import type { LookupCheck } from './content-lookup';
import { listUnsentKeys } from './item-ledger';
import { createProgressTracker, type PassProgress } from './pass-progress';
import { recheckItems, type RecheckDepth } from './recheck-items';
import { sendItems, type SendItemsOptions } from './send-items';

export interface PassOptions extends Pick<SendItemsOptions, 'spaceId' | 'signal' | 'shouldYield'> {
  recheckDepth: RecheckDepth;
  /** How content that the node already holds is checked. Defaults to `stat`. */
  check?: LookupCheck;
  /** Also attempts the failed items whose retry is not due yet. */
  retriesAllFailures: boolean;
  onProgress?(progress: PassProgress): void;
}

/** Backs up what the last `scanSource` of each plan found. An abort keeps all progress so far. */
export async function runBackupPass(
  context: BackupContext,
  plans: BackupPlan[],
  options: PassOptions,
): Promise<PassProgress> {
  const { spaceId, signal, onProgress, check = 'stat' } = options;
  const retryDueByMs = options.retriesAllFailures ? Number.MAX_SAFE_INTEGER : context.clock.now();
  const queues: { plan: BackupPlan; assetKeys: number[] }[] = [];
  for (const plan of plans) {
    const scope = { spaceId, sourceId: plan.sourceId };
    await recheckItems(context, scope, { depth: options.recheckDepth, check, signal });
    queues.push({ plan, assetKeys: await listUnsentKeys(context.database, scope, retryDueByMs) });
  }

  const totalCount = queues.reduce((sum, { assetKeys }) => sum + assetKeys.length, 0);
  const progress = createProgressTracker(context.clock, totalCount, onProgress);
  if (totalCount > 0) onProgress?.(progress.getProgress());
  for (const { plan, assetKeys } of queues) {
    await sendItems(context, assetKeys, { ...options, plan, check, progress });
  }
  return progress.getProgress();
}
