import type { SecureStore } from '@tuckloft/core/ports/secure-store';

export interface MemorySecureStore extends SecureStore {
  items: Map<string, string>;
  /** While locked, every call rejects, as a phone's keychain does before its first unlock. */
  setLocked(isLocked: boolean): void;
}

export function createMemorySecureStore(): MemorySecureStore {
  const items = new Map<string, string>();
  let isLocked = false;

  function getUnlockedItems(): Map<string, string> {
    if (isLocked) throw new Error('secure store is locked');
    return items;
  }

  return {
    items,
    setLocked(value) {
      isLocked = value;
    },
    getItem: async (key) => getUnlockedItems().get(key) ?? null,
    async setItem(key, value) {
      getUnlockedItems().set(key, value);
    },
    async deleteItem(key) {
      getUnlockedItems().delete(key);
    },
  };
}
