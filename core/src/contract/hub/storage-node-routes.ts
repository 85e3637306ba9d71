import * as z from 'zod';
import { emptyInput, idInput, noContent, type EndpointTable } from '../endpoint';
import { byteCountSchema, displayNameSchema, shortCodeSchema } from '../models/fields';
import { storageNodeSchema } from '../models/storage-node';

export const nodeResultSchema = z.object({ node: storageNodeSchema });

export const storageNodeRoutes = {
  'GET /nodes': {
    input: emptyInput,
    output: z.object({
      nodes: z.array(storageNodeSchema),
      /** Nodes on which the caller's grant is revoked, so that an app can say "Access removed". */
      revokedNodeIds: z.array(z.uuid()),
    }),
  },
  'POST /nodes/claim': { input: z.object({ code: shortCodeSchema }), output: nodeResultSchema },
  'PATCH /nodes/:id': {
    input: idInput.extend({
      name: displayNameSchema.optional(),
      quotaBytes: byteCountSchema.nullable().optional(),
      isSharedSpaceEnabled: z.boolean().optional(),
      mirrorNodeId: z.uuid().nullable().optional(),
    }),
    output: nodeResultSchema,
  },
  'DELETE /nodes/:id': { input: idInput, output: noContent },
  /** Moves the spaces and grants of node `id` to its mirror, and returns the mirror. */
  'POST /nodes/:id/promote-mirror': { input: idInput, output: nodeResultSchema },
  /** Records that the caller completed a backup to node `id`. */
  'POST /nodes/:id/backups': { input: idInput, output: noContent },
} satisfies EndpointTable;
