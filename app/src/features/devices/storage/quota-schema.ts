import { formatBytes } from '@tuckloft/core/format/format-bytes';
import * as z from 'zod';
import { parseByteSize } from './parse-byte-size';

export interface QuotaBounds {
  usedBytes: number;
  capacityBytes: number;
}

/** Turns a typed size into a quota from `usedBytes` to `capacityBytes`. */
export function createQuotaSchema({ usedBytes, capacityBytes }: QuotaBounds) {
  // The bounds are shown rounded, so a size that looks the same as a bound must be accepted.
  function snapToBounds(byteCount: number): number {
    const clampedBytes = Math.min(Math.max(byteCount, usedBytes), capacityBytes);
    return formatBytes(clampedBytes) === formatBytes(byteCount) ? clampedBytes : byteCount;
  }

  return z
    .string()
    .transform(parseByteSize)
    .pipe(z.number('Enter a size such as 500 GB'))
    .transform(snapToBounds)
    .pipe(
      z
        .number()
        .min(usedBytes, `Enter at least ${formatBytes(usedBytes)}, which is already in use`)
        .max(
          capacityBytes,
          `Enter at most ${formatBytes(capacityBytes)}, which is all the room there is`,
        ),
    );
}
