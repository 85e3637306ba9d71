import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import type { Account } from '@tuckloft/core/client/account';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { foldCase, normalizePath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { sumSizeBytes } from '@tuckloft/core/rules/total-size';
import { createStreamLimiter, type StreamLimiter } from '@tuckloft/core/transfers/stream-limiter';
import { copyFiles, type CopyTask } from '../copy-files';
import { createFileSource, hashLocalFile } from '../local/file-source';
import { walkSource, type SourceEntry } from '../local/walk-source';
import { connectToRemotePath, parseRemotePath } from '../remote-path';
import { toTerminalText } from '../terminal-text';
import { withAccount } from '../with-account';

interface PutContext {
  account: Account;
  spaceId: string;
  replacesFiles: boolean;
  /** Bounds the local files that are being hashed. */
  limitReads: StreamLimiter;
}

async function findRemoteFile({ account, spaceId }: PutContext, path: string) {
  const connection = account.getSpaceConnection(spaceId);
  const { file } = await connection.call('GET /spaces/:id/entry', { id: spaceId, path });
  return file && !file.isFolder ? file : null;
}

function createTask(
  context: PutContext,
  entry: Exclude<SourceEntry, { kind: 'special' }>,
): CopyTask {
  const { account, spaceId, limitReads } = context;
  return {
    label: entry.localPath,
    sizeBytes: entry.kind === 'file' ? entry.sizeBytes : 0,
    async run({ setDoneBytes, resetRetries }) {
      if (entry.kind === 'unreadable') throw entry.error;
      const path = normalizePath(entry.remotePath);
      if (path === ROOT_PATH) return {};
      if (entry.kind === 'emptyDirectory') {
        const operation = { type: 'createFolder', spaceId, path } as const;
        await account
          .getSpaceConnection(spaceId)
          .call('POST /operations', { operationId: randomUUID(), operation });
        return {};
      }
      const replacedFile = context.replacesFiles ? await findRemoteFile(context, path) : null;
      const isUnchanged =
        replacedFile?.sizeBytes === entry.sizeBytes &&
        replacedFile.contentHash ===
          (await limitReads(entry.sizeBytes, undefined, () => hashLocalFile(entry.localPath)));
      const { file, isDuplicate } = await account.uploader.uploadFile(
        {
          spaceId,
          path,
          source: createFileSource(entry.localPath),
          resumeKey: `${account.installId}:${resolve(entry.localPath)}`,
          // Without a base, the node reads its copy of an unchanged file, and repairs it if need be.
          base:
            replacedFile && !isUnchanged
              ? { fileId: replacedFile.id, version: replacedFile.version }
              : undefined,
        },
        {
          onProgress(confirmedBytes) {
            resetRetries();
            setDoneBytes(confirmedBytes);
          },
        },
      );
      if (isDuplicate) return { state: 'skipped' };
      return {
        state: 'copied',
        newName: foldCase(file.path) === foldCase(path) ? undefined : file.name,
      };
    },
  };
}

function* iterateTasks(context: PutContext, entries: SourceEntry[]): Generator<CopyTask> {
  for (const entry of entries) if (entry.kind !== 'special') yield createTask(context, entry);
}

export async function runPut(
  localPaths: string[],
  destination: string,
  options: { replace?: boolean },
): Promise<void> {
  const parentPath = parseRemotePath(destination).path;
  const entries = localPaths.flatMap((localPath) => walkSource(localPath, parentPath));
  for (const { localPath } of entries.filter(({ kind }) => kind === 'special')) {
    const message = `${localPath}: not a regular file or folder`;
    if (localPaths.includes(localPath)) throw new TuckloftError('file_unreadable', message);
    console.error(toTerminalText(`Skipped ${message}`));
  }

  await withAccount(async (account) => {
    const { space } = await connectToRemotePath(account, destination);
    const context = {
      account,
      spaceId: space.id,
      replacesFiles: options.replace ?? false,
      limitReads: createStreamLimiter(),
    };
    const countTotalBytes = async () =>
      sumSizeBytes(entries.filter((entry) => entry.kind === 'file'));
    await copyFiles({ tasks: iterateTasks(context, entries), countTotalBytes }, account.clock);
  });
}
