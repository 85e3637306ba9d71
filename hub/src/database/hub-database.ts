import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { QueryTypes, Sequelize, type Transaction } from 'sequelize';
import {
  defineDeviceModel,
  defineSignInCodeModel,
  defineUserModel,
} from '../accounts/account-models';
import { defineGrantModel, defineInviteModel } from '../members/member-models';
import { defineNodeModel, definePairingCodeModel } from '../nodes/node-models';
import { definePurchaseModel } from '../plans/purchase-model';
import type { HubSettings } from '../settings/hub-settings';
import { defineSpaceModel } from '../spaces/space-model';
import { createBatchedReader } from './batched-reader';

const ACQUIRE_TIMEOUT_MS = 10_000;
const CONNECTION_OPTIONS = {
  application_name: 'tuckloft-hub',
  connectionTimeoutMillis: 5_000,
  statement_timeout: 120_000,
  // Bounds the time for which a frozen instance can hold the lock of the sync log.
  idle_in_transaction_session_timeout: 30_000,
  keepAlive: true,
} satisfies pg.ClientConfig;

/** Connects on first use. Models hold the accounts and nodes; listings and the sync log use SQL. */
export function createHubDatabase(settings: Pick<HubSettings, 'databaseUrl' | 'databasePoolSize'>) {
  const sequelize = new Sequelize(settings.databaseUrl, {
    dialectModule: pg,
    dialectOptions: { ...CONNECTION_OPTIONS },
    pool: { max: settings.databasePoolSize, acquire: ACQUIRE_TIMEOUT_MS },
    define: { underscored: true, timestamps: false },
    logging: false,
  });

  const batchedReader = createBatchedReader({
    ...CONNECTION_OPTIONS,
    connectionString: settings.databaseUrl,
  });

  return {
    sequelize,
    users: defineUserModel(sequelize),
    signInCodes: defineSignInCodeModel(sequelize),
    devices: defineDeviceModel(sequelize),
    purchases: definePurchaseModel(sequelize),
    nodes: defineNodeModel(sequelize),
    pairingCodes: definePairingCodeModel(sequelize),
    spaces: defineSpaceModel(sequelize),
    grants: defineGrantModel(sequelize),
    invites: defineInviteModel(sequelize),
    /** Runs `sql` with each `$name` bound to `bind[name]`. */
    queryRows: <Row extends object>(
      sql: string,
      bind: Record<string, unknown> = {},
      transaction?: Transaction,
    ) => sequelize.query<Row>(sql, { bind, transaction, type: QueryTypes.SELECT }),
    queryByKey: batchedReader.queryByKey,
    async close(): Promise<void> {
      await Promise.all([sequelize.close(), batchedReader.close()]);
    },
  };
}

export type HubDatabase = ReturnType<typeof createHubDatabase>;

/** Returns the row of a statement that always gives exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`expected 1 row, got ${rows.length}`);
  return row;
}

/** Returns the key that all instances share. The first instance to start generates it. */
export async function loadSigningKey(database: HubDatabase): Promise<Buffer> {
  const rows = await database.queryRows<{ value: Buffer }>(
    `INSERT INTO secrets VALUES ('signing-key', $value)
     ON CONFLICT (name) DO UPDATE SET name = secrets.name RETURNING value`,
    { value: randomBytes(32) },
  );
  return getOnlyRow(rows).value;
}
