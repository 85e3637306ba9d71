import * as z from 'zod';
import { openSavedValue, type SavedValue } from '../database/saved-value';
import type { SqlDatabase } from '../ports/sql-database';

const draftSchema = z.object({
  /** The version on which editing began. Saving against it applies the conflict rule. */
  baseVersion: z.int(),
  /** With the file's byte-order mark and line endings. */
  fileText: z.string(),
  /** The last save, until the file shows its content. */
  pendingSave: z.object({ transferIds: z.array(z.string()), contentHash: z.string() }).nullable(),
});
export type Draft = z.infer<typeof draftSchema>;
export type PendingSave = NonNullable<Draft['pendingSave']>;

/** The unsaved edit of one file. Null when there is none. */
export function openSavedDraft(
  database: SqlDatabase,
  fileId: string,
): Promise<SavedValue<Draft | null>> {
  return openSavedValue(database, `draft:${fileId}`, draftSchema.nullable());
}
