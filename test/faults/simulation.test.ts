import { it } from 'vitest';
import { simulateSeed } from '../support/simulation/run-simulation';
import { setUpSystemSuite } from '../support/system/system-suite';

const SEED_TIMEOUT_MS = 180_000;

/** `range` is one seed, such as `17`, or the first and last, such as `1-500`. */
function listSeeds(range: string): number[] {
  const [firstSeed = 1, lastSeed = firstSeed] = range.split('-').map(Number);
  return Array.from({ length: lastSeed - firstSeed + 1 }, (_value, index) => firstSeed + index);
}

const { hub } = await setUpSystemSuite();

it.each(listSeeds(process.env.SIMULATION_SEEDS ?? '1-1000'))(
  'two phones, two nodes and a hub lose nothing and converge with seed %i',
  (seed) => simulateSeed(hub, seed),
  SEED_TIMEOUT_MS,
);
