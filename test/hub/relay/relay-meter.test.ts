import { createRelayMeter } from '@tuckloft/hub/relay/relay-meter';
import { expect, it, vi } from 'vitest';
import { createTestLogger } from '../../support/test-logger';
import { createMemoryRelayAccounts } from '../../support/network/test-relay';

/** A meter on a clock that stands still until `runSync`. */
function createMeter(bytesPerSecond: number | null) {
  const { account, accounts } = createMemoryRelayAccounts(bytesPerSecond);
  const timers = new Set<() => void>();
  let now = 0;
  const clock = {
    now: () => now,
    setTimeout(callback: () => void) {
      timers.add(callback);
      return () => timers.delete(callback);
    },
  };
  const { logger } = createTestLogger('meter');
  const meter = createRelayMeter({ accounts, clock, logger }, 'user', bytesPerSecond);

  async function runSync(): Promise<void> {
    now += 60_000;
    for (const callback of timers) callback();
    timers.clear();
    await new Promise(setImmediate);
  }
  return { meter, account, accounts, runSync };
}

it('reports the time that the counted bytes need at the rate', () => {
  const { meter } = createMeter(2e6);

  meter.countBytes(1e6);

  expect(meter.countBytes(1e6).backlogMs).toBe(1000);
});

it('never delays an account without a limit', () => {
  expect(createMeter(null).meter.countBytes(1e9).backlogMs).toBe(0);
});

it('applies a new plan to links that are already open', async () => {
  const { meter, account, runSync } = createMeter(2e6);
  meter.countBytes(1e6);

  account.bytesPerSecond = 25e6;
  await runSync();

  expect(meter.countBytes(1e6).backlogMs).toBe(40);
});

it("shares an account's rate with its traffic on other instances", async () => {
  const { meter, account, runSync } = createMeter(2e6);
  meter.countBytes(1e6);
  await runSync();

  meter.countBytes(1e6);
  account.usedBytes += 1e6;
  await runSync();

  expect(meter.countBytes(1e6).backlogMs).toBe(1000);
});

it('keeps the count through a database failure', async () => {
  const { meter, account, accounts, runSync } = createMeter(2e6);
  vi.spyOn(accounts, 'addUsage').mockRejectedValueOnce(new Error('database is down'));
  meter.countBytes(1e6);
  await runSync();

  await meter.close();

  expect(account.usedBytes).toBe(1e6);
});
