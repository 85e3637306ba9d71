import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import type { NodeHealth, NodeReport } from '@tuckloft/core/contract/models/node-status';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ScannerState } from '../scanner/scanner';
import { countDamagedFiles } from '../scrub/damaged-files';
import { FREE_SPACE_MARGIN_BYTES } from '../storage/reserve';
import type { StorageServices } from '../storage-services';

const UPDATE_DELAY_MS = 250;
/** Other programs change the free space without any event. */
const UPDATE_INTERVAL_MS = 60_000;
const FULL_FREE_BYTES = 2 * FREE_SPACE_MARGIN_BYTES;
const NEARLY_FULL_FRACTION = 0.05;

/** Capacity, usage and health, for the hub and for `tuckloft status`. */
export interface NodeReporter {
  store: StoreApi<NodeReport>;
  /** For the features that own these fields. */
  setHealth(
    health: Partial<Pick<NodeHealth, 'lastScrubAt' | 'isScrubbing' | 'scrubPercent' | 'mirror'>>,
  ): void;
  updateReport(): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

const INITIAL_REPORT: NodeReport = {
  capacityBytes: 0,
  usedBytes: 0,
  spaceUsage: [],
  userUsage: [],
  health: {
    disk: 'missing',
    lastScrubAt: null,
    isScrubbing: false,
    damagedFileCount: 0,
    indexing: null,
    mirror: null,
  },
};

function getDiskSpaceState(freeBytes: number, capacityBytes: number): NodeHealth['disk'] {
  if (freeBytes < FULL_FREE_BYTES) return 'full';
  return freeBytes < capacityBytes * NEARLY_FULL_FRACTION ? 'nearlyFull' : 'ok';
}

/** Includes revoked members, whose private files stay. */
function listChargedUserIds(accessList: AccessList | null): string[] {
  if (!accessList) return [];
  const spaceOwnerIds = accessList.spaces.flatMap(({ ownerUserId }) => ownerUserId ?? []);
  return [...new Set([...accessList.users.map(({ userId }) => userId), ...spaceOwnerIds])];
}

export function createNodeReporter(
  services: StorageServices,
  scanner: StoreApi<ScannerState>,
): NodeReporter {
  const { disk, storage, usage, access } = services;
  const store = createStore<NodeReport>(() => INITIAL_REPORT);
  const task = createBackgroundTask({
    ...services,
    name: 'node report',
    retryDelayMs: UPDATE_INTERVAL_MS,
    async run() {
      await updateReport();
      task.schedule(UPDATE_INTERVAL_MS);
    },
  });
  for (const source of [storage.store, usage.store, access, scanner]) {
    source.subscribe(() => task.schedule(UPDATE_DELAY_MS));
  }

  function setHealth(health: Partial<NodeHealth>, totals?: Omit<NodeReport, 'health'>): void {
    const previous = store.getState();
    const report = { ...previous, ...totals, health: { ...previous.health, ...health } };
    if (JSON.stringify(report) !== JSON.stringify(previous)) store.setState(report);
  }

  async function updateReport(): Promise<void> {
    const { isOpen, isMissing } = storage.store.getState();
    if (isMissing) return setHealth({ disk: 'missing', indexing: null });
    if (!isOpen) return;
    const { freeBytes } = await disk.getVolume();
    const damagedFileCount = await countDamagedFiles(services);
    const { indexing, areFilesMissing } = scanner.getState();
    const usedBytes = usage.getUsedBytes();
    const capacityBytes = usedBytes + freeBytes;
    const userIds = listChargedUserIds(access.getState().accessList);
    setHealth(
      {
        disk: areFilesMissing ? 'filesMissing' : getDiskSpaceState(freeBytes, capacityBytes),
        damagedFileCount,
        indexing,
      },
      {
        capacityBytes,
        usedBytes,
        spaceUsage: storage.listServedSpaces().map(({ id }) => usage.getSpaceUsage(id)),
        userUsage: userIds.map((userId) => ({ userId, usedBytes: usage.getUserBytes(userId) })),
      },
    );
  }

  return {
    store,
    setHealth,
    updateReport,
    async start() {
      await updateReport();
      task.start(UPDATE_INTERVAL_MS);
    },
    stop: task.stop,
  };
}
