import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { fromFileRow, type FileRow } from '@tuckloft/core/file-index/file-row';
import { getSpaceAccess } from '@tuckloft/core/rules/access';
import type { Caller } from '../access/gate';
import type { StorageServices } from '../storage-services';

const MAX_LISTED_FILE_COUNT = 100;

export async function countDamagedFiles({ database }: StorageServices): Promise<number> {
  const [row] = await database.queryRows<{ fileCount: number }>(
    'SELECT count(*) AS fileCount FROM files WHERE damagedHash IS NOT NULL',
  );
  return row?.fileCount ?? 0;
}

/** Names the damaged files in the spaces that `caller` may read, and only counts the others. */
export async function listDamagedFiles(
  services: StorageServices,
  caller: Caller,
): Promise<{ files: FileEntry[]; otherCount: number }> {
  const { gate, access, database } = services;
  const user = gate.requireUser(caller);
  const { accessList } = access.getState();
  const spaces =
    accessList?.spaces.filter((space) => getSpaceAccess(user, space, accessList)) ?? [];
  const rows = await database.queryRows<FileRow>(
    `SELECT * FROM files INDEXED BY files_with_damage
     WHERE damagedHash IS NOT NULL AND spaceId IN (SELECT value FROM json_each(?))
     ORDER BY pathKey LIMIT ?`,
    [JSON.stringify(spaces.map(({ id }) => id)), MAX_LISTED_FILE_COUNT],
  );
  const otherCount = Math.max(0, (await countDamagedFiles(services)) - rows.length);
  return { files: rows.map(fromFileRow), otherCount };
}
