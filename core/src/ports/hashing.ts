export interface Sha256Hasher {
  update(bytes: Uint8Array): void;
  /** Ends the hasher. */
  digestHex(): string;
}

/** Creates a streaming hasher backed by the platform's native or WebAssembly SHA-256. */
export type CreateHasher = () => Promise<Sha256Hasher>;
