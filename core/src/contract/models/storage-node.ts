import * as z from 'zod';
import { byteCountSchema, publicKeySchema, timestampSchema } from './fields';
import { roleSchema } from './membership';
import { nodeCapabilitiesSchema, nodeHealthSchema, spaceUsageSchema } from './node-status';
import { spaceSchema } from './space';

export const nodePlatformSchema = z.enum(['windows', 'macos', 'linux', 'android', 'ios', 'nas']);
export type NodePlatform = z.infer<typeof nodePlatformSchema>;

/** A node as one user sees it. `spaces` and `spaceUsage` hold only what that user may see. */
export const storageNodeSchema = z.object({
  id: z.uuid(),
  ownerId: z.uuid(),
  ownerName: z.string(),
  name: z.string(),
  platform: nodePlatformSchema,
  agentVersion: z.string(),
  status: z.enum(['online', 'offline', 'unclaimed']),
  lastSeenAt: timestampSchema,
  capacityBytes: byteCountSchema,
  usedBytes: byteCountSchema,
  quotaBytes: byteCountSchema.nullable(),
  pairingCode: z.string().nullable(),
  pairingExpiresAt: timestampSchema.nullable(),
  publicKey: publicKeySchema,
  role: roleSchema,
  capabilities: nodeCapabilitiesSchema,
  health: nodeHealthSchema,
  isSharedSpaceEnabled: z.boolean(),
  /** True once another node has taken over this node's spaces. */
  isReadOnly: z.boolean(),
  /** The node that keeps this node's second copy. */
  mirrorNodeId: z.uuid().nullable(),
  spaces: z.array(spaceSchema),
  spaceUsage: z.array(spaceUsageSchema),
});
export type StorageNode = z.infer<typeof storageNodeSchema>;
