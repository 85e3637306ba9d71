import * as z from 'zod';
import { splitIntoBatches } from '../async/split-into-batches';
import { openSavedValue } from '../database/saved-value';
import { MAX_BATCH_SIZE } from '../rules/limits';
import { findAssetsByKey } from './asset-ledger';
import type { BackupContext } from './backup-context';
import { createContentLookup, getItemOutcome, type LookupCheck } from './content-lookup';
import { buildOutcomeStatement, listRecheckKeys, type ItemScope } from './item-ledger';

const RECHECKS_PER_PASS = 2_000;

/** `due`: some of the items last checked over a day ago. `oldest`: some, however recently checked. */
export type RecheckDepth = 'due' | 'oldest' | 'all';

/**
 * Asks the node whether it still holds the items that were sent. Those that it reports missing or
 * damaged become pending again. Every item is checked after the node has republished its listing,
 * as after a rollback, or has found damage.
 */
export async function recheckItems(
  context: BackupContext,
  scope: ItemScope,
  { depth, check, signal }: { depth: RecheckDepth; check: LookupCheck; signal: AbortSignal },
): Promise<void> {
  const { database, clock } = context;
  const { spaceId, sourceId } = scope;
  const { node, space } = context.nodes.getSpace(spaceId);
  const healthKey = `${node.id}:${space.listingId}:${node.health.damagedFileCount}`;
  const checkedHealthKey = await openSavedValue(
    database,
    `backupHealth:${spaceId}:${sourceId}`,
    z.string(),
  );
  const hasHealthChanged = (await checkedHealthKey.read()) !== healthKey;
  const isFullCheck = depth === 'all' || hasHealthChanged;
  const assetKeys = await listRecheckKeys(database, scope, {
    dueByMs: depth === 'due' && !isFullCheck ? clock.now() : Number.MAX_SAFE_INTEGER,
    maxCount: isFullCheck ? Number.MAX_SAFE_INTEGER : RECHECKS_PER_PASS,
  });

  const lookUpContent = createContentLookup(context, { spaceId, check, signal });
  for (const batchKeys of splitIntoBatches(assetKeys, MAX_BATCH_SIZE)) {
    const assets = await findAssetsByKey(database, batchKeys);
    const statements = assets.map(async (asset) => {
      const outcome = getItemOutcome(asset, await lookUpContent(asset));
      return buildOutcomeStatement({ assetKey: asset.assetKey, spaceId }, outcome, clock.now());
    });
    await database.runBatch(await Promise.all(statements));
  }
  if (hasHealthChanged) await checkedHealthKey.write(healthKey);
}
