import type { SecureStore } from '@tuckloft/core/ports/secure-store';
import { createStore, del, get, set, type UseStore } from 'idb-keyval';

const ALGORITHM = 'AES-GCM';
const IV_LENGTH = 12;
/** Contains a space, so that it cannot collide with the key of an item. */
const ENCRYPTION_KEY_NAME = 'encryption key';

interface EncryptedItem {
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

/** Keeps secrets in IndexedDB, encrypted under a key that scripts can use but not export. */
export async function openBrowserSecureStore(): Promise<SecureStore> {
  const store = createStore('secure-store', 'items');
  const encryptionKey = await loadEncryptionKey(store);
  const encoder = new TextEncoder();

  // The item's key is authenticated, so a ciphertext cannot be moved to another item.
  const getParams = (key: string, iv: EncryptedItem['iv']): AesGcmParams => ({
    name: ALGORITHM,
    iv,
    additionalData: encoder.encode(key),
  });

  return {
    async getItem(key) {
      const item = await get<EncryptedItem>(key, store);
      if (!item) return null;
      const plaintext = await crypto.subtle.decrypt(
        getParams(key, item.iv),
        encryptionKey,
        item.ciphertext,
      );
      return new TextDecoder().decode(plaintext);
    },
    async setItem(key, value) {
      const iv = crypto.getRandomValues(new Uint8Array(IV_LENGTH));
      const ciphertext = await crypto.subtle.encrypt(
        getParams(key, iv),
        encryptionKey,
        encoder.encode(value),
      );
      await set(key, { iv, ciphertext } satisfies EncryptedItem, store);
    },
    deleteItem: (key) => del(key, store),
  };
}

async function loadEncryptionKey(store: UseStore): Promise<CryptoKey> {
  const savedKey = await get<CryptoKey>(ENCRYPTION_KEY_NAME, store);
  if (savedKey) return savedKey;
  const isExtractable = false;
  const key = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, isExtractable, [
    'encrypt',
    'decrypt',
  ]);
  await set(ENCRYPTION_KEY_NAME, key, store);
  return key;
}
