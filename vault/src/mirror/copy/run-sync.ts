import { TuckloftError } from '@tuckloft/core/contract/errors';
import { mirrorChangeSchema, type CopyProgress } from '@tuckloft/core/contract/node/mirror-routes';
import type { NodeRequest } from '@tuckloft/core/link/node-connection';
import { decodeJsonLines } from '@tuckloft/core/streams/json-lines';
import { createDirectories, removeTree } from '../../disk/disk-files';
import { eraseSpace } from '../../history/erase-space';
import { isJournalEmpty } from '../../journal/is-journal-empty';
import { getIncomingDirectory } from '../../storage/layout';
import { stopOnAbort } from '../../uploads/upload-body';
import { applyDeletions, trashHeldFiles } from './apply-deletions';
import { applyPendingEntries } from './apply-pending-entries';
import { addCopiedSpaces } from './copied-spaces';
import type { CopySync } from './copy-sync';
import type { DeletionPolicy } from './deletion-policy';
import { clearSourceListing, countOutstandingFiles, saveSourceChanges } from './source-listing';

/** Each report reaches the hub and every open app. */
const PROGRESS_INTERVAL_MS = 2_000;

/**
 * Records the source's spaces and entries, and carries out what the owner has decided. Returns false
 * when nothing was deleted, which spares `applySync` a pass over the whole index.
 */
export async function acceptSync(
  sync: CopySync,
  policy: DeletionPolicy,
  { input, body }: NodeRequest<'POST /copies/sync'>,
): Promise<boolean> {
  const { disk, database, storage } = sync;
  await addCopiedSpaces(sync, sync.source, input.spaces);
  if (input.previousSyncId === null) await clearSourceListing(database, sync.spaceIds);
  const hasDeletions = await saveSourceChanges(
    sync,
    decodeJsonLines(stopOnAbort(body, sync.signal), mirrorChangeSchema),
  );
  await storage.requireMarker();
  for (const { id, isErased } of input.spaces) {
    const space = storage.getSpace(id);
    if (isErased && !(await isJournalEmpty(disk, space))) await eraseSpace(sync, id);
    if (await disk.stat(space.contentPath)) continue;
    // Another program removed the copy, and only a full listing checks every entry again.
    if (input.previousSyncId !== null) throw new TuckloftError('conflict');
    await createDirectories(disk, space.contentPath);
  }
  if (input.areDeletionsConfirmed) await trashHeldFiles(sync, policy);
  return hasDeletions || input.areDeletionsConfirmed || input.previousSyncId === null;
}

/** Makes the copy match what the source lists. The last progress that it reports is the result. */
export async function applySync(
  sync: CopySync,
  policy: DeletionPolicy,
  mayHaveDeletions: boolean,
  reportProgress: (progress: CopyProgress) => void,
): Promise<void> {
  const counts = await countOutstandingFiles(sync);
  let cancelTimer = sync.clock.setTimeout(reportCounts, PROGRESS_INTERVAL_MS);

  function reportCounts(): void {
    reportProgress({ ...counts, errorCode: null });
    cancelTimer = sync.clock.setTimeout(reportCounts, PROGRESS_INTERVAL_MS);
  }

  const errorCode = await applyPendingEntries(sync, () => counts.pendingFileCount--).finally(() =>
    cancelTimer(),
  );
  // Additions come first, because a file that seems deleted may only have a new id.
  if (mayHaveDeletions || counts.heldDeletionCount > 0) await applyDeletions(sync, policy);
  if (errorCode === null) {
    for (const spaceId of sync.spaceIds) {
      await removeTree(sync.disk, getIncomingDirectory(sync.storage.getSpace(spaceId)));
    }
  }
  reportProgress({ ...(await countOutstandingFiles(sync)), errorCode });
}
