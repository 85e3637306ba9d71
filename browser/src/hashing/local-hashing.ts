import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import { createWasmHashing } from './wasm-hasher';
import { createWebCryptoHasher } from './web-crypto-hasher';

const MAX_BUFFERED_BYTES = 16 * 1024 * 1024;

/** Hashes on the calling thread. Content of unknown or large size is never held in memory. */
export function createLocalHashing(): CreateHasher {
  const createWasmHasher = createWasmHashing();
  return async (expectedBytes = Infinity) =>
    expectedBytes <= MAX_BUFFERED_BYTES ? createWebCryptoHasher(expectedBytes) : createWasmHasher();
}
