import { foldCase, isWithinPath } from '@tuckloft/core/rules/paths';
import type { Lock, Resource } from 'nephele';

export type LockTable = ReturnType<typeof createLockTable>;

/** WebDAV locks. They coordinate the programs that use one mount, and end with it. */
export function createLockTable() {
  const pathKeysByLock = new Map<Lock, string>();
  const listLocksWhere = (isMatch: (pathKey: string) => boolean) =>
    [...pathKeysByLock].filter(([, pathKey]) => isMatch(pathKey)).map(([lock]) => lock);

  return {
    listLocks: (path: string) => listLocksWhere((pathKey) => pathKey === foldCase(path)),
    listLocksWithin: (path: string) => listLocksWhere((pathKey) => isWithinPath(pathKey, path)),
    /** Nephele fills in the fields before it calls `save`. */
    createLock(resource: Resource, path: string): Lock {
      const lock: Lock = {
        resource,
        token: '',
        date: new Date(),
        timeout: 0,
        scope: 'exclusive',
        depth: '0',
        provisional: true,
        owner: {},
        save: async () => void pathKeysByLock.set(lock, foldCase(path)),
        delete: async () => void pathKeysByLock.delete(lock),
      };
      return lock;
    },
  };
}
