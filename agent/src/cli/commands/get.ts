import { lstatSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type { Account } from '@tuckloft/core/client/account';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileQueryInput } from '@tuckloft/core/contract/models/file-query';
import { iterateFiles } from '@tuckloft/core/file-index/file-pages';
import { getNumberedName, splitPath } from '@tuckloft/core/rules/paths';
import { downloadFile } from '@tuckloft/core/transfers/download-file';
import { runWithRetries } from '@tuckloft/core/transfers/retries';
import { createStreamLimiter, type StreamLimiter } from '@tuckloft/core/transfers/stream-limiter';
import { copyFiles, type CopyHooks, type CopyOutcome, type CopyTask } from '../copy-files';
import { createDownloadDirectory, type DownloadDirectory } from '../local/download-directory';
import { hashLocalFile } from '../local/file-source';
import { getRemoteEntry, resolveRemotePath, type RemotePath } from '../remote-path';
import { withAccount } from '../with-account';

interface GetContext {
  account: Account;
  directory: DownloadDirectory;
  limitStreams: StreamLimiter;
  /** Leading path segments that are not recreated locally. */
  skippedDepth: number;
}

/** Also checks the numbered names, under which an earlier run may have kept both files. */
async function hasLocalCopy(preferredPath: string, file: FileEntry): Promise<boolean> {
  for (let number = 1; ; number++) {
    const path = join(dirname(preferredPath), getNumberedName(basename(preferredPath), number));
    const stat = lstatSync(path, { throwIfNoEntry: false });
    if (!stat) return false;
    if (!stat.isFile() || stat.size !== file.sizeBytes) continue;
    if ((await hashLocalFile(path)) === file.contentHash) return true;
  }
}

function createTask(
  { account, directory, limitStreams, skippedDepth }: GetContext,
  file: FileEntry,
): CopyTask {
  const relativePath = splitPath(file.path).slice(skippedDepth).join('/');

  async function copyEntry(
    { setDoneBytes, resetRetries }: CopyHooks,
    onBodyEnd: () => void,
  ): Promise<CopyOutcome> {
    if (file.isFolder) {
      await directory.createDirectory(relativePath);
      return {};
    }
    const preferredPath = await directory.prepareFilePath(relativePath);
    if (await hasLocalCopy(preferredPath, file)) return { state: 'skipped' };
    const path = await downloadFile({
      connection: account.getSpaceConnection(file.spaceId),
      file,
      // The same version finds its partial file again in the next run.
      sink: await directory.openSink(`${file.id}-${file.version}`, relativePath),
      createHasher: account.createHasher,
      onProgress(receivedBytes) {
        setDoneBytes(receivedBytes);
        if (receivedBytes === file.sizeBytes) onBodyEnd();
      },
      onChunkWritten: resetRetries,
    });
    return { state: 'copied', newName: path === preferredPath ? undefined : basename(path) };
  }

  return {
    label: relativePath,
    sizeBytes: file.isFolder ? 0 : file.sizeBytes,
    run: (hooks) =>
      limitStreams(file.sizeBytes, undefined, (onBodyEnd) => copyEntry(hooks, onBodyEnd)),
  };
}

/** `rootEntry` is null for the root of the space. */
async function* iterateTree(
  account: Account,
  { space, path }: RemotePath,
  rootEntry: FileEntry | null,
): AsyncGenerator<FileEntry> {
  if (rootEntry) yield rootEntry;
  if (rootEntry && !rootEntry.isFolder) return;
  const connection = account.getSpaceConnection(space.id);
  const listPage = ({ cursor }: FileQueryInput) =>
    runWithRetries(() => connection.call('GET /spaces/:id/tree', { id: space.id, path, cursor }), {
      clock: account.clock,
    });
  yield* iterateFiles(listPage, { path });
}

export function runGet(source: string, outputDirectory: string): Promise<void> {
  return withAccount(async (account) => {
    const remotePath = await resolveRemotePath(account, source);
    const rootEntry = await getRemoteEntry(account, remotePath);
    const context = {
      account,
      directory: createDownloadDirectory(outputDirectory),
      limitStreams: createStreamLimiter(),
      skippedDepth: Math.max(splitPath(remotePath.path).length - 1, 0),
    };

    async function* iterateTasks(): AsyncGenerator<CopyTask> {
      for await (const file of iterateTree(account, remotePath, rootEntry))
        yield createTask(context, file);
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
