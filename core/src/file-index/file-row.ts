import type { FileEntry, MediaFields } from '../contract/models/file-entry';
import { getNameSortKey } from '../rules/listing-order';
import { foldCase } from '../rules/paths';

export interface FileRow extends Omit<FileEntry, keyof MediaFields | 'isFolder' | 'deleted'> {
  pathKey: string;
  nameKey: string;
  sortKey: string;
  isFolder: number;
  takenAt: string | null;
  width: number | null;
  height: number | null;
  durationMs: number | null;
  groupId: string | null;
  isCompanion: number;
}

export const FILE_COLUMNS = [
  'id',
  'spaceId',
  'parentId',
  'path',
  'pathKey',
  'name',
  'nameKey',
  'sortKey',
  'isFolder',
  'sizeBytes',
  'mimeType',
  'category',
  'contentHash',
  'version',
  'modifiedAt',
  'modifiedByDevice',
  'takenAt',
  'width',
  'height',
  'durationMs',
  'groupId',
  'isCompanion',
] as const satisfies readonly (keyof FileRow)[];

/** Names each field, because adding fields to a spread object is several times slower. */
export function toFileRow(file: FileEntry): FileRow {
  return {
    id: file.id,
    spaceId: file.spaceId,
    parentId: file.parentId,
    path: file.path,
    pathKey: foldCase(file.path),
    name: file.name,
    nameKey: foldCase(file.name),
    sortKey: getNameSortKey(file.name),
    isFolder: file.isFolder ? 1 : 0,
    sizeBytes: file.sizeBytes,
    mimeType: file.mimeType,
    category: file.category,
    contentHash: file.contentHash,
    version: file.version,
    modifiedAt: file.modifiedAt,
    modifiedByDevice: file.modifiedByDevice,
    takenAt: file.takenAt ?? null,
    width: file.width ?? null,
    height: file.height ?? null,
    durationMs: file.durationMs ?? null,
    groupId: file.groupId ?? null,
    isCompanion: file.isCompanion ? 1 : 0,
  };
}

export function fromFileRow(row: FileRow): FileEntry {
  return {
    id: row.id,
    spaceId: row.spaceId,
    parentId: row.parentId,
    path: row.path,
    name: row.name,
    isFolder: row.isFolder === 1,
    sizeBytes: row.sizeBytes,
    mimeType: row.mimeType,
    category: row.category,
    contentHash: row.contentHash,
    version: row.version,
    modifiedAt: row.modifiedAt,
    modifiedByDevice: row.modifiedByDevice,
    deleted: false,
    takenAt: row.takenAt ?? undefined,
    width: row.width ?? undefined,
    height: row.height ?? undefined,
    durationMs: row.durationMs ?? undefined,
    groupId: row.groupId ?? undefined,
    isCompanion: row.isCompanion === 1 ? true : undefined,
  };
}
