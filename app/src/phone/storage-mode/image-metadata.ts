import { collectBytes } from '@tuckloft/core/streams/byte-stream';
import { createTagOptions, describeImageTags } from '@tuckloft/vault/media/image-tags';
import type { MediaMetadata } from '@tuckloft/vault/media/media-processor';
import ExifReader, { type ExpandedTags } from 'exifreader';
import type { File } from 'expo-file-system';
import { readFileStream } from '../files/file-streams';

const HEADER_BYTES = 2 * 1024 * 1024;
/** EXIF orientations from this value up turn the picture by a quarter. */
const FIRST_SIDEWAYS_ORIENTATION = 5;

/** Reads the start of a picture, and decodes no pixel. Rejects when the format is unknown. */
export async function readImageMetadata(file: File): Promise<MediaMetadata> {
  const header = await collectBytes(readFileStream(file, 0, HEADER_BYTES), HEADER_BYTES);
  const tags = ExifReader.load(header, createTagOptions());
  return { ...describeImageTags(tags), ...getUprightSize(tags) };
}

function getUprightSize({ file, pngFile, gif, riff, exif }: ExpandedTags) {
  const sizeTagsByPriority = [
    [file?.['Image Width'], file?.['Image Height']],
    [pngFile?.['Image Width'], pngFile?.['Image Height']],
    [gif?.['Image Width'], gif?.['Image Height']],
    [riff?.ImageWidth, riff?.ImageHeight],
    [exif?.PixelXDimension, exif?.PixelYDimension],
    [exif?.ImageWidth, exif?.ImageLength],
  ];
  const [width, height] =
    sizeTagsByPriority
      .map((tags) => tags.map((tag) => Number(tag?.value)))
      .find((edges) => edges.every((edge) => edge > 0)) ?? [];
  // HEIF has its own rotation, which overrides that of EXIF.
  const isSideways = file?.Rotation
    ? file.Rotation.value % 180 !== 0
    : Number(exif?.Orientation?.value) >= FIRST_SIDEWAYS_ORIENTATION;
  return isSideways ? { width: height, height: width } : { width, height };
}
