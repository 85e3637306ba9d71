import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { createMediaWorkerClient } from '@tuckloft/agent/media/media-worker-client';
import { startAgent, type AgentOptions } from '@tuckloft/agent/serve/start-agent';
import type { HubClient } from '@tuckloft/core/hub-client/hub-client';
import type { Vault } from '@tuckloft/vault/create-vault';
import type { Disk } from '@tuckloft/vault/disk/disk';
import type { CleanupStack } from '../cleanup-stack';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTestClock, type TestClock } from '../test-clock';
import { createTestLogger } from '../test-logger';
import { waitForState } from '../wait-for-state';

/** One lazily started process serves every agent of a test file. */
const mediaWorker = createMediaWorkerClient(['--import', 'tsx']);

export interface TestAgentOptions extends Partial<
  Pick<
    AgentOptions,
    'name' | 'storageDirectory' | 'homeDirectory' | 'port' | 'network' | 'lookup' | 'mediaWorker'
  >
> {
  hubUrl: string;
  clock?: TestClock;
  wrapDisk?(disk: Disk): Disk;
}

export interface TestAgent {
  nodeId: string;
  storageDirectory: string;
  homeDirectory: string;
  clock: TestClock;
  logLines: string[];
  /** The running node. It is a new one after each start. */
  getVault(): Vault;
  /** Waits until the unclaimed node has a code. */
  getPairingCode(): Promise<string>;
  waitUntilConnected(): Promise<void>;
  /** Starts the node again with the same directories. By default it waits for the hub. */
  start(options?: { waitForHub: boolean }): Promise<void>;
  stop(): Promise<void>;
  restart(): Promise<void>;
}

/** Runs a real agent on temporary directories and on 127.0.0.1. */
export async function startTestAgent(
  cleanup: CleanupStack,
  options: TestAgentOptions,
): Promise<TestAgent> {
  const storageDirectory = options.storageDirectory ?? (await createTemporaryDirectory(cleanup));
  const homeDirectory = options.homeDirectory ?? (await createTemporaryDirectory(cleanup));
  const clock = options.clock ?? createTestClock();
  const { logger, lines: logLines } = createTestLogger('agent');
  let vault: Vault | null = null;

  function getVault(): Vault {
    if (!vault) throw new Error('the agent is stopped');
    return vault;
  }

  async function waitUntilConnected(): Promise<void> {
    await waitForState(getVault().hubStatus, ({ isConnected }) => isConnected);
  }

  async function start({ waitForHub } = { waitForHub: true }): Promise<void> {
    vault = await startAgent({
      port: 0,
      mediaWorker,
      ...options,
      name: options.name ?? 'Study PC',
      host: '127.0.0.1',
      disk: options.wrapDisk?.(createNodeDisk(storageDirectory)),
      storageDirectory,
      homeDirectory,
      clock,
      logger,
    });
    if (waitForHub) await waitUntilConnected();
  }

  async function stop(): Promise<void> {
    const stoppingVault = vault;
    vault = null;
    await stoppingVault?.close();
  }

  cleanup.add(mediaWorker.stopWorker);
  cleanup.add(stop);
  await start({ waitForHub: false });
  return {
    nodeId: getVault().nodeId,
    storageDirectory,
    homeDirectory,
    clock,
    logLines,
    getVault,
    getPairingCode: () => waitForState(getVault().hubStatus, ({ pairing }) => pairing?.code),
    waitUntilConnected,
    start,
    stop,
    restart: () => stop().then(() => start()),
  };
}

/** Claims `agent` for the user of `hubClient`. */
export async function pairTestAgent(
  agent: Pick<TestAgent, 'getPairingCode'>,
  hubClient: HubClient,
) {
  const { node } = await hubClient.call('POST /nodes/claim', {
    code: await agent.getPairingCode(),
  });
  const privateSpaceId = node.spaces.find(({ kind }) => kind === 'private')?.id;
  const sharedSpaceId = node.spaces.find(({ kind }) => kind === 'shared')?.id;
  if (!privateSpaceId || !sharedSpaceId) throw new Error(`node ${node.id} lacks a space`);
  return { node, privateSpaceId, sharedSpaceId };
}
