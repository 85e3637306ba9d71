import type { BackupService } from '@tuckloft/core/backup/backup-service';
import type { Account } from '@tuckloft/core/client/account';
import type { SessionState } from '@tuckloft/core/client/client';
import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

const TASK_NAME = 'photo-backup';
/** The shortest interval that either system allows. The system chooses the actual time. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** The part of the app's runtime that the task uses. */
interface BackgroundRuntime {
  client: {
    restoreSession(): Promise<void>;
    sessionStore: { getState(): Pick<SessionState, 'status' | 'account'> };
  };
  platform: {
    photos: {
      getServices(
        account: Account,
      ): Promise<{ backup: Pick<BackupService, 'runAutomaticPass' | 'interruptPass'> }>;
    };
  };
}

/** Call it at module scope of the entry: the system can start the task without mounting React. */
export function defineBackgroundBackup(getRuntime: () => Promise<BackgroundRuntime>): void {
  defineTask(TASK_NAME, async () => runBackgroundBackup(await getRuntime()));
}

export function scheduleBackgroundBackup(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}

async function runBackgroundBackup({
  client,
  platform,
}: BackgroundRuntime): Promise<BackgroundTaskResult> {
  await client.restoreSession();
  const { status, account } = client.sessionStore.getState();
  // A locked secure store keeps the session, and the next run reads it again.
  if (!account)
    return status === 'locked' ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;

  const { backup } = await platform.photos.getServices(account);
  const subscription = addExpirationListener(() => {
    if (AppState.currentState !== 'active') backup.interruptPass();
  });
  await backup.runAutomaticPass();
  subscription.remove();
  return BackgroundTaskResult.Success;
}
