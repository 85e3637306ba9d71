import { createTestStore } from '@tuckloft/dev/stand-ins/test-store';
import { expect, it } from 'vitest';
import { enqueueRandomFile, getTransfer, waitForTransfer } from '../support/system/device-actions';
import { skipRelayDelay } from '../support/network/relay-shortcut';
import { startTestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';

const FREE_BYTES_PER_SECOND = 200_000;
/** Takes 100 seconds at the free rate, which is longer than the test may run. */
const FILE_BYTES = 100 * FREE_BYTES_PER_SECOND;

const { hub, cleanup } = await setUpSystemSuite();

it('speeds up a relayed upload in progress once Plus is bought', async () => {
  const store = await createTestStore();
  await hub.restart({
    ...store.environment,
    RELAY_FREE_BYTES_PER_SECOND: String(FREE_BYTES_PER_SECOND),
  });
  const { device, privateSpaceId } = await startTestSystem(cleanup, hub, {
    device: { overrideParts: skipRelayDelay },
  });
  const readRelayedBytes = async () =>
    (await device.account.hub.call('GET /account/plan', {})).relayBytesThisMonth;
  device.setRelayForced(true);
  const { transferId } = await enqueueRandomFile(cleanup, device, privateSpaceId, FILE_BYTES);
  await expect.poll(readRelayedBytes, { timeout: 40_000 }).toBeGreaterThan(0);
  expect(getTransfer(device, transferId).state).toBe('running');

  await device.account.hub.call('POST /purchases', {
    receipt: await store.issueReceipt({ store: 'apple' }),
  });

  expect(await waitForTransfer(device, transferId)).toMatchObject({ state: 'done', mode: 'relay' });
});
