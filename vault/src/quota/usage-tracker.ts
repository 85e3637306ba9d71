import type { Category } from '@tuckloft/core/contract/models/file-entry';
import type { SpaceUsage } from '@tuckloft/core/contract/models/node-status';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { sumSizeBytes } from '@tuckloft/core/rules/total-size';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccessState } from '../access/access-store';

interface UsageRow {
  spaceId: string;
  userId: string;
  kind: Category | 'trash' | 'versions';
  fileCount: number;
  sizeBytes: number;
}

/** Used bytes as of the last commit. They include the trash and old versions. */
export interface UsageTracker {
  store: StoreApi<{ rows: UsageRow[] }>;
  refresh(): Promise<void>;
  getUsedBytes(): number;
  /** The user's private space, and what they added to the shared one. */
  getUserBytes(userId: string): number;
  getSpaceUsage(spaceId: string): SpaceUsage;
}

function sumBytes(rows: UsageRow[]): number {
  return sumSizeBytes(rows);
}

export function createUsageTracker(
  database: SqlDatabase,
  access: StoreApi<AccessState>,
): UsageTracker {
  const store = createStore<{ rows: UsageRow[] }>(() => ({ rows: [] }));

  function getChargedUserId(row: UsageRow): string | null | undefined {
    const space = access.getState().accessList?.spaces.find(({ id }) => id === row.spaceId);
    return space?.kind === 'shared' ? row.userId : space?.ownerUserId;
  }

  return {
    store,
    async refresh() {
      store.setState({ rows: await database.queryRows<UsageRow>('SELECT * FROM usage') });
    },
    getUsedBytes: () => sumBytes(store.getState().rows),
    getUserBytes: (userId) =>
      sumBytes(store.getState().rows.filter((row) => getChargedUserId(row) === userId)),
    getSpaceUsage(spaceId) {
      const bytesByCategory = { image: 0, video: 0, music: 0, document: 0, other: 0 };
      const usage = { spaceId, fileCount: 0, bytesByCategory, trashBytes: 0, versionBytes: 0 };
      for (const row of store.getState().rows) {
        if (row.spaceId !== spaceId) continue;
        if (row.kind === 'trash') usage.trashBytes += row.sizeBytes;
        else if (row.kind === 'versions') usage.versionBytes += row.sizeBytes;
        else {
          bytesByCategory[row.kind] += row.sizeBytes;
          usage.fileCount += row.fileCount;
        }
      }
      return usage;
    },
  };
}
