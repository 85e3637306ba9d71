import type { DatabaseStore } from '@tuckloft/core/client/client-parts';
import type { SqlDatabase, SqlStatement } from '@tuckloft/core/ports/sql-database';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';
import pLimit from 'p-limit';

/** A negative cache size is in KiB. The default of 2 MB cannot hold a large replica's indexes. */
const COMMON_PRAGMAS =
  'PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000;';

interface SqliteOptions {
  /** Runs once on each new connection. */
  pragmas: string;
  directory?: string;
}

/** expo-sqlite, on phones and in browsers. */
export function createSqliteDatabases({ pragmas, directory }: SqliteOptions): DatabaseStore {
  return {
    async openDatabase(name) {
      const database = await openDatabaseAsync(getFileName(name), {}, directory);
      try {
        await database.execAsync(COMMON_PRAGMAS + pragmas);
      } catch (error) {
        // A corrupt file fails here, and expo-sqlite refuses to delete an open database.
        await database.closeAsync();
        throw error;
      }
      return wrapDatabase(database);
    },
    deleteDatabase: (name) => deleteDatabaseAsync(getFileName(name), directory),
  };
}

function getFileName(name: string): string {
  return `${name}.db`;
}

export function wrapDatabase(database: SQLiteDatabase): SqlDatabase {
  // A transaction includes every query that runs on its connection, so calls run one at a time.
  const runExclusive = pLimit(1);
  return {
    queryRows: (sql, params = []) => runExclusive(() => database.getAllAsync(sql, params)),
    runBatch: (statements) =>
      runExclusive(() => database.withTransactionAsync(() => runStatements(database, statements))),
    close: () => runExclusive(() => database.closeAsync()),
  };
}

async function runStatements(database: SQLiteDatabase, statements: SqlStatement[]): Promise<void> {
  const preparedStatements = new Map<string, SQLiteStatement>();
  try {
    for (const { sql, params = [] } of statements) {
      const prepared = preparedStatements.get(sql) ?? (await database.prepareAsync(sql));
      preparedStatements.set(sql, prepared);
      await prepared.executeAsync(params);
    }
  } finally {
    // Finalizing a statement that failed only repeats the error that is already propagating.
    await Promise.allSettled([...preparedStatements.values()].map((each) => each.finalizeAsync()));
  }
}
