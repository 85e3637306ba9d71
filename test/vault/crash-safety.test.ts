import { INTENT_PATH, STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { describe, expect, it } from 'vitest';
import { FAULT_MODES, sweepFaults } from '../support/vault/fault-sweep';
import type { DiskCall } from '../support/vault/intercepted-disk';
import { SWEEP_SCENARIOS } from '../support/vault/sweep-scenarios';

// test/faults runs every scenario in every mode, and fails reads too.
describe.each(['upload', 'edit', 'move', 'copy', 'delete', 'restore'] as const)(
  '%s',
  (scenarioName) => {
    it.each(['a failed call', 'a power cut'] as const)(
      'is atomic under %s at each step',
      async (modeName) => {
        expect(
          await sweepFaults(SWEEP_SCENARIOS[scenarioName], FAULT_MODES[modeName]),
        ).toBeGreaterThan(8);
      },
    );
  },
);

describe('the sweep', () => {
  it.each<[string, keyof typeof FAULT_MODES, (call: DiskCall) => boolean]>([
    ['staged file', 'a power cut', ({ path }) => path.startsWith(STAGING_DIRECTORY)],
    ['directories', 'a power cut', ({ path }) => path === '/Shared' || path.endsWith('/versions')],
    ['intent', 'a power cut that keeps names', ({ path }) => path === INTENT_PATH],
    ['journal', 'a power cut that destroys the index', ({ path }) => path.endsWith('.jsonl')],
  ])('fails without the flush of the %s', async (_flushName, modeName, isFlushRemoved) => {
    await expect(
      sweepFaults(SWEEP_SCENARIOS.edit, FAULT_MODES[modeName], { isFlushRemoved }),
    ).rejects.toThrow('inconsistent after a fault');
  });
});
