import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMetadata, renderPreview } from '@tuckloft/agent/media/decoders/media-decoder';
import { getMimeType } from '@tuckloft/core/rules/categories';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createTemporaryDirectory } from '../support/temporary-directory';

const cleanup = createCleanupStack();
afterAll(cleanup.runAll);
const directory = await createTemporaryDirectory(cleanup);

function toMediaFile(filePath: string) {
  return { filePath, mimeType: getMimeType(filePath) };
}

function runFfmpeg(outputName: string, ...args: string[]): string {
  const outputPath = join(directory, outputName);
  execFileSync('ffmpeg', [
    '-loglevel',
    'error',
    '-f',
    'lavfi',
    '-i',
    'testsrc=size=1280x640',
    ...args,
    outputPath,
  ]);
  return outputPath;
}

async function readThumbnail(filePath: string) {
  return sharp(await renderPreview(toMediaFile(filePath), 'thumbnail')).metadata();
}

describe('files from other encoders', () => {
  test('a clip shorter than a second gets a thumbnail', async () => {
    expect(await readThumbnail(runFfmpeg('short.mp4', '-t', '0.4'))).toMatchObject({
      width: 640,
      height: 320,
    });
  });

  test('a video is dated by its creation time in UTC', async () => {
    const videoPath = runFfmpeg(
      'dated.mp4',
      '-t',
      '0.4',
      '-metadata',
      'creation_time=2026-07-01T06:31:00Z',
    );
    expect(await readMetadata(toMediaFile(videoPath))).toMatchObject({
      metadataDate: '2026-07-01T06:31:00Z',
    });
  });

  test('a playlist named like a video does not show the file that it refers to', async () => {
    runFfmpeg('other.mp4', '-t', '0.4');
    const playlistPath = join(directory, 'playlist.mp4');
    writeFileSync(playlistPath, 'ffconcat version 1.0\nfile other.mp4\n');
    await expect(readThumbnail(playlistPath)).rejects.toThrow('ffmpeg');
  });

  test.each([
    ['with', ['--thumb', '480'], { width: 480, height: 240 }],
    ['without', [], { width: 640, height: 320 }],
  ])(
    'a HEIC picture %s an embedded thumbnail gets a thumbnail',
    async (name, flags, expectedSize) => {
      const heicPath = join(directory, `${name}.heic`);
      execFileSync('heif-enc', [
        ...flags,
        '--output',
        heicPath,
        runFfmpeg(`${name}.png`, '-frames:v', '1'),
      ]);
      expect(await readThumbnail(heicPath)).toMatchObject(expectedSize);
    },
  );
});

/** Reads `manifest.tsv`, whose first columns are file, date taken, upright width and upright height. */
function readManifest(sampleDirectory: string) {
  return readFileSync(join(sampleDirectory, 'manifest.tsv'), 'utf8')
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'))
    .filter(([, , width]) => width)
    .map(([name = '', date, width, height]) => ({
      name,
      filePath: join(sampleDirectory, name),
      expected: { metadataDate: date || undefined, width: Number(width), height: Number(height) },
    }));
}

const samples = process.env.SAMPLE_MEDIA_DIR ? readManifest(process.env.SAMPLE_MEDIA_DIR) : [];

describe.each(samples)('$name from SAMPLE_MEDIA_DIR', ({ filePath, expected }) => {
  test('has the date and upright size of the manifest', async () => {
    expect(await readMetadata(toMediaFile(filePath))).toMatchObject(expected);
  });

  test('has a thumbnail of the same proportions', async () => {
    const { width, height } = await readThumbnail(filePath);
    expect(width / height).toBeCloseTo(expected.width / expected.height, 1);
  });
});
