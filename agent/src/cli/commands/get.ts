import { lstatSync } from 'node:fs';
import { basename } from 'node:path';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { splitPath } from '@tuckloft/core/rules/paths';
import { createDownloader, type Downloader } from '@tuckloft/core/transfers/downloader';
import { createStreamLimiter, type StreamLimiter } from '@tuckloft/core/transfers/stream-limiter';
import { copyFiles, type CopyHooks, type CopyOutcome, type CopyTask } from '../copy-files';
import {
  createDownloadDirectory,
  type DownloadDirectory,
  type DownloadTarget,
} from '../local/download-directory';
import { hashLocalFile } from '../local/file-source';
import { connectToRemotePath } from '../remote-path';
import { iterateTree } from '../remote-tree';
import { withAccount } from '../with-account';

interface GetContext {
  directory: DownloadDirectory;
  downloader: Downloader;
  /** Bounds the local files that are being hashed. */
  limitReads: StreamLimiter;
  /** Leading path segments that are not recreated locally. */
  skippedDepth: number;
}

/** Also checks the numbered names, under which an earlier run may have kept both files. */
async function hasLocalCopy(
  { limitReads }: GetContext,
  target: DownloadTarget,
  file: FileEntry,
): Promise<boolean> {
  for (let number = 1; ; number++) {
    const path = target.getNumberedPath(number);
    const stat = lstatSync(path, { throwIfNoEntry: false });
    if (!stat) return false;
    if (!stat.isFile() || stat.size !== file.sizeBytes) continue;
    const localHash = await limitReads(stat.size, undefined, () => hashLocalFile(path));
    if (localHash === file.contentHash) return true;
  }
}

function createTask(context: GetContext, file: FileEntry): CopyTask {
  const { directory, downloader, skippedDepth } = context;
  const relativePath = splitPath(file.path).slice(skippedDepth).join('/');

  async function copyEntry({ setDoneBytes, resetRetries }: CopyHooks): Promise<CopyOutcome> {
    if (file.isFolder) {
      await directory.createDirectory(relativePath);
      return {};
    }
    const target = await directory.prepareFile(relativePath);
    if (await hasLocalCopy(context, target, file)) return { state: 'skipped' };
    const path = await downloader.downloadFile({
      spaceId: file.spaceId,
      file,
      // The same version finds its partial file again in the next run.
      openSink: async () => target.openSink(`${file.id}-${file.version}`),
      onProgress: setDoneBytes,
      onChunkWritten: resetRetries,
    });
    return {
      state: 'copied',
      newName: path === target.getNumberedPath(1) ? undefined : basename(path),
    };
  }

  return {
    label: relativePath,
    sizeBytes: file.isFolder ? 0 : file.sizeBytes,
    run: copyEntry,
  };
}

export function runGet(source: string, outputDirectory: string): Promise<void> {
  return withAccount(async (account) => {
    const remotePath = await connectToRemotePath(account, source);
    const context = {
      directory: createDownloadDirectory(outputDirectory),
      downloader: createDownloader({
        getConnection: account.getSpaceConnection,
        createHasher: account.createHasher,
      }),
      limitReads: createStreamLimiter(),
      skippedDepth: Math.max(splitPath(remotePath.path).length - 1, 0),
    };

    async function* iterateTasks(): AsyncGenerator<CopyTask> {
      const files = iterateTree(account, remotePath);
      // A mistyped path fails here, before the output directory is created.
      const firstFile = await files.next();
      await context.directory.createDirectory('');
      if (!firstFile.done) yield createTask(context, firstFile.value);
      for await (const file of files) yield createTask(context, file);
    }

    async function countTotalBytes(): Promise<number> {
      let totalBytes = 0;
      for await (const { sizeBytes } of iterateTasks()) totalBytes += sizeBytes;
      return totalBytes;
    }

    await copyFiles({ tasks: iterateTasks(), countTotalBytes }, account.clock);
  });
}
