import { awaitAll } from '@tuckloft/core/async/await-all';
import { joinPath } from '@tuckloft/core/rules/paths';
import pLimit from 'p-limit';
import {
  createFileEntry,
  createFileId,
  OUTSIDE_AUTHOR,
  toOutsideContent,
  withDiskStat,
  withLocation,
} from '../catalog/new-entries';
import { planOutsideEdit, statEntry } from '../catalog/outside-edit';
import { matchesDisk, type StoredFile } from '../catalog/stored-file';
import { addMoveRecord, addRecord, type Folder, type Transaction } from '../catalog/transaction';
import type { DiskEntry } from '../disk/disk';
import { isSameStat } from '../disk/disk-files';
import { hashDiskFile } from '../disk/disk-hashing';
import type { StorageServices } from '../storage-services';
import { resolveFolder, type DiskChange } from './folder-diff';
import { chooseOutsideLocation } from './outside-location';

const HASH_CONCURRENCY = 3;

interface HashedChange extends DiskChange {
  contentHash: string;
}

/** Indexed files that are the same file on the disk as `entry`, under this or another path. */
async function listFilesWithSameInode(
  { index }: StorageServices,
  spaceId: string,
  entry: DiskEntry,
): Promise<StoredFile[]> {
  const files = entry.inode === null ? [] : await index.listFilesByInode(spaceId, entry.inode);
  return files.filter((file) => matchesDisk(file, entry));
}

async function hashChange(
  services: StorageServices,
  folder: Folder,
  change: DiskChange,
  signal: AbortSignal,
): Promise<HashedChange | null> {
  // A moved file keeps its known hash, so that moving a large folder shows at once.
  const [movedFile] = change.fileId
    ? []
    : await listFilesWithSameInode(services, folder.spaceId, change.entry);
  // The listing saw one of the node's own files before its commit.
  if (movedFile?.parentId === folder.id && movedFile.diskName === change.entry.name) return null;
  // A copied or remounted disk has new inodes, so a file that is still in place has not moved.
  if (movedFile && !(await statEntry(services, movedFile))) {
    return { ...change, contentHash: movedFile.contentHash };
  }
  try {
    const diskPath = joinPath(folder.diskPath, change.entry.name);
    return { ...change, contentHash: await hashDiskFile(services, diskPath, { signal }) };
  } catch (error) {
    if (signal.aborted) throw error;
    services.logger.warn(
      { err: error, folderId: folder.id },
      'file not indexed; the next scan tries again',
    );
    return null;
  }
}

/** Finds the entry that an added file came from: one with the same content, whose own path is empty. */
async function findMoveSource(
  services: StorageServices,
  transaction: Transaction,
  spaceId: string,
  { entry, contentHash }: HashedChange,
): Promise<StoredFile | null> {
  const candidates = [
    ...(await listFilesWithSameInode(services, spaceId, entry)),
    ...(await services.index.listFilesByHash(spaceId, contentHash)).filter((file) =>
      matchesDisk(file, entry),
    ),
  ];
  for (const file of candidates) {
    if (file.contentHash !== contentHash || (await statEntry(services, file))) continue;
    if (!transaction.records.some((record) => record.file.id === file.id)) return file;
  }
  return null;
}

async function planAddition(
  services: StorageServices,
  transaction: Transaction,
  folder: Folder,
  change: HashedChange,
): Promise<void> {
  const { entry, contentHash } = change;
  const source = await findMoveSource(services, transaction, folder.spaceId, change);
  const location = await chooseOutsideLocation(
    transaction,
    folder,
    entry,
    source?.id ?? createFileId(),
  );
  if (!location) return;
  if (source) {
    const movedFile = {
      ...withDiskStat(withLocation(source, location), entry),
      damagedHash: source.damagedHash,
    };
    return addMoveRecord(transaction, movedFile, source.path);
  }
  addRecord(
    transaction,
    'create',
    createFileEntry(location, OUTSIDE_AUTHOR, toOutsideContent(contentHash, entry)),
  );
}

/** Hashes added and edited files outside the write queue, then commits those that have not changed again. */
export async function indexFiles(
  services: StorageServices,
  listedFolder: Folder,
  changes: DiskChange[],
  signal: AbortSignal,
): Promise<void> {
  const { disk, index, writer } = services;
  // Waits for a running commit, so that its files are not hashed as another program's.
  await writer.runExclusive(async () => {});
  const limit = pLimit(HASH_CONCURRENCY);
  const hashedChanges = await awaitAll(
    changes.map((change) => limit(() => hashChange(services, listedFolder, change, signal))),
  );

  await writer.runTransaction(async (transaction) => {
    const folder = await resolveFolder(services, listedFolder);
    if (!folder) return;
    for (const change of hashedChanges) {
      if (!change) continue;
      const { entry, fileId, contentHash } = change;
      if (!isSameStat(entry, await disk.stat(joinPath(folder.diskPath, entry.name)))) continue;
      if (fileId === null) {
        await planAddition(services, transaction, folder, change);
        continue;
      }
      const file = await index.findFile(fileId);
      if (
        file?.parentId === folder.id &&
        file.diskName === entry.name &&
        !matchesDisk(file, entry)
      ) {
        planOutsideEdit(transaction, file, toOutsideContent(contentHash, entry));
      }
    }
  });
}
