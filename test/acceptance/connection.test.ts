import { it } from 'vitest';
import { startTestAgent } from '../support/system/agent-fixture';
import { openApp } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { expectAccessible, expectVisible } from '../support/browser/screen-assertions';

const { stack, cleanup } = await setUpBrowserSuite();

it('shows the true mode on Device detail, and why the direct route failed', async () => {
  const agent = await startTestAgent(cleanup, { hubUrl: stack.hub.url });
  const app = await openApp(cleanup, stack);
  await app.signIn();
  await app.pairDevice(await agent.getPairingCode());
  await app.getButton('Connection: Direct').click();
  await expectVisible(app.getText('In use, at 127.0.0.1'));

  await app.setSwitches({ isRelayForced: true });

  await expectVisible(app.getText('Files pass through the server'));
  await expectVisible(app.getText('No answer. You may be on another network'));
  await expectAccessible(app.page);
  await app.pressDialogButton('Close');
  await expectVisible(app.getButton('Connection: Relayed'));
});
