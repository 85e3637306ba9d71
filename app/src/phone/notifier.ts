import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  AppNotification,
  NotificationPermission,
  Notifier,
} from '../features/notifications/notifier';

const CHANNEL_ID = 'backup';

/** Local notifications only: no push token is ever requested. */
export async function createPhoneNotifier(): Promise<Notifier> {
  // The open app shows the same facts itself, so a notification goes to the list without a banner.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Backup',
      importance: Notifications.AndroidImportance.LOW,
    });
  }

  return {
    getPermission,
    async requestPermission() {
      if ((await getPermission()) === 'blocked') await Linking.openSettings();
      else await Notifications.requestPermissionsAsync();
    },
    showNotification: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),
    scheduleNotification: (notification, timeMs) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: timeMs,
        channelId: CHANNEL_ID,
      }),
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'blocked';
}

async function submitNotification(
  { id, title, body }: AppNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger,
  });
}
