import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { MirroredFile } from '@tuckloft/core/contract/node/mirror-routes';
import { joinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { createFileId, createFolderEntry, OUTSIDE_AUTHOR } from '../../catalog/new-entries';
import { statEntry } from '../../catalog/outside-edit';
import { chooseLocation, prepareFolder } from '../../catalog/placement';
import type { StoredFile } from '../../catalog/stored-file';
import { addMoveRecord, addRecord, type Folder, type Transaction } from '../../catalog/transaction';
import type { DiskStat } from '../../disk/disk';
import { toDiskName } from '../../disk/disk-names';
import { checkNotIntoItself, cloneSubtree } from '../../operations/subtree';
import { getTrashPath } from '../../storage/layout';
import { addPlacementStep, type StagedContent } from '../../uploads/staged-file';

async function prepareParent(transaction: Transaction, entry: MirroredFile): Promise<Folder> {
  const { spaceId, parentId } = entry;
  if (parentId === null) return prepareFolder(transaction, spaceId, ROOT_PATH, OUTSIDE_AUTHOR);
  const parent = await transaction.index.findFile(parentId);
  if (parent?.spaceId !== spaceId) throw new TuckloftError('conflict');
  return prepareFolder(transaction, spaceId, parent.path, OUTSIDE_AUTHOR);
}

/** Throws `conflict` while the parent of `entry` is absent or its name is taken. */
async function prepareDestination(transaction: Transaction, entry: MirroredFile) {
  const folder = await prepareParent(transaction, entry);
  const location = await chooseLocation(transaction, folder, entry.name, entry.id);
  if (location.name !== entry.name) throw new TuckloftError('conflict');
  return { folder, location, diskPath: joinPath(folder.diskPath, location.diskName) };
}

/** Returns `entry` as held by intact bytes on this node's disk. */
export function toStoredFile(
  entry: MirroredFile & Pick<StoredFile, 'diskName'>,
  { modifiedAtMs, inode }: Pick<DiskStat, 'modifiedAtMs' | 'inode'>,
): StoredFile {
  return { ...entry, diskModifiedAtMs: modifiedAtMs, inode, damagedHash: null };
}

/** Gives a numbered name to whatever has the name of `entry`, in the index or only on the disk. */
export async function planPathRelease(
  transaction: Transaction,
  entry: MirroredFile,
): Promise<void> {
  const { index, disk, nameRules } = transaction;
  const folder = await prepareParent(transaction, entry);
  const existingEntry = await index.findFileByPath(
    entry.spaceId,
    joinPath(folder.path, entry.name),
  );
  if (existingEntry?.id === entry.id) return;
  const diskName = existingEntry?.diskName ?? toDiskName(entry.name, entry.id, nameRules);
  const fromPath = joinPath(folder.diskPath, diskName);
  const location = await chooseLocation(transaction, folder, entry.name, createFileId());
  if (await disk.stat(fromPath)) {
    const toPath = joinPath(folder.diskPath, location.diskName);
    transaction.steps.push({ type: 'rename', fromPath, toPath });
  }
  if (!existingEntry) return;
  addMoveRecord(
    transaction,
    { ...existingEntry, ...location, id: existingEntry.id },
    existingEntry.path,
  );
}

/** Gives new ids to an entry and its descendants, so that the source's entry can take its id. */
export async function planNewIds(transaction: Transaction, fileId: string): Promise<void> {
  const root = await transaction.index.findFile(fileId);
  if (!root) return;
  const descendants = (await transaction.index.listSubtree(root)).slice(1);
  const location = { ...root, id: createFileId() };
  addRecord(transaction, 'lose', root);
  for (const entry of cloneSubtree({ root, descendants }, location, root.userId).entries) {
    addRecord(transaction, 'create', entry);
  }
}

/** Trashes the bytes of `file` under a new id, because the source may list the old id again. */
export async function planTrashContent(transaction: Transaction, file: StoredFile): Promise<void> {
  if (!(await statEntry(transaction, file))) return;
  const trashedFile = { ...file, id: createFileId() };
  transaction.steps.push({
    type: 'rename',
    fromPath: await transaction.index.getDiskPath(file),
    toPath: getTrashPath(transaction.storage.getSpace(file.spaceId), trashedFile.id),
  });
  addRecord(transaction, 'copy', trashedFile);
  addRecord(transaction, 'trash', trashedFile);
}

/** Creates or moves a folder. A directory that is gone from the disk is created again. */
export async function planFolder(transaction: Transaction, entry: MirroredFile): Promise<void> {
  const { folder, location, diskPath: toPath } = await prepareDestination(transaction, entry);
  const current = await transaction.index.findFile(entry.id);
  if (current) checkNotIntoItself(current, entry.spaceId, folder.path);
  if (current && (await statEntry(transaction, current))) {
    const fromPath = await transaction.index.getDiskPath(current);
    if (fromPath !== toPath) transaction.steps.push({ type: 'rename', fromPath, toPath });
  } else {
    transaction.steps.push({ type: 'createDirectory', toPath });
  }
  const author = { userId: entry.userId, deviceName: entry.modifiedByDevice };
  const placedFolder = createFolderEntry(location, author, entry.modifiedAt);
  if (current) addMoveRecord(transaction, placedFolder, current.path);
  else addRecord(transaction, 'create', placedFolder);
}

/** Gives `entry` the bytes that the copy already has as `contentEntryId`, which may be its own id. */
export async function planKnownContent(
  transaction: Transaction,
  entry: MirroredFile,
  contentEntryId: string,
): Promise<void> {
  const contentEntry = await transaction.index.findFile(contentEntryId);
  if (contentEntry?.contentHash !== entry.contentHash || contentEntry.damagedHash !== null) {
    throw new TuckloftError('conflict');
  }
  const { location, diskPath: toPath } = await prepareDestination(transaction, entry);
  const fromPath = await transaction.index.getDiskPath(contentEntry);
  if (fromPath !== toPath) transaction.steps.push({ type: 'rename', fromPath, toPath });
  const stat = { modifiedAtMs: contentEntry.diskModifiedAtMs, inode: contentEntry.inode };
  if (contentEntry.id !== entry.id) addRecord(transaction, 'lose', contentEntry);
  addRecord(transaction, 'update', toStoredFile({ ...entry, ...location }, stat));
}

/** Gives `entry` fetched content. Bytes that it had before go to the trash. */
export async function planFetchedContent(
  transaction: Transaction,
  entry: MirroredFile,
  content: StagedContent,
): Promise<void> {
  const { location, diskPath } = await prepareDestination(transaction, entry);
  const current = await transaction.index.findFile(entry.id);
  if (current) await planTrashContent(transaction, current);
  addPlacementStep(transaction, content, diskPath);
  const file = toStoredFile({ ...entry, ...location }, content.stat);
  addRecord(transaction, current ? 'update' : 'create', file);
}
