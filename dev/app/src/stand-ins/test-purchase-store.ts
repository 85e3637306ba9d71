import type { PurchaseStore, StorePurchase } from '@tuckloft/app/src/features/plus/purchase-store';
import { planRoutes } from '@tuckloft/core/contract/hub/plan-routes';
import { callDevApi } from '../dev-api';
import type { DevSwitches } from '../dev-switches';

const TEST_PRICE = '$19.99';

/** A store that charges nothing. The dev server signs its receipts with a key that the hub trusts. */
export function createTestPurchaseStore(switches: DevSwitches): PurchaseStore {
  const unfinishedPurchases = new Set<StorePurchase>();
  return {
    name: 'google',
    getPrice: async () => TEST_PRICE,
    async requestPurchase(productId, userId) {
      const { purchaseOutcome } = switches.getState();
      if (purchaseOutcome === 'cancelled') return purchaseOutcome;
      const responseSchema = planRoutes['POST /purchases'].input;
      const { receipt } = await callDevApi('purchases', responseSchema, { productId, userId });
      const purchase: StorePurchase = {
        receipt,
        finishPurchase: async () => void unfinishedPurchases.delete(purchase),
      };
      unfinishedPurchases.add(purchase);
      return purchaseOutcome === 'pending' ? purchaseOutcome : purchase;
    },
    listUnfinishedPurchases: async () => [...unfinishedPurchases],
  };
}
