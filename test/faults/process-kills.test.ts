import { randomBytes, randomInt } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { hashLocalFile } from '@tuckloft/agent/cli/local/file-source';
import { iterateFiles } from '@tuckloft/core/file-index/file-pages';
import type { FileSource } from '@tuckloft/core/ports/local-files';
import { CHUNK_BYTES } from '@tuckloft/core/rules/limits';
import { isConnectivityError } from '@tuckloft/core/transfers/retries';
import { STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { expect, it } from 'vitest';
import { startTestDevice } from '../support/system/client-fixture';
import { createCleanupStack, type CleanupStack } from '../support/cleanup-stack';
import {
  buildTestPrograms,
  startBuiltAgent,
  startBuiltHub,
} from '../support/programs/program-fixture';
import { hashContent } from '../support/vault/space-client';
import { waitUntil } from '../support/wait-until';

const ROUND_COUNT = 100;
const RETRY_DELAY_MS = 100;
const MAX_KILL_DELAY_MS = 150;
const MAX_FILES_BEFORE_KILL = 30;
const SETTLE_TIMEOUT_MS = 120_000;
/** One sender per entry. The last one's files have a chunk to resume from. */
const FILE_SIZES = [1_000, 1_000, 50_000, 300_000, CHUNK_BYTES + 1_000];

async function startSystem(cleanup: CleanupStack) {
  const programs = await buildTestPrograms(cleanup);
  const hub = await startBuiltHub(cleanup, programs);
  const { account, email } = await startTestDevice(cleanup, hub);
  const agent = await startBuiltAgent(cleanup, programs, {
    hubUrl: hub.url,
    owner: account.hub,
    name: 'attic',
  });
  await account.nodes.refreshNodes();
  const spaceId = agent.node.spaces.find(({ kind }) => kind === 'private')?.id ?? '';
  const directory = join(agent.storageDirectory, 'Private', email);
  const confirmed = { hashesByPath: new Map<string, string>(), sizeBytes: 0 };
  return { hub, agent, account, spaceId, directory, confirmed };
}

type System = Awaited<ReturnType<typeof startSystem>>;

async function uploadUntilConfirmed(
  { account, spaceId, confirmed }: System,
  path: string,
  sizeBytes: number,
) {
  const bytes = randomBytes(sizeBytes);
  const source: FileSource = {
    stat: async () => ({ sizeBytes, modifiedAtMs: Date.UTC(2026, 0) }),
    async *read(offset) {
      yield bytes.subarray(offset);
    },
  };
  while (!confirmed.hashesByPath.has(path)) {
    try {
      await account.uploader.uploadFile({ spaceId, path, source, resumeKey: path });
      confirmed.hashesByPath.set(path, hashContent(bytes));
      confirmed.sizeBytes += sizeBytes;
    } catch (error) {
      if (!isConnectivityError(error)) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}

/** Every sender has an upload in flight at each kill, and finishes it after the restart. */
async function killDuringUploads(system: System, roundNumber: number): Promise<void> {
  await uploadUntilConfirmed(system, `/${roundNumber}-first`, 1_000);
  let areBothKilled = false;
  const senders = FILE_SIZES.map(async (sizeBytes, senderIndex) => {
    for (let fileIndex = 0; !areBothKilled; fileIndex++) {
      await uploadUntilConfirmed(system, `/${roundNumber}-${senderIndex}-${fileIndex}`, sizeBytes);
    }
  });

  async function killAndRestart(): Promise<void> {
    const { hub, agent, confirmed } = system;
    // Counting files, not time, puts the kills among commits on a slow machine too.
    const fileCount = confirmed.hashesByPath.size + randomInt(1, MAX_FILES_BEFORE_KILL);
    await waitUntil(() => confirmed.hashesByPath.size >= fileCount);
    for (const { process } of roundNumber % 2 === 0 ? [hub, agent] : [agent, hub]) {
      await sleep(randomInt(MAX_KILL_DELAY_MS));
      const { exitCode } = await process.stop('SIGKILL');
      expect(exitCode, 'the process had exited by itself').toBeNull();
    }
    areBothKilled = true;
    agent.process = agent.startProcess();
    hub.process = await hub.startProcess();
    // A hub that is not receiving the node's changes would have nothing to lose in the next round.
    await agent.process.waitForOutput(/Connected to/);
  }

  await Promise.all([...senders, killAndRestart()]);
}

async function listHubHashes({ account, spaceId }: System): Promise<Record<string, string>> {
  const hashesByPath: Record<string, string> = {};
  const files = iterateFiles(
    (query) => account.hub.call('GET /spaces/:id/files', { ...query, id: spaceId }),
    {},
  );
  for await (const { path, contentHash } of files) hashesByPath[path] = contentHash;
  return hashesByPath;
}

async function listDiskHashes({ directory }: System): Promise<Record<string, string>> {
  const hashesByPath: Record<string, string> = {};
  for (const name of await readdir(directory))
    hashesByPath[`/${name}`] = await hashLocalFile(join(directory, name));
  return hashesByPath;
}

it('loses nothing when the agent and the hub are each killed 100 times during uploads', async ({
  onTestFinished,
  annotate,
}) => {
  const cleanup = createCleanupStack();
  onTestFinished(cleanup.runAll);
  const system = await startSystem(cleanup);
  const { account, agent, confirmed } = system;

  for (let roundNumber = 0; roundNumber < ROUND_COUNT; roundNumber++) {
    await killDuringUploads(system, roundNumber);
  }

  const expectedHashes = Object.fromEntries(confirmed.hashesByPath);
  const getUsedBytes = async () => (await account.hub.call('GET /nodes', {})).nodes[0]?.usedBytes;
  expect(await listDiskHashes(system)).toEqual(expectedHashes);
  await expect
    .poll(() => listHubHashes(system), { timeout: SETTLE_TIMEOUT_MS })
    .toEqual(expectedHashes);
  await expect.poll(getUsedBytes, { timeout: SETTLE_TIMEOUT_MS }).toBe(confirmed.sizeBytes);
  expect(await readdir(join(agent.storageDirectory, STAGING_DIRECTORY))).toEqual([]);
  await annotate(`${confirmed.hashesByPath.size} files, ${confirmed.sizeBytes} bytes`);
});
