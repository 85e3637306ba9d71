import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Receipt } from '@tuckloft/core/contract/hub/plan-routes';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { loadUser } from '../accounts/users';
import type { HubContext } from '../hub-context';
import { verifyAppleReceipt } from './apple-receipts';
import { verifyGoogleReceipt } from './google-receipts';
import type { VerifiedPurchase } from './verified-purchase';

const PASS_DURATION_MS = 365 * DAY_MS;

async function verifyReceipt(
  { settings, logger }: HubContext,
  receipt: Receipt,
): Promise<VerifiedPurchase> {
  const { appleStore, googleStore } = settings;
  try {
    if (receipt.store === 'apple' && appleStore)
      return await verifyAppleReceipt(receipt.signedTransaction, appleStore);
    if (receipt.store === 'google' && googleStore) return verifyGoogleReceipt(receipt, googleStore);
  } catch (cause) {
    logger.warn({ err: cause, store: receipt.store }, 'receipt refused');
    throw new TuckloftError('invalid_receipt', undefined, { cause });
  }
  throw new TuckloftError(
    'invalid_receipt',
    'This server does not offer purchases from that store',
  );
}

function createOtherAccountError(): TuckloftError {
  return new TuckloftError('conflict', 'That purchase belongs to another account');
}

/** Extends the user's Plus plan. The same receipt from the same user changes nothing. */
export async function redeemReceipt(
  context: HubContext,
  userId: string,
  receipt: Receipt,
): Promise<void> {
  const { database, settings, clock } = context;
  const purchase = await verifyReceipt(context, receipt);
  const durationMs = purchase.quantity * PASS_DURATION_MS;
  if (purchase.productId !== settings.plusProductId) {
    throw new TuckloftError('invalid_receipt', 'That purchase is not for Tuckloft Plus');
  }
  if (purchase.userId && purchase.userId !== userId) throw createOtherAccountError();
  if (purchase.purchasedAt.getTime() + durationMs <= clock.now()) {
    throw new TuckloftError('invalid_receipt', 'That purchase has expired');
  }

  await database.sequelize.transaction(async (transaction) => {
    const user = await loadUser(context, userId, transaction);
    const where = { store: receipt.store, transactionId: purchase.transactionId };
    const [record, isNew] = await database.purchases.findOrCreate({
      where,
      defaults: { ...where, userId, purchasedAt: purchase.purchasedAt },
      transaction,
    });
    if (record.userId !== userId) throw createOtherAccountError();
    if (!isNew) return;
    const startsAt = Math.max(purchase.purchasedAt.getTime(), user.plusExpiresAt?.getTime() ?? 0);
    await user.update({ plusExpiresAt: new Date(startsAt + durationMs) }, { transaction });
  });
}
