import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { getParentPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { MethodNotSupportedError, ResourceNotFoundError, type Adapter } from 'nephele';
import { DriveResource, type MountState } from './drive-resource';
import { parseDrivePath } from './drive-url';

/** Serves one request. Nephele asks for a resource many times, so lookups are cached until it ends. */
export function createDriveAdapter(mount: MountState): Adapter {
  const lookups = new Map<string, Promise<FileEntry | null>>();

  /** Nephele goes on to check each ancestor for locks, so all are fetched in one round trip. */
  async function fetchEntryWithAncestors(path: string): Promise<FileEntry | null> {
    if (path === ROOT_PATH) return null;
    const [entry] = await Promise.all([
      mount.drive.findEntry(path),
      findEntry(getParentPath(path)),
    ]);
    return entry;
  }

  function findEntry(path: string): Promise<FileEntry | null> {
    const lookup = lookups.get(path) ?? fetchEntryWithAncestors(path);
    lookups.set(path, lookup);
    return lookup;
  }

  const createUnsavedResource = (url: URL, baseUrl: URL, isFolder: boolean) =>
    new DriveResource(mount, adapter, baseUrl, {
      path: parseDrivePath(url),
      isFolder,
      entry: null,
    });

  const adapter: Adapter = {
    // Class 2 is locking, without which Finder mounts a drive read-only.
    getComplianceClasses: async () => ['2'],
    getAllowedMethods: async () => [],
    getOptionsResponseCacheControl: async () => 'no-cache',
    // The node checks each request against the account's access.
    isAuthorized: async () => true,
    async getResource(url, baseUrl) {
      const path = parseDrivePath(url);
      const entry = await findEntry(path);
      if (!entry && path !== ROOT_PATH) throw new ResourceNotFoundError('Not found');
      return new DriveResource(mount, adapter, baseUrl, {
        path,
        isFolder: entry?.isFolder ?? true,
        entry,
      });
    },
    newResource: async (url, baseUrl) => createUnsavedResource(url, baseUrl, false),
    newCollection: async (url, baseUrl) => createUnsavedResource(url, baseUrl, true),
    getMethod(method) {
      throw new MethodNotSupportedError(`${method} is not supported`);
    },
  };
  return adapter;
}
