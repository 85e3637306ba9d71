import { useCallback, useEffect } from 'react';
import { useAccount } from '../../account/use-account';
import { useForegroundEffect } from '../../platform/use-foreground-effect';
import { usePlatform } from '../../platform/use-platform';
import { redeemUnfinishedPurchases } from './purchases';

/**
 * Redeems payments that were interrupted or approved later, at start-up and on each return to the
 * app. Google refunds a purchase that stays unfinished for three days.
 */
export function usePurchaseRecovery(): void {
  const { hub, logger } = useAccount();
  const { purchaseStore: store } = usePlatform();

  const recoverPurchases = useCallback(() => {
    if (!store) return;
    redeemUnfinishedPurchases({ hub, store }).catch((err: unknown) =>
      logger.warn({ err }, 'failed to redeem unfinished purchases'),
    );
  }, [hub, store, logger]);

  useEffect(recoverPurchases, [recoverPurchases]);
  useForegroundEffect(recoverPurchases);
}
