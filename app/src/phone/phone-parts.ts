import { mkdir } from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { displayNameSchema } from '@tuckloft/core/contract/models/fields';
import { systemClock } from '@tuckloft/core/ports/clock';
import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';
import { version } from '../../package.json';
import { createSqliteDatabases } from '../adapters/sqlite-databases';
import { openAppLog } from '../log/app-log';
import type { AppParts } from '../platform/create-app-runtime';
import { createPhoneFilePlatform } from './files/phone-file-platform';
import { getPrivateDirectory } from './files/private-directory';
import { createPhoneHasher } from './network/hasher';
import { createPhoneNetworkMonitor } from './network/network-monitor';
import { createPhoneNetwork } from './network/phone-network';
import { createPhoneNotifier } from './notifier';
import { createPhonePhotoPlatform } from './photos/phone-photo-platform';
import { createPhonePurchaseStore } from './purchase-store';
import { phoneQrScanner } from './qr-scanner';
import { phoneRemoteAppsPlatform } from './remote-apps/phone-remote-apps-platform';
import { phoneSecureStore } from './secure-store';
import { exportTextFile, shareText } from './sharing';
import { openPhoneStorageMode } from './storage-mode/phone-storage-mode';

export async function createPhoneParts(): Promise<AppParts> {
  const clock = systemClock;
  const log = await openAppLog(AsyncStorage, clock);
  await createPrivateDirectory();
  const clientParts: Omit<AppParts, 'platform'> = {
    defaultHubUrl: process.env.EXPO_PUBLIC_HUB_URL ?? null,
    device: describeDevice(),
    secureStore: phoneSecureStore,
    databases: createSqliteDatabases({
      pragmas: 'PRAGMA journal_mode = WAL;',
      directory: getPrivateDirectory('databases').uri,
    }),
    fetch,
    network: createPhoneNetwork(),
    networkMonitor: await createPhoneNetworkMonitor(),
    createHasher: createPhoneHasher,
    clock,
  };
  return {
    ...clientParts,
    platform: {
      appVersion: version,
      canChangeServer: true,
      log,
      exportTextFile,
      shareText,
      qrScanner: phoneQrScanner,
      purchaseStore: createPhonePurchaseStore(),
      notifier: await createPhoneNotifier(),
      storageMode: await openPhoneStorageMode(clientParts, log),
      files: createPhoneFilePlatform({ clock, logger: log }),
      photos: createPhonePhotoPlatform(),
      remoteApps: phoneRemoteAppsPlatform,
    },
  };
}

/** Expo cannot exclude a directory from iCloud backups. On Android, `allowBackup` is off. */
function createPrivateDirectory(): Promise<void> {
  const path = decodeURIComponent(new URL(getPrivateDirectory().uri).pathname);
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}

function describeDevice(): AppParts['device'] {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // iOS gives apps only the generic name "iPhone", so the model says more.
  const name = platform === 'ios' ? modelName : deviceName;
  return { platform, name: displayNameSchema.catch('Phone').parse(name) };
}
