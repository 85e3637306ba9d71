import { migrateDatabase, type Migration } from '../database/migrate-database';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';

const MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE previews (
      key TEXT PRIMARY KEY, spaceId TEXT NOT NULL, sizeBytes INTEGER NOT NULL, usedAtMs INTEGER NOT NULL
    ) WITHOUT ROWID`,
  ],
];

export interface PreviewRecord {
  key: string;
  spaceId: string;
  sizeBytes: number;
}

/** Records the size and last use of each cached preview. */
export async function openPreviewIndex(database: SqlDatabase) {
  await migrateDatabase(database, 'previews', MIGRATIONS);

  async function queryKeys({ sql, params }: SqlStatement): Promise<string[]> {
    return (await database.queryRows<{ key: string }>(sql, params)).map(({ key }) => key);
  }

  return {
    saveRecords: (records: PreviewRecord[], useTimes: Map<string, number>) =>
      database.runBatch([
        {
          sql: `INSERT OR REPLACE INTO previews
            SELECT value ->> 'key', value ->> 'spaceId', value ->> 'sizeBytes', 0 FROM json_each(?)`,
          params: [JSON.stringify(records)],
        },
        {
          sql: `UPDATE previews SET usedAtMs = value ->> 1
            FROM json_each(?) WHERE previews.key = value ->> 0`,
          params: [JSON.stringify([...useTimes])],
        },
      ]),
    deleteRecords: (keys: string[]) =>
      database.runBatch([
        {
          sql: 'DELETE FROM previews WHERE key IN (SELECT value FROM json_each(?))',
          params: [JSON.stringify(keys)],
        },
      ]),
    async getUsedBytes(): Promise<number> {
      const [row] = await database.queryRows<{ usedBytes: number }>(
        'SELECT total(sizeBytes) AS usedBytes FROM previews',
      );
      return row?.usedBytes ?? 0;
    },
    /** Returns every key except the most recently used ones that fit in `keptBytes`. */
    listKeysBeyond: (keptBytes: number) =>
      queryKeys({
        sql: `SELECT key FROM (
                SELECT key, sum(sizeBytes) OVER (ORDER BY usedAtMs DESC, key) AS newerBytes FROM previews
              ) WHERE newerBytes > ?`,
        params: [keptBytes],
      }),
    listKeysOutside: (spaceIds: string[]) =>
      queryKeys({
        sql: 'SELECT key FROM previews WHERE spaceId NOT IN (SELECT value FROM json_each(?))',
        params: [JSON.stringify(spaceIds)],
      }),
  };
}
