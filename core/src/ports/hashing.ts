export interface Sha256Hasher {
  /** Await the result before the next call, and before changing `bytes`. */
  update(bytes: Uint8Array): Promise<void> | void;
  /** Like `update`, but takes `bytes` over, which spares a hasher on another thread its copy. */
  consumeBytes?(bytes: Uint8Array): Promise<void>;
  /**
   * Present where the hasher can read an open file itself. Resolves to the count of bytes that it
   * took in, which is short at the end of the file and where a read fails.
   */
  hashFileRange?(descriptor: number, offset: number, length: number): Promise<number>;
  /** Ends the hasher. */
  digestHex(): Promise<string> | string;
}

/**
 * Creates a streaming hasher backed by the platform's native or WebAssembly SHA-256. A large
 * `expectedBytes` lets a platform move the work to another thread.
 */
export type CreateHasher = (expectedBytes?: number) => Promise<Sha256Hasher>;
