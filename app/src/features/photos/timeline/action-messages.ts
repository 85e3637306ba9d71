import type { RestoreResult } from '@tuckloft/core/backup/restore-files';
import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';

const MAX_NAMED_FAILURES = 5;

export function describeDeletion(itemCount: number, lastCopyCount: number): string {
  const trashNote = 'Deleted items stay in the trash for 30 days, and are not backed up again.';
  if (lastCopyCount === 0) return `Other copies are not affected. ${trashNote}`;
  if (itemCount === 1) return `This is the last copy. ${trashNote}`;
  if (lastCopyCount === itemCount) return `These are the last copies. ${trashNote}`;
  return `For ${formatNumber(lastCopyCount)} of them this is the last copy. ${trashNote}`;
}

export function describeRestore({ restoredCount, skippedCount }: RestoreResult): string {
  const restored = `Restored ${formatCount(restoredCount, 'item')}`;
  if (skippedCount === 0) return restored;
  const skipped = `${formatCount(skippedCount, 'item is', 'items are')} already on this phone`;
  return restoredCount === 0 ? skipped : `${restored}. ${skipped}`;
}

/** Returns an empty string when nothing failed. */
export function describeRestoreFailures({ failures, error }: RestoreResult): string {
  const lines = failures
    .slice(0, MAX_NAMED_FAILURES)
    .map(({ name, message }) => `${name}: ${message}.`);
  if (failures.length > lines.length)
    lines.push(`${formatNumber(failures.length - lines.length)} more failed.`);
  if (error) lines.push(`${error.message}. Restore again to get the rest.`);
  return lines.join('\n');
}
