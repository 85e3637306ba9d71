import { migrateDatabase, type Migration } from '../database/migrate-database';
import type { SqlDatabase } from '../ports/sql-database';

const MIGRATIONS: Migration[] = [
  [
    // One row per revision of an asset. AUTOINCREMENT never reuses a key, so a late write about an
    // earlier revision cannot mark the current one as verified.
    `CREATE TABLE backup_assets (
      assetKey INTEGER PRIMARY KEY AUTOINCREMENT,
      sourceId TEXT NOT NULL, id TEXT NOT NULL, revision TEXT NOT NULL,
      name TEXT NOT NULL, type TEXT NOT NULL, createdAtMs INTEGER,
      presence TEXT NOT NULL, sizeBytes INTEGER, limitation TEXT,
      UNIQUE (sourceId, id)
    )`,
    `CREATE TABLE backup_parts (
      assetKey INTEGER NOT NULL, partIndex INTEGER NOT NULL,
      sizeBytes INTEGER NOT NULL, contentHash TEXT NOT NULL,
      PRIMARY KEY (assetKey, partIndex)
    ) WITHOUT ROWID`,
    'CREATE INDEX backup_parts_by_hash ON backup_parts (contentHash)',
    // An asset without a row for a space is pending there.
    `CREATE TABLE backup_items (
      assetKey INTEGER NOT NULL, spaceId TEXT NOT NULL, state TEXT NOT NULL,
      fileId TEXT, error TEXT, attemptCount INTEGER NOT NULL, dueAtMs INTEGER NOT NULL,
      PRIMARY KEY (assetKey, spaceId)
    ) WITHOUT ROWID`,
    `CREATE TRIGGER backup_assets_cascade AFTER DELETE ON backup_assets BEGIN
      DELETE FROM backup_parts WHERE assetKey = old.assetKey;
      DELETE FROM backup_items WHERE assetKey = old.assetKey;
    END`,
  ],
];

export function migrateLedger(database: SqlDatabase): Promise<void> {
  return migrateDatabase(database, 'backup', MIGRATIONS);
}
