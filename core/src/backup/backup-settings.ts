import * as z from 'zod';
import { timestampSchema } from '../contract/models/fields';

export const backupSettingsSchema = z.object({
  enabled: z.boolean().default(false),
  /** The target. Its node is looked up on each pass, because another node can adopt a space. */
  spaceId: z.uuid().nullable().default(null),
  wifiOnly: z.boolean().default(true),
  includeVideos: z.boolean().default(true),
  /** Null backs up the whole gallery. */
  albumIds: z.array(z.string()).nullable().default(null),
  directories: z.array(z.object({ id: z.uuid(), uri: z.string(), name: z.string() })).default([]),
  /** End of the last pass that left nothing pending. */
  lastRunAt: timestampSchema.nullable().default(null),
});
export type BackupSettings = z.infer<typeof backupSettingsSchema>;

export const DEFAULT_BACKUP_SETTINGS = backupSettingsSchema.parse({});
