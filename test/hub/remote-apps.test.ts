import { randomUUID } from 'node:crypto';
import { get, type IncomingMessage } from 'node:http';
import { BOOTSTRAP_PATH } from '@tuckloft/core/contract/hub/app-origin-paths';
import { MAX_REMOTE_APP_COUNT } from '@tuckloft/hub/remote-apps/remote-app-handlers';
import { describe, expect, it } from 'vitest';
import { setUpHubSuite } from './hub-suite';

const SETTINGS = { type: 'sftp', name: 'NAS', host: 'nas', port: 22, username: 'admin' } as const;

const { hub, createHousehold, connectToDatabase } = await setUpHubSuite({
  environment: { APPS_URL: 'http://*.apps.localhost' },
});

async function createOwner() {
  const { owner, node } = await createHousehold();
  const id = node.nodeId;
  return {
    client: owner.client,
    nodeId: id,
    addEntry: async (fields = {}) =>
      (await owner.client.call('POST /nodes/:id/remote-apps', { id, ...SETTINGS, ...fields }))
        .remoteApp,
    listEntries: async () =>
      (await owner.client.call('GET /nodes/:id/remote-apps', { id })).remoteApps,
  };
}

function getFromAppOrigin(path: string): Promise<IncomingMessage> {
  const headers = { host: `${randomUUID()}.apps.localhost` };
  return new Promise((resolve, reject) => {
    get(hub.url + path, { headers }, (response) => resolve(response.resume())).on('error', reject);
  });
}

describe('remote-app entries', () => {
  it('are listed by name', async () => {
    const { addEntry, listEntries } = await createOwner();
    for (const name of ['Router', 'attic', 'NAS']) await addEntry({ name });

    expect((await listEntries()).map(({ name }) => name)).toEqual(['attic', 'NAS', 'Router']);
  });

  it('keep their id and secretRef when edited', async () => {
    const { client, addEntry, listEntries } = await createOwner();
    const entry = await addEntry();

    await client.call('PUT /remote-apps/:id', { ...SETTINGS, id: entry.id, port: 2222 });

    expect(await listEntries()).toEqual([{ ...entry, port: 2222 }]);
  });

  it('can be deleted', async () => {
    const { client, addEntry, listEntries } = await createOwner();

    await client.call('DELETE /remote-apps/:id', { id: (await addEntry()).id });

    expect(await listEntries()).toEqual([]);
  });

  it('are stored without a secret that a client sends by mistake', async () => {
    const { addEntry } = await createOwner();

    const { id } = await addEntry({ secret: 'mistake' });

    const database = await connectToDatabase();
    const { rows } = await database.query('SELECT * FROM remote_apps WHERE id = $1', [id]);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain('mistake');
  });

  it('need the fields that their type requires', async () => {
    const { addEntry } = await createOwner();

    await expect(addEntry({ type: 'samba' })).rejects.toThrow('Enter the name of the share');
  });

  it('are limited in number', async () => {
    const { addEntry } = await createOwner();
    for (let count = 0; count < MAX_REMOTE_APP_COUNT; count += 1) await addEntry();

    await expect(addEntry()).rejects.toThrow(`at most ${MAX_REMOTE_APP_COUNT}`);
  });

  it("are hidden from the node's next owner", async () => {
    const { nodeId, addEntry } = await createOwner();
    await addEntry();
    const nextOwner = await hub.signIn();
    const database = await connectToDatabase();
    await database.query('UPDATE nodes SET owner_id = $1 WHERE id = $2', [
      nextOwner.user.id,
      nodeId,
    ]);

    const { remoteApps } = await nextOwner.client.call('GET /nodes/:id/remote-apps', {
      id: nodeId,
    });

    expect(remoteApps).toEqual([]);
  });
});

describe("a remote app's origin", () => {
  it('serves a bootstrap page that only the app may embed', async () => {
    const { statusCode, headers } = await getFromAppOrigin(BOOTSTRAP_PATH);

    expect(statusCode).toBe(200);
    expect(String(headers['content-security-policy']).split('; ')).toContain(
      `frame-ancestors ${hub.url}`,
    );
  });

  it('does not serve the API', async () => {
    expect((await getFromAppOrigin('/health')).statusCode).toBe(404);
  });
});
