import { DAY_MS } from '@tuckloft/core/rules/durations';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { describe, expect, it } from 'vitest';
import { createHubDatabaseUrl, startTestHub } from '../support/system/hub-fixture';
import { listNodes, setUpHubSuite } from './hub-suite';

const { hub, cleanup, createHousehold, connectNode, connectToDatabase } = await setUpHubSuite();

/** Cuts the hub's connections and refuses new ones. Returns the function that ends the outage. */
async function stopDatabase() {
  const serverUrl = new URL(hub.databaseUrl);
  const databaseName = serverUrl.pathname.slice(1);
  serverUrl.pathname = '/postgres';
  const server = await connectToDatabase(serverUrl.href);
  const startDatabase = () => server.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
  cleanup.add(startDatabase);
  await server.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await server.query(
    'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
  return startDatabase;
}

describe('while the database is down', () => {
  it('answers "unavailable" to apps, nodes and health checks', async () => {
    const { owner, node } = await createHousehold();
    await stopDatabase();
    const results = await Promise.allSettled([
      listNodes(owner),
      owner.client.call('GET /health', {}),
      node.channel.call('renewLease', { version: 1 }),
      node.publishChanges([]),
      connectNode({ identity: node.identity }),
    ]);
    expect(results).toMatchObject(results.map(() => ({ reason: { code: 'unavailable' } })));
  });

  it('signs nobody out and unpairs nothing', async () => {
    const { owner, node } = await createHousehold();
    const startDatabase = await stopDatabase();
    hub.clock.advanceTime(600_000);
    await Promise.allSettled([listNodes(owner), node.channel.call('renewLease', { version: 1 })]);
    await startDatabase();
    await expect.poll(() => listNodes(owner)).toMatchObject([{ status: 'online' }]);
    expect(node.accessList).not.toBeNull();
  });
});

it('says that the email could not be sent while the mail server is down', async () => {
  await hub.restart({ SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` });
  cleanup.add(() => hub.restart());
  await expect(hub.signIn()).rejects.toThrow('The email could not be sent');
});

it('keeps sign-ins and pairings across a restart', async () => {
  const { owner, node } = await createHousehold();
  await hub.restart();
  expect((await connectNode({ identity: node.identity })).accessList).toEqual(node.accessList);
  expect(await listNodes(owner)).toMatchObject([{ status: 'online' }]);
});

it('deletes expired codes and nodes that were never claimed', async () => {
  await (await createHousehold()).createInvite('read');
  await hub.createClient().call('POST /auth/code', { email: 'unused@example.com' });
  await connectNode();
  await hub.restart();
  const database = await connectToDatabase();
  const countRows = async () =>
    (
      await database.query(`SELECT FROM invites UNION ALL SELECT FROM sign_in_codes
        UNION ALL SELECT FROM pairing_codes UNION ALL SELECT FROM nodes WHERE owner_id IS NULL`)
    ).rowCount;
  expect(await countRows()).toBeGreaterThanOrEqual(4);
  hub.clock.advanceTime(31 * DAY_MS);
  await expect.poll(countRows).toBe(0);
});

describe('start-up', () => {
  it('migrates once when two instances start together', async () => {
    const environment = { DATABASE_URL: await createHubDatabaseUrl(cleanup) };
    const [first, second] = await Promise.all([
      startTestHub(cleanup, { environment }),
      startTestHub(cleanup, { environment }),
    ]);
    const { accessToken, user } = await first.signIn();
    expect(await second.createClient(accessToken).call('GET /account', {})).toEqual({ user });
  });

  it('names DATABASE_URL when PostgreSQL cannot be reached', async () => {
    const environment = { DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/tuckloft` };
    await expect(startTestHub(cleanup, { environment })).rejects.toThrow(
      'cannot connect to PostgreSQL at DATABASE_URL',
    );
  });

  it('names REDIS_URL when Redis cannot be reached', async () => {
    const environment = {
      DATABASE_URL: hub.databaseUrl,
      REDIS_URL: `redis://127.0.0.1:${await findFreePort()}`,
    };
    await expect(startTestHub(cleanup, { environment })).rejects.toThrow(
      'cannot connect to Redis at REDIS_URL',
    );
  });

  it('refuses a database that a newer version has migrated', async () => {
    const database = await connectToDatabase();
    await database.query(`INSERT INTO migrations VALUES ('9999-future')`);
    cleanup.add(() => database.query(`DELETE FROM migrations WHERE name = '9999-future'`));
    await expect(
      startTestHub(cleanup, { environment: { DATABASE_URL: hub.databaseUrl } }),
    ).rejects.toThrow('from a newer version');
  });
});
