import type { ErrorBody } from '../contract/errors';
import type { SourcePermission } from '../ports/backup-source';
import type { BackupSettings } from './backup-settings';
import { EMPTY_COUNTS, type ItemCounts } from './item-ledger';
import type { PassProgress } from './pass-progress';

export type WaitReason =
  | { kind: 'noTarget' | 'network' | 'wifi' }
  /** The node is unreachable, full, or refuses this user. */
  | { kind: 'error'; error: ErrorBody };

export interface SourceStatus {
  permission: SourcePermission;
  /** True when the last listing failed, as for a removed directory. */
  isUnreadable: boolean;
}

export interface BackupState {
  settings: BackupSettings;
  /** By source id. A source has no entry until it has been inspected. */
  sources: Record<string, SourceStatus>;
  /** By source id, for the target space. */
  counts: Record<string, ItemCounts>;
  isRunning: boolean;
  /** Null unless items are being sent. */
  progress: PassProgress | null;
  waitReason: WaitReason | null;
  /** The latest pass that ran to its end with a new result. A repeated failure is not one. */
  lastPass: { finishedAt: string; verifiedCount: number; failedCount: number } | null;
}

export function sumCounts(counts: BackupState['counts']): ItemCounts {
  return Object.values(counts).reduce(
    (total, next) => ({
      pending: total.pending + next.pending,
      uploaded: total.uploaded + next.uploaded,
      verified: total.verified + next.verified,
      failed: total.failed + next.failed,
      deleted: total.deleted + next.deleted,
      verifiedBytes: total.verifiedBytes + next.verifiedBytes,
    }),
    EMPTY_COUNTS,
  );
}
