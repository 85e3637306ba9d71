import { createServer } from 'node:net';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import {
  createRemoteAppService,
  getUnconfirmedFingerprint,
} from '@tuckloft/core/remote-apps/remote-app-service';
import { createRemoteStorageClient } from '@tuckloft/core/remote-apps/remote-storage-client';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { serveOnLoopback } from '@tuckloft/dev/server/loopback-server';
import { IDLE_TIMEOUT_MS } from '@tuckloft/vault/remotes/remote-sessions';
import { describe, expect, it } from 'vitest';
import type { TestDevice } from '../../support/system/client-fixture';
import {
  addRemoteApp,
  openRemoteApp,
  startSshServer,
  toSubmission,
} from '../../support/remote-servers/remote-app-fixture';
import { createTarget, failLookup, pinTarget } from '../../support/remote-servers/remote-target';
import { startTestSystem } from '../../support/system/system-fixture';
import { setUpSystemSuite } from '../../support/system/system-suite';

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();
const system = await startTestSystem(fileCleanup, hub, { agent: { lookup: failLookup } });
const service = createRemoteAppService(system.device.account);

const testTarget = (target: RemoteTarget) =>
  service.testConnection(system.node.id, toSubmission(target));

async function openSftpEntry() {
  const server = await startSshServer(cleanup);
  const session = await openRemoteApp(system, createTarget({ type: 'sftp', port: server.port }));
  return { server, remoteApp: session.remoteApp, storage: createRemoteStorageClient(session) };
}

/** Sends a request without the client's retry in a new session. */
function probeSession(device: TestDevice, id: string) {
  const connection = device.account.connections.getConnection(system.node.id);
  return connection
    .call('DELETE /remote/:id/files', { id, path: '/missing' })
    .catch((error: unknown) => error);
}

describe.each(['web', 'ssh', 'sftp', 'webdav', 'samba', 's3'] as const)(
  'connecting to %s',
  (type) => {
    const fields = { type, share: 'files', bucket: 'files' };

    it('reports a refused connection', async () => {
      const target = createTarget({ ...fields, port: await findFreePort() });

      await expect(testTarget(target)).rejects.toMatchObject({ code: 'remote_refused' });
    });

    it('reports an unknown host', async () => {
      const target = createTarget({ ...fields, host: 'unknown.localhost', port: 1 });

      await expect(testTarget(target)).rejects.toMatchObject({ code: 'remote_unknown_host' });
    });
  },
);

it.each(['web', 'ssh', 'sftp', 'webdav', 's3'] as const)(
  'reports a silent %s server within 10 seconds',
  async (type) => {
    const { port, close } = await serveOnLoopback(
      createServer(() => system.agent.clock.advanceTime(9_000)),
    );
    cleanup.add(close);

    await expect(testTarget(createTarget({ type, port, bucket: 'files' }))).rejects.toMatchObject({
      code: 'remote_timeout',
    });
  },
);

describe('an SSH host key', () => {
  it('is confirmed before the password is sent', async () => {
    const server = await startSshServer(cleanup);
    const remoteApp = await addRemoteApp(system, createTarget({ type: 'ssh', port: server.port }));

    await expect(service.openSession(remoteApp)).rejects.toMatchObject({
      code: 'remote_untrusted',
    });
    expect(server.receivedPasswords).toEqual([]);
  });

  it('is remembered for every entry of that server', async () => {
    const { server } = await openSftpEntry();
    const remoteApp = await addRemoteApp(system, createTarget({ type: 'ssh', port: server.port }));

    await expect(service.openSession(remoteApp)).resolves.toMatchObject({ remoteApp });
  });

  it('stops the connection before the password is sent, once it has changed', async () => {
    const { server, storage } = await openSftpEntry();
    await server.close();
    const newServer = await startSshServer(cleanup, { port: server.port });

    await expect
      .poll(() => storage.listFiles('/').catch((error: unknown) => error))
      .toMatchObject({ code: 'remote_identity_changed' });
    expect(newServer.receivedPasswords).toEqual([]);
  });

  it('lets an open session continue after the changed key is confirmed', async () => {
    const { server, storage, remoteApp } = await openSftpEntry();
    await server.close();
    await startSshServer(cleanup, { port: server.port });
    const { fingerprint = '' } = await pinTarget(createTarget({ type: 'ssh', port: server.port }));
    await expect
      .poll(() => storage.listFiles('/').catch(getUnconfirmedFingerprint))
      .toBe(fingerprint);

    await service.credentials.pinFingerprint(remoteApp, fingerprint);

    expect(await storage.listFiles('/')).toEqual([]);
  });
});

describe('a session', () => {
  it('tries a wrong password once', async () => {
    const { server, remoteApp } = await openSftpEntry();
    await service.credentials.saveSecret(remoteApp, { secret: 'wrong' });

    await expect(service.openSession(remoteApp)).rejects.toMatchObject({
      code: 'remote_auth_failed',
    });
    expect(server.receivedPasswords.filter((password) => password === 'wrong')).toHaveLength(1);
  });

  it('reports a missing root directory', async () => {
    const { port } = await startSshServer(cleanup);

    await expect(
      openRemoteApp(system, createTarget({ type: 'sftp', port, path: '/missing' })),
    ).rejects.toThrow('Check the path');
  });

  it("is not available to the owner's other devices", async () => {
    const { remoteApp } = await openSftpEntry();

    expect(await probeSession(await system.addDevice(), remoteApp.id)).toMatchObject({
      code: 'secret_required',
    });
  });

  it('is refused to a member before the node connects anywhere', async () => {
    const member = await system.addMember('readwrite');
    const submission = toSubmission(createTarget({ type: 'web', port: await findFreePort() }));

    const test = createRemoteAppService(member.account).testConnection(system.node.id, submission);

    await expect(test).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('is closed when its entry is deleted', async () => {
    const { remoteApp } = await openSftpEntry();

    await service.deleteRemoteApp(remoteApp);

    await expect
      .poll(() => probeSession(system.device, remoteApp.id))
      .toMatchObject({ code: 'secret_required' });
  });

  it('is closed when its device signs out', async () => {
    const { agent, node } = await system.addNode();
    const device = await system.addDevice();
    const { port } = await startSshServer(cleanup);
    await openRemoteApp({ device, node }, createTarget({ type: 'sftp', port }));
    expect(agent.clock.listPendingDelays()).toContain(IDLE_TIMEOUT_MS);

    await device.client.signOut();

    await expect.poll(agent.clock.listPendingDelays).not.toContain(IDLE_TIMEOUT_MS);
  });

  it('expires while idle, and is then reopened by the next request', async () => {
    const { server, storage } = await openSftpEntry();

    system.agent.clock.advanceTime(IDLE_TIMEOUT_MS);
    await expect.poll(() => system.agent.clock.listPendingDelays()).not.toContain(IDLE_TIMEOUT_MS);

    await expect.poll(() => storage.listFiles('/')).toEqual([]);
    expect(server.receivedPasswords).toHaveLength(2);
  });
});
