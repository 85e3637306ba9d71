import type { PickedFile } from '@tuckloft/app/src/features/files/picked-items';
import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSource, LocalFiles } from '@tuckloft/core/ports/local-files';
import type { Logger } from '@tuckloft/core/ports/logger';
import { SMALL_FILE_BYTES } from '@tuckloft/core/rules/limits';
import { createStore } from 'idb-keyval';
import { createTaskQueue } from '../task-queue';
import { createCopyStore } from './copy-store';
import { createFilePacks, FILES_PER_PACK, isPackedUri } from './file-packs';
import { createBrowserFileSource } from './file-source';

export interface ChosenFile {
  file: File;
  relativePath: string;
}

export interface PickedFileStore extends Pick<LocalFiles, 'openSource' | 'releaseSource'> {
  retainFiles(chosenFiles: ChosenFile[]): Promise<PickedFile[]>;
  releaseAllSources(): Promise<void>;
}

/**
 * A page loses its picked files on reload, so they are copied to IndexedDB in the background.
 * Uploads start from the originals at once.
 */
export function createPickedFileStore(logger: Logger): PickedFileStore {
  const savedFiles = createStore('tuckloft-picked-files', 'files');
  const copies = createCopyStore(savedFiles, logger);
  const packs = createFilePacks(copies, savedFiles);
  const deferTask = createTaskQueue();

  function retainSingleFile(file: File): string {
    const localUri = `picked:${crypto.randomUUID()}`;
    copies.add(localUri, { sizeBytes: file.size, load: async () => file });
    return localUri;
  }

  function retainBatch(batch: ChosenFile[]): PickedFile[] {
    const smallFiles = batch.map(({ file }) => file).filter(({ size }) => size <= SMALL_FILE_BYTES);
    const packedUris = smallFiles.length > 1 ? packs.addPack(smallFiles) : [];
    return batch.map(({ file, relativePath }) => ({
      localUri: packedUris[smallFiles.indexOf(file)] ?? retainSingleFile(file),
      relativePath,
      sizeBytes: file.size,
      mimeType: file.type || undefined,
    }));
  }

  async function findSource(localUri: string): Promise<FileSource | undefined> {
    if (isPackedUri(localUri)) return packs.findSource(localUri);
    const file = await copies.load<File>(localUri);
    return file && createBrowserFileSource(file);
  }

  return {
    async retainFiles(chosenFiles) {
      const batches = splitIntoBatches(chosenFiles, FILES_PER_PACK);
      // The first use of `size` blocks the page until another process answers, which is slower
      // while that process copies files. So every size is taken first, with pauses for the screen.
      for (const batch of batches) {
        for (const { file } of batch) void file.size;
        await new Promise<void>(deferTask);
      }
      return batches.flatMap(retainBatch);
    },
    async openSource(localUri) {
      const source = await findSource(localUri);
      if (source) return source;
      throw new TuckloftError('file_unreadable', 'The page was reloaded. Choose the file again');
    },
    releaseSource: (localUri) =>
      isPackedUri(localUri) ? packs.releaseSource(localUri) : copies.remove(localUri),
    releaseAllSources() {
      packs.forgetPacks();
      return copies.removeAll();
    },
  };
}
