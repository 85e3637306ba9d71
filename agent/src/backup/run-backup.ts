import { realpath } from 'node:fs/promises';
import { runBackupPass } from '@tuckloft/core/backup/backup-pass';
import { PHOTOS_PATH, type BackupPlan } from '@tuckloft/core/backup/backup-plan';
import { countItems, listItems, type ItemCounts } from '@tuckloft/core/backup/item-ledger';
import { migrateLedger } from '@tuckloft/core/backup/ledger-schema';
import type { PassProgress } from '@tuckloft/core/backup/pass-progress';
import { scanSource } from '@tuckloft/core/backup/scan-source';
import type { Account } from '@tuckloft/core/client/account';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount } from '@tuckloft/core/format/format-count';
import { ROOT_PATH } from '@tuckloft/core/rules/paths';
import { isConnectivityError, runWithRetries } from '@tuckloft/core/transfers/retries';
import { startProgressBar } from '../cli/progress-bar';
import { resolveRemotePath } from '../cli/remote-path';
import { withAccount } from '../cli/with-account';
import { openDirectoryGallery } from './directory-gallery';

type SentTotals = Pick<PassProgress, 'sentFileCount' | 'sentBytes'>;

export async function runBackup(localPath: string, remotePath: string): Promise<void> {
  const directory = await realpath(localPath);
  const { source, totalBytes, skippedCount, listingErrors } = openDirectoryGallery(directory);

  await withAccount(async (account) => {
    const { database } = account;
    const { space, path } = await resolveRemotePath(account, remotePath);
    if (space.access !== 'readwrite') throw new TuckloftError('read_only');
    const scope = { spaceId: space.id, sourceId: directory };
    const destinationPath = path === ROOT_PATH ? PHOTOS_PATH : path;
    const plan = {
      sourceId: directory,
      source,
      destinationPath,
      includeVideos: true,
      albumIds: null,
    };

    await migrateLedger(database);
    await scanSource(database, plan);
    const { verifiedBytes } = await countItems(database, scope);
    const sent = await sendWithRetries(account, space.id, plan, totalBytes - verifiedBytes);
    printSummary(await countItems(database, scope), sent, skippedCount);

    const failedItems = await listItems(database, scope, ['failed']);
    const errors = [
      ...listingErrors,
      ...failedItems.map(({ assetId, error }) => new Error(`${assetId}: ${error}`)),
    ];
    if (errors.length > 0) throw new AggregateError(errors, 'some files were not backed up');
  });
}

/** Has the node read every file, since the user may erase the card as soon as the command succeeds. */
async function sendWithRetries(
  account: Account,
  spaceId: string,
  plan: BackupPlan,
  totalBytes: number,
): Promise<SentTotals> {
  const bar = startProgressBar();
  let sent: SentTotals = { sentFileCount: 0, sentBytes: 0 };
  let hasProgressed = false;

  function runPass(resetRetries: () => void) {
    const earlier = sent;
    return runBackupPass(account, [plan], {
      spaceId,
      signal: new AbortController().signal,
      recheckDepth: 'all',
      check: 'read',
      retriesAllFailures: true,
      onProgress({ sentFileCount, sentBytes, fraction }) {
        sent = {
          sentFileCount: earlier.sentFileCount + sentFileCount,
          sentBytes: earlier.sentBytes + sentBytes,
        };
        bar.setProgress({
          doneBytes: earlier.sentBytes + fraction * (totalBytes - earlier.sentBytes),
          totalBytes,
        });
        hasProgressed ||= fraction > 0;
        if (sentFileCount > 0) resetRetries();
      },
    });
  }

  // A node that was never reached is reported at once; an interrupted backup is resumed.
  const shouldRetry = (error: unknown) => hasProgressed && isConnectivityError(error);
  await runWithRetries(runPass, { clock: account.clock, shouldRetry }).finally(bar.stop);
  return sent;
}

function printSummary(
  { verified, deleted }: ItemCounts,
  { sentFileCount, sentBytes }: SentTotals,
  skippedCount: number,
): void {
  console.log(
    `Verified ${formatCount(verified, 'file')}. Sent ${formatCount(sentFileCount, 'file')} (${formatBytes(sentBytes)}).`,
  );
  if (deleted > 0) {
    console.log(
      `Not sent again, because deleted on the device: ${formatCount(deleted, 'file')}. Use "tuckloft put" to send those.`,
    );
  }
  if (skippedCount > 0)
    console.log(`Skipped, because not a photo or video: ${formatCount(skippedCount, 'file')}.`);
}
