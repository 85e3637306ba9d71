import type { SqlValue } from '@tuckloft/core/ports/sql-database';
import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import { parseRowJson, type StoredFile } from '../catalog/stored-file';
import { addRecord, type Transaction } from '../catalog/transaction';
import { createStagingPath, getTrashPath, getVersionPath } from '../storage/layout';
import { removeStagedTree } from '../storage/remove-staged-tree';
import type { StorageServices } from '../storage-services';

export interface SqlCondition {
  sql: string;
  params: SqlValue[];
}

interface Erasure {
  recordType: 'eraseTrash' | 'eraseVersion' | 'lose';
  /** Returns the next batch. An erased file is never listed again. */
  listFiles(): Promise<StoredFile[]>;
  getDiskPath(file: StoredFile): string;
}

/** Content is first moved to staging in the transaction that unlists it, so a crash leaves no orphan. */
export async function eraseInBatches(services: StorageServices, erasure: Erasure): Promise<void> {
  const { disk, writer } = services;

  async function planBatch(transaction: Transaction): Promise<Transaction> {
    for (const file of await erasure.listFiles()) {
      const fromPath = erasure.getDiskPath(file);
      if (await disk.stat(fromPath))
        transaction.steps.push({ type: 'rename', fromPath, toPath: createStagingPath() });
      addRecord(transaction, erasure.recordType, file);
    }
    return transaction;
  }

  for (;;) {
    const { steps, records } = await writer.runTransaction(planBatch);
    if (records.length === 0) return;
    for (const { toPath } of steps) await removeStagedTree(services, toPath);
  }
}

async function listSavedRows(
  { database }: StorageServices,
  table: string,
  { sql, params }: SqlCondition,
) {
  const rows = await database.queryRows<{ rowJson: string }>(
    `SELECT rowJson FROM ${table} WHERE ${sql} LIMIT ?`,
    [...params, MAX_BATCH_SIZE],
  );
  return rows.map(({ rowJson }) => parseRowJson(rowJson));
}

/** Erases the rows of `versions` that match `condition`. */
export function eraseVersions(services: StorageServices, condition: SqlCondition): Promise<void> {
  return eraseInBatches(services, {
    recordType: 'eraseVersion',
    listFiles: () => listSavedRows(services, 'versions', condition),
    getDiskPath: (file) => getVersionPath(services.storage.getSpace(file.spaceId), file),
  });
}

/** Erases the trash items that match `condition`, with the versions of their files. */
export async function eraseTrash(
  services: StorageServices,
  { sql, params }: SqlCondition,
): Promise<void> {
  const rootSql = `id = rootId AND ${sql}`;
  await eraseVersions(services, {
    sql: `fileId IN (SELECT id FROM trash WHERE rootId IN (SELECT id FROM trash WHERE ${rootSql}))`,
    params,
  });
  await eraseInBatches(services, {
    recordType: 'eraseTrash',
    listFiles: () => listSavedRows(services, 'trash', { sql: rootSql, params }),
    getDiskPath: (file) => getTrashPath(services.storage.getSpace(file.spaceId), file.id),
  });
}
