import { useEffect } from 'react';
import { useAccount } from '../../account/use-account';
import { usePreferencesStore } from '../../account/use-preferences';
import { usePlatform } from '../../platform/use-platform';

/** Shows the messages of the platform's push channel as notifications, if it has one. */
export function usePushMessages(): void {
  const account = useAccount();
  const preferences = usePreferencesStore();
  const { createPushChannel, notifier } = usePlatform();

  useEffect(() => {
    if (!createPushChannel || !notifier) return;
    const logFailure = (err: unknown) => account.logger.warn({ err }, 'push channel failed');
    const channel = createPushChannel(account);
    channel.register().catch(logFailure);
    return channel.onMessage((message) => {
      if (preferences.getState().notifySharedChanges) {
        notifier.showNotification(message).catch(logFailure);
      }
    });
  }, [account, preferences, createPushChannel, notifier]);
}
