import type { PhotoPlatform } from '@tuckloft/app/src/features/photos/photo-platform';
import type { AppRuntime } from '@tuckloft/app/src/platform/app-runtime';
import { createAppRuntime, type AppParts } from '@tuckloft/app/src/platform/create-app-runtime';
import { createBrowserParts } from '@tuckloft/browser/src/browser-parts';
import { createNetworkCut } from '@tuckloft/dev/stand-ins/network-cut';
import { createRelaySwitch } from '@tuckloft/dev/stand-ins/relay-switch';
import { createSwitchableNetwork } from '@tuckloft/dev/stand-ins/switchable-network';
import { fetchDevState } from './dev-api';
import type { DevControls } from './dev-controls';
import type { DevSwitches } from './dev-switches';
import type { SampleGallery } from './photos/sample-gallery';
import { saveSampleSecrets } from './remote-apps/save-sample-secrets';
import { createLocalPushChannel } from './stand-ins/local-push-channel';
import { openMemoryStorageMode } from './stand-ins/memory-storage-mode';
import { createPanelNotifier } from './stand-ins/panel-notifier';
import { createSimulatedScanner } from './stand-ins/simulated-scanner';
import { createTestPurchaseStore } from './stand-ins/test-purchase-store';

/** Builds the app from the browser's real adapters and stand-ins for what only a phone has. */
export async function createDevRuntime(
  switches: DevSwitches,
  photos: PhotoPlatform & { gallery: SampleGallery },
): Promise<AppRuntime> {
  const [devState, browserParts] = await Promise.all([fetchDevState(), createBrowserParts()]);
  const parts = { ...browserParts, ...createSwitchedNetwork(browserParts, switches) };
  const runtime = await createAppRuntime({
    ...parts,
    defaultHubUrl: devState.hubUrl,
    platform: {
      ...browserParts.platform,
      canChangeServer: true,
      qrScanner: createSimulatedScanner(switches),
      purchaseStore: createTestPurchaseStore(switches),
      notifier: createPanelNotifier(switches, browserParts.clock),
      createPushChannel: createLocalPushChannel,
      storageMode: await openMemoryStorageMode(parts),
      photos,
    },
  });

  const { client, platform } = runtime;
  client.sessionStore.subscribe(({ account }) => {
    if (!account || account.userStore.getState().user.email !== devState.testLoginEmail) return;
    saveSampleSecrets(account, devState.remoteAppSecrets).catch(console.error);
  });
  const controls: DevControls = {
    switches,
    gallery: photos.gallery,
    client,
    readLog: platform.log.readText,
  };
  window.tuckloftDev = controls;
  return runtime;
}

function createSwitchedNetwork({ network, fetch }: AppParts, switches: DevSwitches) {
  const networkMonitor = createSwitchableNetwork(switches.getState().network);
  const relaySwitch = createRelaySwitch(network);
  switches.subscribe((state, previous) => {
    if (state.network !== previous.network) networkMonitor.switchNetwork(state.network);
    if (state.isRelayForced !== previous.isRelayForced)
      relaySwitch.setRelayForced(state.isRelayForced);
  });
  return {
    networkMonitor,
    ...createNetworkCut({ network: relaySwitch.network, fetch, networkMonitor }),
  };
}
