import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useEarlyConnection } from '../features/connection/use-early-connection';
import { usePushMessages } from '../features/notifications/use-push-messages';
import { usePurchaseRecovery } from '../features/plus/use-purchase-recovery';
import { useForegroundEffect } from '../platform/use-foreground-effect';
import { useAccount } from './use-account';

/** The work that goes on behind every screen of a signed-in account. */
export function AccountEffects() {
  const { sync, logger } = useAccount();

  useEarlyConnection();
  usePushMessages();
  usePurchaseRecovery();

  useForegroundEffect(() => {
    sync.syncNow().catch((err: unknown) => logger.warn({ err }, 'foreground sync failed'));
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return null;
}
