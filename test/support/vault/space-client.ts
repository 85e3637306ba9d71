import { createHash, randomUUID } from 'node:crypto';
import type { EndpointInput } from '@tuckloft/core/contract/endpoint';
import { fromErrorBody } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import type { NodeRoutes } from '@tuckloft/core/contract/node-routes';
import {
  uploadProgressSchema,
  type UploadProgress,
  type UploadRequestInput,
} from '@tuckloft/core/contract/node/upload-routes';
import type { NodeConnection } from '@tuckloft/core/link/node-connection';
import { MAX_PAGE_SIZE } from '@tuckloft/core/rules/limits';
import { collectBytes, streamBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { decodeJsonLines } from '@tuckloft/core/streams/json-lines';

type Content = string | Uint8Array;
type ContentRange = Omit<EndpointInput<NodeRoutes['GET /files/:id/content']>, 'id'>;

export const UPLOAD_MODIFIED_AT = '2026-06-01T12:00:00.000Z';

export function hashContent(content: Content): string {
  return createHash('sha256').update(content).digest('hex');
}

export function createUploadRequest(
  path: string,
  sizeBytes: number,
  fields?: Partial<UploadRequestInput>,
): UploadRequestInput {
  return { uploadId: randomUUID(), path, sizeBytes, modifiedAt: UPLOAD_MODIFIED_AT, ...fields };
}

/** The request body of an upload: the content from `offset`, then the trailer. */
export function createUploadBody(content: Content, offset = 0): ByteStream {
  return streamBytes(
    Buffer.concat([Buffer.from(content).subarray(offset), Buffer.from(hashContent(content))]),
  );
}

/** Speaks a node's routes for one space, without the retries and batching of the app's client. */
export function createSpaceClient(connection: NodeConnection, spaceId: string) {
  async function admitUpload(request: UploadRequestInput) {
    const { results } = await connection.call('POST /spaces/:id/uploads', {
      id: spaceId,
      uploads: [request],
    });
    const [admission] = results;
    if (!admission) throw new Error('the admission has no result');
    if (admission.state === 'failed') throw fromErrorBody(admission.error);
    return admission;
  }

  async function sendBody(
    uploadId: string,
    body: ByteStream,
    offset = 0,
  ): Promise<UploadProgress[]> {
    const response = await connection.openStream(
      'PUT /uploads/:id',
      { id: uploadId, offset },
      { body },
    );
    const lines: UploadProgress[] = [];
    for await (const line of decodeJsonLines(response.body, uploadProgressSchema)) lines.push(line);
    return lines;
  }

  async function uploadFile(
    path: string,
    content: Content,
    fields?: Partial<UploadRequestInput>,
  ): Promise<FileEntry> {
    const request = createUploadRequest(path, Buffer.byteLength(content), fields);
    const admission = await admitUpload(request);
    if (admission.state === 'stored') return admission.file;
    if (admission.state === 'hashRequired')
      return uploadFile(path, content, { ...request, contentHash: hashContent(content) });
    const lastLine = (
      await sendBody(
        request.uploadId,
        createUploadBody(content, admission.offset),
        admission.offset,
      )
    ).at(-1);
    if (lastLine?.state === 'failed') throw fromErrorBody(lastLine.error);
    if (lastLine?.state !== 'stored')
      throw new Error(`the upload of ${path} ended without a result`);
    return lastLine.file;
  }

  async function readBytes(fileId: string, range?: ContentRange): Promise<Buffer> {
    const { body } = await connection.openStream('GET /files/:id/content', {
      id: fileId,
      ...range,
    });
    return Buffer.from(await collectBytes(body, Infinity));
  }

  async function listFiles(): Promise<FileEntry[]> {
    const { files } = await connection.call('GET /spaces/:id/files', {
      id: spaceId,
      recursive: true,
      limit: MAX_PAGE_SIZE,
    });
    return files.sort((left, right) => (left.path < right.path ? -1 : 1));
  }

  async function runOperation(operation: FileOperation, operationId: string = randomUUID()) {
    return (await connection.call('POST /operations', { operationId, operation })).file;
  }

  return {
    connection,
    spaceId,
    admitUpload,
    sendBody,
    uploadFile,
    readBytes,
    listFiles,
    runOperation,
    editFile: (file: FileEntry, content: Content) =>
      uploadFile(file.path, content, { base: { fileId: file.id, version: file.version } }),
    readText: async (fileId: string, range?: ContentRange) =>
      (await readBytes(fileId, range)).toString(),
    listPaths: async () => (await listFiles()).map(({ path }) => path),
    createFolder: (path: string) => runOperation({ type: 'createFolder', spaceId, path }),
    deleteFile: (fileId: string) => runOperation({ type: 'delete', fileId }),
    async getFile(path: string): Promise<FileEntry> {
      const { file } = await connection.call('GET /spaces/:id/entry', { id: spaceId, path });
      if (!file) throw new Error(`no entry at ${path}`);
      return file;
    },
    listTrash: async () => (await connection.call('GET /spaces/:id/trash', { id: spaceId })).items,
    emptyTrash: (options?: { fileIds?: string[]; includeVersions?: boolean }) =>
      connection.call('DELETE /spaces/:id/trash', { id: spaceId, ...options }),
    listVersions: async (fileId: string) =>
      (await connection.call('GET /files/:id/versions', { id: fileId })).versions,
    async lookUpContent(content: Content, check: 'stat' | 'read' = 'read') {
      const { results } = await connection.call('POST /spaces/:id/hashes', {
        id: spaceId,
        contentHashes: [hashContent(content)],
        check,
      });
      return results[0]?.state;
    },
  };
}

export type SpaceClient = ReturnType<typeof createSpaceClient>;
