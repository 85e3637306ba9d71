import { migrateDatabase, type Migration } from '@tuckloft/core/database/migrate-database';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { fromStoredFileRow, type StoredFile, type StoredFileRow } from '../catalog/stored-file';

/** Each stage is a column that holds the content hash for which the stage last ran. */
export type MediaStage = 'describedHash' | 'previewedHash';

const MIGRATIONS: Migration[] = [
  [
    'ALTER TABLE files ADD COLUMN describedHash TEXT',
    'ALTER TABLE files ADD COLUMN previewedHash TEXT',
    `CREATE INDEX files_to_describe ON files (modifiedAt)
     WHERE category IN ('image', 'video') AND isFolder = 0 AND describedHash IS NOT contentHash`,
    `CREATE INDEX files_to_preview ON files (modifiedAt)
     WHERE category IN ('image', 'video') AND isFolder = 0 AND previewedHash IS NOT contentHash`,
  ],
];

/** Previews wait for the date, which decides whether a picture gets the costly screen preview. */
const PENDING_CONDITIONS: Record<MediaStage, string> = {
  describedHash: 'describedHash IS NOT contentHash',
  previewedHash: 'previewedHash IS NOT contentHash AND describedHash IS contentHash',
};

export function migrateMediaColumns(database: SqlDatabase): Promise<void> {
  return migrateDatabase(database, 'media', MIGRATIONS);
}

/** Newest first. The work follows from the index itself, so a crash loses none of it. */
export async function listPendingMedia(
  database: SqlDatabase,
  stage: MediaStage,
  limit: number,
): Promise<StoredFile[]> {
  const rows = await database.queryRows<StoredFileRow>(
    `SELECT * FROM files
     WHERE category IN ('image', 'video') AND isFolder = 0 AND ${PENDING_CONDITIONS[stage]}
     ORDER BY modifiedAt DESC LIMIT ?`,
    [limit],
  );
  return rows.map(fromStoredFileRow);
}

export function completeMediaStage(
  database: SqlDatabase,
  stage: MediaStage,
  files: StoredFile[],
): Promise<void> {
  return database.runBatch(
    files.map((file) => ({
      sql: `UPDATE files SET ${stage} = ? WHERE id = ?`,
      params: [file.contentHash, file.id],
    })),
  );
}
