import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { readAhead } from '@tuckloft/core/streams/read-ahead';
import type { DiskStat } from '../disk/disk';
import { isSameStat, readBlocks, type ByteRange } from '../disk/disk-files';
import { hashDiskFile } from '../disk/disk-hashing';
import type { StorageServices } from '../storage-services';
import type { ContentCheck } from './catalog';
import { planRefresh } from './outside-edit';
import { matchesDisk, type StoredFile } from './stored-file';
import { addRecord } from './transaction';

export const UNREADABLE_HASH = '';

export function createMissingContentError(): TuckloftError {
  return new TuckloftError('not_found', 'The file is no longer on the storage device');
}

export interface LocatedFile {
  file: StoredFile;
  diskPath: string;
}

/** Returns `file` as it is on the disk now, after taking in any outside edit. */
export async function refreshFile(
  services: StorageServices,
  file: StoredFile,
): Promise<LocatedFile> {
  const { disk, index, writer } = services;
  const diskPath = await index.getDiskPath(file);
  if (matchesDisk(file, await disk.stat(diskPath))) return { file, diskPath };
  const refreshedFile = await writer.runTransaction(async (transaction) => {
    const indexedFile = await index.findFile(file.id);
    return indexedFile && planRefresh(transaction, indexedFile);
  });
  if (!refreshedFile) throw createMissingContentError();
  return { file: refreshedFile, diskPath: await index.getDiskPath(refreshedFile) };
}

/**
 * Streams the bytes of `file` from `diskPath`. The last block is held back until the file is known
 * to be unchanged and, when the range is the whole file, to have the right hash.
 */
export async function* readVerifiedContent(
  services: StorageServices,
  file: StoredFile,
  diskPath: string,
  { offset: startOffset, length = Infinity }: ByteRange = { offset: 0 },
): ByteStream {
  if (file.damagedHash !== null) throw new TuckloftError('file_damaged');
  const endOffset = Math.min(file.sizeBytes, startOffset + length);
  const hasher =
    startOffset === 0 && endOffset === file.sizeBytes
      ? await services.createHasher(file.sizeBytes)
      : null;
  const diskFile = await services.disk.openFile(diskPath, 'read');
  try {
    const stat = await diskFile.stat();
    if (stat.sizeBytes !== file.sizeBytes) throw new TuckloftError('source_changed');
    let offset = startOffset;
    for await (const block of readAhead(readBlocks(diskFile, startOffset, endOffset))) {
      await hasher?.update(block);
      offset += block.byteLength;
      if (offset === endOffset) {
        if (!isSameStat(stat, await diskFile.stat())) throw new TuckloftError('source_changed');
        if (hasher) await requireHash(services, file, await hasher.digestHex(), stat);
      }
      yield block;
    }
    if (offset < endOffset) throw new TuckloftError('source_changed');
  } finally {
    await diskFile.close();
  }
}

export async function* readLiveContent(
  services: StorageServices,
  file: StoredFile,
  range?: ByteRange,
): ByteStream {
  const { file: currentFile, diskPath } = await refreshFile(services, file);
  if (currentFile.contentHash !== file.contentHash) throw new TuckloftError('source_changed');
  yield* readVerifiedContent(services, currentFile, diskPath, range);
}

async function requireHash(
  services: StorageServices,
  file: StoredFile,
  diskHash: string,
  stat: DiskStat,
): Promise<void> {
  if (diskHash === file.contentHash) return;
  await recordDamage(services, file, diskHash, stat);
  throw new TuckloftError('file_damaged');
}

/** Sets or clears `damagedHash`, unless the entry or its bytes were replaced since `stat` was taken. */
function recordDamage(
  { writer, index, disk }: StorageServices,
  { id, contentHash }: StoredFile,
  damagedHash: string | null,
  stat: DiskStat,
): Promise<void> {
  return writer.runTransaction(async (transaction) => {
    const file = await index.findFile(id);
    if (
      file?.contentHash !== contentHash ||
      file.damagedHash === damagedHash ||
      !matchesDisk(file, stat)
    )
      return;
    if (!isSameStat(stat, await disk.stat(await index.getDiskPath(file)))) return;
    addRecord(transaction, 'update', { ...file, damagedHash });
  });
}

export async function checkContent(
  services: StorageServices,
  file: StoredFile,
  signal?: AbortSignal,
): Promise<ContentCheck> {
  const { disk, index, storage } = services;
  let stat: DiskStat | null = null;
  let diskHash: string;
  try {
    const diskPath = await index.getDiskPath(file);
    stat = await disk.stat(diskPath);
    if (stat?.kind !== 'file') throw createMissingContentError();
    diskHash = await hashDiskFile(services, diskPath, { signal });
  } catch (error) {
    await storage.requireMarker();
    if (hasErrorCode(error, 'not_found', 'invalid_path')) return { state: 'missing' };
    if (!stat || !hasErrorCode(error, 'disk_error')) throw error;
    await recordDamage(services, file, UNREADABLE_HASH, stat);
    return { state: 'unreadable' };
  }
  if (diskHash === file.contentHash) {
    if (file.damagedHash !== null) await recordDamage(services, file, null, stat);
    return { state: 'intact', diskHash };
  }
  if (!matchesDisk(file, stat)) return { state: 'changed', diskHash };
  await recordDamage(services, file, diskHash, stat);
  return { state: 'damaged', diskHash };
}
