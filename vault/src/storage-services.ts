import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import type { StoreApi } from 'zustand/vanilla';
import type { AccessState } from './access/access-store';
import { createGate, type Gate } from './access/gate';
import { createFileIndex } from './catalog/file-index';
import { createOutbox } from './catalog/outbox';
import { createWriter, type Writer, type WriterParts } from './catalog/writer';
import { createJournal } from './journal/journal';
import { createQuota, type Quota } from './quota/quota';
import { createUsageTracker } from './quota/usage-tracker';
import { createIndexConnection, type IndexConnection } from './storage/index-connection';
import { createStorageState } from './storage/storage-state';
import type { VaultParts } from './vault-context';

export type StorageParts = Pick<
  VaultParts,
  'disk' | 'indexFile' | 'stateStore' | 'createHasher' | 'clock' | 'logger'
>;

/** The layer that the catalog, uploads, history and the scanner are built on. */
export interface StorageServices extends WriterParts, StorageParts {
  access: StoreApi<AccessState>;
  gate: Gate;
  indexConnection: IndexConnection;
  database: SqlDatabase;
  writer: Writer;
  quota: Quota;
}

export function createStorageServices(
  parts: StorageParts,
  access: StoreApi<AccessState>,
): StorageServices {
  const indexConnection = createIndexConnection(parts.indexFile);
  const { database } = indexConnection;
  const storage = createStorageState(parts.disk, access);
  const index = createFileIndex(database, storage);
  const usage = createUsageTracker(database, access);
  const journal = createJournal({ ...parts, database, storage });
  const writerParts = { ...parts, storage, index, usage, journal, outbox: createOutbox(database) };
  return {
    ...writerParts,
    access,
    indexConnection,
    database,
    writer: createWriter(writerParts),
    quota: createQuota(usage, access),
    gate: createGate({
      access,
      clock: parts.clock,
      requireStorage: storage.requireOpen,
      isCopiedSpace: storage.isCopiedSpace,
      findFile: index.findFile,
    }),
  };
}
