import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import type { Receipt } from '@tuckloft/core/contract/hub/plan-routes';
import { systemClock, type Clock } from '@tuckloft/core/ports/clock';
import { APPLE_SIGNER_OID } from '@tuckloft/hub/plans/apple-receipts';
import type { HubEnvironment } from '@tuckloft/hub/settings/hub-settings';
import { CompactSign } from 'jose';
import { createStoreAuthorities, issueCertificate } from './test-store-certificates';

const APP_ID = 'test.tuckloft.app';
const PRODUCT_ID = 'test.tuckloft.plus';

export interface TestPurchase {
  store: Receipt['store'];
  userId?: string;
  /** Replaces fields of the signed payload, under the store's own names. */
  payload?: Record<string, unknown>;
  /** The extension that marks the certificate which signs an Apple receipt. */
  signerOid?: string;
}

/** Signs receipts in the formats of the App Store and Google Play, with keys of its own. */
export interface TestStore {
  /** The settings with which a hub trusts this store. */
  environment: HubEnvironment;
  issueReceipt(purchase: TestPurchase): Promise<Receipt>;
}

export async function createTestStore(clock: Clock = systemClock): Promise<TestStore> {
  const { root, intermediate } = await createStoreAuthorities();
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

  async function issueAppleReceipt({
    userId,
    payload,
    signerOid = APPLE_SIGNER_OID,
  }: TestPurchase): Promise<Receipt> {
    const signer = await issueCertificate('Test Store Signer', {
      issuer: intermediate,
      markerOid: signerOid,
    });
    const transaction = {
      transactionId: randomUUID(),
      bundleId: APP_ID,
      productId: PRODUCT_ID,
      type: 'Consumable',
      environment: 'Production',
      quantity: 1,
      purchaseDate: clock.now(),
      signedDate: clock.now(),
      appAccountToken: userId,
      ...payload,
    };
    const signedTransaction = await new CompactSign(Buffer.from(JSON.stringify(transaction)))
      .setProtectedHeader({
        alg: 'ES256',
        x5c: [signer, intermediate, root].map(({ certificate }) => certificate),
      })
      .sign(signer.privateKey);
    return { store: 'apple', signedTransaction };
  }

  async function issueGoogleReceipt({ userId, payload }: TestPurchase): Promise<Receipt> {
    const purchaseData = JSON.stringify({
      packageName: APP_ID,
      productId: PRODUCT_ID,
      purchaseTime: clock.now(),
      purchaseState: 0,
      purchaseToken: randomUUID(),
      quantity: 1,
      obfuscatedAccountId: userId,
      ...payload,
    });
    const signature = sign('sha1', Buffer.from(purchaseData), googleKeys.privateKey).toString(
      'base64',
    );
    return { store: 'google', purchaseData, signature };
  }

  return {
    environment: {
      PLUS_PRODUCT_ID: PRODUCT_ID,
      APPLE_BUNDLE_ID: APP_ID,
      APPLE_ROOT_CERTIFICATES: root.certificate,
      GOOGLE_PACKAGE_NAME: APP_ID,
      GOOGLE_PUBLIC_KEY: googleKeys.publicKey
        .export({ format: 'der', type: 'spki' })
        .toString('base64'),
    },
    issueReceipt: (purchase) =>
      purchase.store === 'apple' ? issueAppleReceipt(purchase) : issueGoogleReceipt(purchase),
  };
}
