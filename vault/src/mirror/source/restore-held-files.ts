import { runConcurrently } from '@tuckloft/core/async/run-concurrently';
import type { PeerNode } from '@tuckloft/core/contract/models/access-list';
import { mirroredFileSchema, type MirroredFile } from '@tuckloft/core/contract/node/mirror-routes';
import { getParentPath, joinPath, normalizePath } from '@tuckloft/core/rules/paths';
import { decodeJsonLines } from '@tuckloft/core/streams/json-lines';
import { createFileId, OUTSIDE_AUTHOR } from '../../catalog/new-entries';
import { chooseLocation, prepareFolder } from '../../catalog/placement';
import { addRecord, type Transaction } from '../../catalog/transaction';
import { findIntactDuplicate } from '../../uploads/duplicates';
import { addPlacementStep, type StagedContent } from '../../uploads/staged-file';
import { toStoredFile } from '../copy/entry-plans';
import type { MirrorServices } from '../mirror-peers';
import { FETCH_CONCURRENCY, fetchContent, isSingleFileError } from '../peer-content';

/** The file gets a new id, because its old one may be in the trash. A taken name keeps both. */
async function planRestoredFile(
  transaction: Transaction,
  file: MirroredFile,
  content: StagedContent,
): Promise<void> {
  const parentPath = getParentPath(normalizePath(file.path));
  const folder = await prepareFolder(transaction, file.spaceId, parentPath, OUTSIDE_AUTHOR);
  const location = await chooseLocation(transaction, folder, file.name, createFileId());
  addPlacementStep(transaction, content, joinPath(folder.diskPath, location.diskName));
  addRecord(
    transaction,
    'create',
    toStoredFile({ ...file, ...location, version: 1 }, content.stat),
  );
}

async function restoreFile(
  services: MirrorServices,
  file: MirroredFile,
  signal: AbortSignal,
): Promise<void> {
  const scope = { spaceId: file.spaceId, path: file.path, dedupeScope: 'path' } as const;
  if (await findIntactDuplicate(services, scope, file.contentHash, signal)) return;
  await fetchContent(services, file, signal, (content) =>
    services.writer.runGrouped((transaction) => planRestoredFile(transaction, file, content)),
  );
}

/** Fetches back the files whose deletion the mirror holds. Returns the count that stay held. */
export async function restoreHeldFiles(
  services: MirrorServices,
  target: PeerNode,
  signal: AbortSignal,
): Promise<number> {
  const connection = await services.getPeerConnection(target);
  const { body } = await connection.openStream('GET /copies/held-files', {}, { signal });
  const heldFiles = decodeJsonLines(body, mirroredFileSchema);
  let failedCount = 0;
  await runConcurrently(heldFiles, FETCH_CONCURRENCY, async (file) => {
    if (!services.storage.listServedSpaces().some(({ id }) => id === file.spaceId)) return;
    await restoreFile(services, file, signal).catch((error: unknown) => {
      if (!isSingleFileError(error)) throw error;
      services.logger.warn({ err: error, fileId: file.id }, 'held file not restored');
      failedCount++;
    });
  });
  return failedCount;
}
