import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import { createSHA256 } from 'hash-wasm';

/** WebCrypto can only hash a whole buffer, so streams go through WebAssembly. */
export const createBrowserHasher: CreateHasher = async () => {
  const hash = await createSHA256();
  return { update: (bytes) => void hash.update(bytes), digestHex: () => hash.digest('hex') };
};
