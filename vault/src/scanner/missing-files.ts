import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import { statEntry } from '../catalog/outside-edit';
import type { StoredFile } from '../catalog/stored-file';
import { addRecord } from '../catalog/transaction';
import type { StorageServices } from '../storage-services';
import type { FolderReference } from './folder-diff';

/** Fewer missing files than this are never held, however small the space is. */
const MIN_HELD_FILE_COUNT = 10;
/** Losses this close together count as one, so a slow mass deletion is held too. */
const LOSS_WINDOW_MS = 10 * 60_000;

/** The indexed children that one listing did not show. */
export interface MissingEntries {
  folder: FolderReference;
  isReadable: boolean;
  fileIds: string[];
}

export interface MissingFilePolicy {
  /** Unlists what one space lacks. Returns false, and changes nothing, when the owner must decide. */
  unlistMissingFiles(
    spaceId: string,
    missing: MissingEntries[],
    isConfirmed: boolean,
  ): Promise<boolean>;
}

export function createMissingFilePolicy(services: StorageServices): MissingFilePolicy {
  const { index, usage, writer, clock } = services;
  const recentLosses = new Map<string, { fileCount: number; lastAtMs: number }>();

  async function findMissingEntry(
    fileId: string,
    isParentReadable: boolean,
  ): Promise<StoredFile | null> {
    const file = await index.findFile(fileId);
    if (!file || !isParentReadable) return file;
    const isOnDisk =
      (await statEntry(services, file))?.kind === (file.isFolder ? 'directory' : 'file');
    return isOnDisk ? null : file;
  }

  async function countMissingFiles(missing: MissingEntries[]): Promise<number> {
    let fileCount = 0;
    for (const { fileIds, isReadable } of missing) {
      for (const fileId of fileIds) {
        const file = await findMissingEntry(fileId, isReadable);
        if (file) fileCount += (await index.measureSubtree(file)).fileCount;
      }
    }
    return fileCount;
  }

  async function admitLoss(spaceId: string, missing: MissingEntries[]): Promise<boolean> {
    if (missing.some(({ isReadable }) => !isReadable)) return false;
    const missingCount = await countMissingFiles(missing);
    if (missingCount === 0) return true;
    const recentLoss = recentLosses.get(spaceId);
    const isRecent = recentLoss && clock.now() - recentLoss.lastAtMs < LOSS_WINDOW_MS;
    const lostCount = missingCount + (isRecent ? recentLoss.fileCount : 0);
    const remainingCount = usage.getSpaceUsage(spaceId).fileCount - missingCount;
    if (lostCount >= MIN_HELD_FILE_COUNT && lostCount > remainingCount) {
      // The window stays open while the loss is held, so waiting does not release it.
      if (isRecent) recentLoss.lastAtMs = clock.now();
      return false;
    }
    recentLosses.set(spaceId, { fileCount: lostCount, lastAtMs: clock.now() });
    return true;
  }

  return {
    async unlistMissingFiles(spaceId, missing, isConfirmed) {
      if (isConfirmed) recentLosses.delete(spaceId);
      else if (!(await admitLoss(spaceId, missing))) return false;

      for (const { fileIds, isReadable } of missing) {
        for (const batch of splitIntoBatches(fileIds, MAX_BATCH_SIZE)) {
          await writer.runTransaction(async (transaction) => {
            for (const fileId of batch) {
              const file = await findMissingEntry(fileId, isReadable);
              if (file) addRecord(transaction, 'lose', file);
            }
          });
        }
      }
      return true;
    },
  };
}
