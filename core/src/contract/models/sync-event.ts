import * as z from 'zod';
import { timestampSchema } from './fields';
import { fileEntrySchema } from './file-entry';

/**
 * One change to one entry; `payload.file` is the entry after it. Deleting, restoring or copying a
 * folder gives one change per descendant. Moving a folder within its space gives a single change,
 * and each replica recomputes the descendants' paths through `parentId`.
 */
export const fileChangeSchema = z.object({
  spaceId: z.uuid(),
  fileId: z.uuid(),
  op: z.enum(['create', 'update', 'copy', 'move', 'delete']),
  payload: z.object({ file: fileEntrySchema, previousPath: z.string().optional() }),
  at: timestampSchema,
});
export type FileChange = z.infer<typeof fileChangeSchema>;

export const syncEventSchema = fileChangeSchema.extend({ seq: z.int().positive() });
export type SyncEvent = z.infer<typeof syncEventSchema>;
