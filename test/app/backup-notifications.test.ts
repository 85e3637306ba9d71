import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import { openPreferences } from '@tuckloft/app/src/account/preferences';
import {
  OVERDUE_DELAY_MS,
  watchBackupNotifications,
  type WatchedBackupState,
} from '@tuckloft/app/src/features/notifications/backup-notifications';
import type { Notifier } from '@tuckloft/app/src/features/notifications/notifier';
import { systemClock } from '@tuckloft/core/ports/clock';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createTestLogger } from '../support/test-logger';

const START_MS = Date.UTC(2027, 0, 10);

async function startWatching() {
  const { logger } = createTestLogger('app');
  const database = openSqliteDatabase(':memory:');
  onTestFinished(database.close);
  const preferences = await openPreferences({ database, logger, addCloseTask: () => () => {} });
  const backupStore = createStore<WatchedBackupState>(() => ({
    settings: { enabled: true, lastRunAt: null },
    lastPass: null,
  }));
  const system = {
    nowMs: START_MS,
    shownBodies: [] as string[],
    reminderTimeMs: null as number | null,
  };
  const notifier: Notifier = {
    getPermission: async () => 'granted',
    requestPermission: async () => {},
    showNotification: async ({ body }) => void system.shownBodies.push(body),
    scheduleNotification: async (_notification, timeMs) => void (system.reminderTimeMs = timeMs),
    cancelNotification: async () => void (system.reminderTimeMs = null),
  };
  const parts = {
    backupStore,
    preferences,
    notifier,
    logger,
    clock: { ...systemClock, now: () => system.nowMs },
  };
  const stopWatching = watchBackupNotifications(parts);
  await expect.poll(() => system.reminderTimeMs).not.toBeNull();

  function finishPass(verifiedCount: number, failedCount: number) {
    const finishedAt = new Date(system.nowMs).toISOString();
    backupStore.setState({ lastPass: { finishedAt, verifiedCount, failedCount } });
  }

  return { parts, system, finishPass, stopWatching };
}

test('a finished backup is announced with its count', async () => {
  const { system, finishPass } = await startWatching();

  finishPass(20, 0);

  await expect.poll(() => system.shownBodies).toEqual(['20 items backed up and verified.']);
});

test('a backup with failed items is announced as failed', async () => {
  const { system, finishPass } = await startWatching();

  finishPass(18, 2);

  await expect.poll(() => system.shownBodies[0]).toContain('2 items could not be backed up');
});

test('a backup is not announced while that notification is turned off', async () => {
  const { parts, system, finishPass } = await startWatching();

  parts.preferences.setState({ notifyBackupResults: false });
  finishPass(20, 0);
  parts.preferences.setState({ notifyBackupResults: true });
  finishPass(1, 0);

  await expect.poll(() => system.shownBodies).toEqual(['1 item backed up and verified.']);
});

test('the reminder is due three days after backup is turned on', async () => {
  const { system } = await startWatching();

  expect(system.reminderTimeMs).toBe(START_MS + OVERDUE_DELAY_MS);
});

test('a successful backup postpones the reminder', async () => {
  const { parts, system } = await startWatching();
  const lastRunAt = new Date(START_MS + DAY_MS).toISOString();

  parts.backupStore.setState({ settings: { enabled: true, lastRunAt } });

  await expect.poll(() => system.reminderTimeMs).toBe(START_MS + DAY_MS + OVERDUE_DELAY_MS);
});

test('restarting the app does not postpone the reminder', async () => {
  const { parts, system, stopWatching } = await startWatching();
  stopWatching();
  system.reminderTimeMs = null;
  system.nowMs += DAY_MS;

  watchBackupNotifications(parts);

  await expect.poll(() => system.reminderTimeMs).toBe(START_MS + OVERDUE_DELAY_MS);
});

test('turning backup off cancels the reminder', async () => {
  const { parts, system } = await startWatching();

  parts.backupStore.setState({ settings: { enabled: false, lastRunAt: null } });

  await expect.poll(() => system.reminderTimeMs).toBeNull();
});

test('turning backup on asks for permission to notify', async () => {
  const { parts } = await startWatching();
  vi.spyOn(parts.notifier, 'getPermission').mockResolvedValue('undetermined');
  const requestPermission = vi.spyOn(parts.notifier, 'requestPermission');
  parts.backupStore.setState({ settings: { enabled: false, lastRunAt: null } });

  parts.backupStore.setState({ settings: { enabled: true, lastRunAt: null } });

  await expect.poll(() => requestPermission).toHaveBeenCalledOnce();
});
