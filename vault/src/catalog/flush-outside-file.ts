import { getParentPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { withOpenFile } from '../disk/disk-files';
import type { StorageServices } from '../storage-services';
import { OUTSIDE_AUTHOR } from './new-entries';
import type { StoredFile } from './stored-file';

/** Makes the content and path of `file` durable if another program wrote it. Our own writes already are. */
export async function flushOutsideFile(
  { disk, index }: StorageServices,
  file: StoredFile,
): Promise<void> {
  const isOutsideFile =
    file.userId === OUTSIDE_AUTHOR.userId || file.modifiedByDevice === OUTSIDE_AUTHOR.deviceName;
  if (!isOutsideFile) return;
  let path = await index.getDiskPath(file);
  await withOpenFile(disk, path, 'read', (diskFile) => diskFile.flush());
  while (path !== ROOT_PATH) {
    path = getParentPath(path);
    await disk.flushDirectory(path);
  }
}
