import { hasErrorCode, TuckloftError } from '../contract/errors';
import {
  importProgressSchema,
  remoteFileSchema,
  type ImportProgress,
  type RemoteFile,
} from '../contract/node/remote-routes';
import type { ContentSource } from '../gateway/content-gateway';
import type { FileSource } from '../ports/local-files';
import { getMimeType } from '../rules/categories';
import { getBaseName, getParentPath, joinPath, normalizeName, splitPath } from '../rules/paths';
import { sumSizeBytes } from '../rules/total-size';
import type { ByteStream } from '../streams/byte-stream';
import { decodeJsonLines } from '../streams/json-lines';
import type { RemoteSession } from './remote-app-service';

export interface RemoteUpload {
  /** The name, preceded by any directories to create: `Trip/Day 1/a.jpg`. */
  relativePath: string;
  source: FileSource;
}

export interface ProgressOptions {
  signal?: AbortSignal;
  onProgress?(progress: ImportProgress): void;
}

/** The files of a WebDAV, SFTP, SMB or S3 entry, reached through its node. */
export interface RemoteStorageClient {
  listFiles(path: string, signal?: AbortSignal): Promise<RemoteFile[]>;
  openContent(file: Pick<RemoteFile, 'path' | 'sizeBytes'>): ContentSource;
  uploadFiles(
    uploads: RemoteUpload[],
    parentPath: string,
    options?: ProgressOptions,
  ): Promise<void>;
  createDirectory(path: string): Promise<void>;
  renameFile(path: string, name: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  /** The node copies the file or directory, so no content passes through this device. */
  importFile(
    path: string,
    destination: { spaceId: string; parentPath: string },
    options?: ProgressOptions,
  ): Promise<void>;
}

export function createRemoteStorageClient({
  remoteApp,
  runRequest,
}: RemoteSession): RemoteStorageClient {
  const { id } = remoteApp;
  const describeNewPath = (path: string) => ({
    id,
    parentPath: getParentPath(path),
    name: getBaseName(path),
  });

  async function createDirectory(path: string) {
    await runRequest((node) => node.call('POST /remote/:id/folders', describeNewPath(path)));
  }

  /** Creates the directories of `relativePath` that `knownPaths` lacks. Returns the file's path. */
  async function prepareUploadPath(
    parentPath: string,
    relativePath: string,
    knownPaths: Set<string>,
  ) {
    let path = parentPath;
    for (const name of splitPath(relativePath)) {
      if (!knownPaths.has(path)) await createDirectory(path).catch(ignoreConflict);
      knownPaths.add(path);
      path = joinPath(path, normalizeName(name));
    }
    return path;
  }

  return {
    createDirectory,

    async listFiles(path, signal) {
      const { body } = await runRequest((node) =>
        node.openStream('GET /remote/:id/list', { id, path }, { signal }),
      );
      const files: RemoteFile[] = [];
      for await (const file of decodeJsonLines(body, remoteFileSchema)) files.push(file);
      return files;
    },

    openContent: ({ path, sizeBytes }) => ({
      name: getBaseName(path),
      mimeType: getMimeType(getBaseName(path)),
      sizeBytes,
      async *readRange(range, signal) {
        const { output, body } = await runRequest((node) =>
          node.openStream('GET /remote/:id/content', { id, path, ...range }, { signal }),
        );
        for await (const bytes of body) {
          // Leaving the loop closes the stream.
          if (output.file.sizeBytes !== sizeBytes) break;
          yield bytes;
        }
        if (output.file.sizeBytes !== sizeBytes) throw new TuckloftError('conflict');
      },
    }),

    async uploadFiles(uploads, parentPath, { signal, onProgress } = {}) {
      const files = await Promise.all(
        uploads.map(async (upload) => ({ ...upload, ...(await upload.source.stat()) })),
      );
      const totalBytes = sumSizeBytes(files);
      const knownPaths = new Set([parentPath]);
      let storedBytes = 0;

      async function* readWithProgress(source: FileSource): ByteStream {
        let doneBytes = storedBytes;
        for await (const bytes of source.read(0)) {
          doneBytes += bytes.byteLength;
          yield bytes;
          onProgress?.({ doneBytes, totalBytes });
        }
      }

      for (const { relativePath, source, sizeBytes } of files) {
        const path = await prepareUploadPath(parentPath, relativePath, knownPaths);
        const input = { ...describeNewPath(path), sizeBytes };
        await runRequest((node) =>
          node.call('POST /remote/:id/files', input, { body: readWithProgress(source), signal }),
        );
        storedBytes += sizeBytes;
      }
    },

    async renameFile(path, name) {
      await runRequest((node) => node.call('PATCH /remote/:id/files', { id, path, name }));
    },

    async deleteFile(path) {
      await runRequest((node) => node.call('DELETE /remote/:id/files', { id, path }));
    },

    async importFile(path, destination, { signal, onProgress } = {}) {
      const { body } = await runRequest((node) =>
        node.openStream('POST /remote/:id/import', { id, path, ...destination }, { signal }),
      );
      for await (const progress of decodeJsonLines(body, importProgressSchema))
        onProgress?.(progress);
    },
  };
}

/** An uploaded directory merges into an existing one of the same name. */
function ignoreConflict(error: unknown): void {
  if (!hasErrorCode(error, 'conflict')) throw error;
}
