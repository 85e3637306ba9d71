import {
  defineBackgroundBackup,
  scheduleBackgroundBackup,
} from '@tuckloft/app/src/phone/photos/background-backup';
import type { Account } from '@tuckloft/core/client/account';
import type { SessionState } from '@tuckloft/core/client/client';
import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  addExpirationListener: jest.fn(() => ({ remove: jest.fn() })),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

/** Defines the task for a process whose secure store is still locked. */
function defineLockedTask() {
  const session: Pick<SessionState, 'status' | 'account'> = { status: 'locked', account: null };
  const restoreSession = jest.fn(async () => {});
  const backup = { runAutomaticPass: jest.fn(async () => {}), interruptPass: jest.fn() };
  defineBackgroundBackup(async () => ({
    client: { restoreSession, sessionStore: { getState: () => session } },
    platform: { photos: { getServices: async () => ({ backup }) } },
  }));
  const [taskName = '', executeTask] = jest.mocked(defineTask).mock.lastCall ?? [];
  return {
    taskName,
    backup,
    runTask: () =>
      executeTask?.({ data: null, error: null, executionInfo: { eventId: '1', taskName } }),
    unlockSecureStore: () =>
      restoreSession.mockImplementation(
        async () => void Object.assign(session, { status: 'signedIn', account: {} as Account }),
      ),
  };
}

describe('the background backup', () => {
  it('fails while the secure store is locked, and backs up on the next run', async () => {
    const { backup, runTask, unlockSecureStore } = defineLockedTask();
    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
    unlockSecureStore();
    expect(await runTask()).toBe(BackgroundTaskResult.Success);
    expect(backup.runAutomaticPass).toHaveBeenCalledTimes(1);
  });

  it('interrupts its pass when the system ends the run', async () => {
    const { backup, runTask, unlockSecureStore } = defineLockedTask();
    unlockSecureStore();
    backup.runAutomaticPass.mockImplementation(async () =>
      jest.mocked(addExpirationListener).mock.lastCall?.[0](),
    );
    await runTask();
    expect(backup.interruptPass).toHaveBeenCalledTimes(1);
  });

  it('is registered only while backup is on', async () => {
    const { taskName } = defineLockedTask();
    await scheduleBackgroundBackup(true);
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
    await scheduleBackgroundBackup(false);
    expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });
});
