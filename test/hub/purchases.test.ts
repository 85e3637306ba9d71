import type { Receipt } from '@tuckloft/core/contract/hub/plan-routes';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { createTestStore, type TestPurchase } from '@tuckloft/dev/stand-ins/test-store';
import { describe, expect, it } from 'vitest';
import { createTestClock } from '../support/test-clock';
import { setUpHubSuite } from './hub-suite';

const YEAR_MS = 365 * DAY_MS;
const clock = createTestClock();
const { environment, issueReceipt } = await createTestStore(clock);
const untrustedStore = await createTestStore(clock);
const { hub, cleanup } = await setUpHubSuite({ clock, environment });

async function createBuyer() {
  const account = await hub.signIn();
  return {
    ...account,
    redeemReceipt: (receipt: Receipt) => account.client.call('POST /purchases', { receipt }),
  };
}

function raiseQuantity(receipt: Receipt): Receipt {
  const alterPayload = (text: string) => text.replace('"quantity":1', '"quantity":9');
  if (receipt.store === 'google')
    return { ...receipt, purchaseData: alterPayload(receipt.purchaseData) };
  const [header, payload = '', signature] = receipt.signedTransaction.split('.');
  const alteredPayload = Buffer.from(
    alterPayload(Buffer.from(payload, 'base64url').toString()),
  ).toString('base64url');
  return { ...receipt, signedTransaction: [header, alteredPayload, signature].join('.') };
}

describe.each(['apple', 'google'] as const)('a receipt from %s', (store) => {
  it('gives the buyer Plus', async () => {
    const { user, client, redeemReceipt } = await createBuyer();
    await redeemReceipt(await issueReceipt({ store, userId: user.id }));
    expect((await client.call('GET /account', {})).user.plan).toBe('plus');
  });

  it('adds nothing when its buyer sends it again', async () => {
    const { redeemReceipt } = await createBuyer();
    const receipt = await issueReceipt({ store });
    expect(await redeemReceipt(receipt)).toEqual(await redeemReceipt(receipt));
  });

  it('is refused when another account replays it', async () => {
    const receipt = await issueReceipt({ store });
    await (await createBuyer()).redeemReceipt(receipt);
    await expect((await createBuyer()).redeemReceipt(receipt)).rejects.toThrow(
      'belongs to another account',
    );
  });

  it('is refused when it was bought for another account', async () => {
    const receipt = await issueReceipt({ store, userId: crypto.randomUUID() });
    await expect((await createBuyer()).redeemReceipt(receipt)).rejects.toThrow(
      'belongs to another account',
    );
  });

  it('is refused when altered', async () => {
    const receipt = raiseQuantity(await issueReceipt({ store }));
    await expect((await createBuyer()).redeemReceipt(receipt)).rejects.toThrow(
      'The purchase could not be confirmed',
    );
  });

  it('is refused when other keys signed it', async () => {
    const receipt = await untrustedStore.issueReceipt({ store });
    await expect((await createBuyer()).redeemReceipt(receipt)).rejects.toThrow(
      'The purchase could not be confirmed',
    );
  });

  it('is refused a year after the purchase', async () => {
    const receipt = await issueReceipt({ store });
    clock.advanceTime(YEAR_MS);
    await expect((await createBuyer()).redeemReceipt(receipt)).rejects.toThrow(
      'That purchase has expired',
    );
  });
});

it.each<[string, TestPurchase]>([
  ['for another iOS app', { store: 'apple', payload: { bundleId: 'com.example.other' } }],
  ['for another Android app', { store: 'google', payload: { packageName: 'com.example.other' } }],
  ['for another product', { store: 'google', payload: { productId: 'sticker' } }],
  ['from the sandbox', { store: 'apple', payload: { environment: 'Sandbox' } }],
  ['that was refunded', { store: 'apple', payload: { revocationDate: 1 } }],
  ['whose payment is pending', { store: 'google', payload: { purchaseState: 4 } }],
  [
    "from a developer's certificate under the same root",
    { store: 'apple', signerOid: '1.2.840.113635.100.6.1.2' },
  ],
])('refuses a signed receipt %s', async (_description, purchase) => {
  const { redeemReceipt } = await createBuyer();
  await expect(redeemReceipt(await issueReceipt(purchase))).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
});

it('adds a second pass to the end of the first', async () => {
  const { redeemReceipt } = await createBuyer();
  const first = await redeemReceipt(await issueReceipt({ store: 'apple' }));
  const second = await redeemReceipt(await issueReceipt({ store: 'google' }));
  expect(Date.parse(second.expiresAt ?? '') - Date.parse(first.expiresAt ?? '')).toBe(YEAR_MS);
});

it('returns to the free plan after a year', async () => {
  const { email, redeemReceipt } = await createBuyer();
  await redeemReceipt(await issueReceipt({ store: 'google' }));
  clock.advanceTime(YEAR_MS);
  expect((await hub.signIn({ email })).user.plan).toBe('free');
});

it('offers and accepts no purchase without store settings', async () => {
  await hub.restart(Object.fromEntries(Object.keys(environment).map((name) => [name, ''])));
  cleanup.add(() => hub.restart());
  const { client, redeemReceipt } = await createBuyer();
  expect((await client.call('GET /account/plan', {})).stores).toEqual([]);
  await expect(redeemReceipt(await issueReceipt({ store: 'google' }))).rejects.toThrow(
    'does not offer purchases',
  );
});
