import { fileEntrySchema, type FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { MirroredFile } from '@tuckloft/core/contract/node/mirror-routes';
import {
  FILE_COLUMNS,
  fromFileRow,
  toFileRow,
  type FileRow,
} from '@tuckloft/core/file-index/file-row';
import * as z from 'zod';
import type { DiskStat } from '../disk/disk';

const storageFieldsSchema = z.object({
  /** The name on the disk. It differs from `name` when the disk forbids or already uses that. */
  diskName: z.string().regex(/^(?!\.\.?$)[^/\0]+$/),
  /** The disk's time when `contentHash` was taken. Another time or size means an outside edit. */
  diskModifiedAtMs: z.number(),
  inode: z.string().nullable(),
  /** Who added the content, for member caps. Empty when another program did. */
  userId: z.string(),
  /** The date that the sender's gallery gave. */
  galleryDate: z.string().nullable(),
  /** Set when the bytes changed but size and time did not: their hash, or empty if unreadable. */
  damagedHash: z.string().nullable(),
});
type StorageFields = z.infer<typeof storageFieldsSchema>;

export const storedFileSchema = fileEntrySchema.extend(storageFieldsSchema.shape);
/** An entry with the fields that apps and the hub never see. Answer them with `toFileEntry`. */
export type StoredFile = z.infer<typeof storedFileSchema>;
export type StoredFileRow = FileRow & StorageFields;

export const STORAGE_COLUMNS = storageFieldsSchema.keyof().options;
export const STORED_FILE_COLUMNS = [...FILE_COLUMNS, ...STORAGE_COLUMNS];

export function fromStoredFileRow(row: StoredFileRow): StoredFile {
  const { diskName, diskModifiedAtMs, inode, userId, galleryDate, damagedHash } = row;
  return {
    diskName,
    diskModifiedAtMs,
    inode,
    userId,
    galleryDate,
    damagedHash,
    ...fromFileRow(row),
  };
}

/** Reads a row of `files` that another table keeps as JSON. */
export function parseRowJson(rowJson: string): StoredFile {
  return fromStoredFileRow(JSON.parse(rowJson) as StoredFileRow);
}

export function toFileEntry(file: StoredFile): FileEntry {
  const { diskName, diskModifiedAtMs, inode, userId, galleryDate, damagedHash, ...entry } = file;
  return entry;
}

export function toMirroredFile(file: StoredFile): MirroredFile {
  return { ...toFileEntry(file), userId: file.userId, galleryDate: file.galleryDate };
}

export function toRowJson(file: StoredFile): string {
  return JSON.stringify({ ...file, ...toFileRow(file) });
}

/** True when the disk shows no sign of a change since `file` was hashed. */
export function matchesDisk(file: StoredFile, stat: DiskStat | null): boolean {
  if (file.isFolder) return stat?.kind === 'directory';
  return (
    stat?.kind === 'file' &&
    stat.sizeBytes === file.sizeBytes &&
    stat.modifiedAtMs === file.diskModifiedAtMs
  );
}
