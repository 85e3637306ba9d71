import { PREVIEW_MIME_TYPE } from '@tuckloft/core/contract/node/media-routes';
import type { PreviewStore } from '@tuckloft/core/ports/preview-store';
import { createStore, delMany, get, set } from 'idb-keyval';

export function openBrowserPreviewStore(accountId: string): PreviewStore {
  const store = createStore(`previews-${accountId}`, 'previews');
  return {
    async open(key) {
      const bytes = await get<Uint8Array<ArrayBuffer>>(key, store);
      if (!bytes) return null;
      const uri = URL.createObjectURL(new Blob([bytes], { type: PREVIEW_MIME_TYPE }));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    // Copied, because IndexedDB stores the whole buffer behind a view.
    write: (key, bytes) => set(key, bytes.slice(), store),
    remove: (keys) => delMany(keys, store),
  };
}
