import type { Uint8ArrayList } from 'uint8arraylist';

/** Copies `parts` to the start of `buffer`, and returns that range. */
export function joinParts(parts: Uint8ArrayList, buffer: Uint8Array): Uint8Array {
  let byteCount = 0;
  for (const part of parts) {
    buffer.set(part, byteCount);
    byteCount += part.byteLength;
  }
  return buffer.subarray(0, byteCount);
}
