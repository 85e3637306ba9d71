import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Receipt } from '@tuckloft/core/contract/hub/plan-routes';
import * as Iap from 'expo-iap';
import pMemoize from 'p-memoize';
import { Platform } from 'react-native';
import type { PurchaseResult, PurchaseStore, StorePurchase } from '../features/plus/purchase-store';

/** The App Store or Google Play, through expo-iap. The hub verifies each receipt by itself. */
export function createPhonePurchaseStore(): PurchaseStore {
  const isIos = Platform.OS === 'ios';
  const connectToStore = pMemoize(() => Iap.initConnection());
  return {
    name: isIos ? 'apple' : 'google',
    async getPrice(productId) {
      await connectToStore();
      const products = await Iap.fetchProducts({ skus: [productId], type: 'in-app' });
      return products?.[0]?.displayPrice ?? null;
    },
    async requestPurchase(productId, userId) {
      await connectToStore();
      try {
        const purchase = await waitForPurchase(productId, userId);
        return isPaid(purchase) ? toStorePurchase(purchase) : 'pending';
      } catch (error) {
        return interpretPurchaseError(error);
      }
    },
    async listUnfinishedPurchases() {
      await connectToStore();
      // StoreKit leaves consumables out of the entitlements that `getAvailablePurchases` reads.
      const purchases = await (isIos
        ? Iap.getPendingTransactionsIOS()
        : Iap.getAvailablePurchases());
      return purchases.filter(isPaid).map(toStorePurchase);
    },
  };
}

/** The outcome of a purchase arrives through listeners, not from `requestPurchase`. */
async function waitForPurchase(productId: string, userId: string): Promise<Iap.Purchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      subscriptions.push(
        Iap.purchaseUpdatedListener((purchase) => {
          if (purchase.productId === productId) resolve(purchase);
        }),
        Iap.purchaseErrorListener(reject),
      );
      Iap.requestPurchase({
        type: 'in-app',
        request: {
          apple: { sku: productId, appAccountToken: userId },
          google: { skus: [productId], obfuscatedAccountId: userId },
        },
      }).catch(reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

function interpretPurchaseError(error: unknown): PurchaseResult {
  const { code } = error as Iap.ExpoPurchaseError;
  if (code === Iap.ErrorCode.UserCancelled) return 'cancelled';
  if (code === Iap.ErrorCode.DeferredPayment || code === Iap.ErrorCode.Pending) return 'pending';
  throw new TuckloftError('unavailable', 'The store could not complete the purchase', {
    cause: error,
  });
}

function isPaid(purchase: Iap.Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

function toStorePurchase(purchase: Iap.Purchase): StorePurchase {
  return {
    receipt: toReceipt(purchase),
    finishPurchase: () => Iap.finishTransaction({ purchase, isConsumable: true }),
  };
}

/** A missing field becomes empty text, which the hub refuses as an invalid receipt. */
function toReceipt(purchase: Iap.Purchase): Receipt {
  if (Platform.OS === 'ios')
    return { store: 'apple', signedTransaction: purchase.purchaseToken ?? '' };
  const { dataAndroid, signatureAndroid } = purchase as Iap.PurchaseAndroid;
  return { store: 'google', purchaseData: dataAndroid ?? '', signature: signatureAndroid ?? '' };
}
