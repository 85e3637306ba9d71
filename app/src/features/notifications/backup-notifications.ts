import type { BackupState } from '@tuckloft/core/backup/backup-state';
import { formatCount } from '@tuckloft/core/format/format-count';
import type { Clock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import type { PreferencesStore } from '../../account/preferences';
import type { AppNotification, Notifier } from './notifier';

export const OVERDUE_DELAY_MS = 3 * DAY_MS;

const OVERDUE_NOTIFICATION: AppNotification = {
  id: 'backup-overdue',
  title: 'No backup for three days',
  body: 'Open Tuckloft to see what the backup is waiting for.',
};

export interface WatchedBackupState extends Pick<BackupState, 'lastPass'> {
  settings: Pick<BackupState['settings'], 'enabled' | 'lastRunAt'>;
}

interface BackupNotificationParts {
  backupStore: Pick<StoreApi<WatchedBackupState>, 'getState' | 'subscribe'>;
  preferences: PreferencesStore;
  notifier: Notifier;
  clock: Clock;
  logger: Logger;
}

/**
 * Announces the result of each backup pass, and keeps a reminder scheduled with the system, which
 * fires even if the app never runs again. Returns a function that stops watching.
 */
export function watchBackupNotifications(parts: BackupNotificationParts): () => void {
  const { backupStore, preferences, notifier, clock, logger } = parts;
  const runExclusive = pLimit(1);
  let scheduledTimeMs: number | null | undefined;

  function callNotifier(call: () => Promise<void>): void {
    runExclusive(call).catch((err: unknown) => logger.warn({ err }, 'backup notification failed'));
  }

  async function requestFirstPermission(): Promise<void> {
    if ((await notifier.getPermission()) === 'undetermined') await notifier.requestPermission();
  }

  function getReminderTime(): number | null {
    const { lastRunAt } = backupStore.getState().settings;
    const { notifyBackupOverdue, backupEnabledAtMs } = preferences.getState();
    if (!notifyBackupOverdue || backupEnabledAtMs === null) return null;
    return Math.max(backupEnabledAtMs, lastRunAt ? Date.parse(lastRunAt) : 0) + OVERDUE_DELAY_MS;
  }

  function updateReminder(): void {
    const { enabled } = backupStore.getState().settings;
    if (enabled !== (preferences.getState().backupEnabledAtMs !== null)) {
      preferences.setState({ backupEnabledAtMs: enabled ? clock.now() : null });
    }
    const timeMs = getReminderTime();
    if (timeMs === scheduledTimeMs) return;
    scheduledTimeMs = timeMs;
    // A time in the past belongs to a reminder that the system has already shown.
    if (timeMs === null) callNotifier(() => cancelBackupReminder(notifier));
    else if (timeMs > clock.now()) {
      callNotifier(() => notifier.scheduleNotification(OVERDUE_NOTIFICATION, timeMs));
    }
  }

  const unsubscribeBackup = backupStore.subscribe(({ lastPass, settings }, previous) => {
    if (settings.enabled && !previous.settings.enabled) callNotifier(requestFirstPermission);
    updateReminder();
    if (lastPass && lastPass !== previous.lastPass && preferences.getState().notifyBackupResults) {
      callNotifier(() => notifier.showNotification(describePass(lastPass)));
    }
  });
  const unsubscribePreferences = preferences.subscribe(updateReminder);
  updateReminder();

  return () => {
    unsubscribeBackup();
    unsubscribePreferences();
  };
}

export function cancelBackupReminder(notifier: Notifier): Promise<void> {
  return notifier.cancelNotification(OVERDUE_NOTIFICATION.id);
}

function describePass(pass: NonNullable<BackupState['lastPass']>): AppNotification {
  const id = 'backup-result';
  if (pass.failedCount > 0) {
    const body = `${formatCount(pass.failedCount, 'item')} could not be backed up. Open Photo backup to see why.`;
    return { id, title: 'Backup failed', body };
  }
  const body = `${formatCount(pass.verifiedCount, 'item')} backed up and verified.`;
  return { id, title: 'Backup finished', body };
}
