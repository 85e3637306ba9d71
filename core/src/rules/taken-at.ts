import { takenAtSchema } from '../contract/models/file-entry';

const EARLIEST_YEAR = 1826;
const LATEST_YEAR = 2099;
/** What containers hold when no clock was set: the QuickTime and Unix epochs. */
const UNSET_TIMES = ['1904-01-01T00:00:00', '1970-01-01T00:00:00'];

const METADATA_DATE_PATTERN =
  /^(\d{4})[:-](\d\d)[:-](\d\d)[T ](\d\d):(\d\d)(?::(\d\d))?(?:\.\d+)? ?(?:GMT)?(Z|UTC|[+-]\d\d:?\d\d)?/;
const NAME_DATE_PATTERN =
  /(?:^|[^a-z\d]|img|vid)((?:19|20)\d\d)([-_.]?)(\d\d)\2(\d\d)(?:(?:[-_ T]| at )?(\d\d)[-_.:]?(\d\d)[-_.:]?(\d\d)(?!\s?[ap]m)|(?![a-z\d]))/i;

export interface TakenAtSources {
  /** A result of `parseMetadataDate`. */
  metadataDate?: string;
  name: string;
  galleryDate?: string;
  modifiedAt: string;
}

/** Converts an EXIF, XMP or video date to a `takenAt` value. Returns undefined when it is implausible. */
export function parseMetadataDate(text: string): string | undefined {
  const match = METADATA_DATE_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, year, month, day, hour, minute, second = '00', zone = ''] = match;
  const offset = zone.replace('UTC', 'Z').replace(/^([+-]\d\d)(\d\d)$/, '$1:$2');
  return validateTakenAt(`${year}-${month}-${day}T${hour}:${minute}:${second}${offset}`);
}

/** Returns the first plausible of `metadataDate`, the date in `name`, `galleryDate` and `modifiedAt`. */
export function resolveTakenAt(sources: TakenAtSources): string {
  if (sources.metadataDate) return sources.metadataDate;
  const nameDate = parseNameDate(sources.name);
  const galleryDate = sources.galleryDate && validateTakenAt(sources.galleryDate);
  // On the same day the gallery is the more exact of the two: it has a time and an offset.
  if (nameDate && !galleryDate?.startsWith(nameDate.slice(0, 10))) return nameDate;
  return galleryDate ?? `${sources.modifiedAt.slice(0, 19)}Z`;
}

function parseNameDate(name: string): string | undefined {
  const match = NAME_DATE_PATTERN.exec(name);
  if (!match) return undefined;
  const [, year, , month, day, hour = '12', minute = '00', second = '00'] = match;
  const date = `${year}-${month}-${day}`;
  return (
    validateTakenAt(`${date}T${hour}:${minute}:${second}`) ?? validateTakenAt(`${date}T12:00:00`)
  );
}

function validateTakenAt(takenAt: string): string | undefined {
  const year = Number(takenAt.slice(0, 4));
  const isPlausible =
    year >= EARLIEST_YEAR && year <= LATEST_YEAR && !UNSET_TIMES.includes(takenAt.slice(0, 19));
  return isPlausible && takenAtSchema.safeParse(takenAt).success ? takenAt : undefined;
}
