export interface AppNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
}

/** `blocked`: the system no longer asks, and only its settings can grant the permission. */
export type NotificationPermission = 'granted' | 'undetermined' | 'blocked';

/** The device's own notifications. No server takes part. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, or opens the app's system settings when that is blocked. */
  requestPermission(): Promise<void>;
  showNotification(notification: AppNotification): Promise<void>;
  /** Shows `notification` at `timeMs`, also if the app is not running then. */
  scheduleNotification(notification: AppNotification, timeMs: number): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
