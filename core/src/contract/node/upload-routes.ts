import * as z from 'zod';
import { MAX_BATCH_SIZE, SMALL_FILE_BYTES } from '../../rules/limits';
import { idInput, noContent, type EndpointTable } from '../endpoint';
import { fileFailureSchema } from '../errors';
import { byteCountSchema, contentHashSchema, pathSchema, timestampSchema } from '../models/fields';
import { fileEntrySchema, mediaFieldsSchema, takenAtSchema } from '../models/file-entry';

const uploadRequestSchema = z.object({
  /** Chosen by the sender and kept across restarts. A changed source gets a new id. */
  uploadId: z.uuid(),
  /** Missing parent folders are created. A taken name keeps both, unless the bytes are equal. */
  path: pathSchema,
  sizeBytes: byteCountSchema,
  modifiedAt: timestampSchema,
  mimeType: z
    .string()
    .max(255)
    .regex(/^[\w.+-]+\/[\w.+-]+$/)
    .optional(),
  /** When known, lets the node answer `stored` without receiving the content. */
  contentHash: contentHashSchema.optional(),
  /** Where equal content counts as already stored. Backups use `space`. */
  dedupeScope: z.enum(['path', 'space']).default('path'),
  /** Makes the upload a new version of this file. An outdated `version` applies the conflict rule. */
  base: z.object({ fileId: z.uuid(), version: z.int().positive() }).optional(),
  gallery: mediaFieldsSchema
    .pick({ groupId: true, isCompanion: true })
    .extend({ galleryDate: takenAtSchema.optional() })
    .optional(),
});
export type UploadRequest = z.output<typeof uploadRequestSchema>;
export type UploadRequestInput = z.input<typeof uploadRequestSchema>;

const storedSchema = z.object({ state: z.literal('stored'), file: fileEntrySchema });

const uploadAdmissionSchema = z.discriminatedUnion('state', [
  /** Quota is reserved. `offset` is the count of bytes confirmed so far. */
  z.object({ state: z.literal('ready'), offset: byteCountSchema }),
  /** A file of this name and size exists: ask again with `contentHash`. */
  z.object({ state: z.literal('hashRequired') }),
  storedSchema,
  fileFailureSchema,
]);
export type UploadAdmission = z.infer<typeof uploadAdmissionSchema>;

/** One JSON line of the response body of `PUT /uploads/:id`. */
export const uploadProgressSchema = z.discriminatedUnion('state', [
  /** Every byte before `offset` is flushed to the node's disk. */
  z.object({ state: z.literal('confirmed'), offset: byteCountSchema }),
  storedSchema,
  fileFailureSchema,
]);
export type UploadProgress = z.infer<typeof uploadProgressSchema>;

/** One JSON line of the response body of `PUT /uploads`. */
export const uploadOutcomeSchema = z.discriminatedUnion('state', [storedSchema, fileFailureSchema]);
export type UploadOutcome = z.infer<typeof uploadOutcomeSchema>;

/** Length of the trailer after the last content byte: the file's SHA-256 as ASCII hex. */
export const UPLOAD_TRAILER_BYTES = 64;

/** Largest file count of one `PUT /uploads`. */
export const MAX_SMALL_UPLOAD_COUNT = 32;

const smallUploadSchema = z.object({
  uploadId: z.uuid(),
  sizeBytes: byteCountSchema.max(SMALL_FILE_BYTES),
  contentHash: contentHashSchema,
});

export const uploadRoutes = {
  /** Starts or resumes a batch of uploads. Results are in request order. */
  'POST /spaces/:id/uploads': {
    input: idInput.extend({
      uploads: z.array(uploadRequestSchema).min(1).max(MAX_BATCH_SIZE),
      /** Required when the caller is another node. */
      permit: z.string().max(4096).optional(),
    }),
    output: z.object({ results: z.array(uploadAdmissionSchema) }),
  },
  /**
   * The request body is the content from `offset`, then the trailer. It may end early on a chunk
   * boundary. The response body streams `UploadProgress` while the request is still being sent.
   */
  'PUT /uploads/:id': { input: idInput.extend({ offset: byteCountSchema }), output: noContent },
  /**
   * Sends whole small files. The request body is their contents, one after another. The response
   * body has one `UploadOutcome` for each, in request order.
   */
  'PUT /uploads': {
    input: z.object({ uploads: z.array(smallUploadSchema).min(1).max(MAX_SMALL_UPLOAD_COUNT) }),
    output: noContent,
  },
  /** Discards the staged bytes and releases the reserved quota. */
  'POST /uploads/cancel': {
    input: z.object({ uploadIds: z.array(z.uuid()).max(MAX_BATCH_SIZE) }),
    output: noContent,
  },
} satisfies EndpointTable;
