import { timestampSchema } from '@tuckloft/core/contract/models/fields';
import * as z from 'zod';
import { storedFileSchema } from '../catalog/stored-file';

const recordBaseSchema = z.object({ at: timestampSchema, file: storedFileSchema });

/** One line of a space's journal. Applying all lines in order gives that space's part of the index. */
export const journalRecordSchema = z.discriminatedUnion('type', [
  /** `file` is the entry after the change. */
  recordBaseSchema.extend({ type: z.enum(['create', 'copy', 'update', 'restore']) }),
  recordBaseSchema.extend({ type: z.literal('move'), previousPath: z.string() }),
  /**
   * Each removes `file` and its descendants. A user causes `trash` and `remove`, so backups do not
   * send that content again; `lose` follows the disk, and they do.
   */
  recordBaseSchema.extend({ type: z.enum(['trash', 'remove', 'lose']) }),
  recordBaseSchema.extend({ type: z.enum(['keepVersion', 'eraseVersion', 'eraseTrash']) }),
  /** `file` is the answer to give when the operation is repeated. */
  recordBaseSchema.extend({ type: z.literal('operation'), operationKey: z.string() }),
]);
export type JournalRecord = z.infer<typeof journalRecordSchema>;
