import type { Sha256Hasher } from '@tuckloft/core/ports/hashing';
import { concat, toString } from 'uint8arrays';

/** WebCrypto is several times faster than WebAssembly, but takes the content only as a whole. */
export function createWebCryptoHasher(expectedBytes: number): Sha256Hasher {
  let content = new Uint8Array(expectedBytes);
  let byteCount = 0;
  return {
    update(bytes) {
      if (byteCount + bytes.byteLength <= content.byteLength) content.set(bytes, byteCount);
      else content = concat([content.subarray(0, byteCount), bytes]);
      byteCount += bytes.byteLength;
    },
    async digestHex() {
      const digest = await crypto.subtle.digest('SHA-256', content.subarray(0, byteCount));
      return toString(new Uint8Array(digest), 'base16');
    },
  };
}
