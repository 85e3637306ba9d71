import { runAbortableTasks } from '../async/abortable-tasks';
import { splitIntoBatches } from '../async/split-into-batches';
import { hasErrorCode, toErrorBody, TuckloftError, type ErrorBody } from '../contract/errors';
import type { AssetDeleter, BackupSource } from '../ports/backup-source';
import { sumSizeBytes } from '../rules/total-size';
import { areDigestsEqual, computeDigests, isRevisionCurrent } from './asset-digests';
import {
  buildDeleteAssetStatement,
  buildPresenceStatement,
  findAssetsByKey,
  type LedgerAsset,
} from './asset-ledger';
import { createAssetReader } from './asset-reader';
import type { BackupContext } from './backup-context';
import { createContentLookup, getItemOutcome } from './content-lookup';
import { buildOutcomeStatement } from './item-ledger';

/** Each batch costs one system dialog, and Android refuses a request for more than 2,000 items. */
const DELETION_BATCH_SIZE = 1_000;
const CHECKS_IN_FLIGHT = 32;

export type KeepReason =
  'missingOnNode' | 'deletedOnNode' | 'changedLocally' | 'unreadableLocally' | 'deletionRefused';

export interface FreeUpResult {
  freedCount: number;
  freedBytes: number;
  keptItems: { assetKey: number; name: string; reason: KeepReason }[];
  /** Set when the run stopped early. No item was deleted without passing every check. */
  error: ErrorBody | null;
}

export interface FreeUpOptions {
  spaceId: string;
  source: BackupSource;
  assetKeys: number[];
  signal: AbortSignal;
  onProgress?(checkedCount: number): void;
}

/** Resolves to null when the check finds no reason to keep the asset. */
type AssetCheck = (asset: LedgerAsset, signal: AbortSignal) => Promise<KeepReason | null>;

/**
 * Deletes assets from this device. The ledger only nominates them: each is deleted after the node
 * and this device have both read every byte again and found the recorded hashes.
 */
export async function freeUpSpace(
  context: BackupContext,
  options: FreeUpOptions,
): Promise<FreeUpResult> {
  const { source, signal } = options;
  if (!source.deleter) throw new Error('options.source does not support deletion');
  const result: FreeUpResult = { freedCount: 0, freedBytes: 0, keptItems: [], error: null };
  const readNodeCopy = createNodeCheck(context, options, 'read');
  const statNodeCopy = createNodeCheck(context, options, 'stat');
  const readLocalCopy = createLocalCheck(context, source);
  let checkedCount = 0;

  async function filterAssets(
    assets: LedgerAsset[],
    checkAsset: AssetCheck,
  ): Promise<LedgerAsset[]> {
    const passedAssets: LedgerAsset[] = [];
    await runAbortableTasks(
      assets,
      { concurrency: CHECKS_IN_FLIGHT, signal },
      async (asset, taskSignal) => {
        const reason = await checkAsset(asset, taskSignal);
        if (reason) result.keptItems.push({ assetKey: asset.assetKey, name: asset.name, reason });
        else passedAssets.push(asset);
      },
    );
    return passedAssets;
  }

  const compareContent: AssetCheck = async (asset, taskSignal) => {
    const reason =
      (await readNodeCopy(asset, taskSignal)) ?? (await readLocalCopy(asset, taskSignal));
    options.onProgress?.(++checkedCount);
    return reason;
  };

  // Reading a batch can take minutes, in which either copy can be changed or deleted.
  const confirmUnchanged: AssetCheck = async (asset, taskSignal) =>
    (await statNodeCopy(asset, taskSignal)) ??
    ((await isRevisionCurrent(source, asset)) ? null : 'changedLocally');

  try {
    for (const assetKeys of splitIntoBatches(options.assetKeys, DELETION_BATCH_SIZE)) {
      const assets = await findAssetsByKey(context.database, assetKeys);
      const safeAssets = await filterAssets(
        await filterAssets(assets, compareContent),
        confirmUnchanged,
      );
      if (signal.aborted) break;
      if (safeAssets.length === 0) continue;
      const deletedAssets = await deleteAssets(context, source, source.deleter, safeAssets);
      for (const asset of safeAssets) {
        if (deletedAssets.has(asset)) result.freedBytes += sumSizeBytes(asset.digests);
        else
          result.keptItems.push({
            assetKey: asset.assetKey,
            name: asset.name,
            reason: 'deletionRefused',
          });
      }
      result.freedCount += deletedAssets.size;
      // The user cancelled the system's dialog, so no further one is shown.
      if (deletedAssets.size === 0) break;
    }
  } catch (err) {
    context.logger.warn({ err }, 'freeing space stopped');
    result.error = toErrorBody(err);
  }
  return result;
}

function createNodeCheck(
  context: BackupContext,
  { spaceId, signal }: FreeUpOptions,
  check: 'stat' | 'read',
): AssetCheck {
  const lookUpContent = createContentLookup(context, { spaceId, check, signal });
  return async (asset) => {
    const lookups = await lookUpContent(asset);
    if (lookups.some(({ isDurable }) => !isDurable)) {
      throw new TuckloftError(
        'unsupported',
        'A phone cannot safely hold the only copy. Back up to a computer first',
      );
    }
    const outcome = getItemOutcome(asset, lookups);
    if (outcome.state === 'verified') return null;
    const item = { assetKey: asset.assetKey, spaceId };
    await context.database.runBatch([buildOutcomeStatement(item, outcome, context.clock.now())]);
    return outcome.state === 'deleted' ? 'deletedOnNode' : 'missingOnNode';
  };
}

/** Hashes the local bytes again, because an editor can change a file and keep its time and size. */
function createLocalCheck(context: BackupContext, source: BackupSource): AssetCheck {
  const reader = createAssetReader(context, source);
  return async (asset, signal) => {
    try {
      const isUnchanged = await reader.withOpenAsset(
        asset,
        signal,
        async (openAsset) =>
          !openAsset.limitation &&
          areDigestsEqual(await computeDigests(context, asset, openAsset), asset.digests),
      );
      if (isUnchanged) return null;
    } catch (error) {
      if (signal.aborted || !hasErrorCode(error, 'file_unreadable', 'source_changed')) throw error;
      return 'unreadableLocally';
    }
    // The next scan finds the asset as new, which makes it pending in every space.
    await context.database.runBatch([buildDeleteAssetStatement(asset.assetKey)]);
    return 'changedLocally';
  };
}

/** Returns the assets that are really gone, whatever the platform's call reported. */
async function deleteAssets(
  { database, logger }: BackupContext,
  source: BackupSource,
  deleter: AssetDeleter,
  assets: LedgerAsset[],
): Promise<Set<LedgerAsset>> {
  await deleter
    .deleteAssets(assets.map(({ id }) => id))
    .catch((err: unknown) => logger.info({ err }, 'the system did not complete a deletion'));
  const revisions = await Promise.all(assets.map(({ id }) => source.getRevision(id)));
  const deletedAssets = assets.filter((_asset, index) => revisions[index] === null);
  await database.runBatch(
    deletedAssets.map(({ assetKey }) => buildPresenceStatement(assetKey, 'removedLocally')),
  );
  return new Set(deletedAssets);
}
