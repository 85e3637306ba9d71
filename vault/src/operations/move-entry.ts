import { getParentPath, joinPath } from '@tuckloft/core/rules/paths';
import { createMissingContentError } from '../catalog/content';
import { createFileId, withLocation } from '../catalog/new-entries';
import { chooseLocation, prepareFolder } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import { addMoveRecord, addRecord } from '../catalog/transaction';
import type { OperationContext, OperationOf } from './operation-context';
import { checkNotIntoItself, checkSubtreeFits, cloneSubtree, loadDescendants } from './subtree';

/** Renames or moves an entry. A taken name keeps both. */
export function moveEntry(
  { services, caller, commit }: OperationContext,
  operation: OperationOf<'move'>,
): Promise<StoredFile> {
  const { gate, index, disk } = services;
  return commit(async (transaction) => {
    const source = await gate.authorizeFile(caller, operation.fileId, 'readwrite');
    const {
      spaceId = source.spaceId,
      parentPath = getParentPath(source.path),
      name = source.name,
    } = operation;
    gate.authorizeSpace(caller, spaceId, 'readwrite');
    checkNotIntoItself(source, spaceId, parentPath);
    const isSameSpace = spaceId === source.spaceId;

    const fromPath = await index.getDiskPath(source);
    if (!(await disk.stat(fromPath))) throw createMissingContentError();
    const folder = await prepareFolder(transaction, spaceId, parentPath, caller);
    const location = await chooseLocation(
      transaction,
      folder,
      name,
      isSameSpace ? source.id : createFileId(),
    );
    if (isSameSpace && location.path === source.path) return source;
    await checkSubtreeFits(index, source, location.path);
    const toPath = joinPath(folder.diskPath, location.diskName);
    if (toPath !== fromPath) transaction.steps.push({ type: 'rename', fromPath, toPath });

    if (isSameSpace) {
      const movedFile = withLocation(source, location);
      addMoveRecord(transaction, movedFile, source.path);
      return movedFile;
    }
    // New ids keep each space's journal independent, and leave old versions in the old space.
    const descendants = await loadDescendants(index, source);
    const { root, entries } = cloneSubtree({ root: source, descendants }, location, caller.userId);
    addRecord(transaction, 'remove', source);
    for (const entry of entries) addRecord(transaction, 'create', entry);
    return root;
  });
}
