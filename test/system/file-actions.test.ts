import { readdir, readFile } from 'node:fs/promises';
import type { ClientParts } from '@tuckloft/core/client/client-parts';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import { STALE_DELETION_MS } from '@tuckloft/core/transfers/queue/action-handler';
import { describe, expect, it } from 'vitest';
import {
  getTransfer,
  listPaths,
  renameFile,
  uploadText,
  waitForTransfer,
} from '../support/system/device-actions';
import { startTestSystem, type TestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';

const { hub, cleanup } = await setUpSystemSuite();

function runOperation({ device, privateSpaceId }: TestSystem, operation: FileOperation) {
  return device.account.transfers.runFileAction({
    spaceId: privateSpaceId,
    name: 'a.txt',
    operation,
  });
}

describe('a file action', () => {
  it('shows in the listing as soon as it resolves', async () => {
    const { device, privateSpaceId } = await startTestSystem(cleanup, hub);
    const file = await uploadText(device, privateSpaceId, '/AAA.txt');

    const result = await renameFile(device, file, 'aaa.txt');

    expect(result).toMatchObject({ state: 'done', file: { id: file.id, name: 'aaa.txt' } });
    expect(await listPaths(device, privateSpaceId)).toEqual(['/aaa.txt']);
  });

  it('deletes to the trash and restores', async () => {
    const system = await startTestSystem(cleanup, hub);
    const { id: fileId } = await uploadText(system.device, system.privateSpaceId, '/a.txt');

    await runOperation(system, { type: 'delete', fileId });
    expect(await listPaths(system.device, system.privateSpaceId)).toEqual([]);
    await runOperation(system, { type: 'restore', fileId });
    expect(await listPaths(system.device, system.privateSpaceId)).toEqual(['/a.txt']);
  });

  it('rejects with the reason when a folder is moved into itself', async () => {
    const system = await startTestSystem(cleanup, hub);
    const { parentId } = await uploadText(system.device, system.privateSpaceId, '/Trips/plan.txt');

    const moving = runOperation(system, {
      type: 'move',
      fileId: parentId ?? '',
      parentPath: '/Trips',
    });

    await expect(moving).rejects.toThrow(/inside itself/);
  });

  it('is queued offline, survives a restart and keeps its order', async () => {
    const system = await startTestSystem(cleanup, hub);
    const { device, privateSpaceId: spaceId, privateDirectory } = system;
    const file = await uploadText(device, spaceId, '/a.txt');
    device.switchNetwork('offline');

    const result = await renameFile(device, file, 'b.txt');
    await runOperation(system, { type: 'createFolder', spaceId, path: '/Old' });
    await runOperation(system, { type: 'copy', fileId: file.id, parentPath: '/Old' });
    await renameFile(device, file, 'c.txt');
    expect(result.state === 'queued' && getTransfer(device, result.transferId)).toMatchObject({
      name: 'Rename a.txt to b.txt',
      waitReason: 'network',
    });
    await device.restart();
    device.switchNetwork('wifi');

    await expect.poll(() => listPaths(device, spaceId)).toEqual(['/Old', '/Old/b.txt', '/c.txt']);
    expect(await readdir(privateDirectory)).toEqual(['Old', 'c.txt']);
  });

  it("runs once when the hub's answer is lost", async () => {
    const overrideParts = ({ fetch }: ClientParts): Partial<ClientParts> => ({
      async fetch(url, init) {
        const response = await fetch(url, init);
        if (url.endsWith('/copy')) throw new TypeError('connection reset');
        return response;
      },
    });
    const system = await startTestSystem(cleanup, hub, { device: { overrideParts } });
    const { id: fileId } = await uploadText(system.device, system.privateSpaceId, '/a.txt');

    const result = await runOperation(system, { type: 'copy', fileId, parentPath: '/' });

    expect(result).toMatchObject({ state: 'done', file: { name: 'a (2).txt' } });
    expect(await readdir(system.privateDirectory)).toEqual(['a (2).txt', 'a.txt']);
  });
});

describe('the deletion of a folder that has waited offline', () => {
  /** Another phone uploads to `uploadPath` while the deletion of `/Trips` waits. */
  async function deleteFolderLate(uploadPath: string) {
    const system = await startTestSystem(cleanup, hub);
    const { device, privateSpaceId } = system;
    const { parentId } = await uploadText(device, privateSpaceId, '/Trips/seen.txt');
    device.switchNetwork('offline');
    const result = await runOperation(system, { type: 'delete', fileId: parentId ?? '' });
    await uploadText(await system.addDevice(), privateSpaceId, uploadPath);
    device.clock.advanceTime(STALE_DELETION_MS);
    device.switchNetwork('wifi');
    return waitForTransfer(device, result.state === 'queued' ? result.transferId : '');
  }

  it('runs when the folder is unchanged', async () => {
    expect(await deleteFolderLate('/unseen.txt')).toMatchObject({ state: 'done' });
  });

  it('is refused when the folder has gained a file', async () => {
    expect(await deleteFolderLate('/Trips/unseen.txt')).toMatchObject({
      state: 'failed',
      error: '"Trips" has new or edited files, so it was kept',
    });
  });
});

describe('with the hub down', () => {
  async function startWithoutHub() {
    const system = await startTestSystem(cleanup, hub);
    const file = await uploadText(system.device, system.privateSpaceId, '/a.txt', 'from before');
    await hub.stop();
    cleanup.add(() => hub.restart());
    await system.device.restart();
    return { ...system, file };
  }

  it('the owner uploads, and sees the new file', async () => {
    const { device, privateSpaceId } = await startWithoutHub();

    await uploadText(device, privateSpaceId, '/b.txt');

    expect(await listPaths(device, privateSpaceId)).toEqual(['/a.txt', '/b.txt']);
  });

  it('the owner downloads', async () => {
    const { device, file } = await startWithoutHub();

    const [transferId = ''] = await device.account.transfers.enqueueDownloads([file]);

    const { localUri } = await waitForTransfer(device, transferId);
    expect(await readFile(localUri, 'utf8')).toBe('from before');
  });

  it('the owner renames over the link, and open listings are told', async () => {
    const { device, file, privateSpaceId, privateDirectory } = await startWithoutHub();
    const changedSpaceIds: string[] = [];
    device.account.files.subscribeToChanges(({ spaceIds }) => changedSpaceIds.push(...spaceIds));

    await renameFile(device, file, 'b.txt');

    expect(await readdir(privateDirectory)).toEqual(['b.txt']);
    await expect.poll(() => changedSpaceIds).toContain(privateSpaceId);
  });
});
