import { migrateDatabase, type Migration } from '../database/migrate-database';
import type { SecureStore } from '../ports/secure-store';
import type { SqlDatabase } from '../ports/sql-database';

const MIGRATIONS: Migration[] = [['CREATE TABLE secure_keys (key TEXT PRIMARY KEY)']];

export interface ErasableSecureStore extends SecureStore {
  deleteAllItems(): Promise<void>;
}

export function scopeSecureStore(store: SecureStore, scope: string): SecureStore {
  return {
    getItem: (key) => store.getItem(`${scope}.${key}`),
    setItem: (key, value) => store.setItem(`${scope}.${key}`, value),
    deleteItem: (key) => store.deleteItem(`${scope}.${key}`),
  };
}

/** A secure store cannot list its keys, so they are recorded in `database` before each write. */
export async function openErasableSecureStore(
  store: SecureStore,
  database: SqlDatabase,
): Promise<ErasableSecureStore> {
  await migrateDatabase(database, 'secure_keys', MIGRATIONS);

  async function deleteItem(key: string): Promise<void> {
    await store.deleteItem(key);
    await database.runBatch([{ sql: 'DELETE FROM secure_keys WHERE key = ?', params: [key] }]);
  }

  return {
    getItem: store.getItem,
    async setItem(key, value) {
      await database.runBatch([
        { sql: 'INSERT OR IGNORE INTO secure_keys VALUES (?)', params: [key] },
      ]);
      await store.setItem(key, value);
    },
    deleteItem,
    async deleteAllItems() {
      const rows = await database.queryRows<{ key: string }>('SELECT key FROM secure_keys');
      for (const { key } of rows) await deleteItem(key);
    },
  };
}
