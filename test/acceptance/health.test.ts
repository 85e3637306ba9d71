import { expect, test } from 'vitest';
import { openApp } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { damageFile, openPrivateSpace } from '../support/system/mirror-fixture';
import { expectAccessible, expectVisible } from '../support/browser/screen-assertions';
import { startTestSystem } from '../support/system/system-fixture';

const { stack, fileCleanup } = await setUpBrowserSuite();
const system = await startTestSystem(fileCleanup, stack.hub);
const app = await openApp(fileCleanup, stack);
await app.signIn({ email: system.device.email });

test('a check names the damaged file', async () => {
  const node = await system.addNode({ name: 'Old laptop' });
  const space = openPrivateSpace(system.device, node.node.id);
  await damageFile(node, await space.uploadFile('/Taxes/return.txt', 'original'));
  await app.openDevice('Old laptop');

  await app.getButton('Check now').click();
  await app.getButton('Show').click();

  await expectVisible(app.getText('return.txt'));
  await app.pressDialogButton('Close');
});

test('a chosen second copy takes over from a lost device', async () => {
  await system.addNode({ name: 'Attic PC' });
  await openPrivateSpace(system.device, system.node.id).uploadFile('/letter.txt', 'only copy');
  await app.openDevice(system.node.name);
  await app.getButton(/^1 copy/).click();
  await app.getButton(/^Attic PC/).click();
  await app.pressDialogButton('Start copying');
  await expectVisible(app.getHeading('Kept on two devices'));
  await expectAccessible(app.page);

  await system.agent.stop();
  await app.getButton('Make Attic PC the main device').click();
  await app.pressDialogButton('Make main');

  await expect.poll(() => app.getButton(/^Study PC/).textContent()).toContain('Read-only');
  await app.openDevice('Attic PC');
  await app.getButton(/^Files/).click();
  await expectVisible(app.getText('letter.txt'));
});
