import * as z from 'zod';
import { MAX_BATCH_SIZE } from '../../rules/limits';
import { idInput, noContent, type EndpointTable } from '../endpoint';
import { errorBodySchema } from '../errors';
import { byteCountSchema, pathSchema, publicKeySchema } from '../models/fields';

const sendDestinationSchema = z.object({
  /** Identifies the target node. The source pins this key rather than trust the hub's. */
  publicKey: publicKeySchema,
  spaceId: z.uuid(),
  parentPath: pathSchema,
  permit: z.uuid(),
});
export type SendDestination = z.infer<typeof sendDestinationSchema>;

const sendStatusSchema = z.object({
  /** `waiting`: the target node cannot be reached, and the send goes on when it can. */
  state: z.enum(['running', 'waiting', 'paused', 'failed', 'done']),
  totalBytes: byteCountSchema,
  doneBytes: byteCountSchema,
  mode: z.enum(['direct', 'relay']).nullable(),
  error: errorBodySchema.nullable(),
});
export type SendStatus = z.infer<typeof sendStatusSchema>;

const sendIdsInput = z.object({ sendIds: z.array(z.uuid()).max(MAX_BATCH_SIZE) });

/** A send copies a file or folder from one node to another, without the app taking part. */
export const sendRoutes = {
  /** On the target: lets the node with `sourcePublicKey` write below `parentPath` as the caller. */
  'POST /spaces/:id/permits': {
    input: idInput.extend({ sourcePublicKey: publicKeySchema, parentPath: pathSchema }),
    output: z.object({ permit: z.uuid() }),
  },
  /** On the target, from the source node: creates a folder inside the permitted one. */
  'POST /permits/folders': {
    input: z.object({ permit: z.uuid(), path: pathSchema }),
    output: noContent,
  },
  /** On the source: starts the sends, or resumes those that are paused or have failed. */
  'POST /sends': {
    input: z.object({
      destination: sendDestinationSchema,
      sends: z.array(z.object({ sendId: z.uuid(), fileId: z.uuid() })).max(MAX_BATCH_SIZE),
    }),
    output: noContent,
  },
  /** Results are in request order. A send that the caller did not start is null. */
  'POST /sends/status': {
    input: sendIdsInput,
    output: z.object({ statuses: z.array(sendStatusSchema.nullable()) }),
  },
  'POST /sends/pause': { input: sendIdsInput, output: noContent },
  /** Files that have already arrived stay on the target. */
  'POST /sends/cancel': { input: sendIdsInput, output: noContent },
} satisfies EndpointTable;
