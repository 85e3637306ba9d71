import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { splitPath } from '@tuckloft/core/rules/paths';
import type {
  RemoteClient,
  RemoteDirectoryEntry,
  RemoteStat,
  RemoteStorage,
} from '@tuckloft/vault/remotes/remote-connector';
import pLimit from 'p-limit';
import { assertRangeApplied, createRangeHeaders, createTargetHttpClient } from '../http-client';
import type { TargetDialer } from '../target-dialer';
import { listPages, type S3Page } from './s3-listing';
import { createS3Bucket, type S3Bucket } from './s3-requests';
import { uploadObject } from './s3-upload';

const DELETE_CONCURRENCY = 8;
/** Keeps an empty directory in existence. Servers backed by a disk store the key `name/` as a file. */
const PLACEHOLDER_NAME = '.tuckloft-folder';
const DIRECTORY_STAT: RemoteStat = { isFolder: true, sizeBytes: 0, modifiedAtMs: NaN };

export function createS3Client(target: RemoteTarget, dialer: TargetDialer): RemoteClient {
  const bucket = createS3Bucket(target, createTargetHttpClient(target, dialer));
  return {
    storage: createS3Storage(bucket, target.path),
    async verifyConnection(signal) {
      await hasKeysBelow(bucket, toPrefix(splitPath(target.path).join('/')), signal);
    },
    close: dialer.close,
  };
}

function createS3Storage(bucket: S3Bucket, rootPath: string): RemoteStorage {
  const toKey = (path: string) => [...splitPath(rootPath), ...splitPath(path)].join('/');

  async function deleteObject(key: string, signal: AbortSignal) {
    await bucket.sendRequest({ method: 'DELETE', key, signal });
  }

  async function listPrefix(prefix: string, signal: AbortSignal) {
    const entries: RemoteDirectoryEntry[] = [];
    for await (const page of listPages(bucket, prefix, signal)) {
      entries.push(...toDirectoryEntries(page, prefix));
    }
    return entries;
  }

  async function deletePrefix(prefix: string, signal: AbortSignal): Promise<void> {
    const entries = await listPrefix(prefix, signal);
    const files = entries.filter(({ isFolder }) => !isFolder);
    await pLimit(DELETE_CONCURRENCY).map(files, ({ name }) => deleteObject(prefix + name, signal));
    for (const { name } of entries.filter(({ isFolder }) => isFolder)) {
      await deletePrefix(`${prefix}${name}/`, signal);
    }
    await deleteObject(prefix, signal);
  }

  return {
    // Renaming a prefix means copying every object, which could stop half way.
    capabilities: { canRenameFolders: false, hasAtomicWrites: true },

    async listDirectory(path, signal) {
      const entries = await listPrefix(toPrefix(toKey(path)), signal);
      return entries.filter(({ name }) => name !== PLACEHOLDER_NAME);
    },

    async statPath(path, signal) {
      const key = toKey(path);
      try {
        const headers = await bucket.sendRequest({ method: 'HEAD', key, signal });
        return {
          isFolder: false,
          sizeBytes: Number(headers['content-length']),
          modifiedAtMs: Date.parse(headers['last-modified'] ?? ''),
        };
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
        return (await hasKeysBelow(bucket, toPrefix(key), signal)) ? DIRECTORY_STAT : null;
      }
    },

    async *readFile(path, range, signal) {
      const headers = createRangeHeaders(range);
      const response = await bucket.openResponse({
        method: 'GET',
        key: toKey(path),
        headers,
        signal,
      });
      assertRangeApplied(range, response.headers['content-range']);
      yield* response;
    },

    writeFile: (path, content, sizeBytes, signal) =>
      uploadObject(bucket, toKey(path), content, sizeBytes, signal),

    async createDirectory(path, signal) {
      await bucket.sendRequest({
        method: 'PUT',
        key: toKey(`${path}/${PLACEHOLDER_NAME}`),
        signal,
      });
    },

    async renamePath(path, newPath, _isFolder, signal) {
      const headers = { 'x-amz-copy-source': bucket.getObjectPath(toKey(path)) };
      await bucket.sendRequest({ method: 'PUT', key: toKey(newPath), headers, signal });
      await deleteObject(toKey(path), signal);
    },

    deletePath: (path, isFolder, signal) =>
      isFolder ? deletePrefix(toPrefix(toKey(path)), signal) : deleteObject(toKey(path), signal),
  };
}

function toPrefix(directoryKey: string): string {
  return directoryKey === '' ? '' : `${directoryKey}/`;
}

async function hasKeysBelow(bucket: S3Bucket, prefix: string, signal: AbortSignal) {
  for await (const { objects, prefixes } of listPages(bucket, prefix, signal, 1)) {
    if (objects.length + prefixes.length > 0) return true;
  }
  return false;
}

function toDirectoryEntries({ objects, prefixes }: S3Page, prefix: string): RemoteDirectoryEntry[] {
  const entries = [
    ...prefixes.map((key) => ({ ...DIRECTORY_STAT, name: key.slice(prefix.length, -1) })),
    ...objects.map(({ key, ...stat }) => ({
      ...stat,
      isFolder: false,
      name: key.slice(prefix.length),
    })),
  ];
  // An empty name is the directory's own marker. A URL with a dot segment would name another key.
  return entries.filter(({ name }) => !['', '.', '..'].includes(name));
}
