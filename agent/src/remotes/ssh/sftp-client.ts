import { posix } from 'node:path';
import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import type {
  RemoteClient,
  RemoteStat,
  RemoteStorage,
} from '@tuckloft/vault/remotes/remote-connector';
import type { FileEntryWithStats, Stats } from 'ssh2';
import { shareResource } from '../shared-resource';
import type { TargetDialer } from '../target-dialer';
import { openSftpSession, type SendSftpRequest } from './sftp-session';
import { readSftpFile, writeSftpFile } from './sftp-transfers';
import { openSshConnection } from './ssh-connection';

export function createSftpClient(target: RemoteTarget, dialer: TargetDialer): RemoteClient {
  const getSession = shareResource(async (handleClose) => {
    const connection = await openSshConnection(target, dialer);
    return openSftpSession(connection.on('close', handleClose));
  });
  // Servers resolve relative paths against the user's home directory, and do not expand `~`.
  const storage = createSftpStorage(getSession, target.path.replace(/^~(\/|$)/, ''));

  return {
    storage,
    async verifyConnection(signal) {
      const root = await storage.statPath('/', signal);
      if (!root?.isFolder) throw new TuckloftError('not_found');
    },
    close: dialer.close,
  };
}

function createSftpStorage(
  getSession: () => Promise<SendSftpRequest>,
  rootPath: string,
): RemoteStorage {
  const resolvePath = (path: string) => posix.join(rootPath, `.${path}`);
  const sendRequest: SendSftpRequest = async (startRequest) => (await getSession())(startRequest);

  function readDirectory(serverPath: string) {
    return sendRequest<FileEntryWithStats[]>((sftp, callback) =>
      sftp.readdir(serverPath, callback),
    );
  }

  function statLink(serverPath: string) {
    return sendRequest<Stats>((sftp, callback) => sftp.lstat(serverPath, callback));
  }

  /** A link whose target cannot be read counts as a file, so that it can still be deleted. */
  async function followLink(serverPath: string, linkStats: Stats): Promise<RemoteStat> {
    if (!linkStats.isSymbolicLink()) return toRemoteStat(linkStats);
    const targetStats = sendRequest<Stats>((sftp, callback) => sftp.stat(serverPath, callback));
    return toRemoteStat(await targetStats.catch(() => linkStats));
  }

  /** `stats` describe a symbolic link itself, so the link is deleted and its target is kept. */
  async function deleteTree(serverPath: string, stats: Stats, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    if (!stats.isDirectory())
      return sendRequest((sftp, callback) => sftp.unlink(serverPath, callback));
    for (const { filename, attrs } of await readDirectory(serverPath)) {
      await deleteTree(posix.join(serverPath, filename), attrs, signal);
    }
    await sendRequest((sftp, callback) => sftp.rmdir(serverPath, callback));
  }

  return {
    capabilities: { canRenameFolders: true, hasAtomicWrites: false },

    async listDirectory(path) {
      const serverPath = resolvePath(path);
      const entries = await readDirectory(serverPath);
      return Promise.all(
        entries.map(async ({ filename, attrs }) => ({
          name: filename,
          ...(await followLink(posix.join(serverPath, filename), attrs)),
        })),
      );
    },

    async statPath(path) {
      const serverPath = resolvePath(path);
      try {
        return await followLink(serverPath, await statLink(serverPath));
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) return null;
        throw error;
      }
    },

    async *readFile(path, range) {
      yield* readSftpFile(await getSession(), resolvePath(path), range);
    },

    writeFile: async (path, content) =>
      writeSftpFile(await getSession(), resolvePath(path), content),

    createDirectory: (path) =>
      sendRequest((sftp, callback) => sftp.mkdir(resolvePath(path), callback)),

    renamePath: (path, newPath) =>
      sendRequest((sftp, callback) =>
        sftp.rename(resolvePath(path), resolvePath(newPath), callback),
      ),

    async deletePath(path, _isFolder, signal) {
      const serverPath = resolvePath(path);
      await deleteTree(serverPath, await statLink(serverPath), signal);
    },
  };
}

function toRemoteStat(stats: Stats): RemoteStat {
  return { isFolder: stats.isDirectory(), sizeBytes: stats.size, modifiedAtMs: stats.mtime * 1000 };
}
