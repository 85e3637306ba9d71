import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { restoreFiles } from '@tuckloft/core/backup/restore-files';
import { countLastCopies } from '@tuckloft/core/timeline/other-copies';
import { describe, expect, it } from 'vitest';
import {
  mapBytesByName,
  openBackupPhone,
  PHOTO_DIRECTORY,
} from '../../support/system/backup-fixture';
import { setUpBackupSuite, waitForFiles } from './backup-suite';

const startBackupSystem = setUpBackupSuite();

async function startWithStoredPhotos(photoCount: number) {
  const system = await startBackupSystem();
  const photos = system.phone.addPhotos(photoCount);
  await system.phone.backup.backUpNow();
  const files = await waitForFiles(system.device, system.privateSpaceId, photoCount);
  const restoreAll = ({ account } = system.device, { gallery, backup } = system.phone) =>
    restoreFiles(account, {
      gallery,
      sources: backup.sources,
      files,
      signal: new AbortController().signal,
    });
  return { ...system, photos, files, restoreAll };
}

describe('restoring', () => {
  it('returns freed photos byte for byte, and skips the one that stayed', async () => {
    const { phone, photos, restoreAll } = await startWithStoredPhotos(3);
    await phone.freeItems((await phone.listItems('verified')).slice(1));
    expect(await restoreAll()).toEqual({
      restoredCount: 2,
      skippedCount: 1,
      failures: [],
      error: null,
    });
    expect(mapBytesByName(phone.gallery.assets.values())).toEqual(mapBytesByName(photos));
  });

  it('skips a renamed copy on a phone that has never backed up', async () => {
    const { photos, addDevice, privateSpaceId, restoreAll } = await startWithStoredPhotos(1);
    const otherDevice = await addDevice();
    const otherPhone = await openBackupPhone(otherDevice, privateSpaceId);
    otherPhone.addPhoto({ ...photos[0], name: 'renamed.jpg' });
    expect(await restoreAll(otherDevice, otherPhone)).toMatchObject({
      restoredCount: 0,
      skippedCount: 1,
    });
  });

  it('does not skip a photo whose namesake in the gallery has other content', async () => {
    const { phone, restoreAll } = await startWithStoredPhotos(1);
    await phone.freeItems();
    phone.addPhoto({ name: 'IMG_1.jpg' });
    expect(await restoreAll()).toMatchObject({ restoredCount: 1, skippedCount: 0 });
  });

  it('adds no damaged file to the gallery, and names it', async () => {
    const { phone, privateDirectory, restoreAll } = await startWithStoredPhotos(2);
    await phone.freeItems();
    await writeFile(join(privateDirectory, PHOTO_DIRECTORY, 'IMG_1.jpg'), 'damage', { flag: 'r+' });
    expect((await restoreAll()).failures).toMatchObject([{ name: 'IMG_1.jpg' }]);
    expect(phone.listGalleryNames()).toEqual(['IMG_2.jpg']);
  });

  it('asks for photo access when that is denied', async () => {
    const { phone, restoreAll } = await startWithStoredPhotos(1);
    phone.gallery.setPermission('denied');
    await expect(restoreAll()).rejects.toThrow('Allow photo access');
  });
});

describe('the last-copy warning', () => {
  it('counts the photos that have left the gallery, also since the last scan', async () => {
    const { phone, device, photos, files } = await startWithStoredPhotos(3);
    for (const { id } of photos.slice(1)) phone.gallery.removeAsset(id);
    expect(
      await countLastCopies(device.account.database, phone.backup.sources.listPlans(), files),
    ).toBe(2);
  });
});
