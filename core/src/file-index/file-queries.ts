import { TuckloftError } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import type { FilePage, FileQuery } from '../contract/models/file-query';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';
import { decodeListingCursor, encodeListingCursor } from '../rules/listing-order';
import { foldCase, ROOT_PATH } from '../rules/paths';
import { fromFileRow, type FileRow } from './file-row';

const SORT_COLUMNS = { name: 'sortKey', modifiedAt: 'modifiedAt', sizeBytes: 'sizeBytes' } as const;

export async function findFileById(
  database: SqlDatabase,
  fileId: string,
): Promise<FileEntry | null> {
  const [row] = await database.queryRows<FileRow>('SELECT * FROM files WHERE id = ?', [fileId]);
  return row ? fromFileRow(row) : null;
}

export async function findFileByPath(
  database: SqlDatabase,
  spaceId: string,
  path: string,
): Promise<FileEntry | null> {
  const [row] = await database.queryRows<FileRow>(
    'SELECT * FROM files WHERE spaceId = ? AND pathKey = ?',
    [spaceId, foldCase(path)],
  );
  return row ? fromFileRow(row) : null;
}

/** Returns one page of a listing. Throws `not_found` when `query.path` is not a folder. */
export async function listFiles(
  database: SqlDatabase,
  spaceId: string,
  query: FileQuery,
): Promise<FilePage> {
  const parent = await findFileByPath(database, spaceId, query.path);
  if (query.path !== ROOT_PATH && !parent?.isFolder) {
    throw new TuckloftError('not_found', 'That folder does not exist');
  }
  const conditions = [{ sql: 'spaceId = ?', params: [spaceId] }, ...buildFilters(parent, query)];
  if (query.cursor) conditions.push(buildCursorCondition(query.cursor, query));

  const rows = await database.queryRows<FileRow>(
    `SELECT * FROM files WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}
     ORDER BY isFolder DESC, ${SORT_COLUMNS[query.sort]} ${query.order}, id ${query.order} LIMIT ?`,
    [...conditions.flatMap(({ params }) => params ?? []), query.limit + 1],
  );
  const files = rows.slice(0, query.limit).map(fromFileRow);
  const lastFile = rows.length > query.limit ? files.at(-1) : undefined;
  return { files, nextCursor: lastFile ? encodeListingCursor(lastFile, query.sort) : null };
}

function buildFilters(parent: FileEntry | null, query: FileQuery): SqlStatement[] {
  if (!query.recursive && !query.category && !query.search) {
    return [{ sql: 'parentId IS ?', params: [parent?.id ?? null] }];
  }
  const filters: SqlStatement[] = [];
  if (parent) {
    // "0" is the character after "/", so this range holds exactly the descendants.
    const pathKey = foldCase(parent.path);
    filters.push({ sql: 'pathKey > ? AND pathKey < ?', params: [`${pathKey}/`, `${pathKey}0`] });
  }
  if (query.category)
    filters.push({ sql: 'category = ? AND NOT isFolder', params: [query.category] });
  if (query.search)
    filters.push({ sql: 'instr(nameKey, ?) > 0', params: [foldCase(query.search)] });
  return filters;
}

function buildCursorCondition(encodedCursor: string, query: FileQuery): SqlStatement {
  const cursor = decodeListingCursor(encodedCursor);
  const isFolder = cursor.isFolder ? 1 : 0;
  const operator = query.order === 'asc' ? '>' : '<';
  return {
    sql: `(isFolder < ? OR (isFolder = ? AND (${SORT_COLUMNS[query.sort]}, id) ${operator} (?, ?)))`,
    params: [isFolder, isFolder, cursor.sortValue, cursor.id],
  };
}
