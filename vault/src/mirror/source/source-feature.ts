import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import { toErrorBody, TuckloftError } from '@tuckloft/core/contract/errors';
import type { PeerNode } from '@tuckloft/core/contract/models/access-list';
import type { mirrorSourceRoutes } from '@tuckloft/core/contract/node/mirror-routes';
import { getTimestamp } from '@tuckloft/core/ports/clock';
import type { NetworkMonitor } from '@tuckloft/core/ports/network-monitor';
import type { StoreApi } from 'zustand/vanilla';
import type { ScannerState } from '../../scanner/scanner';
import type { StorageFeature } from '../../vault-context';
import { authorizeSpacePeer, type MirrorServices } from '../mirror-peers';
import { describeSyncError, type MirrorStatusStore } from './mirror-status';
import { restoreHeldFiles } from './restore-held-files';
import { selectLostHashes } from './sync-request';
import { createSyncSender } from './sync-sender';

/** Lets the changes of files in flight share one sync. */
const SYNC_DELAY_MS = 1_000;
/** An idle sync confirms that the mirror is still there. */
const IDLE_SYNC_INTERVAL_MS = 15 * 60_000;
/** Applies while the mirror has files that it could not copy, or deletions that it holds. */
const UNSETTLED_SYNC_INTERVAL_MS = 3 * 60_000;
const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 60_000;
/** Earlier failures are normal while either node restarts or learns of the other. */
const MIN_REPORTED_FAILURE_COUNT = 3;
const RESTORE_ERROR = 'Some files could not be put back. Check that there is room, and try again.';

export interface SourceParts {
  scanner: StoreApi<ScannerState>;
  networkMonitor: NetworkMonitor;
  statusStore: MirrorStatusStore;
}

/** The source's side: it tells its mirror about every change, and reports how current the copy is. */
export function createSourceFeature(
  services: MirrorServices,
  { scanner, networkMonitor, statusStore }: SourceParts,
): StorageFeature<keyof typeof mirrorSourceRoutes> {
  const { access, outbox, storage, gate, clock, logger } = services;
  const sender = createSyncSender(services);
  const task = createBackgroundTask({
    ...services,
    name: 'second copy',
    retryDelayMs: MAX_RETRY_DELAY_MS,
    run: runSync,
  });
  let subscriptions: (() => void)[] = [];
  let scanCountAtStart = 0;
  let failureCount = 0;
  let pendingDecision: 'delete' | 'restore' | null = null;

  const getTarget = () => access.getState().accessList?.mirrorTarget ?? null;

  function getPauseReason(): string | null {
    if (scanner.getState().areFilesMissing) return 'Copying is paused while files are missing.';
    return networkMonitor.getState().isCellular ? 'Copying continues on Wi-Fi.' : null;
  }

  /** Returns true when the copy equals what was listed when the sync began. */
  async function syncTarget(target: PeerNode, signal: AbortSignal): Promise<boolean> {
    await storage.requireMarker();
    const decision = pendingDecision;
    const unrestoredCount =
      decision === 'restore' ? await restoreHeldFiles(services, target, signal) : 0;
    // A confirmation is sent once only, so that it never covers files that are held later.
    if (pendingDecision === decision) pendingDecision = null;

    const startedAt = getTimestamp(clock);
    const options = { areDeletionsConfirmed: decision === 'delete', signal };
    let isComplete = false;
    let hasHeldDeletions = false;
    for await (const { errorCode, ...counts } of sender.sendSync(target, options)) {
      const error = errorCode && describeSyncError(errorCode, target.name);
      statusStore.updateStatus(target.nodeId, { ...counts, error });
      isComplete = counts.pendingFileCount === 0 && error === null;
      hasHeldDeletions = counts.heldDeletionCount > 0;
    }
    if (isComplete) statusStore.updateStatus(target.nodeId, { lastSyncedAt: startedAt });
    if (unrestoredCount > 0) statusStore.updateStatus(target.nodeId, { error: RESTORE_ERROR });
    await statusStore.saveStatus();
    return isComplete && !hasHeldDeletions;
  }

  async function runSync(signal: AbortSignal): Promise<void> {
    const target = getTarget();
    // Until the first scan has finished, the index may lack files that are on the disk.
    if (!target || scanner.getState().fullScanCount === scanCountAtStart) return;
    const pauseReason = getPauseReason();
    if (pauseReason) return statusStore.updateStatus(target.nodeId, { error: pauseReason });
    try {
      const isSettled = await syncTarget(target, signal);
      failureCount = 0;
      task.schedule(isSettled ? IDLE_SYNC_INTERVAL_MS : UNSETTLED_SYNC_INTERVAL_MS);
    } catch (err) {
      if (signal.aborted) return;
      task.schedule(Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount));
      if (++failureCount < MIN_REPORTED_FAILURE_COUNT) return;
      if (failureCount === MIN_REPORTED_FAILURE_COUNT) logger.warn({ err }, 'mirror sync failed');
      const error = describeSyncError(toErrorBody(err).code, target.name);
      statusStore.updateStatus(target.nodeId, { error });
    }
  }

  return {
    async start() {
      scanCountAtStart = scanner.getState().fullScanCount;
      subscriptions = [
        access.subscribe((state, previous) => {
          if (state.accessList !== previous.accessList) task.schedule();
        }),
        scanner.subscribe((state, previous) => {
          const hasScanned = state.fullScanCount !== previous.fullScanCount;
          if (hasScanned || state.areFilesMissing !== previous.areFilesMissing) task.schedule();
        }),
        outbox.subscribe((changes) => {
          if (sender.trackChanges(changes)) task.schedule(SYNC_DELAY_MS);
        }),
        storage.store.subscribe(() => task.schedule()),
        networkMonitor.subscribe(() => task.schedule()),
      ];
      task.start();
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await task.stop();
      sender.resetBaseline();
      pendingDecision = null;
    },
    handlers: {
      async 'POST /mirror/lost-hashes'({ input: { spaceId, contentHashes }, peerPublicKey }) {
        authorizeSpacePeer(services, peerPublicKey, spaceId);
        return { output: { lostHashes: await selectLostHashes(services, spaceId, contentHashes) } };
      },
      async 'POST /mirror/held-deletions'({ input, peerPublicKey }) {
        gate.requireOwner(gate.identifyPeer(peerPublicKey));
        storage.requireOpen();
        const blocker = getTarget() ? getPauseReason() : 'This device has no second copy';
        if (blocker) throw new TuckloftError('conflict', blocker);
        pendingDecision = input.decision;
        task.schedule();
        return { output: null };
      },
    },
  };
}
