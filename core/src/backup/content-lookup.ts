import { createBatcher } from '../async/batcher';
import type { HashLookup } from '../contract/node/catalog-routes';
import { MAX_BATCH_SIZE } from '../rules/limits';
import type { LedgerAsset } from './asset-ledger';
import type { BackupContext } from './backup-context';
import type { ItemOutcome } from './item-ledger';

/** Whether the node compares the size and time of its copy, or hashes every byte again. */
export type LookupCheck = 'stat' | 'read';

export type PartLookup = HashLookup & { isDurable: boolean };

/** Asks the node about each part of a hashed asset. Concurrent calls share requests. */
export type ContentLookup = (asset: LedgerAsset) => Promise<PartLookup[]>;

export function createContentLookup(
  context: Pick<BackupContext, 'getSpaceConnection'>,
  { spaceId, check, signal }: { spaceId: string; check: LookupCheck; signal: AbortSignal },
): ContentLookup {
  const lookUpHash = createBatcher(MAX_BATCH_SIZE, async (id, contentHashes: string[]) => {
    const { results, isDurable } = await context
      .getSpaceConnection(id)
      .call('POST /spaces/:id/hashes', { id, contentHashes, check }, { signal });
    return results.map((result) => ({ ...result, isDurable }));
  });
  return (asset) =>
    Promise.all(asset.digests.map(({ contentHash }) => lookUpHash(spaceId, contentHash)));
}

/** An item is verified only when the node holds every part, and the parts are the whole original. */
export function getItemOutcome(asset: LedgerAsset, lookups: HashLookup[]): ItemOutcome {
  const [mainLookup] = lookups;
  if (mainLookup?.state === 'deleted') return { state: 'deleted' };
  if (mainLookup?.state !== 'present' || lookups.some(({ state }) => state === 'missing')) {
    return { state: 'pending' };
  }
  if (lookups.some(({ state }) => state === 'deleted')) return { state: 'deleted' };
  return { state: asset.limitation ? 'uploaded' : 'verified', fileId: mainLookup.fileId };
}
