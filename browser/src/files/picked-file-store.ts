import type { PickedFile } from '@tuckloft/app/src/features/files/picked-items';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { LocalFiles } from '@tuckloft/core/ports/local-files';
import type { Logger } from '@tuckloft/core/ports/logger';
import { createStore, del, get, set } from 'idb-keyval';
import { createBrowserFileSource } from './file-source';

export interface PickedFileStore extends Pick<LocalFiles, 'openSource' | 'releaseSource'> {
  retainFile(file: File, relativePath: string): PickedFile;
}

/**
 * A page loses its picked files on reload, so each is copied to IndexedDB in the background.
 * Uploads start from the original at once. A file that does not fit lasts as long as the tab.
 */
export function createPickedFileStore(logger: Logger): PickedFileStore {
  const savedFiles = createStore('tuckloft-picked-files', 'files');
  const unsavedFiles = new Map<string, File>();
  let lastSave = Promise.resolve();

  async function saveFile(localUri: string) {
    const file = unsavedFiles.get(localUri);
    if (!file) return;
    try {
      // Leaves half of the origin's free quota to the queue and the file index.
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      if (usage + file.size > quota / 2 || !unsavedFiles.has(localUri)) return;
      await set(localUri, file, savedFiles);
      unsavedFiles.delete(localUri);
    } catch (err) {
      logger.warn({ err, sizeBytes: file.size }, 'picked file will not survive a reload');
    }
  }

  return {
    retainFile(file, relativePath) {
      const localUri = `picked:${crypto.randomUUID()}`;
      unsavedFiles.set(localUri, file);
      lastSave = lastSave.then(() => saveFile(localUri));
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
      await del(localUri, savedFiles);
    },
  };
}
