import { foldCase } from '@tuckloft/core/rules/paths';
import {
  createFileId,
  createFolderEntry,
  OUTSIDE_AUTHOR,
  withLocation,
} from '../catalog/new-entries';
import { toLocation } from '../catalog/placement';
import { addMoveRecord, addRecord, type Transaction } from '../catalog/transaction';
import type { StorageServices } from '../storage-services';
import { diffFolder, resolveFolder, type FolderDiff, type FolderReference } from './folder-diff';
import { chooseOutsideLocation } from './outside-location';

async function planRespellings(
  transaction: Transaction,
  { folder, equivalentNameEntries }: FolderDiff,
): Promise<void> {
  for (const { entry, fileId } of equivalentNameEntries) {
    const file = await transaction.index.findFile(fileId);
    if (!file) continue;
    // An entry that is listed under another name than its disk name keeps the listed one.
    const name = foldCase(file.name) === foldCase(entry.name) ? entry.name : file.name;
    addMoveRecord(
      transaction,
      withLocation(file, toLocation(folder, fileId, name, entry.name)),
      file.path,
    );
  }
}

/**
 * Indexes the new subdirectories and respelled names of one folder. The directory is listed again
 * inside the transaction, because only a listing tells spellings apart on a case-insensitive disk.
 */
export function indexFolderNames(
  services: StorageServices,
  reference: FolderReference,
): Promise<void> {
  return services.writer.runTransaction(async (transaction) => {
    const folder = await resolveFolder(services, reference);
    const diff = folder && (await diffFolder(services, folder));
    if (!diff) return;
    await planRespellings(transaction, diff);
    for (const entry of diff.addedDirectories) {
      const location = await chooseOutsideLocation(transaction, diff.folder, entry, createFileId());
      if (location)
        addRecord(
          transaction,
          'create',
          createFolderEntry(location, OUTSIDE_AUTHOR, transaction.at),
        );
    }
  });
}
