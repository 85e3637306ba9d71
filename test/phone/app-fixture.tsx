import './native-view-mocks';

import { act, cleanup, render } from '@testing-library/react-native';
import { createNodeHasher } from '@tuckloft/agent/adapters/hasher';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import type { FilePlatform } from '@tuckloft/app/src/features/files/file-platform';
import { createPhotoPlatform } from '@tuckloft/app/src/features/photos/photo-platform';
import type { RemoteAppsPlatform } from '@tuckloft/app/src/features/remote-apps/remote-apps-platform';
import { openAppLog } from '@tuckloft/app/src/log/app-log';
import { PhoneApp } from '@tuckloft/app/src/phone/PhoneApp';
import type { AppRuntime } from '@tuckloft/app/src/platform/app-runtime';
import { createAppRuntime } from '@tuckloft/app/src/platform/create-app-runtime';
import type { NetworkParts } from '@tuckloft/core/link/network-parts';
import { systemClock } from '@tuckloft/core/ports/clock';
import { MemoryGallery } from '@tuckloft/dev/stand-ins/memory-gallery';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { createSwitchableNetwork } from '@tuckloft/dev/stand-ins/switchable-network';
import { createMemoryPreviewStore } from '../support/memory-preview-store';
import { createMemoryStorage } from '../support/memory-storage';
import { fetchStubResponse } from './hub-stub';

jest.mock('expo-video', () => ({}));
// No link opens here, and Babel takes long to transform its libraries.
jest.mock('@tuckloft/core/link/identity', () => ({
  generateIdentity: async () => ({}),
  serializeIdentity: () => '',
  parseIdentity: () => ({}),
}));
jest.mock('@tuckloft/core/routing/connection-manager', () => ({
  createConnectionManager: () => ({
    store: jest
      .requireActual<typeof import('zustand')>('zustand')
      .createStore(() => ({ statuses: {} })),
    connect: () => new Promise(() => {}),
    close() {},
  }),
}));

jest.useFakeTimers();

let runtime: AppRuntime;

afterEach(async () => {
  cleanup();
  await act(() => runtime.client.close());
});

/** Renders the phone app over the real client. No link opens, and no local file is used. */
export async function renderApp({ isSignedIn }: { isSignedIn: boolean }): Promise<void> {
  runtime = await createAppRuntime({
    defaultHubUrl: 'http://127.0.0.1',
    device: { name: 'Test phone', platform: 'other' },
    secureStore: createMemorySecureStore(),
    databases: {
      openDatabase: async () => openSqliteDatabase(':memory:'),
      deleteDatabase: jest.fn(),
    },
    fetch: fetchStubResponse,
    network: {} as NetworkParts,
    networkMonitor: createSwitchableNetwork(),
    createHasher: createNodeHasher,
    clock: systemClock,
    platform: {
      appVersion: '0.1.0',
      canChangeServer: true,
      log: await openAppLog(createMemoryStorage(), systemClock),
      exportTextFile: jest.fn(),
      files: {} as FilePlatform,
      photos: createPhotoPlatform({
        gallery: new MemoryGallery(),
        directories: null,
        readVideoFrame: jest.fn(),
        openPreviewStore: createMemoryPreviewStore,
      }),
      remoteApps: {} as RemoteAppsPlatform,
    },
  });
  if (isSignedIn) await runtime.client.verifyCode({ email: 'owner@example.com', code: '123456' });
  render(<PhoneApp getRuntime={async () => runtime} />);
}
