import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { parseJson } from '@tuckloft/vault/disk/disk-files';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod';

const STORAGE_KEY = 'storage-mode';

const settingsSchema = z.object({
  /** The hub that the node serves on. Null while storage mode is off. */
  hubUrl: z.string().nullable(),
  /** Null until the node has run once. */
  nodeId: z.uuid().nullable(),
  /** Prefixes the node's secrets. The iOS keychain survives a reinstall, and the disk does not. */
  secretScope: z.uuid(),
});
export type StorageSettings = z.infer<typeof settingsSchema>;

export type SettingsStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;

export async function readStorageSettings(storage: SettingsStorage): Promise<StorageSettings> {
  const savedSettings = parseJson((await storage.getItem(STORAGE_KEY)) ?? '', settingsSchema);
  return savedSettings ?? { hubUrl: null, nodeId: null, secretScope: createUuid() };
}

export function writeStorageSettings(
  storage: SettingsStorage,
  settings: StorageSettings,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(settings));
}
