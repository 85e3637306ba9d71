import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { renderSamplePhoto } from '@tuckloft/dev/samples/sample-photo';
import { describe, expect, it } from 'vitest';
import { setUpBackupSuite, waitForFiles } from './backup-suite';

const startBackupSystem = setUpBackupSuite();
const SEEDS = [1, 2, 3];
const jpegs = await Promise.all(
  SEEDS.map((seed) => renderSamplePhoto({ seed, width: 160, height: 120 })),
);

async function startWithCachedThumbnails() {
  const system = await startBackupSystem();
  const { phone, device } = system;
  for (const bytes of jpegs) phone.addPhoto({ bytes });
  await phone.backup.backUpNow();
  const files = await waitForFiles(device, system.privateSpaceId, jpegs.length);

  async function openThumbnails(openedFiles: FileEntry[]): Promise<string[]> {
    const uris: string[] = [];
    for (const file of openedFiles) {
      device.clock.advanceTime(1);
      uris.push(
        (await phone.previews.openPreview(file, 'thumbnail', new AbortController().signal)).uri,
      );
    }
    return uris;
  }
  return { ...system, files, openThumbnails, uris: await openThumbnails(files) };
}

describe('the preview cache', () => {
  it('shows thumbnails offline once they have been seen', async () => {
    const { device, files, uris, openThumbnails } = await startWithCachedThumbnails();
    device.switchNetwork('offline');
    expect(await openThumbnails(files)).toEqual(uris);
  });

  it('evicts the least recently used thumbnail to stay within its limit', async () => {
    const { phone, files, uris, openThumbnails } = await startWithCachedThumbnails();
    await openThumbnails(files.slice(0, 1));
    const limitBytes = phone.previews.store.getState().usedBytes - 1;
    await phone.previews.setLimit(limitBytes);
    expect([...phone.previewStore.items.keys()]).toEqual([uris[0], uris[2]]);
    await openThumbnails(files);
    expect(Buffer.concat([...phone.previewStore.items.values()]).byteLength).toBeLessThanOrEqual(
      limitBytes,
    );
  });

  it('fetches a thumbnail again after the system has cleared it', async () => {
    const { phone, files, openThumbnails } = await startWithCachedThumbnails();
    phone.previewStore.items.clear();
    await openThumbnails(files);
    expect(phone.previewStore.items.size).toBe(files.length);
  });

  it('drops the thumbnails of a removed node', async () => {
    const { phone, device, node } = await startWithCachedThumbnails();
    await device.account.hub.call('DELETE /nodes/:id', { id: node.id });
    await expect.poll(() => phone.previewStore.items.size).toBe(0);
  });

  it('is erased at sign-out', async () => {
    const { phone, device } = await startWithCachedThumbnails();
    await device.client.signOut();
    expect(phone.previewStore.items.size).toBe(0);
  });

  it('is erased when the hub ends the session', async () => {
    const { phone, device } = await startWithCachedThumbnails();
    await device.account.hub.call('POST /auth/sign-out', {});
    await expect.poll(() => phone.previewStore.items.size).toBe(0);
  });
});
