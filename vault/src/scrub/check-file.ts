import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { checkContent, refreshFile, UNREADABLE_HASH } from '../catalog/content';
import { statEntry } from '../catalog/outside-edit';
import { matchesDisk, type StoredFile } from '../catalog/stored-file';
import { addRecord } from '../catalog/transaction';
import { findSpacePeer } from '../mirror/mirror-peers';
import type { StorageServices } from '../storage-services';

/** Only its source may change a copy, so an outside edit or deletion there counts as damage. */
function recordCopyDamage(services: StorageServices, fileId: string): Promise<void> {
  return services.writer.runTransaction(async (transaction) => {
    const file = await services.index.findFile(fileId);
    // Without a source the copy is stopped, or is being moved by a promotion.
    if (file?.damagedHash !== null || !findSpacePeer(services, file.spaceId)) return;
    if (matchesDisk(file, await statEntry(services, file))) return;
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
    if (services.storage.isCopiedSpace(file.spaceId)) await recordCopyDamage(services, file.id);
    else if (state === 'changed') await refreshFile(services, file);
  } catch (error) {
    // Another program is using or has just removed the file. The scanner follows that.
    if (!hasErrorCode(error, 'file_busy', 'not_found')) throw error;
  }
}
