import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import type { BackupDirectories } from '@tuckloft/core/ports/backup-directories';
import type { BackupSource, SourceAsset } from '@tuckloft/core/ports/backup-source';
import { sleep, systemClock } from '@tuckloft/core/ports/clock';
import { getCategory } from '@tuckloft/core/rules/categories';
import { Directory, File } from 'expo-file-system';
import { getDirectoryName, pickDirectory } from '../files/pick-directory';
import { createFilePart } from './file-part';
import { formatRevision, isLocationRedacted } from './location-access';

/** File properties are synchronous native calls, so a listing yields to the UI between pages. */
const PAGE_SIZE = 50;

async function isFileRedacted(name: string): Promise<boolean> {
  return ['image', 'video'].includes(getCategory(name)) && (await isLocationRedacted());
}

async function getFileRevision(file: File): Promise<string> {
  return formatRevision([file.size, file.lastModified], await isFileRedacted(file.name));
}

function createDirectorySource(uri: string): BackupSource {
  // Children of an Android `content:` directory cannot be addressed by path, only found by listing.
  const filesById = new Map<string, File>();

  async function* listDirectory(
    directory: Directory,
    idPrefix: string,
  ): AsyncIterable<SourceAsset[]> {
    const children = directory.list();
    for (const files of splitIntoBatches(
      children.filter((child) => child instanceof File),
      PAGE_SIZE,
    )) {
      const page: SourceAsset[] = [];
      for (const file of files) {
        const id = idPrefix + file.name;
        filesById.set(id, file);
        page.push({
          id,
          name: file.name,
          type: 'file',
          createdAtMs: file.lastModified,
          revision: await getFileRevision(file),
        });
      }
      yield page;
      await sleep(systemClock, 0);
    }
    for (const child of children.filter((child) => child instanceof Directory)) {
      yield* listDirectory(child, `${idPrefix}${child.name}/`);
    }
  }

  function getListedFile(assetId: string): File {
    const file = filesById.get(assetId);
    if (!file) throw new Error(`assetId ${assetId} has not been listed`);
    return file;
  }

  return {
    // iOS grants access to a picked directory only until the app exits.
    getPermission: async () => (new Directory(uri).exists ? 'granted' : 'undetermined'),
    requestPermission: async () => void (await pickDirectory()),
    listAssets: () => listDirectory(new Directory(uri), ''),
    async getRevision(assetId) {
      const file = filesById.get(assetId);
      return file?.exists ? getFileRevision(file) : null;
    },
    openAsset: async ({ id, name }) => ({
      parts: [createFilePart(name, getListedFile(id))],
      limitation: (await isFileRedacted(name)) ? 'locationRemoved' : null,
      close: async () => {},
    }),
    deleter: {
      effect: 'permanent',
      async deleteAssets(assetIds) {
        // Every deletion is attempted, also after one has been refused.
        await Promise.all(assetIds.map(async (assetId) => getListedFile(assetId).delete()));
      },
    },
  };
}

export function createPhoneDirectories(): BackupDirectories {
  return {
    async pickDirectory() {
      const directory = await pickDirectory();
      return directory && { uri: directory.uri, name: getDirectoryName(directory) };
    },
    openDirectory: createDirectorySource,
  };
}
