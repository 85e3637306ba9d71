import { createLoopbackGateway } from '@tuckloft/core/gateway/loopback-gateway';
import type { Clock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';
import pLimit from 'p-limit';
import type { FilePlatform } from '../../features/files/file-platform';
import { chooseDownloadDirectory, getDownloadDirectory } from './download-directory';
import { createDownloadSink } from './download-sink';
import { listenOnLoopback } from './loopback-tcp';
import { cacheContent, clearCachedContent, openInApp } from './open-in-app';
import { pickItems } from './pick-items';
import { openSource, releaseSource } from './picked-files';

export function createPhoneFilePlatform(parts: { clock: Clock; logger: Logger }): FilePlatform {
  const runExclusive = pLimit(1);
  return {
    gateway: createLoopbackGateway({ ...parts, listenOnLoopback }),
    localFiles: {
      openSource,
      releaseSource,
      openSink: async (transferId, relativePath) =>
        createDownloadSink(transferId, relativePath, runExclusive),
    },
    downloadDirectory: {
      isChosen: async () => (await getDownloadDirectory()) !== null,
      choose: chooseDownloadDirectory,
    },
    pickItems,
    openContent: async (source, signal) =>
      openInApp(await cacheContent(source, signal), source.mimeType),
    clearCachedContent,
    openDownload: openInApp,
  };
}
