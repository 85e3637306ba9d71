import pLimit from 'p-limit';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createBatcher } from '../async/batcher';
import type { Account } from '../client/account';
import type { FileEntry } from '../contract/models/file-entry';
import { MAX_PREVIEW_BYTES, type PreviewSize } from '../contract/node/media-routes';
import { openSavedValue } from '../database/saved-value';
import type { PreviewHandle, PreviewStore } from '../ports/preview-store';
import { MAX_BATCH_SIZE } from '../rules/limits';
import { collectBytes } from '../streams/byte-stream';
import { openPreviewIndex } from './preview-index';

const DEFAULT_LIMIT_BYTES = 500_000_000;
/** Eviction goes below the limit, so that it does not run again for the next preview. */
const EVICTION_TARGET_RATIO = 0.9;
const DOWNLOADS_IN_FLIGHT = 24;

export type PreviewFile = Pick<FileEntry, 'id' | 'spaceId' | 'contentHash'>;

export interface PreviewCache {
  store: StoreApi<{ usedBytes: number; limitBytes: number }>;
  /** Answers from the cache, or else from the node. Rejects with `unsupported` when none exists. */
  openPreview(file: PreviewFile, size: PreviewSize, signal: AbortSignal): Promise<PreviewHandle>;
  setLimit(limitBytes: number): Promise<void>;
  /** Removes the previews of every other space. */
  retainSpaces(spaceIds: string[]): Promise<void>;
  clear(): Promise<void>;
  /** Saves the use times. No preview is written afterwards. */
  close(): Promise<void>;
}

interface DownloadedPreview {
  key: string;
  spaceId: string;
  bytes: Uint8Array;
}

/** A least-recently-used cache of the previews that nodes render. */
export async function openPreviewCache(
  account: Pick<Account, 'database' | 'clock' | 'logger' | 'getSpaceConnection'>,
  previewStore: PreviewStore,
): Promise<PreviewCache> {
  const { database, clock, logger } = account;
  const index = await openPreviewIndex(database);
  const savedLimit = await openSavedValue(database, 'previewLimitBytes', z.int().positive());
  const initialState = {
    usedBytes: await index.getUsedBytes(),
    limitBytes: (await savedLimit.read()) ?? DEFAULT_LIMIT_BYTES,
  };
  const store = createStore(() => initialState);
  const limitDownloads = pLimit(DOWNLOADS_IN_FLIGHT);
  const runExclusive = pLimit(1);
  // Use times matter only to eviction, so they are saved with the next write.
  let unsavedUseTimes = new Map<string, number>();
  let isClosed = false;

  async function saveRecords(previews: DownloadedPreview[]): Promise<void> {
    const useTimes = unsavedUseTimes;
    unsavedUseTimes = new Map();
    for (const { key } of previews) useTimes.set(key, clock.now());
    await index.saveRecords(
      previews.map(({ bytes, ...record }) => ({ ...record, sizeBytes: bytes.byteLength })),
      useTimes,
    );
    store.setState({ usedBytes: await index.getUsedBytes() });
  }

  async function removePreviews(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await previewStore.remove(keys);
    await index.deleteRecords(keys);
    store.setState({ usedBytes: await index.getUsedBytes() });
  }

  async function enforceLimit(): Promise<void> {
    const { usedBytes, limitBytes } = store.getState();
    if (usedBytes <= limitBytes) return;
    await removePreviews(await index.listKeysBeyond(limitBytes * EVICTION_TARGET_RATIO));
  }

  const savePreview = createBatcher(MAX_BATCH_SIZE, (_spaceId, previews: DownloadedPreview[]) =>
    runExclusive(async () => {
      if (isClosed) throw new Error('preview cache is closed');
      // Records come first, so that a crash cannot leave bytes that the limit does not count.
      await saveRecords(previews);
      await Promise.all(previews.map(({ key, bytes }) => previewStore.write(key, bytes)));
      await enforceLimit();
      return previews.map(({ key }) => key);
    }),
  );

  async function downloadPreview(file: PreviewFile, size: PreviewSize, signal: AbortSignal) {
    if (signal.aborted) throw new Error(`preview request for file ${file.id} was aborted`);
    const { body } = await account
      .getSpaceConnection(file.spaceId)
      .openStream('GET /files/:id/preview', { id: file.id, size }, { signal });
    return collectBytes(body, MAX_PREVIEW_BYTES);
  }

  const retainSpaces = (spaceIds: string[]) =>
    runExclusive(async () => removePreviews(await index.listKeysOutside(spaceIds)));

  return {
    store,
    async openPreview(file, size, signal) {
      const key = `${file.spaceId}.${file.contentHash}.${size}`;
      unsavedUseTimes.set(key, clock.now());
      const cachedHandle = await previewStore.open(key);
      if (cachedHandle) return cachedHandle;
      // The viewer's picture does not queue behind the grid's thumbnails.
      const bytes = await (size === 'screen'
        ? downloadPreview(file, size, signal)
        : limitDownloads(downloadPreview, file, size, signal));
      const saving = savePreview(file.spaceId, { key, spaceId: file.spaceId, bytes });
      if (previewStore.openBytes) {
        saving.catch((err: unknown) => logger.debug({ err }, 'preview not cached'));
        return previewStore.openBytes(bytes);
      }
      const handle = await previewStore.open(await saving);
      if (!handle) throw new Error(`preview ${key} does not fit in limitBytes`);
      return handle;
    },
    setLimit: (limitBytes) =>
      runExclusive(async () => {
        store.setState({ limitBytes });
        await savedLimit.write(limitBytes);
        await saveRecords([]);
        await enforceLimit();
      }),
    retainSpaces,
    clear: () => retainSpaces([]),
    close() {
      isClosed = true;
      return runExclusive(() => saveRecords([]));
    },
  };
}
