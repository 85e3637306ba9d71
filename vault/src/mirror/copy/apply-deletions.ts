import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import { fromStoredFileRow, type StoredFileRow } from '../../catalog/stored-file';
import { addRecord } from '../../catalog/transaction';
import type { CopySync } from './copy-sync';
import type { DeletionPolicy, UnlistedFile } from './deletion-policy';
import { planTrashContent } from './entry-plans';
import { UNLISTED_SQL } from './source-listing';

async function trashFiles({ writer, index }: CopySync, files: { id: string }[]): Promise<void> {
  for (const batch of splitIntoBatches(files, MAX_BATCH_SIZE)) {
    await writer.runTransaction(async (transaction) => {
      for (const { id } of batch) {
        const file = await index.findFile(id);
        if (!file) continue;
        addRecord(transaction, 'lose', file);
        await planTrashContent(transaction, file);
      }
    });
  }
}

async function removeEmptyFolders(sync: CopySync, spaceId: string): Promise<void> {
  const { database, index, writer, disk } = sync;
  const rows = await database.queryRows<StoredFileRow>(
    `SELECT * FROM files WHERE spaceId = ? AND isFolder AND ${UNLISTED_SQL} ORDER BY pathKey DESC`,
    [spaceId],
  );
  for (const folder of rows.map(fromStoredFileRow)) {
    if ((await index.measureSubtree(folder)).entryCount > 1) continue;
    const diskPath = await index.getDiskPath(folder);
    await writer.runTransaction(async (transaction) => addRecord(transaction, 'lose', folder));
    await disk.remove(diskPath).catch((error: unknown) => {
      // What another program put into the directory stays.
      if (!hasErrorCode(error, 'conflict')) throw error;
    });
  }
}

/** Applies the deletions that the owner has confirmed. */
export async function trashHeldFiles(sync: CopySync, policy: DeletionPolicy): Promise<void> {
  for (const spaceId of sync.spaceIds) {
    const sql = 'SELECT id FROM held_deletions WHERE spaceId = ?';
    await trashFiles(sync, await sync.database.queryRows<{ id: string }>(sql, [spaceId]));
    policy.resetWindow(spaceId);
  }
}

/** Trashes or holds each file that the source no longer lists. */
export async function applyDeletions(sync: CopySync, policy: DeletionPolicy): Promise<void> {
  const { database } = sync;
  for (const spaceId of sync.spaceIds) {
    const files = await database.queryRows<UnlistedFile>(
      `SELECT id, contentHash, userId FROM files WHERE spaceId = ? AND NOT isFolder
         AND ${UNLISTED_SQL} AND id NOT IN (SELECT id FROM held_deletions)`,
      [spaceId],
    );
    if (files.length > 0) {
      const heldIds = await policy.selectHeldIds(sync, spaceId, files);
      const sql = 'INSERT INTO held_deletions VALUES (?, ?)';
      await database.runBatch([...heldIds].map((id) => ({ sql, params: [id, spaceId] })));
      await trashFiles(
        sync,
        files.filter(({ id }) => !heldIds.has(id)),
      );
    }
    await removeEmptyFolders(sync, spaceId);
  }
}
