import { runAbortableTasks } from '../async/abortable-tasks';
import { toErrorBody, TuckloftError, type ErrorBody } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import { isReadable } from '../ports/backup-source';
import type { Gallery } from '../ports/gallery';
import { downloadFile } from '../transfers/download-file';
import { isConnectivityError } from '../transfers/retries';
import type { BackupContext } from './backup-context';
import { GALLERY_SOURCE_ID } from './backup-plan';
import { findLocalHashes, hashPossibleCopies } from './local-copies';
import type { SourceRegistry } from './source-registry';

const DOWNLOADS_IN_FLIGHT = 4;

export interface RestoreResult {
  restoredCount: number;
  /** Files whose content the gallery already holds. */
  skippedCount: number;
  failures: { name: string; message: string }[];
  /** Set when the node became unreachable, and the remaining files were not attempted. */
  error: ErrorBody | null;
}

export interface RestoreOptions {
  gallery: Gallery;
  sources: SourceRegistry;
  files: FileEntry[];
  signal: AbortSignal;
  onProgress?(doneCount: number): void;
}

/** Adds files to the gallery, each only after its hash has been checked. */
export async function restoreFiles(
  context: BackupContext,
  options: RestoreOptions,
): Promise<RestoreResult> {
  const { gallery, files, signal } = options;
  const missingFiles = await listMissingFiles(context, options);
  const skippedCount = files.length - missingFiles.length;
  const result: RestoreResult = { restoredCount: 0, skippedCount, failures: [], error: null };

  async function restoreFile(file: FileEntry, taskSignal: AbortSignal): Promise<void> {
    const sink = await gallery.openSink(file.name);
    try {
      const connection = context.getSpaceConnection(file.spaceId);
      await downloadFile({
        connection,
        file,
        sink,
        createHasher: context.createHasher,
        signal: taskSignal,
      });
      result.restoredCount += 1;
    } catch (err) {
      await sink.discard();
      if (taskSignal.aborted || isConnectivityError(err)) throw err;
      context.logger.warn({ err, fileId: file.id }, 'failed to restore a file');
      result.failures.push({ name: file.name, message: toErrorBody(err).message });
    }
    options.onProgress?.(skippedCount + result.restoredCount + result.failures.length);
  }

  try {
    await runAbortableTasks(
      missingFiles,
      { concurrency: DOWNLOADS_IN_FLIGHT, signal },
      restoreFile,
    );
  } catch (error) {
    result.error = toErrorBody(error);
  }
  return result;
}

/** Returns one file for each content that the gallery does not hold. */
async function listMissingFiles(
  context: BackupContext,
  { gallery, sources, files, signal }: RestoreOptions,
) {
  if (!isReadable(await gallery.getPermission())) await gallery.requestPermission();
  const plan = (await sources.scanSources()).find(({ sourceId }) => sourceId === GALLERY_SOURCE_ID);
  if (!plan)
    throw new TuckloftError('forbidden', 'Allow photo access in the system settings to restore');
  await hashPossibleCopies(context, plan, files, signal);
  const localHashes = await findLocalHashes(context, [plan], files);
  const filesByHash = new Map(files.map((file) => [file.contentHash, file]));
  return [...filesByHash.values()].filter(({ contentHash }) => !localHashes.has(contentHash));
}
