import * as z from 'zod';
import { idInput, noContent, type EndpointTable } from '../endpoint';
import {
  contentHashSchema,
  fileNameSchema,
  pathSchema,
  queryIntegerSchema,
} from '../models/fields';
import { fileResultSchema } from '../models/file-entry';
import { filePageSchema, fileQuerySchema } from '../models/file-query';
import { syncEventSchema } from '../models/sync-event';

/** Repeating a request with the same `operationId` returns the first result and changes nothing. */
const operationInput = idInput.extend({ operationId: z.uuid().optional() });

export const fileRoutes = {
  'GET /spaces/:id/files': { input: fileQuerySchema.extend(idInput.shape), output: filePageSchema },
  /** Every entry of a space, in id order. Replaying events after the first page's `seq` completes it. */
  'GET /spaces/:id/snapshot': {
    input: idInput.extend({ cursor: z.uuid().optional() }),
    output: filePageSchema.extend({ seq: z.int(), listingId: z.uuid() }),
  },
  'POST /spaces/:id/folders': {
    input: operationInput.extend({ path: pathSchema }),
    output: fileResultSchema,
  },
  'GET /files/:id': { input: idInput, output: fileResultSchema },
  'PATCH /files/:id': {
    input: operationInput.extend({
      name: fileNameSchema.optional(),
      parentPath: pathSchema.optional(),
      spaceId: z.uuid().optional(),
    }),
    output: fileResultSchema,
  },
  'DELETE /files/:id': {
    input: operationInput.extend({ baseVersion: queryIntegerSchema.min(1).optional() }),
    output: noContent,
  },
  'POST /files/:id/copy': {
    input: operationInput.extend({
      name: fileNameSchema.optional(),
      parentPath: pathSchema,
      spaceId: z.uuid().optional(),
    }),
    output: fileResultSchema,
  },
  'POST /files/:id/restore': { input: operationInput, output: fileResultSchema },
  'GET /files/:id/hash': { input: idInput, output: z.object({ contentHash: contentHashSchema }) },
  'GET /sync': {
    input: z.object({
      after: queryIntegerSchema.default(0),
      /** Seconds to hold the request while nothing is new. The hub caps it. */
      wait: queryIntegerSchema.default(0),
      /** The previous response's `nodesVersion`, so that a change between two polls is reported. */
      nodesVersion: z.string().max(100).optional(),
    }),
    output: z.object({
      events: z.array(syncEventSchema),
      /** The value to pass as `after` next. */
      seq: z.int(),
      more: z.boolean(),
      /** `after` is outside the retained log: refetch every space, then continue from `seq`. */
      reset: z.boolean(),
      /** The wait ended because the result of `GET /nodes` changed. */
      nodesChanged: z.boolean(),
      nodesVersion: z.string(),
    }),
  },
} satisfies EndpointTable;
