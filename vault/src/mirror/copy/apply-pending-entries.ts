import { throwIfAborted } from '@tuckloft/core/async/cancellation';
import { runConcurrently } from '@tuckloft/core/async/run-concurrently';
import type { ErrorCode } from '@tuckloft/core/contract/errors';
import type { MirroredFile } from '@tuckloft/core/contract/node/mirror-routes';
import { sleep } from '@tuckloft/core/ports/clock';
import { queryPages } from '../../catalog/query-pages';
import { FETCH_CONCURRENCY, isSingleFileError } from '../peer-content';
import { applyEntry } from './apply-entry';
import type { CopySync } from './copy-sync';
import { IN_SPACES_SQL } from './source-listing';

const PENDING_SQL = `pendingJson IS NOT NULL AND isFolder = ? AND ${IN_SPACES_SQL}`;

interface PassOptions {
  isFolder: boolean;
  onApplied?(): void;
}

interface PassResult {
  appliedCount: number;
  errorCodes: Set<ErrorCode>;
}

async function runPass(sync: CopySync, { isFolder, onApplied }: PassOptions): Promise<PassResult> {
  const { database, spaceIds, signal, clock, logger } = sync;
  const result: PassResult = { appliedCount: 0, errorCodes: new Set() };
  const params = [Number(isFolder), JSON.stringify(spaceIds)];
  const pages = queryPages<{ pendingJson: string }>(
    database,
    'source_entries',
    PENDING_SQL,
    params,
  );
  for await (const rows of pages) {
    const appliedIds: string[] = [];
    await runConcurrently(rows, isFolder ? 1 : FETCH_CONCURRENCY, async ({ pendingJson }) => {
      throwIfAborted(signal);
      const entry = JSON.parse(pendingJson) as MirroredFile;
      try {
        await applyEntry(sync, entry);
        appliedIds.push(entry.id);
        onApplied?.();
      } catch (error) {
        if (!isSingleFileError(error)) throw error;
        logger.debug({ err: error, fileId: entry.id }, 'entry not copied');
        result.errorCodes.add(error.code);
      }
    });
    const sql = 'UPDATE source_entries SET pendingJson = NULL WHERE id = ?';
    await database.runBatch(appliedIds.map((id) => ({ sql, params: [id] })));
    result.appliedCount += appliedIds.length;
    // Unchanged entries need no asynchronous I/O, so a long listing would block the event loop.
    await sleep(clock, 0);
  }
  return result;
}

/** An entry may depend on a later one, such as its parent, so passes repeat while they progress. */
async function runPasses(sync: CopySync, options: PassOptions): Promise<ErrorCode[]> {
  for (;;) {
    const { appliedCount, errorCodes } = await runPass(sync, options);
    if (appliedCount === 0 || errorCodes.size === 0) return [...errorCodes];
  }
}

/** Applies every pending entry that can be applied. Returns why any other stays pending. */
export async function applyPendingEntries(
  sync: CopySync,
  onFileApplied: () => void,
): Promise<ErrorCode | null> {
  const errorCodes = [
    ...(await runPasses(sync, { isFolder: true })),
    ...(await runPasses(sync, { isFolder: false, onApplied: onFileApplied })),
  ];
  return errorCodes[0] ?? null;
}
