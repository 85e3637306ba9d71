import type { Disk } from '../disk/disk';
import { getJournalPath } from '../storage/layout';
import type { SpaceDirectories } from '../vault-context';

/** True for a space that has held no entry since it was created or erased. */
export async function isJournalEmpty(disk: Disk, space: SpaceDirectories): Promise<boolean> {
  return (await disk.stat(getJournalPath(space)))?.sizeBytes === 0;
}
