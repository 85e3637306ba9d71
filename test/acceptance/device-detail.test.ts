import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { beforeEach, expect, test } from 'vitest';
import { pairTestAgent, startTestAgent } from '../support/system/agent-fixture';
import { openApp } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { storeFiles } from '../support/browser/files-driver';
import {
  expectAccessible,
  expectHidden,
  expectVisible,
} from '../support/browser/screen-assertions';
import { buildNodeReport, pairScriptedNode } from '../support/system/scripted-node';
import { startTestSystem } from '../support/system/system-fixture';

const { stack, cleanup, fileCleanup } = await setUpBrowserSuite();
const system = await startTestSystem(fileCleanup, stack.hub);
const ownerHub = system.device.account.hub;
const app = await openApp(fileCleanup, stack);
await app.signIn({ email: system.device.email });

beforeEach(() => app.openDevice(system.node.name));

async function fetchQuota(): Promise<number | null | undefined> {
  const { nodes } = await ownerHub.call('GET /nodes', {});
  return nodes.find(({ id }) => id === system.node.id)?.quotaBytes;
}

async function openExtraNode(name: string): Promise<void> {
  await pairTestAgent(await startTestAgent(cleanup, { hubUrl: stack.hub.url, name }), ownerHub);
  await app.openDevice(name);
}

test('storage use is split by category', async () => {
  await storeFiles(system, { 'song.mp3': 'x'.repeat(3_000), 'notes.txt': 'x'.repeat(2_000) });

  await expect
    .poll(() => app.page.getByRole('listitem').allTextContents())
    .toEqual(['Music3 KB', 'Documents2 KB']);
  await expectAccessible(app.page);
});

test('a typed quota is saved', async () => {
  await app.getButton(/^Quota/).click();

  await app.getField('Size').fill('0,25 gb');
  await app.pressDialogButton('Save');

  await expectVisible(app.getButton('Quota 250 MB'));
  expect(await fetchQuota()).toBe(250e6);
});

test('the slider sets the size that is saved', async () => {
  await app.getButton(/^Quota/).click();
  const slider = app.page.getByRole('slider');

  await slider.click();
  await expect
    .poll(async () => Number(await slider.getAttribute('aria-valuenow')))
    .toBeCloseTo(50, -1);
  const shownSize = await app.getField('Size').inputValue();
  await app.pressDialogButton('Save');

  await expectHidden(app.page.getByRole('dialog'));
  expect(formatBytes(Number(await fetchQuota()))).toBe(shownSize);
});

test('a quota above the capacity is refused beside its field', async () => {
  await app.getButton(/^Quota/).click();
  cleanup.add(() => app.pressDialogButton('Close'));

  await app.getField('Size').fill('900000 TB');
  await app.pressDialogButton('Save');

  expect(await app.page.getByRole('alert').textContent()).toContain('Enter at most');
});

test('a renamed node shows its new name in the list', async () => {
  await openExtraNode('Old name');

  await app.getButton('Device options').click();
  await app.chooseMenuItem('Rename');
  await app.getField('Name').fill('Attic laptop');
  await app.pressDialogButton('Save');
  await app.getButton('Back').click();

  await expectVisible(app.getButton(/^Attic laptop/));
});

test('a removed node leaves the list', async () => {
  await openExtraNode('Spare PC');

  await app.getButton('Device options').click();
  await app.chooseMenuItem('Remove device');
  await app.pressDialogButton('Remove');

  await expectVisible(app.getHeading('Devices'));
  await expectHidden(app.getButton(/^Spare PC/));
});

test('the progress of indexing is shown', async () => {
  const registration = { name: 'Archive' };
  const node = await pairScriptedNode(
    cleanup,
    stack.hub.url,
    { client: ownerHub },
    { registration },
  );
  await app.resetTab('Devices');

  const indexing = { doneCount: 1_200, totalCount: 50_000 };
  await node.channel.call('reportStatus', buildNodeReport({}, { indexing }));

  await expectVisible(app.getText('Indexing 1,200 of 50,000 files'));
});

test('remote apps are disabled offline', async () => {
  cleanup.add(() => app.setSwitches({ network: 'wifi' }));

  await app.setSwitches({ network: 'offline' });

  await expect.poll(() => app.getButton(/^Remote apps/).isDisabled()).toBe(true);
});

test('a start without the hub shows the cached list under the Offline banner', async () => {
  await app.resetTab('Devices');
  await app.page.route(`${stack.hub.url}/**`, (route) => route.abort());
  cleanup.add(() => app.page.unrouteAll());

  await app.page.reload();

  await expectVisible(app.getText(/^Offline\./));
  await expectVisible(app.getText(system.node.name));
});
