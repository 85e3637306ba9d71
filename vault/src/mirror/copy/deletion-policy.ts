import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import type { StoredFile } from '../../catalog/stored-file';
import type { CopySync } from './copy-sync';

/** From this count, deleting over half of a space is a mass deletion. */
const MIN_MASS_DELETION_COUNT = 10;
/** From this count, a deletion is a mass deletion in a space of any size. */
const MAX_FOLLOWED_DELETION_COUNT = 200;
/** Deletions within this time count as one, so that a slow mass deletion is held too. */
const DELETION_WINDOW_MS = DAY_MS;

export type UnlistedFile = Pick<StoredFile, 'id' | 'contentHash' | 'userId'>;

export interface DeletionPolicy {
  /** Returns the ids of those `files` that the copy keeps until the owner decides. */
  selectHeldIds(sync: CopySync, spaceId: string, files: UnlistedFile[]): Promise<Set<string>>;
  resetWindow(spaceId: string): void;
}

export async function listLostHashes(
  { getPeerConnection, source, signal }: CopySync,
  spaceId: string,
  files: UnlistedFile[],
): Promise<Set<string>> {
  const connection = await getPeerConnection(source);
  const lostHashes = new Set<string>();
  for (const batch of splitIntoBatches(files, MAX_BATCH_SIZE)) {
    const input = { spaceId, contentHashes: batch.map(({ contentHash }) => contentHash) };
    const output = await connection.call('POST /mirror/lost-hashes', input, { signal });
    for (const contentHash of output.lostHashes) lostHashes.add(contentHash);
  }
  return lostHashes;
}

export function createDeletionPolicy(): DeletionPolicy {
  const windows = new Map<string, { startedAtMs: number; deletedCount: number }>();

  /** Returns the count of deletions in the current window, including `fileCount`. */
  function addToWindow(spaceId: string, fileCount: number, nowMs: number): number {
    const previous = windows.get(spaceId);
    const isOpen = previous && nowMs - previous.startedAtMs < DELETION_WINDOW_MS;
    const window = isOpen ? previous : { startedAtMs: nowMs, deletedCount: 0 };
    window.deletedCount += fileCount;
    windows.set(spaceId, window);
    return window.deletedCount;
  }

  return {
    resetWindow: (spaceId) => void windows.delete(spaceId),
    async selectHeldIds(sync, spaceId, files) {
      const [listed] = await sync.database.queryRows<{ fileCount: number }>(
        'SELECT count(*) AS fileCount FROM source_entries WHERE spaceId = ? AND NOT isFolder',
        [spaceId],
      );
      const remainingCount = listed?.fileCount ?? 0;
      const lostHashes = await listLostHashes(sync, spaceId, files);
      const deletedCount = addToWindow(spaceId, files.length, sync.clock.now());
      const isMassDeletion =
        deletedCount >= MAX_FOLLOWED_DELETION_COUNT ||
        (deletedCount >= MIN_MASS_DELETION_COUNT && deletedCount > remainingCount);
      // Another program may delete what another program added, unless that empties the space.
      const isUnexplained = ({ contentHash, userId }: UnlistedFile) =>
        lostHashes.has(contentHash) && (userId !== '' || remainingCount === 0);
      const heldFiles = isMassDeletion ? files : files.filter(isUnexplained);
      return new Set(heldFiles.map(({ id }) => id));
    },
  };
}
