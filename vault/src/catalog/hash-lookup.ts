import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { HashLookup } from '@tuckloft/core/contract/node/catalog-routes';
import type { StorageServices } from '../storage-services';
import { checkContent } from './content';
import { flushOutsideFile } from './flush-outside-file';
import { statEntry } from './outside-edit';
import { matchesDisk, type StoredFile } from './stored-file';

export interface HashQuery {
  spaceId: string;
  check: 'stat' | 'read';
  signal: AbortSignal;
}

async function isPresent(
  services: StorageServices,
  file: StoredFile,
  { check, signal }: HashQuery,
): Promise<boolean> {
  try {
    if (
      check === 'stat' &&
      file.damagedHash === null &&
      matchesDisk(file, await statEntry(services, file))
    ) {
      return true;
    }
    if ((await checkContent(services, file, signal)).state !== 'intact') return false;
    await flushOutsideFile(services, file);
    return true;
  } catch (error) {
    // One unreadable file must not fail the batch, which would stop a phone's whole backup.
    if (hasErrorCode(error, 'disk_error', 'file_busy', 'not_found')) return false;
    throw error;
  }
}

async function findPresentFile(
  services: StorageServices,
  query: HashQuery,
  contentHash: string,
): Promise<StoredFile | null> {
  for (const file of await services.index.listFilesByHash(query.spaceId, contentHash)) {
    if (await isPresent(services, file, query)) return file;
  }
  return null;
}

/** `present` tells a phone that it may delete its own copy, so it comes from the disk, never the index alone. */
export async function lookUpHashes(
  services: StorageServices,
  query: HashQuery,
  contentHashes: string[],
): Promise<HashLookup[]> {
  const { index, database, storage } = services;
  const presentFiles = new Map<string, StoredFile | null>();
  for (const contentHash of new Set(contentHashes)) {
    presentFiles.set(contentHash, await findPresentFile(services, query, contentHash));
  }

  // A file that was read early in the batch may have been trashed since.
  const results: HashLookup[] = [];
  for (const contentHash of contentHashes) {
    const file = presentFiles.get(contentHash);
    if (file && (await index.findFile(file.id))?.contentHash === contentHash) {
      results.push({ state: 'present', fileId: file.id });
      continue;
    }
    const deletions = await database.queryRows(
      'SELECT 1 FROM deleted_hashes WHERE spaceId = ? AND contentHash = ?',
      [query.spaceId, contentHash],
    );
    results.push({ state: deletions.length > 0 ? 'deleted' : 'missing' });
  }
  await storage.requireMarker();
  return results;
}
