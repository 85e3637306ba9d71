import { migrateDatabase, type Migration } from '../../database/migrate-database';
import type { SqlDatabase, SqlStatement } from '../../ports/sql-database';
import type { TransferRecord } from './transfer-job';

const MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE transfers (
      position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, state TEXT NOT NULL, json TEXT NOT NULL
    )`,
  ],
];
const KEPT_FINISHED_COUNT = 500;
const LOAD_PAGE_SIZE = 2_000;

export function migrateTransferTable(database: SqlDatabase): Promise<void> {
  return migrateDatabase(database, 'transfers', MIGRATIONS);
}

/** Returns the saved records, oldest first, after deleting all but the latest finished ones. */
export async function loadTransferRecords(database: SqlDatabase): Promise<TransferRecord[]> {
  await database.runBatch([
    {
      sql: `DELETE FROM transfers WHERE position IN (
        SELECT position FROM transfers WHERE state IN ('done', 'cancelled')
        ORDER BY position DESC LIMIT -1 OFFSET ?)`,
      params: [KEPT_FINISHED_COUNT],
    },
  ]);
  const records: TransferRecord[] = [];
  for (let lastPosition = 0; ;) {
    const rows = await database.queryRows<{ position: number; json: string }>(
      'SELECT position, json FROM transfers WHERE position > ? ORDER BY position LIMIT ?',
      [lastPosition, LOAD_PAGE_SIZE],
    );
    for (const { position, json } of rows) {
      records.push(JSON.parse(json) as TransferRecord);
      lastPosition = position;
    }
    if (rows.length < LOAD_PAGE_SIZE) return records;
  }
}

/** A running transfer is saved as queued, which is its state after a restart. */
function toSavedRecord({ transfer, job }: TransferRecord): TransferRecord {
  const state = transfer.state === 'running' ? 'queued' : transfer.state;
  return { transfer: { ...transfer, state, waitReason: null, bytesPerSecond: 0 }, job };
}

export function buildSaveStatement(records: TransferRecord[]): SqlStatement {
  return {
    sql: `INSERT INTO transfers (id, state, json)
      SELECT value ->> '$.transfer.id', value ->> '$.transfer.state', value FROM json_each(?) WHERE true
      ON CONFLICT (id) DO UPDATE SET state = excluded.state, json = excluded.json`,
    params: [JSON.stringify(records.map(toSavedRecord))],
  };
}

export function buildDeleteStatement(transferIds: string[]): SqlStatement {
  return {
    sql: 'DELETE FROM transfers WHERE id IN (SELECT value FROM json_each(?))',
    params: [JSON.stringify(transferIds)],
  };
}
