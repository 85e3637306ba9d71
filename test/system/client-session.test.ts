import { readdir, rm } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { startTestDevice, type TestDevice } from '../support/system/client-fixture';
import { enqueueText, waitForTransfer } from '../support/system/device-actions';
import { generateEmail } from '../support/system/hub-fixture';
import { startTestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';

const { hub, cleanup } = await setUpSystemSuite();

const getSession = (device: TestDevice) => device.client.sessionStore.getState();

async function listAccountDatabases(device: TestDevice): Promise<string[]> {
  return (await readdir(device.databaseDirectory)).filter((name) => name.startsWith('account-'));
}

async function signOutRemotely(device: TestDevice): Promise<void> {
  const { client } = await hub.signIn({ email: device.email });
  const { devices } = await client.call('GET /account/devices', {});
  for (const { id } of devices.filter(({ isCurrent }) => !isCurrent)) {
    await client.call('DELETE /account/devices/:id', { id });
  }
  await expect.poll(() => getSession(device).status).toBe('signedOut');
}

describe('signing in', () => {
  it('accepts an email with capitals and a trailing space, and a code with a dash', async () => {
    const device = await startTestDevice(cleanup, hub);
    await device.client.signOut();
    const email = `${device.email.toUpperCase()} `;

    await device.client.requestCode({ email });
    const code = hub.mail.findSignInCode(device.email)?.replace(/^\d{3}/, '$&-') ?? '';
    const account = await device.client.verifyCode({ email, code });

    expect(account.userStore.getState().user.email).toBe(device.email);
  });

  it('restores the session and the cached nodes without a network', async () => {
    const { device, node } = await startTestSystem(cleanup, hub);
    device.switchNetwork('offline');

    await device.restart();

    expect(device.account.nodes.store.getState().nodes).toMatchObject([{ id: node.id }]);
    await expect.poll(() => device.account.nodes.store.getState().isHubReachable).toBe(false);
  });
});

describe('a refused token', () => {
  it('signs out and remembers whose session ended', async () => {
    const device = await startTestDevice(cleanup, hub);

    await signOutRemotely(device);
    await device.restart();

    expect(getSession(device)).toMatchObject({ status: 'signedOut', expiredEmail: device.email });
  });

  it("erases the account's secrets", async () => {
    const device = await startTestDevice(cleanup, hub);
    await device.account.secureStore.setItem('router', 'password');

    await signOutRemotely(device);

    await expect.poll(() => [...device.secureStore.items.keys()]).toEqual([]);
  });

  it('keeps the queue for that account alone', async () => {
    const { device, agent, privateSpaceId } = await startTestSystem(cleanup, hub);
    await agent.stop();
    const transferId = await enqueueText(device, privateSpaceId, '/notes.txt');
    await signOutRemotely(device);
    await agent.start();

    await device.signIn({ email: generateEmail() });
    expect(await device.account.transfers.waitForTransfers([transferId])).toEqual([]);
    await device.client.signOut();

    await device.signIn();
    expect(await waitForTransfer(device, transferId)).toMatchObject({ state: 'done' });
  });
});

describe('secrets', () => {
  it('signs nobody out while the secure store is locked', async () => {
    const device = await startTestDevice(cleanup, hub);
    device.secureStore.setLocked(true);
    await device.restart();
    expect(getSession(device).status).toBe('locked');

    device.secureStore.setLocked(false);
    await device.client.restoreSession();

    expect((await device.account.hub.call('GET /account', {})).user.email).toBe(device.email);
  });

  it('cannot be read after a reinstall that the secure store survives', async () => {
    const device = await startTestDevice(cleanup, hub);
    await device.account.secureStore.setItem('router', 'password');
    await device.stop();
    await rm(device.databaseDirectory, { recursive: true });

    await device.start();
    expect(getSession(device).status).toBe('signedOut');
    await device.signIn();

    expect(await device.account.secureStore.getItem('router')).toBeNull();
  });

  it('sends the token only to the hub that issued it', async () => {
    const tokenUrls: string[] = [];
    let defaultHubUrl = hub.url;
    const device = await startTestDevice(cleanup, hub, {
      overrideParts: ({ fetch }) => ({
        defaultHubUrl,
        fetch(url, init) {
          if (new Headers(init.headers).has('authorization')) tokenUrls.push(url);
          return fetch(url, init);
        },
      }),
    });
    defaultHubUrl = `${hub.url}/another-hub`;

    await device.restart();
    await expect(device.client.setServerAddress(defaultHubUrl)).rejects.toThrow('Sign out');
    await device.account.sync.syncNow();

    expect(tokenUrls).toContain(`${hub.url}/nodes`);
    expect(tokenUrls.filter((url) => url.startsWith(defaultHubUrl))).toEqual([]);
  });

  it('are erased with the database by a sign-out, also offline', async () => {
    const device = await startTestDevice(cleanup, hub);
    await device.account.secureStore.setItem('router', 'password');
    device.switchNetwork('offline');

    await device.client.signOut();

    expect([...device.secureStore.items.keys()]).toEqual([]);
    expect(await listAccountDatabases(device)).toEqual([]);
  });

  it('are erased with the database when the account is deleted', async () => {
    const device = await startTestDevice(cleanup, hub);

    await device.client.deleteAccount();

    expect([...device.secureStore.items.keys()]).toEqual([]);
    expect(await listAccountDatabases(device)).toEqual([]);
  });
});
