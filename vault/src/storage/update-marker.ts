import { deleteUnknownSpaces } from '../catalog/index-schema';
import { createDirectories } from '../disk/disk-files';
import type { StorageServices } from '../storage-services';
import { createSpaceMetadata } from './directories';
import type { Marker } from './marker';

/** Saves the marker that `transform` returns, and loads the spaces that are new in it. */
export async function updateMarker(
  { disk, database, journal, writer, storage }: StorageServices,
  transform: (marker: Marker) => Marker,
): Promise<void> {
  const currentMarker = storage.getMarker();
  if (JSON.stringify(transform(currentMarker)) === JSON.stringify(currentMarker)) return;
  await writer.runExclusive(async () => {
    // Another update may have been ahead in the queue.
    const savedMarker = storage.getMarker();
    const marker = transform(savedMarker);
    const savedIds = new Set(savedMarker.spaces.map(({ id }) => id));
    await deleteUnknownSpaces(database, marker.spaces);
    for (const space of marker.spaces.filter(({ id }) => !savedIds.has(id))) {
      await createSpaceMetadata(disk, space);
      await createDirectories(disk, space.contentPath);
      await journal.loadSpace(space);
    }
    await storage.saveMarker(marker);
  });
}
