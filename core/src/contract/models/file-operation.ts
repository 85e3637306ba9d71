import * as z from 'zod';
import { fileNameSchema, pathSchema } from './fields';

/** A change that carries no content. It reaches the node through the hub or over the link. */
export const fileOperationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createFolder'), spaceId: z.uuid(), path: pathSchema }),
  z.object({
    type: z.literal('move'),
    fileId: z.uuid(),
    name: fileNameSchema.optional(),
    parentPath: pathSchema.optional(),
    /** Another space on the same node. */
    spaceId: z.uuid().optional(),
  }),
  z.object({
    type: z.literal('copy'),
    fileId: z.uuid(),
    name: fileNameSchema.optional(),
    parentPath: pathSchema,
    spaceId: z.uuid().optional(),
  }),
  z.object({
    type: z.literal('delete'),
    fileId: z.uuid(),
    /** The version that the user saw. A newer one is kept, because an edit beats a delete. */
    baseVersion: z.int().positive().optional(),
  }),
  z.object({ type: z.literal('restore'), fileId: z.uuid() }),
]);
export type FileOperation = z.infer<typeof fileOperationSchema>;
