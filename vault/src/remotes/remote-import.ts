import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ImportProgress, RemoteFile } from '@tuckloft/core/contract/node/remote-routes';
import { getTimestamp, sleep } from '@tuckloft/core/ports/clock';
import { getBaseName, joinPath, normalizePath } from '@tuckloft/core/rules/paths';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { encodeJsonLine } from '@tuckloft/core/streams/json-lines';
import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import type { Caller } from '../access/gate';
import type { VaultContext } from '../vault-context';
import type { RemoteFiles } from './remote-files';

const PROGRESS_INTERVAL_MS = 250;
const FILE_CONCURRENCY = 4;

interface ImportRequest {
  caller: Caller;
  files: RemoteFiles;
  path: string;
  spaceId: string;
  parentPath: string;
  signal: AbortSignal;
}

interface ImportItem {
  source: RemoteFile;
  destinationPath: string;
}

/** Copies a remote file or directory into a space, and yields `ImportProgress` lines meanwhile. */
export async function* importRemotePath(
  { uploads, catalog, clock }: Pick<VaultContext, 'uploads' | 'catalog' | 'clock'>,
  { caller, files, path, spaceId, parentPath, signal }: ImportRequest,
): ByteStream {
  const items = await listImportItems(files, await files.getFile(path), parentPath);
  const totalBytes = items.reduce((sum, { source }) => sum + source.sizeBytes, 0);
  const progress: ImportProgress = { doneBytes: 0, totalBytes };

  async function* readWithProgress(source: RemoteFile): ByteStream {
    for await (const bytes of files.readFile(source)) {
      progress.doneBytes += bytes.byteLength;
      yield bytes;
    }
  }

  async function importItem({ source, destinationPath }: ImportItem) {
    if (signal.aborted) throw new TuckloftError('connection_lost');
    const destination = { spaceId, path: destinationPath };
    if (source.isFolder) {
      await catalog.runOperation(caller, createUuid(), { type: 'createFolder', ...destination });
      return;
    }
    await uploads.storeFile(caller, {
      ...destination,
      sizeBytes: source.sizeBytes,
      modifiedAt: source.modifiedAt ?? getTimestamp(clock),
      content: readWithProgress(source),
      signal,
    });
  }

  const completion = new AbortController();
  const signalCompletion = () => completion.abort();
  const copying = pLimit(FILE_CONCURRENCY).map(items, importItem);
  copying.then(signalCompletion, signalCompletion);
  while (!completion.signal.aborted) {
    yield encodeJsonLine(progress);
    await sleep(clock, PROGRESS_INTERVAL_MS, completion.signal);
  }
  await copying;
  yield encodeJsonLine(progress);
}

/** `normalizePath` limits the depth, so a loop of links on the server ends with an error. */
async function listImportItems(
  files: RemoteFiles,
  source: RemoteFile,
  parentPath: string,
  items: ImportItem[] = [],
): Promise<ImportItem[]> {
  const destinationPath = normalizePath(joinPath(parentPath, getBaseName(source.path)));
  items.push({ source, destinationPath });
  for (const child of source.isFolder ? await files.listFiles(source.path) : []) {
    await listImportItems(files, child, destinationPath, items);
  }
  return items;
}
