import { TuckloftError } from '../contract/errors';
import type { SqlDatabase } from '../ports/sql-database';

/** The statements of one schema version. A released migration is never edited; append a new one. */
export type Migration = readonly string[];

/** Applies the pending migrations of one component, each in its own transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  component: string,
  migrations: readonly Migration[],
): Promise<void> {
  await database.runBatch([
    {
      sql: 'CREATE TABLE IF NOT EXISTS schema_versions (component TEXT PRIMARY KEY, version INTEGER NOT NULL)',
    },
  ]);
  const [row] = await database.queryRows<{ version: number }>(
    'SELECT version FROM schema_versions WHERE component = ?',
    [component],
  );
  const appliedCount = row?.version ?? 0;
  if (appliedCount > migrations.length) {
    throw new TuckloftError(
      'unsupported',
      'This data was saved by a newer Tuckloft. Update to open it',
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await database.runBatch([
      ...migration.map((sql) => ({ sql })),
      {
        sql: 'INSERT OR REPLACE INTO schema_versions VALUES (?, ?)',
        params: [component, index + 1],
      },
    ]);
  }
}
