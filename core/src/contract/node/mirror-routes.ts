import * as z from 'zod';
import { MAX_BATCH_SIZE } from '../../rules/limits';
import { emptyInput, idInput, noContent, type EndpointTable } from '../endpoint';
import { errorBodySchema } from '../errors';
import { byteCountSchema, contentHashSchema } from '../models/fields';
import { fileEntrySchema } from '../models/file-entry';
import { mirrorStatusSchema } from '../models/node-status';
import { spaceKindSchema } from '../models/space';

/** An entry with the fields that a promoted mirror needs to take over from its source. */
export const mirroredFileSchema = fileEntrySchema.extend({
  userId: z.string().max(64),
  galleryDate: z.string().max(64).nullable(),
});
export type MirroredFile = z.infer<typeof mirroredFileSchema>;

/** The current state of one entry. `file` is null when the source no longer lists it. */
export const mirrorChangeSchema = z.object({ id: z.uuid(), file: mirroredFileSchema.nullable() });
export type MirrorChange = z.infer<typeof mirrorChangeSchema>;

const mirroredSpaceSchema = z.object({
  id: z.uuid(),
  kind: spaceKindSchema,
  ownerEmail: z.string().max(254).nullable(),
  isErased: z.boolean(),
});
export type MirroredSpace = z.infer<typeof mirroredSpaceSchema>;

export const copyProgressSchema = mirrorStatusSchema
  .pick({ pendingFileCount: true, heldDeletionCount: true })
  // A code only, because a message may contain a private file name.
  .extend({ errorCode: errorBodySchema.shape.code.nullable() });
export type CopyProgress = z.infer<typeof copyProgressSchema>;

const storedCopySchema = z.object({
  sourceNodeId: z.uuid(),
  sourceName: z.string(),
  sizeBytes: byteCountSchema,
  /** False once the source no longer sends to this node. */
  isActive: z.boolean(),
});
export type StoredCopy = z.infer<typeof storedCopySchema>;

/** Answered by the source of a second copy. */
export const mirrorSourceRoutes = {
  /** For the mirror. Returns the hashes that the space lacks although no user deleted them. */
  'POST /mirror/lost-hashes': {
    input: z.object({
      spaceId: z.uuid(),
      contentHashes: z.array(contentHashSchema).max(MAX_BATCH_SIZE),
    }),
    output: z.object({ lostHashes: z.array(contentHashSchema) }),
  },
  /** For the owner. `delete` applies the held deletions; `restore` fetches those files back. */
  'POST /mirror/held-deletions': {
    input: z.object({ decision: z.enum(['delete', 'restore']) }),
    output: noContent,
  },
} satisfies EndpointTable;

/** Answered by the node that keeps a second copy. */
export const copyRoutes = {
  /**
   * For the source. The request body is `MirrorChange` lines: those since `previousSyncId`, or every
   * entry when that is null. The response body is `CopyProgress` lines, and ends with the sync.
   */
  'POST /copies/sync': {
    input: z.object({
      syncId: z.uuid(),
      previousSyncId: z.uuid().nullable(),
      spaces: z.array(mirroredSpaceSchema).max(1000),
      areDeletionsConfirmed: z.boolean(),
    }),
    output: noContent,
  },
  /** For the source. The response body is one `MirroredFile` line per held deletion. */
  'GET /copies/held-files': { input: emptyInput, output: noContent },
  /** For the owner. It names no space or file. */
  'GET /copies': { input: emptyInput, output: z.object({ copies: z.array(storedCopySchema) }) },
  /** For the owner. Erases the inactive copy of node `id`. */
  'DELETE /copies/:id': { input: idInput, output: noContent },
} satisfies EndpointTable;

export const mirrorRoutes = {
  ...mirrorSourceRoutes,
  ...copyRoutes,
  /** Between a source and its mirror, in both directions. The response body starts at `offset`. */
  'GET /mirror/content': {
    input: z.object({ spaceId: z.uuid(), contentHash: contentHashSchema, offset: byteCountSchema }),
    output: noContent,
  },
} satisfies EndpointTable;
