import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openApp, type AppDriver } from '../support/browser/app-driver';
import { startBrowserStack } from '../support/browser/browser-stack';
import { createCleanupStack } from '../support/cleanup-stack';
import { FilesDriver } from '../support/browser/files-driver';
import { createSampleVideo } from '../support/data/sample-video';
import { expectAccessible } from '../support/browser/screen-assertions';
import { startTestSystem, type TestSystem } from '../support/system/system-fixture';

const cleanup = createCleanupStack();
let system: TestSystem;
let app: AppDriver;
let files: FilesDriver;

beforeAll(async () => {
  const stack = await startBrowserStack(cleanup);
  system = await startTestSystem(cleanup, stack.hub);
  app = await openApp(cleanup, stack);
  await app.signIn({ email: system.device.email });
  files = new FilesDriver(app, system);
});
afterAll(() => cleanup.runAll());

describe('browsing', () => {
  it('lists one kind of file from the current folder down', async () => {
    await files.openNewFolder({ 'a.mp3': 'a', 'b.pdf': 'b', 'Albums/c.FLAC': 'c' });
    await app.page.getByRole('radio', { name: 'Music' }).click();
    await expect.poll(() => files.listNames()).toEqual(['a.mp3', 'c.FLAC']);
  });

  it('searches the whole space by name', async () => {
    await files.openNewFolder({ 'Deep/Boiler manual.pdf': 'a' });
    await files.openNewFolder({ 'other.pdf': 'b' });
    await app.getButton('Search').click();
    await app.page.getByRole('searchbox').fill('BOILER');
    await expect.poll(() => files.listNames()).toEqual(['Boiler manual.pdf']);
  });

  it('has no serious accessibility finding while browsing or selecting', async () => {
    await files.openNewFolder({ 'a.pdf': 'a', 'Folder/b.pdf': 'b' });
    await expectAccessible(app.page);
    await app.getButton('Select').click();
    await files.getEntry('a.pdf').click();
    await expectAccessible(app.page);
  });

  it('plays a video and seeks in it', async () => {
    await files.openNewFolder({ 'clip.webm': await createSampleVideo(30) });
    await files.getEntry('clip.webm').click();
    const video = app.page.locator('video');
    const getPlaybackTime = () =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime);
    await expect.poll(getPlaybackTime).toBeGreaterThan(0);

    await video.evaluate((element: HTMLVideoElement) => (element.currentTime = 28));

    await expect.poll(getPlaybackTime).toBeGreaterThan(28.2);
    await app.page.keyboard.press('Escape');
  });
});

describe('actions', () => {
  it('keeps both files when an uploaded name is taken', async () => {
    await files.openNewFolder({ 'a.txt': 'first' });
    await files.uploadFiles({
      name: 'a.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from('second'),
    });
    await expect.poll(() => files.listNames()).toEqual(['a (2).txt', 'a.txt']);
  });

  it.each([0, 9_000_000])('downloads a file of %i bytes', async (sizeBytes) => {
    const content = randomBytes(sizeBytes);
    await files.openNewFolder({ 'café #1.pdf': content });
    const download = await files.downloadEntry('café #1.pdf');
    expect(content.equals(await readFile(await download.path()))).toBe(true);
  });

  it('keeps an invalid name in the dialog, with the reason', async () => {
    await files.openNewFolder({ 'a.txt': 'a' });
    await files.renameEntry('a.txt', 'a/b.txt');
    await app.getText('A name cannot contain "/"').waitFor();
    expect(await app.getField('Name').inputValue()).toBe('a/b.txt');
    await app.page.keyboard.press('Escape');
  });

  it('moves a selection into a folder created in the picker', async () => {
    const folder = await files.openNewFolder({ 'a.txt': 'a', 'b.txt': 'b', 'Old/c.txt': 'c' });
    await app.getButton('Select').click();
    await files.getEntry('a.txt').click();
    await files.getEntry('Old').click();
    await app.getButton('Move').click();
    await app.pressDialogButton('New folder');
    await app.getField('Folder name').fill('Box');
    await app.pressDialogButton('Create');
    await app.pressDialogButton('Box');
    await app.pressDialogButton('Move here');

    await expect.poll(() => files.listNames()).toEqual(['Box', 'b.txt']);
    expect(await folder.listStoredPaths()).toEqual([
      'Box',
      'Box/Old',
      'Box/Old/c.txt',
      'Box/a.txt',
      'b.txt',
    ]);
  });

  it('copies a file to the shared space', async () => {
    await files.openNewFolder({ 'recipe.txt': 'pancakes' });
    await files.chooseAction('recipe.txt', 'Copy');
    await app.getButton(/^Device and space/).click();
    await app.chooseMenuItem('Study PC · Shared');
    await app.pressDialogButton('Copy here');
    await expect
      .poll(() => readFile(join(system.sharedDirectory, 'recipe.txt'), 'utf8'))
      .toBe('pancakes');
  });

  it('sends a folder to another device', async () => {
    const { privateDirectory } = await system.addNode({ name: 'Workshop NAS' });
    await files.openNewFolder({ 'Plans/shed.txt': 'timber' });
    await files.chooseAction('Plans', 'Send to another device');
    await app.pressDialogButton('Send here');
    await app.openTab('Transfers');
    await app.getText('Sent to Workshop NAS').waitFor();
    expect(await readFile(join(privateDirectory, 'Plans/shed.txt'), 'utf8')).toBe('timber');
  });
});

describe('trash', () => {
  async function deleteNewFile(name: string) {
    const folder = await files.openNewFolder({ [name]: name });
    await files.chooseAction(name, 'Delete');
    await app.getText('Nothing here yet').waitFor();
    return folder;
  }

  it('undoes a delete', async () => {
    await deleteNewFile('undone.txt');
    await app.getButton('Undo').click();
    await expect.poll(() => files.listNames()).toEqual(['undone.txt']);
  });

  it('restores a file to its folder', async () => {
    await deleteNewFile('restored.txt');
    await files.chooseFromMenu('More', 'Trash');
    await app.getButton('Restore restored.txt').click();
    await app.getButton('Back').click();
    await expect.poll(() => files.listNames()).toEqual(['restored.txt']);
  });

  it('is emptied after a confirmation', async () => {
    await deleteNewFile('erased.txt');
    await files.chooseFromMenu('More', 'Trash');
    await files.getEntry('erased.txt').waitFor();
    await app.getButton('Empty').click();
    await app.pressDialogButton('Empty trash');
    await expect.poll(() => app.getText('The trash is empty').isVisible()).toBe(true);
    await app.getButton('Back').click();
  });
});

describe('editor', () => {
  async function editNewFile(content: string, typedText: string) {
    const { directory } = await files.openNewFolder({ 'notes.txt': content });
    await files.getEntry('notes.txt').click();
    await app.getField('File text').fill(typedText);
    return () => readFile(join(directory, 'notes.txt'), 'utf8');
  }

  it('saves an edit and keeps CRLF and the byte-order mark', async () => {
    const readStoredText = await editNewFile('\ufeffmilk\r\n', 'milk\ntea\n');
    await app.getButton('Save').click();
    await expect.poll(readStoredText).toBe('\ufeffmilk\r\ntea\r\n');
    await app.getButton('Back').click();
  });

  it('keeps a draft after leaving', async () => {
    await editNewFile('stored', 'draft');
    await app.getButton('Back').click();
    await files.getEntry('notes.txt').click();
    expect(await app.getField('File text').inputValue()).toBe('draft');
    await app.getButton('Back').click();
  });

  it('restores an earlier version', async () => {
    const readStoredText = await editNewFile('first', 'second');
    await app.getButton('Save').click();
    await app.getText(/^Saved$/).waitFor();
    await files.chooseFromMenu('More', 'Version history');
    await app.getButton('Restore').click();
    await app.getText('Version 3 · Current').waitFor();
    expect(await readStoredText()).toBe('first');
    await app.getButton('Back').click();
    await app.getButton('Reload').waitFor();
    await app.getButton('Back').click();
  });

  it('says why a file that is not UTF-8 cannot be edited', async () => {
    await files.openNewFolder({ 'old.txt': Buffer.from('café', 'latin1') });
    await files.getEntry('old.txt').click();
    await expect.poll(() => app.getText('This file is not UTF-8 text').isVisible()).toBe(true);
    await app.getButton('Back').click();
  });
});

it('lists a folder while the storage device is off', async ({ onTestFinished }) => {
  await files.openNewFolder({ 'Unopened/a.txt': 'a' });
  await system.agent.stop();
  onTestFinished(() => system.agent.start());
  await app.getText('Turn on Study PC').waitFor();
  await files.openFolder('Unopened');
  await expect.poll(() => files.listNames()).toEqual(['a.txt']);
});
