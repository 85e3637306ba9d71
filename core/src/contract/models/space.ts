import * as z from 'zod';
import { accessSchema } from './membership';

export const spaceKindSchema = z.enum(['private', 'shared']);
export type SpaceKind = z.infer<typeof spaceKindSchema>;

export const spaceSchema = z.object({
  id: z.uuid(),
  nodeId: z.uuid(),
  kind: spaceKindSchema,
  ownerUserId: z.uuid().nullable(),
  rootPath: z.string(),
  /** What the caller may do in this space. */
  access: accessSchema,
  /** Changes when the node has republished its whole listing; replicas then refetch the space. */
  listingId: z.uuid(),
});
export type Space = z.infer<typeof spaceSchema>;
