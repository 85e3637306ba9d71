import pLimit from 'p-limit';
import { withTimeout } from '../async/with-timeout';
import { hasErrorCode, TuckloftError } from '../contract/errors';
import type { BackupSource, OpenAsset, SourceAsset } from '../ports/backup-source';
import type { FileSource } from '../ports/local-files';
import type { BackupContext } from './backup-context';

export const READ_TIMEOUT_MS = 60_000;
/** Opening may download the original from the cloud, and reports no progress. */
const OPEN_TIMEOUT_MS = 20 * 60_000;
// An open asset may hold a temporary copy of itself.
const MAX_OPEN_VIDEOS = 2;
const MAX_OPEN_OTHER_ASSETS = 48;

/** Opens assets a few at a time. Every local failure surfaces as `file_unreadable`. */
export interface AssetReader {
  withOpenAsset<Result>(
    asset: SourceAsset,
    signal: AbortSignal,
    operation: (openAsset: OpenAsset) => Promise<Result>,
  ): Promise<Result>;
}

export function createAssetReader(
  { clock, logger }: Pick<BackupContext, 'clock' | 'logger'>,
  source: BackupSource,
): AssetReader {
  const limitVideos = pLimit(MAX_OPEN_VIDEOS);
  const limitOtherAssets = pLimit(MAX_OPEN_OTHER_ASSETS);
  let openCount = 0;
  const closeWaiters: (() => void)[] = [];

  function guardCall<Result>(
    call: Promise<Result>,
    signal: AbortSignal,
    timeoutMs = READ_TIMEOUT_MS,
  ) {
    const createTimeoutError = () =>
      new TuckloftError('file_unreadable', 'Reading it took too long');
    return withTimeout(call, { clock, signal, timeoutMs, createTimeoutError }).catch(
      (cause: unknown) => {
        if (hasErrorCode(cause, 'file_unreadable', 'disk_full')) throw cause;
        throw new TuckloftError('file_unreadable', undefined, { cause });
      },
    );
  }

  function guardSource(fileSource: FileSource, signal: AbortSignal): FileSource {
    return {
      stat: () => guardCall(fileSource.stat(), signal),
      async *read(offset) {
        const iterator = fileSource.read(offset)[Symbol.asyncIterator]();
        try {
          for (;;) {
            const result = await guardCall(iterator.next(), signal);
            if (result.done) return;
            yield result.value;
          }
        } finally {
          // Not awaited: `return` queues behind a read that hangs.
          iterator.return?.().catch(logCleanupFailure);
        }
      },
    };
  }

  function logCleanupFailure(err: unknown): void {
    logger.warn({ err }, 'failed to close an asset');
  }

  function releaseSlot(): void {
    openCount -= 1;
    for (const resolveWaiter of closeWaiters.splice(0)) resolveWaiter();
  }

  /** When temporary storage is full, retries after each other asset closes. */
  async function acquireAsset(asset: SourceAsset, signal: AbortSignal): Promise<OpenAsset> {
    for (;;) {
      if (signal.aborted) throw new Error(`opening asset ${asset.id} was aborted`);
      openCount += 1;
      const opening = source.openAsset(asset);
      try {
        return await guardCall(opening, signal, OPEN_TIMEOUT_MS);
      } catch (error) {
        const isStorageFull = hasErrorCode(error, 'disk_full');
        if (isStorageFull && openCount > 1) {
          openCount -= 1;
          await new Promise<void>((resolve) => closeWaiters.push(resolve));
          continue;
        }
        // After a timeout or an abort the asset may still open. A rejection is already in `error`.
        opening.then(
          (lateAsset) => lateAsset.close().catch(logCleanupFailure),
          () => {},
        );
        releaseSlot();
        if (!isStorageFull) throw error;
        throw new TuckloftError(
          'file_unreadable',
          'This phone needs more free space to prepare it',
        );
      }
    }
  }

  return {
    withOpenAsset(asset, signal, operation) {
      const limitAssets = asset.type === 'video' ? limitVideos : limitOtherAssets;
      return limitAssets(async () => {
        const openAsset = await acquireAsset(asset, signal);
        try {
          const parts = openAsset.parts.map((part) => ({
            ...part,
            source: guardSource(part.source, signal),
          }));
          return await operation({ ...openAsset, parts });
        } finally {
          await openAsset.close().catch(logCleanupFailure);
          releaseSlot();
        }
      });
    },
  };
}
