/// <reference types="wicg-file-system-access" />
import type { BackupDirectories } from '@tuckloft/core/ports/backup-directories';
import type { BackupSource, SourceAsset } from '@tuckloft/core/ports/backup-source';
import { getBaseName, splitPath } from '@tuckloft/core/rules/paths';
import { createStore, entries, get, set, type UseStore } from 'idb-keyval';
import { createBrowserFileSource } from '../files/file-source';

const getFileRevision = (file: File) => `${file.size}:${file.lastModified}`;

/** Resolves to null when `operation` fails with the DOMException `name`. */
async function ignoreException<Result>(
  name: string,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === name) return null;
    throw error;
  }
}

async function* listDirectory(
  directory: FileSystemDirectoryHandle,
  idPrefix: string,
): AsyncIterable<SourceAsset[]> {
  const page: SourceAsset[] = [];
  for await (const child of directory.values()) {
    const id = idPrefix + child.name;
    if (child.kind === 'directory') {
      yield* listDirectory(child, `${id}/`);
    } else {
      const file = await child.getFile();
      page.push({
        id,
        name: file.name,
        type: 'file',
        createdAtMs: file.lastModified,
        revision: getFileRevision(file),
      });
    }
  }
  yield page;
}

function createDirectorySource(handleStore: UseStore, uri: string): BackupSource {
  const findRoot = () => get<FileSystemDirectoryHandle>(uri, handleStore);

  async function getRoot(): Promise<FileSystemDirectoryHandle> {
    const root = await findRoot();
    if (!root) throw new Error(`no directory handle is saved for uri ${uri}`);
    return root;
  }

  async function getFile(assetId: string): Promise<File> {
    let directory = await getRoot();
    for (const name of splitPath(assetId).slice(0, -1))
      directory = await directory.getDirectoryHandle(name);
    return (await directory.getFileHandle(getBaseName(assetId))).getFile();
  }

  return {
    getPermission: async () =>
      (await (await findRoot())?.queryPermission()) === 'granted' ? 'granted' : 'undetermined',
    requestPermission: async () => void (await (await getRoot()).requestPermission()),
    async *listAssets() {
      yield* listDirectory(await getRoot(), '');
    },
    async getRevision(assetId) {
      const file = await ignoreException('NotFoundError', getFile(assetId));
      return file && getFileRevision(file);
    },
    openAsset: async ({ id, name }) => ({
      parts: [{ name, source: createBrowserFileSource(await getFile(id)) }],
      limitation: null,
      close: async () => {},
    }),
    // A browser hides paths, so the picked folder could be the node's own storage: the only copy.
    deleter: null,
  };
}

/** Returns null in browsers that cannot keep access to a folder. */
export function createBrowserDirectories(): BackupDirectories | null {
  if (!('showDirectoryPicker' in window)) return null;
  const handleStore = createStore('backup-directories', 'handles');
  return {
    async pickDirectory() {
      const handle = await ignoreException('AbortError', window.showDirectoryPicker());
      if (!handle) return null;
      for (const [uri, savedHandle] of await entries<string, FileSystemDirectoryHandle>(
        handleStore,
      )) {
        if (await savedHandle.isSameEntry(handle)) return { uri, name: handle.name };
      }
      const uri = crypto.randomUUID();
      await set(uri, handle, handleStore);
      return { uri, name: handle.name };
    },
    openDirectory: (uri) => createDirectorySource(handleStore, uri),
  };
}
