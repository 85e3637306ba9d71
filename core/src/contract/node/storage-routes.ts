import * as z from 'zod';
import { idInput, noContent, type EndpointTable } from '../endpoint';

/** Decisions about the disk that only the owner makes. The hub cannot ask for them. */
export const storageRoutes = {
  /**
   * Answers the health state `filesMissing`. `rescan` looks again; `forget` also removes what is
   * still missing from the listings. It returns when the scan has finished.
   */
  'POST /storage/missing-files': {
    input: z.object({ decision: z.enum(['rescan', 'forget']) }),
    output: z.object({ areFilesMissing: z.boolean() }),
  },
  /** Erases the files, trash and versions of a space in the access list's `erasableSpaceIds`. */
  'DELETE /spaces/:id': { input: idInput, output: noContent },
} satisfies EndpointTable;
