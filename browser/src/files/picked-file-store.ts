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

const SAVE_BATCH_COUNT = 200;
const SAVE_BATCH_BYTES = 32 * 1024 * 1024;

/**
 * A page loses its picked files on reload, so each is copied to IndexedDB in the background.
 * Uploads start from the original at once. A file that does not fit lasts as long as the tab.
 */
export function createPickedFileStore(logger: Logger): PickedFileStore {
  const savedFiles = createStore('tuckloft-picked-files', 'files');
  const pickedFiles = new Map<string, File>();
  const urisToSave: string[] = [];
  const runExclusive = pLimit(1);
  const deleteSavedFile = createBatcher(Infinity, async (_groupKey, localUris: string[]) => {
    await runExclusive(() => delMany(localUris, savedFiles));
    return localUris;
  });

  /** Takes the last files first, because the first ones may be uploaded before their turn. */
  function takeSaveBatch() {
    const entries: [string, File][] = [];
    let sizeBytes = 0;
    while (entries.length < SAVE_BATCH_COUNT && sizeBytes < SAVE_BATCH_BYTES) {
      const localUri = urisToSave.pop();
      if (!localUri) break;
      const file = pickedFiles.get(localUri);
      if (!file) continue;
      entries.push([localUri, file]);
      sizeBytes += file.size;
    }
    return { entries, sizeBytes };
  }

  async function saveNextBatch(): Promise<void> {
    const { entries, sizeBytes } = takeSaveBatch();
    if (urisToSave.length > 0) void runExclusive(saveNextBatch);
    try {
      // Leaves half of the origin's free quota to the queue and the file index.
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      if (usage + sizeBytes <= quota / 2) await setMany(entries, savedFiles);
    } catch (err) {
      logger.warn({ err, sizeBytes }, 'picked files will not survive a reload');
    }
  }

  return {
    retainFile(file, relativePath) {
      const localUri = `picked:${crypto.randomUUID()}`;
      pickedFiles.set(localUri, file);
      if (urisToSave.push(localUri) === 1) void runExclusive(saveNextBatch);
      return { localUri, relativePath, sizeBytes: file.size, mimeType: file.type || undefined };
    },
    async openSource(localUri) {
      const file = pickedFiles.get(localUri) ?? (await get<File>(localUri, savedFiles));
      if (!file) {
        throw new TuckloftError('file_unreadable', 'The page was reloaded. Choose the file again');
      }
      return createBrowserFileSource(file);
    },
    async releaseSource(localUri) {
      pickedFiles.delete(localUri);
      await deleteSavedFile('', localUri);
    },
  };
}
