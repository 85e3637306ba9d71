import type { AppNotification, Notifier } from '@tuckloft/app/src/features/notifications/notifier';
import type { CancelTimer, Clock } from '@tuckloft/core/ports/clock';
import type { DevSwitches } from '../dev-switches';

/** Shows notifications in the dev panel. */
export function createPanelNotifier(switches: DevSwitches, clock: Clock): Notifier {
  const timers = new Map<string, CancelTimer>();

  function addNotification(notification: AppNotification): void {
    const { areNotificationsAllowed, notifications } = switches.getState();
    if (!areNotificationsAllowed) return;
    const others = notifications.filter(({ id }) => id !== notification.id);
    switches.setState({ notifications: [...others, notification] });
  }

  return {
    getPermission: async () =>
      switches.getState().areNotificationsAllowed ? 'granted' : 'undetermined',
    requestPermission: async () => switches.setState({ areNotificationsAllowed: true }),
    showNotification: async (notification) => addNotification(notification),
    async scheduleNotification(notification, timeMs) {
      timers.get(notification.id)?.();
      const cancelTimer = clock.setTimeout(
        () => addNotification(notification),
        timeMs - clock.now(),
      );
      timers.set(notification.id, cancelTimer);
    },
    cancelNotification: async (id) => timers.get(id)?.(),
  };
}
