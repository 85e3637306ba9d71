import AsyncStorage from '@react-native-async-storage/async-storage';
import { wrapDatabase } from '@tuckloft/app/src/adapters/sqlite-databases';
import {
  openStorageMode,
  type StorageMode,
} from '@tuckloft/app/src/features/storage-mode/storage-mode';
import type { AppParts } from '@tuckloft/app/src/platform/create-app-runtime';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

/**
 * Runs the real node on a disk, index and key that exist only in memory, so a reload starts a new,
 * unpaired node. It renders no previews.
 */
export function openMemoryStorageMode(parts: AppParts): Promise<StorageMode> {
  const { network, networkMonitor, createHasher, clock, platform } = parts;
  const disk = createMemoryDisk({ isDurable: false });
  return openStorageMode({
    settingsStorage: AsyncStorage,
    secureStore: createMemorySecureStore(),
    logger: platform.log,
    // A page cannot change the brightness.
    dimScreen: async () => async () => {},
    openNodeParts: async () => ({
      name: 'Spare phone',
      platform: 'android',
      agentVersion: platform.appVersion,
      disk,
      indexFile: {
        open: async () => wrapDatabase(await openDatabaseAsync(':memory:')),
        delete: async () => {},
      },
      network,
      networkMonitor,
      createHasher,
      clock,
    }),
  });
}
