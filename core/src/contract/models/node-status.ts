import * as z from 'zod';
import { byteCountSchema, timestampSchema } from './fields';
import { categorySchema } from './file-entry';

export const nodeCapabilitiesSchema = z.object({
  remoteApps: z.boolean(),
  /** False where writes cannot be flushed (phones). Such a node is never the only safe copy. */
  durableWrites: z.boolean(),
  /** False without ffmpeg; the uploading app then supplies each video's frame. */
  videoFrames: z.boolean(),
  /** False without rclone. */
  samba: z.boolean(),
});
export type NodeCapabilities = z.infer<typeof nodeCapabilitiesSchema>;

export const spaceUsageSchema = z.object({
  spaceId: z.uuid(),
  fileCount: z.int().nonnegative(),
  bytesByCategory: z.record(categorySchema, byteCountSchema),
  trashBytes: byteCountSchema,
  versionBytes: byteCountSchema,
});
export type SpaceUsage = z.infer<typeof spaceUsageSchema>;

export const mirrorStatusSchema = z.object({
  pendingFileCount: z.int().nonnegative(),
  /** The copy has every file that was stored before this time. */
  lastSyncedAt: timestampSchema.nullable(),
  /** Deletions that are not applied to the mirror until the owner confirms them. */
  heldDeletionCount: z.int().nonnegative(),
  error: z.string().max(500).nullable(),
});
export type MirrorStatus = z.infer<typeof mirrorStatusSchema>;

export const nodeHealthSchema = z.object({
  /** `filesMissing`: a scan failed or found most files gone, and waits for the owner's decision. */
  disk: z.enum(['ok', 'nearlyFull', 'full', 'missing', 'filesMissing']),
  lastScrubAt: timestampSchema.nullable(),
  isScrubbing: z.boolean(),
  /** The share of all bytes that the running scrub has read. */
  scrubPercent: z.int().min(0).max(100).optional(),
  damagedFileCount: z.int().nonnegative(),
  /** Progress of indexing files that other programs added. Null while idle. */
  indexing: z.object({ doneCount: z.int(), totalCount: z.int() }).nullable(),
  mirror: mirrorStatusSchema.nullable(),
});
export type NodeHealth = z.infer<typeof nodeHealthSchema>;

/** What a node reports to the hub on connecting and on each change. */
export const nodeReportSchema = z.object({
  /** `usedBytes` plus the free space of the disk. */
  capacityBytes: byteCountSchema,
  usedBytes: byteCountSchema,
  spaceUsage: z.array(spaceUsageSchema).max(1000),
  userUsage: z.array(z.object({ userId: z.uuid(), usedBytes: byteCountSchema })).max(1000),
  health: nodeHealthSchema,
});
export type NodeReport = z.infer<typeof nodeReportSchema>;
