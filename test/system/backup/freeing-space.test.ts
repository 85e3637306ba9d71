import { randomBytes } from 'node:crypto';
import { rm, stat, truncate, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listTimelineDays } from '@tuckloft/core/timeline/timeline-queries';
import type { MemoryPart } from '@tuckloft/dev/stand-ins/memory-gallery';
import { describe, expect, it } from 'vitest';
import {
  mapBytesByName,
  PHOTO_DIRECTORY,
  readStoredPhotos,
} from '../../support/system/backup-fixture';
import { setUpBackupSuite, trashItem, waitForFiles } from './backup-suite';

const startBackupSystem = setUpBackupSuite();

async function startWithVerifiedPhotos(photoCount: number) {
  const system = await startBackupSystem();
  const photos = system.phone.addPhotos(photoCount);
  await system.phone.backup.backUpNow();
  return { ...system, photos };
}

/** Replaces a file's bytes and keeps its size and time, as a failing disk does. */
async function corruptFile(path: string): Promise<void> {
  const { size, mtimeMs } = await stat(path);
  await writeFile(path, randomBytes(size), { flag: 'r+' });
  await utimes(path, mtimeMs / 1000, mtimeMs / 1000);
}

describe('freeing space', () => {
  it('deletes only the chosen photos, and leaves all of them on the node', async () => {
    const { phone, photos, privateDirectory } = await startWithVerifiedPhotos(3);
    const result = await phone.freeItems((await phone.listItems('verified')).slice(1));
    expect(result).toEqual({ freedCount: 2, freedBytes: 4_000, keptItems: [], error: null });
    expect(phone.listGalleryNames()).toEqual(['IMG_3.jpg']);
    expect(await readStoredPhotos(privateDirectory)).toEqual(mapBytesByName(photos));
  });

  it('keeps and sends again the photos whose copies are empty, changed or missing', async () => {
    const { phone, photos, privateDirectory } = await startWithVerifiedPhotos(10);
    const directory = join(privateDirectory, PHOTO_DIRECTORY);
    await truncate(join(directory, 'IMG_1.jpg'));
    await corruptFile(join(directory, 'IMG_2.jpg'));
    await rm(join(directory, 'IMG_3.jpg'));

    expect((await phone.freeItems()).freedCount).toBe(7);
    expect(phone.listGalleryNames()).toEqual(['IMG_1.jpg', 'IMG_2.jpg', 'IMG_3.jpg']);
    expect(phone.getCounts().pending).toBe(3);
    await phone.backup.backUpNow();
    const storedContents = Object.values(await readStoredPhotos(privateDirectory));
    expect(storedContents).toEqual(expect.arrayContaining(photos.map(({ bytes }) => bytes)));
  });

  it('keeps a photo that another phone trashes while the list is open', async () => {
    const { phone, addDevice, privateSpaceId } = await startWithVerifiedPhotos(2);
    const listedItems = await phone.listItems('verified');
    await trashItem(await addDevice(), privateSpaceId, listedItems[0]);
    expect((await phone.freeItems(listedItems)).keptItems).toMatchObject([
      { reason: 'deletedOnNode' },
    ]);
    expect(phone.listGalleryNames()).toEqual(['IMG_2.jpg']);
  });

  it('keeps a photo that is trashed after the node has read it again', async () => {
    const { phone, device, privateSpaceId } = await startBackupSystem();
    const photo = phone.addPhoto();
    await phone.backup.backUpNow();
    const [item] = await phone.listItems('verified');
    photo.onRead = async () => void (await trashItem(device, privateSpaceId, item));
    expect(await phone.freeItems()).toMatchObject({
      freedCount: 0,
      keptItems: [{ reason: 'deletedOnNode' }],
    });
  });

  it('keeps a photo whose bytes changed on the phone under the same revision', async () => {
    const { phone, privateDirectory } = await startBackupSystem();
    const photo = phone.addPhoto();
    await phone.backup.backUpNow();
    photo.bytes = randomBytes(photo.bytes.byteLength);
    expect(await phone.freeItems()).toMatchObject({
      freedCount: 0,
      keptItems: [{ reason: 'changedLocally' }],
    });
    await phone.backup.backUpNow();
    expect(Object.values(await readStoredPhotos(privateDirectory))).toContainEqual(photo.bytes);
  });

  it('deletes nothing while the node is offline, and says why', async () => {
    const { phone, agent, device } = await startWithVerifiedPhotos(2);
    await agent.stop();
    await expect.poll(() => device.account.nodes.store.getState().nodes[0]?.status).toBe('offline');
    expect((await phone.freeItems()).error?.message).toBe('The storage device is offline');
    expect(phone.gallery.assets.size).toBe(2);
  });

  it('deletes nothing when the node cannot flush its writes', async () => {
    const { phone } = await startBackupSystem({
      wrapDisk: (disk) => ({ ...disk, isDurable: false }),
    });
    phone.addPhoto();
    await phone.backup.backUpNow();
    expect((await phone.freeItems()).error?.message).toMatch(/cannot safely hold the only copy/);
    expect(phone.gallery.assets.size).toBe(1);
  });

  it('marks nothing as removed when the user cancels the system dialog', async () => {
    const { phone } = await startWithVerifiedPhotos(3);
    phone.gallery.confirmDeletion = () => false;
    expect((await phone.freeItems()).freedCount).toBe(0);
    expect(phone.getCounts().verified).toBe(3);
  });

  it('marks 99 as removed when the system refuses 1 of 100', async () => {
    const { phone } = await startWithVerifiedPhotos(99);
    phone.addPhoto({ name: 'protected.jpg', isProtected: true });
    await phone.backup.backUpNow();
    expect(await phone.freeItems()).toMatchObject({
      freedCount: 99,
      keptItems: [{ reason: 'deletionRefused' }],
    });
    expect(await phone.listItems('verified')).toMatchObject([{ name: 'protected.jpg' }]);
  });
});

describe('an item is not verified', () => {
  it.each([
    { title: 'gives no bytes', fields: { bytes: new Uint8Array() }, error: 'The file is empty' },
    {
      title: 'gives half of its bytes',
      fields: { readFault: 'truncate' },
      error: 'The file is still being written',
    },
  ] as const)('while reading it $title', async ({ fields, error }) => {
    const { phone } = await startBackupSystem();
    phone.addPhoto(fields);
    await phone.backup.backUpNow();
    expect(await phone.listItems('failed')).toMatchObject([{ error }]);
    expect(phone.uploads.paths).toEqual([]);
  });

  it('when it changes during its upload, although both hashes agree', async () => {
    const { phone } = await startBackupSystem();
    const photo = phone.addPhoto();
    photo.onRead = () => void (photo.editCount = phone.uploads.paths.length);
    await phone.backup.backUpNow();
    expect(phone.uploads.confirmedBytes).toBe(photo.bytes.byteLength);
    expect(phone.getCounts().verified).toBe(0);
  });

  it('after an edit, whose backup keeps both versions', async () => {
    const { phone, privateDirectory } = await startBackupSystem();
    const { id, bytes: originalBytes } = phone.addPhoto();
    await phone.backup.backUpNow();
    const editedBytes = randomBytes(3_000);
    phone.gallery.editAsset(id, editedBytes);
    await phone.backup.sources.scanSources();
    expect(phone.getCounts()).toMatchObject({ verified: 0, pending: 1 });
    await phone.backup.backUpNow();
    expect(new Set(Object.values(await readStoredPhotos(privateDirectory)))).toEqual(
      new Set([originalBytes, editedBytes]),
    );
  });

  it('until both halves of a Live Photo are, which show as one tile', async () => {
    const { phone, device, privateSpaceId } = await startBackupSystem();
    const clip: MemoryPart = { name: 'live.mov', bytes: randomBytes(3_000) };
    clip.onRead = () => void (clip.readFault = 'fail');
    phone.addPhoto({ name: 'live.heic', companions: [clip] });
    await phone.backup.backUpNow();
    await waitForFiles(device, privateSpaceId, 1);
    expect(await phone.freeItems(await phone.listItems('failed'))).toMatchObject({
      freedCount: 0,
      keptItems: [{ name: 'live.heic' }],
    });

    Object.assign(clip, { onRead: undefined, readFault: undefined });
    await phone.backup.backUpNow();
    await waitForFiles(device, privateSpaceId, 2);
    expect(phone.getCounts().verified).toBe(1);
    const scope = { spaceId: privateSpaceId, viewerOffsetMinutes: 0 };
    expect(await listTimelineDays(device.account.database, scope)).toMatchObject([
      { itemCount: 1 },
    ]);
  });

  it('when the phone gives only part of the original, though that part is stored', async () => {
    const { phone } = await startBackupSystem();
    const limitations = ['reducedCopy', 'editWithoutOriginal', 'locationRemoved'] as const;
    for (const limitation of limitations) phone.addPhoto({ limitation });
    await phone.backup.backUpNow();
    const uploadedItems = await phone.listItems('uploaded');
    expect(uploadedItems.map(({ limitation }) => limitation).reverse()).toEqual(limitations);
    expect((await phone.freeItems(uploadedItems)).freedCount).toBe(0);
  });

  it('on a new target until it has been sent there', async () => {
    const { phone, photos, addNode } = await startWithVerifiedPhotos(2);
    const otherNode = await addNode();
    await phone.backup.updateSettings({ spaceId: otherNode.privateSpaceId });
    expect(phone.getCounts()).toMatchObject({ verified: 0, pending: 2 });
    await phone.backup.backUpNow();
    expect(await readStoredPhotos(otherNode.privateDirectory)).toEqual(mapBytesByName(photos));
  });
});
