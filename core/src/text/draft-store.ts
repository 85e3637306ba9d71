import { migrateDatabase, type Migration } from '../database/migrate-database';
import type { SqlDatabase } from '../ports/sql-database';

const MIGRATIONS: Migration[] = [
  [
    'CREATE TABLE drafts (file_id TEXT PRIMARY KEY, base_version INTEGER NOT NULL, json TEXT NOT NULL)',
  ],
];

export interface Draft {
  /** The version on which editing began. Saving against it applies the conflict rule. */
  baseVersion: number;
  /** With the file's byte-order mark and line endings. */
  fileText: string;
}

/** Unsaved edits, one per file. */
export interface DraftStore {
  findDraft(fileId: string): Promise<Draft | null>;
  saveDraft(fileId: string, draft: Draft): Promise<void>;
  deleteDraft(fileId: string): Promise<void>;
}

export async function openDraftStore(database: SqlDatabase): Promise<DraftStore> {
  await migrateDatabase(database, 'drafts', MIGRATIONS);
  return {
    async findDraft(fileId) {
      const [row] = await database.queryRows<{ baseVersion: number; json: string }>(
        'SELECT base_version AS baseVersion, json FROM drafts WHERE file_id = ?',
        [fileId],
      );
      return row ? { baseVersion: row.baseVersion, fileText: String(JSON.parse(row.json)) } : null;
    },
    // Stored as JSON, because some SQLite bindings drop a leading byte-order mark from text.
    saveDraft: (fileId, { baseVersion, fileText }) =>
      database.runBatch([
        {
          sql: 'INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)',
          params: [fileId, baseVersion, JSON.stringify(fileText)],
        },
      ]),
    deleteDraft: (fileId) =>
      database.runBatch([{ sql: 'DELETE FROM drafts WHERE file_id = ?', params: [fileId] }]),
  };
}
