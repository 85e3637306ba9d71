import { fromString, toString } from 'uint8arrays';
import * as z from 'zod';
import { TuckloftError } from '../contract/errors';
import { storableTextSchema } from '../contract/models/fields';
import type { FileEntry } from '../contract/models/file-entry';
import type { SortField } from '../contract/models/file-query';
import { foldCase } from './paths';

const SORT_KEY_DIGIT_COUNT = 10;

/** Position after one entry of a listing. Listings put folders first, then order by value and id. */
const cursorSchema = z.object({
  isFolder: z.boolean(),
  sortValue: z.union([storableTextSchema, z.int()]),
  id: z.uuid(),
});
export type ListingCursor = z.infer<typeof cursorSchema>;

/** Returns a key whose binary order puts `IMG_2` before `img_10`. */
export function getNameSortKey(name: string): string {
  return foldCase(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
}

export function encodeListingCursor(lastFile: FileEntry, sort: SortField): string {
  const sortValue = sort === 'name' ? getNameSortKey(lastFile.name) : lastFile[sort];
  const cursor: ListingCursor = { isFolder: lastFile.isFolder, sortValue, id: lastFile.id };
  return toString(fromString(JSON.stringify(cursor)), 'base64url');
}

export function decodeListingCursor(cursor: string): ListingCursor {
  try {
    return cursorSchema.parse(JSON.parse(toString(fromString(cursor, 'base64url'))));
  } catch (cause) {
    throw new TuckloftError('invalid_request', 'cursor: expected a nextCursor value', { cause });
  }
}
