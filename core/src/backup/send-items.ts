import { runAbortableTasks } from '../async/abortable-tasks';
import { splitIntoBatches } from '../async/split-into-batches';
import { hasErrorCode, toErrorBody } from '../contract/errors';
import { CHUNK_BYTES } from '../rules/limits';
import { sumSizeBytes } from '../rules/total-size';
import { isConnectivityError } from '../transfers/retries';
import {
  buildInvalidateStatements,
  buildPresenceStatement,
  findAssetsByKey,
  type LedgerAsset,
} from './asset-ledger';
import type { BackupContext } from './backup-context';
import type { BackupPlan } from './backup-plan';
import type { LookupCheck } from './content-lookup';
import { buildOutcomeStatement } from './item-ledger';
import { createItemSender } from './item-sender';
import { createLedgerWriter } from './ledger-writer';
import type { ProgressTracker } from './pass-progress';

const ITEMS_IN_FLIGHT = 128;

export interface SendItemsOptions {
  spaceId: string;
  plan: BackupPlan;
  check: LookupCheck;
  progress: ProgressTracker;
  signal: AbortSignal;
  /** While true, no further item is started. */
  shouldYield?(): boolean;
}

/**
 * Backs up the assets in order and records each outcome. A failure of one item is recorded with
 * its reason; a failure that every item would meet ends the call.
 */
export async function sendItems(
  context: BackupContext,
  assetKeys: number[],
  options: SendItemsOptions,
): Promise<void> {
  const { database, clock, logger } = context;
  const { spaceId, plan, progress } = options;
  const { queueStatements, flush } = createLedgerWriter(context);
  const sendItem = createItemSender(context, { ...options, queueStatements });

  async function* loadAssets(): AsyncGenerator<LedgerAsset> {
    for (const batchKeys of splitIntoBatches(assetKeys, ITEMS_IN_FLIGHT)) {
      yield* await findAssetsByKey(database, batchKeys);
      if (options.shouldYield?.()) return;
    }
  }

  async function affectsEveryItem(error: unknown, assetKey: number): Promise<boolean> {
    if (hasErrorCode(error, 'quota_reached', 'disk_full')) {
      // Photos may still fit where a long video does not.
      await flush();
      const [hashedAsset] = await findAssetsByKey(database, [assetKey]);
      return sumSizeBytes(hashedAsset?.digests ?? []) <= CHUNK_BYTES;
    }
    return (
      isConnectivityError(error) ||
      hasErrorCode(
        error,
        'unauthorized',
        'forbidden',
        'read_only',
        'access_removed',
        'key_mismatch',
        'disk_missing',
      )
    );
  }

  async function recordFailure({ assetKey, id }: LedgerAsset, err: unknown): Promise<void> {
    // A source that cannot answer is not evidence that the asset is gone.
    const revision = await plan.source.getRevision(id).catch(() => undefined);
    if (revision === null) {
      queueStatements([buildPresenceStatement(assetKey, 'absent')]);
      progress.finishItem(assetKey, null);
      return;
    }
    logger.warn({ err }, 'failed to back up an item');
    const outcome = { state: 'failed', error: toErrorBody(err).message } as const;
    queueStatements([
      ...(hasErrorCode(err, 'hash_mismatch', 'source_changed')
        ? buildInvalidateStatements(assetKey)
        : []),
      buildOutcomeStatement({ assetKey, spaceId }, outcome, clock.now()),
    ]);
    progress.finishItem(assetKey, 'failed');
  }

  const concurrencyOptions = { concurrency: ITEMS_IN_FLIGHT, signal: options.signal };
  await runAbortableTasks(loadAssets(), concurrencyOptions, async (asset, signal) => {
    const { assetKey } = asset;
    try {
      const outcome = await sendItem(asset, {
        signal,
        onProgress: (fraction) => progress.updateItem(assetKey, fraction),
        onPartSent: progress.addSentFile,
      });
      queueStatements([buildOutcomeStatement({ assetKey, spaceId }, outcome, clock.now())]);
      progress.finishItem(assetKey, outcome.state);
    } catch (error) {
      if (signal.aborted || (await affectsEveryItem(error, assetKey))) throw error;
      await recordFailure(asset, error);
    }
  }).finally(flush);
}
