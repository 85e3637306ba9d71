import sharp from 'sharp';
import { drawLandscapeSvg } from './landscape-svg';

export interface SamplePhotoOptions {
  seed: number;
  /** `2027-01-07T22:00:00`, optionally followed by an offset. Without it the photo has no EXIF date. */
  takenAt?: string;
  width?: number;
  height?: number;
}

export const SAMPLE_CAMERA = 'Sample camera';

/** Renders a JPEG landscape with EXIF data. Equal options give equal bytes. */
export function renderSamplePhoto({
  seed,
  takenAt,
  width = 1600,
  height = 1200,
}: SamplePhotoOptions): Promise<Buffer> {
  const dateTags: Record<string, string> = {};
  if (takenAt)
    dateTags.DateTimeOriginal = takenAt.slice(0, 19).replaceAll('-', ':').replace('T', ' ');
  if (takenAt && takenAt.length > 19) dateTags.OffsetTimeOriginal = takenAt.slice(19);
  return sharp(Buffer.from(drawLandscapeSvg(seed, width, height)))
    .withExif({ IFD0: { Model: SAMPLE_CAMERA }, IFD2: dateTags })
    .jpeg({ quality: 92 })
    .toBuffer();
}
