import { migrateDatabase, type Migration } from '@tuckloft/core/database/migrate-database';
import { migrateFileTable } from '@tuckloft/core/file-index/file-table';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';

/** Adds a trigger's `NEW` row to the `usage` table, or subtracts its `OLD` row. */
function buildUsageSql(row: 'NEW' | 'OLD', kindSql: string): string {
  const sign = row === 'NEW' ? 1 : -1;
  return `INSERT INTO usage VALUES (${row}.spaceId, ${row}.userId, ${kindSql}, ${sign}, ${sign} * ${row}.sizeBytes)
    ON CONFLICT DO UPDATE SET
      fileCount = fileCount + excluded.fileCount, sizeBytes = sizeBytes + excluded.sizeBytes;`;
}

const MIGRATIONS: Migration[] = [
  [
    "ALTER TABLE files ADD COLUMN diskName TEXT NOT NULL DEFAULT ''",
    'ALTER TABLE files ADD COLUMN diskModifiedAtMs INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE files ADD COLUMN inode TEXT',
    "ALTER TABLE files ADD COLUMN userId TEXT NOT NULL DEFAULT ''",
    'ALTER TABLE files ADD COLUMN galleryDate TEXT',
    'ALTER TABLE files ADD COLUMN damagedHash TEXT',
    'CREATE INDEX files_by_content ON files (contentHash, spaceId)',
    'CREATE INDEX files_by_inode ON files (inode, spaceId) WHERE inode IS NOT NULL',
    `CREATE INDEX files_with_alias ON files (spaceId, parentId, diskName)
      WHERE diskName <> name AND diskName <> ''`,
    'CREATE INDEX files_with_damage ON files (spaceId) WHERE damagedHash IS NOT NULL',

    // A trashed folder has one row for itself and one per descendant, all with its id as `rootId`.
    `CREATE TABLE trash (
      id TEXT PRIMARY KEY, rootId TEXT NOT NULL, spaceId TEXT NOT NULL, userId TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL, deletedAt TEXT NOT NULL, rowJson TEXT NOT NULL
    )`,
    'CREATE INDEX trash_by_root ON trash (rootId)',
    'CREATE INDEX trash_roots ON trash (spaceId, deletedAt, id) WHERE id = rootId',
    `CREATE TABLE versions (
      fileId TEXT NOT NULL, version INTEGER NOT NULL, spaceId TEXT NOT NULL, userId TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL, replacedAt TEXT NOT NULL, rowJson TEXT NOT NULL,
      PRIMARY KEY (fileId, version)
    )`,
    `CREATE TABLE deleted_hashes (
      spaceId TEXT NOT NULL, contentHash TEXT NOT NULL, PRIMARY KEY (spaceId, contentHash)
    ) WITHOUT ROWID`,
    `CREATE TABLE operations (
      operationKey TEXT PRIMARY KEY, spaceId TEXT NOT NULL, completedAt TEXT NOT NULL,
      rowJson TEXT NOT NULL
    )`,
    'CREATE TABLE journal_offsets (spaceId TEXT PRIMARY KEY, appliedBytes INTEGER NOT NULL)',

    `CREATE TABLE outbox (
      seq INTEGER PRIMARY KEY AUTOINCREMENT, batchId TEXT NOT NULL, op TEXT NOT NULL,
      at TEXT NOT NULL, previousPath TEXT, rowJson TEXT NOT NULL
    )`,
    'CREATE TABLE outbox_state (publishedChangeId TEXT)',
    'INSERT INTO outbox_state VALUES (NULL)',

    `CREATE TABLE usage (
      spaceId TEXT NOT NULL, userId TEXT NOT NULL, kind TEXT NOT NULL,
      fileCount INTEGER NOT NULL, sizeBytes INTEGER NOT NULL, PRIMARY KEY (spaceId, userId, kind)
    ) WITHOUT ROWID`,
    `CREATE TRIGGER count_added_file AFTER INSERT ON files WHEN NOT NEW.isFolder
      BEGIN ${buildUsageSql('NEW', 'NEW.category')} END`,
    `CREATE TRIGGER count_removed_file AFTER DELETE ON files WHEN NOT OLD.isFolder
      BEGIN ${buildUsageSql('OLD', 'OLD.category')} END`,
    `CREATE TRIGGER count_changed_file AFTER UPDATE OF spaceId, userId, category, sizeBytes ON files
      WHEN NOT NEW.isFolder
      BEGIN ${buildUsageSql('OLD', 'OLD.category')} ${buildUsageSql('NEW', 'NEW.category')} END`,
    ...['trash', 'versions'].flatMap((table) => [
      `CREATE TRIGGER count_added_${table} AFTER INSERT ON ${table}
        BEGIN ${buildUsageSql('NEW', `'${table}'`)} END`,
      `CREATE TRIGGER count_removed_${table} AFTER DELETE ON ${table}
        BEGIN ${buildUsageSql('OLD', `'${table}'`)} END`,
    ]),
  ],
];

const SPACE_TABLES = [
  'files',
  'trash',
  'versions',
  'deleted_hashes',
  'operations',
  'usage',
  'journal_offsets',
];

export async function migrateIndex(database: SqlDatabase): Promise<void> {
  await migrateFileTable(database);
  await migrateDatabase(database, 'catalog', MIGRATIONS);
}

/** Deletes the index rows of every space that is not in `knownSpaces`. The disk is not touched. */
export async function deleteUnknownSpaces(
  database: SqlDatabase,
  knownSpaces: { id: string }[],
): Promise<void> {
  const rows = await database.queryRows<{ spaceId: string }>('SELECT spaceId FROM journal_offsets');
  for (const { spaceId } of rows) {
    if (knownSpaces.some(({ id }) => id === spaceId)) continue;
    await database.runBatch(
      SPACE_TABLES.map((table) => ({
        sql: `DELETE FROM ${table} WHERE spaceId = ?`,
        params: [spaceId],
      })),
    );
  }
}
