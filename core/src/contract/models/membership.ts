import * as z from 'zod';
import { byteCountSchema, timestampSchema } from './fields';

export const accessSchema = z.enum(['read', 'readwrite']);
export type Access = z.infer<typeof accessSchema>;

/** A user's relation to a node. */
export const roleSchema = z.enum(['owner', 'readwrite', 'read']);
export type Role = z.infer<typeof roleSchema>;

export const grantSchema = z.object({
  id: z.uuid(),
  nodeId: z.uuid(),
  userId: z.uuid(),
  access: accessSchema,
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
  email: z.string(),
  displayName: z.string(),
  /** The member's storage cap on this node. */
  quotaBytes: byteCountSchema.nullable(),
  usedBytes: byteCountSchema,
  lastBackupAt: timestampSchema.nullable(),
  /** When the owner may erase a revoked member's private space. Null until the member is emailed. */
  erasableAt: timestampSchema.nullable(),
  /** The member's private space, named to the owner only once `erasableAt` has passed. */
  erasableSpaceId: z.uuid().nullable(),
});
export type Grant = z.infer<typeof grantSchema>;

export const inviteSchema = z.object({
  code: z.string(),
  nodeId: z.uuid(),
  access: accessSchema,
  expiresAt: timestampSchema,
  usedBy: z.uuid().nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;
