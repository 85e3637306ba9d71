import type { SqlDatabase, SqlStatement, SqlValue } from '@tuckloft/core/ports/sql-database';
import Sqlite from 'better-sqlite3';

const MAX_CACHED_STATEMENTS = 500;

interface SqliteOptions {
  /** Keeps every other connection out, which spares each query its system calls for locking. */
  isExclusive?: boolean;
}

/** Opens the SQLite file at `filePath`, or a private in-memory database for `:memory:`. */
export function openSqliteDatabase(
  filePath: string,
  { isExclusive }: SqliteOptions = {},
): SqlDatabase {
  const connection = new Sqlite(filePath);
  try {
    if (isExclusive) connection.pragma('locking_mode = EXCLUSIVE');
    connection.pragma('journal_mode = WAL');
    // FULL flushes the log at each commit; the default for WAL can lose commits on power loss.
    connection.pragma('synchronous = FULL');
    connection.pragma('fullfsync = ON');
  } catch (error) {
    connection.close();
    throw error;
  }

  const statementCache = new Map<string, Sqlite.Statement>();
  function prepareStatement(sql: string): Sqlite.Statement {
    const cached = statementCache.get(sql);
    if (cached) return cached;
    if (statementCache.size >= MAX_CACHED_STATEMENTS) statementCache.clear();
    const statement = connection.prepare(sql);
    statementCache.set(sql, statement);
    return statement;
  }

  const runTransaction = connection.transaction((statements: SqlStatement[]) => {
    for (const { sql, params = [] } of statements) prepareStatement(sql).run(params);
  });

  return {
    queryRows: async <Row>(sql: string, params: SqlValue[] = []) =>
      prepareStatement(sql).all(params) as Row[],
    runBatch: async (statements) => runTransaction.immediate(statements),
    async close() {
      connection.close();
    },
  };
}
