import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { INDEX_PATH, LOCK_PATH } from '@tuckloft/vault/storage/layout';
import type { IndexFile } from '@tuckloft/vault/vault-context';
import { openSqliteDatabase } from '../adapters/sqlite-database';
import { acquireProcessLock } from './process-lock';

/** The index in a storage directory. While it is open, no other agent can use that directory. */
export function createNodeIndexFile(storageDirectory: string): IndexFile {
  const indexPath = join(storageDirectory, INDEX_PATH);
  return {
    async open() {
      const releaseLock = acquireProcessLock(
        join(storageDirectory, LOCK_PATH),
        `Another Tuckloft is already using ${storageDirectory}`,
      );
      try {
        const database = openSqliteDatabase(indexPath, { isExclusive: true });
        return { ...database, close: () => database.close().finally(releaseLock) };
      } catch (error) {
        releaseLock();
        throw error;
      }
    },
    async delete() {
      for (const suffix of ['-wal', '-shm', '']) await rm(indexPath + suffix, { force: true });
    },
  };
}
