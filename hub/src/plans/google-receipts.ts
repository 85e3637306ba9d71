import { verify } from 'node:crypto';
import * as z from 'zod';
import type { HubSettings } from '../settings/hub-settings';
import type { VerifiedPurchase } from './verified-purchase';

/** The value in the signed JSON, which differs from the Billing Library's constant. */
const PURCHASED_STATE = 0;

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseTime: z.number(),
  purchaseState: z.int(),
  purchaseToken: z.string(),
  quantity: z.int().positive().default(1),
  obfuscatedAccountId: z.string().optional(),
});

/** Verifies Play Billing's SHA1withRSA signature without contacting Google. */
export function verifyGoogleReceipt(
  { purchaseData, signature }: { purchaseData: string; signature: string },
  { packageName, publicKey }: NonNullable<HubSettings['googleStore']>,
): VerifiedPurchase {
  if (!verify('sha1', Buffer.from(purchaseData), publicKey, Buffer.from(signature, 'base64'))) {
    throw new Error('signature does not match GOOGLE_PUBLIC_KEY');
  }
  const purchase = purchaseSchema.parse(JSON.parse(purchaseData));
  if (purchase.packageName !== packageName)
    throw new Error('packageName differs from GOOGLE_PACKAGE_NAME');
  if (purchase.purchaseState !== PURCHASED_STATE)
    throw new Error('the purchase is pending or cancelled');

  return {
    transactionId: purchase.purchaseToken,
    productId: purchase.productId,
    purchasedAt: new Date(purchase.purchaseTime),
    quantity: purchase.quantity,
    userId: purchase.obfuscatedAccountId ?? null,
  };
}
