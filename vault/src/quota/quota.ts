import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { StoreApi } from 'zustand/vanilla';
import type { AccessState } from '../access/access-store';
import type { DiskVolume } from '../disk/disk';
import { FREE_SPACE_MARGIN_BYTES } from '../storage/reserve';
import type { UsageTracker } from './usage-tracker';

/** Bytes that are promised to a write in progress. Release it after the commit or the failure. */
export interface Reservation {
  /** Reports the part that is on the disk, and so no longer counts as free space. */
  setWrittenBytes(writtenBytes: number): void;
  release(): void;
}

/** Checking and reserving are one synchronous step, so parallel writes cannot pass a limit together. */
export interface Quota {
  /** Throws `quota_reached` or `disk_full`. */
  reserveBytes(userId: string, sizeBytes: number, volume: DiskVolume): Reservation;
  /** Reserves without a check, for a write that was admitted before a restart. */
  restoreReservation(userId: string, sizeBytes: number): Reservation;
}

export function createQuota(usage: UsageTracker, access: StoreApi<AccessState>): Quota {
  const reservedBytesByUser = new Map<string, number>();
  let reservedBytes = 0;
  let unwrittenBytes = 0;

  function addReservedBytes(userId: string, byteCount: number): void {
    reservedBytes += byteCount;
    reservedBytesByUser.set(userId, (reservedBytesByUser.get(userId) ?? 0) + byteCount);
  }

  function createReservation(userId: string, sizeBytes: number): Reservation {
    let writtenBytes = 0;
    let isReleased = false;
    addReservedBytes(userId, sizeBytes);
    unwrittenBytes += sizeBytes;

    function setWrittenBytes(byteCount: number): void {
      if (isReleased) return;
      unwrittenBytes -= byteCount - writtenBytes;
      writtenBytes = byteCount;
    }

    return {
      setWrittenBytes,
      release() {
        if (isReleased) return;
        setWrittenBytes(sizeBytes);
        addReservedBytes(userId, -sizeBytes);
        isReleased = true;
      },
    };
  }

  function exceedsQuota(userId: string, sizeBytes: number): boolean {
    const { accessList } = access.getState();
    const nodeQuotaBytes = accessList?.quotaBytes ?? Infinity;
    if (usage.getUsedBytes() + reservedBytes + sizeBytes > nodeQuotaBytes) return true;
    const userQuotaBytes =
      accessList?.users.find((user) => user.userId === userId)?.quotaBytes ?? null;
    if (userQuotaBytes === null) return false;
    return (
      usage.getUserBytes(userId) + (reservedBytesByUser.get(userId) ?? 0) + sizeBytes >
      userQuotaBytes
    );
  }

  return {
    restoreReservation: createReservation,
    reserveBytes(userId, sizeBytes, volume) {
      if (exceedsQuota(userId, sizeBytes)) throw new TuckloftError('quota_reached');
      if (unwrittenBytes + sizeBytes + FREE_SPACE_MARGIN_BYTES > volume.freeBytes) {
        throw new TuckloftError('disk_full');
      }
      return createReservation(userId, sizeBytes);
    },
  };
}
