import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import { createSHA256, type IHasher } from 'hash-wasm';

/**
 * Streaming SHA-256 in WebAssembly. The hashers take turns on one instance, because a browser
 * refuses more than about a hundred and frees them only when it collects garbage.
 */
export function createWasmHashing(): CreateHasher {
  let instancePromise: Promise<IHasher> | undefined;
  return async () => {
    const instance = await (instancePromise ??= createSHA256());
    let state = instance.init().save();
    return {
      update(bytes) {
        state = instance.load(state).update(bytes).save();
      },
      digestHex: () => instance.load(state).digest('hex'),
    };
  };
}
