import * as z from 'zod';
import { emptyInput, noContent, type EndpointTable } from '../endpoint';
import { fileEntrySchema } from '../models/file-entry';

export const scrubRoutes = {
  /** For the owner. Starts a scrub at full speed, and returns without waiting for it. */
  'POST /storage/scrub': { input: emptyInput, output: noContent },
  /** `otherCount` counts the damaged files that the caller may not see, or that pass the limit. */
  'GET /storage/damaged-files': {
    input: emptyInput,
    output: z.object({ files: z.array(fileEntrySchema), otherCount: z.int().nonnegative() }),
  },
} satisfies EndpointTable;
