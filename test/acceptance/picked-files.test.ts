import { randomBytes } from 'node:crypto';
import { readFile, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SMALL_FILE_BYTES } from '@tuckloft/core/rules/limits';
import { expect, it } from 'vitest';
import { openApp, type AppDriver } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { FilesDriver } from '../support/browser/files-driver';
import { startTestSystem } from '../support/system/system-fixture';
import { createTemporaryDirectory } from '../support/temporary-directory';

const { stack, cleanup } = await setUpBrowserSuite();

/** Queues a file of each size while the app is offline. */
async function queueFiles(sizesBytes: number[], prepareApp?: (app: AppDriver) => Promise<void>) {
  const system = await startTestSystem(cleanup, stack.hub);
  const app = await openApp(cleanup, stack);
  await app.signIn({ email: system.device.email });
  const files = new FilesDriver(app, system);
  const folder = await files.openNewFolder({ 'existing.txt': 'a' });
  const directory = await createTemporaryDirectory(cleanup);
  const sources = sizesBytes.map((sizeBytes, index) => ({
    path: join(directory, `${index}.bin`),
    storedPath: join(folder.directory, `${index}.bin`),
    content: randomBytes(sizeBytes),
  }));
  for (const { path, content } of sources) await writeFile(path, content);

  await prepareApp?.(app);
  await app.setSwitches({ network: 'offline' });
  await files.uploadFiles(sources.map(({ path }) => path));
  await expect.poll(async () => (await countTransfers(app))?.queued).toBe(sources.length);
  return { app, sources };
}

function countTransfers({ page }: AppDriver) {
  return page.evaluate(() => {
    const account = window.tuckloftDev?.client.sessionStore.getState().account;
    return account?.transfers.store.getState().summary.countByState;
  });
}

/** Clearing resolves once the queue is saved, and the sources of finished uploads are released. */
function saveQueue({ page }: AppDriver) {
  return page.evaluate(() =>
    window.tuckloftDev?.client.sessionStore.getState().account?.transfers.clearFinishedTransfers(),
  );
}

function countSavedRecords({ page }: AppDriver): Promise<number> {
  return page.evaluate(async () => {
    const opening = indexedDB.open('tuckloft-picked-files');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const counting = opening.result.transaction('files').objectStore('files').count();
    await new Promise((resolve) => (counting.onsuccess = resolve));
    opening.result.close();
    return counting.result;
  });
}

/** Waits for the database first, because opening it would create it without its store. */
async function waitForSavedRecords(app: AppDriver, recordCount: number): Promise<void> {
  await expect
    .poll(() =>
      app.page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name)),
    )
    .toContain('tuckloft-picked-files');
  await expect.poll(() => countSavedRecords(app)).toBe(recordCount);
}

it('uploads small and large files after reloads, and then deletes their copies', async () => {
  const smallSizes = Array.from({ length: 100 }, (_, index) => index * 7);
  const { app, sources } = await queueFiles([
    ...smallSizes,
    SMALL_FILE_BYTES + 1,
    SMALL_FILE_BYTES,
  ]);
  // Two packs, and the large file.
  await waitForSavedRecords(app, 3);
  await app.openTab('Transfers');
  await app.getButton('Pause 1.bin').click();
  await app.getButton('Resume 1.bin').waitFor();
  await saveQueue(app);

  await app.page.reload();
  await expect.poll(() => countTransfers(app)).toMatchObject({ done: 101, paused: 1 });
  await saveQueue(app);
  await app.page.reload();
  await app.getButton('Resume 1.bin').click();

  await expect.poll(() => countSavedRecords(app)).toBe(0);
  for (const { storedPath, content } of sources)
    expect(content.equals(await readFile(storedPath))).toBe(true);
});

it('deletes at sign-out a copy that no transfer refers to', async () => {
  const { app } = await queueFiles([10, 20]);
  await waitForSavedRecords(app, 1);
  await app.page.evaluate(async () => {
    const opening = indexedDB.open('tuckloft-picked-files');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.transaction('files', 'readwrite').objectStore('files').put('text', 'picked:1');
    opening.result.close();
  });
  await waitForSavedRecords(app, 2);

  await app.page.evaluate(() => window.tuckloftDev?.client.signOut());

  await expect.poll(() => countSavedRecords(app)).toBe(0);
});

it('fails only the small file that changed before it was read', async () => {
  const { app, sources } = await queueFiles([10, 20, 30], ({ page }) =>
    // With no room for copies, the files are first read when they upload.
    page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 0 }))),
  );
  const [first, changed, last] = sources;
  if (!first || !changed || !last) throw new Error('expected three sources');
  await writeFile(changed.path, randomBytes(20));
  await utimes(changed.path, 1, 1);

  await app.setSwitches({ network: 'wifi' });

  await expect.poll(() => countTransfers(app)).toMatchObject({ done: 2, failed: 1 });
  await app.getText('The file was changed or moved. Choose it again').waitFor();
  expect(await readFile(first.storedPath)).toEqual(first.content);
  expect(await readFile(last.storedPath)).toEqual(last.content);
});
