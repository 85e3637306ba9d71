import { describeBackup } from '@tuckloft/app/src/features/photos/backup/describe-backup';
import { describeDeletion } from '@tuckloft/app/src/features/photos/timeline/action-messages';
import { DEFAULT_BACKUP_SETTINGS } from '@tuckloft/core/backup/backup-settings';
import type { BackupState, WaitReason } from '@tuckloft/core/backup/backup-state';
import { EMPTY_COUNTS, type ItemCounts } from '@tuckloft/core/backup/item-ledger';
import { toErrorBody, TuckloftError, type ErrorCode } from '@tuckloft/core/contract/errors';
import { describe, expect, it } from 'vitest';

function getSummaryText(counts: Partial<ItemCounts>, changes: Partial<BackupState> = {}): string {
  const state: BackupState = {
    settings: { ...DEFAULT_BACKUP_SETTINGS, enabled: true },
    sources: { gallery: { permission: 'granted', isUnreadable: false } },
    counts: { gallery: { ...EMPTY_COUNTS, verified: 5, ...counts } },
    isRunning: false,
    progress: null,
    waitReason: null,
    lastPass: null,
    ...changes,
  };
  const { title, detail } = describeBackup(state, 'Study PC');
  return `${title}. ${detail}`;
}

const createErrorReason = (code: ErrorCode): WaitReason => ({
  kind: 'error',
  error: toErrorBody(new TuckloftError(code)),
});

describe('the backup summary', () => {
  it.each<[string, WaitReason]>([
    ['Waiting for Wi-Fi', { kind: 'wifi' }],
    ['Waiting for a connection', { kind: 'network' }],
    ['Choose where to back up', { kind: 'noTarget' }],
    ['Waiting for Study PC', createErrorReason('node_offline')],
    ['Quota reached. Make room on Study PC', createErrorReason('quota_reached')],
    ['Disk missing', createErrorReason('disk_missing')],
  ])('says "%s" while items wait', (expected, waitReason) => {
    expect(getSummaryText({ pending: 1 }, { waitReason })).toContain(expected);
  });

  it('is up to date on cellular data when nothing is pending', () => {
    expect(getSummaryText({}, { waitReason: { kind: 'wifi' } })).toContain('Backup is up to date');
  });

  it('is not up to date while an item has failed', () => {
    expect(getSummaryText({ failed: 2 })).toContain('2 items not backed up');
  });

  it("is not up to date while the node's disk is missing", () => {
    expect(getSummaryText({}, { waitReason: createErrorReason('disk_missing') })).toContain(
      'Disk missing',
    );
  });

  it('is not up to date while photo access is denied', () => {
    const sources = { gallery: { permission: 'denied', isUnreadable: false } } as const;
    expect(getSummaryText({}, { sources })).toContain('New photos are not being backed up');
  });
});

it.each([
  [1, 1, 'This is the last copy.'],
  [3, 3, 'These are the last copies.'],
  [3, 2, 'For 2 of them this is the last copy.'],
  [3, 0, 'Other copies are not affected.'],
])('warns before deleting %i items with %i last copies', (itemCount, lastCopyCount, expected) => {
  expect(describeDeletion(itemCount, lastCopyCount)).toContain(expected);
});
