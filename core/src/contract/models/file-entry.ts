import * as z from 'zod';
import { MAX_NAME_BYTES, MAX_PATH_BYTES } from '../../rules/limits';
import { byteCountSchema, contentHashSchema, timestampSchema } from './fields';

export const categorySchema = z.enum(['image', 'video', 'music', 'document', 'other']);
export type Category = z.infer<typeof categorySchema>;

/** Local time as taken, `2027-01-07T22:00:00`, followed by `Z` or an offset when that is known. */
export const takenAtSchema = z.iso.datetime({ local: true, offset: true });

export const mediaFieldsSchema = z.object({
  takenAt: takenAtSchema.optional(),
  /** Upright size in pixels. */
  width: z.int().positive().optional(),
  height: z.int().positive().optional(),
  durationMs: z.int().nonnegative().optional(),
  /** Shared by the parts of one gallery item, such as a Live Photo's picture and clip. */
  groupId: z.uuid().optional(),
  /** True for every part of a group except the one that the Timeline shows. */
  isCompanion: z.boolean().optional(),
});
export type MediaFields = z.infer<typeof mediaFieldsSchema>;

export const fileEntrySchema = z.object({
  id: z.uuid(),
  spaceId: z.uuid(),
  /** Null at the root of the space. */
  parentId: z.uuid().nullable(),
  /** Full path inside the space, including `name`. */
  path: z.string().max(MAX_PATH_BYTES),
  name: z.string().max(MAX_NAME_BYTES),
  isFolder: z.boolean(),
  sizeBytes: byteCountSchema,
  mimeType: z.string().max(255),
  category: categorySchema,
  /** Empty for folders. */
  contentHash: z.union([contentHashSchema, z.literal('')]),
  /** Starts at 1 and increases only when the content changes. */
  version: z.int().positive(),
  modifiedAt: timestampSchema,
  modifiedByDevice: z.string().max(255),
  deleted: z.boolean(),
  ...mediaFieldsSchema.shape,
});
export type FileEntry = z.infer<typeof fileEntrySchema>;

export const fileResultSchema = z.object({ file: fileEntrySchema });
