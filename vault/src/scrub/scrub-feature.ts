import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import { timestampSchema } from '@tuckloft/core/contract/models/fields';
import type { scrubRoutes } from '@tuckloft/core/contract/node/scrub-routes';
import { openSavedValue } from '@tuckloft/core/database/saved-value';
import { getTimestamp } from '@tuckloft/core/ports/clock';
import { DAY_MS, HOUR_MS } from '@tuckloft/core/rules/durations';
import * as z from 'zod';
import type { NodeReporter } from '../hub/node-report';
import type { MirrorServices } from '../mirror/mirror-peers';
import type { StorageFeature } from '../vault-context';
import { listDamagedFiles } from './damaged-files';
import { repairDamagedFiles } from './repair-files';
import { runScrubPass } from './scrub-pass';

export const SCRUB_INTERVAL_MS = 30 * DAY_MS;
/** A timer stands still while a computer sleeps, so the due time is compared at this interval. */
const DUE_CHECK_INTERVAL_MS = HOUR_MS;
const RETRY_DELAY_MS = 5 * 60_000;

const scrubStateSchema = z.object({
  lastScrubAt: timestampSchema.nullable(),
  dueAtMs: z.number(),
  /** Null between two passes. */
  cursor: z.string().nullable(),
});
type ScrubState = z.infer<typeof scrubStateSchema>;

interface ScrubParts {
  reporter: NodeReporter;
  uploads: { isActive(): boolean };
}

/** Re-reads every file monthly and on demand, and repairs damage wherever it was found. */
export function createScrubFeature(
  services: MirrorServices,
  { reporter, uploads }: ScrubParts,
): StorageFeature<keyof typeof scrubRoutes> {
  const { database, gate, storage, clock } = services;
  const createTask = (name: string, run: (signal: AbortSignal) => Promise<void>) =>
    createBackgroundTask({ ...services, name, run, retryDelayMs: RETRY_DELAY_MS });
  const scrubbing = createTask('scrub', scrubIfDue);
  const repairing = createTask('repair', async (signal) => {
    const failedCount = await repairDamagedFiles(services, signal);
    repairing.schedule(failedCount > 0 ? RETRY_DELAY_MS : DUE_CHECK_INTERVAL_MS);
  });
  let isRequested = false;

  reporter.store.subscribe(({ health }, { health: previous }) => {
    if (health.damagedFileCount > previous.damagedFileCount) repairing.schedule();
  });

  async function loadState() {
    const savedState = await openSavedValue(database, 'scrub', scrubStateSchema);
    let state: ScrubState | null = await savedState.read();
    if (!state) {
      state = { lastScrubAt: null, dueAtMs: clock.now() + SCRUB_INTERVAL_MS, cursor: null };
      await savedState.write(state);
    }
    return { state, saveState: savedState.write };
  }

  async function scrubIfDue(signal: AbortSignal): Promise<void> {
    scrubbing.schedule(DUE_CHECK_INTERVAL_MS);
    const { state, saveState } = await loadState();
    reporter.setHealth({ lastScrubAt: state.lastScrubAt });
    if (!isRequested && state.cursor === null && clock.now() < state.dueAtMs) return;
    try {
      await runScrubPass(services, {
        cursor: state.cursor ?? '',
        signal,
        isLowPriority: () => !isRequested,
        isUploadActive: uploads.isActive,
        async saveProgress(cursor, scrubPercent) {
          await saveState({ ...state, cursor });
          reporter.setHealth({ isScrubbing: true, scrubPercent });
        },
      });
      const lastScrubAt = getTimestamp(clock);
      await saveState({ lastScrubAt, dueAtMs: clock.now() + SCRUB_INTERVAL_MS, cursor: null });
      // The damage is counted first, so that no report shows a finished check without its findings.
      await reporter.updateReport();
      reporter.setHealth({ lastScrubAt });
      repairing.schedule();
    } finally {
      isRequested = false;
      reporter.setHealth({ isScrubbing: false, scrubPercent: undefined });
    }
  }

  return {
    async start() {
      scrubbing.start();
      repairing.start();
    },
    async stop() {
      await Promise.all([scrubbing.stop(), repairing.stop()]);
    },
    handlers: {
      async 'POST /storage/scrub'({ peerPublicKey }) {
        gate.requireOwner(gate.identifyPeer(peerPublicKey));
        storage.requireOpen();
        isRequested = true;
        scrubbing.schedule();
        return { output: null };
      },
      async 'GET /storage/damaged-files'({ peerPublicKey }) {
        const caller = gate.identifyPeer(peerPublicKey);
        storage.requireOpen();
        return { output: await listDamagedFiles(services, caller) };
      },
    },
  };
}
