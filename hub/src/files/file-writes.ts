import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import { MAX_PATH_BYTES } from '@tuckloft/core/rules/limits';
import type { Transaction } from 'sequelize';
import type { HubDatabase } from '../database/hub-database';
import type { HubContext } from '../hub-context';
import { toColumnValues } from './file-rows';

// Follows parent_id as the replicas do. OFFSET 0 keeps each level an index lookup whatever the
// planner estimates, and the last two conditions bound the walk over a malformed tree.
const UPDATE_DESCENDANT_PATHS_SQL = `
  WITH RECURSIVE moved AS (
    SELECT ctid AS row_id, id, is_folder, path, path_key FROM file_entries
    WHERE id = $folderId AND space_id = $spaceId
    UNION ALL
    SELECT child.ctid, child.id, child.is_folder,
      moved.path || '/' || child.name, moved.path_key || '/' || child.name_key
    FROM moved, LATERAL (
      SELECT ctid, id, is_folder, name, name_key FROM file_entries
      WHERE space_id = $spaceId AND parent_id = moved.id AND deleted_at IS NULL OFFSET 0
    ) AS child
    WHERE moved.is_folder AND child.id <> $folderId AND length(moved.path) < ${MAX_PATH_BYTES}
  )
  UPDATE file_entries SET path = moved.path, path_key = moved.path_key
  FROM moved WHERE file_entries.ctid = moved.row_id`;

/** Writes `files` in one statement. Of several states of one entry, the last is kept. */
export async function upsertFiles(
  { database, clock }: Pick<HubContext, 'database' | 'clock'>,
  files: FileEntry[],
  snapshotId: string | null,
  transaction: Transaction,
): Promise<void> {
  const now = new Date(clock.now());
  const latestFiles = new Map(files.map((file) => [`${file.spaceId}/${file.id}`, file]));
  const rows = [...latestFiles.values()].map((file) => toColumnValues(file, now, snapshotId));
  if (!rows[0]) return;
  const assignments = Object.keys(rows[0]).map((column) => `${column} = excluded.${column}`);
  await database.queryRows(
    `INSERT INTO file_entries SELECT * FROM json_populate_recordset(NULL::file_entries, $rows)
     ON CONFLICT (id, space_id) DO UPDATE SET ${assignments.join(', ')}`,
    { rows: JSON.stringify(rows) },
    transaction,
  );
}

/** Applies `changes` in order, batching everything between two folder moves. */
export async function applyFileChanges(
  context: HubContext,
  changes: FileChange[],
  transaction: Transaction,
): Promise<void> {
  const pendingFiles: FileEntry[] = [];
  for (const { op, spaceId, payload } of changes) {
    pendingFiles.push(payload.file);
    if (op !== 'move' || !payload.file.isFolder) continue;
    await upsertFiles(context, pendingFiles.splice(0), null, transaction);
    await context.database.queryRows(
      UPDATE_DESCENDANT_PATHS_SQL,
      { spaceId, folderId: payload.file.id },
      transaction,
    );
  }
  await upsertFiles(context, pendingFiles, null, transaction);
}

/** Removes the entries and events of spaces from the hub. */
export async function deleteListings(
  database: HubDatabase,
  spaceIds: string[],
  transaction: Transaction,
): Promise<void> {
  for (const table of ['file_entries', 'sync_events']) {
    await database.queryRows(
      `DELETE FROM ${table} WHERE space_id = ANY($spaceIds)`,
      { spaceIds },
      transaction,
    );
  }
}
