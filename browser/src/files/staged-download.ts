import type { DownloadManager } from '@tuckloft/app/src/features/files/file-platform';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSink } from '@tuckloft/core/ports/local-files';
import { CHUNK_BYTES } from '@tuckloft/core/rules/limits';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { promisifyRequest, set, type UseStore } from 'idb-keyval';
import { readStream } from './read-stream';

interface StagedDownloadParts {
  /** Holds one `Blob` per part, keyed by `[transferId, offset]`. */
  partStore: UseStore;
  downloadManager: DownloadManager;
}

/** A partial download that survives a reload. `commit` passes it to the browser's download manager. */
export function createStagedDownload(
  { partStore, downloadManager }: StagedDownloadParts,
  transferId: string,
  name: string,
): FileSink {
  const keyRange = IDBKeyRange.bound([transferId, 0], [transferId, Infinity]);

  async function getStagedBlob(): Promise<Blob> {
    const parts = await partStore('readonly', (store) =>
      promisifyRequest<Blob[]>(store.getAll(keyRange)),
    );
    return new Blob(parts);
  }

  async function savePart(offset: number, part: Blob) {
    try {
      await set([transferId, offset], part, partStore);
    } catch (cause) {
      throw new TuckloftError('disk_full', 'This browser has no room for the download', { cause });
    }
  }

  async function discard() {
    await partStore('readwrite', (store) => promisifyRequest(store.delete(keyRange)));
  }

  async function truncate(sizeBytes: number) {
    const stagedBlob = await getStagedBlob();
    if (stagedBlob.size === sizeBytes) return;
    await discard();
    await savePart(0, stagedBlob.slice(0, sizeBytes));
  }

  async function write(offset: number, content: ByteStream) {
    await truncate(offset);
    let partOffset = offset;
    let endOffset = offset;
    let buffers: BlobPart[] = [];
    for await (const bytes of content) {
      buffers.push(bytes.slice());
      endOffset += bytes.byteLength;
      if (endOffset - partOffset < CHUNK_BYTES) continue;
      await savePart(partOffset, new Blob(buffers));
      partOffset = endOffset;
      buffers = [];
    }
    await savePart(partOffset, new Blob(buffers));
  }

  async function* read(): ByteStream {
    yield* readStream((await getStagedBlob()).stream());
  }

  const getSize = async () => (await getStagedBlob()).size;

  return {
    getSize,
    read,
    write,
    discard,
    async commit({ mimeType }) {
      const sizeBytes = await getSize();
      await downloadManager.saveContent({ name, mimeType, sizeBytes, readRange: read });
      await discard();
      // The browser does not tell a page where it saved a download.
      return '';
    },
  };
}
