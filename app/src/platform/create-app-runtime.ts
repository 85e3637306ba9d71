import type { Account } from '@tuckloft/core/client/account';
import { createClient, type SessionState } from '@tuckloft/core/client/client';
import type { ClientParts } from '@tuckloft/core/client/client-parts';
import pMemoize from 'p-memoize';
import { openPreferences, type PreferencesStore } from '../account/preferences';
import {
  cancelBackupReminder,
  watchBackupNotifications,
} from '../features/notifications/backup-notifications';
import type { AppPlatform } from './app-platform';
import type { AppRuntime } from './app-runtime';

/** Everything that an entry point supplies. */
export interface AppParts extends Omit<
  ClientParts,
  'logger' | 'localFiles' | 'runsBackgroundWork'
> {
  platform: AppPlatform;
}

export async function createAppRuntime({
  platform,
  ...clientParts
}: AppParts): Promise<AppRuntime> {
  const { log, files } = platform;
  const client = await createClient({
    ...clientParts,
    logger: log,
    localFiles: files.localFiles,
    runsBackgroundWork: true,
  });
  const getPreferences = pMemoize((account: Account) => startAccountServices(account, platform), {
    cache: new WeakMap(),
  });

  // Not left to the screens: a background backup has none, and still raises notifications.
  async function startSessionServices({ account }: SessionState): Promise<void> {
    if (!account) return;
    await getPreferences(account).catch((err: unknown) =>
      log.error({ err }, 'failed to start the account services'),
    );
  }

  client.sessionStore.subscribe((state) => void startSessionServices(state));
  await startSessionServices(client.sessionStore.getState());
  log.info({ version: platform.appVersion }, 'app started');
  return { client, platform, getPreferences };
}

async function startAccountServices(
  account: Account,
  { files, log, notifier, photos }: AppPlatform,
): Promise<PreferencesStore> {
  const { clock, logger } = account;
  const preferences = await openPreferences(account);
  account.addCloseTask(async (reason) => {
    if (reason !== 'shutdown') files.clearCachedContent?.();
    if (reason !== 'signOut') return;
    log.clearEntries();
    // After a refused token the reminder stays, because backups have stopped unasked.
    if (notifier) await cancelBackupReminder(notifier);
  });
  if (notifier) {
    const backupStore = (await photos.getServices(account)).backup.store;
    account.addCloseTask(
      watchBackupNotifications({ backupStore, preferences, notifier, clock, logger }),
    );
  }
  return preferences;
}
