import { createBatcher } from '@tuckloft/core/async/batcher';
import type { Logger } from '@tuckloft/core/ports/logger';
import { clear, delMany, get, setMany, type UseStore } from 'idb-keyval';
import pLimit from 'p-limit';

/** Something that the page holds, and loses on reload. `load` must not reject. */
interface Original<Value = unknown> {
  sizeBytes: number;
  load(): Promise<Value>;
}

export type CopyStore = ReturnType<typeof createCopyStore>;

type PendingCopy = [key: string, original: Original];

const SAVE_BATCH_COUNT = 200;
const SAVE_BATCH_BYTES = 16 * 1024 * 1024;
const LOADS_IN_FLIGHT = 2;

/** Copies originals to IndexedDB in the background. One that does not fit lasts as long as the tab. */
export function createCopyStore(savedCopies: UseStore, logger: Logger) {
  const unsavedOriginals = new Map<string, Original>();
  const keysToSave: string[] = [];
  const runExclusive = pLimit(1);
  const limitLoads = pLimit(LOADS_IN_FLIGHT);
  const deleteCopy = createBatcher(Infinity, async (_groupKey, keys: string[]) => {
    await runExclusive(() => delMany(keys, savedCopies));
    return keys;
  });

  /** Takes the last originals first, because the first ones may be uploaded before their turn. */
  function takeSaveBatch(): PendingCopy[] {
    const copies: PendingCopy[] = [];
    let sizeBytes = 0;
    for (const key of keysToSave.slice(-SAVE_BATCH_COUNT).reverse()) {
      const original = unsavedOriginals.get(key);
      sizeBytes += original?.sizeBytes ?? 0;
      if (sizeBytes > SAVE_BATCH_BYTES && copies.length > 0) break;
      keysToSave.pop();
      if (original) copies.push([key, original]);
    }
    return copies;
  }

  async function loadEntry([key, original]: PendingCopy): Promise<[string, unknown]> {
    return [key, await original.load()];
  }

  async function saveCopies(copies: PendingCopy[]): Promise<void> {
    const sizeBytes = copies.reduce((sum, [, original]) => sum + original.sizeBytes, 0);
    try {
      // Leaves half of the origin's free quota to the queue and the file index.
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      if (usage + sizeBytes > quota / 2) return;
      await setMany(await limitLoads.map(copies, loadEntry), savedCopies);
      for (const [key] of copies) unsavedOriginals.delete(key);
    } catch (err) {
      // One unreadable file fails the whole transaction.
      if (copies.length > 1) for (const copy of copies) await saveCopies([copy]);
      else logger.warn({ err, sizeBytes }, 'picked file will not survive a reload');
    }
  }

  function saveNextBatch(): Promise<void> {
    const copies = takeSaveBatch();
    if (keysToSave.length > 0) void runExclusive(saveNextBatch);
    return saveCopies(copies);
  }

  return {
    add(key: string, original: Original): void {
      unsavedOriginals.set(key, original);
      if (keysToSave.push(key) === 1) void runExclusive(saveNextBatch);
    },
    /** Loads the original, or its copy. Resolves to undefined when a reload came before the copy. */
    load<Value>(key: string): Promise<Value | undefined> {
      const original = unsavedOriginals.get(key) as Original<Value> | undefined;
      return original?.load() ?? get<Value>(key, savedCopies);
    },
    async remove(key: string): Promise<void> {
      unsavedOriginals.delete(key);
      await deleteCopy('', key);
    },
    removeAll(): Promise<void> {
      unsavedOriginals.clear();
      return runExclusive(() => clear(savedCopies));
    },
  };
}
