import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { MirrorChange } from '@tuckloft/core/contract/node/mirror-routes';
import { migrateDatabase, type Migration } from '@tuckloft/core/database/migrate-database';
import type { SqlDatabase, SqlStatement } from '@tuckloft/core/ports/sql-database';
import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import type { CopySync } from './copy-sync';

const MIGRATIONS: Migration[] = [
  [
    // What the source lists. `pendingJson` is the entry, until the copy matches it.
    'CREATE TABLE source_entries (id TEXT PRIMARY KEY, spaceId TEXT NOT NULL, isFolder INTEGER NOT NULL, pendingJson TEXT)',
    'CREATE INDEX pending_source_entries ON source_entries (isFolder) WHERE pendingJson IS NOT NULL',
    'CREATE TABLE held_deletions (id TEXT PRIMARY KEY, spaceId TEXT NOT NULL)',
    `CREATE TRIGGER release_listed_file AFTER INSERT ON source_entries
      BEGIN DELETE FROM held_deletions WHERE id = NEW.id; END`,
    `CREATE TRIGGER release_removed_file AFTER DELETE ON files
      BEGIN DELETE FROM held_deletions WHERE id = OLD.id; END`,
  ],
];

/** Takes one parameter: the space ids as a JSON array. */
export const IN_SPACES_SQL = '+spaceId IN (SELECT value FROM json_each(?))';
/** Selects the rows of `files` that the source does not list. */
export const UNLISTED_SQL = 'id NOT IN (SELECT id FROM source_entries)';

export function migrateSourceListing(database: SqlDatabase): Promise<void> {
  return migrateDatabase(database, 'mirror', MIGRATIONS);
}

function buildChangeStatement({ spaceIds }: CopySync, { id, file }: MirrorChange): SqlStatement {
  if (!file) {
    return {
      sql: `DELETE FROM source_entries WHERE id = ? AND ${IN_SPACES_SQL}`,
      params: [id, JSON.stringify(spaceIds)],
    };
  }
  if (!spaceIds.includes(file.spaceId)) throw new TuckloftError('forbidden');
  return {
    sql: 'INSERT OR REPLACE INTO source_entries VALUES (?, ?, ?, ?)',
    params: [file.id, file.spaceId, Number(file.isFolder), JSON.stringify(file)],
  };
}

export function clearSourceListing(database: SqlDatabase, spaceIds: string[]): Promise<void> {
  const params = [JSON.stringify(spaceIds)];
  return database.runBatch([{ sql: `DELETE FROM source_entries WHERE ${IN_SPACES_SQL}`, params }]);
}

/** Returns true when any change is a deletion. */
export async function saveSourceChanges(
  sync: CopySync,
  changes: AsyncIterable<MirrorChange>,
): Promise<boolean> {
  const statements: SqlStatement[] = [];
  let hasDeletions = false;
  for await (const change of changes) {
    hasDeletions ||= change.file === null;
    statements.push(buildChangeStatement(sync, change));
    if (statements.length === MAX_BATCH_SIZE) await sync.database.runBatch(statements.splice(0));
  }
  await sync.database.runBatch(statements);
  return hasDeletions;
}

export async function countOutstandingFiles({ database, spaceIds }: CopySync) {
  const spaceIdsJson = JSON.stringify(spaceIds);
  const [counts] = await database.queryRows<{
    pendingFileCount: number;
    heldDeletionCount: number;
  }>(
    `SELECT
       (SELECT count(*) FROM source_entries
        WHERE pendingJson IS NOT NULL AND isFolder = 0 AND ${IN_SPACES_SQL}) AS pendingFileCount,
       (SELECT count(*) FROM held_deletions WHERE ${IN_SPACES_SQL}) AS heldDeletionCount`,
    [spaceIdsJson, spaceIdsJson],
  );
  if (!counts) throw new Error('count query returned no row');
  return counts;
}
