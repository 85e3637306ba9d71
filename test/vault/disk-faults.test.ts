import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rename, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { CHUNK_BYTES } from '@tuckloft/core/rules/limits';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { overwriteFile } from '@tuckloft/vault/disk/disk-files';
import { createReserve } from '@tuckloft/vault/storage/reserve';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { startFileStoreOnRealDisk, startTestFileStore } from '../support/vault/file-store-fixture';
import { createUploadRequest, hashContent } from '../support/vault/space-client';
import { createTemporaryDirectory } from '../support/temporary-directory';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

describe('an empty mount point', () => {
  async function startStoreOnRemovableDisk() {
    const store = await startFileStoreOnRealDisk(cleanup);
    const unpluggedDirectory = join(await createTemporaryDirectory(cleanup), 'disk');
    return {
      ...store,
      file: await store.shared.uploadFile('/a.txt', 'text'),
      unplugDisk: () =>
        rename(store.directory, unpluggedDirectory).then(() => mkdir(store.directory)),
      plugDiskIn: (directory = unpluggedDirectory) =>
        rmdir(store.directory).then(() => rename(directory, store.directory)),
    };
  }

  it('is reported as a missing disk at start-up, and stays empty', async () => {
    const { directory, restart, unplugDisk, getReport } = await startStoreOnRemovableDisk();

    await restart(unplugDisk);

    expect((await getReport()).health.disk).toBe('missing');
    expect(await readdir(directory)).toEqual([]);
  });

  it('takes no write from the moment it appears', async () => {
    const { shared, directory, file, unplugDisk } = await startStoreOnRemovableDisk();

    await unplugDisk();

    await expect(shared.uploadFile('/b.txt', 'text')).rejects.toThrow('Disk missing');
    await expect(shared.createFolder('/Folder')).rejects.toThrow('Disk missing');
    await expect(shared.deleteFile(file.id)).rejects.toThrow('Disk missing');
    expect(await readdir(directory)).toEqual([]);
  });

  it('gives no answer about stored content', async () => {
    const { shared, unplugDisk } = await startStoreOnRemovableDisk();

    await unplugDisk();

    await expect(shared.lookUpContent('text')).rejects.toThrow('Disk missing');
  });

  it('loses no entry by the time the disk returns', async () => {
    const { shared, file, unplugDisk, plugDiskIn, scanDisk, getInstance } =
      await startStoreOnRemovableDisk();
    await unplugDisk();
    await expect(scanDisk('forget')).rejects.toThrow('Disk missing');
    await getInstance().lifecycle.reconcile();

    await plugDiskIn();

    await expect.poll(shared.listFiles).toEqual([file]);
  });

  it("stays missing when another node's disk is mounted there", async () => {
    const { restart, unplugDisk, plugDiskIn, getReport } = await startStoreOnRemovableDisk();
    const otherStore = await startFileStoreOnRealDisk(cleanup);
    await otherStore.stop();

    await restart(() => unplugDisk().then(() => plugDiskIn(otherStore.directory)));

    expect((await getReport()).health.disk).toBe('missing');
  });
});

describe('a full disk', () => {
  async function startStoreOnSmallDisk() {
    const disk = createMemoryDisk({ capacityBytes: 4 * CHUNK_BYTES });
    const store = await startTestFileStore(cleanup, { disk });
    await createReserve(disk);
    return {
      ...store,
      fillDisk: async () =>
        overwriteFile(disk, '/filler', new Uint8Array((await disk.getVolume()).freeBytes)),
    };
  }

  it('refuses an upload that cannot fit before any byte is sent', async () => {
    const { shared } = await startStoreOnSmallDisk();

    await expect(
      shared.admitUpload(createUploadRequest('/a.bin', 4 * CHUNK_BYTES)),
    ).rejects.toThrow('Disk full');
  });

  it('shows in the health of the node', async () => {
    const { fillDisk, getReport } = await startStoreOnSmallDisk();

    await fillDisk();

    expect((await getReport()).health.disk).toBe('full');
  });

  it('still lets a user delete a file and empty the trash', async () => {
    const { shared, fillDisk } = await startStoreOnSmallDisk();
    const { id } = await shared.uploadFile('/a.txt', 'text');
    await fillDisk();

    await shared.deleteFile(id);

    expect(await shared.emptyTrash()).toEqual({ freedBytes: 4 });
  });

  it('stops an upload, which resumes when there is room again', async () => {
    const { shared, disk, fillDisk } = await startStoreOnSmallDisk();
    const content = randomBytes(CHUNK_BYTES + 1000);
    const request = createUploadRequest('/a.bin', content.byteLength);
    await shared.admitUpload(request);
    await shared.sendBody(request.uploadId, streamBytes(content.subarray(0, CHUNK_BYTES)));
    await fillDisk();
    await expect(shared.uploadFile(request.path, content, request)).rejects.toThrow('Disk full');

    await disk.remove('/filler');

    expect(await shared.admitUpload(request)).toEqual({ state: 'ready', offset: CHUNK_BYTES });
    expect(await shared.uploadFile(request.path, content, request)).toMatchObject({
      contentHash: hashContent(content),
    });
  });
});
