import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import {
  buildDescendantPathsStatement,
  buildUpsertSql,
  toRowValues,
} from '@tuckloft/core/file-index/file-table';
import type { SqlStatement } from '@tuckloft/core/ports/sql-database';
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
const UPSERT_SQL = buildUpsertSql(STORED_FILE_COLUMNS);
const PUBLISH_SQL = `INSERT INTO outbox (batchId, op, at, previousPath, rowJson)
  SELECT ?, ?, ?, ?, ${ROW_JSON_SQL} FROM files`;
const PUBLISH_FILE_SQL = `${PUBLISH_SQL} WHERE id = ?`;

/** Returns the statements that apply `records` to the index and append to the outbox. */
export function buildRecordStatements(records: JournalRecord[]): SqlStatement[] {
  const batchId = createUuid();
  return records.flatMap((record) => buildStatements(record, batchId));
}

export function buildOffsetStatement(spaceId: string, appliedBytes: number): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO journal_offsets VALUES (?, ?)',
    params: [spaceId, appliedBytes],
  };
}

function buildStatements(record: JournalRecord, batchId: string): SqlStatement[] {
  const { file, at } = record;
  switch (record.type) {
    case 'create':
    case 'copy':
    case 'update':
    case 'move': {
      const previousPath = record.type === 'move' ? record.previousPath : null;
      return [
        ...buildPutStatements(file, record.type),
        { sql: PUBLISH_FILE_SQL, params: [batchId, record.type, at, previousPath, file.id] },
        {
          sql: 'DELETE FROM deleted_hashes WHERE spaceId = ? AND contentHash = ?',
          params: [file.spaceId, file.contentHash],
        },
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

function buildPutStatements(file: StoredFile, op: FileChange['op']): SqlStatement[] {
  const storageValues = STORAGE_COLUMNS.map((column) => file[column]);
  const upsert = { sql: UPSERT_SQL, params: [...toRowValues(file), ...storageValues] };
  return op === 'move' && file.isFolder
    ? [upsert, buildDescendantPathsStatement(file.id)]
    : [upsert];
}

function buildRestoreStatements({ file, at }: JournalRecord, batchId: string): SqlStatement[] {
  const subtree = buildSubtreeCondition(file);
  return [
    { sql: RESTORE_ROWS_SQL, params: [file.id] },
    { sql: 'DELETE FROM trash WHERE rootId = ?', params: [file.id] },
    // The rows come back with their old paths, which a move recomputes.
    ...buildPutStatements(file, 'move'),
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
