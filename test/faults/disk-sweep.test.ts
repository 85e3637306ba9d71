import { describe, expect, it } from 'vitest';
import { FAULT_MODES, sweepFaults } from '../support/vault/fault-sweep';
import { SWEEP_SCENARIOS } from '../support/vault/sweep-scenarios';

describe.each(Object.entries(SWEEP_SCENARIOS))('%s', (_scenarioName, scenario) => {
  it.each(Object.entries(FAULT_MODES))(
    'is atomic under %s at each step',
    async (_modeName, mode) => {
      // A crash at a read leaves the same disk as a crash at the next write.
      const trialCount = await sweepFaults(scenario, mode, {
        includesReads: mode.effect === 'fail',
      });

      expect(trialCount).toBeGreaterThan(8);
    },
  );
});
