/** The first request that names a `hashId` starts that hash. `digest` ends it. */
export type HashRequest =
  { type: 'update'; hashId: number; bytes: Uint8Array } | { type: 'digest'; hashId: number };

/** One for each request, in order: the hex digest, or an empty string for an `update`. */
export type HashResponse = string;
