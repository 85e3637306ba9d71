import {
  buildConflictClause,
  buildDescendantPathsStatement,
  toRowValues,
} from '@tuckloft/core/file-index/file-table';
import type { SqlStatement, SqlValue } from '@tuckloft/core/ports/sql-database';
import { v4 as createUuid } from 'uuid';
import { buildSubtreeCondition } from '../catalog/file-index';
import {
  STORAGE_COLUMNS,
  STORED_FILE_COLUMNS,
  toRowJson,
  type StoredFile,
} from '../catalog/stored-file';
import type { JournalRecord } from './journal-record';

// Folders are trashed, restored and published in SQL, so memory does not grow with their size.
const ROW_JSON_SQL = `json_object(${STORED_FILE_COLUMNS.map((column) => `'${column}', ${column}`).join(', ')})`;
const RESTORE_ROWS_SQL = `INSERT OR IGNORE INTO files (${STORED_FILE_COLUMNS.join(', ')})
  SELECT ${STORED_FILE_COLUMNS.map((column) => `rowJson ->> '${column}'`).join(', ')}
  FROM trash WHERE rootId = ?`;
const ROW_VALUES_SQL = `(${STORED_FILE_COLUMNS.map(() => '?').join()})`;
const INSERT_SQL = `INSERT INTO files (${STORED_FILE_COLUMNS.join(', ')}) VALUES`;
const REPLACE_CLAUSE = buildConflictClause(STORED_FILE_COLUMNS);
const OUTBOX_SQL = `INSERT INTO outbox (batchId, op, at, previousPath, rowJson)
  SELECT ?, ?, ?, ?, ${ROW_JSON_SQL}`;
const PUBLISH_SQL = `${OUTBOX_SQL} FROM files`;
const PUBLISH_IDS_SQL = `${OUTBOX_SQL}
  FROM (SELECT key, value FROM json_each(?)) CROSS JOIN files ON id = value ORDER BY key`;
const UNMARK_HASHES_SQL = `DELETE FROM deleted_hashes
  WHERE spaceId = ? AND contentHash IN (SELECT value FROM json_each(?))`;
/** Bounds the parameters of a statement, and the count of texts that have to be prepared. */
const MAX_GROUP_SIZE = 32;

/** `files` begins with the file of `record`, and has more only for creations. */
interface RecordGroup {
  record: JournalRecord;
  files: StoredFile[];
}

/** SQLite saves each page that a statement changes, so entries created together share statements. */
function groupCreations(records: JournalRecord[]): RecordGroup[] {
  const groups: RecordGroup[] = [];
  for (const record of records) {
    const group = groups.at(-1);
    const canJoin =
      record.type === 'create' &&
      group?.record.type === 'create' &&
      group.record.at === record.at &&
      group.record.file.spaceId === record.file.spaceId &&
      group.files.length < MAX_GROUP_SIZE;
    if (canJoin) group.files.push(record.file);
    else groups.push({ record, files: [record.file] });
  }
  return groups;
}

/** Returns the statements that apply `records` to the index and append to the outbox. */
export function buildRecordStatements(records: JournalRecord[]): SqlStatement[] {
  const batchId = createUuid();
  return groupCreations(records).flatMap((group) => buildStatements(group, batchId));
}

export function buildOffsetStatement(spaceId: string, appliedBytes: number): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO journal_offsets VALUES (?, ?)',
    params: [spaceId, appliedBytes],
  };
}

function buildStatements({ record, files }: RecordGroup, batchId: string): SqlStatement[] {
  const { file, at } = record;
  switch (record.type) {
    case 'create':
    case 'copy':
    case 'update':
    case 'move': {
      const previousPath = record.type === 'move' ? record.previousPath : null;
      const ids = JSON.stringify(files.map(({ id }) => id));
      const hashes = JSON.stringify(files.map(({ contentHash }) => contentHash));
      return [
        ...(record.type === 'move' ? buildMoveStatements(file) : [buildPutStatement(files)]),
        { sql: PUBLISH_IDS_SQL, params: [batchId, record.type, at, previousPath, ids] },
        { sql: UNMARK_HASHES_SQL, params: [file.spaceId, hashes] },
      ];
    }
    case 'restore':
      return buildRestoreStatements(record, batchId);
    case 'trash':
      return [
        buildTrashStatement(record),
        buildDeletedHashesStatement(file),
        ...buildRemoveStatements(record, batchId),
      ];
    case 'remove':
      return [buildDeletedHashesStatement(file), ...buildRemoveStatements(record, batchId)];
    case 'lose':
      return buildRemoveStatements(record, batchId);
    case 'keepVersion':
      return [
        {
          sql: 'INSERT OR IGNORE INTO versions VALUES (?, ?, ?, ?, ?, ?, ?)',
          params: [
            file.id,
            file.version,
            file.spaceId,
            file.userId,
            file.sizeBytes,
            at,
            toRowJson(file),
          ],
        },
      ];
    case 'eraseVersion':
      return [
        {
          sql: 'DELETE FROM versions WHERE fileId = ? AND version = ?',
          params: [file.id, file.version],
        },
      ];
    case 'eraseTrash':
      return [{ sql: 'DELETE FROM trash WHERE rootId = ?', params: [file.id] }];
    case 'operation':
      return [
        {
          sql: 'INSERT OR REPLACE INTO operations VALUES (?, ?, ?, ?)',
          params: [record.operationKey, file.spaceId, at, toRowJson(file)],
        },
      ];
  }
}

function buildPutStatement(files: StoredFile[]): SqlStatement {
  const params: SqlValue[] = [];
  for (const file of files)
    params.push(...toRowValues(file), ...STORAGE_COLUMNS.map((column) => file[column]));
  const rowsSql = files.map(() => ROW_VALUES_SQL).join();
  return { sql: `${INSERT_SQL} ${rowsSql} ${REPLACE_CLAUSE}`, params };
}

function buildMoveStatements(file: StoredFile): SqlStatement[] {
  const put = buildPutStatement([file]);
  return file.isFolder ? [put, buildDescendantPathsStatement(file.id)] : [put];
}

function buildRestoreStatements({ file, at }: JournalRecord, batchId: string): SqlStatement[] {
  const subtree = buildSubtreeCondition(file);
  return [
    { sql: RESTORE_ROWS_SQL, params: [file.id] },
    { sql: 'DELETE FROM trash WHERE rootId = ?', params: [file.id] },
    // The rows come back with their old paths, which a move recomputes.
    ...buildMoveStatements(file),
    {
      sql: `${PUBLISH_SQL} WHERE ${subtree.sql} ORDER BY pathKey`,
      params: [batchId, 'create', at, null, ...subtree.params],
    },
    {
      sql: `DELETE FROM deleted_hashes
        WHERE spaceId = ? AND contentHash IN (SELECT contentHash FROM files WHERE ${subtree.sql})`,
      params: [file.spaceId, ...subtree.params],
    },
  ];
}

function buildTrashStatement({ file, at }: JournalRecord): SqlStatement {
  const subtree = buildSubtreeCondition(file);
  return {
    sql: `INSERT OR IGNORE INTO trash
      SELECT id, ?, spaceId, userId, sizeBytes, ?, ${ROW_JSON_SQL} FROM files WHERE ${subtree.sql}`,
    params: [file.id, at, ...subtree.params],
  };
}

/** Remembers each content of which the subtree of `root` holds the last copy in its space. */
function buildDeletedHashesStatement(root: StoredFile): SqlStatement {
  const subtree = buildSubtreeCondition(root);
  return {
    sql: `INSERT OR IGNORE INTO deleted_hashes
      SELECT spaceId, contentHash
      FROM (SELECT DISTINCT spaceId, contentHash FROM files WHERE ${subtree.sql} AND NOT isFolder) AS removed
      WHERE NOT EXISTS (
        SELECT 1 FROM files
        WHERE contentHash = removed.contentHash AND spaceId = removed.spaceId AND NOT (${subtree.sql})
      )`,
    params: [...subtree.params, ...subtree.params],
  };
}

function buildRemoveStatements({ file, at }: JournalRecord, batchId: string): SqlStatement[] {
  const subtree = buildSubtreeCondition(file);
  return [
    {
      sql: `${PUBLISH_SQL} WHERE ${subtree.sql} ORDER BY pathKey DESC`,
      params: [batchId, 'delete', at, null, ...subtree.params],
    },
    { sql: `DELETE FROM files WHERE ${subtree.sql}`, params: subtree.params },
  ];
}
