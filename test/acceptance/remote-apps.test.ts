import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { expect, it } from 'vitest';
import type { AppDriver } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { FilesDriver } from '../support/browser/files-driver';
import { addRemoteApp, startSshServer } from '../support/remote-servers/remote-app-fixture';
import { openRemoteAppsScreen } from '../support/remote-servers/remote-apps-driver';
import { createTarget } from '../support/remote-servers/remote-target';
import { expectVisible } from '../support/browser/screen-assertions';
import { startTestSystem } from '../support/system/system-fixture';

const { stack, cleanup, fileCleanup } = await setUpBrowserSuite();
const system = await startTestSystem(fileCleanup, stack.hub);

/** Deletes the origin's data while none of its pages is open. The secure store is in IndexedDB. */
async function reinstallApp({ page }: AppDriver, keepsSecureStore: boolean): Promise<void> {
  await page.goto('about:blank');
  const devTools = await page.context().newCDPSession(page);
  const storageTypes = keepsSecureStore ? 'file_systems,local_storage' : 'all';
  await devTools.send('Storage.clearDataForOrigin', { origin: stack.appUrl, storageTypes });
  await page.goto(stack.appUrl);
}

it.each([
  { name: 'Erased store', keepsSecureStore: false },
  { name: 'Surviving store', keepsSecureStore: true },
])(
  'keeps an SFTP entry after a reinstall, and asks for its password again ($name)',
  async ({ name, keepsSecureStore }) => {
    const server = await startSshServer(cleanup);
    await writeFile(join(server.rootDirectory, 'notes.txt'), '');
    const { app, remoteApps } = await openRemoteAppsScreen(cleanup, stack, system);
    await remoteApps.fillForm({
      Name: name,
      Host: `sftp://${SAMPLE_USERNAME}@127.0.0.1:${server.port}`,
      Password: SAMPLE_PASSWORD,
    });
    await app.getButton('Test connection').click();
    await app.pressDialogButton('Trust');
    await app.getText('The connection works').waitFor();
    await app.getButton('Save').click();
    await remoteApps.openEntry(name);
    await app.getText('notes.txt').waitFor();

    await reinstallApp(app, keepsSecureStore);
    await app.signIn({ email: system.device.email });
    await remoteApps.openList(system.node.name);
    await remoteApps.openEntry(name);

    await app.getText('Enter the password').waitFor();
    const storage = JSON.stringify(await app.page.context().storageState({ indexedDB: true }));
    expect(storage.includes('.remote-secret.')).toBe(keepsSecureStore);
    await remoteApps.signInToEntry();
    await app.getText('notes.txt').waitFor();
  },
);

it('manages the files of a storage source in the file browser', async () => {
  const { port, rootDirectory } = await startSshServer(cleanup);
  await addRemoteApp(system, createTarget({ type: 'sftp', port }), 'Workshop');
  const { app, remoteApps } = await openRemoteAppsScreen(cleanup, stack, system);
  const files = new FilesDriver(app, system);
  await remoteApps.openEntry('Workshop');
  await remoteApps.signInToEntry();

  await files.uploadFiles({
    name: 'plan.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('shelves'),
  });
  await files.renameEntry('plan.txt', 'plan #2.txt');
  const download = await files.downloadEntry('plan #2.txt');
  expect(await readFile(await download.path(), 'utf8')).toBe('shelves');

  await files.chooseAction('plan #2.txt', 'Copy');
  await app.pressDialogButton('Copy here');
  await expect.poll(() => readdir(system.privateDirectory)).toEqual(['plan #2.txt']);

  await files.chooseAction('plan #2.txt', 'Delete');
  await app.pressDialogButton('Delete');
  await expect.poll(() => readdir(rootDirectory)).toEqual([]);
});

it('opens a storage source from Files, and returns through its folders with Back', async () => {
  const { port, rootDirectory } = await startSshServer(cleanup);
  await mkdir(join(rootDirectory, 'Plans'));
  await addRemoteApp(system, createTarget({ type: 'sftp', port }), 'Shed');
  const { app, remoteApps } = await openRemoteAppsScreen(cleanup, stack, system);
  await app.openTab('Files');
  await app.getButton(/^Device and space/).click();
  await app.chooseMenuItem('Shed · SFTP');
  await remoteApps.signInToEntry();
  await new FilesDriver(app, system).openFolder('Plans');

  await app.getButton('Back').click();
  await app.getHeading('Shed').waitFor();
  await app.getButton('Back').click();

  await expectVisible(app.getHeading('Files'));
});

it('leads from a refused connection and a wrong password to a working terminal', async () => {
  const port = await findFreePort();
  await addRemoteApp(system, createTarget({ type: 'ssh', port }), 'Garage');
  const { app, remoteApps } = await openRemoteAppsScreen(cleanup, stack, system);
  await remoteApps.openEntry('Garage');
  await remoteApps.submitSecret({ Password: 'wrong' });
  await app.getText('The connection was refused').waitFor();

  const server = await startSshServer(cleanup, { port });
  await app.getButton('Retry').click();
  await app.getButton('Trust').click();
  await app.getText('The username or password was not accepted').waitFor();
  await remoteApps.submitSecret({ Password: SAMPLE_PASSWORD });

  await remoteApps.waitForTerminalText('A sample shell');
  expect(server.receivedPasswords).toEqual(['wrong', SAMPLE_PASSWORD]);
});

it('pastes, copies, resizes and reconnects in the terminal', async () => {
  const server = await startSshServer(cleanup);
  await addRemoteApp(system, createTarget({ type: 'ssh', port: server.port }), 'Attic');
  const { app, remoteApps } = await openRemoteAppsScreen(cleanup, stack, system);
  const { page } = app;
  await remoteApps.openEntry('Attic');
  await remoteApps.signInToEntry();

  await page.evaluate(() => navigator.clipboard.writeText('echo pasted\n'));
  await app.getButton('Paste').click();
  await remoteApps.waitForTerminalText(/^pasted/);
  await app.getButton('Copy').click();
  await app.pressDialogButton('Copy all');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('A sample shell');

  await app.getButton('Up arrow').click();
  await page.getByRole('checkbox', { name: 'Ctrl' }).click();
  await remoteApps.typeInTerminal('c');
  await remoteApps.waitForTerminalText('^C');

  const rowCount = await remoteApps.getTerminalRows().count();
  await page.setViewportSize({ width: 1000, height: 600 });
  await expect.poll(() => remoteApps.getTerminalRows().count()).toBeLessThan(rowCount);
  await remoteApps.typeInTerminal('size\n');
  await remoteApps.waitForTerminalText(/^1\d\d columns/);

  server.dropConnections();
  await app.getButton('Reconnect').click();
  await app.getButton('Esc').waitFor();
  await remoteApps.typeInTerminal('echo again\n');
  await remoteApps.waitForTerminalText(/^again/);
});

it('disables remote apps while offline', async () => {
  await addRemoteApp(system, createTarget({ type: 'web', port: await findFreePort() }), 'Printer');
  const { app } = await openRemoteAppsScreen(cleanup, stack, system);
  await app.getText('Printer').waitFor();

  await app.setSwitches({ network: 'offline' });

  await app.getText('Remote apps open when you are back online').waitFor();
  expect(await app.getButton(/^Printer/).isDisabled()).toBe(true);
  expect(await app.getButton('Add remote app').isDisabled()).toBe(true);
});
