import { throwIfAborted } from '@tuckloft/core/async/cancellation';
import { OUTSIDE_AUTHOR } from '../catalog/new-entries';
import { planRefresh } from '../catalog/outside-edit';
import type { StoredFile } from '../catalog/stored-file';
import type { Transaction } from '../catalog/transaction';
import { createDirectories } from '../disk/disk-files';
import { planFetchedContent } from '../mirror/copy/entry-plans';
import { findSpacePeer, type MirrorServices } from '../mirror/mirror-peers';
import { fetchContent, isSingleFileError } from '../mirror/peer-content';
import { planRepair } from '../uploads/replace-content';
import type { StagedContent } from '../uploads/staged-file';

/** Plans nothing when the file was edited, repaired or deleted during the fetch. */
async function planPeerRepair(
  transaction: Transaction,
  fileId: string,
  content: StagedContent,
): Promise<void> {
  const file = await transaction.index.findFile(fileId);
  if (file?.contentHash !== content.contentHash || file.damagedHash === null) return;
  if (transaction.storage.isCopiedSpace(file.spaceId)) {
    return planFetchedContent(transaction, file, content);
  }
  if ((await planRefresh(transaction, file))?.damagedHash === null) return;
  await planRepair(transaction, file, OUTSIDE_AUTHOR, content);
}

function repairFile(
  services: MirrorServices,
  file: StoredFile,
  signal: AbortSignal,
): Promise<void> {
  return fetchContent(services, file, signal, async (content) => {
    await services.storage.requireMarker();
    await createDirectories(services.disk, services.storage.getSpace(file.spaceId).contentPath);
    await services.writer.runTransaction(async (transaction) => {
      if (findSpacePeer(services, file.spaceId))
        await planPeerRepair(transaction, file.id, content);
    });
    await services.disk.remove(content.path);
  });
}

/** Repairs damaged files from the other node that holds their space. Returns the count that failed. */
export async function repairDamagedFiles(
  services: MirrorServices,
  signal: AbortSignal,
): Promise<number> {
  const { database, index, logger } = services;
  const rows = await database.queryRows<{ id: string }>(
    'SELECT id FROM files WHERE damagedHash IS NOT NULL',
  );
  const unreachableNodeIds = new Set<string>();
  let failedCount = 0;
  for (const { id } of rows) {
    throwIfAborted(signal);
    const file = await index.findFile(id);
    const peer = file && findSpacePeer(services, file.spaceId);
    if (!file || !peer || unreachableNodeIds.has(peer.nodeId)) continue;
    try {
      await repairFile(services, file, signal);
    } catch (error) {
      if (!isSingleFileError(error)) unreachableNodeIds.add(peer.nodeId);
      logger.warn({ err: error, fileId: id }, 'damaged file not repaired');
      failedCount++;
    }
  }
  return failedCount;
}
