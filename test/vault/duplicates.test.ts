import { TuckloftError } from '@tuckloft/core/contract/errors';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import type { Disk } from '@tuckloft/vault/disk/disk';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { flipFirstByte, writeOutsideFile } from '../support/vault/disk-tree';
import { startTestFileStore } from '../support/vault/file-store-fixture';
import { createDiskHook } from '../support/vault/intercepted-disk';
import { createUploadRequest, hashContent } from '../support/vault/space-client';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

const PHOTO = 'photo bytes';
const PHOTO_PATH = '/Shared/Photos/a.jpg';
const BACKUP_FIELDS = { dedupeScope: 'space', contentHash: hashContent(PHOTO) } as const;

async function startStoreWithPhoto() {
  const hook = createDiskHook();
  const store = await startTestFileStore(cleanup, { disk: hook.wrapDisk(createMemoryDisk()) });
  // These tests are about rows that the scanner has not corrected yet.
  await store.getInstance().scanner.stop();
  return { ...store, hook, photo: await store.shared.uploadFile('/Photos/a.jpg', PHOTO) };
}

describe('uploading known content', () => {
  it('needs no content when the space holds it anywhere', async () => {
    const { shared, photo } = await startStoreWithPhoto();

    expect(
      await shared.admitUpload(createUploadRequest('/b.jpg', PHOTO.length, BACKUP_FIELDS)),
    ).toEqual({ state: 'stored', file: photo });
  });

  it('stores equal content once when it arrives twice at the same time', async () => {
    const { shared } = await startTestFileStore(cleanup);

    await Promise.all(
      ['/a.jpg', '/b.jpg'].map((path) => shared.uploadFile(path, PHOTO, BACKUP_FIELDS)),
    );

    expect(await shared.listPaths()).toHaveLength(1);
  });

  it('recognises a file that an earlier upload stored under a numbered name', async () => {
    const { shared } = await startStoreWithPhoto();
    const numberedFile = await shared.uploadFile('/Photos/a.jpg', 'another photo');

    expect(await shared.uploadFile('/Photos/a.jpg', 'another photo')).toEqual(numberedFile);
  });

  it.each<[string, (disk: Disk) => Promise<void>]>([
    ['missing', (disk) => disk.remove(PHOTO_PATH)],
    ['missing with its folder', (disk) => disk.rename('/Shared/Photos', '/elsewhere')],
    ['damaged', (disk) => flipFirstByte(disk, PHOTO_PATH)],
  ])('repairs an entry whose file is %s', async (_state, breakFile) => {
    const { shared, disk, photo } = await startStoreWithPhoto();
    await breakFile(disk);

    const repaired = await shared.uploadFile('/b.jpg', PHOTO, BACKUP_FIELDS);

    expect(repaired.id).toBe(photo.id);
    expect(await shared.readText(photo.id)).toBe(PHOTO);
  });

  it('keeps the bytes that a repair replaces as a version', async () => {
    const { shared, disk, photo } = await startStoreWithPhoto();
    await writeOutsideFile(disk, PHOTO_PATH, 'PHOTO BYTES', Date.parse(photo.modifiedAt));

    await shared.uploadFile(photo.path, PHOTO);

    expect(await shared.readText(photo.id, { version: 1 })).toBe('PHOTO BYTES');
  });
});

describe('looking up a hash', () => {
  it.each(['stat', 'read'] as const)('finds an intact file by %s', async (check) => {
    const { shared } = await startStoreWithPhoto();

    expect(await shared.lookUpContent(PHOTO, check)).toBe('present');
  });

  it.each<[string, (disk: Disk) => Promise<void>]>([
    ['emptied', (disk) => writeOutsideFile(disk, PHOTO_PATH, '')],
    ['changed', (disk) => writeOutsideFile(disk, PHOTO_PATH, 'other bytes')],
    ['damaged', (disk) => flipFirstByte(disk, PHOTO_PATH)],
    ['removed', (disk) => disk.remove(PHOTO_PATH)],
  ])('reports a file that was %s on the disk as missing', async (_change, changeFile) => {
    const { shared, disk } = await startStoreWithPhoto();

    await changeFile(disk);

    expect(await shared.lookUpContent(PHOTO, 'read')).toBe('missing');
  });

  it('reports an unreadable file as missing', async () => {
    const { shared, hook } = await startStoreWithPhoto();

    hook.beforeCall = ({ name, path }) =>
      name === 'read' && path === PHOTO_PATH && Promise.reject(new TuckloftError('disk_error'));

    expect(await shared.lookUpContent(PHOTO, 'read')).toBe('missing');
  });

  it('remembers damage, so that a later check by stat reports it too', async () => {
    const { shared, disk } = await startStoreWithPhoto();
    await flipFirstByte(disk, PHOTO_PATH);

    await shared.lookUpContent(PHOTO, 'read');

    expect(await shared.lookUpContent(PHOTO, 'stat')).toBe('missing');
  });

  it('does not vouch for a file that is trashed while it is being read', async () => {
    const { shared, hook, photo } = await startStoreWithPhoto();

    hook.beforeCall = ({ name, path }) =>
      name === 'close' && path === PHOTO_PATH && shared.deleteFile(photo.id);

    expect(await shared.lookUpContent(PHOTO, 'read')).toBe('deleted');
  });

  it("remembers a user's deletion after the trash is emptied", async () => {
    const { shared } = await startStoreWithPhoto();

    await shared.deleteFile((await shared.getFile('/Photos')).id);
    await shared.emptyTrash();

    expect(await shared.lookUpContent(PHOTO)).toBe('deleted');
  });

  it('takes deleted content again when a user uploads it', async () => {
    const { shared, photo } = await startStoreWithPhoto();
    await shared.deleteFile(photo.id);

    await shared.uploadFile('/again.jpg', PHOTO);

    expect(await shared.lookUpContent(PHOTO)).toBe('present');
  });

  it('asks for content again when a user deleted one copy and the disk lost the other', async () => {
    const { shared, disk } = await startStoreWithPhoto();
    await shared.deleteFile((await shared.uploadFile('/copy.jpg', PHOTO)).id);

    await disk.remove(PHOTO_PATH);

    expect(await shared.lookUpContent(PHOTO)).toBe('missing');
  });

  it('says when the disk cannot flush', async () => {
    const { shared } = await startTestFileStore(cleanup, {
      disk: createMemoryDisk({ isDurable: false }),
    });

    expect(
      await shared.connection.call('POST /spaces/:id/hashes', {
        id: shared.spaceId,
        contentHashes: [],
        check: 'read',
      }),
    ).toMatchObject({ isDurable: false });
  });
});

describe('reading content', () => {
  it('serves a range', async () => {
    const { shared, photo } = await startStoreWithPhoto();

    expect(await shared.readText(photo.id, { offset: 6, length: 4 })).toBe('byte');
  });

  it('refuses damaged bytes, and counts the file in its health', async () => {
    const { shared, disk, photo, getReport } = await startStoreWithPhoto();
    await flipFirstByte(disk, PHOTO_PATH);

    await expect(shared.readText(photo.id)).rejects.toMatchObject({ code: 'file_damaged' });

    expect((await getReport()).health.damagedFileCount).toBe(1);
  });

  it('serves an outside edit as the next version', async () => {
    const { shared, disk, photo } = await startStoreWithPhoto();
    await writeOutsideFile(disk, PHOTO_PATH, 'edited');

    expect(await shared.readText(photo.id)).toBe('edited');
    expect(await shared.getFile(photo.path)).toMatchObject({
      version: 2,
      contentHash: hashContent('edited'),
    });
  });
});
