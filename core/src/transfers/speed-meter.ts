import type { Clock } from '../ports/clock';

const WINDOW_MS = 3_000;
const BUCKET_MS = 250;

export interface SpeedMeter {
  addBytes(byteCount: number): void;
  /** The average over the last few seconds. */
  getBytesPerSecond(): number;
}

export function createSpeedMeter(clock: Clock): SpeedMeter {
  let buckets: { startedAtMs: number; byteCount: number }[] = [];
  const listRecentBuckets = (nowMs: number) =>
    buckets.filter(({ startedAtMs }) => nowMs - startedAtMs < WINDOW_MS);

  return {
    addBytes(byteCount) {
      const nowMs = clock.now();
      const lastBucket = buckets.at(-1);
      if (lastBucket && nowMs - lastBucket.startedAtMs < BUCKET_MS)
        lastBucket.byteCount += byteCount;
      else buckets = [...listRecentBuckets(nowMs), { startedAtMs: nowMs, byteCount }];
    },
    getBytesPerSecond() {
      const nowMs = clock.now();
      const recentBuckets = listRecentBuckets(nowMs);
      const byteCount = recentBuckets.reduce((sum, bucket) => sum + bucket.byteCount, 0);
      const elapsedMs = Math.max(nowMs - (recentBuckets[0]?.startedAtMs ?? nowMs), BUCKET_MS);
      return Math.round((byteCount * 1000) / elapsedMs);
    },
  };
}
