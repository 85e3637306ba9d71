import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { PreviewSize } from '@tuckloft/core/contract/node/media-routes';
import type { UploadRequestInput } from '@tuckloft/core/contract/node/upload-routes';
import { collectBytes, streamBytes } from '@tuckloft/core/streams/byte-stream';
import { renderSamplePhoto, SAMPLE_CAMERA } from '@tuckloft/dev/samples/sample-photo';
import { getPreviewPath, prunePreviewFiles } from '@tuckloft/vault/media/preview-files';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { createSampleVideo } from '../support/data/sample-video';
import { createSpaceClient } from '../support/vault/space-client';
import { startTestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';

const { hub, fileCleanup } = await setUpSystemSuite();
// With an empty PATH the node finds no ffmpeg, whether or not this computer has it.
vi.stubEnv('PATH', '');
const system = await startTestSystem(fileCleanup, hub);
vi.unstubAllEnvs();
const connection = system.device.account.getSpaceConnection(system.privateSpaceId);
const space = createSpaceClient(connection, system.privateSpaceId);

/** Uploads a file and returns its entry once the node has described it. */
async function uploadMedia(
  path: string,
  content: Uint8Array,
  fields?: Partial<UploadRequestInput>,
) {
  await space.uploadFile(path, content, fields);
  await expect.poll(async () => (await space.getFile(path)).takenAt).toBeDefined();
  return space.getFile(path);
}

async function readPreview(file: FileEntry, size: PreviewSize = 'thumbnail') {
  const { body } = await connection.openStream('GET /files/:id/preview', { id: file.id, size });
  return sharp(await collectBytes(body, Infinity)).metadata();
}

async function renderSidewaysPhoto(seed: number): Promise<Buffer> {
  return sharp(await renderSamplePhoto({ seed }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

async function renderLocatedPhoto(seed: number, degrees: string): Promise<Buffer> {
  const gpsTags = {
    GPSLatitudeRef: 'N',
    GPSLatitude: degrees,
    GPSLongitudeRef: 'W',
    GPSLongitude: degrees,
  };
  return sharp(await renderSamplePhoto({ seed }))
    .withExifMerge({ IFD3: gpsTags })
    .toBuffer();
}

describe('dates and sizes', () => {
  test('a photo keeps the local time and offset at which it was taken', async () => {
    const takenAt = '2026-12-27T22:00:00+08:00';
    const file = await uploadMedia('/evening.jpg', await renderSamplePhoto({ seed: 1, takenAt }));
    expect(file.takenAt).toBe(takenAt);
  });

  test('a photo without EXIF is dated by its name', async () => {
    const file = await uploadMedia(
      '/IMG-20190203-WA0001.jpg',
      await renderSamplePhoto({ seed: 2 }),
    );
    expect(file.takenAt).toBe('2019-02-03T12:00:00');
  });

  test('a photo from the year 0000 is dated by its gallery', async () => {
    const galleryDate = '2025-05-04T09:00:00+02:00';
    const photo = await renderSamplePhoto({ seed: 3, takenAt: '0000-00-00T00:00:00' });
    const file = await uploadMedia('/no-clock.jpg', photo, { gallery: { galleryDate } });
    expect(file.takenAt).toBe(galleryDate);
  });

  test('a sideways photo gets its upright size', async () => {
    const file = await uploadMedia('/sideways.jpg', await renderSidewaysPhoto(4));
    expect(file).toMatchObject({ width: 1200, height: 1600, version: 1 });
  });

  test('a video gets its size and duration', async () => {
    const file = await uploadMedia('/clip.webm', await createSampleVideo(2));
    expect(file).toMatchObject({ width: 640, height: 360, durationMs: 2000 });
  });

  test('the node gives the camera and position on request', async () => {
    const file = await uploadMedia('/located.jpg', await renderLocatedPhoto(5, '51/1 30/1 0/1'));
    expect(await connection.call('GET /files/:id/media', { id: file.id })).toEqual({
      camera: SAMPLE_CAMERA,
      location: { latitude: 51.5, longitude: -51.5 },
    });
  });

  test('an empty GPS block gives no position', async () => {
    const file = await uploadMedia('/empty-gps.jpg', await renderLocatedPhoto(6, '0/1 0/1 0/1'));
    expect(await connection.call('GET /files/:id/media', { id: file.id })).toEqual({
      camera: SAMPLE_CAMERA,
    });
  });
});

describe('previews', () => {
  function hasSavedThumbnail(file: FileEntry): boolean {
    const previewPath = getPreviewPath(system.agent.getVault().context, file, 'thumbnail');
    return existsSync(join(system.agent.storageDirectory, previewPath));
  }

  test('a thumbnail is upright', async () => {
    const file = await uploadMedia('/upright.jpg', await renderSidewaysPhoto(7));
    expect(await readPreview(file)).toMatchObject({ format: 'jpeg', width: 320, height: 427 });
  });

  test('a preview carries no EXIF data', async () => {
    const file = await uploadMedia('/private.jpg', await renderLocatedPhoto(8, '51/1 30/1 0/1'));
    expect((await readPreview(file, 'screen')).exif).toBeUndefined();
  });

  test('a RAW file shows the largest JPEG that it embeds', async () => {
    const smallJpeg = await renderSamplePhoto({ seed: 9, width: 160, height: 120 });
    const largeJpeg = await renderSamplePhoto({ seed: 9, width: 900, height: 600 });
    const file = await uploadMedia(
      '/camera.NEF',
      Buffer.concat([Buffer.alloc(512), smallJpeg, largeJpeg]),
    );
    expect(await readPreview(file, 'screen')).toMatchObject({ width: 900, height: 600 });
  });

  test('a damaged picture is stored and dated, and has no preview', async () => {
    const file = await uploadMedia('/damaged.jpg', randomBytes(4000));
    await expect(readPreview(file)).rejects.toMatchObject({ code: 'unsupported' });
  });

  test('without ffmpeg a video shows the frame that the app supplied', async () => {
    const file = await uploadMedia('/framed.webm', await createSampleVideo(1));
    const frame = await renderSamplePhoto({ seed: 10, width: 1280, height: 640 });
    await connection.call('PUT /files/:id/frame', { id: file.id }, { body: streamBytes(frame) });
    expect(await readPreview(file)).toMatchObject({ width: 640, height: 320 });
  });

  test('thumbnails are rendered without a request', async () => {
    const file = await uploadMedia('/background.jpg', await renderSamplePhoto({ seed: 11 }));
    await expect.poll(() => hasSavedThumbnail(file)).toBe(true);
  });

  test('pruning removes the thumbnails of deleted photos only', async () => {
    const keptFile = await uploadMedia('/kept.jpg', await renderSamplePhoto({ seed: 12 }));
    const deletedFile = await uploadMedia('/deleted.jpg', await renderSamplePhoto({ seed: 13 }));
    await expect.poll(() => [keptFile, deletedFile].map(hasSavedThumbnail)).toEqual([true, true]);
    await space.deleteFile(deletedFile.id);

    await prunePreviewFiles(
      system.agent.getVault().context,
      space.spaceId,
      new AbortController().signal,
    );

    expect([keptFile, deletedFile].map(hasSavedThumbnail)).toEqual([true, false]);
  });
});
