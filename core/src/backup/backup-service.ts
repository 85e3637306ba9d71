import { createStore, type StoreApi } from 'zustand/vanilla';
import { toErrorBody } from '../contract/errors';
import { openSavedValue } from '../database/saved-value';
import { getTimestamp } from '../ports/clock';
import { RETRY_DELAYS_MS } from '../rules/limits';
import type { BackupContext } from './backup-context';
import { runBackupPass } from './backup-pass';
import type { BackupPlan } from './backup-plan';
import {
  backupSettingsSchema,
  DEFAULT_BACKUP_SETTINGS,
  type BackupSettings,
} from './backup-settings';
import { sumCounts, type BackupState } from './backup-state';
import { findNextRetryMs } from './item-ledger';
import { migrateLedger } from './ledger-schema';
import { findBlocker, subscribeToConditions } from './pass-conditions';
import type { PassProgress } from './pass-progress';
import { createPassScheduler, type PassRequest } from './pass-scheduler';
import { createSourceRegistry, type BackupSources, type SourceRegistry } from './source-registry';

/** A camera reports several changes for one photo. */
const GALLERY_CHANGE_DELAY_MS = 1_500;
const PROGRESS_INTERVAL_MS = 200;
const OUTAGE_RETRY_MS = 10 * 60_000;

export interface BackupService {
  store: StoreApi<BackupState>;
  sources: SourceRegistry;
  updateSettings(changes: Partial<BackupSettings>): Promise<void>;
  /** Also retries failed items, and works while backup is off. The store holds the outcome. */
  backUpNow(): Promise<void>;
  /** Runs one pass if backup is on. For app start, foregrounding and background tasks. */
  runAutomaticPass(): Promise<void>;
  /** Ends the running pass at once. Its progress is kept. */
  interruptPass(): void;
  close(): Promise<void>;
}

/** While backup is on, a change of the gallery, the network or the target starts or stops a pass. */
export async function openBackupService(
  context: BackupContext,
  platformSources: BackupSources,
): Promise<BackupService> {
  const { database, clock, logger } = context;
  await migrateLedger(database);
  await platformSources.gallery?.clearTemporaryFiles();
  const savedSettings = await openSavedValue(database, 'backupSettings', backupSettingsSchema);
  const initialSettings = (await savedSettings.read()) ?? DEFAULT_BACKUP_SETTINGS;
  const store = createStore<BackupState>(() => ({
    settings: initialSettings,
    sources: {},
    counts: {},
    isRunning: false,
    progress: null,
    waitReason: null,
    lastPass: null,
  }));
  const getSettings = () => store.getState().settings;
  const getTotals = () => sumCounts(store.getState().counts);
  const sources = createSourceRegistry(context, platformSources, store);
  const scheduler = createPassScheduler(clock, runPass);
  let isManualRunUnfinished = false;
  let failedPassCount = 0;
  let progressPublishedAtMs = 0;
  const isActive = () => getSettings().enabled || isManualRunUnfinished;

  async function saveSettings(changes: Partial<BackupSettings>): Promise<void> {
    store.setState({ settings: { ...getSettings(), ...changes } });
    await savedSettings.write(getSettings());
  }

  function publishProgress(progress: PassProgress): void {
    if (store.getState().progress && clock.now() - progressPublishedAtMs < PROGRESS_INTERVAL_MS)
      return;
    progressPublishedAtMs = clock.now();
    store.setState({ progress, waitReason: null });
  }

  async function scheduleItemRetry(spaceId: string, plans: BackupPlan[]): Promise<void> {
    const dueTimes = await Promise.all(
      plans.map(({ sourceId }) => findNextRetryMs(database, { spaceId, sourceId })),
    );
    const dueAtMs = Math.min(...dueTimes.map((dueTime) => dueTime ?? Infinity));
    if (dueAtMs < Infinity) scheduler.schedulePass(Math.max(0, dueAtMs - clock.now()));
  }

  async function sendPendingItems(spaceId: string, plans: BackupPlan[], request: PassRequest) {
    const isManual = request.trigger === 'manual';
    const earlierFailedCount = getTotals().failed;
    const { verifiedCount, failedCount } = await runBackupPass(context, plans, {
      ...request,
      spaceId,
      recheckDepth: isManual ? 'oldest' : 'due',
      retriesAllFailures: isManual,
      onProgress: publishProgress,
    }).finally(sources.refreshCounts);
    if (request.signal.aborted) return;
    if (verifiedCount > 0 || getTotals().failed > earlierFailedCount) {
      store.setState({ lastPass: { finishedAt: getTimestamp(clock), verifiedCount, failedCount } });
    }
    await scheduleItemRetry(spaceId, plans);
  }

  async function runPass(request: PassRequest): Promise<void> {
    if (!isActive() && request.trigger === 'automatic') return;
    store.setState({ isRunning: true });
    try {
      const plans = await sources.scanSources();
      const { spaceId } = getSettings();
      const waitReason = findBlocker(context, getSettings());
      if (spaceId && !waitReason) await sendPendingItems(spaceId, plans, request);
      store.setState({ waitReason });
      failedPassCount = 0;
      if (getTotals().pending > 0) return;
      isManualRunUnfinished = false;
      const wasEverySourceRead = plans.length === sources.listPlans().length;
      if (wasEverySourceRead) await saveSettings({ lastRunAt: getTimestamp(clock) });
    } catch (err) {
      if (request.signal.aborted) return;
      logger.warn({ err }, 'backup pass stopped');
      if (store.getState().progress?.fraction) failedPassCount = 0;
      store.setState({ waitReason: { kind: 'error', error: toErrorBody(err) } });
      scheduler.schedulePass(RETRY_DELAYS_MS[failedPassCount++] ?? OUTAGE_RETRY_MS);
    } finally {
      store.setState({ isRunning: false, progress: null });
    }
  }

  const runAutomaticPass = () => scheduler.requestPass('automatic');
  const unsubscribeFromConditions = subscribeToConditions(context, getSettings, (blocker) => {
    if (blocker) scheduler.abortRunningPass();
    void runAutomaticPass();
  });
  const unsubscribeFromGallery = platformSources.gallery?.subscribe(() =>
    scheduler.schedulePass(GALLERY_CHANGE_DELAY_MS),
  );

  return {
    store,
    sources,
    runAutomaticPass,
    interruptPass: scheduler.abortRunningPass,
    async updateSettings(changes) {
      if (changes.enabled === false) isManualRunUnfinished = false;
      scheduler.abortRunningPass();
      store.setState({ waitReason: null });
      await saveSettings(changes);
      if (isActive()) scheduler.schedulePass(0);
      await sources.scanSources();
    },
    backUpNow() {
      isManualRunUnfinished = true;
      return scheduler.requestPass('manual');
    },
    async close() {
      unsubscribeFromConditions();
      unsubscribeFromGallery?.();
      await scheduler.close();
    },
  };
}
