import type { UploadRequest } from '@tuckloft/core/contract/node/upload-routes';
import { getBaseName, getNumberedName, getParentPath, joinPath } from '@tuckloft/core/rules/paths';
import { checkContent } from '../catalog/content';
import type { FileIndex } from '../catalog/file-index';
import { getMaxNameBytes } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import type { StorageServices } from '../storage-services';

export interface DuplicateScope extends Pick<UploadRequest, 'path' | 'dedupeScope'> {
  spaceId: string;
}

type FileFinder = Pick<FileIndex, 'findFileByPath' | 'listFilesByHash'>;

/** The entry at `path`, and those that keep-both has put beside it. */
export async function listNumberedFiles(
  finder: FileFinder,
  { spaceId, path }: DuplicateScope,
): Promise<StoredFile[]> {
  const parentPath = getParentPath(path);
  const files: StoredFile[] = [];
  let file = await finder.findFileByPath(spaceId, path);
  while (file) {
    files.push(file);
    const name = getNumberedName(getBaseName(path), files.length + 1, getMaxNameBytes(parentPath));
    file = await finder.findFileByPath(spaceId, joinPath(parentPath, name));
  }
  return files.filter(({ isFolder }) => !isFolder);
}

/** Entries that the index lists with `contentHash`. Their bytes may be missing or damaged. */
export async function listDuplicates(
  finder: FileFinder,
  scope: DuplicateScope,
  contentHash: string,
): Promise<StoredFile[]> {
  if (scope.dedupeScope === 'space') return finder.listFilesByHash(scope.spaceId, contentHash);
  return (await listNumberedFiles(finder, scope)).filter(
    (file) => file.contentHash === contentHash,
  );
}

/** The sender treats a duplicate as verified, so every byte of it is read again. */
export async function findIntactDuplicate(
  services: StorageServices,
  scope: DuplicateScope,
  contentHash: string,
  signal?: AbortSignal,
): Promise<StoredFile | null> {
  for (const file of await listDuplicates(services.index, scope, contentHash)) {
    if ((await checkContent(services, file, signal)).state === 'intact') return file;
  }
  return null;
}
