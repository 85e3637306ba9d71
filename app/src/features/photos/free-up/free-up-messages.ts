import type { FreeUpResult, KeepReason } from '@tuckloft/core/backup/free-up-space';
import type { BackupItem } from '@tuckloft/core/backup/item-ledger';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount } from '@tuckloft/core/format/format-count';
import type { AssetLimitation, DeletionEffect } from '@tuckloft/core/ports/backup-source';

export const KEEP_REASONS: Record<KeepReason | AssetLimitation, string> = {
  missingOnNode: 'The backup was missing or damaged, and will be made again',
  deletedOnNode: 'The backup was deleted from your device',
  changedLocally: 'Changed on this phone since the backup',
  unreadableLocally: 'Could not be read on this phone',
  deletionRefused: 'Deleting was cancelled or not allowed',
  reducedCopy: 'The original is in iCloud, and this phone has only a small copy',
  editWithoutOriginal: 'Edited, and the phone does not give out the original',
  locationRemoved: 'The phone removed the location from the backup',
  hiddenParts: 'A burst, RAW or slow-motion item, which the phone may not give out whole',
  hiddenPartsUnknown: 'May be a burst or RAW item. Tuckloft needs access to all photos to tell',
};

export const DELETION_EFFECTS: Record<DeletionEffect, string> = {
  permanent: 'They are deleted from this phone for good.',
  recentlyDeleted:
    'They move to Recently Deleted, and the space is freed when you empty it or after 30 days. With iCloud Photos on, they also leave iCloud and your other Apple devices.',
};

export interface KeptGroup {
  reason: keyof typeof KEEP_REASONS;
  names: string[];
}

export function groupByReason(items: { name: string; reason: KeptGroup['reason'] }[]): KeptGroup[] {
  const reasons = [...new Set(items.map(({ reason }) => reason))];
  return reasons.map((reason) => ({
    reason,
    names: items.filter((item) => item.reason === reason).map(({ name }) => name),
  }));
}

/** Explains the items that were sent, but are not offered for freeing. */
export function listWithheldGroups(items: BackupItem[]): KeptGroup[] {
  return groupByReason(
    items.flatMap(({ name, state, limitation }) => {
      const reason = state === 'deleted' ? 'deletedOnNode' : limitation;
      return reason ? [{ name, reason }] : [];
    }),
  );
}

export function describeResult({ freedCount, freedBytes, error }: FreeUpResult, nodeName: string) {
  const errorText = error ? `${error.message}.` : '';
  if (freedCount === 0)
    return {
      title: 'Nothing was deleted',
      message: `${errorText} Everything is still on this phone.`.trim(),
    };
  return {
    title: `Removed ${formatCount(freedCount, 'item')}`,
    message:
      `${formatBytes(freedBytes)} left this phone. The originals are safe on ${nodeName}. ${errorText}`.trim(),
  };
}
