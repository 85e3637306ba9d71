import type { BackupPlan } from '../backup/backup-plan';
import { findLocalHashes } from '../backup/local-copies';
import type { FileEntry } from '../contract/models/file-entry';
import type { SqlDatabase } from '../ports/sql-database';

/**
 * Counts the items that deleting `files` would leave with no known copy, on this device or in any
 * other file. The parts of a group count as one item.
 */
export async function countLastCopies(
  database: SqlDatabase,
  plans: BackupPlan[],
  files: FileEntry[],
): Promise<number> {
  const survivingHashes = await findLocalHashes({ database }, plans, files);
  for (const { contentHash } of await listOtherCopies(database, files))
    survivingHashes.add(contentHash);
  const lastCopies = files.filter(({ contentHash }) => !survivingHashes.has(contentHash));
  return new Set(lastCopies.map(({ id, groupId }) => groupId ?? id)).size;
}

/** Returns those of `files` whose content is not in the space `spaceId`. */
export async function listFilesAbsentFrom(
  database: SqlDatabase,
  spaceId: string,
  files: FileEntry[],
): Promise<FileEntry[]> {
  const copies = await listOtherCopies(database, files);
  const presentHashes = new Set(
    copies.filter((copy) => copy.spaceId === spaceId).map(({ contentHash }) => contentHash),
  );
  return files.filter(({ contentHash }) => !presentHashes.has(contentHash));
}

function listOtherCopies(database: SqlDatabase, files: FileEntry[]) {
  return database.queryRows<Pick<FileEntry, 'spaceId' | 'contentHash'>>(
    `SELECT spaceId, contentHash FROM files WHERE contentHash IN (SELECT value FROM json_each(?))
       AND id NOT IN (SELECT value FROM json_each(?))`,
    [
      JSON.stringify(files.map(({ contentHash }) => contentHash)),
      JSON.stringify(files.map(({ id }) => id)),
    ],
  );
}
