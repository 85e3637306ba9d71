import type { Disk } from '../disk/disk';
import { overwriteFile } from '../disk/disk-files';
import { RESERVE_PATH } from './layout';

const RESERVE_BYTES = 2 * 1024 * 1024;
/** Free space that uploads leave for the journal and the index. */
export const FREE_SPACE_MARGIN_BYTES = 8 * 1024 * 1024;

/** Keeps a file whose removal lets deletions commit after another program has filled the disk. */
export async function createReserve(disk: Disk): Promise<void> {
  if ((await disk.stat(RESERVE_PATH))?.sizeBytes === RESERVE_BYTES) return;
  const { freeBytes } = await disk.getVolume();
  if (freeBytes < RESERVE_BYTES + FREE_SPACE_MARGIN_BYTES) return;
  await overwriteFile(disk, RESERVE_PATH, new Uint8Array(RESERVE_BYTES));
}

export function releaseReserve(disk: Disk): Promise<void> {
  return disk.remove(RESERVE_PATH);
}

/** SQLite needs a little free space even to open the index. */
export async function releaseReserveIfFull(disk: Disk): Promise<void> {
  if ((await disk.getVolume()).freeBytes < RESERVE_BYTES) await releaseReserve(disk);
}
