import type { SendDestination, SendStatus } from '@tuckloft/core/contract/node/send-routes';
import { migrateDatabase, type Migration } from '@tuckloft/core/database/migrate-database';
import type { SqlDatabase, SqlStatement } from '@tuckloft/core/ports/sql-database';
import { RETENTION_MS } from '@tuckloft/core/rules/limits';
import type { Caller } from '../access/gate';

const MIGRATIONS: Migration[] = [
  ['CREATE TABLE sends (id TEXT PRIMARY KEY, savedAtMs INTEGER NOT NULL, json TEXT NOT NULL)'],
];

export interface Send {
  id: string;
  caller: Caller;
  fileId: string;
  destination: SendDestination;
  status: SendStatus;
  /** By file id. Cancelling the send releases the quota that these reserve on the target. */
  unfinishedUploadIds: Record<string, string>;
}

/** A finished send is kept for `RETENTION_MS`, so that an offline app can read its result later. */
export async function loadSends(database: SqlDatabase, nowMs: number): Promise<Send[]> {
  await migrateDatabase(database, 'sends', MIGRATIONS);
  await database.runBatch([
    { sql: 'DELETE FROM sends WHERE savedAtMs < ?', params: [nowMs - RETENTION_MS] },
  ]);
  const rows = await database.queryRows<{ json: string }>(
    'SELECT json FROM sends ORDER BY savedAtMs',
  );
  return rows.map(({ json }) => JSON.parse(json) as Send);
}

export function buildSaveStatement(send: Send, nowMs: number): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO sends VALUES (?, ?, ?)',
    params: [send.id, nowMs, JSON.stringify(send)],
  };
}

export function buildDeleteStatement({ id }: Send): SqlStatement {
  return { sql: 'DELETE FROM sends WHERE id = ?', params: [id] };
}
