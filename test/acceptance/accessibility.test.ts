import { writeSampleGallery } from '@tuckloft/dev/samples/sample-gallery';
import { test } from 'vitest';
import { openApp } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { FilesDriver, storeFiles } from '../support/browser/files-driver';
import { expectAccessible } from '../support/browser/screen-assertions';
import { startTestSystem } from '../support/system/system-fixture';
import { PhotosDriver } from './photos-driver';

// Covers the screens whose own tests run no axe check. The tests run in order on one installation.
const { stack, fileCleanup } = await setUpBrowserSuite();
const system = await startTestSystem(fileCleanup, stack.hub);
await storeFiles(system, { 'Notes.txt': 'a' });
await writeSampleGallery(stack.galleryDirectory, {
  photoCount: 2,
  firstSeed: 1,
  newestDay: '2026-06-20',
  intervalDays: 1,
  longEdgePixels: 160,
});
const app = await openApp(fileCleanup, stack, { viewport: 'smallPhone' });
const photos = new PhotosDriver(app);

test('Welcome is accessible where it has to scroll', async () => {
  await app.getButton('Get started').hover();
  await expectAccessible(app.page);
});

test('Photo backup is accessible', async () => {
  await app.signIn({ email: system.device.email });
  await app.openTab('Photos');
  await photos.openBackup();
  await app.getButton('Back up now').click();
  await photos.waitForCounts({ 'Backed up': 2 });
  await expectAccessible(app.page);
});

test('the Timeline keeps its contrast when the theme changes behind another screen', async () => {
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await photos.returnToTimeline();
  await photos.getTile('IMG_0001.jpg').waitFor();
  await expectAccessible(app.page);
});

test('the remote-app form is accessible with its errors', async () => {
  await app.openDevice(system.node.name);
  await app.getButton(/^Remote apps/).click();
  await app.getButton('Add remote app').click();
  await app.getButton('Save').click();
  await app.page.getByRole('alert').first().waitFor();
  await expectAccessible(app.page);
});

test('Transfers is accessible offline with a queued change', async () => {
  await app.openTab('Files');
  await app.getText('Notes.txt').waitFor();
  await app.setSwitches({ network: 'offline' });
  await new FilesDriver(app, system).renameEntry('Notes.txt', 'Plans.txt');
  await app.getButton('View').click();
  await app.getHeading('In progress').waitFor();
  await expectAccessible(app.page);
});
