import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import type { Account } from '@tuckloft/core/client/account';
import type { DatabaseStore } from '@tuckloft/core/client/client-parts';
import type { Clock } from '@tuckloft/core/ports/clock';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { MemoryGallery } from '@tuckloft/dev/stand-ins/memory-gallery';
import { openBackupPhone, type BackupPhone } from '../system/backup-fixture';
import type { CleanupStack } from '../cleanup-stack';
import { startTestDevice } from '../system/client-fixture';
import type { TestHub } from '../system/hub-fixture';
import { blockWebRtc } from './simulated-network';

export interface SimulatedPhoneOptions {
  email: string;
  deviceName: string;
  clock: Clock;
  /** Changes the account that backing up and freeing use. */
  wrapBackupAccount?(account: Account): Account;
}

/** Databases in memory that outlive the app. `dropWrites` disconnects those that are open now. */
function createMemoryDatabases(cleanup: CleanupStack) {
  const databasesByName = new Map<string, SqlDatabase>();
  let processNumber = 0;
  const databases: DatabaseStore = {
    async openDatabase(name) {
      const database = databasesByName.get(name) ?? openSqliteDatabase(':memory:');
      databasesByName.set(name, database);
      const openerNumber = processNumber;
      return {
        ...database,
        async runBatch(statements) {
          if (openerNumber === processNumber) await database.runBatch(statements);
        },
        close: async () => undefined,
      };
    },
    deleteDatabase: async (name) => void databasesByName.delete(name),
  };
  cleanup.add(() => Promise.all([...databasesByName.values()].map((each) => each.close())));
  return { databases, dropWrites: () => void processNumber++ };
}

/** Signs in the real client. `setTarget` then opens the real backup engine on a gallery in memory. */
export async function startSimulatedPhone(
  cleanup: CleanupStack,
  hub: TestHub,
  options: SimulatedPhoneOptions,
) {
  const { databases, dropWrites } = createMemoryDatabases(cleanup);
  const device = await startTestDevice(cleanup, hub, {
    ...options,
    overrideParts: ({ network }) => ({
      databases,
      clock: options.clock,
      network: blockWebRtc(network),
    }),
  });
  const gallery = new MemoryGallery();
  const doneTransferIds = new Set<string>();
  let photos: BackupPhone | undefined;
  let targetSpaceId = '';

  async function openFeatures(): Promise<void> {
    const account = options.wrapBackupAccount?.(device.account) ?? device.account;
    account.transfers.store.subscribe(({ transfers }) => {
      for (const { id, state } of transfers) if (state === 'done') doneTransferIds.add(id);
    });
    photos = await openBackupPhone({ ...device, account }, targetSpaceId, { gallery });
  }

  const setOnline = (isOnline: boolean) => {
    if (isOnline !== device.account.networkMonitor.getState().isConnected) {
      device.switchNetwork(isOnline ? 'wifi' : 'offline');
    }
  };

  return {
    gallery,
    /** Every transfer that the user was ever shown as done. */
    doneTransferIds,
    setOnline,
    getAccount: () => device.account,
    listTransfers: () => device.account.transfers.store.getState().transfers,
    getPhotos(): BackupPhone {
      if (!photos) throw new Error('setTarget has not been called');
      return photos;
    },
    async setTarget(spaceId: string): Promise<void> {
      targetSpaceId = spaceId;
      await (photos ? photos.backup.updateSettings({ spaceId }) : openFeatures());
    },
    /** Ends the app without letting it save or send anything more, and starts it again. */
    async killApp(): Promise<void> {
      const wasOnline = device.account.networkMonitor.getState().isConnected;
      dropWrites();
      setOnline(false);
      await device.restart();
      await openFeatures();
      setOnline(wasOnline);
    },
  };
}

export type SimulatedPhone = Awaited<ReturnType<typeof startSimulatedPhone>>;
