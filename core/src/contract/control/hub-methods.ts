import * as z from 'zod';
import { emptyInput, noContent, type EndpointTable } from '../endpoint';
import { accessListSchema } from '../models/access-list';
import { displayNameSchema, emailSchema, publicKeySchema, timestampSchema } from '../models/fields';
import { fileEntrySchema } from '../models/file-entry';
import { accessSchema } from '../models/membership';
import { nodeCapabilitiesSchema, nodeReportSchema } from '../models/node-status';
import { spaceKindSchema } from '../models/space';
import { nodePlatformSchema } from '../models/storage-node';
import { fileChangeSchema } from '../models/sync-event';
import { hubSessionMethods } from './session-methods';

/** Path of the WebSocket that each node keeps open to the hub. */
export const CONTROL_SOCKET_PATH = '/control';
export const MAX_PUBLISH_BATCH_SIZE = 1000;
export const MAX_CONTROL_MESSAGE_BYTES = 8_000_000;

/** The text that a node signs with its key to authenticate to the hub at `hubOrigin`. */
export function formatChallenge(hubOrigin: string, nonce: string): string {
  return `tuckloft-node-auth:${hubOrigin}:${nonce}`;
}

/** What a disk says of its previous pairing. The hub adopts it when the same owner claims the node. */
const storageManifestSchema = z.object({
  ownerEmail: emailSchema,
  spaces: z
    .array(z.object({ id: z.uuid(), kind: spaceKindSchema, ownerEmail: emailSchema.nullable() }))
    .max(1000),
  members: z.array(z.object({ email: emailSchema, access: accessSchema })).max(1000),
});
export type StorageManifest = z.infer<typeof storageManifestSchema>;

/** Methods that a node calls on the hub. All but the first two require authentication. */
export const hubMethods = {
  getChallenge: { input: emptyInput, output: z.object({ nonce: z.string() }) },
  authenticateNode: {
    input: z.object({
      publicKey: publicKeySchema,
      /** Origin of the hub's URL as the node was given it, such as `https://hub.example.com`. */
      hubOrigin: z.string().max(300),
      /** Ed25519 signature of `formatChallenge`, in base64url. */
      signature: z.string().max(200),
      name: displayNameSchema,
      platform: nodePlatformSchema,
      agentVersion: z.string().max(40),
      capabilities: nodeCapabilitiesSchema,
      manifest: storageManifestSchema.nullable(),
      report: nodeReportSchema,
    }),
    /** `accessList` is null while the node is unclaimed. */
    output: z.object({ nodeId: z.uuid(), accessList: accessListSchema.nullable() }),
  },
  createPairingCode: {
    input: emptyInput,
    output: z.object({ code: z.string(), expiresAt: timestampSchema }),
  },
  reportStatus: { input: nodeReportSchema, output: noContent },
  /** Renews the members' lease, counted from when the request was sent. Returns any newer list. */
  renewLease: {
    input: z.object({ version: z.int() }),
    output: z.object({ accessList: accessListSchema.nullable() }),
  },
  /**
   * Appends outbox entries that follow `previousChangeId`; entries that the hub already has are
   * skipped. `diverged` means the hub's last change is none of these: the node sends a snapshot.
   * A node calls this, with no changes if need be, after connecting and after each new access list.
   */
  publishChanges: {
    input: z.object({
      previousChangeId: z.uuid().nullable(),
      changes: z.array(fileChangeSchema.extend({ changeId: z.uuid() })).max(MAX_PUBLISH_BATCH_SIZE),
    }),
    output: z.object({ state: z.enum(['applied', 'diverged']) }),
  },
  publishSnapshotPage: {
    input: z.object({
      snapshotId: z.uuid(),
      files: z.array(fileEntrySchema).max(MAX_PUBLISH_BATCH_SIZE),
    }),
    output: noContent,
  },
  /** Drops the entries that the snapshot did not contain, and gives each space a new `listingId`. */
  commitSnapshot: {
    input: z.object({ snapshotId: z.uuid(), lastChangeId: z.uuid() }),
    output: noContent,
  },
  ...hubSessionMethods,
} satisfies EndpointTable;

export type HubMethods = typeof hubMethods;
