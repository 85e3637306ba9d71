import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MemoryGallery } from '@tuckloft/dev/stand-ins/memory-gallery';
import { describe, expect, it } from 'vitest';
import {
  mapBytesByName,
  openBackupPhone,
  PHOTO_DIRECTORY,
  readStoredPhotos,
} from '../../support/system/backup-fixture';
import { uploadText } from '../../support/system/device-actions';
import { setUpBackupSuite, trashItem } from './backup-suite';

const startBackupSystem = setUpBackupSuite();

describe('a backup', () => {
  it('stores every photo byte for byte and marks it verified', async () => {
    const { phone, privateDirectory } = await startBackupSystem();
    const photos = phone.addPhotos(20);
    await phone.backup.backUpNow();
    expect(phone.getCounts()).toMatchObject({ verified: 20, pending: 0, failed: 0 });
    expect(await readStoredPhotos(privateDirectory)).toEqual(mapBytesByName(photos));
  });

  it('neither reads nor sends an unchanged photo again', async () => {
    const { phone } = await startBackupSystem();
    phone.addPhoto();
    await phone.backup.backUpNow();
    phone.gallery.readByteCount = 0;
    await phone.backup.backUpNow();
    expect(phone.gallery.readByteCount).toBe(0);
    expect(phone.uploads.paths).toHaveLength(1);
  });

  it('sends equal photos once and verifies both', async () => {
    const { phone } = await startBackupSystem();
    const { bytes } = phone.addPhoto();
    phone.addPhoto({ bytes });
    await phone.backup.backUpNow();
    expect(phone.getCounts().verified).toBe(2);
    expect(phone.uploads.sentBytes).toBe(bytes.byteLength);
  });

  it("keeps a running pass's photos out of the counts that its progress is added to", async () => {
    const { phone } = await startBackupSystem();
    phone.addPhoto();
    phone.addPhoto({ readFault: 'hang' });
    const pass = phone.backup.backUpNow();
    await expect.poll(() => phone.listItems('verified')).toHaveLength(1);
    await phone.backup.sources.scanSources();
    const countsDuringPass = phone.getCounts();
    phone.backup.interruptPass();
    await pass;
    expect([countsDuringPass.verified, phone.getCounts().verified]).toEqual([0, 1]);
  });

  it('starts with the newest photo', async () => {
    const { phone } = await startBackupSystem();
    const readNames = new Set<string>();
    for (const photo of phone.addPhotos(3)) photo.onRead = () => void readNames.add(photo.name);
    await phone.backup.backUpNow();
    expect([...readNames]).toEqual(['IMG_3.jpg', 'IMG_2.jpg', 'IMG_1.jpg']);
  });

  it('starts by itself when a photo appears', async () => {
    const { phone, device } = await startBackupSystem();
    await phone.backup.updateSettings({ enabled: true });
    await phone.backup.runAutomaticPass();
    phone.addPhoto();
    device.clock.advanceTime(1_500);
    await expect.poll(() => phone.getCounts().verified).toBe(1);
  });

  it('sends nothing by itself while it is off', async () => {
    const { phone } = await startBackupSystem();
    phone.addPhoto();
    await phone.backup.runAutomaticPass();
    expect(phone.uploads.paths).toEqual([]);
  });

  it.each([
    {
      title: 'videos are left out',
      settings: { includeVideos: false },
      expected: ['chat.jpg', 'trip.jpg'],
    },
    {
      title: 'one album is chosen',
      settings: { albumIds: ['Trip'] },
      expected: ['trip.jpg', 'trip.mp4'],
    },
  ])('follows the settings when $title', async ({ settings, expected }) => {
    const { phone, privateDirectory } = await startBackupSystem();
    phone.addPhoto({ name: 'trip.jpg', album: 'Trip' });
    phone.addPhoto({ name: 'trip.mp4', album: 'Trip' });
    phone.addPhoto({ name: 'chat.jpg', album: 'Chat' });
    await phone.backup.updateSettings(settings);
    await phone.backup.backUpNow();
    expect(Object.keys(await readStoredPhotos(privateDirectory))).toEqual(expected);
  });

  it('takes only the selected photos under limited access', async () => {
    const { phone } = await startBackupSystem();
    phone.addPhoto({ name: 'selected.jpg', isShared: true });
    phone.addPhoto();
    phone.gallery.setPermission('limited');
    await phone.backup.backUpNow();
    expect(phone.uploads.paths).toEqual([`/${PHOTO_DIRECTORY}/selected.jpg`]);
  });

  it('records no successful run while photo access is denied', async () => {
    const { phone } = await startBackupSystem();
    phone.gallery.setPermission('denied');
    await phone.backup.backUpNow();
    expect(phone.getState()).toMatchObject({
      settings: { lastRunAt: null },
      sources: { gallery: { permission: 'denied' } },
    });
  });

  it('keeps both of two different photos that two phones send under one name, size and date', async () => {
    const { phone, addDevice, privateSpaceId, privateDirectory } = await startBackupSystem();
    const phones = [phone, await openBackupPhone(await addDevice(), privateSpaceId)];
    const contents = phones.map(({ addPhoto }) => addPhoto({ name: 'IMG_0001.JPG' }).bytes);
    await Promise.all(phones.map(({ backup }) => backup.backUpNow()));
    expect(new Set(Object.values(await readStoredPhotos(privateDirectory)))).toEqual(
      new Set(contents),
    );
  });
});

describe('the copy on the node', () => {
  it('stays when the photo is deleted in the gallery', async () => {
    const { phone, privateDirectory } = await startBackupSystem();
    const photo = phone.addPhoto();
    await phone.backup.backUpNow();
    phone.gallery.removeAsset(photo.id);
    await phone.backup.backUpNow();
    expect(await readStoredPhotos(privateDirectory)).toEqual(mapBytesByName([photo]));
  });

  it('stays when photo access is withdrawn', async () => {
    const { phone, privateDirectory } = await startBackupSystem();
    const photos = phone.addPhotos(2);
    await phone.backup.backUpNow();
    for (const permission of ['limited', 'denied'] as const) {
      phone.gallery.setPermission(permission);
      await phone.backup.backUpNow();
    }
    expect(await readStoredPhotos(privateDirectory)).toEqual(mapBytesByName(photos));
  });

  it('is found again after a reinstall has changed every asset id', async () => {
    const { phone, addDevice, privateSpaceId } = await startBackupSystem();
    const gallery = new MemoryGallery();
    for (const photo of phone.addPhotos(5)) gallery.addAsset({ ...photo, id: undefined });
    await phone.backup.backUpNow();
    const reinstalled = await openBackupPhone(await addDevice(), privateSpaceId, { gallery });
    await reinstalled.backup.backUpNow();
    expect(reinstalled.getCounts().verified).toBe(5);
    expect(reinstalled.uploads.paths).toEqual([]);
  });

  it('is sent again when it has gone from the disk', async () => {
    const { phone, privateDirectory } = await startBackupSystem();
    const photos = phone.addPhotos(3);
    await phone.backup.backUpNow();
    await rm(join(privateDirectory, PHOTO_DIRECTORY, 'IMG_1.jpg'));
    await phone.backup.backUpNow();
    expect(await readStoredPhotos(privateDirectory)).toEqual(mapBytesByName(photos));
  });
});

describe('a photo that was deleted on the node, with the trash emptied and the app reinstalled', () => {
  const CONTENT = 'content of the photo';

  async function deleteAndReinstall() {
    const { phone, device, addDevice, privateSpaceId } = await startBackupSystem();
    phone.addPhoto({ bytes: Buffer.from(CONTENT) });
    await phone.backup.backUpNow();
    await trashItem(device, privateSpaceId, (await phone.listItems('verified'))[0]);
    await device.account
      .getSpaceConnection(privateSpaceId)
      .call('DELETE /spaces/:id/trash', { id: privateSpaceId });
    const reinstalled = await openBackupPhone(await addDevice(), privateSpaceId, {
      gallery: phone.gallery,
    });
    await reinstalled.backup.backUpNow();
    return { reinstalled, device, privateSpaceId };
  }

  it('is not sent again', async () => {
    const { reinstalled } = await deleteAndReinstall();
    expect(reinstalled.uploads.paths).toEqual([]);
    expect(reinstalled.getCounts()).toMatchObject({ deleted: 1, verified: 0, pending: 0 });
  });

  it('cannot be freed', async () => {
    const { reinstalled } = await deleteAndReinstall();
    const result = await reinstalled.freeItems(await reinstalled.listItems('deleted'));
    expect(result).toMatchObject({ freedCount: 0, keptItems: [{ reason: 'deletedOnNode' }] });
  });

  it('is verified once it has been uploaded by hand', async () => {
    const { reinstalled, device, privateSpaceId } = await deleteAndReinstall();
    await uploadText(device, privateSpaceId, '/by hand.jpg', CONTENT);
    await reinstalled.backup.backUpNow();
    expect(reinstalled.getCounts()).toMatchObject({ deleted: 0, verified: 1 });
  });
});
