import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { DatabaseStore } from '@tuckloft/core/client/client-parts';
import { openSqliteDatabase } from '../adapters/sqlite-database';
import { createPrivateDirectory } from './home-directory';

export function createDatabaseStore(directory: string): DatabaseStore {
  const getDatabasePath = (name: string) => join(directory, `${name}.sqlite`);
  return {
    async openDatabase(name) {
      await createPrivateDirectory(directory);
      return openSqliteDatabase(getDatabasePath(name));
    },
    async deleteDatabase(name) {
      for (const suffix of ['-wal', '-shm', ''])
        await rm(getDatabasePath(name) + suffix, { force: true });
    },
  };
}
