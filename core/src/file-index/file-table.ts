import type { FileEntry } from '../contract/models/file-entry';
import type { FileChange } from '../contract/models/sync-event';
import { migrateDatabase, type Migration } from '../database/migrate-database';
import type { SqlDatabase, SqlStatement, SqlValue } from '../ports/sql-database';
import { FILE_COLUMNS, toFileRow } from './file-row';

const MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE files (
      id TEXT PRIMARY KEY, spaceId TEXT NOT NULL, parentId TEXT,
      path TEXT NOT NULL, pathKey TEXT NOT NULL,
      name TEXT NOT NULL, nameKey TEXT NOT NULL, sortKey TEXT NOT NULL,
      isFolder INTEGER NOT NULL, sizeBytes INTEGER NOT NULL,
      mimeType TEXT NOT NULL, category TEXT NOT NULL, contentHash TEXT NOT NULL,
      version INTEGER NOT NULL, modifiedAt TEXT NOT NULL, modifiedByDevice TEXT NOT NULL,
      takenAt TEXT, width INTEGER, height INTEGER, durationMs INTEGER,
      groupId TEXT, isCompanion INTEGER NOT NULL
    )`,
    'CREATE INDEX files_by_path ON files (spaceId, pathKey)',
    `CREATE INDEX files_by_parent
      ON files (spaceId, parentId, isFolder, sortKey, id, sizeBytes, modifiedAt)`,
  ],
];

const SEARCH_MIGRATIONS: Migration[] = [
  [
    `CREATE INDEX files_by_name
      ON files (spaceId, isFolder, sortKey, id, nameKey, category, sizeBytes, modifiedAt)`,
  ],
];

export function buildConflictClause(columns: readonly string[]): string {
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

const UPSERT_SQL = `INSERT INTO files (${FILE_COLUMNS.join(', ')})
  VALUES (${FILE_COLUMNS.map(() => '?').join(', ')}) ${buildConflictClause(FILE_COLUMNS)}`;

/** Parses each entry once. On text, every `->>` would look for its parse in a cache. */
function buildBulkUpsertSql(orderClause = ''): string {
  return `WITH entries AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO files (${FILE_COLUMNS.join(', ')})
    SELECT ${FILE_COLUMNS.map((_column, index) => `value ->> ${index}`).join(', ')}
    FROM entries WHERE true ${orderClause} ${buildConflictClause(FILE_COLUMNS)}`;
}

const BULK_UPSERT_SQL = buildBulkUpsertSql();
const SORTED_UPSERT_SQL = buildBulkUpsertSql(
  `ORDER BY value ->> ${FILE_COLUMNS.indexOf('pathKey')}`,
);

const BULK_DELETE_SQL = `
  DELETE FROM files WHERE rowid IN (
    SELECT files.rowid FROM json_each(?) CROSS JOIN files
    WHERE files.id = value ->> 0 AND spaceId = value ->> 1
  )`;

// `child.id <> ?` ends the recursion if a replica that is still catching up holds a cycle.
// Without the redundant `IN`, SQLite scans the whole table.
const UPDATE_DESCENDANT_PATHS_SQL = `
  WITH RECURSIVE moved (id, spaceId, isFolder, path, pathKey) AS (
    SELECT id, spaceId, isFolder, path, pathKey FROM files WHERE id = ?
    UNION ALL
    SELECT child.id, child.spaceId, child.isFolder,
      moved.path || '/' || child.name, moved.pathKey || '/' || child.nameKey
    FROM moved JOIN files AS child ON child.spaceId = moved.spaceId AND child.parentId = moved.id
    WHERE moved.isFolder AND child.id <> ?
  )
  UPDATE files SET path = moved.path, pathKey = moved.pathKey FROM moved
  WHERE files.id = moved.id AND files.id IN (SELECT id FROM moved)`;

/** Creates the `files` table of live entries, which a node's index and an app's replica share. */
export function migrateFileTable(database: SqlDatabase): Promise<void> {
  return migrateDatabase(database, 'files', MIGRATIONS);
}

/**
 * Adds the index that holds every column a search filters or sorts by. A node goes without it,
 * because it answers searches only while the hub is down.
 */
export function migrateSearchIndex(database: SqlDatabase): Promise<void> {
  return migrateDatabase(database, 'search', SEARCH_MIGRATIONS);
}

export function toRowValues(file: FileEntry): SqlValue[] {
  const row = toFileRow(file);
  return FILE_COLUMNS.map((column) => row[column]);
}

export function buildUpsertStatement(file: FileEntry): SqlStatement {
  return { sql: UPSERT_SQL, params: toRowValues(file) };
}

/** On phones and in browsers each statement is a call to another thread, so a page takes just one. */
export function buildBulkUpsertStatement(files: FileEntry[]): SqlStatement {
  return { sql: BULK_UPSERT_SQL, params: [JSON.stringify(files.map(toRowValues))] };
}

export function encodeRow(file: FileEntry): string {
  return JSON.stringify(toRowValues(file));
}

/**
 * Upserts the `encodeRow` results of distinct entries in path order, so that the entries of one
 * folder share their index pages.
 */
export function buildSortedUpsertStatement(encodedRows: string[]): SqlStatement {
  return { sql: SORTED_UPSERT_SQL, params: [`[${encodedRows.join()}]`] };
}

/** Recomputes the paths below a folder whose own row has its new path. */
export function buildDescendantPathsStatement(folderId: string): SqlStatement {
  return { sql: UPDATE_DESCENDANT_PATHS_SQL, params: [folderId, folderId] };
}

function getChangeKind({ op, payload }: FileChange): 'delete' | 'folderMove' | 'upsert' {
  if (op === 'delete') return op;
  return op === 'move' && payload.file.isFolder ? 'folderMove' : 'upsert';
}

/** Returns the statements that apply `change`. Applying a change twice has no further effect. */
export function buildChangeStatements(change: FileChange): SqlStatement[] {
  const { file } = change.payload;
  if (change.op === 'delete') {
    return [
      { sql: 'DELETE FROM files WHERE id = ? AND spaceId = ?', params: [file.id, change.spaceId] },
    ];
  }
  const statements = [buildUpsertStatement(file)];
  if (getChangeKind(change) === 'folderMove')
    statements.push(buildDescendantPathsStatement(file.id));
  return statements;
}

/** Like `buildChangeStatements` for each change, with consecutive upserts or deletes merged. */
export function buildBulkChangeStatements(changes: FileChange[]): SqlStatement[] {
  const groups: [FileChange, ...FileChange[]][] = [];
  for (const change of changes) {
    const lastGroup = groups.at(-1);
    if (lastGroup && getChangeKind(lastGroup[0]) === getChangeKind(change)) lastGroup.push(change);
    else groups.push([change]);
  }
  return groups.flatMap((group) => {
    switch (getChangeKind(group[0])) {
      case 'upsert':
        return buildBulkUpsertStatement(group.map(({ payload }) => payload.file));
      case 'delete':
        return {
          sql: BULK_DELETE_SQL,
          params: [JSON.stringify(group.map(({ fileId, spaceId }) => [fileId, spaceId]))],
        };
      case 'folderMove':
        return group.flatMap(buildChangeStatements);
    }
  });
}
