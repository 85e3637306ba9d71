import type { TrashItem } from '@tuckloft/core/contract/node/history-routes';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { parseRowJson, toFileEntry } from '../catalog/stored-file';
import { getExpiryTime } from './retention';

export const TRASH_PAGE_SIZE = 200;
/** Sorts after every timestamp. */
const FIRST_PAGE_CURSOR = '~';

interface TrashRootRow {
  id: string;
  deletedAt: string;
  totalBytes: number;
  rowJson: string;
}

/** Lists what users deleted, newest first. A folder is one item. */
export async function listTrash(
  database: SqlDatabase,
  spaceId: string,
  cursor = FIRST_PAGE_CURSOR,
): Promise<{ items: TrashItem[]; nextCursor: string | null }> {
  const [cursorDeletedAt = '', cursorId = ''] = cursor.split(' ');
  const rows = await database.queryRows<TrashRootRow>(
    `SELECT id, deletedAt, rowJson, (SELECT sum(sizeBytes) FROM trash WHERE rootId = root.id) AS totalBytes
     FROM trash AS root WHERE spaceId = ? AND id = rootId AND (deletedAt, id) < (?, ?)
     ORDER BY deletedAt DESC, id DESC LIMIT ?`,
    [spaceId, cursorDeletedAt, cursorId, TRASH_PAGE_SIZE + 1],
  );
  const lastRow = rows.length > TRASH_PAGE_SIZE ? rows[TRASH_PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, TRASH_PAGE_SIZE).map(({ deletedAt, totalBytes, rowJson }) => ({
      file: { ...toFileEntry(parseRowJson(rowJson)), deleted: true },
      totalBytes,
      deletedAt,
      expiresAt: getExpiryTime(deletedAt),
    })),
    nextCursor: lastRow ? `${lastRow.deletedAt} ${lastRow.id}` : null,
  };
}
