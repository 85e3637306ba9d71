import type { FileEntry } from '../contract/models/file-entry';
import type { NodeConnection } from '../link/node-connection';
import type { ContentSource } from './content-gateway';

type VersionedFile = Pick<FileEntry, 'id' | 'name' | 'mimeType' | 'sizeBytes' | 'version'>;

/** Reads `file.version` in every request, so that ranges never mix two versions. */
export function createNodeContentSource(
  connection: NodeConnection,
  file: VersionedFile,
): ContentSource {
  return {
    name: file.name,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    async *readRange(range, signal) {
      const input = { id: file.id, version: file.version, ...range };
      const { body } = await connection.openStream('GET /files/:id/content', input, { signal });
      yield* body;
    },
  };
}
