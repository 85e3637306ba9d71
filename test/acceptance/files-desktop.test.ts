import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openApp, type AppDriver } from '../support/browser/app-driver';
import { startBrowserStack } from '../support/browser/browser-stack';
import { createCleanupStack } from '../support/cleanup-stack';
import { FilesDriver } from '../support/browser/files-driver';
import { startTestSystem } from '../support/system/system-fixture';
import { createTemporaryDirectory } from '../support/temporary-directory';

const cleanup = createCleanupStack();
let app: AppDriver;
let files: FilesDriver;

beforeAll(async () => {
  const stack = await startBrowserStack(cleanup);
  const system = await startTestSystem(cleanup, stack.hub);
  app = await openApp(cleanup, stack, { viewport: 'desktop' });
  await app.signIn({ email: system.device.email });
  files = new FilesDriver(app, system);
});
afterAll(() => cleanup.runAll());

/** Drops paths from the operating system onto the empty part of the listing. */
async function dropPaths(paths: string[]) {
  const session = await app.page.context().newCDPSession(app.page);
  const data = { items: [], files: paths, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, x: 700, y: 600, data });
  }
}

it('uploads dropped files and folders, empty ones included', async () => {
  const folder = await files.openNewFolder({ 'existing.txt': 'a' });
  const directory = await createTemporaryDirectory(cleanup);
  await mkdir(join(directory, 'Trip/Empty'), { recursive: true });
  await writeFile(join(directory, 'Trip/plan.txt'), 'plan');
  await writeFile(join(directory, 'single.txt'), 'single');

  await dropPaths([join(directory, 'Trip'), join(directory, 'single.txt')]);

  await expect
    .poll(folder.listStoredPaths)
    .toEqual(['Trip', 'Trip/Empty', 'Trip/plan.txt', 'existing.txt', 'single.txt']);
});

it('moves a file that is dragged onto a folder', async () => {
  const folder = await files.openNewFolder({ 'Box/a.txt': 'a', 'b.txt': 'b' });
  await files.getEntry('b.txt').dragTo(files.getEntry('Box'), { steps: 4 });
  await expect.poll(folder.listStoredPaths).toEqual(['Box', 'Box/a.txt', 'Box/b.txt']);
});

it('applies a right-click action to a shift-selected range', async () => {
  await files.openNewFolder({ 'a.txt': 'a', 'b.txt': 'b', 'c.txt': 'c', 'd.txt': 'd' });
  await files.getEntry('a.txt').click({ modifiers: ['ControlOrMeta'] });
  await files.getEntry('c.txt').click({ modifiers: ['Shift'] });
  await files.getEntry('b.txt').click({ button: 'right' });
  await app.chooseMenuItem('Delete');
  await expect.poll(() => files.listNames()).toEqual(['d.txt']);
});

it('opens a folder with the arrow keys and Enter', async () => {
  await files.openNewFolder({ 'First/a.txt': 'a', 'Second/b.txt': 'b' });
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await app.page.keyboard.press(key);
  await expect.poll(() => files.listNames()).toEqual(['b.txt']);
});

it('deletes everything and undoes it with shortcuts', async () => {
  await files.openNewFolder({ 'a.txt': 'a', 'b.txt': 'b' });
  await app.page.keyboard.press('ControlOrMeta+a');
  await app.getText('2 selected').waitFor();
  await app.page.keyboard.press('Delete');
  await app.getText('Nothing here yet').waitFor();
  await app.page.keyboard.press('ControlOrMeta+z');
  await expect.poll(() => files.listNames()).toEqual(['a.txt', 'b.txt']);
});

it('sorts by a column', async ({ onTestFinished }) => {
  await files.openNewFolder({ 'a.txt': '22', 'b.txt': '1', 'c.txt': '333' });
  onTestFinished(() => app.getButton('Sort by name').click());
  await app.getButton('Sort by size').click();
  await expect.poll(() => files.listNames()).toEqual(['c.txt', 'a.txt', 'b.txt']);
});

it('downloads a folder as a zip', async () => {
  await files.openNewFolder({ 'Trip/café.txt': 'espresso', 'Trip/Rome/empty.txt': '' });
  const download = await files.downloadEntry('Trip');
  const entries = Object.entries(unzipSync(await readFile(await download.path())));

  expect(download.suggestedFilename()).toBe('Trip.zip');
  expect(Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]))).toEqual({
    'Trip/': '',
    'Trip/Rome/': '',
    'Trip/Rome/empty.txt': '',
    'Trip/café.txt': 'espresso',
  });
});

it('saves a stored page instead of running its script', async () => {
  const script = '<script xmlns="http://www.w3.org/1999/xhtml">localStorage.hasRun = 1</script>';
  await files.openNewFolder({ 'page.xhtml': script });
  const download = app.page.waitForEvent('download');
  await files.getEntry('page.xhtml').click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe(script);
  expect(await app.page.evaluate(() => localStorage.getItem('hasRun'))).toBeNull();
});

it("has folder URLs that survive a reload and the browser's Back", async () => {
  const folderName = '50% & more #1?';
  await files.openNewFolder({ [`${folderName}/inner.txt`]: 'a' });
  await files.openFolder(folderName);

  await app.page.reload();
  await files.getEntry('inner.txt').waitFor();
  await app.page.goBack();

  await expect.poll(() => files.listNames()).toEqual([folderName]);
});
