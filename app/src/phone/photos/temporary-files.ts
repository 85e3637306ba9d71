import { TuckloftError } from '@tuckloft/core/contract/errors';
import { Directory, Paths } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';
import { deleteIfPresent } from '../files/file-streams';

/** No new temporary copy starts below this, so that the camera and SQLite keep working. */
const MIN_FREE_BYTES = 100_000_000;

const getRootDirectory = () => new Directory(Paths.cache, 'gallery');

export function assertFreeSpace(): void {
  if (Paths.availableDiskSpace < MIN_FREE_BYTES) {
    throw new TuckloftError('disk_full', 'This phone has no room for the file');
  }
}

export function createTemporaryDirectory(): Directory {
  assertFreeSpace();
  const directory = new Directory(getRootDirectory(), createUuid());
  directory.create({ intermediates: true });
  return directory;
}

export async function clearTemporaryFiles(): Promise<void> {
  deleteIfPresent(getRootDirectory());
}
