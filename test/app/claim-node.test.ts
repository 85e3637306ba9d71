import { claimNode } from '@tuckloft/app/src/features/pairing/claim-node';
import { generateIdentity } from '@tuckloft/core/link/identity';
import { expect, test } from 'vitest';
import { startTestDevice } from '../support/system/client-fixture';
import { connectScriptedNode } from '../support/system/scripted-node';
import { setUpSystemSuite } from '../support/system/system-suite';

const { hub, cleanup } = await setUpSystemSuite();

async function preparePairing() {
  const { account } = await startTestDevice(cleanup, hub);
  const node = await connectScriptedNode(cleanup, hub.url);
  const { code } = await node.channel.call('createPairingCode', {});
  const link = { hubUrl: hub.url, code, publicKey: node.identity.publicKey };
  const fetchNodes = async () => (await account.hub.call('GET /nodes', {})).nodes;
  return { account, link, fetchNodes };
}

test('a QR code pins the key that it carries', async () => {
  const { account, link } = await preparePairing();
  const otherKey = (await generateIdentity()).publicKey;

  const node = await claimNode(account, link);

  await expect(account.connections.pinKey(node.id, otherKey)).rejects.toMatchObject({
    code: 'key_mismatch',
  });
});

test('a QR code that names another hub claims nothing', async () => {
  const { account, link, fetchNodes } = await preparePairing();

  await expect(claimNode(account, { ...link, hubUrl: `${hub.url}/other` })).rejects.toThrow(
    'uses another server',
  );

  expect(await fetchNodes()).toEqual([]);
});

test('a node whose key differs from the QR code is not kept', async () => {
  const { account, link, fetchNodes } = await preparePairing();
  const { publicKey } = await generateIdentity();

  await expect(claimNode(account, { ...link, publicKey })).rejects.toMatchObject({
    code: 'key_mismatch',
  });

  expect(await fetchNodes()).toEqual([]);
});
