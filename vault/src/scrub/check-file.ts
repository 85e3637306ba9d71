import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { checkContent, refreshFile, UNREADABLE_HASH } from '../catalog/content';
import { statEntry } from '../catalog/outside-edit';
import { matchesDisk, type StoredFile } from '../catalog/stored-file';
import { addRecord } from '../catalog/transaction';
import { findSpacePeer } from '../mirror/mirror-peers';
import type { StorageServices } from '../storage-services';

async function hasIndexedStat(services: StorageServices, file: StoredFile): Promise<boolean> {
  try {
    return matchesDisk(file, await statEntry(services, file));
  } catch (error) {
    if (hasErrorCode(error, 'disk_error')) return false;
    throw error;
  }
}

/** Marks a file as damaged, unless it has its indexed size and time after all. */
function recordStatDamage(services: StorageServices, fileId: string): Promise<void> {
  const { writer, index, storage } = services;
  return writer.runTransaction(async (transaction) => {
    const file = await index.findFile(fileId);
    if (file?.damagedHash !== null || (await hasIndexedStat(services, file))) return;
    // A copy without a source is stopped, or is being moved by a promotion.
    if (storage.isCopiedSpace(file.spaceId) && !findSpacePeer(services, file.spaceId)) return;
    addRecord(transaction, 'update', { ...file, damagedHash: UNREADABLE_HASH });
  });
}

/** Reads every byte of `file`, and records damage or an outside edit. */
export async function checkFile(
  services: StorageServices,
  file: StoredFile,
  signal: AbortSignal,
): Promise<void> {
  try {
    const { state } = await checkContent(services, file, signal);
    if (state !== 'changed' && state !== 'missing') return;
    // Only its source may change a copy, so an outside edit or deletion there counts as damage.
    if (services.storage.isCopiedSpace(file.spaceId)) await recordStatDamage(services, file.id);
    else if (state === 'changed') await refreshFile(services, file);
  } catch (error) {
    if (hasErrorCode(error, 'disk_error')) return recordStatDamage(services, file.id);
    // Another program is using or has just removed the file. The scanner follows that.
    if (!hasErrorCode(error, 'file_busy', 'not_found', 'source_changed')) throw error;
  }
}
