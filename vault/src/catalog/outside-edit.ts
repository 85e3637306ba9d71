import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { DiskStat } from '../disk/disk';
import { hashDiskFile } from '../disk/disk-hashing';
import {
  OUTSIDE_AUTHOR,
  toOutsideContent,
  withDiskStat,
  withNewContent,
  type HashedContent,
} from './new-entries';
import { matchesDisk, type StoredFile } from './stored-file';
import { addRecord, type Transaction, type TransactionParts } from './transaction';

/** Records what another program wrote to `file`. A new time alone makes no new version. */
export function planOutsideEdit(
  transaction: Transaction,
  file: StoredFile,
  content: HashedContent,
): StoredFile {
  const editedFile =
    content.contentHash === file.contentHash
      ? withDiskStat(file, content.stat)
      : withNewContent(file, { ...OUTSIDE_AUTHOR, userId: file.userId }, content);
  addRecord(transaction, 'update', editedFile);
  return editedFile;
}

/** Takes in an outside edit that the scanner has not seen yet. Returns null when the file is gone. */
export async function planRefresh(
  transaction: Transaction,
  file: StoredFile,
): Promise<StoredFile | null> {
  const diskPath = await transaction.index.getDiskPath(file);
  const stat = await transaction.disk.stat(diskPath);
  if (matchesDisk(file, stat)) return file;
  if (file.isFolder || stat?.kind !== 'file') return null;
  const contentHash = await hashDiskFile(transaction, diskPath);
  return planOutsideEdit(transaction, file, toOutsideContent(contentHash, stat));
}

/** What is on the disk where the index expects `file`. Null also when an ancestor became a link. */
export async function statEntry(
  { disk, index }: TransactionParts,
  file: StoredFile,
): Promise<DiskStat | null> {
  try {
    return await disk.stat(await index.getDiskPath(file));
  } catch (error) {
    if (hasErrorCode(error, 'not_found', 'invalid_path')) return null;
    throw error;
  }
}
