import pg from 'pg';
import { DatabaseError } from 'sequelize';

const POOL_SIZE = 2;
/** Every later request waits for the running execution, so a dead connection must not hold it. */
const QUERY_TIMEOUT_MS = 10_000;

/** A read whose `$1` is an array of keys, and whose rows each name their key in a `key` column. */
export interface BatchedQuery {
  name: string;
  text: string;
}

interface KeyedRow {
  key: string;
}

interface Batch {
  keys: Set<string>;
  hasStarted: boolean;
  rowsByKey: Promise<Map<string, KeyedRow[]>>;
}

/**
 * Runs the few reads that every request makes. Each is a prepared statement with one execution in
 * flight, and keys that arrive meanwhile share the next one, so the cost per request falls as load
 * rises. A key never joins a running execution: it sees every commit that preceded its call.
 */
export function createBatchedReader(config: pg.PoolConfig) {
  const pool = new pg.Pool({ ...config, max: POOL_SIZE, query_timeout: QUERY_TIMEOUT_MS });
  // The pool discards an idle connection that fails, and the next query reports any outage.
  pool.on('error', () => undefined);
  const latestBatches = new Map<BatchedQuery, Batch>();

  async function runQuery(
    query: BatchedQuery,
    keys: Set<string>,
  ): Promise<Map<string, KeyedRow[]>> {
    const { rows } = await pool
      .query<KeyedRow>({ ...query, values: [[...keys]] })
      .catch((error: Error) => {
        throw new DatabaseError(Object.assign(error, { sql: query.text }));
      });
    const rowsByKey = new Map([...keys].map((key): [string, KeyedRow[]] => [key, []]));
    for (const row of rows) rowsByKey.get(row.key)?.push(row);
    return rowsByKey;
  }

  function getOpenBatch(query: BatchedQuery): Batch {
    const latestBatch = latestBatches.get(query);
    if (latestBatch && !latestBatch.hasStarted) return latestBatch;
    const batch: Batch = {
      keys: new Set(),
      hasStarted: false,
      rowsByKey: Promise.allSettled([latestBatch?.rowsByKey]).then(() => {
        batch.hasStarted = true;
        return runQuery(query, batch.keys);
      }),
    };
    latestBatches.set(query, batch);
    return batch;
  }

  return {
    async queryByKey<Row>(query: BatchedQuery, key: string): Promise<Row[]> {
      const batch = getOpenBatch(query);
      batch.keys.add(key);
      return (await batch.rowsByKey).get(key) as Row[];
    },
    close: () => pool.end(),
  };
}
