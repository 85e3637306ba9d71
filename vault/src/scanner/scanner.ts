import type { NodeHealth } from '@tuckloft/core/contract/models/node-status';
import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import { HOUR_MS } from '@tuckloft/core/rules/durations';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createBackgroundTask } from '../background-task';
import type { StorageServices } from '../storage-services';
import type { StorageFeature } from '../vault-context';
import { getFolderKey, type FolderReference } from './folder-diff';
import { createFolderWatches } from './folder-watches';
import { createMissingFilePolicy, type MissingEntries } from './missing-files';
import { indexChangedFiles, walkFolders, type ScanOptions, type ScanTarget } from './scan-pass';

const MIN_SCAN_DELAY_MS = 300;
const MAX_SCAN_DELAY_MS = 3_000;
const FULL_SCAN_INTERVAL_MS = HOUR_MS;
const MIN_UNWATCHED_INTERVAL_MS = 30_000;
const RETRY_DELAY_MS = 5_000;
const HELD_RECHECK_INTERVAL_MS = 60_000;
/** Smaller amounts of work finish too quickly to be worth showing. */
const MIN_REPORTED_FILE_COUNT = 20;

export interface ScannerState {
  indexing: NodeHealth['indexing'];
  /** True while deletions wait for the owner. A second copy must not follow the disk meanwhile. */
  areFilesMissing: boolean;
  /** Passes over everything that have finished since the node started. */
  fullScanCount: number;
}

export interface Scanner extends StorageFeature<'POST /storage/missing-files'> {
  store: StoreApi<ScannerState>;
}

/** Keeps the index in step with what other programs add, change, move and delete. */
export function createScanner(services: StorageServices): Scanner {
  const { storage, access, outbox, gate, clock } = services;
  const store = createStore<ScannerState>(() => ({
    indexing: null,
    areFilesMissing: false,
    fullScanCount: 0,
  }));
  const pendingTargets = new Map<string, ScanTarget>();
  const watches = createFolderWatches(services.disk, queueFolder);
  const missingFilePolicy = createMissingFilePolicy(services);
  const runSerially = pLimit(1);
  let controller = new AbortController();
  let subscriptions: (() => void)[] = [];
  let heldFolders: FolderReference[] = [];
  let scannedSpaceIds = '';
  let walkDurationMs = 0;

  const partialScan = createBackgroundTask({
    ...services,
    name: 'folder scan',
    retryDelayMs: RETRY_DELAY_MS,
    run: () => runSerially(() => scanPendingTargets(false)),
  });
  const fullScan = createBackgroundTask({
    ...services,
    name: 'full scan',
    retryDelayMs: RETRY_DELAY_MS,
    async run() {
      await scanEverything(false);
      // Without watches, a pause of 200 times the walk keeps the scan under 1% of a core.
      const unwatchedIntervalMs = Math.max(MIN_UNWATCHED_INTERVAL_MS, walkDurationMs * 200);
      fullScan.schedule(
        Math.min(
          FULL_SCAN_INTERVAL_MS,
          watches.hasUnwatchedFolders() ? unwatchedIntervalMs : Infinity,
        ),
      );
    },
  });

  function addTarget({ spaceId, id }: FolderReference, isRecursive: boolean): void {
    const key = getFolderKey({ spaceId, id });
    if (isRecursive || !pendingTargets.has(key))
      pendingTargets.set(key, { spaceId, id, isRecursive });
  }

  function queueFolder(folder: FolderReference, isRecursive = false): void {
    addTarget(folder, isRecursive);
    // The node's own writes raise events too, so a large busy folder is listed less often.
    partialScan.schedule(
      Math.min(MAX_SCAN_DELAY_MS, Math.max(MIN_SCAN_DELAY_MS, walkDurationMs * 20)),
    );
  }

  function followFolderChanges(changes: FileChange[]): void {
    for (const { op, payload } of changes) {
      if (!payload.file.isFolder) continue;
      if (op === 'delete') watches.unwatchFolder(payload.file);
      else queueFolder(payload.file, op === 'move');
    }
  }

  function followSpaces(): void {
    const spaceIds = storage
      .listServedSpaces()
      .map(({ id }) => id)
      .join();
    if (spaceIds !== scannedSpaceIds) fullScan.schedule();
    scannedSpaceIds = spaceIds;
  }

  function reportProgress(doneCount: number, totalCount: number): void {
    if (totalCount >= MIN_REPORTED_FILE_COUNT)
      store.setState({ indexing: { doneCount, totalCount } });
  }

  async function settleMissingFiles(
    missing: MissingEntries[],
    isConfirmed: boolean,
  ): Promise<void> {
    // An unplugged disk makes every file look missing.
    await storage.requireMarker();
    const held: MissingEntries[] = [];
    for (const { id: spaceId } of storage.listServedSpaces()) {
      const missingInSpace = missing.filter(({ folder }) => folder.spaceId === spaceId);
      if (!(await missingFilePolicy.unlistMissingFiles(spaceId, missingInSpace, isConfirmed))) {
        for (const entries of missingInSpace) held.push(entries);
      }
    }
    heldFolders = held.map(({ folder }) => folder);
    store.setState({ areFilesMissing: held.length > 0 });
    if (held.length > 0) partialScan.schedule(HELD_RECHECK_INTERVAL_MS);
  }

  async function scanPendingTargets(isLossConfirmed: boolean): Promise<void> {
    for (const folder of heldFolders) addTarget(folder, false);
    const servedIds = new Set(storage.listServedSpaces().map(({ id }) => id));
    const targets = [...pendingTargets.values()].filter(({ spaceId }) => servedIds.has(spaceId));
    pendingTargets.clear();
    const options: ScanOptions = {
      signal: controller.signal,
      watchFolder: watches.watchFolder,
      reportProgress,
    };
    const hadUnwatchedFolders = watches.hasUnwatchedFolders();
    try {
      const startedAtMs = clock.now();
      const findings = await walkFolders(services, targets, options);
      walkDurationMs = clock.now() - startedAtMs;
      for (const folder of await indexChangedFiles(services, findings, options))
        queueFolder(folder);
      // Additions come first, because a file that seems missing may only have moved.
      if (!options.signal.aborted) await settleMissingFiles(findings.missing, isLossConfirmed);
      if (watches.hasUnwatchedFolders() && !hadUnwatchedFolders)
        fullScan.schedule(MIN_UNWATCHED_INTERVAL_MS);
    } catch (error) {
      for (const target of targets) addTarget(target, target.isRecursive);
      throw error;
    } finally {
      if (store.getState().indexing) store.setState({ indexing: null });
    }
  }

  function scanEverything(isLossConfirmed: boolean): Promise<void> {
    return runSerially(async () => {
      for (const space of storage.listServedSpaces())
        addTarget({ spaceId: space.id, id: null }, true);
      await scanPendingTargets(isLossConfirmed);
      store.setState(({ fullScanCount }) => ({ fullScanCount: fullScanCount + 1 }));
      services.logger.info({ walkDurationMs }, 'full scan finished');
    });
  }

  return {
    store,
    async start() {
      controller = new AbortController();
      subscriptions = [
        outbox.subscribe(followFolderChanges),
        storage.store.subscribe(followSpaces),
        access.subscribe(followSpaces),
      ];
      followSpaces();
      fullScan.start();
      partialScan.start(MAX_SCAN_DELAY_MS);
    },
    async stop() {
      controller.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all([fullScan.stop(), partialScan.stop()]);
      await runSerially(watches.unwatchAll);
      pendingTargets.clear();
    },
    handlers: {
      async 'POST /storage/missing-files'({ input, peerPublicKey }) {
        gate.requireOwner(gate.identifyPeer(peerPublicKey));
        storage.requireOpen();
        await scanEverything(input.decision === 'forget');
        return { output: { areFilesMissing: store.getState().areFilesMissing } };
      },
    },
  };
}
