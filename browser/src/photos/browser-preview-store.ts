/// <reference lib="esnext.typedarrays" />
import { createBatcher } from '@tuckloft/core/async/batcher';
import { PREVIEW_MIME_TYPE } from '@tuckloft/core/contract/node/media-routes';
import type { PreviewHandle, PreviewStore } from '@tuckloft/core/ports/preview-store';
import { createStore, delMany, getMany, set } from 'idb-keyval';

const MAX_INLINE_BYTES = 128 * 1024;

function openBytes(bytes: Uint8Array): PreviewHandle {
  // An object URL costs several calls to another process, two of them blocking.
  if (bytes.byteLength <= MAX_INLINE_BYTES && 'toBase64' in Uint8Array.prototype)
    return { uri: `data:${PREVIEW_MIME_TYPE};base64,${bytes.toBase64()}`, release() {} };
  const uri = URL.createObjectURL(new Blob([bytes.slice()], { type: PREVIEW_MIME_TYPE }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export function openBrowserPreviewStore(accountId: string): PreviewStore {
  const store = createStore(`previews-${accountId}`, 'previews');
  // Thumbnails that arrive together are drawn in one render.
  const readBytes = createBatcher(Infinity, (_groupKey, keys: string[]) =>
    getMany<Uint8Array | undefined>(keys, store),
  );
  // Opening the database takes longer than a screen of reads. A read reports its failure.
  getMany([], store).catch(() => undefined);
  return {
    async open(key) {
      const bytes = await readBytes('', key);
      return bytes ? openBytes(bytes) : null;
    },
    openBytes,
    // Copied, because IndexedDB stores the whole buffer behind a view.
    write: (key, bytes) => set(key, bytes.slice(), store),
    remove: (keys) => delMany(keys, store),
  };
}
