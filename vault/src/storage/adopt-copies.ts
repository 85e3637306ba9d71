import { getParentPath, isWithinPath } from '@tuckloft/core/rules/paths';
import type { Disk } from '../disk/disk';
import { createDirectories, removeTree } from '../disk/disk-files';
import { isJournalEmpty } from '../journal/is-journal-empty';
import type { StorageServices } from '../storage-services';
import { COPIES_DIRECTORY } from './layout';
import { createMarkerSpace, type Marker, type MarkerSpace } from './marker';
import { updateMarker } from './update-marker';

async function isPathUnused(disk: Disk, path: string): Promise<boolean> {
  const stat = await disk.stat(path);
  return !stat || (stat.kind === 'directory' && (await disk.listDirectory(path)).length === 0);
}

/** Removes `contentPath` and its ancestors below and including `Copies`, as far as they are empty. */
export async function removeEmptyCopyDirectories(disk: Disk, contentPath: string): Promise<void> {
  let path = contentPath;
  while (isWithinPath(path, COPIES_DIRECTORY) && (await isPathUnused(disk, path))) {
    await disk.remove(path);
    path = getParentPath(path);
  }
}

function replaceSpace(marker: Marker, space: MarkerSpace): Marker {
  return { ...marker, spaces: marker.spaces.map((each) => (each.id === space.id ? space : each)) };
}

/** Drops the node's own counterpart of `copy`, if it was never used and the hub has dropped it too. */
async function dropUnusedSpace(
  services: StorageServices,
  copy: MarkerSpace,
  listedIds: Set<string>,
): Promise<void> {
  const { disk, storage } = services;
  for (const space of storage.getMarker().spaces) {
    if (space.source || listedIds.has(space.id) || space.ownerEmail !== copy.ownerEmail) continue;
    if (!(await isJournalEmpty(disk, space)) || !(await isPathUnused(disk, space.contentPath)))
      continue;
    await updateMarker(services, (marker) => ({
      ...marker,
      spaces: marker.spaces.filter(({ id }) => id !== space.id),
    }));
    await removeTree(disk, space.metadataPath);
  }
}

/** The path is saved before the move, so that a restart finds the files on either side of it. */
async function reserveAdoptedPath(services: StorageServices, copy: MarkerSpace): Promise<string> {
  const otherSpaces = services.storage.getMarker().spaces.filter(({ id }) => id !== copy.id);
  const { contentPath } = createMarkerSpace(copy, otherSpaces);
  const adoptedPath = (await isPathUnused(services.disk, contentPath))
    ? contentPath
    : copy.contentPath;
  await updateMarker(services, (marker) => replaceSpace(marker, { ...copy, adoptedPath }));
  return adoptedPath;
}

async function moveDirectory(disk: Disk, fromPath: string, toPath: string): Promise<void> {
  if (fromPath === toPath || !(await disk.stat(fromPath))) return;
  await createDirectories(disk, getParentPath(toPath));
  if (await isPathUnused(disk, toPath)) await disk.remove(toPath);
  await disk.rename(fromPath, toPath);
  await disk.flushDirectory(getParentPath(toPath));
  await disk.flushDirectory(getParentPath(fromPath));
}

/** Turns each copied space that the hub now lists for this node into a space of its own. */
export async function adoptPromotedCopies(services: StorageServices): Promise<void> {
  const { disk, storage, access, writer } = services;
  const listedIds = new Set(access.getState().accessList?.spaces.map(({ id }) => id));
  for (const copy of storage.listCopiedSpaces().filter(({ id }) => listedIds.has(id))) {
    await dropUnusedSpace(services, copy, listedIds);
    const { source, adoptedPath, ...space } = copy;
    const contentPath = adoptedPath ?? (await reserveAdoptedPath(services, copy));
    await writer.runExclusive(() => moveDirectory(disk, copy.contentPath, contentPath));
    await updateMarker(services, (marker) => replaceSpace(marker, { ...space, contentPath }));
    await removeEmptyCopyDirectories(disk, copy.contentPath);
  }
}
