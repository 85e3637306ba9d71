import dayjs from 'dayjs';
import pLimit from 'p-limit';
import { v5 as deriveUuid } from 'uuid';
import { throwIfAborted } from '../async/cancellation';
import { withTimeout } from '../async/with-timeout';
import { TuckloftError } from '../contract/errors';
import type { HashLookup } from '../contract/node/catalog-routes';
import type { OpenAsset } from '../ports/backup-source';
import type { SqlStatement } from '../ports/sql-database';
import { joinPath } from '../rules/paths';
import { parseMetadataDate } from '../rules/taken-at';
import { sumSizeBytes } from '../rules/total-size';
import { streamBytes } from '../streams/byte-stream';
import type { Upload, UploadOptions } from '../transfers/upload';
import { assertRevisionUnchanged, hashAsset } from './asset-digests';
import { buildDigestStatements, type LedgerAsset } from './asset-ledger';
import { createAssetReader, READ_TIMEOUT_MS } from './asset-reader';
import type { BackupContext } from './backup-context';
import { getDestinationDirectory, type BackupPlan } from './backup-plan';
import { createContentLookup, getItemOutcome, type LookupCheck } from './content-lookup';
import type { ItemOutcome } from './item-ledger';

/** A group id derives from the main part's hash, so that parts sent by different installs pair up. */
const GROUP_ID_NAMESPACE = 'c0d5f3a6-6a0e-4b53-9d55-0f6f1f0f7a42';
/** Each holds a few blocks of its asset in memory. */
const MAX_CONCURRENT_HASHES = 8;

interface ItemSenderOptions {
  spaceId: string;
  plan: BackupPlan;
  check: LookupCheck;
  signal: AbortSignal;
  queueStatements(statements: SqlStatement[]): void;
}

export interface SendOptions {
  signal: AbortSignal;
  /** `fraction` is the confirmed share of the item's bytes. */
  onProgress(fraction: number): void;
  onPartSent(sizeBytes: number): void;
}

/** Returns a function that takes one asset from pending to its outcome: hash, ask, send, compare. */
export function createItemSender(context: BackupContext, senderOptions: ItemSenderOptions) {
  const { spaceId, plan, queueStatements } = senderOptions;
  const reader = createAssetReader(context, plan.source);
  const lookUpContent = createContentLookup(context, senderOptions);
  const limitHashing = pLimit(MAX_CONCURRENT_HASHES);
  const runningUploads = new Map<string, Promise<string>>();

  async function uploadContent(
    upload: Upload,
    options: UploadOptions & Pick<SendOptions, 'onPartSent'>,
  ) {
    const { file, isDuplicate } = await context.uploader.uploadFile(upload, options);
    if (file.contentHash !== upload.contentHash) throw new TuckloftError('hash_mismatch');
    if (!isDuplicate) options.onPartSent(file.sizeBytes);
    return file.id;
  }

  /** Resolves to the stored file's id. Assets with equal content share one upload. */
  async function sendPart(
    asset: LedgerAsset,
    openAsset: OpenAsset,
    partIndex: number,
    options: SendOptions,
  ) {
    const part = openAsset.parts[partIndex];
    const digest = asset.digests[partIndex];
    if (!part || !digest) throw new TuckloftError('hash_mismatch');
    const dateMs = asset.createdAtMs ?? (await part.source.stat()).modifiedAtMs;
    const runningUpload = runningUploads.get(digest.contentHash);
    if (runningUpload) return runningUpload;

    const upload: Upload = {
      spaceId,
      source: part.source,
      path: joinPath(getDestinationDirectory(plan, asset, dateMs), part.name),
      resumeKey: `${context.installId}:${digest.contentHash}`,
      contentHash: digest.contentHash,
      dedupeScope: 'space',
      gallery: getGalleryFields(asset, partIndex),
    };
    const earlierBytes = sumSizeBytes(asset.digests.slice(0, partIndex));
    const onProgress = (confirmedBytes: number) =>
      options.onProgress(
        (earlierBytes + confirmedBytes) / Math.max(1, sumSizeBytes(asset.digests)),
      );
    const newUpload = uploadContent(upload, { ...options, onProgress });
    runningUploads.set(digest.contentHash, newUpload);
    return newUpload.finally(() => runningUploads.delete(digest.contentHash));
  }

  /** A failure costs only the thumbnail, so it does not fail the item. */
  async function sendVideoFrame(
    fileId: string,
    { readVideoFrame }: OpenAsset,
    signal: AbortSignal,
  ) {
    if (!readVideoFrame || context.nodes.getSpace(spaceId).node.capabilities.videoFrames) return;
    try {
      const frame = await withTimeout(readVideoFrame(), {
        clock: context.clock,
        timeoutMs: READ_TIMEOUT_MS,
        createTimeoutError: () => new Error('readVideoFrame timed out'),
        signal,
      });
      await context
        .getSpaceConnection(spaceId)
        .call('PUT /files/:id/frame', { id: fileId }, { body: streamBytes(frame), signal });
    } catch (err) {
      context.logger.warn({ err, fileId }, 'failed to send a video frame');
    }
  }

  async function ensureDigests(
    asset: LedgerAsset,
    openAsset: OpenAsset,
    signal: AbortSignal,
  ): Promise<LedgerAsset> {
    if (asset.digests.length > 0) return asset;
    const hashedAsset = await limitHashing(() => {
      throwIfAborted(signal);
      return hashAsset(context, plan.source, asset, openAsset);
    });
    queueStatements(buildDigestStatements(hashedAsset));
    return hashedAsset;
  }

  async function sendMissingParts(asset: LedgerAsset, openAsset: OpenAsset, options: SendOptions) {
    const lookups: HashLookup[] = await lookUpContent(asset);
    const knownOutcome = getItemOutcome(asset, lookups);
    if (knownOutcome.state !== 'pending') return knownOutcome;
    for (const [partIndex, { state }] of lookups.entries()) {
      if (state !== 'missing') continue;
      const fileId = await sendPart(asset, openAsset, partIndex, options);
      lookups[partIndex] = { state: 'present', fileId };
      if (partIndex === 0) await sendVideoFrame(fileId, openAsset, options.signal);
    }
    await assertRevisionUnchanged(plan.source, asset);
    return getItemOutcome(asset, lookups);
  }

  return async function sendItem(asset: LedgerAsset, options: SendOptions): Promise<ItemOutcome> {
    // Opening can cost a copy or a download, which an asset that is already hashed may not need.
    const knownOutcome = getItemOutcome(asset, await lookUpContent(asset));
    if (knownOutcome.state !== 'pending') return knownOutcome;
    return reader.withOpenAsset(asset, options.signal, async (openAsset) =>
      sendMissingParts(await ensureDigests(asset, openAsset, options.signal), openAsset, options),
    );
  };
}

function getGalleryFields(
  { createdAtMs, digests }: LedgerAsset,
  partIndex: number,
): Upload['gallery'] {
  const galleryDate =
    createdAtMs === null ? undefined : parseMetadataDate(dayjs(createdAtMs).format());
  const [mainDigest] = digests;
  if (!mainDigest || digests.length === 1) return { galleryDate };
  const groupId = deriveUuid(mainDigest.contentHash, GROUP_ID_NAMESPACE);
  return { galleryDate, groupId, isCompanion: partIndex > 0 };
}
