import { runBackupPass } from '@tuckloft/core/backup/backup-pass';
import type { BackupPlan } from '@tuckloft/core/backup/backup-plan';
import { listItems, type BackupItem } from '@tuckloft/core/backup/item-ledger';
import { migrateLedger } from '@tuckloft/core/backup/ledger-schema';
import type { PassProgress } from '@tuckloft/core/backup/pass-progress';
import { scanSource } from '@tuckloft/core/backup/scan-source';
import type { Account } from '@tuckloft/core/client/account';
import { createUploader } from '@tuckloft/core/transfers/uploader';
import type { Vault } from '@tuckloft/vault/create-vault';

export type ImportRequest = Pick<BackupPlan, 'sourceId' | 'source' | 'destinationPath'>;

export interface ImportResult {
  addedCount: number;
  failedItems: BackupItem[];
}

interface ImportOptions {
  account: Account;
  vault: Vault;
  spaceId: string;
  signal: AbortSignal;
  onProgress(progress: PassProgress): void;
}

/**
 * Copies a gallery or directory of this phone into a space of its own node, without the network.
 * A repeated call adds only what is new. The ledger is kept in the node's index and not in the
 * account's database, so a copy on the same phone never counts as a backup.
 */
export async function importSource(
  request: ImportRequest,
  { account, vault, spaceId, signal, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const { database } = vault.context;
  const getConnection = () => vault.connectLocally(account.devicePublicKey);
  const uploader = createUploader({ ...account, getConnection });
  const plan: BackupPlan = { ...request, includeVideos: true, albumIds: null };

  await migrateLedger(database);
  await scanSource(database, plan);
  const { verifiedCount } = await runBackupPass(
    { ...account, database, uploader, getSpaceConnection: getConnection },
    [plan],
    { spaceId, signal, onProgress, recheckDepth: 'due', retriesAllFailures: true },
  );
  const failedItems = await listItems(database, { spaceId, sourceId: plan.sourceId }, ['failed']);
  return { addedCount: verifiedCount, failedItems };
}
