import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FrameLocator, Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { startBrowserStack } from '../support/browser/browser-stack';
import { setUpCleanupStacks } from '../support/cleanup-hooks';
import { exportDevApp } from '../support/browser/dev-app-export';
import { startOpenSsh } from '../support/remote-servers/openssh';
import { addRemoteApp, startPhoneGateway } from '../support/remote-servers/remote-app-fixture';
import {
  openRemoteAppsScreen,
  toSameSiteStack,
} from '../support/remote-servers/remote-apps-driver';
import { startTransmission } from '../support/remote-servers/transmission';
import { startTestSystem } from '../support/system/system-fixture';

/** Private and without a tracker, so that Transmission has nobody to contact. */
const TORRENT = Buffer.concat([
  Buffer.from('d4:infod6:lengthi1e4:name10:manual.pdf12:piece lengthi16384e6:pieces20:'),
  createHash('sha1').update('x').digest(),
  Buffer.from('7:privatei1eee'),
]);

const { cleanup, fileCleanup } = setUpCleanupStacks();
await exportDevApp();
const stack = toSameSiteStack(await startBrowserStack(fileCleanup));
const system = await startTestSystem(fileCleanup, stack.hub);

/** Uploads `TORRENT` in Transmission's own dialog, and returns the name that its list then shows. */
async function uploadTorrent(page: Page | FrameLocator): Promise<string | null> {
  await expect.poll(() => page.locator('#download-dir').inputValue()).not.toBe('');
  await page.locator('#toolbar-open').click();
  await page.locator('#torrent_upload_file').setInputFiles({
    name: 'manual.torrent',
    mimeType: 'application/x-bittorrent',
    buffer: TORRENT,
  });
  await page.locator('#upload_confirm_button').click();
  return page.locator('.torrent_name').textContent();
}

it("adds a torrent in Transmission through the phone's gateway", async () => {
  const { startUrl } = await startPhoneGateway(cleanup, system, await startTransmission(cleanup));
  const page = await stack.browser.newPage();
  cleanup.add(() => page.close());

  await page.goto(startUrl);

  expect(await uploadTorrent(page)).toBe('manual.pdf');
});

it('adds a torrent in Transmission in the browser build', async () => {
  const target = await startTransmission(cleanup);
  await addRemoteApp(system, target, 'Transmission');
  const { remoteApps } = await openRemoteAppsScreen(cleanup, stack, system, { viewport: 'tablet' });

  await remoteApps.openEntry('Transmission');
  await remoteApps.submitSecret({ Password: target.secret });

  expect(await uploadTorrent(remoteApps.getWebPage('Transmission'))).toBe('manual.pdf');
});

it('edits a file with vi in a terminal on OpenSSH', async () => {
  const { target, rootDirectory } = await startOpenSsh(cleanup);
  const filePath = join(rootDirectory, 'list.txt');
  await writeFile(filePath, 'bread\napples\n');
  await addRemoteApp(system, { ...target, type: 'ssh' }, 'OpenSSH');
  const { app, remoteApps } = await openRemoteAppsScreen(cleanup, stack, system, {
    viewport: 'tablet',
  });
  await remoteApps.openEntry('OpenSSH');
  await remoteApps.signInToEntry({
    'Private key': target.secret,
    Passphrase: target.passphrase ?? '',
  });

  await remoteApps.typeInTerminal(`vi -N ${filePath}\n`);
  await remoteApps.waitForTerminalText(/^apples/);
  await app.getButton('Down arrow').click();
  await remoteApps.typeInTerminal('A and pears');
  await remoteApps.waitForTerminalText('apples and pears');
  await app.getButton('Esc').click();
  await remoteApps.typeInTerminal(':wq\n');

  await expect.poll(() => readFile(filePath, 'utf8')).toBe('bread\napples and pears\n');
});
