import type { Clock } from '../ports/clock';
import type { ItemState } from './item-ledger';

/** An estimate from a shorter sample would mostly measure connecting. */
const MIN_SAMPLE_MS = 3_000;

export interface PassProgress {
  totalCount: number;
  doneCount: number;
  /** Items that the node now holds, whether sent by this pass or found there. */
  verifiedCount: number;
  failedCount: number;
  sentFileCount: number;
  sentBytes: number;
  /** From 0 to 1, including the confirmed share of the items in flight. */
  fraction: number;
  remainingMs: number | null;
}

export interface ProgressTracker {
  getProgress(): PassProgress;
  updateItem(assetKey: number, fraction: number): void;
  addSentFile(sizeBytes: number): void;
  /** `state` is null for an asset that no longer exists. */
  finishItem(assetKey: number, state: ItemState | null): void;
}

export function createProgressTracker(
  clock: Clock,
  totalCount: number,
  onProgress?: (progress: PassProgress) => void,
): ProgressTracker {
  const startedAtMs = clock.now();
  const counts = { doneCount: 0, verifiedCount: 0, failedCount: 0, sentFileCount: 0, sentBytes: 0 };
  const fractionsInFlight = new Map<number, number>();

  function getProgress(): PassProgress {
    const partialCount = [...fractionsInFlight.values()].reduce((sum, value) => sum + value, 0);
    const fraction = totalCount === 0 ? 1 : (counts.doneCount + partialCount) / totalCount;
    const elapsedMs = clock.now() - startedAtMs;
    const canEstimate = elapsedMs >= MIN_SAMPLE_MS && fraction > 0;
    const remainingMs = canEstimate ? (elapsedMs * (1 - fraction)) / fraction : null;
    return { ...counts, totalCount, fraction, remainingMs };
  }

  return {
    getProgress,
    updateItem(assetKey, fraction) {
      fractionsInFlight.set(assetKey, fraction);
      onProgress?.(getProgress());
    },
    addSentFile(sizeBytes) {
      counts.sentFileCount += 1;
      counts.sentBytes += sizeBytes;
    },
    finishItem(assetKey, state) {
      fractionsInFlight.delete(assetKey);
      counts.doneCount += 1;
      if (state === 'verified' || state === 'uploaded') counts.verifiedCount += 1;
      if (state === 'failed') counts.failedCount += 1;
      onProgress?.(getProgress());
    },
  };
}
