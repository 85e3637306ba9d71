import { TuckloftError } from '@tuckloft/core/contract/errors';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccessState } from '../access/access-store';
import type { Disk } from '../disk/disk';
import { MARKER_PATH } from './layout';
import { writeMarker, type CopiedSpace, type Marker, type MarkerSpace } from './marker';

interface StorageStatus {
  isOpen: boolean;
  /** False while the storage is closed only to start up, to stop or to rebuild its index. */
  isMissing: boolean;
  /** The last marker that was read. It is kept while the disk is missing. */
  marker: Marker | null;
}

export interface StorageState {
  store: StoreApi<StorageStatus>;
  requireOpen(): void;
  /** Publishes `marker`, which was just read from the disk. */
  adoptMarker(marker: Marker): Promise<void>;
  saveMarker(marker: Marker): Promise<void>;
  /** Looks at the disk now. False when it went missing, was swapped or was restored. */
  hasSameMarker(): Promise<boolean>;
  /** Throws `disk_missing` unless `hasSameMarker`. */
  requireMarker(): Promise<void>;
  getMarker(): Marker;
  getSpace(spaceId: string): MarkerSpace;
  /** The spaces that are both on the disk and in the access list. */
  listServedSpaces(): MarkerSpace[];
  /** The second copies of other nodes' spaces. They are indexed like any other, but never served. */
  listCopiedSpaces(): CopiedSpace[];
  isCopiedSpace(spaceId: string): boolean;
}

export function createNotReadyError(): TuckloftError {
  return new TuckloftError('node_offline', 'The storage device is not ready yet');
}

export function createStorageState(disk: Disk, access: StoreApi<AccessState>): StorageState {
  const store = createStore<StorageStatus>(() => ({
    isOpen: false,
    isMissing: false,
    marker: null,
  }));
  // A check in the middle of a save would take the node's own new marker for another disk.
  const runExclusive = pLimit(1);
  let markerSignature: string | null = null;

  async function readMarkerSignature(): Promise<string | null> {
    const stat = await disk.stat(MARKER_PATH);
    return stat && JSON.stringify(stat);
  }

  function hasSameMarker(): Promise<boolean> {
    return runExclusive(async () => {
      // A disk that cannot answer counts as missing.
      const signature = await readMarkerSignature().catch(() => null);
      return signature !== null && signature === markerSignature;
    });
  }

  async function adoptMarker(marker: Marker): Promise<void> {
    markerSignature = await readMarkerSignature();
    store.setState({ marker });
  }

  function getMarker(): Marker {
    const { marker } = store.getState();
    if (!marker) throw createNotReadyError();
    return marker;
  }

  const listSpaces = () => store.getState().marker?.spaces ?? [];
  const listCopiedSpaces = () =>
    listSpaces().filter((space): space is CopiedSpace => space.source !== undefined);

  return {
    store,
    getMarker,
    listCopiedSpaces,
    isCopiedSpace: (spaceId) => listCopiedSpaces().some(({ id }) => id === spaceId),
    hasSameMarker,
    adoptMarker,
    saveMarker: (marker) =>
      runExclusive(() => writeMarker(disk, marker).then(() => adoptMarker(marker))),
    requireOpen() {
      const { isOpen, isMissing } = store.getState();
      if (!isOpen) throw isMissing ? new TuckloftError('disk_missing') : createNotReadyError();
    },
    async requireMarker() {
      if (!(await hasSameMarker())) throw new TuckloftError('disk_missing');
    },
    getSpace(spaceId) {
      const space = listSpaces().find(({ id }) => id === spaceId);
      if (!space) throw createNotReadyError();
      return space;
    },
    listServedSpaces() {
      const listedIds = new Set(access.getState().accessList?.spaces.map(({ id }) => id));
      return listSpaces().filter(({ id, source }) => listedIds.has(id) && !source);
    },
  };
}
