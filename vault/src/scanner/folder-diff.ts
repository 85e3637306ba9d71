import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { SqlDatabase, SqlValue } from '@tuckloft/core/ports/sql-database';
import { foldCase, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { ROW_PAGE_SIZE } from '../catalog/query-pages';
import type { Folder } from '../catalog/transaction';
import type { DiskEntry } from '../disk/disk';
import type { StorageServices } from '../storage-services';

/** Names a folder in a way that survives its move. */
export type FolderReference = Pick<Folder, 'spaceId' | 'id'>;

export interface DiskChange {
  entry: DiskEntry;
  /** The indexed entry that `entry` differs from. Null for an addition. */
  fileId: string | null;
}

/** A hint only: it is read outside the write queue, so each difference is checked again at commit. */
export interface FolderDiff {
  folder: Folder;
  /** False when the directory could not be listed; every indexed child is then in `missingIds`. */
  isReadable: boolean;
  subfolderIds: string[];
  addedDirectories: DiskEntry[];
  /** Added and edited files. */
  changedFiles: DiskChange[];
  /** Entries whose name changed only in letter case or Unicode form. */
  equivalentNameEntries: { entry: DiskEntry; fileId: string }[];
  missingIds: string[];
}

interface ChildRow {
  id: string;
  sortKey: string;
  diskName: string;
  isFolder: number;
  sizeBytes: number;
  diskModifiedAtMs: number;
}

const CHILD_PAGE_SQL = `SELECT id, sortKey, diskName, isFolder, sizeBytes, diskModifiedAtMs FROM files
  WHERE spaceId = ? AND parentId IS ? AND (isFolder, sortKey, id) > (?, ?, ?)
  ORDER BY isFolder, sortKey, id LIMIT ${ROW_PAGE_SIZE}`;

export function getFolderKey({ spaceId, id }: FolderReference): string {
  return id ?? spaceId;
}

/** Returns null when the folder is no longer indexed. */
export async function resolveFolder(
  { index, storage }: StorageServices,
  { spaceId, id }: FolderReference,
): Promise<Folder | null> {
  if (id === null)
    return { spaceId, id, path: ROOT_PATH, diskPath: storage.getSpace(spaceId).contentPath };
  const entry = await index.findFile(id);
  return entry && { spaceId, id, path: entry.path, diskPath: await index.getDiskPath(entry) };
}

function isSameKind(child: ChildRow, entry: DiskEntry): boolean {
  return entry.kind === (child.isFolder ? 'directory' : 'file');
}

/** Page by page, because the heap grows to several times whatever a scan holds at once. */
async function* queryChildPages(
  database: SqlDatabase,
  { spaceId, id }: FolderReference,
): AsyncGenerator<ChildRow[]> {
  for (let position: SqlValue[] = [-1, '', '']; ;) {
    const rows = await database.queryRows<ChildRow>(CHILD_PAGE_SQL, [spaceId, id, ...position]);
    yield rows;
    const lastRow = rows[ROW_PAGE_SIZE - 1];
    if (!lastRow) return;
    position = [lastRow.isFolder, lastRow.sortKey, lastRow.id];
  }
}

/** Compares one directory with the index. Returns null when it is gone, which its parent's diff shows. */
export async function diffFolder(
  { disk, database, logger }: StorageServices,
  folder: Folder,
): Promise<FolderDiff | null> {
  let entries: DiskEntry[] | null = null;
  try {
    entries = await disk.listDirectory(folder.diskPath);
  } catch (error) {
    if (folder.id !== null && hasErrorCode(error, 'not_found', 'invalid_path')) return null;
    logger.warn(
      { err: error, spaceId: folder.spaceId, folderId: folder.id },
      'directory not listed',
    );
  }
  const differences = await compareEntries(queryChildPages(database, folder), entries ?? []);
  return { folder, isReadable: entries !== null, ...differences };
}

async function compareEntries(
  childPages: AsyncIterable<ChildRow[]>,
  entries: DiskEntry[],
): Promise<Omit<FolderDiff, 'folder' | 'isReadable'>> {
  const subfolderIds: string[] = [];
  const changedFiles: DiskChange[] = [];
  const unmatchedChildren = new Map<string, ChildRow>();
  const unmatchedEntries = new Map<string, DiskEntry>();
  for (const entry of entries) unmatchedEntries.set(entry.name, entry);
  for await (const children of childPages) {
    for (const child of children) {
      const entry = unmatchedEntries.get(child.diskName);
      if (!entry || !isSameKind(child, entry)) {
        unmatchedChildren.set(child.diskName, child);
        continue;
      }
      unmatchedEntries.delete(entry.name);
      const isEdited =
        child.sizeBytes !== entry.sizeBytes || child.diskModifiedAtMs !== entry.modifiedAtMs;
      if (child.isFolder) subfolderIds.push(child.id);
      else if (isEdited) changedFiles.push({ entry, fileId: child.id });
    }
  }

  const addedDirectories: DiskEntry[] = [];
  const equivalentNameEntries: FolderDiff['equivalentNameEntries'] = [];
  const childrenByFoldedName = new Map(
    [...unmatchedChildren.values()].map((child) => [foldCase(child.diskName), child]),
  );
  for (const entry of unmatchedEntries.values()) {
    const child = childrenByFoldedName.get(foldCase(entry.name));
    if (child && isSameKind(child, entry) && unmatchedChildren.delete(child.diskName)) {
      equivalentNameEntries.push({ entry, fileId: child.id });
    } else if (entry.kind === 'directory') addedDirectories.push(entry);
    else if (entry.kind === 'file') changedFiles.push({ entry, fileId: null });
  }
  const missingIds = [...unmatchedChildren.values()].map(({ id }) => id);
  return { subfolderIds, addedDirectories, changedFiles, equivalentNameEntries, missingIds };
}
