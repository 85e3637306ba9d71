import type { PreviewSize } from '@tuckloft/core/contract/node/media-routes';
import type { MediaMetadata } from '@tuckloft/vault/media/media-processor';

export interface MediaFile {
  /** Absolute path. */
  filePath: string;
  mimeType: string;
}

/** JSON-RPC methods of the media worker process. */
export type MediaWorkerMethods = {
  readMetadata(params: MediaFile): MediaMetadata;
  renderPreview(params: MediaFile & { size: PreviewSize }): Uint8Array | null;
};
