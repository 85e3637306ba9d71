import { TuckloftError } from '@tuckloft/core/contract/errors';
import {
  MAX_COPIED_ENTRY_COUNT,
  MAX_PATH_BYTES,
  MAX_PATH_DEPTH,
} from '@tuckloft/core/rules/limits';
import {
  countUtf8Bytes,
  isWithinPath,
  joinPath,
  normalizePath,
  splitPath,
} from '@tuckloft/core/rules/paths';
import type { FileIndex } from '../catalog/file-index';
import { createFileId, withLocation, type Location } from '../catalog/new-entries';
import type { StoredFile } from '../catalog/stored-file';

export function checkNotIntoItself(source: StoredFile, spaceId: string, parentPath: string): void {
  if (source.isFolder && source.spaceId === spaceId && isWithinPath(parentPath, source.path)) {
    throw new TuckloftError('invalid_path', 'A folder cannot be put inside itself');
  }
}

/** Throws when giving `root` the path `newPath` would take a descendant past a limit. */
export async function checkSubtreeFits(
  index: FileIndex,
  root: StoredFile,
  newPath: string,
): Promise<void> {
  const { maxPathBytes, maxDepth } = await index.measureSubtree(root);
  const addedBytes = countUtf8Bytes(newPath) - countUtf8Bytes(root.path);
  const addedDepth = splitPath(newPath).length - splitPath(root.path).length;
  if (maxPathBytes + addedBytes > MAX_PATH_BYTES || maxDepth + addedDepth > MAX_PATH_DEPTH) {
    throw createPathsTooLongError();
  }
}

export function createPathsTooLongError(): TuckloftError {
  return new TuckloftError('invalid_path', 'Paths inside the folder would become too long');
}

/** Loads the descendants of `root`, which a copy holds in memory. */
export async function loadDescendants(index: FileIndex, root: StoredFile): Promise<StoredFile[]> {
  if ((await index.measureSubtree(root)).entryCount > MAX_COPIED_ENTRY_COUNT) {
    throw new TuckloftError(
      'request_too_large',
      `The folder holds more than ${MAX_COPIED_ENTRY_COUNT} items. Do this in smaller parts`,
    );
  }
  return (await index.listSubtree(root)).slice(1);
}

/** Returns new entries for `descendants`, below a new root. Each must come after its parent. */
export function cloneSubtree(
  source: { root: StoredFile; descendants: StoredFile[] },
  location: Location,
  userId: string,
): { root: StoredFile; entries: StoredFile[] } {
  const root = { ...withLocation(source.root, location), version: 1, userId };
  const clonesBySourceId = new Map([[source.root.id, root]]);
  for (const entry of source.descendants) {
    const parent = clonesBySourceId.get(entry.parentId ?? '');
    if (!parent) throw new Error(`entry ${entry.id} precedes its parent ${entry.parentId}`);
    clonesBySourceId.set(entry.id, {
      ...entry,
      id: createFileId(),
      spaceId: root.spaceId,
      parentId: parent.id,
      path: normalizePath(joinPath(parent.path, entry.name)),
      version: 1,
      userId,
    });
  }
  return { root, entries: [...clonesBySourceId.values()] };
}
