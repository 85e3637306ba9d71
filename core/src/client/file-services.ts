import { createChangeFeed } from '../sync/change-feed';
import { createOwnWriteTracker } from '../sync/own-writes';
import { openReplica } from '../sync/replica';
import { runSyncLoop } from '../sync/sync-loop';
import { createSynchronizer } from '../sync/sync-service';
import { createActionHandler } from '../transfers/queue/action-handler';
import { createDownloadHandler } from '../transfers/queue/download-handler';
import { openTransferQueue } from '../transfers/queue/open-transfer-queue';
import { createSendHandler } from '../transfers/queue/send-handler';
import { migrateTransferTable } from '../transfers/queue/transfer-table';
import { createUploadHandler } from '../transfers/queue/upload-handler';
import { createUploader } from '../transfers/uploader';
import type { Account, CloseReason } from './account';
import type { ClientParts } from './client-parts';
import { createFileReader } from './file-reader';

interface FileServiceParts
  extends ClientParts, Pick<Account, 'database' | 'hub' | 'nodes' | 'connections'> {
  /** Aborts when the account closes. */
  signal: AbortSignal;
}

/** Assembles an account's replica, listings and transfers. */
export async function openFileServices(parts: FileServiceParts) {
  const { database, nodes, connections, runsBackgroundWork } = parts;
  const replica = await openReplica(database);
  await migrateTransferTable(database);

  const changeFeed = createChangeFeed();
  const synchronizer = createSynchronizer({ ...parts, replica, changeFeed });
  const ownWrites = createOwnWriteTracker({ ...parts, synchronizer, changeFeed });
  const files = createFileReader({ ...parts, sync: synchronizer, changeFeed });
  const getSpaceConnection = (spaceId: string) =>
    connections.getConnection(nodes.getSpace(spaceId).node.id);
  const uploader = createUploader({ ...parts, getConnection: getSpaceConnection });

  const handlerParts = { ...parts, getSpaceConnection, uploader };
  const transfers = openTransferQueue({
    ...parts,
    files,
    resumesSavedTransfers: runsBackgroundWork,
    onSpaceWritten: ownWrites.onSpaceWritten,
    refreshListings: ownWrites.refreshListings,
    handlers: {
      upload: createUploadHandler(handlerParts),
      download: createDownloadHandler(handlerParts),
      send: createSendHandler(handlerParts),
      action: createActionHandler(handlerParts),
    },
  });
  const syncLoop = runsBackgroundWork ? runSyncLoop({ ...parts, synchronizer }) : null;

  async function closeServices(reason: CloseReason): Promise<void> {
    await transfers.close({ discardsTransfers: reason === 'signOut' });
    ownWrites.close();
    await syncLoop;
    await synchronizer.waitUntilIdle();
    if (reason === 'signOut') await parts.localFiles.releaseAllSources?.();
  }

  return { getSpaceConnection, files, sync: synchronizer, uploader, transfers, closeServices };
}
