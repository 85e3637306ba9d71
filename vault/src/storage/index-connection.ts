import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import type { IndexFile } from '../vault-context';

// SQLite's own messages, which every binding passes on.
const CORRUPTION_PATTERN = /malformed|not a database/;
const DISK_FULL_PATTERN = /database or disk is full/;
const IO_ERROR_PATTERN = /disk I\/O error|unable to open database|readonly database/;

export interface IndexConnection {
  /** Stays valid across `open` and `close`. */
  database: SqlDatabase;
  open(): Promise<void>;
  /** Replaces the index with an empty one. */
  recreate(): Promise<void>;
  /** True once any statement has met a damaged index, until `recreate`. */
  isCorrupt(): boolean;
}

export function createIndexConnection(indexFile: IndexFile): IndexConnection {
  let connection: SqlDatabase | null = null;
  let isCorrupt = false;

  function rethrowError(cause: unknown): never {
    const message = String(cause);
    if (DISK_FULL_PATTERN.test(message)) throw new TuckloftError('disk_full', undefined, { cause });
    if (IO_ERROR_PATTERN.test(message)) throw new TuckloftError('disk_error', undefined, { cause });
    if (!CORRUPTION_PATTERN.test(message)) throw cause;
    isCorrupt = true;
    throw new TuckloftError('unavailable', 'The storage device is repairing its file list', {
      cause,
    });
  }

  function requireConnection(): SqlDatabase {
    if (!connection) throw new TuckloftError('disk_missing');
    return connection;
  }

  async function open(): Promise<void> {
    connection = await indexFile.open().catch(rethrowError);
  }

  async function close(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.close();
  }

  return {
    database: {
      queryRows: async <Row>(...query: Parameters<SqlDatabase['queryRows']>) =>
        requireConnection()
          .queryRows<Row>(...query)
          .catch(rethrowError),
      runBatch: async (statements) => requireConnection().runBatch(statements).catch(rethrowError),
      close,
    },
    open,
    async recreate() {
      await close();
      await indexFile.delete();
      isCorrupt = false;
      await open();
    },
    isCorrupt: () => isCorrupt,
  };
}
