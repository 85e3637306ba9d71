import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { Sharp } from 'sharp';
import type { MediaFile } from '../worker-protocol';
import { readImageTags } from './image-metadata';
import { openImage } from './open-image';

const RAW_MIME_TYPE_PATTERN =
  /^image\/x-(adobe|canon|fuji|nikon|olympus|panasonic|pentax|samsung|sony)-/;
/** Cameras put their rendered previews ahead of the sensor data. */
const SEARCH_BYTES = 16 * 1024 * 1024;
const MAX_CANDIDATE_COUNT = 32;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const ROTATION_BY_ORIENTATION = new Map([
  [3, 180],
  [6, 90],
  [8, 270],
]);

export function isRawImage(mimeType: string): boolean {
  return RAW_MIME_TYPE_PATTERN.test(mimeType);
}

/** Opens the largest JPEG that the camera embedded in a RAW file, and gives its upright size. */
export async function openRawPreview(
  file: MediaFile,
): Promise<{ image: Sharp; width: number; height: number }> {
  const header = await buffer(createReadStream(file.filePath, { end: SEARCH_BYTES }));
  const results = await Promise.allSettled(
    findJpegCandidates(header).map(async (jpeg) => ({
      jpeg,
      ...(await openImage(jpeg).metadata()),
    })),
  );
  const [largest] = results
    .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    .sort((left, right) => right.width - left.width);
  if (!largest) throw new Error('RAW file has no embedded JPEG');

  const orientation = largest.orientation ?? (await readImageTags(file)).exif?.Orientation?.value;
  const rotation = ROTATION_BY_ORIENTATION.get(orientation ?? 1) ?? 0;
  const { width, height } = largest;
  return {
    image: openImage(largest.jpeg, { autoOrient: false }).rotate(rotation),
    ...(rotation % 180 === 0 ? { width, height } : { width: height, height: width }),
  };
}

function findJpegCandidates(bytes: Buffer): Buffer[] {
  const candidates: Buffer[] = [];
  let offset = bytes.indexOf(JPEG_SIGNATURE);
  while (offset >= 0 && candidates.length < MAX_CANDIDATE_COUNT) {
    candidates.push(bytes.subarray(offset));
    offset = bytes.indexOf(JPEG_SIGNATURE, offset + 1);
  }
  return candidates;
}
