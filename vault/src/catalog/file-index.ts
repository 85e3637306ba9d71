import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { SqlDatabase, SqlValue } from '@tuckloft/core/ports/sql-database';
import { foldCase } from '@tuckloft/core/rules/paths';
import type { StorageState } from '../storage/storage-state';
import {
  fromStoredFileRow,
  parseRowJson,
  type StoredFile,
  type StoredFileRow,
} from './stored-file';

/** Bounds the work per hash where one content, such as the empty file, has very many copies. */
const MAX_HASH_MATCH_COUNT = 20;

export interface SubtreeSize {
  entryCount: number;
  fileCount: number;
  sizeBytes: number;
  maxPathBytes: number;
  maxDepth: number;
}

/** Reads of the index that return entries with their storage fields. */
export interface FileIndex {
  findFile(fileId: string): Promise<StoredFile | null>;
  findFileByPath(spaceId: string, path: string): Promise<StoredFile | null>;
  /** The child of `folder` that has `diskName` but is listed under another name. */
  findAliasedFile(
    folder: { spaceId: string; id: string | null },
    diskName: string,
  ): Promise<StoredFile | null>;
  hasAliasedFiles(folder: { spaceId: string; id: string | null }): Promise<boolean>;
  listFilesByHash(spaceId: string, contentHash: string): Promise<StoredFile[]>;
  listFilesByInode(spaceId: string, inode: string): Promise<StoredFile[]>;
  /** `root` and its descendants, each after its parent. */
  listSubtree(root: StoredFile): Promise<StoredFile[]>;
  measureSubtree(root: StoredFile): Promise<SubtreeSize>;
  findTrashedFile(fileId: string): Promise<StoredFile | null>;
  findVersion(fileId: string, version: number): Promise<StoredFile | null>;
  findOperationResult(operationKey: string): Promise<StoredFile | null>;
  getDiskPath(file: Pick<StoredFile, 'id' | 'spaceId'>): Promise<string>;
}

/** The condition on `files` that selects `root` and its descendants. */
export function buildSubtreeCondition(root: StoredFile): { sql: string; params: SqlValue[] } {
  if (!root.isFolder) return { sql: 'id = ?', params: [root.id] };
  const pathKey = foldCase(root.path);
  return {
    // "0" is the character after "/". The outer range lets SQLite use the index on paths.
    sql: 'spaceId = ? AND pathKey >= ? AND pathKey < ? AND (pathKey = ? OR pathKey > ?)',
    params: [root.spaceId, pathKey, `${pathKey}0`, pathKey, `${pathKey}/`],
  };
}

// The last two terms allow the partial index, which holds only such entries.
const ALIASED_FILES_SQL = `SELECT * FROM files INDEXED BY files_with_alias
  WHERE spaceId = ? AND parentId IS ? AND diskName <> name AND diskName <> ''`;
const ALIASED_FILE_SQL = `${ALIASED_FILES_SQL} AND diskName = ?`;
const ANY_ALIASED_FILE_SQL = `${ALIASED_FILES_SQL} LIMIT 1`;

const FILES_BY_HASH_SQL = `SELECT * FROM files
  WHERE contentHash = ? AND spaceId = ? LIMIT ${MAX_HASH_MATCH_COUNT}`;

const DISK_PATH_SQL = `
  WITH RECURSIVE ancestor (parentId, diskPath) AS (
    SELECT parentId, diskName FROM files WHERE id = ?
    UNION ALL
    SELECT files.parentId, files.diskName || '/' || ancestor.diskPath
    FROM ancestor JOIN files ON files.id = ancestor.parentId
  )
  SELECT diskPath FROM ancestor WHERE parentId IS NULL`;

export function createFileIndex(database: SqlDatabase, storage: StorageState): FileIndex {
  // Callers pass whole literals: a concatenated text would be hashed again at every cache lookup.
  async function selectFiles(sql: string, params: SqlValue[]): Promise<StoredFile[]> {
    return (await database.queryRows<StoredFileRow>(sql, params)).map(fromStoredFileRow);
  }

  async function selectFile(sql: string, params: SqlValue[]): Promise<StoredFile | null> {
    const [row] = await database.queryRows<StoredFileRow>(sql, params);
    return row ? fromStoredFileRow(row) : null;
  }

  async function selectSavedRow(source: string, params: SqlValue[]): Promise<StoredFile | null> {
    const [row] = await database.queryRows<{ rowJson: string }>(
      `SELECT rowJson FROM ${source}`,
      params,
    );
    return row ? parseRowJson(row.rowJson) : null;
  }

  return {
    findFile: (fileId) => selectFile('SELECT * FROM files WHERE id = ?', [fileId]),
    findFileByPath: (spaceId, path) =>
      selectFile('SELECT * FROM files WHERE spaceId = ? AND pathKey = ?', [
        spaceId,
        foldCase(path),
      ]),
    findAliasedFile: ({ spaceId, id }, diskName) =>
      selectFile(ALIASED_FILE_SQL, [spaceId, id, diskName]),
    hasAliasedFiles: async ({ spaceId, id }) =>
      (await selectFile(ANY_ALIASED_FILE_SQL, [spaceId, id])) !== null,
    listFilesByHash: (spaceId, contentHash) =>
      selectFiles(FILES_BY_HASH_SQL, [contentHash, spaceId]),
    listFilesByInode: (spaceId, inode) =>
      selectFiles('SELECT * FROM files WHERE inode = ? AND spaceId = ?', [inode, spaceId]),
    listSubtree(root) {
      const { sql, params } = buildSubtreeCondition(root);
      return selectFiles(`SELECT * FROM files WHERE ${sql} ORDER BY pathKey`, params);
    },
    async measureSubtree(root) {
      const { sql, params } = buildSubtreeCondition(root);
      const [size] = await database.queryRows<SubtreeSize>(
        `SELECT count(*) AS entryCount, total(NOT isFolder) AS fileCount, total(sizeBytes) AS sizeBytes,
           max(length(CAST(path AS BLOB))) AS maxPathBytes,
           max(length(path) - length(replace(path, '/', ''))) AS maxDepth
         FROM files WHERE ${sql}`,
        params,
      );
      if (!size?.entryCount) throw new TuckloftError('not_found');
      return size;
    },
    findTrashedFile: (fileId) => selectSavedRow('trash WHERE id = ? AND id = rootId', [fileId]),
    findVersion: (fileId, version) =>
      selectSavedRow('versions WHERE fileId = ? AND version = ?', [fileId, version]),
    findOperationResult: (operationKey) =>
      selectSavedRow('operations WHERE operationKey = ?', [operationKey]),
    async getDiskPath({ id, spaceId }) {
      const [row] = await database.queryRows<{ diskPath: string }>(DISK_PATH_SQL, [id]);
      if (!row) throw new TuckloftError('not_found');
      return `${storage.getSpace(spaceId).contentPath}/${row.diskPath}`;
    },
  };
}
