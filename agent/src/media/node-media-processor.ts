import { join } from 'node:path';
import type { MediaProcessor, MediaSource } from '@tuckloft/vault/media/media-processor';
import { isFfmpegInstalled } from './decoders/video-frame';
import type { MediaWorkerClient } from './media-worker-client';
import type { MediaFile } from './worker-protocol';

/** `storageDirectory` must be absolute. The caller stops `worker` on shutdown. */
export async function createNodeMediaProcessor(
  storageDirectory: string,
  worker: MediaWorkerClient,
): Promise<MediaProcessor> {
  function toMediaFile({ diskPath, mimeType }: MediaSource): MediaFile {
    return { filePath: join(storageDirectory, diskPath), mimeType };
  }

  return {
    canExtractVideoFrames: await isFfmpegInstalled(),
    readMetadata: (source) => worker.callWorker('readMetadata', toMediaFile(source)),
    renderPreview: (source, size) =>
      worker.callWorker('renderPreview', { ...toMediaFile(source), size }),
  };
}
