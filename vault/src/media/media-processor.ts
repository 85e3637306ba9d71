import type { MediaDetails, PreviewSize } from '@tuckloft/core/contract/node/media-routes';

export interface MediaSource {
  /** Path on the node's `Disk`. */
  diskPath: string;
  mimeType: string;
}

/** What a file says about itself. Every field is absent for a damaged file. */
export interface MediaMetadata extends MediaDetails {
  metadataDate?: string;
  /** Upright size in pixels. */
  width?: number;
  height?: number;
  durationMs?: number;
}

/** A thumbnail fills a square cell, so its short edge is bounded; a screen preview's long edge is. */
export const PREVIEW_EDGE_PIXELS: Record<PreviewSize, number> = { thumbnail: 320, screen: 2048 };

/** Decodes pictures and videos. A rejection is a passing failure, and the call may be repeated. */
export interface MediaProcessor {
  canExtractVideoFrames: boolean;
  readMetadata(source: MediaSource): Promise<MediaMetadata>;
  /** Resolves to an upright JPEG without metadata, or to null when the file cannot be decoded. */
  renderPreview(source: MediaSource, size: PreviewSize): Promise<Uint8Array | null>;
}
