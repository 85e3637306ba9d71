import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Logger } from '@tuckloft/core/ports/logger';
import { Platform } from 'react-native';
import { version } from '../../../package.json';
import { openStorageMode, type StorageMode } from '../../features/storage-mode/storage-mode';
import type { AppParts } from '../../platform/create-app-runtime';
import { getPrivateDirectory } from '../files/private-directory';
import { dimScreen } from './dim-screen';
import { openPhoneDisk } from './phone-disk';
import { createPhoneMediaProcessor } from './phone-media-processor';

const INDEX_NAME = 'storage-index';

/** The node has no listener and no remote connector, so it offers no remote apps. */
export function openPhoneStorageMode(
  parts: Omit<AppParts, 'platform'>,
  logger: Logger,
): Promise<StorageMode> {
  const { device, databases, secureStore, network, networkMonitor, createHasher, clock } = parts;
  const root = getPrivateDirectory('storage');
  return openStorageMode({
    settingsStorage: AsyncStorage,
    secureStore,
    logger,
    dimScreen,
    openNodeParts: async () => ({
      name: device.name,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      agentVersion: version,
      disk: await openPhoneDisk(root, clock),
      indexFile: {
        open: () => databases.openDatabase(INDEX_NAME),
        delete: () => databases.deleteDatabase(INDEX_NAME),
      },
      mediaProcessor: createPhoneMediaProcessor(root, logger),
      network,
      networkMonitor,
      createHasher,
      clock,
    }),
  });
}
