import { createHash, randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { hashLocalFile } from '@tuckloft/agent/cli/local/file-source';
import { READ_TIMEOUT_MS } from '@tuckloft/core/backup/asset-reader';
import { CHUNK_BYTES, RETRY_DELAYS_MS } from '@tuckloft/core/rules/limits';
import { describe, expect, it } from 'vitest';
import {
  openBackupPhone,
  PHOTO_DIRECTORY,
  type BackupPhone,
} from '../../support/system/backup-fixture';
import { waitUntil } from '../../support/wait-until';
import { setUpBackupSuite } from './backup-suite';

const startBackupSystem = setUpBackupSuite();
const VIDEO_BYTES = 2 * CHUNK_BYTES;
const STALL_OFFSET = 1.5 * CHUNK_BYTES;

/** Starts the backup of a video, and resolves once its upload has stalled inside the second chunk. */
async function startStalledUpload(phone: BackupPhone) {
  const video = phone.addPhoto({ name: 'long.mp4', bytes: randomBytes(VIDEO_BYTES) });
  video.onRead = (offset) =>
    offset === STALL_OFFSET && phone.uploads.paths.length > 0 ? new Promise(() => {}) : undefined;
  const pass = phone.backup.backUpNow();
  await waitUntil(
    () => phone.uploads.confirmedBytes === CHUNK_BYTES && phone.uploads.sentBytes === STALL_OFFSET,
  );
  video.onRead = undefined;
  phone.gallery.readByteCount = 0;
  return { pass, contentHash: createHash('sha256').update(video.bytes).digest('hex') };
}

describe('with Wi-Fi only', () => {
  it('waits on cellular data and says so', async () => {
    const { phone, device } = await startBackupSystem();
    phone.addPhoto();
    device.switchNetwork('cellular');
    await phone.backup.backUpNow();
    expect(phone.getState().waitReason).toEqual({ kind: 'wifi' });
    expect(phone.uploads.paths).toEqual([]);
  });

  it('continues on cellular data once the setting is turned off', async () => {
    const { phone, device } = await startBackupSystem();
    phone.addPhoto();
    device.switchNetwork('cellular');
    await phone.backup.backUpNow();
    await phone.backup.updateSettings({ wifiOnly: false });
    await expect.poll(() => phone.getCounts().verified).toBe(1);
  });

  it('stops inside a chunk when Wi-Fi drops, and resumes from that chunk on Wi-Fi', async () => {
    const { phone, device, privateDirectory } = await startBackupSystem();
    const { contentHash } = await startStalledUpload(phone);
    device.switchNetwork('cellular');
    await expect.poll(() => phone.getState().waitReason).toEqual({ kind: 'wifi' });
    expect(phone.uploads.sentBytes).toBe(STALL_OFFSET);

    device.switchNetwork('wifi');
    await expect.poll(() => phone.getCounts().verified).toBe(1);
    expect(phone.gallery.readByteCount).toBe(CHUNK_BYTES);
    expect(await hashLocalFile(join(privateDirectory, PHOTO_DIRECTORY, 'long.mp4'))).toBe(
      contentHash,
    );
  });
});

describe('a short background run', () => {
  it('keeps the hash and the confirmed chunks for the next process', async () => {
    const { phone, device, privateSpaceId } = await startBackupSystem();
    const { pass } = await startStalledUpload(phone);
    phone.backup.interruptPass();
    await pass;
    await device.restart();

    const nextRun = await openBackupPhone(device, privateSpaceId, { gallery: phone.gallery });
    await nextRun.backup.backUpNow();
    expect(nextRun.getCounts().verified).toBe(1);
    expect(phone.gallery.readByteCount).toBe(CHUNK_BYTES);
  });
});

describe('a faulty item', () => {
  it('does not hold up the others when its read hangs or it vanishes', async () => {
    const { phone, device } = await startBackupSystem();
    phone.addPhotos(18);
    phone.addPhoto({ name: 'hung.jpg', readFault: 'hang' });
    phone.addPhoto({ id: 'vanishing', onRead: () => phone.gallery.removeAsset('vanishing') });
    const pass = phone.backup.backUpNow();
    await expect.poll(() => phone.listItems('verified')).toHaveLength(18);
    device.clock.advanceTime(READ_TIMEOUT_MS);
    await pass;
    expect(await phone.listItems('failed')).toMatchObject([
      { name: 'hung.jpg', error: 'Reading it took too long' },
    ]);
    expect(phone.getCounts().pending).toBe(0);
  });

  it('is retried after a delay', async () => {
    const { phone, device } = await startBackupSystem();
    const photo = phone.addPhoto({ readFault: 'fail' });
    await phone.backup.updateSettings({ enabled: true });
    await phone.backup.runAutomaticPass();
    expect(phone.getCounts().failed).toBe(1);
    photo.readFault = undefined;
    device.clock.advanceTime(RETRY_DELAYS_MS[0]);
    await expect.poll(() => phone.getCounts()).toMatchObject({ verified: 1, failed: 0 });
  });
});

describe('temporary copies', () => {
  it('let 100 cloud-only photos finish on a phone with room for 5', async () => {
    const { phone } = await startBackupSystem();
    phone.addPhotos(100);
    phone.gallery.temporaryFileLimit = 5;
    await phone.backup.backUpNow();
    expect(phone.getCounts().verified).toBe(100);
    expect(phone.gallery.temporaryFileCount).toBe(0);
  });

  it('are cleared at the start after a crash', async () => {
    const { phone, device, privateSpaceId } = await startBackupSystem();
    phone.gallery.temporaryFileCount = 5;
    await device.restart();
    await openBackupPhone(device, privateSpaceId, { gallery: phone.gallery });
    expect(phone.gallery.temporaryFileCount).toBe(0);
  });

  it('fail with a reason when not even one fits', async () => {
    const { phone } = await startBackupSystem();
    phone.addPhotos(3);
    phone.gallery.temporaryFileLimit = 0;
    await phone.backup.backUpNow();
    const errors = (await phone.listItems('failed')).map(({ error }) => error);
    expect(errors).toEqual(Array(3).fill('This phone needs more free space to prepare it'));
  });
});

describe('a node that cannot take photos', () => {
  it('leaves them pending while it is offline, and gets them when it returns', async () => {
    const { phone, agent } = await startBackupSystem();
    phone.addPhotos(3);
    await agent.stop();
    await phone.backup.backUpNow();
    expect(phone.getState().waitReason?.kind).toBe('error');
    expect(phone.getCounts()).toMatchObject({ pending: 3, failed: 0 });
    await agent.start();
    await expect.poll(() => phone.getCounts().verified).toBe(3);
  });

  it('stops the backup with "Quota reached"', async () => {
    const { phone, device, node } = await startBackupSystem();
    await device.account.hub.call('PATCH /nodes/:id', { id: node.id, quotaBytes: 1_000 });
    phone.addPhoto();
    await phone.backup.backUpNow();
    expect(phone.getState().waitReason).toMatchObject({ error: { message: 'Quota reached' } });
  });
});
