import type { RemoteFile } from '@tuckloft/core/contract/node/remote-routes';
import type { LocalFiles } from '@tuckloft/core/ports/local-files';
import type { RemoteSession } from '@tuckloft/core/remote-apps/remote-app-service';
import { createRemoteStorageClient } from '@tuckloft/core/remote-apps/remote-storage-client';
import { getCategory, getMimeType } from '@tuckloft/core/rules/categories';
import { getBaseName } from '@tuckloft/core/rules/paths';
import type { BrowserEntry, BrowserSource } from '../../files/browser/browser-source';

export function createRemoteSource(session: RemoteSession, localFiles: LocalFiles): BrowserSource {
  const { remoteApp, capabilities } = session;
  const storage = createRemoteStorageClient(session);

  return {
    queryKey: ['remote-files', remoteApp],
    title: remoteApp.name,
    nodeId: remoteApp.nodeId,
    capabilities: { canQuery: false, hasTrash: false },
    openContent: storage.openContent,
    canRenameEntry: ({ isFolder }) => !isFolder || capabilities?.canRenameFolders === true,

    async listEntries({ path }, signal) {
      const files = await storage.listFiles(path, signal);
      return { files: files.map(toBrowserEntry), nextCursor: null };
    },

    async uploadFiles(files, parentPath, task) {
      try {
        const uploads = await Promise.all(
          files.map(async ({ localUri, relativePath }) => ({
            relativePath,
            source: await localFiles.openSource(localUri),
          })),
        );
        await storage.uploadFiles(uploads, parentPath, task);
        return 'done';
      } finally {
        await Promise.all(files.map(({ localUri }) => localFiles.releaseSource(localUri)));
      }
    },

    async createFolder(path) {
      await storage.createDirectory(path);
      return 'done';
    },

    async renameEntry({ path }, name) {
      await storage.renameFile(path, name);
      return 'done';
    },

    async deleteEntries(entries) {
      for (const { path } of entries) await storage.deleteFile(path);
      return 'done';
    },

    async copyEntries(entries, { spaceId, path: parentPath }, task) {
      for (const { path } of entries) await storage.importFile(path, { spaceId, parentPath }, task);
      return 'done';
    },
  };
}

function toBrowserEntry(file: RemoteFile): BrowserEntry {
  const name = getBaseName(file.path);
  const category = file.isFolder ? 'other' : getCategory(name);
  return { ...file, id: file.path, name, mimeType: getMimeType(name), category };
}
