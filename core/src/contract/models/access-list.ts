import * as z from 'zod';
import { byteCountSchema, publicKeySchema } from './fields';
import { roleSchema } from './membership';
import { spaceKindSchema } from './space';

const peerNodeSchema = z.object({ nodeId: z.uuid(), name: z.string(), publicKey: publicKeySchema });
export type PeerNode = z.infer<typeof peerNodeSchema>;

/** Everything that a claimed node needs from the hub to authorize requests by itself. */
export const accessListSchema = z.object({
  /** New on every claim. Versions are comparable only within one pairing. */
  pairingId: z.uuid(),
  /** Increases with every change. A node ignores a list older than the one that it saved. */
  version: z.int().nonnegative(),
  nodeId: z.uuid(),
  nodeName: z.string(),
  quotaBytes: byteCountSchema.nullable(),
  isSharedSpaceEnabled: z.boolean(),
  isReadOnly: z.boolean(),
  /** The owner, and every member whose grant is active. */
  users: z.array(
    z.object({
      userId: z.uuid(),
      email: z.string(),
      role: roleSchema,
      quotaBytes: byteCountSchema.nullable(),
      devices: z.array(z.object({ publicKey: publicKeySchema, name: z.string() })),
    }),
  ),
  /** Every space of the node, including the private spaces of revoked members. */
  spaces: z.array(
    z.object({
      id: z.uuid(),
      kind: spaceKindSchema,
      ownerUserId: z.uuid().nullable(),
      ownerEmail: z.string().nullable(),
    }),
  ),
  /** Private spaces whose notice period has ended. The owner erases them over the link. */
  erasableSpaceIds: z.array(z.uuid()),
  /** The node that keeps this node's second copy. */
  mirrorTarget: peerNodeSchema.nullable(),
  /** The nodes whose second copy this node keeps. */
  mirrorSources: z.array(peerNodeSchema),
});
export type AccessList = z.infer<typeof accessListSchema>;
