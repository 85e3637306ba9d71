import type { AppNotification } from './notifier';

/** A source of messages about changes made elsewhere. The app works without one. */
export interface PushChannel {
  /** Starts delivery to this device. */
  register(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: AppNotification) => void): () => void;
}
