import { CODE_LIFETIME_MS } from '@tuckloft/core/rules/limits';
import { formatPairingLink } from '@tuckloft/core/rules/pairing-link';
import { beforeEach, expect, test } from 'vitest';
import { startTestAgent } from '../support/system/agent-fixture';
import { openApp } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { expectHidden, expectVisible } from '../support/browser/screen-assertions';

const { stack, cleanup, fileCleanup } = await setUpBrowserSuite();
const app = await openApp(fileCleanup, stack);
await app.signIn();

beforeEach(() => app.resetTab('Devices'));

async function startUnpairedNode(name: string) {
  const agent = await startTestAgent(cleanup, { hubUrl: stack.hub.url, name });
  const { publicKey } = agent.getVault().context.identity;
  return { hubUrl: stack.hub.url, code: await agent.getPairingCode(), publicKey };
}

async function pressScanButton(): Promise<void> {
  await app.getButton('Add device').click();
  await app.getButton('Scan QR code').click();
}

test('a typed code adds the node as online, with its capacity', async () => {
  const { code } = await startUnpairedNode('Study PC');

  await app.pairDevice(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await app.getButton('Back').click();

  await expectVisible(app.getButton(/^Study PC .*Online 0 B of [\d.]+ [MGTP]B used/));
});

test('a scanned QR code pairs the node', async () => {
  const link = await startUnpairedNode('Scanned PC');
  await app.setSwitches({ isCameraAllowed: true, visibleQrText: formatPairingLink(link) });

  await pressScanButton();

  await expectVisible(app.getHeading('Scanned PC'));
});

test('a denied camera falls back to typing the code', async () => {
  await app.setSwitches({ isCameraAllowed: false });

  await pressScanButton();

  await expectVisible(app.getText('Camera access is off. Type the code instead.'));
  expect(await app.getField('Pairing code').isEditable()).toBe(true);
});

test('the code of a node that someone else claimed is refused', async () => {
  const { code } = await startUnpairedNode('Claimed PC');
  await (await stack.hub.signIn()).client.call('POST /nodes/claim', { code });

  await app.submitPairingCode(code);

  expect(await app.page.getByRole('alert').textContent()).toBe('Node already owned');
});

test('a code older than 10 minutes is refused, and adds no node', async () => {
  const { code } = await startUnpairedNode('Expired PC');
  stack.hub.clock.advanceTime(CODE_LIFETIME_MS + 1_000);

  await app.submitPairingCode(code);

  expect(await app.page.getByRole('alert').textContent()).toBe('Code expired');
  await app.resetTab('Devices');
  await expectHidden(app.getText('Expired PC'));
});
