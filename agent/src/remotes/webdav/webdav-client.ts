import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import type {
  RemoteClient,
  RemoteDirectoryEntry,
  RemoteStorage,
} from '@tuckloft/vault/remotes/remote-connector';
import { AuthType, createClient, type FileStat, type WebDAVClient } from 'webdav';
import {
  assertRangeApplied,
  createRangeHeaders,
  createTargetHttpClient,
  encodeUrlPath,
  formatBasicAuthorization,
  hasAuthChallenge,
  toStatusError,
} from '../http-client';
import type { TargetDialer } from '../target-dialer';

type CallServer = <Result>(operation: (client: WebDAVClient) => Promise<Result>) => Promise<Result>;

export function createWebdavClient(target: RemoteTarget, dialer: TargetDialer): RemoteClient {
  const { origin, agent, sendRequest } = createTargetHttpClient(target, dialer);
  const rootTarget = encodeUrlPath(posix.join('/', target.path, '/'));
  let client = createAuthenticatedClient(false);

  function createAuthenticatedClient(usesDigest: boolean): WebDAVClient {
    const url = origin + rootTarget;
    const agents = { httpAgent: agent, httpsAgent: agent };
    const { username, secret: password } = target;
    if (!username) return createClient(url, agents);
    if (usesDigest) {
      return createClient(url, { ...agents, authType: AuthType.Digest, username, password });
    }
    // The library's own Basic encoder rejects passwords outside Latin-1.
    const headers = { Authorization: formatBasicAuthorization(username, password) };
    return createClient(url, { ...agents, headers });
  }

  /** Sends no credentials, so that a Digest server never sees the password. */
  async function requestChallenge(signal?: AbortSignal) {
    const request = { method: 'PROPFIND', target: rootTarget, headers: { depth: '0' }, signal };
    return (await sendRequest(request)).resume();
  }

  const callServer: CallServer = async (operation) => {
    try {
      return await operation(client);
    } catch (error) {
      if (error instanceof Error && 'status' in error) throw toStatusError(Number(error.status));
      // The library keeps only the code of the dialer's error. A direct request throws all of it.
      if (error instanceof Error && 'code' in error && String(error.code).startsWith('remote_')) {
        await requestChallenge();
      }
      throw error;
    }
  };

  return {
    storage: createWebdavStorage(callServer),
    async verifyConnection(signal) {
      const response = await requestChallenge(signal);
      if (![207, 401, 403, 404].includes(response.statusCode ?? 0)) {
        throw new TuckloftError('remote_failed', 'There is no WebDAV folder at that address');
      }
      client = createAuthenticatedClient(hasAuthChallenge(response, 'Digest'));
      await callServer((server) => server.stat('/', { signal }));
    },
    close: dialer.close,
  };
}

function createWebdavStorage(callServer: CallServer): RemoteStorage {
  return {
    capabilities: { canRenameFolders: true, hasAtomicWrites: false },

    async listDirectory(path, signal) {
      const stats = await callServer((server) => server.getDirectoryContents(path, { signal }));
      return stats.map(toDirectoryEntry);
    },

    async statPath(path, signal) {
      try {
        const result = await callServer((server) => server.stat(path, { signal }));
        return toDirectoryEntry('data' in result ? result.data : result);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) return null;
        throw error;
      }
    },

    // `createReadStream` and `createWriteStream` drop errors that occur in the middle of a body.
    async *readFile(path, range, signal) {
      const headers = { ...createRangeHeaders(range), 'accept-encoding': 'identity' };
      const response = await callServer((server) =>
        server.customRequest(path, { method: 'GET', headers, signal }),
      );
      assertRangeApplied(range, response.headers.get('content-range'));
      if ('body' in response && response.body instanceof Readable) yield* response.body;
    },

    async writeFile(path, content, sizeBytes, signal) {
      const data = Readable.from(content, { objectMode: false });
      const headers = { 'Content-Length': String(sizeBytes) };
      const response = await callServer((server) =>
        server.customRequest(path, { method: 'PUT', headers, data, signal }),
      );
      await response.text();
    },

    createDirectory: (path, signal) =>
      callServer((server) => server.createDirectory(path, { signal })),

    renamePath: (path, newPath, isFolder, signal) =>
      callServer((server) =>
        server.moveFile(toResourcePath(path, isFolder), toResourcePath(newPath, isFolder), {
          overwrite: false,
          signal,
        }),
      ),

    deletePath: (path, isFolder, signal) =>
      callServer((server) => server.deleteFile(toResourcePath(path, isFolder), { signal })),
  };
}

/** nginx refuses to move or delete a collection whose path lacks the trailing slash. */
function toResourcePath(path: string, isFolder: boolean): string {
  return isFolder ? `${path}/` : path;
}

function toDirectoryEntry({ basename, type, size, lastmod }: FileStat): RemoteDirectoryEntry {
  return {
    name: basename,
    isFolder: type === 'directory',
    sizeBytes: size,
    modifiedAtMs: Date.parse(lastmod),
  };
}
