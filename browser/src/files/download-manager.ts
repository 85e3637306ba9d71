import type { ArchiveItem, DownloadManager } from '@tuckloft/app/src/features/files/file-platform';
import { fromErrorBody, toErrorBody, TuckloftError } from '@tuckloft/core/contract/errors';
import type { ContentGateway, ContentSource } from '@tuckloft/core/gateway/content-gateway';
import { makeZip } from 'client-zip';
import { readStream } from './read-stream';

/** A staged download briefly takes twice its size on disk, so larger ones go straight to the browser. */
const MAX_STAGED_BYTES = 2_000_000_000;

async function* toZipEntries(items: AsyncIterable<ArchiveItem>, signal: AbortSignal) {
  for await (const { relativePath, modifiedAt, content } of items) {
    // Extractors on Windows read a backslash as a separator, which would let `..\x` escape.
    const name = relativePath.replaceAll('\\', '_');
    const lastModified = modifiedAt ?? undefined;
    yield content
      ? { name, lastModified, input: content.readRange({ offset: 0 }, signal) }
      : { name: `${name}/`, lastModified };
  }
}

/** Wraps `source` so that `completion` settles when its first read ends. */
function trackCompletion(source: ContentSource) {
  let trackedSource = source;
  const completion = new Promise<void>((resolve, reject) => {
    trackedSource = {
      ...source,
      // The gateway never reads a source that is known to be empty.
      sizeBytes: source.sizeBytes || null,
      async *readRange(range, signal) {
        signal.addEventListener('abort', () => {
          reject(new TuckloftError('unsupported', 'The browser did not save the download'));
        });
        try {
          yield* source.readRange(range, signal);
          resolve();
        } catch (error) {
          reject(fromErrorBody(toErrorBody(error)));
          throw error;
        }
      },
    };
  });
  return { trackedSource, completion };
}

export function createDownloadManager(gateway: ContentGateway): DownloadManager {
  async function saveContent(source: ContentSource) {
    const { trackedSource, completion } = trackCompletion(source);
    const { url, release } = await gateway.publishContent(trackedSource, 'attachment');
    // Chromium bypasses the service worker for `<a download>`, but not for a frame's navigation.
    const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: url });
    document.body.append(frame);
    // The bytes pass through this tab, so the browser asks before it is closed.
    const confirmUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    try {
      await completion;
    } finally {
      window.removeEventListener('beforeunload', confirmUnload);
      release();
      // Removing the frame before the browser has turned the response into a download cancels it.
      setTimeout(() => frame.remove(), 60_000);
    }
  }

  return {
    saveContent,
    saveArchive: (name, items) =>
      saveContent({
        name,
        mimeType: 'application/zip',
        sizeBytes: null,
        readRange: (_range, signal) => readStream(makeZip(toZipEntries(items, signal))),
      }),
    async canStageDownload(sizeBytes) {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return sizeBytes <= Math.min(MAX_STAGED_BYTES, (quota - usage) / 2);
    },
  };
}
