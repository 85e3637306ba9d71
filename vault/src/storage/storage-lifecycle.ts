import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import pLimit from 'p-limit';
import { deleteUnknownSpaces, migrateIndex } from '../catalog/index-schema';
import { createDirectories } from '../disk/disk-files';
import type { StorageServices } from '../storage-services';
import type { StorageFeature } from '../vault-context';
import { adoptPromotedCopies } from './adopt-copies';
import { createSpaceMetadata, createStorageMetadata, archiveOwnerFiles } from './directories';
import { MARKER_PATH, METADATA_DIRECTORY } from './layout';
import {
  belongsToAnotherOwner,
  createMarker,
  mergeAccessList,
  readMarker,
  writeMarker,
  type Marker,
} from './marker';
import { releaseReserveIfFull } from './reserve';
import { updateMarker } from './update-marker';

const STORAGE_ID_STORE_KEY = 'storage-id';
const DISK_CHECK_INTERVAL_MS = 2_000;

export interface StorageLifecycle {
  /** Rejects when the storage directory cannot be used. A missing disk is not a failure. */
  start(): Promise<void>;
  /** Opens, updates or closes the storage to match the disk and the access list. */
  reconcile(): Promise<void>;
  stop(): Promise<void>;
}

export function createStorageLifecycle(
  services: StorageServices,
  features: Omit<StorageFeature, 'handlers'>[],
): StorageLifecycle {
  const { disk, database, indexConnection, journal, writer, storage } = services;
  const { access, stateStore, logger } = services;
  const runExclusive = pLimit(1);
  let isStopped = false;

  const monitor = createBackgroundTask({
    ...services,
    name: 'disk check',
    retryDelayMs: DISK_CHECK_INTERVAL_MS,
    async run() {
      await runExclusive(reconcile);
      monitor.schedule(DISK_CHECK_INTERVAL_MS);
    },
  });

  /** An unclaimed node takes any storage directory. A claimed one accepts only its own. */
  async function readOwnMarker(): Promise<Marker | null> {
    const marker = await readMarker(disk);
    if (!marker) return null;
    const storageId = await stateStore.getItem(STORAGE_ID_STORE_KEY);
    if (storageId === marker.storageId) return marker;
    if (storageId !== null && access.getState().accessList) return null;
    await stateStore.setItem(STORAGE_ID_STORE_KEY, marker.storageId);
    return marker;
  }

  async function reconcileSpaces(): Promise<void> {
    await adoptPromotedCopies(services);
    await updateMarker(services, (marker) => mergeAccessList(marker, access.getState().accessList));
  }

  async function loadStorage(savedMarker: Marker): Promise<void> {
    let marker = savedMarker;
    await releaseReserveIfFull(disk);
    await (indexConnection.isCorrupt() ? indexConnection.recreate() : indexConnection.open());
    await migrateIndex(database);
    await createStorageMetadata(disk);
    await journal.recover();
    if (belongsToAnotherOwner(marker, access.getState().accessList)) {
      await indexConnection.recreate();
      await migrateIndex(database);
      await archiveOwnerFiles(disk, marker);
      await createStorageMetadata(disk);
      marker = createMarker(marker.storageId);
      await writeMarker(disk, marker);
    }
    await deleteUnknownSpaces(database, marker.spaces);
    for (const space of marker.spaces) {
      await createSpaceMetadata(disk, space);
      await journal.loadSpace(space);
    }
    await storage.adoptMarker(marker);
    await writer.start();
    await reconcileSpaces();
    for (const feature of features) await feature.start();
  }

  async function openStorage(): Promise<void> {
    const marker = await readOwnMarker();
    if (!marker) return;
    const wasCorrupt = indexConnection.isCorrupt();
    try {
      await loadStorage(marker);
    } catch (error) {
      await closeStorage();
      if (wasCorrupt || !indexConnection.isCorrupt()) throw error;
      logger.warn({ err: error }, 'index is corrupt; rebuilding it from the journals');
      return openStorage();
    }
    storage.store.setState({ isOpen: true });
    logger.info({}, 'storage opened');
  }

  async function closeStorage(): Promise<void> {
    storage.store.setState({ isOpen: false });
    for (const feature of [...features].reverse()) await feature.stop();
    await writer.stop();
    await database.close();
  }

  async function reconcile(): Promise<void> {
    if (isStopped) return;
    const { isOpen, marker } = storage.store.getState();
    if (isOpen && marker) {
      const hasSameMarker = await storage.hasSameMarker();
      const isUsable =
        hasSameMarker &&
        !indexConnection.isCorrupt() &&
        !belongsToAnotherOwner(marker, access.getState().accessList);
      if (isUsable) return reconcileSpaces();
      logger.warn({}, 'closing the storage: its marker, index or owner changed');
      storage.store.setState({ isMissing: !hasSameMarker });
      await closeStorage();
    }
    try {
      await openStorage();
    } finally {
      storage.store.setState((status) => ({ isMissing: !status.isOpen }));
    }
  }

  return {
    async start() {
      if (!access.getState().accessList && !(await disk.stat(MARKER_PATH))) {
        await createDirectories(disk, METADATA_DIRECTORY);
        await writeMarker(disk, createMarker());
      }
      await runExclusive(reconcile);
      monitor.start(DISK_CHECK_INTERVAL_MS);
    },
    reconcile: () => runExclusive(reconcile),
    async stop() {
      isStopped = true;
      await monitor.stop();
      await runExclusive(closeStorage);
    },
  };
}
