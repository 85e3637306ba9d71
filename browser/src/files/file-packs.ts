import { createBatcher } from '@tuckloft/core/async/batcher';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSource } from '@tuckloft/core/ports/local-files';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { del, get, set, type UseStore } from 'idb-keyval';
import type { CopyStore } from './copy-store';
import { createBrowserFileSource } from './file-source';

export const FILES_PER_PACK = 64;
const READ_AHEAD_PACK_COUNT = 4;
/** Also covers the queue's window, so that retries in any order share their reads. */
const CACHED_PACK_COUNT = 16;
const PACK_SCHEME = 'packed:';

/** Null stands for a file that could not be read. */
type Pack = ({ bytes: Uint8Array; modifiedAtMs: number } | null)[];

export const isPackedUri = (localUri: string) => localUri.startsWith(PACK_SCHEME);

function parseUri(localUri: string) {
  const [packKey = '', index] = localUri.split('#');
  return { packKey, index: Number(index) };
}

const getFileCount = (packKey: string) => Number(packKey.split('/')[1]);

const sumFileSizes = (files: File[]) => files.reduce((sum, { size }) => sum + size, 0);

export async function readPack(files: File[]): Promise<Pack> {
  try {
    const buffer = await new Blob(files).arrayBuffer();
    // A browser that reads a resized file would shift every file after it.
    if (buffer.byteLength !== sumFileSizes(files)) throw new TuckloftError('source_changed');
    let offset = 0;
    return files.map(({ size, lastModified }) => {
      const bytes = new Uint8Array(buffer, offset, size);
      offset += size;
      return { bytes, modifiedAtMs: lastModified };
    });
  } catch {
    // The browser refuses the whole read when one of the files has changed.
    if (files.length === 1) return [null];
    return (await Promise.all(files.map((file) => readPack([file])))).flat();
  }
}

/**
 * Each read, copy and deletion is a call to another process, which costs more than a small file's
 * content. So small files are handled in packs, and a pack is deleted with its last file.
 */
export function createFilePacks(copies: CopyStore, releaseStore: UseStore) {
  const originals = new Map<string, File[]>();
  const cachedPacks = new Map<string, Promise<Pack | undefined>>();

  function loadPack(packKey: string): Promise<Pack | undefined> {
    const cachedPack = cachedPacks.get(packKey);
    if (cachedPack) return cachedPack;
    const pack = copies.load<Pack>(packKey);
    pack.catch(() => cachedPacks.delete(packKey));
    cachedPacks.set(packKey, pack);
    for (const key of [...cachedPacks.keys()].slice(0, -CACHED_PACK_COUNT)) cachedPacks.delete(key);
    return pack;
  }

  function readAhead(packKey: string): void {
    const packKeys = [...originals.keys()];
    const nextKeys = packKeys.slice(packKeys.indexOf(packKey) + 1).slice(0, READ_AHEAD_PACK_COUNT);
    for (const key of nextKeys) void loadPack(key);
  }

  // Releases are saved, because a pack's last file may be released after a reload.
  const releaseFile = createBatcher(Infinity, async (packKey, indexes: number[]) => {
    const releasesKey = `${packKey}/released`;
    const earlierIndexes = (await get<Set<number>>(releasesKey, releaseStore)) ?? [];
    const releasedIndexes = new Set([...earlierIndexes, ...indexes]);
    if (releasedIndexes.size < getFileCount(packKey)) {
      await set(releasesKey, releasedIndexes, releaseStore);
    } else {
      originals.delete(packKey);
      cachedPacks.delete(packKey);
      await Promise.all([copies.remove(packKey), del(releasesKey, releaseStore)]);
    }
    return indexes;
  });

  return {
    /** Returns the URI of each file. */
    addPack(files: File[]): string[] {
      const packKey = `${PACK_SCHEME}${crypto.randomUUID()}/${files.length}`;
      originals.set(packKey, files);
      copies.add(packKey, { sizeBytes: sumFileSizes(files), load: () => readPack(files) });
      return files.map((_, index) => `${packKey}#${index}`);
    },
    async findSource(localUri: string): Promise<FileSource | undefined> {
      const { packKey, index } = parseUri(localUri);
      const pack = loadPack(packKey);
      if (index === 0 && originals.has(packKey)) readAhead(packKey);
      const packedFile = (await pack)?.[index];
      if (!packedFile) {
        const original = originals.get(packKey)?.[index];
        return original && createBrowserFileSource(original);
      }
      const { bytes, modifiedAtMs } = packedFile;
      return {
        stat: async () => ({ sizeBytes: bytes.byteLength, modifiedAtMs }),
        read: (offset) => streamBytes(bytes.slice(offset)),
      };
    },
    async releaseSource(localUri: string): Promise<void> {
      const { packKey, index } = parseUri(localUri);
      await releaseFile(packKey, index);
    },
    forgetPacks(): void {
      originals.clear();
      cachedPacks.clear();
    },
  };
}
