import { HOUR_MS } from '@tuckloft/core/rules/durations';

const MIN_SCAN_DELAY_MS = 300;
export const MAX_SCAN_DELAY_MS = 3_000;
const MAX_BUSY_SCAN_DELAY_MS = 30_000;
const BUSY_INTERVAL_MS = 1_000;
const FULL_SCAN_INTERVAL_MS = HOUR_MS;
export const MIN_UNWATCHED_INTERVAL_MS = 30_000;

/** The node's own writes raise events too, so a large busy folder is listed less often. */
export function getPartialScanDelayMs(
  walkDurationMs: number,
  msSinceCommit: number,
  isUploading: boolean,
): number {
  const minDelayMs = isUploading ? MAX_SCAN_DELAY_MS : MIN_SCAN_DELAY_MS;
  const maxDelayMs = msSinceCommit < BUSY_INTERVAL_MS ? MAX_BUSY_SCAN_DELAY_MS : MAX_SCAN_DELAY_MS;
  return Math.min(maxDelayMs, Math.max(minDelayMs, walkDurationMs * 20));
}

export function getFullScanIntervalMs(
  walkDurationMs: number,
  hasUnwatchedFolders: boolean,
): number {
  if (!hasUnwatchedFolders) return FULL_SCAN_INTERVAL_MS;
  // A pause of 200 times `walkDurationMs` keeps the scan under 1% of a core.
  return Math.min(FULL_SCAN_INTERVAL_MS, Math.max(MIN_UNWATCHED_INTERVAL_MS, walkDurationMs * 200));
}
