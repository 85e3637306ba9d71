import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import type { NodeHealth } from '@tuckloft/core/contract/models/node-status';
import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StorageServices } from '../storage-services';
import type { StorageFeature } from '../vault-context';
import type { FolderReference } from './folder-diff';
import { createFolderWatches } from './folder-watches';
import { createMissingFilePolicy, type MissingEntries } from './missing-files';
import {
  getFullScanIntervalMs,
  getPartialScanDelayMs,
  MAX_SCAN_DELAY_MS,
  MIN_UNWATCHED_INTERVAL_MS,
} from './scan-intervals';
import { indexChangedFiles, walkFolders, type ScanOptions } from './scan-pass';
import { createTargetQueue } from './target-queue';

const RETRY_DELAY_MS = 5_000;
const HELD_RECHECK_INTERVAL_MS = 60_000;
/** Smaller amounts of work finish too quickly to be worth showing. */
const MIN_REPORTED_FILE_COUNT = 20;

export interface ScannerState {
  indexing: NodeHealth['indexing'];
  /** True while deletions wait for the owner. A second copy must not follow the disk meanwhile. */
  areFilesMissing: boolean;
  /** Full scans that have finished since the node started. */
  fullScanCount: number;
}

export interface Scanner extends StorageFeature<'POST /storage/missing-files'> {
  store: StoreApi<ScannerState>;
}

/** Keeps the index consistent with the changes that other programs make on disk. */
export function createScanner(services: StorageServices, isUploading: () => boolean): Scanner {
  const { storage, access, outbox, gate, clock } = services;
  const store = createStore<ScannerState>(() => ({
    indexing: null,
    areFilesMissing: false,
    fullScanCount: 0,
  }));
  const pendingTargets = createTargetQueue();
  const watches = createFolderWatches(services.disk, queueFolder);
  const missingFilePolicy = createMissingFilePolicy(services);
  const runExclusive = pLimit(1);
  let controller = new AbortController();
  let subscriptions: (() => void)[] = [];
  let heldFolders: FolderReference[] = [];
  let scannedSpaceIds = '';
  let walkDurationMs = 0;
  let lastCommitAtMs = 0;

  const partialScan = createBackgroundTask({
    ...services,
    name: 'folder scan',
    retryDelayMs: RETRY_DELAY_MS,
    run: () => runExclusive(() => scanPendingTargets(false)),
  });
  const fullScan = createBackgroundTask({
    ...services,
    name: 'full scan',
    retryDelayMs: RETRY_DELAY_MS,
    async run() {
      await runFullScan(false);
      fullScan.schedule(getFullScanIntervalMs(walkDurationMs, watches.hasUnwatchedFolders()));
    },
  });

  function queueFolder(folder: FolderReference, isRecursive = false): void {
    pendingTargets.addTarget(folder, isRecursive);
    const msSinceCommit = clock.now() - lastCommitAtMs;
    partialScan.schedule(getPartialScanDelayMs(walkDurationMs, msSinceCommit, isUploading()));
  }

  function handleCommit(changes: FileChange[]): void {
    lastCommitAtMs = clock.now();
    for (const { op, payload } of changes) {
      if (!payload.file.isFolder) continue;
      if (op === 'delete') watches.unwatchFolder(payload.file);
      else queueFolder(payload.file, op === 'move');
    }
  }

  function handleSpaceChanges(): void {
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
    for (const folder of heldFolders) pendingTargets.addTarget(folder, false);
    const servedIds = new Set(storage.listServedSpaces().map(({ id }) => id));
    const targets = pendingTargets.takeTargets().filter(({ spaceId }) => servedIds.has(spaceId));
    const options: ScanOptions = {
      signal: controller.signal,
      watchFolder: watches.watchFolder,
      reportProgress,
    };
    const hadUnwatchedFolders = watches.hasUnwatchedFolders();
    try {
      const startedAtMs = clock.now();
      const scanResult = await walkFolders(services, targets, options);
      walkDurationMs = clock.now() - startedAtMs;
      for (const folder of await indexChangedFiles(services, scanResult, options))
        queueFolder(folder);
      // Additions come first, because a file that seems missing may only have moved.
      if (!options.signal.aborted) await settleMissingFiles(scanResult.missing, isLossConfirmed);
      if (watches.hasUnwatchedFolders() && !hadUnwatchedFolders)
        fullScan.schedule(MIN_UNWATCHED_INTERVAL_MS);
    } catch (error) {
      for (const target of targets) pendingTargets.addTarget(target, target.isRecursive);
      throw error;
    } finally {
      if (store.getState().indexing) store.setState({ indexing: null });
    }
  }

  function runFullScan(isLossConfirmed: boolean): Promise<void> {
    return runExclusive(async () => {
      for (const space of storage.listServedSpaces())
        pendingTargets.addTarget({ spaceId: space.id, id: null }, true);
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
        outbox.subscribe(handleCommit),
        storage.store.subscribe(handleSpaceChanges),
        access.subscribe(handleSpaceChanges),
      ];
      handleSpaceChanges();
      fullScan.start();
      partialScan.start(MAX_SCAN_DELAY_MS);
    },
    async stop() {
      controller.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all([fullScan.stop(), partialScan.stop()]);
      await runExclusive(watches.unwatchAll);
      pendingTargets.clearTargets();
    },
    handlers: {
      async 'POST /storage/missing-files'({ input, peerPublicKey }) {
        gate.requireOwner(gate.identifyPeer(peerPublicKey));
        storage.requireOpen();
        await runFullScan(input.decision === 'forget');
        return { output: { areFilesMissing: store.getState().areFilesMissing } };
      },
    },
  };
}
