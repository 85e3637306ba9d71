import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FilePage, FileQuery } from '@tuckloft/core/contract/models/file-query';
import { MAX_PAGE_SIZE } from '@tuckloft/core/rules/limits';
import {
  decodeListingCursor,
  encodeListingCursor,
  type ListingCursor,
} from '@tuckloft/core/rules/listing-order';
import { foldCase, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { NIL } from 'uuid';
import type { HubDatabase } from '../database/hub-database';
import { FILE_ROW_COLUMNS, fromFileRow, ROOT_PARENT_ID, type FileRow } from './file-rows';

const SORT_COLUMNS = {
  name: 'sort_key',
  modifiedAt: 'modified_at',
  sizeBytes: 'size_bytes',
} as const;
const LIVE_ENTRIES = 'file_entries WHERE space_id = $spaceId AND deleted_at IS NULL';

interface Listing {
  spaceId: string;
  parentId: string;
  query: FileQuery;
  cursor: ListingCursor | null;
}

async function findFolderId(database: HubDatabase, spaceId: string, path: string): Promise<string> {
  if (path === ROOT_PATH) return ROOT_PARENT_ID;
  const [folder] = await database.queryRows<{ id: string; isFolder: boolean }>(
    `SELECT id, is_folder AS "isFolder" FROM ${LIVE_ENTRIES} AND path_key = $pathKey`,
    { spaceId, pathKey: foldCase(path) },
  );
  if (!folder?.isFolder) throw new TuckloftError('not_found', 'That folder does not exist');
  return folder.id;
}

function listScopeConditions({ path, recursive, category, search }: FileQuery): string[] {
  if (!recursive && !category && !search) return ['parent_id = $parentId'];
  const conditions: string[] = [];
  // "0" is the character after "/", so this range holds exactly the descendants.
  if (path !== ROOT_PATH)
    conditions.push(`path_key > $pathKey || '/' AND path_key < $pathKey || '0'`);
  if (category) conditions.push('category = $category');
  if (search) conditions.push('strpos(name_key, $searchKey) > 0');
  return conditions;
}

/** Folders and files are read apart, so that one index serves both directions of the order. */
async function listSection(
  database: HubDatabase,
  listing: Listing,
  isFolder: boolean,
  limit: number,
): Promise<FileEntry[]> {
  const { spaceId, parentId, query, cursor } = listing;
  const sortColumn = SORT_COLUMNS[query.sort];
  const conditions = ['is_folder = $isFolder', ...listScopeConditions(query)];
  if (cursor?.isFolder === isFolder) {
    conditions.push(
      `(${sortColumn}, id) ${query.order === 'asc' ? '>' : '<'} ($sortValue, $cursorId)`,
    );
  }
  const order = `ORDER BY ${sortColumn} ${query.order}, id ${query.order}`;
  // The inner query reads only indexed columns, so the table is visited once per result.
  const rows = await database.queryRows<FileRow>(
    `SELECT ${FILE_ROW_COLUMNS} FROM file_entries WHERE space_id = $spaceId AND id = ANY(ARRAY(
       SELECT id FROM ${LIVE_ENTRIES} AND ${conditions.join(' AND ')} ${order} LIMIT $limit
     )) ${order}`,
    {
      spaceId,
      parentId,
      isFolder,
      limit,
      pathKey: foldCase(query.path),
      category: query.category,
      searchKey: foldCase(query.search ?? ''),
      sortValue: cursor?.sortValue,
      cursorId: cursor?.id,
    },
  );
  return rows.map(fromFileRow);
}

/** Returns one page of a listing, folders first. Throws `not_found` when `query.path` is no folder. */
export async function listFiles(
  database: HubDatabase,
  spaceId: string,
  query: FileQuery,
): Promise<FilePage> {
  const cursor = query.cursor ? decodeListingCursor(query.cursor) : null;
  if (cursor && (typeof cursor.sortValue === 'number') !== (query.sort === 'sizeBytes')) {
    throw new TuckloftError('invalid_request', 'cursor: belongs to another sort order');
  }
  const listing = {
    spaceId,
    query,
    cursor,
    parentId: await findFolderId(database, spaceId, query.path),
  };
  const includesFolders = !query.category && cursor?.isFolder !== false;
  const entries = includesFolders
    ? await listSection(database, listing, true, query.limit + 1)
    : [];
  if (entries.length <= query.limit) {
    entries.push(
      ...(await listSection(database, listing, false, query.limit + 1 - entries.length)),
    );
  }
  const files = entries.slice(0, query.limit);
  const lastFile = entries.length > query.limit ? files.at(-1) : undefined;
  return { files, nextCursor: lastFile ? encodeListingCursor(lastFile, query.sort) : null };
}

/** Returns the entries of a space that follow `afterId` in id order. Deleted ones shorten the page. */
export async function listSnapshotPage(
  database: HubDatabase,
  spaceId: string,
  afterId: string = NIL,
): Promise<FilePage> {
  // Only the ordered index serves the inner query. Given `space_id =` and outdated statistics, as
  // after a large import, the planner sorts the whole space for every page.
  const rows = await database.queryRows<FileRow>(
    `SELECT ${FILE_ROW_COLUMNS} FROM (
       SELECT * FROM file_entries WHERE (space_id, id) > ($spaceId, $afterId)
       ORDER BY space_id, id LIMIT ${MAX_PAGE_SIZE}
     ) AS page WHERE space_id = $spaceId ORDER BY id`,
    { spaceId, afterId },
  );
  const files = rows.filter(({ deleted }) => !deleted).map(fromFileRow);
  return { files, nextCursor: rows[MAX_PAGE_SIZE - 1]?.id ?? null };
}

export async function getFile(
  database: HubDatabase,
  spaceId: string,
  fileId: string,
): Promise<FileEntry> {
  const [row] = await database.queryRows<FileRow>(
    `SELECT ${FILE_ROW_COLUMNS} FROM ${LIVE_ENTRIES} AND id = $fileId`,
    { spaceId, fileId },
  );
  if (!row) throw new TuckloftError('not_found');
  return fromFileRow(row);
}
