import { getOriginSettings } from '@tuckloft/dev/server/dev-origins';
import { startDevServer } from '@tuckloft/dev/server/dev-server';
import { findLatestSignInCode } from '@tuckloft/dev/server/dev-state';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { createTestStore } from '@tuckloft/dev/stand-ins/test-store';
import type { Browser } from 'playwright-core';
import { launchChromium } from './chromium';
import type { CleanupStack } from '../cleanup-stack';
import { DEV_APP_EXPORT_DIRECTORY } from './dev-app-export';
import { startTestHub, type TestHub, type TestHubOptions } from '../system/hub-fixture';
import { createTemporaryDirectory } from '../temporary-directory';

export interface BrowserStack {
  hub: TestHub;
  appUrl: string;
  /** Starts empty. The dev app fills its gallery from here each time a page loads. */
  galleryDirectory: string;
  browser: Browser;
}

/** Starts a real hub, the dev server with the dev app, and Chromium. */
export async function startBrowserStack(
  cleanup: CleanupStack,
  hubOptions: TestHubOptions = {},
): Promise<BrowserStack> {
  const port = await findFreePort();
  const appUrl = `http://127.0.0.1:${port}`;
  const hubPort = await findFreePort();
  const store = await createTestStore();
  const hub = await startTestHub(cleanup, {
    ...hubOptions,
    environment: {
      ...store.environment,
      PORT: String(hubPort),
      ...getOriginSettings(port, hubPort),
      ...hubOptions.environment,
    },
  });
  const galleryDirectory = await createTemporaryDirectory(cleanup);
  const metroUrl = process.env.METRO_URL;
  const devServer = await startDevServer({
    port,
    appSource: metroUrl ? { metroUrl } : { exportDirectory: DEV_APP_EXPORT_DIRECTORY },
    galleryDirectory,
    store,
    getState: () => ({
      hubUrl: hub.url,
      latestSignInCode: findLatestSignInCode(hub.mail),
      pairingCodes: [],
      testLoginEmail: null,
      remoteAppSecrets: {},
    }),
  });
  cleanup.add(devServer.close);
  return { hub, appUrl, galleryDirectory, browser: await launchChromium(cleanup) };
}
