import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openEditorSession } from '@tuckloft/core/text/editor-session';
import { MAX_TEXT_BYTES } from '@tuckloft/core/text/text-file';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import type { TestDevice } from '../support/system/client-fixture';
import { startTestHub } from '../support/system/hub-fixture';
import { startTestSystem, type TestSystem } from '../support/system/system-fixture';

const cleanup = createCleanupStack();
let system: TestSystem;
let tablet: TestDevice;
let folderCount = 0;

beforeAll(async () => {
  system = await startTestSystem(cleanup, await startTestHub(cleanup));
  tablet = await system.addDevice({ deviceName: 'Tablet' });
});
afterEach(() => system.device.switchNetwork('wifi'));
afterAll(() => cleanup.runAll());

async function createTextFile(text: string) {
  const folderName = `Folder ${++folderCount}`;
  const directory = join(system.privateDirectory, folderName);
  const { transfers } = system.device.account;
  const upload = { path: `/${folderName}/notes.txt`, content: { text } };
  const transferIds = await transfers.enqueueUploads(system.privateSpaceId, [upload]);
  const fileId = (await transfers.waitForTransfers(transferIds))[0]?.fileId ?? '';
  await expect.poll(() => tablet.account.files.getFile(fileId)).toBeDefined();
  return {
    openSession: (device = system.device) =>
      openEditorSession(device.account, fileId, new AbortController().signal),
    /** The text of `notes.txt`, followed by that of any conflict copy. */
    async readStoredTexts() {
      const names = (await readdir(directory)).sort().reverse();
      return Promise.all(names.map((name) => readFile(join(directory, name), 'utf8')));
    },
  };
}

it('saves only the edit of a file with CRLF and a byte-order mark', async () => {
  const { openSession, readStoredTexts } = await createTextFile('\ufeffmilk\r\neggs\r\n');
  const session = await openSession();
  session.setText(`${session.initialText}tea\n`);
  await session.saveText();
  expect(await readStoredTexts()).toEqual(['\ufeffmilk\r\neggs\r\ntea\r\n']);
});

it('saves twice without a conflict', async () => {
  const { openSession, readStoredTexts } = await createTextFile('one');
  const session = await openSession();
  for (const text of ['two', 'three']) {
    session.setText(text);
    await session.saveText();
  }
  expect(await readStoredTexts()).toEqual(['three']);
  expect(session.store.getState()).toMatchObject({ status: 'saved', file: { version: 3 } });
});

it('restores a draft after a restart without a network', async () => {
  const { openSession } = await createTextFile('saved');
  (await openSession()).setText('draft');
  system.device.switchNetwork('offline');
  await system.device.restart();
  const session = await openSession();
  expect([session.initialText, session.store.getState().status]).toEqual(['draft', 'edited']);
});

it('opens the stored text after a draft is discarded', async () => {
  const { openSession } = await createTextFile('saved');
  const session = await openSession();
  session.setText('draft');
  await session.discardDraft();
  await session.close();
  expect((await openSession()).initialText).toBe('saved');
});

it('keeps both texts when two devices edit the same version', async () => {
  const { openSession, readStoredTexts } = await createTextFile('original');
  const phoneSession = await openSession();
  const tabletSession = await openSession(tablet);
  phoneSession.setText('from the phone');
  tabletSession.setText('from the tablet');
  await tabletSession.saveText();
  await expect.poll(() => phoneSession.store.getState().isOutdated).toBe(true);

  await phoneSession.saveText();

  expect(await readStoredTexts()).toEqual(['from the phone', 'from the tablet']);
  expect(phoneSession.store.getState()).toMatchObject({ status: 'saved', hasConflictCopy: true });
});

it('stores only the last of two saves made offline', async () => {
  const { openSession, readStoredTexts } = await createTextFile('one');
  const session = await openSession();
  system.device.switchNetwork('offline');
  for (const text of ['two', 'three']) {
    session.setText(text);
    void session.saveText();
    await expect.poll(() => session.store.getState().status).toBe('pending');
  }

  system.device.switchNetwork('wifi');

  await expect.poll(() => session.store.getState().status).toBe('saved');
  expect(await readStoredTexts()).toEqual(['three']);
});

it('recognizes a save that finished after the editor was closed', async () => {
  const { openSession } = await createTextFile('one');
  const session = await openSession();
  session.setText('two');
  await Promise.all([session.saveText(), session.close()]);
  expect((await openSession()).store.getState()).toMatchObject({
    status: 'saved',
    isOutdated: false,
  });
});

it('keeps the draft when a save is refused', async () => {
  const { openSession } = await createTextFile('short');
  const session = await openSession();
  session.setText('a'.repeat(MAX_TEXT_BYTES + 1));
  await expect(session.saveText()).rejects.toThrow('over 2 MB');
  await session.close();
  expect((await openSession()).initialText).toHaveLength(MAX_TEXT_BYTES + 1);
});
