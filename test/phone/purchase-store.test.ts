import type { StorePurchase } from '@tuckloft/app/src/features/plus/purchase-store';
import { createPhonePurchaseStore } from '@tuckloft/app/src/phone/purchase-store';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual<typeof Iap>('expo-iap').ErrorCode,
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(async () => []),
  getPendingTransactionsIOS: jest.fn(async () => []),
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const iap = jest.mocked(Iap);
const PRODUCT_ID = 'plus_year';
const USER_ID = '7b0c8a52-54a6-4c5e-9c1f-3f3f0a6f3c11';

const paidPurchase = {
  productId: PRODUCT_ID,
  purchaseState: 'purchased',
  purchaseToken: 'signed.transaction',
  dataAndroid: '{"orderId":"1"}',
  signatureAndroid: 'c2lnbmF0dXJl',
} as Iap.Purchase;

const expectedReceipt = Platform.select<object>({
  ios: { store: 'apple', signedTransaction: 'signed.transaction' },
  android: { store: 'google', purchaseData: '{"orderId":"1"}', signature: 'c2lnbmF0dXJl' },
});

function requestPurchase(emitOutcome: () => void) {
  iap.requestPurchase.mockImplementation(async () => {
    emitOutcome();
    return null;
  });
  return createPhonePurchaseStore().requestPurchase(PRODUCT_ID, USER_ID);
}

function emitPurchase(purchase = paidPurchase) {
  iap.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
}

function emitError(code: Iap.ErrorCode) {
  iap.purchaseErrorListener.mock.lastCall?.[0](Object.assign(new Error(code), { code }));
}

beforeEach(() => jest.clearAllMocks());

test('a paid purchase yields the receipt that the hub verifies', async () => {
  expect(await requestPurchase(emitPurchase)).toMatchObject({ receipt: expectedReceipt });
});

test('the store is asked to sign the user id into the receipt', async () => {
  await requestPurchase(emitPurchase);

  expect(iap.requestPurchase.mock.lastCall?.[0].request).toEqual({
    apple: { sku: PRODUCT_ID, appAccountToken: USER_ID },
    google: { skus: [PRODUCT_ID], obfuscatedAccountId: USER_ID },
  });
});

test('a purchase is consumed only when the caller finishes it', async () => {
  const purchase = (await requestPurchase(emitPurchase)) as StorePurchase;
  expect(iap.finishTransaction).not.toHaveBeenCalled();

  await purchase.finishPurchase();

  expect(iap.finishTransaction).toHaveBeenCalledWith({
    purchase: paidPurchase,
    isConsumable: true,
  });
});

test('closing the payment sheet is not an error', async () => {
  expect(await requestPurchase(() => emitError(Iap.ErrorCode.UserCancelled))).toBe('cancelled');
});

test('a payment that awaits approval is pending', async () => {
  const pendingPurchase = { ...paidPurchase, purchaseState: 'pending' as const };

  expect(await requestPurchase(() => emitPurchase(pendingPurchase))).toBe('pending');
});

test('a failure of the store has a message for the user', async () => {
  await expect(requestPurchase(() => emitError(Iap.ErrorCode.NetworkError))).rejects.toThrow(
    'The store could not complete the purchase',
  );
});

test('unfinished purchases leave out those that are not paid yet', async () => {
  const listPurchases =
    Platform.OS === 'ios' ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases;
  const purchases = [
    paidPurchase,
    { ...paidPurchase, purchaseState: 'pending' },
  ] as Iap.PurchaseIOS[];
  listPurchases.mockResolvedValueOnce(purchases);

  expect(await createPhonePurchaseStore().listUnfinishedPurchases()).toMatchObject([
    { receipt: expectedReceipt },
  ]);
});

test('a failed connection to the store is tried again', async () => {
  const store = createPhonePurchaseStore();
  iap.initConnection.mockRejectedValueOnce(new Error('billing unavailable'));
  await expect(store.listUnfinishedPurchases()).rejects.toThrow('billing unavailable');

  expect(await store.listUnfinishedPurchases()).toEqual([]);
});
