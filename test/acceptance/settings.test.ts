import { readFile } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';
import { openApp, type AppDriver } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { storeFiles } from '../support/browser/files-driver';
import {
  expectAccessible,
  expectHidden,
  expectVisible,
} from '../support/browser/screen-assertions';
import { startTestSystem } from '../support/system/system-fixture';

const { stack, cleanup, fileCleanup } = await setUpBrowserSuite();
const system = await startTestSystem(fileCleanup, stack.hub);
const { hub } = system.device.account;
const app = await openApp(fileCleanup, stack, { colorScheme: 'dark' });
await app.signIn({ email: system.device.email });

beforeEach(() => app.resetTab('Settings'));

async function openSettingsOfNewAccount() {
  const newApp = await openApp(cleanup, stack);
  const email = await newApp.signIn();
  await newApp.openTab('Settings');
  return { newApp, email };
}

function listSecureStoreKeys({ page }: AppDriver): Promise<IDBValidKey[]> {
  return page.evaluate(
    () =>
      new Promise<IDBValidKey[]>((resolve) => {
        const opening = indexedDB.open('secure-store');
        opening.onsuccess = () => {
          const listing = opening.result.transaction('items').objectStore('items').getAllKeys();
          listing.onsuccess = () => resolve(listing.result);
        };
      }),
  );
}

test('a new display name is saved on the hub', async () => {
  await app.getButton('Change name').click();

  await app.getField('Name').fill('  Family admin ');
  await app.pressDialogButton('Save');

  await expectVisible(app.getText('Family admin'));
  expect((await hub.call('GET /account', {})).user.displayName).toBe('Family admin');
});

test('a name that cannot be saved stays in its field', async () => {
  await app.getButton('Change name').click();
  await app.setSwitches({ network: 'offline' });
  cleanup.add(() => app.setSwitches({ network: 'wifi' }));
  cleanup.add(() => app.pressDialogButton('Cancel'));

  await app.getField('Name').fill('Typed offline');
  await app.pressDialogButton('Save');

  await expectVisible(app.page.getByRole('alert').getByText('The server cannot be reached'));
  expect(await app.getField('Name').inputValue()).toBe('Typed offline');
});

test('Settings is accessible in the dark theme', () => expectAccessible(app.page));

test('another device can be signed out', async () => {
  const tablet = await system.addDevice({ deviceName: 'Lost tablet' });
  await app.getButton('Signed-in devices').click();

  await app.getButton('Sign out Lost tablet').click();
  await app.pressDialogButton('Sign out');

  await expectHidden(app.getText('Lost tablet'));
  await expect.poll(() => tablet.client.sessionStore.getState().status).toBe('signedOut');
});

test('buying the pass moves the account to Plus', async () => {
  await app.getButton(/^Plan/).click();

  await app.getButton(/^Get Plus for/).click();

  await expectVisible(app.getText(/^Your plan until/));
  expect((await hub.call('GET /account/plan', {})).plan).toBe('plus');
});

test('Restore purchases redeems a payment that was approved later', async () => {
  const { newApp } = await openSettingsOfNewAccount();
  await newApp.setSwitches({ purchaseOutcome: 'pending' });
  await newApp.getButton(/^Plan/).click();
  await newApp.getButton(/^Get Plus for/).click();
  await newApp.getText('The payment is waiting for approval').waitFor();

  await newApp.getButton('Restore purchases').click();

  await expectVisible(newApp.getText(/^Your plan until/));
});

test('a file that another device adds to the shared space raises a notification', async () => {
  await storeFiles(system, { 'Recipe.txt': 'flour' }, { spaceId: system.sharedSpaceId });

  await expect
    .poll(() => app.page.evaluate(() => window.tuckloftDev.switches.getState().notifications))
    .toMatchObject([{ body: 'Test phone added Recipe.txt.' }]);
});

test('the log is exported as a text file', async () => {
  const download = app.page.waitForEvent('download');

  await app.getButton('Export log').click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('INFO app started');
});

test('signing out erases the saved secrets and cache', async () => {
  const { newApp } = await openSettingsOfNewAccount();
  const listStorageKeys = () => newApp.page.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(listStorageKeys).toContain('query-cache');
  expect(await listSecureStoreKeys(newApp)).toHaveLength(2);

  await newApp.getButton('Sign out').click();
  await newApp.pressDialogButton('Sign out');

  await expectVisible(newApp.getButton('Get started'));
  await expect.poll(listStorageKeys).not.toContain('query-cache');
  expect(await listSecureStoreKeys(newApp)).toEqual(['encryption key']);
});

test('a deleted account is gone from the hub', async () => {
  const { newApp, email } = await openSettingsOfNewAccount();
  const otherSession = await stack.hub.signIn({ email });

  await newApp.getButton('Delete account').click();
  await newApp.getField('Email').fill(email);
  await newApp.pressDialogButton('Delete account');

  await expectVisible(newApp.getButton('Get started'));
  await expect(otherSession.client.call('GET /account', {})).rejects.toMatchObject({
    code: 'unauthorized',
  });
});
