import { PREVIEW_MIME_TYPE } from '@tuckloft/core/contract/node/media-routes';
import type { PreviewHandle, PreviewStore } from '@tuckloft/core/ports/preview-store';
import { createStore, delMany, get, set } from 'idb-keyval';

function openBytes(bytes: Uint8Array): PreviewHandle {
  const uri = URL.createObjectURL(new Blob([bytes.slice()], { type: PREVIEW_MIME_TYPE }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export function openBrowserPreviewStore(accountId: string): PreviewStore {
  const store = createStore(`previews-${accountId}`, 'previews');
  return {
    async open(key) {
      const bytes = await get<Uint8Array>(key, store);
      return bytes ? openBytes(bytes) : null;
    },
    openBytes,
    // Copied, because IndexedDB stores the whole buffer behind a view.
    write: (key, bytes) => set(key, bytes.slice(), store),
    remove: (keys) => delMany(keys, store),
  };
}
