import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeSampleGallery } from '@tuckloft/dev/samples/sample-gallery';
import { SAMPLE_CAMERA } from '@tuckloft/dev/samples/sample-photo';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { openApp, type AppDriver } from '../support/browser/app-driver';
import { readStoredPhotos } from '../support/system/backup-fixture';
import { startBrowserStack } from '../support/browser/browser-stack';
import { createCleanupStack } from '../support/cleanup-stack';
import { expectHidden, expectVisible } from '../support/browser/screen-assertions';
import { startTestSystem, type TestSystem } from '../support/system/system-fixture';
import { PhotosDriver } from './photos-driver';

const NEWEST_DAY = 'Sat 20 Jun';
const NEWEST_NAMES = [1, 2, 3, 4, 5].map((number) => `IMG_000${number}.jpg`);

// The tests run in order on one installation, and each starts and ends on the Timeline.
const cleanup = createCleanupStack();
let app: AppDriver;
let photos: PhotosDriver;
let system: TestSystem;
let originals: Record<string, Uint8Array>;

const getNewestOriginals = () =>
  Object.fromEntries(NEWEST_NAMES.map((name) => [name, originals[name]]));

beforeAll(async () => {
  const stack = await startBrowserStack(cleanup);
  await writeSampleGallery(stack.galleryDirectory, {
    photoCount: 20,
    firstSeed: 1,
    newestDay: '2026-06-20',
    intervalDays: 3,
    longEdgePixels: 160,
  });
  // The node finds no ffmpeg, whether or not this machine has it.
  vi.stubEnv('PATH', stack.galleryDirectory);
  system = await startTestSystem(cleanup, stack.hub);
  vi.unstubAllEnvs();
  app = await openApp(cleanup, stack, { viewport: 'tablet' });
  photos = new PhotosDriver(app);
  await app.signIn({ email: system.device.email });
  await app.page.evaluate(() => window.tuckloftDev.gallery.loadSamples());
  originals = await photos.readGallery();
  await app.openTab('Photos');
});
afterAll(cleanup.runAll);

it('explains denied photo access and links to the system settings', async () => {
  await app.page.evaluate(() => window.tuckloftDev.gallery.setPermission('denied'));
  await app.getButton('Set up backup').click();
  await app.getText('Photo access is off').waitFor();
  await app.getButton('Open settings').click();
  await photos.waitForCounts({ Pending: 20 });
  await expect.poll(() => app.getText('Photo access is off').count()).toBe(0);
  await photos.returnToTimeline();
});

it('verifies 20 new photos once the phone is on Wi-Fi', async () => {
  await photos.openBackup();
  await app.setSwitches({ network: 'cellular' });
  await app.page.getByRole('switch', { name: 'Back up automatically' }).click();
  await app.getText('Waiting for Wi-Fi').waitFor();
  await app.setSwitches({ network: 'wifi' });
  await app.getButton('Back up now').click();
  await photos.waitForCounts({ 'Backed up': 20, Pending: 0 });
  expect(await readStoredPhotos(system.privateDirectory)).toEqual(originals);
  await photos.returnToTimeline();
});

it('shows them on the Timeline under their dates', async () => {
  await app.page.getByRole('heading', { name: 'June 2026' }).waitFor();
  for (const day of ['Sat 20', 'Wed 17', 'Sun 14', 'Thu 11']) {
    await app.page.getByRole('heading', { name: `${day} Jun` }).waitFor();
    await expect
      .poll(() => app.getButton(new RegExp(`, ${day.slice(4)} Jun 2026$`)).count())
      .toBe(5);
  }
  await photos.waitForThumbnail('IMG_0001.jpg');
});

it('sends nothing again on a second run', async () => {
  const getReadByteCount = () => app.page.evaluate(() => window.tuckloftDev.gallery.readByteCount);
  const readByteCount = await getReadByteCount();
  await photos.openBackup();
  await app.getButton('Back up now').click();
  await app.getText('Everything is backed up').waitFor();
  await photos.waitForCounts({ 'Backed up': 20, Pending: 0 });
  expect(await getReadByteCount()).toBe(readByteCount);
  expect(await readStoredPhotos(system.privateDirectory)).toEqual(originals);
  await photos.returnToTimeline();
});

it('pages through the viewer and shows the details of a photo', async () => {
  await photos.getTile('IMG_0005.jpg').click();
  await app.page.getByRole('heading', { name: '20 June 2026' }).waitFor();
  await app.page.keyboard.press('ArrowRight');
  await app.page.getByRole('heading', { name: '17 June 2026' }).waitFor();
  await app.getButton('Details').click();
  await app.getText(SAMPLE_CAMERA).waitFor();
  await expect
    .poll(() => app.page.getByRole('dialog', { name: 'Details' }).innerText())
    .toMatch(/IMG_0006\.jpg.*160 × 120/s);
  await app.getButton('Close').click();
  await app.getButton('Close viewer').click();
});

it('pages by a sideways swipe, and closes the viewer by a swipe down', async () => {
  const { mouse } = app.page;
  async function swipeBy(deltaX: number, deltaY: number) {
    await mouse.move(650, 400);
    await mouse.down();
    await mouse.move(650 + deltaX, 400 + deltaY, { steps: 10 });
    await mouse.up();
  }
  await photos.getTile('IMG_0005.jpg').click();
  await app.getHeading('20 June 2026').waitFor();

  await swipeBy(-600, 0);
  await expectVisible(app.getHeading('17 June 2026'));
  await swipeBy(0, 400);

  await expectHidden(app.getButton('Close viewer'));
});

it('frees only the 5 verified of 7 photos, which remain on the Timeline', async () => {
  await app.page.evaluate((keptNames) => {
    const { gallery } = window.tuckloftDev;
    for (const { id, name } of gallery.assets.values())
      if (!keptNames.includes(name)) gallery.removeAsset(id);
    for (const name of ['bad-1.jpg', 'bad-2.jpg'])
      gallery.addAsset({ name, bytes: new Uint8Array(1), readFault: 'fail' });
  }, NEWEST_NAMES);
  await photos.openBackup();
  await photos.waitForCounts({ Failed: 2, 'Backed up': 5 });
  await app.getText('The file could not be read').waitFor();

  await app.getButton(/^Free up space/).click();
  const listLabels = () =>
    app.page
      .getByRole('checkbox')
      .evaluateAll((tiles) => tiles.map(({ ariaLabel }) => ariaLabel?.split(',')[0]).sort());
  await expect.poll(listLabels).toEqual(NEWEST_NAMES);
  await app.getButton('Delete 5 items from this phone').click();
  await photos.confirmDeletion();
  await app.getText('Removed 5 items').waitFor();
  expect(Object.keys(await photos.readGallery())).toEqual(['bad-1.jpg', 'bad-2.jpg']);

  await app.getButton('Done').click();
  await photos.returnToTimeline();
  for (const name of NEWEST_NAMES) await photos.waitForThumbnail(name);
});

it('restores the freed photos byte for byte', async () => {
  await photos.selectPeriod(NEWEST_DAY);
  await app.getButton('Restore').click();
  await app.getText('Restored 5 items').waitFor();
  expect(await photos.readGallery()).toEqual(expect.objectContaining(getNewestOriginals()));
});

it('copies a day to the shared space', async () => {
  await photos.selectPeriod(NEWEST_DAY);
  await app.getButton('Add to Shared').click();
  await app.getText('5 items are in the shared space').waitFor();
  expect(await readStoredPhotos(system.sharedDirectory)).toEqual(getNewestOriginals());
});

it('warns before deleting last copies, and can undo the deletion', async () => {
  await photos.selectPeriod('Wed 17 Jun');
  await app.getButton('Delete').click();
  await app.getText('These are the last copies').waitFor();
  await photos.confirmDeletion();
  await app.getButton('Undo').click();
  await expect.poll(() => readStoredPhotos(system.privateDirectory)).toEqual(originals);
});

it('supplies the thumbnail of a video to a node without ffmpeg, and plays it', async () => {
  await photos.recordVideo('clip.webm');
  await photos.waitForThumbnail('clip.webm');
  await photos.getTile('clip.webm').click();
  await expect
    .poll(() => app.page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await app.getButton('Close viewer').click();
});

it('backs up a picked folder with its subfolders', async () => {
  await app.page.evaluate(async () => {
    const options = { create: true };
    const directory = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('Papers', options);
    const file = await (
      await directory.getDirectoryHandle('Tax', options)
    ).getFileHandle('2026.txt', options);
    await new Blob(['return']).stream().pipeTo(await file.createWritable());
    Object.assign(window, { showDirectoryPicker: async () => directory });
  });
  await photos.openBackup();
  await app.getButton('Back up a folder').click();
  await app.getText('1 of 1 file backed up').waitFor();
  expect(await readFile(join(system.privateDirectory, 'Backups/Papers/Tax/2026.txt'), 'utf8')).toBe(
    'return',
  );
});
