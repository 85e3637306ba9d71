import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Account } from '@tuckloft/core/client/account';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import { iterateFiles } from '@tuckloft/core/file-index/file-pages';
import { normalizePath } from '@tuckloft/core/rules/paths';
import { runWithRetries } from '@tuckloft/core/transfers/retries';
import { createFileSource } from '../cli/local/file-source';

const FOLDER_CACHE_LIFETIME_MS = 1_000;

export interface RemoteDriveParts {
  account: Account;
  spaceId: string;
  /** The folder of the space that is the root of the drive. */
  rootPath: string;
  /** Holds each request body until it is stored, which gives the upload its size and its retries. */
  spoolDirectory: string;
}

export type RemoteDrive = ReturnType<typeof createRemoteDrive>;

/** A folder of a space, read and written over the link. Each `path` is relative to that folder. */
export function createRemoteDrive({
  account,
  spaceId,
  rootPath,
  spoolDirectory,
}: RemoteDriveParts) {
  const getConnection = () => account.getSpaceConnection(spaceId);
  const toSpacePath = (path: string) => normalizePath(rootPath + path);

  // Every request looks up all its ancestors, and so would cost one link request per level.
  const folderCache = new Map<string, FileEntry>();
  let cacheStartedAtMs = 0;
  let operationCount = 0;

  async function runOperation(operation: FileOperation): Promise<FileEntry> {
    try {
      return (
        await getConnection().call('POST /operations', { operationId: randomUUID(), operation })
      ).file;
    } finally {
      operationCount += 1;
      folderCache.clear();
    }
  }

  async function findEntry(path: string): Promise<FileEntry | null> {
    if (account.clock.now() - cacheStartedAtMs > FOLDER_CACHE_LIFETIME_MS) {
      cacheStartedAtMs = account.clock.now();
      folderCache.clear();
    }
    const cachedFolder = folderCache.get(path);
    if (cachedFolder) return cachedFolder;
    const initialOperationCount = operationCount;
    const { file } = await getConnection().call('GET /spaces/:id/entry', {
      id: spaceId,
      path: toSpacePath(path),
    });
    if (file?.isFolder && operationCount === initialOperationCount) folderCache.set(path, file);
    return file;
  }

  return {
    toSpacePath,
    runOperation,
    findEntry,
    createFolder: (path: string) =>
      runOperation({ type: 'createFolder', spaceId, path: toSpacePath(path) }),

    iterateChildren: (path: string) =>
      iterateFiles(
        (query) => getConnection().call('GET /spaces/:id/files', { ...query, id: spaceId }),
        {
          path: toSpacePath(path),
        },
      ),

    async readContent(
      { id, version }: FileEntry,
      range?: { offset: number; length: number },
    ): Promise<Readable> {
      const controller = new AbortController();
      const { body } = await getConnection().openStream(
        'GET /files/:id/content',
        { id, version, ...range },
        { signal: controller.signal },
      );
      return Readable.from(body, { objectMode: false }).once('close', () => controller.abort());
    },

    /** With `replacedFile`, the content becomes its next version. */
    async writeContent(
      path: string,
      content: Readable,
      replacedFile: FileEntry | null,
    ): Promise<FileEntry> {
      const resumeKey = randomUUID();
      const spoolPath = join(spoolDirectory, resumeKey);
      const upload = {
        spaceId,
        path: toSpacePath(path),
        source: createFileSource(spoolPath),
        resumeKey,
        base: replacedFile ? { fileId: replacedFile.id, version: replacedFile.version } : undefined,
      };
      try {
        await pipeline(content, createWriteStream(spoolPath));
        const { file } = await runWithRetries(
          (resetRetries) => account.uploader.uploadFile(upload, { onProgress: resetRetries }),
          // The WebDAV client is waiting, so an offline node is reported at once.
          {
            clock: account.clock,
            shouldRetry: (error) => hasErrorCode(error, 'connection_lost', 'hash_mismatch'),
          },
        );
        return file;
      } finally {
        await rm(spoolPath, { force: true });
      }
    },

    getUsage() {
      const { usedBytes, quotaBytes, capacityBytes } = account.nodes.getSpace(spaceId).node;
      return { usedBytes, availableBytes: Math.max((quotaBytes ?? capacityBytes) - usedBytes, 0) };
    },
  };
}
