import type { CancelTimer, Clock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';

const METER_SYNC_INTERVAL_MS = 2_000;
/** Keeps the pings of an idle link from causing database writes. */
const MIN_SYNC_BYTES = 64 * 1024;
const MIN_INSTANCE_SHARE = 0.1;

/** Where an account's relay rate and usage are kept. */
export interface RelayAccounts {
  /** Null means unlimited. */
  getBytesPerSecond(userId: string): Promise<number | null>;
  /** Adds to this month's count and returns its new total. */
  addUsage(userId: string, byteCount: number): Promise<number>;
}

/** Counts and paces the bytes of one account, over all of its relayed links. */
export interface RelayMeter {
  /** Returns the time that the account's rate needs for everything counted so far. */
  countBytes(byteCount: number): { backlogMs: number };
  close(): Promise<void>;
}

interface RelayMeterParts {
  accounts: RelayAccounts;
  clock: Clock;
  logger: Logger;
}

export function createRelayMeter(
  { accounts, clock, logger }: RelayMeterParts,
  userId: string,
  initialBytesPerSecond: number | null,
): RelayMeter {
  let bytesPerSecond = initialBytesPerSecond;
  let backlogEndsAt = 0;
  let unsavedBytes = 0;
  let previousTotalBytes: number | undefined;
  let cancelSyncTimer: CancelTimer | undefined;
  let lastSync = Promise.resolve();

  /** Growth of the total beyond `ownBytes` came through other instances, which share the rate. */
  function calculateInstanceShare(ownBytes: number, totalBytes: number): number {
    const allBytes = Math.max(totalBytes - (previousTotalBytes ?? totalBytes), ownBytes);
    return Math.max(ownBytes / allBytes, MIN_INSTANCE_SHARE);
  }

  async function syncAccount(): Promise<void> {
    const byteCount = unsavedBytes;
    if (byteCount === 0) return;
    try {
      const totalBytes = await accounts.addUsage(userId, byteCount);
      const share = calculateInstanceShare(byteCount, totalBytes);
      unsavedBytes -= byteCount;
      previousTotalBytes = totalBytes;
      const accountRate = await accounts.getBytesPerSecond(userId);
      bytesPerSecond = accountRate && accountRate * share;
    } catch (error) {
      logger.warn({ err: error, userId }, 'relay usage sync failed');
    }
    cancelSyncTimer = undefined;
  }

  return {
    countBytes(byteCount) {
      unsavedBytes += byteCount;
      if (unsavedBytes >= MIN_SYNC_BYTES) {
        cancelSyncTimer ??= clock.setTimeout(() => {
          lastSync = syncAccount();
        }, METER_SYNC_INTERVAL_MS);
      }
      if (bytesPerSecond === null) return { backlogMs: 0 };
      const now = clock.now();
      backlogEndsAt = Math.max(backlogEndsAt, now) + (byteCount / bytesPerSecond) * 1000;
      return { backlogMs: backlogEndsAt - now };
    },
    close() {
      cancelSyncTimer?.();
      return lastSync.then(syncAccount);
    },
  };
}
