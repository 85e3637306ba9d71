import { PHOTOS_PATH } from '@tuckloft/core/backup/backup-plan';
import type { Account } from '@tuckloft/core/client/account';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { getBaseName, joinPath } from '@tuckloft/core/rules/paths';
import { runFileOperations } from '../../files/space-source';

/** Copies are filed by date, so that sharing reveals no folder name of the private space. */
function getSharedDirectory({ takenAt, modifiedAt }: FileEntry): string {
  return joinPath(PHOTOS_PATH, (takenAt ?? modifiedAt).slice(0, 7).replace('-', '/'));
}

export async function copyToSharedSpace(account: Account, files: FileEntry[], spaceId: string) {
  for (const path of new Set(files.map(getSharedDirectory))) {
    await account.transfers.runFileAction({
      spaceId,
      name: getBaseName(path),
      operation: { type: 'createFolder', spaceId, path },
    });
  }
  return runFileOperations(account, files, (file) => ({
    type: 'copy',
    fileId: file.id,
    spaceId,
    parentPath: getSharedDirectory(file),
  }));
}
