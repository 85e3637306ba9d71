import { resolveTakenAt } from '@tuckloft/core/rules/taken-at';
import pLimit from 'p-limit';
import type { MediaFieldsUpdate } from '../catalog/catalog';
import type { StoredFile } from '../catalog/stored-file';
import type { VaultContext } from '../vault-context';
import type { MediaMetadata } from './media-processor';
import { readMediaMetadata } from './media-source';
import { completeMediaStage, listPendingMedia } from './pending-media';
import { SCREEN_PREVIEW_LIFETIME_MS } from './preview-files';
import type { PreviewRenderer } from './preview-renderer';

const DESCRIBE_BATCH_SIZE = 200;
const PREVIEW_BATCH_SIZE = 48;
/** One fewer than the renderer allows, so that a request from a screen starts at once. */
const BACKGROUND_CONCURRENCY = 3;

/** Gives new pictures and videos their date and size. */
export async function describePendingMedia(
  context: VaultContext,
  signal: AbortSignal,
): Promise<void> {
  let batchSize = DESCRIBE_BATCH_SIZE;
  while (batchSize === DESCRIBE_BATCH_SIZE) batchSize = await describeBatch(context, signal);
}

/** Returns the batch's length. */
async function describeBatch(context: VaultContext, signal: AbortSignal): Promise<number> {
  const files = await listPendingMedia(context.database, 'describedHash', DESCRIBE_BATCH_SIZE);
  const updates = await pLimit(BACKGROUND_CONCURRENCY).map(files, (file) =>
    signal.aborted ? null : describeFile(context, file),
  );
  if (signal.aborted || files.length === 0) return 0;
  await context.catalog.updateMediaFields(updates.filter((update) => update !== null));
  await completeMediaStage(context.database, 'describedHash', files);
  return files.length;
}

/** Returns null when the entry already has these fields, as a copy or a restored file does. */
async function describeFile(
  context: VaultContext,
  file: StoredFile,
): Promise<MediaFieldsUpdate | null> {
  const { metadataDate, width, height, durationMs } = await readMetadataWithRetry(context, file);
  const takenAt = resolveTakenAt({
    ...file,
    metadataDate,
    galleryDate: file.galleryDate ?? undefined,
  });
  const isUnchanged =
    takenAt === file.takenAt &&
    width === file.width &&
    height === file.height &&
    durationMs === file.durationMs;
  if (isUnchanged) return null;
  return {
    fileId: file.id,
    contentHash: file.contentHash,
    fields: { takenAt, width, height, durationMs },
  };
}

/** The retry covers a file that was moved, or a decoder that another file crashed. */
function readMetadataWithRetry(context: VaultContext, file: StoredFile): Promise<MediaMetadata> {
  return readMediaMetadata(context, file)
    .catch(() => readMediaMetadata(context, file))
    .catch((err: unknown) => {
      context.logger.warn({ err, fileId: file.id }, 'media metadata not read');
      return {};
    });
}

/** Renders the previews of one batch, and gives way to uploads. Returns the batch's length. */
export async function renderPendingPreviews(
  context: VaultContext,
  renderer: PreviewRenderer,
  signal: AbortSignal,
): Promise<number> {
  const files = await listPendingMedia(context.database, 'previewedHash', PREVIEW_BATCH_SIZE);
  const completedFiles: StoredFile[] = [];
  await pLimit(BACKGROUND_CONCURRENCY).map(files, async (file) => {
    if (signal.aborted || context.uploads.isActive()) return;
    try {
      const thumbnail = await renderer.getPreview(file, 'thumbnail', signal);
      if (thumbnail && isRecent(file, context.clock.now()))
        await renderer.getPreview(file, 'screen', signal);
    } catch (err) {
      // It is rendered again when a screen asks for it.
      context.logger.warn({ err, fileId: file.id }, 'preview not rendered');
    }
    if (!signal.aborted) completedFiles.push(file);
  });
  await renderer.waitForWrites();
  await completeMediaStage(context.database, 'previewedHash', completedFiles);
  return files.length;
}

function isRecent(file: StoredFile, nowMs: number): boolean {
  return nowMs - Date.parse(file.takenAt ?? file.modifiedAt) < SCREEN_PREVIEW_LIFETIME_MS;
}
