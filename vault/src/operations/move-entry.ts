import { TuckloftError } from '@tuckloft/core/contract/errors';
import { getParentPath, joinPath } from '@tuckloft/core/rules/paths';
import { createMissingContentError } from '../catalog/content';
import type { FileIndex } from '../catalog/file-index';
import { createFileId, withLocation } from '../catalog/new-entries';
import { chooseLocation, prepareFolder } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import { addMoveRecord, addRecord } from '../catalog/transaction';
import { copyEntry } from './copy-entry';
import type { OperationContext, OperationOf } from './operation-context';
import { checkNotIntoItself, checkSubtreeFits, cloneSubtree, loadDescendants } from './subtree';
import { planTrash } from './trash-entry';

/** Renames or moves an entry. A taken name keeps both. */
export async function moveEntry(
  context: OperationContext,
  operation: OperationOf<'move'>,
): Promise<StoredFile> {
  const { services, caller, commit } = context;
  const source = await services.gate.authorizeFile(caller, operation.fileId, 'readwrite');
  const { spaceId = source.spaceId, parentPath = getParentPath(source.path) } = operation;
  const isLeavingSharedSpace =
    spaceId !== source.spaceId && services.storage.getSpace(source.spaceId).kind === 'shared';
  if (!isLeavingSharedSpace || services.gate.requireUser(caller).role === 'owner')
    return renameEntry(context, operation);

  const copiedSignature = await getSubtreeSignature(services.index, source);
  // Only the owner may remove shared files permanently, so a member's move leaves them in the trash.
  const commitWithTrash: OperationContext['commit'] = (planCopy) =>
    commit(async (transaction) => {
      const trashedFile = await planTrash(context, transaction, operation);
      // What was added or edited during the copy would be in the trash only.
      if ((await getSubtreeSignature(services.index, trashedFile)) !== copiedSignature) {
        throw new TuckloftError(
          'conflict',
          `"${source.name}" changed while it was being moved. Try again`,
        );
      }
      return planCopy(transaction);
    });
  return copyEntry({ ...context, commit: commitWithTrash }, { ...operation, parentPath });
}

async function getSubtreeSignature(index: FileIndex, root: StoredFile): Promise<string> {
  const entries = [root, ...(await loadDescendants(index, root))];
  return entries.map(({ id, version }) => `${id}.${version}`).join();
}

function renameEntry(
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
