import { awaitAll } from '@tuckloft/core/async/await-all';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { joinPath } from '@tuckloft/core/rules/paths';
import pLimit from 'p-limit';
import { readLiveContent, refreshFile } from '../catalog/content';
import { createFileId, withDiskStat } from '../catalog/new-entries';
import { chooseLocation, prepareFolder } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import { addRecord } from '../catalog/transaction';
import type { StorageServices } from '../storage-services';
import { stageContent } from '../uploads/staged-file';
import { withStagingPath } from '../uploads/with-staging-path';
import type { OperationContext, OperationOf } from './operation-context';
import { checkNotIntoItself, cloneSubtree, loadDescendants } from './subtree';

const COPY_CONCURRENCY = 8;

async function stageFileCopy(
  services: StorageServices,
  indexedFile: StoredFile,
  path: string,
): Promise<StoredFile> {
  const { file } = await refreshFile(services, indexedFile);
  const { sizeBytes, modifiedAt } = file;
  const copy = await stageContent(
    services,
    { path, sizeBytes, modifiedAt },
    readLiveContent(services, file),
  );
  if (copy.contentHash !== file.contentHash) throw new TuckloftError('hash_mismatch');
  return withDiskStat(file, copy.stat);
}

/** Builds a flushed copy of a folder's tree at `rootPath`. Returns the descendants as copied. */
async function stageFolderCopy(
  services: StorageServices,
  root: StoredFile,
  descendants: StoredFile[],
  rootPath: string,
): Promise<StoredFile[]> {
  const { disk } = services;
  const directoryPaths = new Map([[root.id, rootPath]]);
  const getStagedPath = ({ parentId, diskName }: StoredFile) =>
    joinPath(directoryPaths.get(parentId ?? root.id) ?? rootPath, diskName);

  await disk.createDirectory(rootPath);
  for (const folder of descendants.filter(({ isFolder }) => isFolder)) {
    directoryPaths.set(folder.id, getStagedPath(folder));
    await disk.createDirectory(getStagedPath(folder));
  }
  const limit = pLimit(COPY_CONCURRENCY);
  const copies = await awaitAll(
    descendants.map((entry) =>
      limit(() => (entry.isFolder ? entry : stageFileCopy(services, entry, getStagedPath(entry)))),
    ),
  );
  await awaitAll(
    [...directoryPaths.values()].map((path) => limit(() => disk.flushDirectory(path))),
  );
  return copies;
}

/** Copies a file or folder in the staging directory, and then makes all of it visible at once. */
export async function copyEntry(
  { services, caller, commit }: OperationContext,
  operation: Omit<OperationOf<'copy'>, 'type'>,
): Promise<StoredFile> {
  const { gate, index } = services;
  const source = await gate.authorizeFile(caller, operation.fileId, 'read');
  const { spaceId = source.spaceId, parentPath, name = source.name } = operation;
  gate.authorizeSpace(caller, spaceId, 'readwrite');
  checkNotIntoItself(source, spaceId, parentPath);
  const descendants = await loadDescendants(index, source);
  const sizeBytes = descendants.reduce((total, entry) => total + entry.sizeBytes, source.sizeBytes);

  return withStagingPath(services, caller, sizeBytes, async (fromPath) => {
    const staged = source.isFolder
      ? {
          root: source,
          descendants: await stageFolderCopy(services, source, descendants, fromPath),
        }
      : { root: await stageFileCopy(services, source, fromPath), descendants };
    return commit(async (transaction) => {
      gate.authorizeSpace(caller, spaceId, 'readwrite');
      const folder = await prepareFolder(transaction, spaceId, parentPath, caller);
      const location = await chooseLocation(transaction, folder, name, createFileId());
      const { root, entries } = cloneSubtree(staged, location, caller.userId);
      transaction.steps.push({
        type: 'rename',
        fromPath,
        toPath: joinPath(folder.diskPath, root.diskName),
      });
      for (const entry of entries) addRecord(transaction, 'copy', entry);
      return root;
    });
  });
}
