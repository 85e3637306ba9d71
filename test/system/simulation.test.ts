import type { Account } from '@tuckloft/core/client/account';
import { STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { describe, expect, it } from 'vitest';
import type { DiskCall } from '../support/vault/intercepted-disk';
import { runSimulation, simulateSeed } from '../support/simulation/run-simulation';
import type { PhotoStep, SimulationStep } from '../support/simulation/simulation-steps';
import { setUpSystemSuite } from '../support/system/system-suite';

// test/faults runs 1,000 seeds.
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

const { hub } = await setUpSystemSuite();

function createPhotoSteps(...types: PhotoStep['type'][]): SimulationStep[] {
  return types.map((type) => ({
    group: 'photo',
    type,
    phoneIndex: 0,
    nodeIndex: 0,
    photoNumber: 1,
    isAwaited: true,
  }));
}

/** Makes the node compare only size and time before a photo is freed. */
function removeReadCheck(account: Account): Account {
  return {
    ...account,
    getSpaceConnection(spaceId) {
      const connection = account.getSpaceConnection(spaceId);
      return {
        ...connection,
        call: (name, input, options) =>
          connection.call(name, Object.assign({}, input, { check: 'stat' }), options),
      };
    },
  };
}

describe('two phones, two nodes and a hub', () => {
  it.each(SEEDS)('lose nothing and converge with seed %i', async (seed) => {
    await expect(simulateSeed(hub, seed)).resolves.toBeUndefined();
  });
});

describe('the simulation', () => {
  it('fails without the read before freeing', async () => {
    const steps = createPhotoSteps('takePhoto', 'backUp', 'flipByte', 'freeUp');
    await expect(runSimulation(hub, steps, { wrapBackupAccount: removeReadCheck })).rejects.toThrow(
      'a freed photo is intact on no node',
    );
  });

  it('fails without the flush of a staged file', async () => {
    const isFlushRemoved = ({ path }: DiskCall) => path.startsWith(STAGING_DIRECTORY);
    const steps = createPhotoSteps('takePhoto', 'backUp', 'freeUp');
    await expect(runSimulation(hub, steps, { isFlushRemoved })).rejects.toThrow(
      'a freed photo is intact on no node',
    );
  });
});
