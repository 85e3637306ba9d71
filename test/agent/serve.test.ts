import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { openAgentLog } from '@tuckloft/agent/serve/agent-log';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { startTestAgent } from '../support/system/agent-fixture';
import { createCleanupStack } from '../support/cleanup-stack';
import { startTestHub, type TestHub } from '../support/system/hub-fixture';
import {
  buildTestPrograms,
  createCommandLine,
  type BuiltPrograms,
} from '../support/programs/program-fixture';
import { createTemporaryDirectory } from '../support/temporary-directory';

const fileCleanup = createCleanupStack();
const cleanup = createCleanupStack();
let programs: BuiltPrograms;
let hub: TestHub;

beforeAll(async () => {
  [programs, hub] = await Promise.all([buildTestPrograms(fileCleanup), startTestHub(fileCleanup)]);
});
afterEach(cleanup.runAll);
afterAll(fileCleanup.runAll);

async function startServe(options: { hubUrl?: string; storageDirectory?: string } = {}) {
  const { hubUrl = hub.url, storageDirectory = await createTemporaryDirectory(cleanup) } = options;
  const commandLine = await createCommandLine(cleanup, programs);
  const fixedArguments = ['--name', 'Attic', '--host', '127.0.0.1', '--port', '0'];
  return {
    commandLine,
    serve: commandLine.start(
      'serve',
      '--hub',
      hubUrl,
      '--storage',
      storageDirectory,
      ...fixedArguments,
    ),
  };
}

it('prints a code that pairs it, and then shows as online in its status', async () => {
  const { commandLine, serve } = await startServe();
  const [, code = ''] = await serve.waitForOutput(/^Pairing code: (\w{8})$/m);

  await (await hub.signIn()).client.call('POST /nodes/claim', { code });

  await expect
    .poll(async (): Promise<unknown> =>
      JSON.parse((await commandLine.run('status', '--json')).stdout),
    )
    .toMatchObject({ name: 'Attic', status: 'online', health: { disk: 'ok' } });
});

it('exits with 0 on SIGTERM, after which status says that no node runs', async () => {
  const { commandLine, serve } = await startServe();
  await serve.waitForOutput(/Pairing code/);

  expect(await serve.stop('SIGTERM')).toMatchObject({ exitCode: 0, stderr: '' });
  expect((await commandLine.run('status')).stderr).toContain('No node is running');
});

it('says so and keeps trying when the server cannot be reached', async () => {
  const { commandLine, serve } = await startServe({
    hubUrl: `http://127.0.0.1:${await findFreePort()}`,
  });

  await serve.waitForOutput(/The server cannot be reached/);

  await expect
    .poll(async () => (await commandLine.run('status')).stdout)
    .toMatch(/Status: +offline \(The server cannot be reached\)/);
});

it('fails with one line when the storage folder cannot be written', async () => {
  const filePath = join(await createTemporaryDirectory(cleanup), 'file');
  await writeFile(filePath, '');
  const storageDirectory = join(filePath, 'storage');

  const { serve } = await startServe({ storageDirectory });

  expect(await serve.waitForExit()).toMatchObject({
    exitCode: 1,
    stderr: `tuckloft: ${storageDirectory}: not a directory\n`,
  });
});

it('refuses a storage folder that another agent is using', async () => {
  const { storageDirectory } = await startTestAgent(cleanup, { hubUrl: hub.url });

  const { serve } = await startServe({ storageDirectory });

  expect(await serve.waitForExit()).toMatchObject({
    exitCode: 1,
    stderr: `tuckloft: Another Tuckloft is already using ${storageDirectory}\n`,
  });
});

it('refuses a home folder that another agent is using', async () => {
  const { homeDirectory } = await startTestAgent(cleanup, { hubUrl: hub.url });

  await expect(startTestAgent(cleanup, { hubUrl: hub.url, homeDirectory })).rejects.toThrow(
    'already running',
  );
});

it('keeps a bounded number of log files', async () => {
  const directory = await createTemporaryDirectory(cleanup);
  const log = openAgentLog(directory, '1K');

  for (let index = 0; index < 10; index++) log.logger.info({}, 'x'.repeat(1100));
  await log.close();

  expect(await readdir(join(directory, 'logs'))).toHaveLength(5);
});

it('logs the cause of a disk error without the name of the file', async () => {
  const directory = await createTemporaryDirectory(cleanup);
  const log = openAgentLog(directory);

  await createNodeDisk(directory)
    .openFile('/Private/my diagnosis.pdf', 'read')
    .catch((err: unknown) => log.logger.warn({ err }, 'read failed'));
  await log.close();

  const text = await readFile(join(directory, 'logs/agent.log'), 'utf8');
  expect(text).toContain('ENOENT');
  expect(text).not.toContain('diagnosis');
});
