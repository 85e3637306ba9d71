import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createNodeHasher } from '@tuckloft/agent/adapters/hasher';
import { AGENT_VERSION } from '@tuckloft/agent/cli/version';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { HubClient } from '@tuckloft/core/hub-client/hub-client';
import type { Clock } from '@tuckloft/core/ports/clock';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { createVault, type Vault } from '@tuckloft/vault/create-vault';
import { pairTestAgent } from '../system/agent-fixture';
import type { CleanupStack } from '../cleanup-stack';
import { createCrashDisk } from '../vault/crash-disk';
import {
  FAULT_MODES,
  interceptIndexFile,
  STATE_CHANGING_CALLS,
  type FaultMode,
  type SweepOptions,
} from '../vault/fault-sweep';
import { createMemoryIndexFile } from '../vault/file-store-fixture';
import { interceptDisk, type DiskCall } from '../vault/intercepted-disk';
import { createTestLogger } from '../test-logger';
import { waitForState } from '../wait-for-state';
import { listDiskEntries } from './disk-entries';
import { createPartitionedNetwork, type Partition } from './simulated-network';

interface SimulatedNodeOptions extends Pick<SweepOptions, 'isFlushRemoved'> {
  hubUrl: string;
  name: string;
  owner: HubClient;
  clock: Clock;
}

/** Runs the real node on a crash disk, and pairs it. After a crash it starts again by itself. */
export async function startSimulatedNode(cleanup: CleanupStack, options: SimulatedNodeOptions) {
  const network = createPartitionedNetwork(options.hubUrl);
  const indexFile = createMemoryIndexFile(cleanup);
  const stateStore = createMemorySecureStore();
  let crashDisk = createCrashDisk();
  let partition: Partition = 'none';
  let plannedCrash: { mode: FaultMode; writeCount: number } | null = null;
  let hasCrashed = false;
  let isRunning = false;
  let vault = startVault();
  cleanup.add(() => vault.then(stopVault));

  async function interceptCall<Result>(call: DiskCall, proceed: () => Promise<Result>) {
    const isFlush = call.name.startsWith('flush');
    // Lets requests arrive in the middle of a transaction, as they do on a real disk.
    if (isFlush) await yieldToEventLoop();
    const isCounted = isRunning && STATE_CHANGING_CALLS.includes(call.name);
    if (isCounted && plannedCrash && plannedCrash.writeCount-- === 0) crashNode(plannedCrash.mode);
    if (hasCrashed) throw new TuckloftError('disk_error');
    return isFlush && options.isFlushRemoved?.(call) ? (undefined as Result) : proceed();
  }

  async function startVault(): Promise<Vault> {
    const startedVault = await createVault({
      ...options,
      ...network.parts,
      platform: 'linux',
      agentVersion: AGENT_VERSION,
      disk: interceptDisk(crashDisk.disk, interceptCall),
      indexFile: interceptIndexFile(indexFile, interceptCall),
      stateStore,
      createHasher: createNodeHasher,
      logger: createTestLogger(options.name).logger,
    });
    isRunning = true;
    return startedVault;
  }

  function stopVault(runningVault: Vault): Promise<void> {
    isRunning = false;
    return runningVault.close();
  }

  function crashNode(mode: FaultMode): void {
    plannedCrash = null;
    hasCrashed = true;
    isRunning = false;
    network.setPartition('all');
    // What a killed process left unflushed stays so, and a later power cut can still drop it.
    const isPowerCut = !mode.keepsNames || !mode.keepsContent;
    if (isPowerCut) crashDisk = createCrashDisk(crashDisk.getTreeAfterCrash(mode));
    vault = vault.then(stopVault).then(async () => {
      if (mode.losesIndex) await indexFile.delete();
      // A flush that the crashed process has begun must fail before the disk works again.
      await yieldToEventLoop();
      hasCrashed = false;
      network.setPartition(partition);
      return startVault();
    });
  }

  const getPairingCode = async () =>
    waitForState((await vault).hubStatus, ({ pairing }) => pairing?.code);
  const { node, ...spaceIds } = await pairTestAgent({ getPairingCode }, options.owner);

  return {
    id: node.id,
    ...spaceIds,
    /** Waits while the node restarts. */
    getVault: () => vault,
    /** The disk as another program sees it. */
    getDisk: () => crashDisk.disk,
    listDiskEntries: () =>
      listDiskEntries(crashDisk.getTreeAfterCrash(FAULT_MODES['a killed process'])),
    listDurableEntries: () =>
      listDiskEntries(crashDisk.getTreeAfterCrash(FAULT_MODES['a power cut'])),
    setPartition(nextPartition: Partition): void {
      partition = nextPartition;
      if (!hasCrashed) network.setPartition(partition);
    },
    /** The node crashes after `writeCount` more changes to its disk or index. Null cancels that. */
    planCrash(crash: { mode: FaultMode; writeCount: number } | null): void {
      plannedCrash = crash && { ...crash };
    },
    async restart(): Promise<void> {
      isRunning = false;
      vault = vault.then(stopVault).then(startVault);
      await vault;
    },
  };
}

export type SimulatedNode = Awaited<ReturnType<typeof startSimulatedNode>>;
