import * as z from 'zod';
import { MAX_BATCH_SIZE } from '../../rules/limits';
import { idInput, type EndpointTable } from '../endpoint';
import { byteCountSchema, timestampSchema } from '../models/fields';
import { fileEntrySchema, fileResultSchema } from '../models/file-entry';

const trashItemSchema = z.object({
  file: fileEntrySchema,
  /** Includes the descendants of a folder. */
  totalBytes: byteCountSchema,
  deletedAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type TrashItem = z.infer<typeof trashItemSchema>;

const fileVersionSchema = fileEntrySchema
  .pick({
    version: true,
    sizeBytes: true,
    contentHash: true,
    modifiedAt: true,
    modifiedByDevice: true,
  })
  .extend({ expiresAt: timestampSchema });
export type FileVersion = z.infer<typeof fileVersionSchema>;

export const historyRoutes = {
  'GET /spaces/:id/trash': {
    input: idInput.extend({ cursor: z.string().max(200).optional() }),
    output: z.object({ items: z.array(trashItemSchema), nextCursor: z.string().nullable() }),
  },
  /** Erases the listed items, or the whole trash when `fileIds` is absent. */
  'DELETE /spaces/:id/trash': {
    input: idInput.extend({
      fileIds: z.array(z.uuid()).max(MAX_BATCH_SIZE).optional(),
      includeVersions: z.boolean().default(false),
    }),
    output: z.object({ freedBytes: byteCountSchema }),
  },
  /** Replaced versions, newest first. */
  'GET /files/:id/versions': {
    input: idInput,
    output: z.object({ versions: z.array(fileVersionSchema) }),
  },
  /** Stores the content of `version` as a new version. */
  'POST /files/:id/versions/restore': {
    input: idInput.extend({ version: z.int().positive() }),
    output: fileResultSchema,
  },
} satisfies EndpointTable;
