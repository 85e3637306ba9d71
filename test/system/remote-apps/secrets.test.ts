import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createRemoteAppService } from '@tuckloft/core/remote-apps/remote-app-service';
import { createRemoteStorageClient } from '@tuckloft/core/remote-apps/remote-storage-client';
import { SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import pg from 'pg';
import { expect, it } from 'vitest';
import {
  addRemoteApp,
  openRemoteApp,
  startSshServer,
  toSubmission,
} from '../../support/remote-servers/remote-app-fixture';
import { createTarget } from '../../support/remote-servers/remote-target';
import { startRouterApp } from '../../support/remote-servers/router-app';
import { startTestSystem } from '../../support/system/system-fixture';
import { setUpSystemSuite } from '../../support/system/system-suite';
import { createTestLogger } from '../../support/test-logger';

const { hub, cleanup } = await setUpSystemSuite();

async function readAllFiles(directory: string): Promise<string> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return (
    await Promise.all(
      files.map(({ parentPath, name }) => readFile(join(parentPath, name), 'latin1')),
    )
  ).join();
}

async function dumpHubDatabase(): Promise<string> {
  const client = new pg.Client({ connectionString: hub.databaseUrl });
  await client.connect();
  cleanup.add(() => client.end());
  return JSON.stringify(
    (await client.query("SELECT schema_to_xml('public', true, false, '')")).rows,
  );
}

async function startWithSftpEntry() {
  const system = await startTestSystem(cleanup, hub);
  const server = await startSshServer(cleanup);
  const { remoteApp } = await openRemoteApp(
    system,
    createTarget({ type: 'sftp', port: server.port }),
  );
  return { ...system, remoteApp, getService: () => createRemoteAppService(system.device.account) };
}

it('keeps a secret out of every hub request, log and disk', async () => {
  const secret = `secret-${randomUUID()}`;
  const hubRequests: string[] = [];
  const deviceLog = createTestLogger('client');
  const system = await startTestSystem(cleanup, hub, {
    device: {
      overrideParts: (parts) => ({
        logger: deviceLog.logger,
        fetch(url, init) {
          hubRequests.push(JSON.stringify([url, init]));
          return parts.fetch(url, init);
        },
      }),
    },
  });
  const { device, agent, node } = system;
  const service = createRemoteAppService(device.account);
  const ssh = await startSshServer(cleanup, { password: secret });
  const router = await startRouterApp(cleanup, {
    basicCredentials: `${SAMPLE_USERNAME}:${secret}`,
  });

  const session = await openRemoteApp(
    system,
    createTarget({ type: 'sftp', port: ssh.port, secret }),
  );
  await createRemoteStorageClient(session).listFiles('/');
  await openRemoteApp(system, createTarget({ type: 'router', port: router.port, secret }));
  // Each of these meets a server of another protocol, so its failure is logged.
  for (const type of ['web', 'webdav', 's3'] as const) {
    const submission = toSubmission(
      createTarget({ type, port: ssh.port, secret, bucket: 'files' }),
    );
    await expect(service.testConnection(node.id, submission)).rejects.toMatchObject({
      code: 'remote_failed',
    });
  }
  await device.stop();
  await agent.stop();

  const contents = {
    hubRequests: hubRequests.join(),
    hubLog: hub.logLines.join(),
    hubDatabase: await dumpHubDatabase(),
    agentLog: agent.logLines.join(),
    agentHome: await readAllFiles(agent.homeDirectory),
    agentStorage: await readAllFiles(agent.storageDirectory),
    deviceLog: deviceLog.lines.join(),
    deviceDatabases: await readAllFiles(device.databaseDirectory),
    secureStore: [...device.secureStore.items.values()].join(),
  };
  const encodings = [secret, btoa(`${SAMPLE_USERNAME}:${secret}`)];
  const holders = Object.entries(contents).filter(([, text]) =>
    encodings.some((encoding) => text.includes(encoding)),
  );
  expect(holders.map(([name]) => name)).toEqual(['secureStore']);
  // These show that the search covered the entry's own traffic, row and failures.
  expect(contents.hubRequests).toContain('Test app');
  expect(contents.hubDatabase).toContain(session.remoteApp.secretRef);
  expect(contents.agentLog).toContain('remote app request failed');
});

it('keeps the secret across a restart of the app', async () => {
  const { device, remoteApp, getService } = await startWithSftpEntry();

  await device.restart();

  await expect(getService().openSession(remoteApp)).resolves.toMatchObject({ remoteApp });
});

it('asks for the secret again after a reinstall that leaves the secure store intact', async () => {
  const { device, remoteApp, getService } = await startWithSftpEntry();

  await device.stop();
  await rm(device.databaseDirectory, { recursive: true });
  await device.start();
  await device.signIn();

  await expect(getService().openSession(remoteApp)).rejects.toMatchObject({
    code: 'secret_required',
  });
});

it('erases secrets and pins at sign-out', async () => {
  const { device } = await startWithSftpEntry();
  const listRemoteKeys = () =>
    [...device.secureStore.items.keys()].filter((key) => key.includes('.remote-'));
  expect(listRemoteKeys()).toHaveLength(2);

  await device.client.signOut();

  expect(listRemoteKeys()).toEqual([]);
});

it('withholds the secret from an address that was changed on the hub', async () => {
  const { device, remoteApp, getService } = await startWithSftpEntry();
  const { port } = await startRouterApp(cleanup);

  const changed = await device.account.hub.call('PUT /remote-apps/:id', {
    ...remoteApp,
    type: 'web',
    port,
  });

  await expect(getService().openSession(changed.remoteApp)).rejects.toMatchObject({
    code: 'secret_required',
  });
});

it('carries the secret over when this device edits the address', async () => {
  const system = await startTestSystem(cleanup, hub);
  const service = createRemoteAppService(system.device.account);
  const saved = await addRemoteApp(
    system,
    createTarget({ type: 'sftp', port: 22, secret: 'kept' }),
  );
  const { settings } = toSubmission(createTarget({ type: 'sftp', port: 2222 }));

  const edited = await service.saveRemoteApp(system.node.id, { settings, secret: null }, saved);

  expect(await service.credentials.readSecret(edited)).toEqual({ secret: 'kept' });
});
