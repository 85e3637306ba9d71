/**
 * Storage for tokens, keys and remote-app secrets. Keys match `[\w.-]+`.
 * `getItem` resolves to null only when the key is absent; it rejects while the store is locked.
 */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
