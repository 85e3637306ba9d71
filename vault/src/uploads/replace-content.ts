import { addNameSuffix, getParentPath, joinPath } from '@tuckloft/core/rules/paths';
import dayjs from 'dayjs';
import { createFileId, withDiskStat, withNewContent, type Author } from '../catalog/new-entries';
import { chooseLocation, getMaxNameBytes, prepareFolder } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import { addRecord, type Transaction } from '../catalog/transaction';
import { getVersionPath } from '../storage/layout';
import { addPlacementStep, type StagedContent } from './staged-file';

const MAX_CONFLICT_DEVICE_NAME_LENGTH = 40;

function planKeptVersion(transaction: Transaction, file: StoredFile, diskPath: string): void {
  const toPath = getVersionPath(transaction.storage.getSpace(file.spaceId), file);
  transaction.steps.push({ type: 'rename', fromPath: diskPath, toPath });
  addRecord(transaction, 'keepVersion', file);
}

function planUpdate(
  transaction: Transaction,
  file: StoredFile,
  content: StagedContent,
  diskPath: string,
): StoredFile {
  addPlacementStep(transaction, content, diskPath);
  addRecord(transaction, 'update', file);
  return file;
}

/** Gives `file` new content, and keeps the old as a version. */
export async function planNewVersion(
  transaction: Transaction,
  file: StoredFile,
  author: Author,
  content: StagedContent,
): Promise<StoredFile> {
  const diskPath = await transaction.index.getDiskPath(file);
  planKeptVersion(transaction, file, diskPath);
  return planUpdate(transaction, withNewContent(file, author, content), content, diskPath);
}

/** Gives `file` the later write, and keeps the earlier one beside it under a conflict name. */
export async function planConflict(
  transaction: Transaction,
  file: StoredFile,
  author: Author,
  content: StagedContent,
): Promise<StoredFile> {
  const folder = await prepareFolder(transaction, file.spaceId, getParentPath(file.path), author);
  const deviceName = [...file.modifiedByDevice.replaceAll('/', '-')]
    .slice(0, MAX_CONFLICT_DEVICE_NAME_LENGTH)
    .join('');
  const suffix = ` (conflict ${deviceName} ${dayjs(transaction.at).format('YYYY-MM-DD')})`;
  const conflictName = addNameSuffix(file.name, suffix, getMaxNameBytes(folder.path));
  const location = await chooseLocation(transaction, folder, conflictName, createFileId());

  const diskPath = joinPath(folder.diskPath, file.diskName);
  transaction.steps.push({
    type: 'rename',
    fromPath: diskPath,
    toPath: joinPath(folder.diskPath, location.diskName),
  });
  addRecord(transaction, 'create', { ...file, ...location, version: 1 });
  return planUpdate(transaction, withNewContent(file, author, content), content, diskPath);
}

/**
 * Gives content to an entry whose bytes are missing or damaged. Damaged bytes become a version,
 * because they may be an edit by a program that preserves size and time.
 */
export async function planRepair(
  transaction: Transaction,
  file: StoredFile,
  author: Author,
  content: StagedContent,
): Promise<StoredFile> {
  const folder = await prepareFolder(transaction, file.spaceId, getParentPath(file.path), author);
  const diskPath = joinPath(folder.diskPath, file.diskName);
  const hasDamagedBytes = (await transaction.disk.stat(diskPath))?.kind === 'file';
  if (hasDamagedBytes) {
    planKeptVersion(
      transaction,
      { ...file, contentHash: file.damagedHash ?? '', damagedHash: null },
      diskPath,
    );
  }
  const repairedFile =
    content.contentHash === file.contentHash
      ? { ...withDiskStat(file, content.stat), version: file.version + (hasDamagedBytes ? 1 : 0) }
      : withNewContent(file, author, content);
  return planUpdate(transaction, repairedFile, content, diskPath);
}
