import { randomUUID } from 'node:crypto';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SecureStore } from '@tuckloft/core/ports/secure-store';
import { createPrivateDirectory } from './home-directory';
import { flushDirectory } from '../disk/flush-directory';
import { ignoreMissingPath } from '../disk/system-errors';

/** Keeps each item in a file that only the current user can read. Writes are atomic and durable. */
export function createFileSecureStore(directory: string): SecureStore {
  const getItemPath = (key: string) => join(directory, `${key}.secret`);
  return {
    getItem: (key) => ignoreMissingPath(readFile(getItemPath(key), 'utf8')),
    async setItem(key, value) {
      await createPrivateDirectory(directory);
      const temporaryPath = join(directory, `${randomUUID()}.tmp`);
      await writeFile(temporaryPath, value, { mode: 0o600, flush: true });
      await rename(temporaryPath, getItemPath(key));
      await flushDirectory(directory);
    },
    deleteItem: (key) => rm(getItemPath(key), { force: true }),
  };
}
