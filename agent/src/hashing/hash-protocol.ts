/** The first request that names a `hashId` starts that hash. `digest` ends it. */
export type HashRequest = { hashId: number } & (
  | { type: 'hashBuffers'; buffers: Uint8Array[] }
  | { type: 'hashFileRange'; descriptor: number; offset: number; length: number }
  | { type: 'digest' }
);

export interface HashResults {
  hashBuffers: null;
  /** The byte count, which is short at the end of the file and after a read error. */
  hashFileRange: number;
  /** In hex. */
  digest: string;
}

/** One for each request, in order. */
export type HashResponse = HashResults[keyof HashResults];
