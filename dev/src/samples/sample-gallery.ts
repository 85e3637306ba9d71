import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import dayjs from 'dayjs';
import { renderSamplePhoto } from './sample-photo';

const PHOTOS_PER_DAY = 5;

export interface SampleGalleryOptions {
  photoCount: number;
  /** Seeds and file names count up from here, so that two galleries share no picture. */
  firstSeed: number;
  /** `YYYY-MM-DD` of the newest photos. */
  newestDay: string;
  /** Days between consecutive groups of five photos. */
  intervalDays: number;
  longEdgePixels: number;
}

/** Writes generated photos into `directory`, each with the same date in its EXIF and its file time. */
export async function writeSampleGallery(
  directory: string,
  options: SampleGalleryOptions,
): Promise<void> {
  await mkdir(directory, { recursive: true });
  await Promise.all(
    Array.from({ length: options.photoCount }, (_, index) => writePhoto(directory, index, options)),
  );
}

async function writePhoto(
  directory: string,
  index: number,
  options: SampleGalleryOptions,
): Promise<void> {
  const seed = options.firstSeed + index;
  const takenAt = dayjs(`${options.newestDay}T17:40:00`)
    .subtract(Math.floor(index / PHOTOS_PER_DAY) * options.intervalDays, 'day')
    .subtract((index % PHOTOS_PER_DAY) * 97, 'minute');
  const longEdge = options.longEdgePixels;
  const shortEdge = longEdge * 0.75;
  const size =
    index % 4 === 3
      ? { width: shortEdge, height: longEdge }
      : { width: longEdge, height: shortEdge };
  const filePath = join(directory, `IMG_${String(seed).padStart(4, '0')}.jpg`);
  await writeFile(filePath, await renderSamplePhoto({ seed, takenAt: takenAt.format(), ...size }));
  await utimes(filePath, takenAt.toDate(), takenAt.toDate());
}
