import type { FileEntry, MediaFields } from '@tuckloft/core/contract/models/file-entry';
import { getNameSortKey } from '@tuckloft/core/rules/listing-order';
import { foldCase } from '@tuckloft/core/rules/paths';
import { NIL } from 'uuid';

/** Stored in place of a null `parentId`, because `IS NULL` cannot give an ordered index scan. */
export const ROOT_PARENT_ID: string = NIL;

export interface FileRow extends Omit<FileEntry, keyof MediaFields> {
  media: MediaFields;
}

/** Selects a `FileRow` from `file_entries`. */
export const FILE_ROW_COLUMNS = `
  id, space_id AS "spaceId", nullif(parent_id, '${ROOT_PARENT_ID}') AS "parentId", path, name,
  is_folder AS "isFolder", size_bytes::float8 AS "sizeBytes", mime_type AS "mimeType", category,
  content_hash AS "contentHash", version::float8 AS version, modified_at AS "modifiedAt",
  modified_by_device AS "modifiedByDevice", deleted_at IS NOT NULL AS deleted, media`;

export function fromFileRow({ media, ...file }: FileRow): FileEntry {
  return { ...file, ...media };
}

/** Returns the values of a row of `file_entries` by column name. */
export function toColumnValues(file: FileEntry, now: Date, snapshotId: string | null) {
  const { takenAt, width, height, durationMs, groupId, isCompanion } = file;
  return {
    id: file.id,
    space_id: file.spaceId,
    parent_id: file.parentId ?? ROOT_PARENT_ID,
    size_bytes: file.sizeBytes,
    version: file.version,
    is_folder: file.isFolder,
    name_key: foldCase(file.name),
    sort_key: getNameSortKey(file.name),
    path_key: foldCase(file.path),
    name: file.name,
    path: file.path,
    category: file.category,
    mime_type: file.mimeType,
    content_hash: file.contentHash,
    modified_at: file.modifiedAt,
    modified_by_device: file.modifiedByDevice,
    media: { takenAt, width, height, durationMs, groupId, isCompanion } satisfies Record<
      keyof MediaFields,
      unknown
    >,
    snapshot_id: snapshotId,
    deleted_at: file.deleted ? now : null,
  };
}
