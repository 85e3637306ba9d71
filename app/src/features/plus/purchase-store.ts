import type { Receipt } from '@tuckloft/core/contract/hub/plan-routes';

/** A paid purchase that the store reports again until it is finished. */
export interface StorePurchase {
  receipt: Receipt;
  /** Consumes the purchase. Call it only after the hub has recorded the receipt. */
  finishPurchase(): Promise<void>;
}

/** `pending`: the payment awaits approval, and shows up later among the unfinished purchases. */
export type PurchaseResult = StorePurchase | 'cancelled' | 'pending';

/** The App Store or Google Play. */
export interface PurchaseStore {
  name: Receipt['store'];
  /** The localized price, or null when the store does not sell `productId`. */
  getPrice(productId: string): Promise<string | null>;
  /** Shows the payment sheet. The store signs `userId` into the receipt. */
  requestPurchase(productId: string, userId: string): Promise<PurchaseResult>;
  listUnfinishedPurchases(): Promise<StorePurchase[]>;
}
