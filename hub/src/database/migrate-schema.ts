import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';

/** Migrations run in list order, and are never edited after a release. */
export interface Migration {
  name: string;
  sql: string;
}

const MIGRATION_LOCK_KEY = 7_406_001;

function createStorage(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  return {
    async executed() {
      const rows = await sequelize.query<{ name: string }>('SELECT name FROM migrations', {
        type: QueryTypes.SELECT,
        transaction,
      });
      return rows.map(({ name }) => name);
    },
    async logMigration({ name }) {
      await sequelize.query('INSERT INTO migrations VALUES ($name)', {
        bind: { name },
        transaction,
      });
    },
    async unlogMigration({ name }) {
      await sequelize.query('DELETE FROM migrations WHERE name = $name', {
        bind: { name },
        transaction,
      });
    },
  };
}

/** Applies pending migrations in one transaction. Instances that start together take turns. */
export async function migrateSchema(sequelize: Sequelize, migrations: Migration[]): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    const runSql = (sql: string) => sequelize.query(sql, { transaction });
    await runSql('SET LOCAL statement_timeout = 0');
    await runSql(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK_KEY})`);
    await runSql('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');

    const storage = createStorage(sequelize, transaction);
    const appliedNames = await storage.executed({ context: {} });
    const unknownName = appliedNames.find(
      (name) => !migrations.some((known) => known.name === name),
    );
    if (unknownName) {
      throw new Error(
        `the database has migration "${unknownName}" from a newer version of the hub`,
      );
    }
    await new Umzug({
      migrations: migrations.map(({ name, sql }) => ({ name, up: () => runSql(sql) })),
      storage,
      logger: undefined,
    }).up();
  });
}
