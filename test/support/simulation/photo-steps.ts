import assert from 'node:assert/strict';
import { getParentPath } from '@tuckloft/core/rules/paths';
import { withOpenFile } from '@tuckloft/vault/disk/disk-files';
import { INTENT_PATH } from '@tuckloft/vault/storage/layout';
import { flipFirstByte } from '../vault/disk-tree';
import type { PhotoStep } from './simulation-steps';
import type { World } from './simulation-world';

const PHOTO_TIME_MS = Date.UTC(2026, 5, 15);

/** Damages a stored photo that no phone has freed, since nothing can protect an only copy. */
async function damagePhoto(world: World, { type, nodeIndex, photoNumber }: PhotoStep) {
  // Damage between the last check and the deletion cannot be noticed, so a running free ends first.
  await world.advanceUntil(() => assert.equal(world.runningTasks.size, 0, 'an action hangs'));
  const node = world.nodes[nodeIndex];
  const disk = node.getDisk();
  // The rollback of an open transaction could take the file to the trash, which is not scanned.
  if ((await disk.stat(INTENT_PATH))?.sizeBytes !== 0) return;
  const photos = node
    .listDiskEntries()
    .filter(
      ({ area, text }) =>
        area === 'live' && text?.startsWith('photo') && !world.history.freedTexts.has(text),
    );
  const diskPath = photos[photoNumber % photos.length]?.diskPath;
  if (!diskPath) return;
  if (type === 'flipByte') {
    await flipFirstByte(disk, diskPath);
    await withOpenFile(disk, diskPath, 'write', (file) => file.flush());
  } else {
    await disk.remove(diskPath);
    await disk.flushDirectory(getParentPath(diskPath));
  }
}

export async function runPhotoStep(world: World, step: PhotoStep): Promise<void> {
  const { photoNumber } = step;
  const phone = world.phones[step.phoneIndex];
  const bytes = Buffer.from(`photo ${photoNumber}.`);
  switch (step.type) {
    case 'takePhoto': {
      // Different photos share a name, a size and a date.
      const stem = `IMG_${photoNumber % 2}`;
      const clip = { name: `${stem}.mov`, bytes: Buffer.from(`photo clip ${photoNumber}.`) };
      const companions = photoNumber % 3 === 0 ? [clip] : [];
      phone.gallery.addAsset({
        name: `${stem}.jpg`,
        bytes,
        companions,
        createdAtMs: PHOTO_TIME_MS,
      });
      return;
    }
    case 'editPhoto': {
      const asset = [...phone.gallery.assets.values()].at(-1);
      if (asset) phone.gallery.editAsset(asset.id, bytes);
      return;
    }
    case 'backUp':
      return world.startTask(phone.getPhotos().backup.backUpNow());
    case 'freeUp':
      return world.startTask(phone.getPhotos().freeItems());
    case 'changeTarget':
      return phone.setTarget(world.nodes[photoNumber % 2 === 0 ? 0 : 1].privateSpaceId);
    case 'flipByte':
    case 'loseFile':
      return damagePhoto(world, step);
  }
}
