import type { HubClient } from '@tuckloft/core/hub-client/hub-client';
import type { PurchaseStore, StorePurchase } from './purchase-store';

interface PurchaseParts {
  hub: HubClient;
  store: PurchaseStore;
}

export async function buyPass(
  { hub, store }: PurchaseParts,
  productId: string,
  userId: string,
): Promise<'purchased' | 'cancelled' | 'pending'> {
  const result = await store.requestPurchase(productId, userId);
  if (typeof result === 'string') return result;
  await redeemPurchase(hub, result);
  return 'purchased';
}

/** Tries every unfinished purchase, then rejects with the first refusal, if there was one. */
export async function redeemUnfinishedPurchases({ hub, store }: PurchaseParts): Promise<void> {
  const purchases = await store.listUnfinishedPurchases();
  const results = await Promise.allSettled(purchases.map((each) => redeemPurchase(hub, each)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** A purchase stays unfinished until the hub has recorded it, so a payment is never lost. */
async function redeemPurchase(hub: HubClient, purchase: StorePurchase): Promise<void> {
  await hub.call('POST /purchases', { receipt: purchase.receipt });
  await purchase.finishPurchase();
}
