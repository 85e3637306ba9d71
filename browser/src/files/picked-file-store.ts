import type { PickedFile } from '@tuckloft/app/src/features/files/picked-items';
import { createBatcher } from '@tuckloft/core/async/batcher';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { LocalFiles } from '@tuckloft/core/ports/local-files';
import type { Logger } from '@tuckloft/core/ports/logger';
import { createStore, delMany, get, setMany } from 'idb-keyval';
import pLimit from 'p-limit';
import { createBrowserFileSource } from './file-source';

export interface PickedFileStore extends Pick<LocalFiles, 'openSource' | 'releaseSource'> {
  retainFile(file: File, relativePath: string): PickedFile;
}

type StoreEntry = [localUri: string, file: File];

const SAVE_BATCH_COUNT = 200;
const SAVE_BATCH_BYTES = 32 * 1024 * 1024;

/**
 * A page loses its picked files on reload, so each is copied to IndexedDB in the background.
 * Uploads start from the original at once. A file that does not fit lasts as long as the tab.
 */
export function createPickedFileStore(logger: Logger): PickedFileStore {
  const savedFiles = createStore('tuckloft-picked-files', 'files');
  const unsavedFiles = new Map<string, File>();
  const urisToSave: string[] = [];
  const runExclusive = pLimit(1);
  const deleteSavedFile = createBatcher(Infinity, async (_groupKey, localUris: string[]) => {
    await runExclusive(() => delMany(localUris, savedFiles));
    return localUris;
  });

  /** Takes the last files first, because the first ones may be uploaded before their turn. */
  function takeSaveBatch(): StoreEntry[] {
    const entries: StoreEntry[] = [];
    let sizeBytes = 0;
    for (const localUri of urisToSave.slice(-SAVE_BATCH_COUNT).reverse()) {
      const file = unsavedFiles.get(localUri);
      sizeBytes += file?.size ?? 0;
      if (sizeBytes > SAVE_BATCH_BYTES && entries.length > 0) break;
      urisToSave.pop();
      if (file) entries.push([localUri, file]);
    }
    return entries;
  }

  async function saveFiles(entries: StoreEntry[]): Promise<void> {
    const sizeBytes = entries.reduce((sum, [, file]) => sum + file.size, 0);
    try {
      // Leaves half of the origin's free quota to the queue and the file index.
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      if (usage + sizeBytes > quota / 2) return;
      await setMany(entries, savedFiles);
      for (const [localUri] of entries) unsavedFiles.delete(localUri);
    } catch (err) {
      // One unreadable file fails the whole transaction.
      if (entries.length > 1) for (const entry of entries) await saveFiles([entry]);
      else logger.warn({ err, sizeBytes }, 'picked file will not survive a reload');
    }
  }

  function saveNextBatch(): Promise<void> {
    const entries = takeSaveBatch();
    if (urisToSave.length > 0) void runExclusive(saveNextBatch);
    return saveFiles(entries);
  }

  return {
    retainFile(file, relativePath) {
      const localUri = `picked:${crypto.randomUUID()}`;
      unsavedFiles.set(localUri, file);
      if (urisToSave.push(localUri) === 1) void runExclusive(saveNextBatch);
      return { localUri, relativePath, sizeBytes: file.size, mimeType: file.type || undefined };
    },
    async openSource(localUri) {
      const file = unsavedFiles.get(localUri) ?? (await get<File>(localUri, savedFiles));
      if (!file) {
        throw new TuckloftError('file_unreadable', 'The page was reloaded. Choose the file again');
      }
      return createBrowserFileSource(file);
    },
    async releaseSource(localUri) {
      unsavedFiles.delete(localUri);
      await deleteSavedFile('', localUri);
    },
  };
}
