import { sleep } from '@tuckloft/core/ports/clock';
import { HOUR_MS } from '@tuckloft/core/rules/durations';
import type { VaultContext } from '../vault-context';
import { describePendingMedia, renderPendingPreviews } from './media-backlog';
import { prunePreviewFiles } from './preview-files';
import type { PreviewRenderer } from './preview-renderer';

/** Lets files that arrive together be described in one commit. */
const BATCH_DELAY_MS = 250;
/** Uploads get the processor first, but a long backup still fills the Timeline as it goes. */
const MAX_UPLOAD_WAIT_MS = 5_000;
const RETRY_DELAY_MS = 10_000;
const PRUNE_INTERVAL_MS = 6 * HOUR_MS;

/** Describes new media and renders its previews until `signal` aborts. */
export async function runMediaBacklog(
  context: VaultContext,
  renderer: PreviewRenderer,
  signal: AbortSignal,
): Promise<void> {
  let resumeLoop = () => {};
  const unsubscribe = context.catalog.subscribe(() => resumeLoop());
  signal.addEventListener('abort', () => resumeLoop());

  while (!signal.aborted) {
    const nextChange = new Promise<void>((resolve) => (resumeLoop = resolve));
    try {
      const hasMore = await processBatch(context, renderer, signal);
      if (!hasMore) await nextChange;
      if (!hasMore || context.uploads.isActive()) await waitForUploads(context, signal);
    } catch (err) {
      context.logger.warn({ err }, 'media batch failed');
      await sleep(context.clock, RETRY_DELAY_MS, signal);
    }
  }
  unsubscribe();
}

async function waitForUploads(
  { clock, uploads }: VaultContext,
  signal: AbortSignal,
): Promise<void> {
  for (let waitedMs = 0; waitedMs < MAX_UPLOAD_WAIT_MS; waitedMs += BATCH_DELAY_MS) {
    await sleep(clock, BATCH_DELAY_MS, signal);
    if (signal.aborted || !uploads.isActive()) return;
  }
}

/** Dates come first, because the Timeline needs them and can ask for its own thumbnails. */
async function processBatch(
  context: VaultContext,
  renderer: PreviewRenderer,
  signal: AbortSignal,
): Promise<boolean> {
  await describePendingMedia(context, signal);
  return (await renderPendingPreviews(context, renderer, signal)) > 0;
}

/** Prunes the previews of every space at intervals until `signal` aborts. */
export async function runPreviewPruning(context: VaultContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await sleep(context.clock, PRUNE_INTERVAL_MS, signal);
    for (const space of context.access.getState().accessList?.spaces ?? []) {
      if (signal.aborted) return;
      await prunePreviewFiles(context, space.id, signal).catch((err: unknown) =>
        context.logger.warn({ err, spaceId: space.id }, 'previews not pruned'),
      );
    }
  }
}
