import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { getNumberedName, joinPath } from '@tuckloft/core/rules/paths';
import type { Location } from '../catalog/new-entries';
import { getMaxNameBytes, toLocation } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import { addRecord, findPlannedFile, type Folder, type Transaction } from '../catalog/transaction';
import type { DiskEntry } from '../disk/disk';

/**
 * Chooses the listed name of something that another program put on the disk. Returns null when it
 * is indexed already, or when its path is past a limit; it then stays on the disk, unlisted.
 */
export async function chooseOutsideLocation(
  transaction: Transaction,
  folder: Folder,
  entry: DiskEntry,
  fileId: string,
): Promise<Location | null> {
  const replacedFile = await findFileByDiskName(transaction, folder, entry.name);
  if (replacedFile?.isFolder === (entry.kind === 'directory')) return null;
  // A file replaced a folder of the same name, or the reverse.
  if (replacedFile) addRecord(transaction, 'lose', replacedFile);
  try {
    for (let number = 1; ; number++) {
      const name = getNumberedName(
        entry.name.normalize('NFC'),
        number,
        getMaxNameBytes(folder.path),
      );
      const location = toLocation(folder, fileId, name, entry.name);
      const existingEntry = await findPlannedFile(transaction, folder.spaceId, location.path);
      if (!existingEntry || existingEntry.id === fileId || existingEntry.id === replacedFile?.id)
        return location;
    }
  } catch (error) {
    if (hasErrorCode(error, 'invalid_name', 'invalid_path')) return null;
    throw error;
  }
}

async function findFileByDiskName(
  { index }: Transaction,
  folder: Folder,
  diskName: string,
): Promise<StoredFile | null> {
  const file = await index.findFileByPath(folder.spaceId, joinPath(folder.path, diskName));
  return file?.diskName === diskName ? file : index.findAliasedFile(folder, diskName);
}
