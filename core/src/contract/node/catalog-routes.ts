import * as z from 'zod';
import { MAX_BATCH_SIZE, SMALL_FILE_BYTES } from '../../rules/limits';
import { idInput, type EndpointTable } from '../endpoint';
import { fileFailureSchema } from '../errors';
import { byteCountSchema, contentHashSchema, pathSchema } from '../models/fields';
import { fileEntrySchema, fileResultSchema } from '../models/file-entry';
import { fileOperationSchema } from '../models/file-operation';
import { filePageSchema, fileQuerySchema } from '../models/file-query';

const hashLookupSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('present'), fileId: z.uuid() }),
  /** A user deleted this content from the space, so a backup must not send it again. */
  z.object({ state: z.literal('deleted') }),
  z.object({ state: z.literal('missing') }),
]);
export type HashLookup = z.infer<typeof hashLookupSchema>;

/** Largest file count of one `POST /spaces/:id/contents`. */
export const MAX_SMALL_DOWNLOAD_COUNT = 32;

const contentOutcomeSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('sent'), sizeBytes: byteCountSchema.max(SMALL_FILE_BYTES) }),
  fileFailureSchema,
]);
export type ContentOutcome = z.infer<typeof contentOutcomeSchema>;

export const catalogRoutes = {
  'GET /spaces/:id/files': { input: fileQuerySchema.extend(idInput.shape), output: filePageSchema },
  /** Every descendant of `path`, each after its parent. */
  'GET /spaces/:id/tree': {
    input: fileQuerySchema.pick({ path: true, cursor: true }).extend(idInput.shape),
    output: filePageSchema,
  },
  'GET /spaces/:id/entry': {
    input: idInput.extend({ path: pathSchema }),
    output: z.object({ file: fileEntrySchema.nullable() }),
  },
  /** Repeating an `operationId` returns the first result and changes nothing. */
  'POST /operations': {
    input: z.object({ operationId: z.uuid(), operation: fileOperationSchema }),
    output: fileResultSchema,
  },
  /** The response body is the requested range. `file` describes the version that is being read. */
  'GET /files/:id/content': {
    input: idInput.extend({
      offset: byteCountSchema.default(0),
      length: byteCountSchema.optional(),
      version: z.int().positive().optional(),
    }),
    output: fileResultSchema,
  },
  /**
   * Reads whole small files. Results are in request order, and the response body is the content of
   * those that are `sent`, one after another.
   */
  'POST /spaces/:id/contents': {
    input: idInput.extend({
      files: z
        .array(fileEntrySchema.pick({ id: true, version: true }))
        .min(1)
        .max(MAX_SMALL_DOWNLOAD_COUNT),
    }),
    output: z.object({ results: z.array(contentOutcomeSchema).max(MAX_SMALL_DOWNLOAD_COUNT) }),
  },
  /** Hashes the bytes that are on the disk now. */
  'GET /files/:id/hash': { input: idInput, output: z.object({ contentHash: contentHashSchema }) },
  /** Results are in request order. */
  'POST /spaces/:id/hashes': {
    input: idInput.extend({
      contentHashes: z.array(contentHashSchema).max(MAX_BATCH_SIZE),
      /** `stat` compares size and time on the disk; `read` hashes every byte again. */
      check: z.enum(['stat', 'read']),
    }),
    output: z.object({
      results: z.array(hashLookupSchema),
      /** False when the node cannot flush its writes, so its copy must not become the only one. */
      isDurable: z.boolean(),
    }),
  },
} satisfies EndpointTable;
