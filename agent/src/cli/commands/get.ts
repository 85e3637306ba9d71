import { lstatSync } from 'node:fs';
import { basename } from 'node:path';
import { deferRejection } from '@tuckloft/core/async/defer-rejection';
import type { Account } from '@tuckloft/core/client/account';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { splitPath } from '@tuckloft/core/rules/paths';
import { createDownloader, type Downloader } from '@tuckloft/core/transfers/downloader';
import { runWithRetries } from '@tuckloft/core/transfers/retries';
import { createStreamLimiter, type StreamLimiter } from '@tuckloft/core/transfers/stream-limiter';
import { copyFiles, type CopyHooks, type CopyOutcome, type CopyTask } from '../copy-files';
import {
  createDownloadDirectory,
  type DownloadDirectory,
  type DownloadTarget,
} from '../local/download-directory';
import { hashLocalFile } from '../local/file-source';
import { connectToRemotePath, getRemoteEntry, type RemotePath } from '../remote-path';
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

/** Each page is requested before the entries ahead of it are yielded. */
async function* iterateTree(account: Account, remotePath: RemotePath): AsyncGenerator<FileEntry> {
  const { space, path } = remotePath;
  const connection = account.getSpaceConnection(space.id);
  const fetchPage = (cursor?: string) =>
    connection.call('GET /spaces/:id/tree', { id: space.id, path, cursor });

  /** Only a page that is taken gets retries, so one that is not leaves no timer running. */
  function prefetchPage(cursor?: string) {
    const attempts = [deferRejection(fetchPage(cursor))];
    return () =>
      runWithRetries(() => attempts.pop() ?? fetchPage(cursor), { clock: account.clock });
  }

  let takePage = prefetchPage();
  const rootEntry = await getRemoteEntry(account, remotePath);
  if (rootEntry) yield rootEntry;
  if (rootEntry && !rootEntry.isFolder) return;
  for (;;) {
    const { files, nextCursor } = await takePage();
    if (nextCursor) takePage = prefetchPage(nextCursor);
    yield* files;
    if (!nextCursor) return;
  }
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
      for await (const file of iterateTree(account, remotePath)) yield createTask(context, file);
    }

    async function countTotalBytes(): Promise<number> {
      let totalBytes = 0;
      for await (const { sizeBytes } of iterateTasks()) totalBytes += sizeBytes;
      return totalBytes;
    }

    await context.directory.createDirectory('');
    await copyFiles({ tasks: iterateTasks(), countTotalBytes }, account.clock);
  });
}
