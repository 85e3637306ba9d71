import { join } from 'node:path';
import { createNodeHasher } from '@tuckloft/agent/adapters/hasher';
import { createDatabaseStore } from '@tuckloft/agent/cli/database-store';
import { createDownloadDirectory } from '@tuckloft/agent/cli/local/download-directory';
import { createNodeNetwork } from '@tuckloft/agent/network/node-network';
import type { Account } from '@tuckloft/core/client/account';
import { createClient, type Client } from '@tuckloft/core/client/client';
import type { ClientParts } from '@tuckloft/core/client/client-parts';
import {
  createMemorySecureStore,
  type MemorySecureStore,
} from '@tuckloft/dev/stand-ins/memory-secure-store';
import { createNetworkCut } from '@tuckloft/dev/stand-ins/network-cut';
import { createRelaySwitch } from '@tuckloft/dev/stand-ins/relay-switch';
import {
  createSwitchableNetwork,
  type NetworkKind,
} from '@tuckloft/dev/stand-ins/switchable-network';
import type { CleanupStack } from '../cleanup-stack';
import { generateEmail, type TestHub } from './hub-fixture';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTestClock, type TestClock } from '../test-clock';
import { createTestLogger } from '../test-logger';

export interface TestDeviceOptions {
  /** Defaults to a new account. */
  email?: string;
  inviteCode?: string;
  deviceName?: string;
  /** Returns the parts to replace, usually wrappers of the real ones. */
  overrideParts?(parts: ClientParts): Partial<ClientParts>;
}

/** The app's client without its screens, on real SQLite files and sockets. */
export interface TestDevice {
  email: string;
  /** `start` creates a new one, so read it again after a restart. */
  readonly client: Client;
  /** Throws while signed out. */
  readonly account: Account;
  clock: TestClock;
  secureStore: MemorySecureStore;
  databaseDirectory: string;
  downloadDirectory: string;
  /** `offline` also cuts the open sockets and requests. */
  switchNetwork(kind: NetworkKind): void;
  setRelayForced(isForced: boolean): void;
  signIn(options?: Pick<TestDeviceOptions, 'email' | 'inviteCode'>): Promise<void>;
  stop(): Promise<void>;
  start(): Promise<void>;
  restart(): Promise<void>;
}

/** Starts a client and signs it in. Local URIs are absolute paths. */
export async function startTestDevice(
  cleanup: CleanupStack,
  hub: Pick<TestHub, 'url' | 'mail'>,
  options: TestDeviceOptions = {},
): Promise<TestDevice> {
  const directory = await createTemporaryDirectory(cleanup);
  const databaseDirectory = join(directory, 'databases');
  const downloadDirectory = join(directory, 'downloads');
  const clock = createTestClock();
  const secureStore = createMemorySecureStore();
  const networkMonitor = createSwitchableNetwork();
  const { network, setRelayForced } = createRelaySwitch(createNodeNetwork({ hubUrl: hub.url }));
  const parts: ClientParts = {
    ...createNetworkCut({ network, fetch, networkMonitor }),
    defaultHubUrl: hub.url,
    device: { name: options.deviceName ?? 'Test phone', platform: 'android' },
    runsBackgroundWork: true,
    secureStore,
    databases: createDatabaseStore(databaseDirectory),
    localFiles: createDownloadDirectory(downloadDirectory),
    networkMonitor,
    createHasher: createNodeHasher,
    clock,
    logger: createTestLogger('client').logger,
  };
  let client: Client | null = null;

  const device: TestDevice = {
    email: options.email ?? generateEmail(),
    get client() {
      if (!client) throw new Error('test device is stopped');
      return client;
    },
    get account() {
      const { account } = device.client.sessionStore.getState();
      if (!account) throw new Error('test device is not signed in');
      return account;
    },
    clock,
    secureStore,
    databaseDirectory,
    downloadDirectory,
    switchNetwork: networkMonitor.switchNetwork,
    setRelayForced,
    async signIn({ email = device.email, inviteCode } = {}) {
      await device.client.requestCode({ email, inviteCode });
      await device.client.verifyCode({
        email,
        inviteCode,
        code: hub.mail.findSignInCode(email) ?? '',
      });
      await device.account.nodes.refreshNodes();
    },
    async start() {
      client = await createClient({ ...parts, ...options.overrideParts?.(parts) });
    },
    async stop() {
      await client?.close();
      client = null;
    },
    async restart() {
      await device.stop();
      await device.start();
    },
  };
  cleanup.add(device.stop);
  await device.start();
  await device.signIn({ inviteCode: options.inviteCode });
  return device;
}
