export interface Sha256Hasher {
  /** Await the result before the next call, and before changing `bytes`. */
  update(bytes: Uint8Array): Promise<void> | void;
  /**
   * Like `update`, for a hasher that would have to copy `bytes`. `read` fills the start of the
   * hasher's own buffer and resolves to the byte count, which this call passes on.
   */
  updateFromReader?(read: (buffer: Uint8Array) => Promise<number>): Promise<number>;
  /** Ends the hasher. */
  digestHex(): Promise<string> | string;
}

/**
 * Creates a streaming hasher backed by the platform's native or WebAssembly SHA-256. A large
 * `expectedBytes` lets a platform move the work to another thread.
 */
export type CreateHasher = (expectedBytes?: number) => Promise<Sha256Hasher>;
