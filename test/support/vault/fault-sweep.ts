import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { INDEX_PATH, STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import type { IndexFile } from '@tuckloft/vault/vault-context';
import { createCleanupStack, type CleanupStack } from '../cleanup-stack';
import { createCrashDisk, type CrashOutcome } from './crash-disk';
import { createMemoryIndexFile, startTestFileStore } from './file-store-fixture';
import { interceptDisk, type DiskCall, type DiskInterceptor } from './intercepted-disk';
import { readConsistentState, type StoredState } from './stored-state';
import type { SweepScenario } from './sweep-scenarios';

export const STATE_CHANGING_CALLS: DiskCall['name'][] = [
  'createDirectory',
  'write',
  'truncate',
  'flush',
  'rename',
  'remove',
  'flushDirectory',
];

export interface FaultMode extends CrashOutcome {
  /** `crash` fails the call and every later one. `failAfter` lets the call act before it fails. */
  effect: 'fail' | 'failAfter' | 'crash';
  losesIndex?: boolean;
}

export const FAULT_MODES = {
  'a failed call': { effect: 'fail', keepsNames: false, keepsContent: false },
  'a call that acts and then fails': {
    effect: 'failAfter',
    keepsNames: false,
    keepsContent: false,
  },
  'a killed process': { effect: 'crash', keepsNames: true, keepsContent: true },
  'a power cut': { effect: 'crash', keepsNames: false, keepsContent: false },
  'a power cut that keeps names': { effect: 'crash', keepsNames: true, keepsContent: false },
  'a power cut that keeps content': { effect: 'crash', keepsNames: false, keepsContent: true },
  'a power cut that destroys the index': {
    effect: 'crash',
    keepsNames: false,
    keepsContent: false,
    losesIndex: true,
  },
} satisfies Record<string, FaultMode>;

export interface SweepOptions {
  /** By default only the calls that change the disk are counted. */
  includesReads?: boolean;
  /** Turns the matching flushes into no-ops, as if the code did not make them. */
  isFlushRemoved?(call: DiskCall): boolean;
}

function createFaultInjector(mode: FaultMode, faultIndex: number, options: SweepOptions) {
  const injector = { isArmed: false, hasCrashed: false, calls: [] as DiskCall[] };
  const interceptCall: DiskInterceptor = async <Result>(
    call: DiskCall,
    proceed: () => Promise<Result>,
  ) => {
    const isCounted =
      injector.isArmed && (options.includesReads || STATE_CHANGING_CALLS.includes(call.name));
    const isFault = isCounted && injector.calls.push(call) - 1 === faultIndex;
    injector.hasCrashed ||= isFault && mode.effect === 'crash';
    // SQLite reports a failed commit only when it has rolled back.
    if (isFault && mode.effect === 'failAfter' && call.path !== INDEX_PATH) await proceed();
    if (isFault || injector.hasCrashed) throw new TuckloftError('disk_error');
    return call.name.startsWith('flush') && options.isFlushRemoved?.(call)
      ? (undefined as Result)
      : proceed();
  };
  return { injector, interceptCall };
}

/** SQLite's commit is taken as one atomic, durable write. */
export function interceptIndexFile(
  indexFile: IndexFile,
  interceptCall: DiskInterceptor,
): IndexFile {
  return {
    ...indexFile,
    async open() {
      const database = await indexFile.open();
      return {
        ...database,
        runBatch: (statements) =>
          interceptCall({ name: 'write', path: INDEX_PATH }, () => database.runBatch(statements)),
      };
    },
  };
}

async function runTrial(
  cleanup: CleanupStack,
  scenario: SweepScenario,
  mode: FaultMode,
  faultIndex: number,
  options: SweepOptions,
) {
  const { injector, interceptCall } = createFaultInjector(mode, faultIndex, options);
  const crashDisk = createCrashDisk();
  const indexFile = createMemoryIndexFile(cleanup);
  const store = await startTestFileStore(cleanup, {
    disk: interceptDisk(crashDisk.disk, interceptCall),
    indexFile: interceptIndexFile(indexFile, interceptCall),
  });
  // Without background work, each trial makes the same calls in the same order.
  await Promise.all(store.getInstance().features.map((feature) => feature.stop()));
  const runAction = await scenario(store);
  const initialState = await readConsistentState(store);

  injector.isArmed = true;
  const [{ status }] = await Promise.allSettled([runAction()]);
  injector.isArmed = false;
  const states: StoredState[] = injector.hasCrashed ? [] : [await readConsistentState(store)];

  const { disk } = createCrashDisk(crashDisk.getTreeAfterCrash(mode));
  injector.hasCrashed = true;
  await store.stop();
  if (mode.losesIndex) await indexFile.delete();
  states.push(await readConsistentState(await startTestFileStore(cleanup, { disk, indexFile })));
  assert.deepEqual(
    await disk.listDirectory(STAGING_DIRECTORY),
    [],
    'the staging directory is not empty',
  );
  return { initialState, states, isConfirmed: status === 'fulfilled', calls: injector.calls };
}

/**
 * Runs `scenario` once per disk call, with the fault at that call, and then restarts the node.
 * Rejects unless the action happened completely or, if it was not confirmed, not at all.
 * Returns the number of trials.
 */
export async function sweepFaults(
  scenario: SweepScenario,
  mode: FaultMode,
  options: SweepOptions = {},
): Promise<number> {
  const cleanup = createCleanupStack();
  const { includesReads } = options;
  const baseline = await runTrial(cleanup, scenario, mode, -1, { includesReads }).finally(
    cleanup.runAll,
  );
  const [finalState] = baseline.states;
  assert.ok(baseline.isConfirmed, 'the action fails without a fault');
  assert.notDeepEqual(finalState, baseline.initialState, 'the action changes nothing');

  // The last index is past every call, so it crashes just after the confirmation.
  for (let faultIndex = 0; faultIndex <= baseline.calls.length; faultIndex++) {
    try {
      const { initialState, states, isConfirmed } = await runTrial(
        cleanup,
        scenario,
        mode,
        faultIndex,
        options,
      );
      for (const state of states) {
        if (isConfirmed || !isDeepStrictEqual(state, initialState))
          assert.deepEqual(state, finalState);
      }
    } catch (cause) {
      throw new Error(
        `inconsistent after a fault at ${JSON.stringify(baseline.calls[faultIndex] ?? 'the end')}`,
        { cause },
      );
    } finally {
      await cleanup.runAll();
    }
  }
  return baseline.calls.length + 1;
}
