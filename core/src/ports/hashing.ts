export interface Sha256Hasher {
  /** Await the result before the next call, and before changing `bytes`. */
  update(bytes: Uint8Array): Promise<void> | void;
  /** Like `update`, but takes `bytes` over, which spares a hasher on another thread its copy. */
  consumeBytes?(bytes: Uint8Array): Promise<void>;
  /** Ends the hasher. */
  digestHex(): Promise<string> | string;
}

/**
 * Creates a streaming hasher backed by the platform's native or WebAssembly SHA-256. A large
 * `expectedBytes` lets a platform move the work to another thread.
 */
export type CreateHasher = (expectedBytes?: number) => Promise<Sha256Hasher>;
