import type { PreviewStore } from '@tuckloft/core/ports/preview-store';

/** A handle's `uri` is its key in `items`. */
export function createMemoryPreviewStore(): PreviewStore & { items: Map<string, Uint8Array> } {
  const items = new Map<string, Uint8Array>();
  return {
    items,
    open: async (key) => (items.has(key) ? { uri: key, release: () => {} } : null),
    write: async (key, bytes) => void items.set(key, bytes),
    remove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
