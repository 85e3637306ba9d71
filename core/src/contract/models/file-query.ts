import * as z from 'zod';
import { MAX_NAME_BYTES, MAX_PAGE_SIZE } from '../../rules/limits';
import { ROOT_PATH } from '../../rules/paths';
import { pathSchema, queryBooleanSchema, queryIntegerSchema, storableTextSchema } from './fields';
import { categorySchema, fileEntrySchema } from './file-entry';

const sortFieldSchema = z.enum(['name', 'modifiedAt', 'sizeBytes']);
export type SortField = z.infer<typeof sortFieldSchema>;

/** Lists the children of `path`. With `category`, `search` or `recursive`, lists its descendants. */
export const fileQuerySchema = z.object({
  path: pathSchema.default(ROOT_PATH),
  category: categorySchema.optional(),
  /** Case-insensitive substring of the name. */
  search: storableTextSchema.max(MAX_NAME_BYTES).optional(),
  recursive: queryBooleanSchema.default(false),
  sort: sortFieldSchema.default('name'),
  order: z.enum(['asc', 'desc']).default('asc'),
  limit: queryIntegerSchema.min(1).max(MAX_PAGE_SIZE).default(200),
  cursor: z.string().max(8192).optional(),
});
export type FileQuery = z.output<typeof fileQuerySchema>;
export type FileQueryInput = z.input<typeof fileQuerySchema>;

export const filePageSchema = z.object({
  files: z.array(fileEntrySchema),
  nextCursor: z.string().nullable(),
});
export type FilePage = z.infer<typeof filePageSchema>;
