import { setTimeout as sleep } from 'node:timers/promises';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { CleanupStack } from '../cleanup-stack';
import type { SweepOptions } from '../vault/fault-sweep';
import { generateEmail, type TestHub } from '../system/hub-fixture';
import { createTestClock } from '../test-clock';
import { startSimulatedNode, type SimulatedNode } from './simulated-node';
import { startSimulatedPhone, type SimulatedPhoneOptions } from './simulated-phone';

const CLOCK_JUMP_MS = 500;
const MIN_JUMP_INTERVAL_MS = 4;
const MAX_JUMP_INTERVAL_MS = 100;
const TIMEOUT_MS = 45_000;

/** Defects to hand in, which the simulation is expected to find. */
export type SimulationDefects = Pick<SweepOptions, 'isFlushRemoved'> &
  Pick<SimulatedPhoneOptions, 'wrapBackupAccount'>;

/** What the users asked for and were told. The invariants compare it with the disks. */
export interface UserHistory {
  /** Once its transfer is done, `node` must hold a text that starts with `textPrefix`. */
  writes: { transferId: string; node: SimulatedNode; textPrefix: string }[];
  notesByHash: Map<string, string>;
  /** Only these may be in a trash. */
  deletedFiles: FileEntry[];
  /** Only these may be old versions. */
  replacedTexts: Set<string>;
  freedTexts: Set<string>;
}

/** Starts a new account on `hub`, with two phones and two nodes that share one clock. */
export async function startWorld(cleanup: CleanupStack, hub: TestHub, defects: SimulationDefects) {
  const clock = createTestClock();
  const email = generateEmail();
  const startPhone = (deviceName: string) =>
    startSimulatedPhone(cleanup, hub, { ...defects, email, deviceName, clock });
  const phones = [await startPhone('Phone 0'), await startPhone('Phone 1')] as const;
  const owner = phones[0].getAccount().hub;
  const startNode = (name: string) =>
    startSimulatedNode(cleanup, { ...defects, hubUrl: hub.url, name, owner, clock });
  const nodes = await Promise.all([startNode('Node 0'), startNode('Node 1')]);
  for (const phone of phones) {
    await phone.getAccount().nodes.refreshNodes();
    await phone.setTarget(nodes[0].privateSpaceId);
  }

  const history: UserHistory = {
    writes: [],
    notesByHash: new Map(),
    deletedFiles: [],
    replacedTexts: new Set(),
    freedTexts: new Set(),
  };
  const runningTasks = new Set<Promise<unknown>>();
  const failures: unknown[] = [];

  /** Starts a user's action. A refusal is a valid outcome, and any other error is a failure. */
  function startTask(action: Promise<unknown>): void {
    const task = action
      .catch((error: unknown) => error instanceof TuckloftError || failures.push(error))
      .finally(() => runningTasks.delete(task));
    runningTasks.add(task);
  }

  /** Jumps the clock until `assertState` passes, and throws its last error on timeout. */
  async function advanceUntil(assertState: () => unknown): Promise<void> {
    const startedAtMs = performance.now();
    for (;;) {
      if (failures.length > 0) throw failures[0];
      try {
        await assertState();
        return;
      } catch (error) {
        if (performance.now() - startedAtMs > TIMEOUT_MS) throw error;
      }
      clock.advanceTime(CLOCK_JUMP_MS);
      // The jumps slow down, so that on a slow machine a request can finish before its timeout.
      const intervalMs = Math.max(MIN_JUMP_INTERVAL_MS, (performance.now() - startedAtMs) / 40);
      await sleep(Math.min(MAX_JUMP_INTERVAL_MS, intervalMs));
    }
  }

  return { hub, phones, nodes, history, runningTasks, failures, startTask, advanceUntil };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
