import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import { joinPath } from '@tuckloft/core/rules/paths';
import { fromStoredFileRow, type StoredFileRow } from '../catalog/stored-file';
import { createDirectories, removeTree } from '../disk/disk-files';
import type { StorageServices } from '../storage-services';
import { eraseInBatches, eraseTrash, eraseVersions } from './erase-history';

/** Leaves a space empty: no files, trash, versions, previews or journal lines. Safe to repeat. */
export async function eraseSpace(services: StorageServices, spaceId: string): Promise<void> {
  const { disk, database, storage, journal, writer } = services;
  const space = storage.getSpace(spaceId);
  const condition = { sql: 'spaceId = ?', params: [spaceId] };

  await eraseInBatches(services, {
    recordType: 'lose',
    async listFiles() {
      const rows = await database.queryRows<StoredFileRow>(
        'SELECT * FROM files WHERE spaceId = ? AND parentId IS NULL LIMIT ?',
        [spaceId, MAX_BATCH_SIZE],
      );
      return rows.map(fromStoredFileRow);
    },
    getDiskPath: ({ diskName }) => joinPath(space.contentPath, diskName),
  });
  await eraseTrash(services, condition);
  await eraseVersions(services, condition);

  await writer.runExclusive(async () => {
    await storage.requireMarker();
    await removeTree(disk, space.contentPath);
    await removeTree(disk, space.metadataPath);
    await database.runBatch(
      ['deleted_hashes', 'operations'].map((table) => ({
        sql: `DELETE FROM ${table} WHERE spaceId = ?`,
        params: [spaceId],
      })),
    );
    await journal.loadSpace(space);
    await createDirectories(disk, space.contentPath);
  });
}
