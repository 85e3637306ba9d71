import { createOffsetStage } from '@tuckloft/core/async/offset-stage';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { CreateHasher, Sha256Hasher } from '@tuckloft/core/ports/hashing';
import { getChunkStart } from '@tuckloft/core/rules/limits';
import { streamBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { writeBehind } from '@tuckloft/core/streams/write-behind';
import { concat } from 'uint8arrays/concat';
import { toModifiedAt, type HashedContent } from '../catalog/new-entries';
import type { Transaction } from '../catalog/transaction';
import type { Disk, DiskFile } from '../disk/disk';
import { withOpenFile } from '../disk/disk-files';
import { advanceHash, type HashProgress } from '../disk/disk-hashing';

/** A complete file that was flushed and read back. */
export interface StagedContent extends HashedContent {
  path: string;
}

export interface StagingParts {
  disk: Disk;
  createHasher: CreateHasher;
}

export interface StagingTarget {
  path: string;
  sizeBytes: number;
  modifiedAt: string;
}

/** A file being written. It outlives one attempt, so that the next neither rewrites nor rehashes. */
export interface StagedFile extends StagingTarget {
  /** Every byte before this offset is flushed. A multiple of `CHUNK_BYTES` below `sizeBytes`. */
  confirmedOffset: number;
  /** True once the file may hold bytes past `confirmedOffset`. */
  isStarted: boolean;
  readBack: HashProgress | null;
}

export interface WriteOptions {
  signal?: AbortSignal;
  /** Runs when the chunks before `offset` are flushed. They are confirmed once it resolves. */
  onChunksFlushed?(offset: number): Promise<void>;
}

export function createStagedFile(target: StagingTarget, confirmedOffset = 0): StagedFile {
  return { confirmedOffset, isStarted: confirmedOffset > 0, readBack: null, ...target };
}

async function hashWrittenBytes(
  { createHasher }: StagingParts,
  staged: StagedFile,
  file: DiskFile,
  endOffset: number,
  isCancelled: () => boolean,
): Promise<Sha256Hasher> {
  const readBack = (staged.readBack ??= {
    hasher: await createHasher(staged.sizeBytes),
    offset: 0,
  });
  await advanceHash(file, readBack, endOffset, isCancelled);
  if (readBack.offset < endOffset) throw new TuckloftError('hash_mismatch');
  return readBack.hasher;
}

/**
 * Writes `content` from `staged.confirmedOffset`. Receiving, writing, flushing and hashing overlap.
 * Returns null when `content` ends before `staged.sizeBytes`.
 */
export function writeStagedFile(
  parts: StagingParts,
  staged: StagedFile,
  content: ByteStream,
  { signal, onChunksFlushed }: WriteOptions = {},
): Promise<StagedContent | null> {
  return withOpenFile(parts.disk, staged.path, 'write', async (file) => {
    let isEnded = false;
    const hashUpTo = (endOffset: number) =>
      hashWrittenBytes(parts, staged, file, endOffset, () => isEnded || signal?.aborted === true);
    const hashStage = createOffsetStage(staged.confirmedOffset, (_offset, endOffset) =>
      hashUpTo(endOffset),
    );

    async function writeBuffers(buffers: Uint8Array[], offset: number, endOffset: number) {
      if (signal?.aborted) throw new TuckloftError('connection_lost');
      if (endOffset > staged.sizeBytes) throw new TuckloftError('source_changed');
      await file.write(buffers, offset);
    }

    async function confirmChunks(flushedOffset: number): Promise<void> {
      await file.flush();
      // The last chunk is confirmed by the commit.
      const endOffset = Math.min(flushedOffset, getChunkStart(staged.sizeBytes - 1));
      if (endOffset === staged.confirmedOffset) return;
      await onChunksFlushed?.(endOffset);
      staged.confirmedOffset = endOffset;
      hashStage.requestOffset(endOffset);
    }

    try {
      await discardUnconfirmedBytes(staged, file);
      const target = { writeBuffers, flushChunks: confirmChunks };
      const endOffset = await writeBehind(target, staged.confirmedOffset, content);
      if (endOffset < staged.sizeBytes) return null;

      const modifiedAt = toModifiedAt(Date.parse(staged.modifiedAt));
      await file.setModifiedTime(Date.parse(modifiedAt));
      await file.flush();
      await hashStage.waitForBacklog(0);
      const hasher = await hashUpTo(staged.sizeBytes);
      staged.readBack = null;
      return {
        path: staged.path,
        contentHash: await hasher.digestHex(),
        stat: await file.stat(),
        modifiedAt,
      };
    } finally {
      isEnded = true;
      await Promise.allSettled([hashStage.waitForBacklog(0)]);
    }
  });
}

/** Like `writeStagedFile`, for all the content of a small file. */
export async function writeSmallFile(
  parts: StagingParts,
  staged: StagedFile,
  buffers: Uint8Array[],
): Promise<StagedContent | null> {
  const { stageFile } = parts.disk;
  if (!stageFile) return writeStagedFile(parts, staged, streamBytes(concat(buffers)));
  staged.isStarted = true;
  const modifiedAt = toModifiedAt(Date.parse(staged.modifiedAt));
  const { contentHash, stat } = await stageFile(staged.path, buffers, Date.parse(modifiedAt));
  return { path: staged.path, contentHash, stat, modifiedAt };
}

async function discardUnconfirmedBytes(staged: StagedFile, file: DiskFile): Promise<void> {
  if (staged.readBack && staged.readBack.offset > staged.confirmedOffset) staged.readBack = null;
  if (staged.isStarted) {
    // The running hash must not vouch for chunks that another program has removed.
    if ((await file.stat()).sizeBytes < staged.confirmedOffset)
      throw new TuckloftError('hash_mismatch');
    await file.truncate(staged.confirmedOffset);
  }
  staged.isStarted = true;
}

/** Stages a whole stream in one attempt. Throws `source_changed` when its size is not the declared one. */
export async function stageContent(
  parts: StagingParts,
  target: StagingTarget,
  content: ByteStream,
  options?: WriteOptions,
): Promise<StagedContent> {
  const stagedContent = await writeStagedFile(parts, createStagedFile(target), content, options);
  if (!stagedContent) throw new TuckloftError('source_changed');
  return stagedContent;
}

export function addPlacementStep(
  transaction: Transaction,
  content: StagedContent,
  toPath: string,
): void {
  const { sizeBytes, modifiedAtMs } = content.stat;
  transaction.steps.push({
    type: 'rename',
    fromPath: content.path,
    toPath,
    stat: { sizeBytes, modifiedAtMs },
  });
}
