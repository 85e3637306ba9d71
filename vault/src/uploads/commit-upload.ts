import type { UploadRequest } from '@tuckloft/core/contract/node/upload-routes';
import { getBaseName, getParentPath, joinPath } from '@tuckloft/core/rules/paths';
import type { Caller } from '../access/gate';
import { createFileEntry, createFileId } from '../catalog/new-entries';
import { planRefresh } from '../catalog/outside-edit';
import { chooseLocation, prepareFolder } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import { addRecord, findPlannedFile, getPathKey, type Transaction } from '../catalog/transaction';
import type { StorageServices } from '../storage-services';
import { findIntactDuplicate, listDuplicates, type DuplicateScope } from './duplicates';
import { planConflict, planNewVersion, planRepair } from './replace-content';
import { addPlacementStep, type StagedContent } from './staged-file';

export interface UploadDestination
  extends DuplicateScope, Pick<UploadRequest, 'mimeType' | 'base' | 'gallery'> {
  caller: Caller;
}

export interface CommitResult {
  file: StoredFile;
  /** True when `file` already had the content, so the staged file is still in the staging directory. */
  isDuplicate: boolean;
}

/** Moves verified content into its space. The result is durable and may be confirmed to the sender. */
export async function commitUpload(
  services: StorageServices,
  destination: UploadDestination,
  content: StagedContent,
): Promise<CommitResult> {
  const { writer, gate } = services;
  // This records any damage before the plan, which holds the write queue, has to decide.
  await findIntactDuplicate(services, destination, content.contentHash);
  const runPlan = destination.base ? writer.runTransaction : writer.runGrouped;
  return runPlan(async (transaction) => {
    gate.authorizeSpace(destination.caller, destination.spaceId, 'readwrite');
    return (
      (await planEdit(transaction, destination, content)) ??
      (await planDuplicate(transaction, destination, content)) ??
      (await planNewFile(transaction, destination, content))
    );
  });
}

/** Returns null when there is no base file. An edit of a deleted file is then stored as a new one. */
async function planEdit(
  transaction: Transaction,
  { base, spaceId, caller }: UploadDestination,
  content: StagedContent,
): Promise<CommitResult | null> {
  if (!base) return null;
  const indexedFile = await transaction.index.findFile(base.fileId);
  if (indexedFile?.spaceId !== spaceId || indexedFile.isFolder) return null;

  const file = await planRefresh(transaction, indexedFile);
  if (!file || file.damagedHash !== null) {
    return {
      file: await planRepair(transaction, file ?? indexedFile, caller, content),
      isDuplicate: false,
    };
  }
  if (file.contentHash === content.contentHash) return { file, isDuplicate: true };
  const planWrite = file.version === base.version ? planNewVersion : planConflict;
  return { file: await planWrite(transaction, file, caller, content), isDuplicate: false };
}

async function planDuplicate(
  transaction: Transaction,
  destination: UploadDestination,
  content: StagedContent,
): Promise<CommitResult | null> {
  const { addedFiles, index } = transaction;
  const duplicates = await listDuplicates(
    {
      findFileByPath: (spaceId, path) => findPlannedFile(transaction, spaceId, path),
      listFilesByHash: async (spaceId, contentHash) => [
        ...[...addedFiles.values()].filter(
          (file) => file.contentHash === contentHash && file.spaceId === spaceId,
        ),
        ...(await index.listFilesByHash(spaceId, contentHash)),
      ],
    },
    destination,
    content.contentHash,
  );
  for (const duplicate of duplicates) {
    const isAdded = addedFiles.has(getPathKey(duplicate.spaceId, duplicate.path));
    const file = isAdded ? duplicate : await planRefresh(transaction, duplicate);
    if (!file || file.damagedHash !== null) {
      return {
        file: await planRepair(transaction, duplicate, destination.caller, content),
        isDuplicate: false,
      };
    }
    if (file.contentHash === content.contentHash) return { file, isDuplicate: true };
  }
  return null;
}

async function planNewFile(
  transaction: Transaction,
  { caller, spaceId, path, mimeType, gallery }: UploadDestination,
  content: StagedContent,
): Promise<CommitResult> {
  const folder = await prepareFolder(transaction, spaceId, getParentPath(path), caller);
  const location = await chooseLocation(transaction, folder, getBaseName(path), createFileId());
  const file = createFileEntry(location, caller, content, mimeType);
  if (gallery) {
    file.groupId = gallery.groupId;
    file.isCompanion = gallery.isCompanion || undefined;
    file.galleryDate = gallery.galleryDate ?? null;
  }
  addPlacementStep(transaction, content, joinPath(folder.diskPath, file.diskName));
  addRecord(transaction, 'create', file);
  return { file, isDuplicate: false };
}
