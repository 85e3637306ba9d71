import { getCategory, getMimeType } from '@tuckloft/core/rules/categories';
import { splitExtension } from '@tuckloft/core/rules/paths';
import { parse as parseUuid, v4 as createUuid, v7 as createTimeOrderedUuid } from 'uuid';
import type { DiskStat } from '../disk/disk';
import type { StoredFile } from './stored-file';

const FOLDER_MIME_TYPE = 'inode/directory';
const EARLIEST_TIMESTAMP_MS = Date.UTC(1902, 0, 1);
const LATEST_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

export type Location = Pick<
  StoredFile,
  'id' | 'spaceId' | 'parentId' | 'path' | 'name' | 'diskName'
>;

export interface Author {
  userId: string;
  deviceName: string;
}

/** The author of changes that another program made on the disk. */
export const OUTSIDE_AUTHOR: Author = { userId: '', deviceName: 'Storage device' };

/** Bytes on the disk, with the hash that was read from them. */
export interface HashedContent {
  contentHash: string;
  stat: DiskStat;
  modifiedAt: string;
}

/** Ids are ordered by time, which keeps inserts into a large index local. */
export function createFileId(): string {
  // Random ids come from a cached pool, whereas each time-ordered one would ask the system.
  return createTimeOrderedUuid({ random: parseUuid(createUuid()) });
}

/** Bounds a file's time to what the hub's database and the contract's timestamps can hold. */
export function toModifiedAt(timeMs: number): string {
  return new Date(
    Math.min(Math.max(timeMs, EARLIEST_TIMESTAMP_MS), LATEST_TIMESTAMP_MS),
  ).toISOString();
}

export function toOutsideContent(contentHash: string, stat: DiskStat): HashedContent {
  return { contentHash, stat, modifiedAt: toModifiedAt(stat.modifiedAtMs) };
}

export function createFolderEntry(
  location: Location,
  author: Author,
  modifiedAt: string,
): StoredFile {
  return {
    ...location,
    isFolder: true,
    sizeBytes: 0,
    mimeType: FOLDER_MIME_TYPE,
    category: 'other',
    contentHash: '',
    version: 1,
    modifiedAt,
    modifiedByDevice: author.deviceName,
    deleted: false,
    diskModifiedAtMs: 0,
    inode: null,
    userId: author.userId,
    galleryDate: null,
    damagedHash: null,
  };
}

export function createFileEntry(
  location: Location,
  author: Author,
  content: HashedContent,
  declaredMimeType?: string,
): StoredFile {
  const { mimeType, category } = getTypeFields(location.name, declaredMimeType);
  // Each field is named, because a spread into an object with other fields is several times slower.
  return {
    id: location.id,
    spaceId: location.spaceId,
    parentId: location.parentId,
    path: location.path,
    name: location.name,
    diskName: location.diskName,
    isFolder: false,
    version: 1,
    deleted: false,
    galleryDate: null,
    mimeType,
    category,
    ...getContentFields(author, content),
  };
}

/** Returns the next version of `file`. What was read from the old content is dropped. */
export function withNewContent(
  file: StoredFile,
  author: Author,
  content: HashedContent,
): StoredFile {
  const { takenAt, width, height, durationMs, ...keptFields } = file;
  return { ...keptFields, ...getContentFields(author, content), version: file.version + 1 };
}

/** Returns `file` as held by other, intact bytes on the disk. */
export function withDiskStat(file: StoredFile, stat: DiskStat): StoredFile {
  return { ...file, ...getDiskFields(stat) };
}

export function withLocation(file: StoredFile, location: Location): StoredFile {
  const isTypeKept =
    file.isFolder ||
    splitExtension(file.name).extension === splitExtension(location.name).extension;
  return { ...file, ...location, ...(isTypeKept ? {} : getTypeFields(location.name)) };
}

function getTypeFields(name: string, declaredMimeType?: string) {
  const mimeType = getMimeType(name, declaredMimeType);
  return { mimeType, category: getCategory(name, mimeType) };
}

function getDiskFields({ modifiedAtMs, inode }: DiskStat) {
  return { diskModifiedAtMs: modifiedAtMs, inode, damagedHash: null };
}

function getContentFields(author: Author, { contentHash, stat, modifiedAt }: HashedContent) {
  return {
    contentHash,
    ...getDiskFields(stat),
    sizeBytes: stat.sizeBytes,
    modifiedAt,
    modifiedByDevice: author.deviceName,
    userId: author.userId,
  };
}
