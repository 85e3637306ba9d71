import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSqliteDatabases } from '@tuckloft/app/src/adapters/sqlite-databases';
import { openAppLog } from '@tuckloft/app/src/log/app-log';
import type { AppParts } from '@tuckloft/app/src/platform/create-app-runtime';
import { systemClock } from '@tuckloft/core/ports/clock';
import Bowser from 'bowser';
import { version } from '../package.json';
import { createBrowserFilePlatform } from './files/browser-file-platform';
import { startHashWorker } from './hashing/worker-hasher';
import { createBrowserNetwork } from './network/browser-network';
import { createBrowserNetworkMonitor } from './network/network-monitor';
import { createBrowserPhotoPlatform } from './photos/browser-photo-platform';
import { browserRemoteAppsPlatform } from './remote-apps/browser-remote-apps-platform';
import { openBrowserSecureStore } from './secure-store';

/**
 * SQLite has a fixed pool of six files here, so temporary tables must not take one. Each page that
 * it reads or writes is a costly call to the browser, so pages are large.
 */
const SQLITE_PRAGMAS = 'PRAGMA temp_store = MEMORY; PRAGMA page_size = 32768;';

export async function createBrowserParts(): Promise<AppParts> {
  const [log, secureStore, network] = await Promise.all([
    openAppLog(AsyncStorage, systemClock),
    openBrowserSecureStore(),
    createBrowserNetwork(),
  ]);
  return {
    defaultHubUrl: location.origin,
    device: { platform: 'browser', name: getBrowserName() },
    secureStore,
    databases: createSqliteDatabases({ pragmas: SQLITE_PRAGMAS }),
    fetch: (url, init) => fetch(url, init),
    network,
    networkMonitor: createBrowserNetworkMonitor(),
    createHasher: startHashWorker(),
    clock: systemClock,
    platform: {
      appVersion: version,
      canChangeServer: false,
      log,
      exportTextFile,
      files: createBrowserFilePlatform({ logger: log }),
      photos: createBrowserPhotoPlatform(),
      remoteApps: browserRemoteAppsPlatform,
    },
  };
}

/** "Firefox on Windows" */
function getBrowserName(): string {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  return [browser.name || 'Browser', os.name].filter(Boolean).join(' on ');
}

async function exportTextFile(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
  link.click();
  URL.revokeObjectURL(link.href);
}
