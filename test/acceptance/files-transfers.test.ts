import { randomBytes } from 'node:crypto';
import { readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CHUNK_BYTES } from '@tuckloft/core/rules/limits';
import type { Disk } from '@tuckloft/vault/disk/disk';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openApp, type AppDriver } from '../support/browser/app-driver';
import { startBrowserStack, type BrowserStack } from '../support/browser/browser-stack';
import { createCleanupStack } from '../support/cleanup-stack';
import { FilesDriver } from '../support/browser/files-driver';
import { startTestSystem, type TestSystem } from '../support/system/system-fixture';
import { createTemporaryDirectory } from '../support/temporary-directory';

/** Blocks the node's writes past an offset, so that a test can act in the middle of an upload. */
function createWriteGate() {
  let blockedOffset = Infinity;
  let unblockWrites = () => {};
  let unblocked = Promise.resolve();
  const gate = {
    writtenBytes: 0,
    blockFrom(offset: number) {
      blockedOffset = offset;
      unblocked = new Promise((resolve) => (unblockWrites = resolve));
    },
    unblock: () => unblockWrites(),
    wrapDisk: (disk: Disk): Disk => ({
      ...disk,
      async openFile(path, mode) {
        const file = await disk.openFile(path, mode);
        return {
          ...file,
          async write(buffers, offset) {
            if (offset >= blockedOffset) await unblocked;
            for (const buffer of buffers) gate.writtenBytes += buffer.byteLength;
            await file.write(buffers, offset);
          },
        };
      },
    }),
  };
  return gate;
}

const cleanup = createCleanupStack();
const writeGate = createWriteGate();
let stack: BrowserStack;
let system: TestSystem;
let app: AppDriver;
let files: FilesDriver;

beforeAll(async () => {
  stack = await startBrowserStack(cleanup);
  system = await startTestSystem(cleanup, stack.hub, { agent: { wrapDisk: writeGate.wrapDisk } });
  app = await openApp(cleanup, stack);
  await app.signIn({ email: system.device.email });
  files = new FilesDriver(app, system);
});
afterAll(() => {
  writeGate.unblock();
  return cleanup.runAll();
});

async function uploadRandomFile(name: string, sizeBytes: number) {
  const folder = await files.openNewFolder({ 'existing.txt': 'a' });
  const content = randomBytes(sizeBytes);
  const path = join(await createTemporaryDirectory(cleanup), name);
  await writeFile(path, content);
  await files.uploadFiles(path);
  return {
    folder,
    isStoredIntact: async () => content.equals(await readFile(join(folder.directory, name))),
  };
}

it('resumes a 200 MB upload from 40% after airplane mode', async () => {
  writeGate.blockFrom(10 * CHUNK_BYTES);
  const { isStoredIntact } = await uploadRandomFile('film.bin', 200_000_000);
  await app.openTab('Transfers');
  await app.getText('83.9 MB of 200 MB').waitFor();

  await app.setSwitches({ network: 'offline' });
  await app.getText('Waiting for a connection · 83.9 MB of 200 MB').waitFor();
  writeGate.writtenBytes = 0;
  writeGate.unblock();
  await app.setSwitches({ network: 'wifi' });

  await app.getText('Verified · 200 MB').waitFor();
  expect(await isStoredIntact()).toBe(true);
  expect(writeGate.writtenBytes).toBeLessThan(200_000_000 - 8 * CHUNK_BYTES);
});

async function startBlockedUpload(name: string, sizeMegabytes: number) {
  writeGate.blockFrom(CHUNK_BYTES);
  const upload = await uploadRandomFile(name, sizeMegabytes * 1_000_000);
  await app.openTab('Transfers');
  await app.getText(`8.39 MB of ${sizeMegabytes} MB`).waitFor();
  return upload;
}

it('pauses and resumes an upload', async () => {
  const { isStoredIntact } = await startBlockedUpload('paused.bin', 11);
  await app.getButton('Pause paused.bin').click();
  await app.getText('Paused · 8.39 MB of 11 MB').waitFor();

  writeGate.unblock();
  await app.getButton('Resume paused.bin').click();

  await app.getText('Verified · 11 MB').waitFor();
  expect(await isStoredIntact()).toBe(true);
});

it('continues an upload after the page is reloaded', async () => {
  const { isStoredIntact } = await startBlockedUpload('reloaded.bin', 12);

  await app.page.reload();
  writeGate.unblock();

  await app.getText('Verified · 12 MB').waitFor();
  expect(await isStoredIntact()).toBe(true);
});

it('queues a rename made offline, and runs it after reconnecting', async () => {
  const folder = await files.openNewFolder({ 'before.txt': 'a' });
  await app.setSwitches({ network: 'offline' });
  await app.getText('Offline.').waitFor();
  await files.renameEntry('before.txt', 'after.txt');
  await app.getText('Queued: Rename before.txt to after.txt').waitFor();
  expect(await folder.listStoredPaths()).toEqual(['before.txt']);

  await app.setSwitches({ network: 'wifi' });

  await expect.poll(() => files.listNames()).toEqual(['after.txt']);
});

it('shows a rename on a second phone once it reconnects', async () => {
  const folder = await files.openNewFolder({ 'old name.txt': 'a' });
  const secondApp = await openApp(cleanup, stack);
  await secondApp.signIn({ email: system.device.email });
  const secondFiles = new FilesDriver(secondApp, system);
  await secondFiles.openRoot();
  await secondFiles.openFolder(folder.name);
  await secondFiles.getEntry('old name.txt').waitFor();
  await secondApp.setSwitches({ network: 'offline' });

  await files.renameEntry('old name.txt', 'new name.txt');
  await files.getEntry('new name.txt').waitFor();
  expect(await secondFiles.listNames()).toEqual(['old name.txt']);
  await secondApp.setSwitches({ network: 'wifi' });

  await expect.poll(() => secondFiles.listNames(), { timeout: 10_000 }).toEqual(['new name.txt']);
});

it('refuses 50 MB with "Quota reached" when 0.99 GB of 1 GB is used', async ({
  onTestFinished,
}) => {
  const { hub } = system.device.account;
  const fillerPath = join(system.sharedDirectory, 'sparse.bin');
  await hub.call('PATCH /nodes/:id', { id: system.node.id, quotaBytes: 1_000_000_000 });
  await writeFile(fillerPath, '');
  await truncate(fillerPath, 990_000_000 - system.agent.getVault().report.getState().usedBytes);
  onTestFinished(() => rm(fillerPath));
  await expect
    .poll(() => system.agent.getVault().report.getState().usedBytes, { timeout: 120_000 })
    .toBe(990_000_000);

  const { folder } = await uploadRandomFile('too large.bin', 50_000_000);

  await app.getText('Quota reached').waitFor();
  expect(await folder.listStoredPaths()).toEqual(['existing.txt']);
});
