import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { openApp } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { FilesDriver } from '../support/browser/files-driver';
import {
  expectAccessible,
  expectHidden,
  expectVisible,
} from '../support/browser/screen-assertions';
import { startTestSystem } from '../support/system/system-fixture';

const { stack, fileCleanup } = await setUpBrowserSuite();
const computer = await startTestSystem(fileCleanup, stack.hub);
const sparePhone = await openApp(fileCleanup, stack);
const app = await openApp(fileCleanup, stack);
const files = new FilesDriver(app, computer);

await sparePhone.getButton('Use this device as storage').click();
await sparePhone.getButton('Turn on storage').click();
await app.signIn({ email: computer.device.email });
await app.pairDevice(await sparePhone.getText(/^[A-Z\d]{8}$/).innerText());

/** On a slow machine the screen dims by itself between two steps. */
const wakeSparePhone = () => sparePhone.page.mouse.click(1, 1);

test('a paired phone is an Android device without remote apps', async () => {
  await app.openDevice('Spare phone');

  await expectVisible(app.getText('Android · Online'));
  await expectHidden(app.getText('Remote apps'));
});

test('a serving phone states its limits', async () => {
  await expectVisible(sparePhone.getText('Serving your files'));
  await expectVisible(sparePhone.getText(/only while Tuckloft is open.*Uninstalling/));
  await expectAccessible(sparePhone.page);
});

test('a file uploaded to the phone can be sent on to a computer', async () => {
  const buffer = randomBytes(300_000);
  await app.openTab('Files');
  await app.getButton(/^Device and space/).click();
  await app.chooseMenuItem(/^Spare phone · Private/);
  await files.uploadFiles({ name: 'scan.bin', mimeType: 'application/octet-stream', buffer });

  await files.chooseAction('scan.bin', 'Send to another device');
  await app.pressDialogButton('Send here');

  const readCopy = () => readFile(join(computer.privateDirectory, 'scan.bin'));
  await expect.poll(async () => buffer.equals(await readCopy()), { timeout: 60_000 }).toBe(true);
});

test('a tap wakes the dimmed screen', async () => {
  await wakeSparePhone();
  await sparePhone.getButton('Dim the screen').click();

  await sparePhone.getButton(/Tap to wake/).click();

  await expectHidden(sparePhone.getText('Tap to wake'));
});

describe('with its owner signed in', () => {
  beforeAll(async () => {
    await wakeSparePhone();
    await sparePhone.getButton('Back').click();
    await sparePhone.signIn({ email: computer.device.email });
  });

  test('the phone is not offered as its own backup target', async () => {
    await sparePhone.openTab('Photos');
    await sparePhone.getButton(/^Backup:/).click();

    await sparePhone.getButton(/^Back up to/).click();

    await expectVisible(sparePhone.page.getByRole('menuitem', { name: /Private/ }));
    await expectHidden(sparePhone.page.getByRole('menuitem', { name: /^Spare phone/ }));
  });
});
