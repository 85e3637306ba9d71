import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import { foldCase } from '@tuckloft/core/rules/paths';
import type { Disk, DiskVolume } from '../disk/disk';
import type { DiskStep } from '../journal/disk-steps';
import type { JournalRecord } from '../journal/journal-record';
import type { StorageState } from '../storage/storage-state';
import type { FileIndex } from './file-index';
import type { StoredFile } from './stored-file';

/** A folder of a space, or its root. */
export interface Folder {
  spaceId: string;
  /** Null for the root. */
  id: string | null;
  path: string;
  diskPath: string;
}

export interface TransactionParts {
  disk: Disk;
  index: FileIndex;
  storage: StorageState;
  createHasher: CreateHasher;
}

/** A change being planned. Planning only reads; the writer then commits `steps` and `records`. */
export interface Transaction extends TransactionParts {
  at: string;
  nameRules: DiskVolume['nameRules'];
  steps: DiskStep[];
  records: JournalRecord[];
  /** Entries that this transaction adds, by `getPathKey`. The index does not have them yet. */
  addedFiles: Map<string, StoredFile>;
  /** Paths that the index was found to lack, by `getPathKey`. It cannot change during a plan. */
  unindexedPaths: Set<string>;
  /** Whether each folder has a child that is listed under another name than its disk name. */
  aliasesByFolder: Map<Folder, boolean>;
  /** Folders that exist on the disk once `steps` have run, by `getPathKey`. */
  preparedFolders: Map<string, Folder>;
}

export function getPathKey(spaceId: string, path: string): string {
  return spaceId + foldCase(path);
}

export function addRecord(
  transaction: Transaction,
  type: Exclude<JournalRecord['type'], 'move' | 'operation'>,
  file: StoredFile,
): void {
  transaction.records.push({ type, at: transaction.at, file });
  if (type === 'create') transaction.addedFiles.set(getPathKey(file.spaceId, file.path), file);
}

export function addMoveRecord(
  transaction: Transaction,
  file: StoredFile,
  previousPath: string,
): void {
  transaction.records.push({ type: 'move', at: transaction.at, file, previousPath });
  transaction.addedFiles.set(getPathKey(file.spaceId, file.path), file);
}

/** Looks up a path in the index and among the entries that `transaction` adds. */
export async function findPlannedFile(
  transaction: Transaction,
  spaceId: string,
  path: string,
): Promise<StoredFile | null> {
  const pathKey = getPathKey(spaceId, path);
  const addedFile = transaction.addedFiles.get(pathKey);
  if (addedFile) return addedFile;
  if (transaction.unindexedPaths.has(pathKey)) return null;
  const file = await transaction.index.findFileByPath(spaceId, path);
  if (!file) transaction.unindexedPaths.add(pathKey);
  return file;
}

/** Like `FileIndex.findAliasedFile`. Few folders have an alias, so each is asked about once. */
export async function findAliasedFile(
  { index, aliasesByFolder }: Transaction,
  folder: Folder,
  diskName: string,
): Promise<StoredFile | null> {
  const hasAliases = aliasesByFolder.get(folder) ?? (await index.hasAliasedFiles(folder));
  aliasesByFolder.set(folder, hasAliases);
  return hasAliases ? index.findAliasedFile(folder, diskName) : null;
}
