import { createPhoneNotifier } from '@tuckloft/app/src/phone/notifier';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

async function requestMissingPermission({ canAskAgain }: { canAskAgain: boolean }): Promise<void> {
  const status = { granted: false, canAskAgain } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(status);
  await (await createPhoneNotifier()).requestPermission();
}

beforeEach(() => jest.clearAllMocks());

test('a reminder is scheduled with the system under its own id', async () => {
  const notifier = await createPhoneNotifier();

  await notifier.scheduleNotification(
    { id: 'overdue', title: 'Title', body: 'Body' },
    1_800_000_000_000,
  );

  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall).toMatchObject([
    { identifier: 'overdue', trigger: { type: 'date', date: 1_800_000_000_000 } },
  ]);
});

test('permission is requested while the system still asks', async () => {
  await requestMissingPermission({ canAskAgain: true });

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});

test('a blocked permission opens the system settings', async () => {
  await requestMissingPermission({ canAskAgain: false });

  expect(Linking.openSettings).toHaveBeenCalled();
});
