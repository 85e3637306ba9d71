import { parseMetadataDate } from '@tuckloft/core/rules/taken-at';
import type { MediaMetadata } from '@tuckloft/vault/media/media-processor';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader, { type ExpandedTags } from 'exifreader';
import type { MediaFile } from '../worker-protocol';

/** Formats in which exifreader can locate the metadata without reading the whole file. */
const CONTAINER_MIME_TYPE_PATTERN = /^image\/(jpeg|png|webp|gif|hei[cf]|avif)/;
const TIFF_HEADER_BYTES = 2 * 1024 * 1024;

export async function readImageTags({ filePath, mimeType }: MediaFile): Promise<ExpandedTags> {
  const options = {
    expanded: true,
    domParser: new DOMParser({ onError: onErrorStopParsing }),
    excludeTags: { mpf: true, icc: true, thumbnail: true, makerNotes: true },
  } as const;
  try {
    return CONTAINER_MIME_TYPE_PATTERN.test(mimeType)
      ? await ExifReader.load(filePath, { ...options, length: 'auto', includeOffsets: true })
      : await ExifReader.load(filePath, { ...options, length: TIFF_HEADER_BYTES });
  } catch {
    // exifreader also rejects intact pictures that merely have no metadata.
    return {};
  }
}

export function describeImageTags(tags: ExpandedTags): MediaMetadata {
  const { Latitude: latitude, Longitude: longitude } = tags.gps ?? {};
  return {
    metadataDate: findCaptureDate(tags),
    camera: tags.exif?.Model?.description.trim() || undefined,
    // Cameras without a position write NaN or zero.
    location: latitude && longitude ? { latitude, longitude } : undefined,
  };
}

function findCaptureDate({ exif, xmp, iptc }: ExpandedTags): string | undefined {
  const tagsByPriority = [
    [exif?.DateTimeOriginal, exif?.OffsetTimeOriginal],
    [xmp?.DateTimeOriginal],
    [iptc?.['Date Created'], iptc?.['Time Created']],
    [xmp?.DateCreated],
    [exif?.DateTimeDigitized, exif?.OffsetTimeDigitized],
    [xmp?.CreateDate],
  ];
  return tagsByPriority
    .map((tags) => parseMetadataDate(tags.map((tag) => tag?.description).join(' ')))
    .find((date) => date !== undefined);
}
