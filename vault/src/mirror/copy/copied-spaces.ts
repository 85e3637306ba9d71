import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { PeerNode } from '@tuckloft/core/contract/models/access-list';
import type { MirroredSpace, StoredCopy } from '@tuckloft/core/contract/node/mirror-routes';
import { joinPath } from '@tuckloft/core/rules/paths';
import { removeTree } from '../../disk/disk-files';
import { toDiskName } from '../../disk/disk-names';
import { eraseSpace } from '../../history/erase-space';
import { removeEmptyCopyDirectories } from '../../storage/adopt-copies';
import { COPIES_DIRECTORY } from '../../storage/layout';
import { createMarkerSpace, type MarkerSpace } from '../../storage/marker';
import { updateMarker } from '../../storage/update-marker';
import type { StorageServices } from '../../storage-services';
import { clearSourceListing } from './source-listing';

function isActiveSource({ access }: StorageServices, nodeId: string | undefined): boolean {
  const sources = access.getState().accessList?.mirrorSources ?? [];
  return sources.some((source) => source.nodeId === nodeId);
}

function getCopyDirectory({ nodeId, name }: Pick<PeerNode, 'nodeId' | 'name'>): string {
  const directoryName = `${name} ${nodeId.slice(-6)}`.replaceAll('/', '_');
  return joinPath(COPIES_DIRECTORY, toDiskName(directoryName, nodeId, 'windows'));
}

function checkNotServed({ access }: StorageServices, spaceId: string): void {
  if (access.getState().accessList?.spaces.some(({ id }) => id === spaceId)) {
    throw new TuckloftError('forbidden');
  }
}

/** A source may continue the copy of a node that it replaced, but never take a space that is in use. */
function checkSpaceIsFree(services: StorageServices, source: PeerNode, spaceId: string): void {
  checkNotServed(services, spaceId);
  const currentSource = services.storage
    .listCopiedSpaces()
    .find(({ id }) => id === spaceId)?.source;
  if (currentSource?.nodeId !== source.nodeId && isActiveSource(services, currentSource?.nodeId)) {
    throw new TuckloftError('forbidden');
  }
}

export function listSpacesOfSource({ storage }: StorageServices, nodeId: string): MarkerSpace[] {
  return storage.listCopiedSpaces().filter(({ source }) => source.nodeId === nodeId);
}

/** Adds the source's spaces to the marker, each with its directories and journal. */
export function addCopiedSpaces(
  services: StorageServices,
  peer: PeerNode,
  mirroredSpaces: MirroredSpace[],
): Promise<void> {
  return updateMarker(services, (marker) => {
    // The name is the one at the first sync, so that all spaces of a source share one directory.
    const knownSource = marker.spaces.find((space) => space.source?.nodeId === peer.nodeId)?.source;
    const source = knownSource ?? { nodeId: peer.nodeId, name: peer.name };
    const spaces = marker.spaces.map((space) => ({ ...space }));
    for (const { id, kind, ownerEmail } of mirroredSpaces) {
      checkSpaceIsFree(services, peer, id);
      const knownSpace = spaces.find((space) => space.id === id);
      if (knownSpace) {
        knownSpace.source = source;
        continue;
      }
      const newSpace = createMarkerSpace(
        { id, kind, ownerEmail },
        spaces,
        getCopyDirectory(source),
      );
      spaces.push({ ...newSpace, source });
    }
    return { ...marker, spaces };
  });
}

export function listStoredCopies(services: StorageServices): StoredCopy[] {
  const copies = new Map<string, StoredCopy>();
  for (const { id, source } of services.storage.listCopiedSpaces()) {
    const copy = copies.get(source.nodeId) ?? {
      sourceNodeId: source.nodeId,
      sourceName: source.name,
      sizeBytes: 0,
      isActive: isActiveSource(services, source.nodeId),
    };
    for (const row of services.usage.store.getState().rows) {
      if (row.spaceId === id) copy.sizeBytes += row.sizeBytes;
    }
    copies.set(source.nodeId, copy);
  }
  return [...copies.values()];
}

/** Removes a stopped copy from the disk, the index and the marker. Safe to repeat. */
export async function eraseCopy(services: StorageServices, sourceNodeId: string): Promise<void> {
  const { disk, database } = services;
  if (isActiveSource(services, sourceNodeId)) {
    throw new TuckloftError('conflict', 'Stop the second copy before you erase it');
  }
  for (const space of listSpacesOfSource(services, sourceNodeId)) {
    checkNotServed(services, space.id);
    await eraseSpace(services, space.id);
    await clearSourceListing(database, [space.id]);
    await updateMarker(services, (marker) => ({
      ...marker,
      spaces: marker.spaces.filter(({ id }) => id !== space.id),
    }));
    await removeTree(disk, space.metadataPath);
    await removeEmptyCopyDirectories(disk, space.contentPath);
  }
}
