import { TuckloftError } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import type { FilePage, FileQuery } from '../contract/models/file-query';
import type { SqlDatabase, SqlStatement, SqlValue } from '../ports/sql-database';
import { MAX_PAGE_SIZE } from '../rules/limits';
import {
  decodeListingCursor,
  encodeListingCursor,
  type ListingCursor,
} from '../rules/listing-order';
import { foldCase, ROOT_PATH } from '../rules/paths';
import { fromFileRow, type FileRow } from './file-row';

const SORT_COLUMNS = { name: 'sortKey', modifiedAt: 'modifiedAt', sizeBytes: 'sizeBytes' } as const;

interface Listing {
  spaceId: string;
  query: FileQuery;
  cursor: ListingCursor | null;
}

export async function findFileById(
  database: SqlDatabase,
  fileId: string,
): Promise<FileEntry | null> {
  const [row] = await database.queryRows<FileRow>('SELECT * FROM files WHERE id = ?', [fileId]);
  return row ? fromFileRow(row) : null;
}

async function findFileByPath(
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
  const listing = {
    spaceId,
    query,
    cursor: query.cursor ? decodeListingCursor(query.cursor) : null,
  };
  const sections = [buildSectionQuery(listing, false)];
  if (!query.category && listing.cursor?.isFolder !== false)
    sections.push(buildSectionQuery(listing, true));

  const rows = await database.queryRows<FileRow>(
    `SELECT * FROM files WHERE rowid IN (${sections.map(({ sql }) => sql).join(' UNION ALL ')})
     ORDER BY isFolder DESC, ${getOrderTerms(query)} LIMIT ?`,
    [...collectParams(sections), query.limit + 1],
  );
  // Only an empty page can mean that the folder is missing, so other pages take one query.
  if (rows.length === 0) await findFolder(database, spaceId, query.path);
  const files = rows.slice(0, query.limit).map(fromFileRow);
  const lastFile = rows.length > query.limit ? files.at(-1) : undefined;
  return { files, nextCursor: lastFile ? encodeListingCursor(lastFile, query.sort) : null };
}

/**
 * Returns one page of everything below `path`, in the order of the path index. A recursive listing
 * sorts the whole subtree for each page; this reads only the page.
 */
export async function listDescendants(
  database: SqlDatabase,
  spaceId: string,
  { path, cursor = '' }: { path: string; cursor?: string },
): Promise<FilePage> {
  const parentKey = foldCase((await findFolder(database, spaceId, path))?.path ?? '');
  const rows = await database.queryRows<FileRow>(
    'SELECT * FROM files WHERE spaceId = ? AND pathKey > ? AND pathKey < ? ORDER BY pathKey LIMIT ?',
    [spaceId, `${parentKey}/${cursor}`, `${parentKey}0`, MAX_PAGE_SIZE],
  );
  const nextCursor = rows[MAX_PAGE_SIZE - 1]?.pathKey.slice(`${parentKey}/`.length) ?? null;
  return { files: rows.map(fromFileRow), nextCursor };
}

/** Resolves to null for the root. */
async function findFolder(database: SqlDatabase, spaceId: string, path: string) {
  if (path === ROOT_PATH) return null;
  const folder = await findFileByPath(database, spaceId, path);
  if (!folder?.isFolder) throw new TuckloftError('not_found', 'That folder does not exist');
  return folder;
}

function getOrderTerms({ sort, order }: FileQuery): string {
  return `${SORT_COLUMNS[sort]} ${order}, id ${order}`;
}

function collectParams(statements: SqlStatement[]): SqlValue[] {
  return statements.flatMap(({ params }) => params ?? []);
}

/**
 * Folders and files are selected apart, so that one index serves both directions of the order. Only
 * rowids are selected, so that a scan stays inside its index.
 */
function buildSectionQuery(listing: Listing, isFolder: boolean): SqlStatement {
  const { spaceId, query, cursor } = listing;
  const conditions = [
    { sql: 'spaceId = ?', params: [spaceId] },
    buildScopeCondition(listing, isFolder),
  ];
  if (query.category) conditions.push({ sql: 'category = ?', params: [query.category] });
  if (query.search)
    conditions.push({ sql: 'instr(nameKey, ?) > 0', params: [foldCase(query.search)] });
  if (cursor?.isFolder === isFolder) {
    conditions.push({
      sql: `(${SORT_COLUMNS[query.sort]}, id) ${query.order === 'asc' ? '>' : '<'} (?, ?)`,
      params: [cursor.sortValue, cursor.id],
    });
  }
  return {
    sql: `SELECT * FROM (
      SELECT rowid FROM files WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}
      ORDER BY ${getOrderTerms(query)} LIMIT ?)`,
    params: [...collectParams(conditions), query.limit + 1],
  };
}

function buildScopeCondition({ spaceId, query }: Listing, isFolder: boolean): SqlStatement {
  const isShallow = !query.recursive && !query.category && !query.search;
  if (query.path === ROOT_PATH) {
    const sql = isShallow ? 'isFolder = ? AND parentId IS NULL' : 'isFolder = ?';
    return { sql, params: [Number(isFolder)] };
  }
  const pathKey = foldCase(query.path);
  if (isShallow)
    return {
      sql: 'isFolder = ? AND parentId = (SELECT id FROM files WHERE spaceId = ? AND pathKey = ?)',
      params: [Number(isFolder), spaceId, pathKey],
    };
  // "0" is the character after "/", so this range holds exactly the descendants. The unary plus
  // keeps SQLite from scanning the whole space by name instead.
  return {
    sql: '+isFolder = ? AND pathKey > ? AND pathKey < ?',
    params: [Number(isFolder), `${pathKey}/`, `${pathKey}0`],
  };
}
