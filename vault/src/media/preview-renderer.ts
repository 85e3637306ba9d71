import { PREVIEW_MIME_TYPE, type PreviewSize } from '@tuckloft/core/contract/node/media-routes';
import pLimit from 'p-limit';
import type { StoredFile } from '../catalog/stored-file';
import type { VaultContext } from '../vault-context';
import type { MediaSource } from './media-processor';
import { getMediaSource } from './media-source';
import { getPreviewPath } from './preview-files';
import { createSavedPreviews, type SavedPreviews } from './saved-previews';

const MAX_CONCURRENT_RENDERS = 4;

export interface PreviewRenderer extends Pick<SavedPreviews, 'waitForWrites'> {
  /** Returns the saved preview, or renders and saves it. Null when the file cannot be decoded. */
  getPreview(file: StoredFile, size: PreviewSize, signal: AbortSignal): Promise<Uint8Array | null>;
}

export function createPreviewRenderer(context: VaultContext): PreviewRenderer {
  const limitRenders = pLimit(MAX_CONCURRENT_RENDERS);
  const { readPreview, savePreview, waitForWrites } = createSavedPreviews(context);

  async function findSource(file: StoredFile): Promise<MediaSource | null> {
    if (file.category === 'video' && !context.mediaProcessor?.canExtractVideoFrames) {
      const diskPath = getPreviewPath(context, file, 'frame');
      return (await context.disk.stat(diskPath)) ? { diskPath, mimeType: PREVIEW_MIME_TYPE } : null;
    }
    return getMediaSource(context, file);
  }

  async function renderPreview(file: StoredFile, size: PreviewSize): Promise<Uint8Array | null> {
    const source = await findSource(file);
    const preview = source && (await context.mediaProcessor?.renderPreview(source, size));
    if (!preview) return null;
    await savePreview(getPreviewPath(context, file, size), preview);
    return preview;
  }

  return {
    waitForWrites,
    async getPreview(file, size, signal) {
      const savedPreview = await readPreview(getPreviewPath(context, file, size));
      // A request for a picture that has scrolled away is aborted while it waits here.
      return (
        savedPreview ?? limitRenders(() => (signal.aborted ? null : renderPreview(file, size)))
      );
    },
  };
}
