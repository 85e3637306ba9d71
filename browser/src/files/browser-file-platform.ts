import type { FilePlatform } from '@tuckloft/app/src/features/files/file-platform';
import { isSafeToDisplay } from '@tuckloft/core/gateway/content-response';
import type { Logger } from '@tuckloft/core/ports/logger';
import { getBaseName } from '@tuckloft/core/rules/paths';
import { createStore } from 'idb-keyval';
import { createDesktopInput } from './desktop-input';
import { createDownloadManager } from './download-manager';
import { pickItems } from './pick-items';
import { createPickedFileStore } from './picked-file-store';
import { createServiceWorkerGateway } from './service-worker-gateway';
import { createStagedDownload } from './staged-download';

export function createBrowserFilePlatform({ logger }: { logger: Logger }): FilePlatform {
  const gateway = createServiceWorkerGateway();
  const downloadManager = createDownloadManager(gateway);
  const pickedFiles = createPickedFileStore(logger);
  const partStore = createStore('tuckloft-downloads', 'parts');

  return {
    gateway,
    downloadManager,
    desktopInput: createDesktopInput(pickedFiles),
    localFiles: {
      openSource: pickedFiles.openSource,
      releaseSource: pickedFiles.releaseSource,
      releaseAllSources: pickedFiles.releaseAllSources,
      openSink: async (transferId, relativePath) =>
        createStagedDownload({ partStore, downloadManager }, transferId, getBaseName(relativePath)),
    },
    pickItems: (kind) => pickItems(pickedFiles, kind),
    async openContent(source) {
      if (!isSafeToDisplay(source.mimeType)) return downloadManager.saveContent(source);
      // Never released, because the new tab requests ranges for as long as it is open.
      const { url } = await gateway.publishContent(source);
      window.open(url, '_blank', 'noopener');
    },
  };
}
