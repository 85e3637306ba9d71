import type { Account } from '@tuckloft/core/client/account';
import { toErrorBody, TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import type { Space } from '@tuckloft/core/contract/models/space';
import type { ContentSource } from '@tuckloft/core/gateway/content-gateway';
import { createNodeContentSource } from '@tuckloft/core/gateway/node-content-source';
import { createVerifiedSource } from '@tuckloft/core/gateway/verified-source';
import { MAX_PAGE_SIZE } from '@tuckloft/core/rules/limits';
import { getBaseName, joinPath } from '@tuckloft/core/rules/paths';
import pLimit from 'p-limit';
import { getSpaceLabel } from '../spaces/space-selection';
import type { ActionOutcome, BrowserSource } from './browser/browser-source';
import type { FilePlatform } from './file-platform';
import type { PickedFile } from './picked-items';

const ACTION_CONCURRENCY = 8;
const FIRST_PAGE_SIZE = 100;

type SourceSpace = Pick<Space, 'id' | 'nodeId' | 'kind' | 'access'>;

/** Prefix of every query that a change in the space makes stale. */
export function getSpaceQueryKey(spaceId: string) {
  return ['space-files', spaceId] as const;
}

export function openFileContent(account: Account, file: FileEntry): ContentSource {
  const source = createNodeContentSource(account.getSpaceConnection(file.spaceId), file);
  return createVerifiedSource(source, file.contentHash, account);
}

/** Attempts every file, and then rejects with the first failure, if any. */
export async function runFileOperations(
  account: Account,
  files: FileEntry[],
  createOperation: (file: FileEntry) => FileOperation,
): Promise<ActionOutcome> {
  const limit = pLimit(ACTION_CONCURRENCY);
  const results = await Promise.allSettled(
    files.map((file) => {
      const action = { spaceId: file.spaceId, name: file.name, operation: createOperation(file) };
      return limit(() => account.transfers.runFileAction(action));
    }),
  );
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures[0]) {
    const { code, message } = toErrorBody(failures[0].reason);
    const prefix = files.length > 1 ? `${failures.length} of ${files.length} items failed. ` : '';
    throw new TuckloftError(code, prefix + message, { cause: failures[0].reason });
  }
  const isQueued = results.some((result) => 'value' in result && result.value.state === 'queued');
  return isQueued ? 'queued' : 'done';
}

export function restoreFiles(account: Account, files: FileEntry[]): Promise<ActionOutcome> {
  return runFileOperations(account, files, ({ id }) => ({ type: 'restore', fileId: id }));
}

function createWriteMethods(
  account: Account,
  { localFiles }: FilePlatform,
  spaceId: string,
): Partial<BrowserSource<FileEntry>> {
  async function uploadFiles(files: PickedFile[], parentPath: string): Promise<ActionOutcome> {
    const uploads = files.map(({ relativePath, mimeType, ...content }) => ({
      path: joinPath(parentPath, relativePath),
      mimeType,
      content,
    }));
    try {
      await account.transfers.enqueueUploads(spaceId, uploads);
    } catch (error) {
      await Promise.all(files.map(({ localUri }) => localFiles.releaseSource(localUri)));
      throw error;
    }
    return 'queued';
  }

  return {
    uploadFiles,
    async createFolder(path) {
      const { state } = await account.transfers.runFileAction({
        spaceId,
        name: getBaseName(path),
        operation: { type: 'createFolder', spaceId, path },
      });
      return state;
    },
    renameEntry: (file, name) =>
      runFileOperations(account, [file], ({ id }) => ({ type: 'move', fileId: id, name })),
    moveEntries: (files, destination) =>
      runFileOperations(account, files, ({ id }) => ({
        type: 'move',
        fileId: id,
        spaceId: destination.spaceId,
        parentPath: destination.path,
      })),
    deleteEntries: (files) =>
      runFileOperations(account, files, ({ id, version }) => ({
        type: 'delete',
        fileId: id,
        baseVersion: version,
      })),
    restoreEntries: (files) => restoreFiles(account, files),
  };
}

/** A space as a `BrowserSource`. A read-only space has no method that would change it. */
export function createSpaceSource(
  account: Account,
  platform: FilePlatform,
  space: SourceSpace,
): BrowserSource<FileEntry> {
  return {
    queryKey: getSpaceQueryKey(space.id),
    title: getSpaceLabel(space),
    nodeId: space.nodeId,
    spaceId: space.id,
    capabilities: { canQuery: true, hasTrash: true },
    // A small first page appears sooner, and large later pages keep ahead of fast scrolling.
    listEntries: (query) =>
      account.files.listFiles(space.id, {
        ...query,
        limit: query.cursor ? MAX_PAGE_SIZE : FIRST_PAGE_SIZE,
      }),
    getSpaceFile: (file) => file,
    openContent: (file) => openFileContent(account, file),
    async queueDownloads(files) {
      await account.transfers.enqueueDownloads(files);
    },
    copyEntries: (files, { spaceId, path }) =>
      runFileOperations(account, files, ({ id }) => ({
        type: 'copy',
        fileId: id,
        spaceId,
        parentPath: path,
      })),
    async sendEntries(files, { spaceId, path }) {
      await account.transfers.enqueueSends(files, { spaceId, parentPath: path });
      return 'queued';
    },
    ...(space.access === 'readwrite' && createWriteMethods(account, platform, space.id)),
  };
}
