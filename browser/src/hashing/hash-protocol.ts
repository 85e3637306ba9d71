/** Starts a hasher that is served on `port`. */
export interface HasherRequest {
  port: MessagePort;
  expectedBytes: number;
}

/** Bytes to hash, or null for the digest. */
export type HashRequest = Uint8Array<ArrayBuffer> | null;

/** The buffer of the hashed bytes, for reuse, or the hex digest. */
export type HashResponse = ArrayBuffer | string;
