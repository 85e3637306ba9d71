import { parseMetadataDate } from '@tuckloft/core/rules/taken-at';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { ExpandedTags } from 'exifreader';
import type { MediaMetadata } from './media-processor';

/** The options for exifreader's `load` that give the tags which `describeImageTags` reads. */
export function createTagOptions() {
  return {
    expanded: true,
    domParser: new DOMParser({ onError: onErrorStopParsing }),
    excludeTags: { mpf: true, icc: true, thumbnail: true, makerNotes: true },
  } as const;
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
