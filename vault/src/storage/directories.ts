import { joinPath, ROOT_PATH, getParentPath } from '@tuckloft/core/rules/paths';
import type { Disk } from '../disk/disk';
import { createDirectories, withOpenFile, writeFileAtomically } from '../disk/disk-files';
import { toDiskName } from '../disk/disk-names';
import type { SpaceDirectories } from '../vault-context';
import {
  COPIES_DIRECTORY,
  getJournalPath,
  getTrashDirectory,
  getVersionsDirectory,
  INTENT_PATH,
  MARKER_PATH,
  METADATA_DIRECTORY,
  PRIVATE_DIRECTORY,
  ARCHIVE_DIRECTORY,
  SHARED_DIRECTORY,
  SPACES_DIRECTORY,
  STAGING_DIRECTORY,
} from './layout';
import { encodeMarker, type Marker } from './marker';

function createFile(disk: Disk, path: string): Promise<void> {
  return withOpenFile(disk, path, 'write', (file) => file.flush());
}

/** Creates whatever is absent of the metadata that all spaces share. */
export async function createStorageMetadata(disk: Disk): Promise<void> {
  await disk.createDirectory(STAGING_DIRECTORY);
  await disk.createDirectory(SPACES_DIRECTORY);
  await createFile(disk, INTENT_PATH);
  await disk.flushDirectory(METADATA_DIRECTORY);
}

/** Creates whatever is absent of one space's metadata. */
export async function createSpaceMetadata(disk: Disk, space: SpaceDirectories): Promise<void> {
  await disk.createDirectory(space.metadataPath);
  await disk.flushDirectory(SPACES_DIRECTORY);
  await disk.createDirectory(getTrashDirectory(space));
  await disk.createDirectory(getVersionsDirectory(space));
  await createFile(disk, getJournalPath(space));
  await disk.flushDirectory(space.metadataPath);
}

/**
 * Moves an earlier owner's files into a directory that is a complete storage directory itself.
 * Its name depends only on `marker`, so an interrupted run continues where it stopped.
 */
export async function archiveOwnerFiles(disk: Disk, marker: Marker): Promise<void> {
  const id = marker.spaces[0]?.id ?? marker.storageId;
  const name = toDiskName(
    `${marker.ownerEmail} ${id.slice(-6)}`.replaceAll('/', '_'),
    id,
    'windows',
  );
  let directory = joinPath(ARCHIVE_DIRECTORY, name);
  // The marker is written last, so a directory that has one is from an earlier, finished run.
  while (await disk.stat(directory + MARKER_PATH)) directory += '+';
  await createDirectories(disk, directory + METADATA_DIRECTORY, ROOT_PATH);

  for (const path of [SHARED_DIRECTORY, PRIVATE_DIRECTORY, COPIES_DIRECTORY, SPACES_DIRECTORY]) {
    if (!(await disk.stat(path))) continue;
    await disk.rename(path, directory + path);
    await disk.flushDirectory(getParentPath(directory + path));
    await disk.flushDirectory(getParentPath(path));
  }
  await writeFileAtomically(disk, directory + MARKER_PATH, encodeMarker(marker));
}
