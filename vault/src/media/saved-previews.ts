import pLimit from 'p-limit';
import type { VaultContext } from '../vault-context';
import { readPreviewFile, writePreviewFile } from './preview-files';

const MAX_CONCURRENT_WRITES = 3;
/** Bounds the memory that previews hold while the disk is behind. */
export const MAX_UNWRITTEN_PREVIEWS = 48;

export interface SavedPreviews {
  readPreview(path: string): Promise<Uint8Array | null>;
  /** Resolves before the file is written, unless too many are waiting. It never rejects. */
  savePreview(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves once the writes of all earlier `savePreview` calls have ended. */
  waitForWrites(): Promise<void>;
}

/** Writes previews behind the renderer, so that neither a decoder nor a screen waits for a flush. */
export function createSavedPreviews(context: Pick<VaultContext, 'disk' | 'logger'>): SavedPreviews {
  const limitWrites = pLimit(MAX_CONCURRENT_WRITES);
  const unwritten = new Map<string, { bytes: Uint8Array; write: Promise<void> }>();

  return {
    readPreview: async (path) => unwritten.get(path)?.bytes ?? readPreviewFile(context, path),
    async savePreview(path, bytes) {
      if (unwritten.has(path)) return;
      const write = limitWrites(() => writePreviewFile(context, path, bytes))
        // Pictures still show when the disk is full.
        .catch((err: unknown) => context.logger.warn({ err }, 'preview not saved'))
        .finally(() => unwritten.delete(path));
      unwritten.set(path, { bytes, write });
      if (unwritten.size > MAX_UNWRITTEN_PREVIEWS) await write;
    },
    async waitForWrites() {
      await Promise.all([...unwritten.values()].map(({ write }) => write));
    },
  };
}
