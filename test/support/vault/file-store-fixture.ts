import { randomUUID } from 'node:crypto';
import { createNodeHasher } from '@tuckloft/agent/adapters/hasher';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { createNodeIndexFile } from '@tuckloft/agent/disk/node-index-file';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import type { Role } from '@tuckloft/core/contract/models/membership';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import type { AccessState } from '@tuckloft/vault/access/access-store';
import type { ListedUser } from '@tuckloft/vault/access/gate';
import type { Disk } from '@tuckloft/vault/disk/disk';
import { createFileStore } from '@tuckloft/vault/file-store';
import { connectToHandlers } from '@tuckloft/vault/handler-connection';
import { createStorageLifecycle } from '@tuckloft/vault/storage/storage-lifecycle';
import type { IndexFile, UploadPermits } from '@tuckloft/vault/vault-context';
import { createStore } from 'zustand/vanilla';
import type { CleanupStack } from '../cleanup-stack';
import { createSpaceClient } from './space-client';
import { createTemporaryDirectory } from '../temporary-directory';
import { createTestClock } from '../test-clock';
import { createTestLogger } from '../test-logger';
import { waitForState } from '../wait-for-state';

export interface TestUser extends ListedUser {
  publicKey: string;
  spaceId: string;
}

function createUser(role: Role, deviceName: string): TestUser {
  const publicKey = role.padEnd(43, '_');
  const devices = [{ publicKey, name: deviceName }];
  return {
    userId: randomUUID(),
    email: `${role}@example.com`,
    role,
    quotaBytes: null,
    devices,
    publicKey,
    spaceId: randomUUID(),
  };
}

export const OWNER = createUser('owner', 'Pixel 8');
export const WRITER = createUser('readwrite', 'iPhone');
export const READER = createUser('read', 'Tablet');
export const SHARED_SPACE_ID = randomUUID();

export const ACCESS_LIST: AccessList = {
  pairingId: randomUUID(),
  version: 1,
  nodeId: randomUUID(),
  nodeName: 'Study PC',
  quotaBytes: null,
  isSharedSpaceEnabled: true,
  isReadOnly: false,
  users: [OWNER, WRITER, READER],
  spaces: [
    { id: SHARED_SPACE_ID, kind: 'shared', ownerUserId: null, ownerEmail: null },
    ...[OWNER, WRITER].map(({ spaceId, userId, email }) => ({
      id: spaceId,
      kind: 'private' as const,
      ownerUserId: userId,
      ownerEmail: email,
    })),
  ],
  erasableSpaceIds: [],
  mirrorTarget: null,
  mirrorSources: [],
};

const NO_PERMITS: UploadPermits = {
  verifyPermit: () => Promise.reject(new TuckloftError('forbidden')),
  hasPermit: async () => false,
};

/** An index in memory that, like a file, is still there after it has been closed. */
export function createMemoryIndexFile(cleanup: CleanupStack): IndexFile {
  let database = openSqliteDatabase(':memory:');
  cleanup.add(() => database.close());
  return {
    open: async () => ({ ...database, close: async () => undefined }),
    async delete() {
      await database.close();
      database = openSqliteDatabase(':memory:');
    },
  };
}

export interface TestFileStoreOptions {
  disk?: Disk;
  indexFile?: IndexFile;
  accessList?: Partial<AccessList>;
}

/** Runs the storage half of a paired node, with no hub or link. The members' lease never ends. */
export async function startTestFileStore(
  cleanup: CleanupStack,
  options: TestFileStoreOptions = {},
) {
  const { disk = createMemoryDisk(), indexFile = createMemoryIndexFile(cleanup) } = options;
  const clock = createTestClock();
  const { logger } = createTestLogger('file-store');
  const parts = {
    disk,
    indexFile,
    clock,
    logger,
    createHasher: createNodeHasher,
    stateStore: createMemorySecureStore(),
  };
  const access = createStore<AccessState>(() => ({ accessList: null, leaseStartedAtMs: Infinity }));

  async function startInstance() {
    const fileStore = createFileStore(parts, access, () => NO_PERMITS);
    const lifecycle = createStorageLifecycle(fileStore.services, fileStore.features);
    cleanup.add(lifecycle.stop);
    await lifecycle.start();
    if (!access.getState().accessList) {
      access.setState({ accessList: { ...ACCESS_LIST, ...options.accessList } });
      await lifecycle.reconcile();
    }
    if (fileStore.services.storage.store.getState().isOpen) {
      await waitForState(fileStore.scanner.store, ({ fullScanCount }) => fullScanCount > 0);
    }
    return { ...fileStore, lifecycle };
  }

  let instance = await startInstance();
  const openSpace = ({ publicKey }: Pick<TestUser, 'publicKey'>, spaceId: string) =>
    createSpaceClient(
      connectToHandlers(() => instance.handlers, publicKey),
      spaceId,
    );
  const shared = openSpace(OWNER, SHARED_SPACE_ID);

  return {
    disk,
    indexFile,
    clock,
    access,
    /** The shared space, as the owner. */
    shared,
    openSpace,
    getInstance: () => instance,
    stop: () => instance.lifecycle.stop(),
    /** Runs `whileStopped` between the stop and the start. */
    async restart(whileStopped?: () => unknown) {
      await instance.lifecycle.stop();
      await whileStopped?.();
      instance = await startInstance();
    },
    async changeAccessList(changes: Partial<AccessList>) {
      access.setState({ accessList: { ...ACCESS_LIST, ...changes } });
      await instance.lifecycle.reconcile();
    },
    scanDisk: (decision: 'rescan' | 'forget' = 'rescan') =>
      shared.connection.call('POST /storage/missing-files', { decision }),
    async getReport() {
      await instance.reporter.updateReport();
      return instance.reporter.store.getState();
    },
  };
}

export type TestFileStore = Awaited<ReturnType<typeof startTestFileStore>>;

export async function startFileStoreOnRealDisk(cleanup: CleanupStack) {
  const directory = await createTemporaryDirectory(cleanup);
  const store = await startTestFileStore(cleanup, {
    disk: createNodeDisk(directory),
    indexFile: createNodeIndexFile(directory),
  });
  return { ...store, directory };
}
