import { TuckloftError } from '@tuckloft/core/contract/errors';
import Sqlite from 'better-sqlite3';

/**
 * Takes an exclusive lock, or throws `conflict` with `busyMessage`. Returns the release function.
 * It is SQLite's file lock, which the system releases when a process exits, so it is never stale.
 */
export function acquireProcessLock(filePath: string, busyMessage: string): () => void {
  const connection = new Sqlite(filePath, { timeout: 0 });
  try {
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
  } catch (cause) {
    connection.close();
    const isBusy = cause instanceof Sqlite.SqliteError && cause.code === 'SQLITE_BUSY';
    throw isBusy ? new TuckloftError('conflict', busyMessage, { cause }) : cause;
  }
  return () => connection.close();
}
