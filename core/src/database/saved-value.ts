import type * as z from 'zod';
import type { SqlDatabase, SqlStatement } from '../ports/sql-database';
import { migrateDatabase, type Migration } from './migrate-database';

const MIGRATIONS: Migration[] = [
  ['CREATE TABLE saved_values (key TEXT PRIMARY KEY, json TEXT NOT NULL)'],
];

/** One small JSON value in a database. */
export interface SavedValue<Value> {
  /** Resolves to null when nothing is saved, or when the saved value no longer fits the schema. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  /** For saving the value in the same transaction as other changes. */
  buildWriteStatement(value: Value): SqlStatement;
}

export async function openSavedValue<Value>(
  database: SqlDatabase,
  key: string,
  schema: z.ZodType<Value>,
): Promise<SavedValue<Value>> {
  await migrateDatabase(database, 'saved_values', MIGRATIONS);
  const buildWriteStatement = (value: Value) => ({
    sql: 'INSERT OR REPLACE INTO saved_values VALUES (?, ?)',
    params: [key, JSON.stringify(value)],
  });
  return {
    async read() {
      const [row] = await database.queryRows<{ json: string }>(
        'SELECT json FROM saved_values WHERE key = ?',
        [key],
      );
      return row ? (schema.safeParse(JSON.parse(row.json)).data ?? null) : null;
    },
    write: (value) => database.runBatch([buildWriteStatement(value)]),
    buildWriteStatement,
  };
}
