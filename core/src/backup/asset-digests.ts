import { TuckloftError } from '../contract/errors';
import type { BackupSource, OpenAsset, SourceAsset } from '../ports/backup-source';
import { sleep } from '../ports/clock';
import type { FileSource } from '../ports/local-files';
import { hashStream } from '../streams/byte-stream';
import type { LedgerAsset, PartDigest } from './asset-ledger';
import type { BackupContext } from './backup-context';

/** A file modified more recently than this may still be open for writing. */
const SETTLE_MS = 2_000;

type DigestContext = Pick<BackupContext, 'clock' | 'createHasher'>;

/** Hashes every part. Throws `source_changed` unless each was read whole and stayed unchanged. */
export async function computeDigests(
  context: DigestContext,
  asset: SourceAsset,
  openAsset: OpenAsset,
): Promise<PartDigest[]> {
  const digests: PartDigest[] = [];
  for (const part of openAsset.parts) {
    const digest = await computeDigest(context, part.source);
    if (digest.sizeBytes === 0 && asset.type !== 'file') {
      throw new TuckloftError('file_unreadable', 'The file is empty');
    }
    digests.push(digest);
  }
  return digests;
}

/** Returns `asset` with the digests of its revision. */
export async function hashAsset(
  context: DigestContext,
  source: BackupSource,
  asset: LedgerAsset,
  openAsset: OpenAsset,
): Promise<LedgerAsset> {
  const digests = await computeDigests(context, asset, openAsset);
  await assertRevisionUnchanged(source, asset);
  return { ...asset, digests, limitation: openAsset.limitation };
}

export async function assertRevisionUnchanged(
  source: BackupSource,
  asset: SourceAsset,
): Promise<void> {
  if (!(await isRevisionCurrent(source, asset))) throw createSourceChangedError();
}

export async function isRevisionCurrent(
  source: BackupSource,
  asset: SourceAsset,
): Promise<boolean> {
  return (await source.getRevision(asset.id)) === asset.revision;
}

export function areDigestsEqual(left: PartDigest[], right: PartDigest[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ contentHash }, index) => contentHash === right[index]?.contentHash)
  );
}

async function computeDigest(
  { clock, createHasher }: DigestContext,
  source: FileSource,
): Promise<PartDigest> {
  const statBefore = await source.stat();
  const ageMs = clock.now() - statBefore.modifiedAtMs;
  if (Math.abs(ageMs) < SETTLE_MS) await sleep(clock, SETTLE_MS - ageMs);
  const digest = await hashStream(source.read(0), createHasher, statBefore.sizeBytes);
  const statAfter = await source.stat();
  const isWhole =
    digest.sizeBytes === statBefore.sizeBytes && digest.sizeBytes === statAfter.sizeBytes;
  if (!isWhole || statAfter.modifiedAtMs !== statBefore.modifiedAtMs)
    throw createSourceChangedError();
  return digest;
}

function createSourceChangedError(): TuckloftError {
  return new TuckloftError('source_changed', 'The file is still being written');
}
