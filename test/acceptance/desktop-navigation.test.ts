import { expect, test } from 'vitest';
import { AppDriver, openApp } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { storeFiles } from '../support/browser/files-driver';
import { expectAccessible, expectVisible } from '../support/browser/screen-assertions';
import { pairScriptedNode } from '../support/system/scripted-node';
import { startTestSystem } from '../support/system/system-fixture';

const { stack, cleanup, fileCleanup } = await setUpBrowserSuite();
const system = await startTestSystem(fileCleanup, stack.hub);
const app = await openApp(fileCleanup, stack, { viewport: 'desktop' });
await app.signIn({ email: system.device.email });

test('a screen survives a reload', async () => {
  await app.openDevice(system.node.name);

  await app.page.reload();

  await expectVisible(app.getHeading(system.node.name));
});

test('the browser’s Back button retraces tabs and screens', async () => {
  await app.openDevice(system.node.name);
  await app.getButton(/^Members/).click();
  await app.page.waitForURL('**/members');
  await app.openTab('Settings');
  await app.page.waitForURL('**/app/settings');

  await app.page.goBack();
  await expectVisible(app.getHeading('Members'));
  await app.page.goBack();
  await expectVisible(app.getHeading(system.node.name));
});

test('Files stays on its device when another one is added', async () => {
  await app.openTab('Files');
  const switcher = app.getButton(/^Switch device/);
  const initialLabel = await switcher.getAttribute('aria-label');

  await pairScriptedNode(cleanup, stack.hub.url, { client: system.device.account.hub });
  await app.resetTab('Devices');
  await app.getButton(/^Attic PC/).waitFor();

  expect(await switcher.getAttribute('aria-label')).toBe(initialLabel);
});

test('the sidebar switches Files to another device', async () => {
  const { privateSpaceId } = await system.addNode({ name: 'Workshop NAS' });
  await storeFiles(system, { 'Plans.pdf': 'plans' }, { spaceId: privateSpaceId });
  await app.openTab('Files');

  await app.getButton(/^Switch device/).click();
  await app.chooseMenuItem('Workshop NAS');

  await expectVisible(app.getText('Plans.pdf'));
});

test('a new installation starts on the device that holds the user’s files', async () => {
  const otherSystem = await startTestSystem(cleanup, stack.hub);
  await storeFiles(otherSystem, { 'Letter.txt': 'a' });
  const { hub } = otherSystem.device.account;
  await expect
    .poll(async () => (await hub.call('GET /nodes', {})).nodes[0]?.spaceUsage)
    .toContainEqual(expect.objectContaining({ fileCount: 1 }));
  await pairScriptedNode(cleanup, stack.hub.url, { client: hub });
  const newApp = await openApp(cleanup, stack);

  await newApp.signIn({ email: otherSystem.device.email });
  await newApp.openTab('Files');

  await expectVisible(newApp.getText('Letter.txt'));
});

test('a menu works by keyboard', async () => {
  await app.openDevice(system.node.name);
  await app.getButton('Device options').press('Enter');
  await app.page
    .getByRole('menuitem', { name: 'Rename' })
    .and(app.page.locator(':focus'))
    .waitFor();
  cleanup.add(() => app.pressDialogButton('Cancel'));

  await app.page.keyboard.press('ArrowDown');
  await app.page.keyboard.press('Space');

  await expectVisible(app.getHeading(`Remove ${system.node.name}?`));
});

test('tabs that were visited leave nothing hidden in the focus order', async () => {
  await app.openTab('Settings');
  await app.resetTab('Devices');

  await expectAccessible(app.page);
});

test('a second browser tab takes the app over on request, and returns it on closing', async () => {
  await app.resetTab('Devices');
  const secondTab = new AppDriver(await app.page.context().newPage(), stack);
  await secondTab.page.goto(stack.appUrl);

  await secondTab.getButton('Use here').click();

  await expectVisible(secondTab.getText(system.node.name));
  await expectVisible(app.getText('Tuckloft is open in another tab'));
  await secondTab.page.close();
  await expectVisible(app.getHeading('Devices'));
  expect(app.page.url()).toBe(`${stack.appUrl}/app/devices`);
});
