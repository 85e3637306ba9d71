import { awaitAll } from '@tuckloft/core/async/await-all';
import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import type { Logger } from '@tuckloft/core/ports/logger';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { hashBytes } from '@tuckloft/core/streams/byte-stream';
import { encodeJsonLine, encodeJsonLines } from '@tuckloft/core/streams/json-lines';
import * as z from 'zod';
import type { Disk } from '../disk/disk';
import { overwriteFile, readJsonFile, withOpenFile } from '../disk/disk-files';
import { hashDiskFile } from '../disk/disk-hashing';
import { createSpaceMetadata } from '../storage/directories';
import { getJournalPath, INTENT_PATH } from '../storage/layout';
import type { MarkerSpace } from '../storage/marker';
import type { StorageState } from '../storage/storage-state';
import { applySteps, diskStepSchema, undoSteps, type DiskStep } from './disk-steps';
import type { JournalRecord } from './journal-record';
import { buildOffsetStatement, buildRecordStatements } from './record-statements';
import { replayJournal } from './replay-journal';
import { rewriteJournal } from './rewrite-journal';

const appendSchema = z.object({
  spaceId: z.uuid(),
  path: z.string(),
  offset: z.int(),
  length: z.int(),
  contentHash: z.string(),
});
type Append = z.infer<typeof appendSchema>;

/** What a transaction is about to do. It has committed once every append is complete. */
const intentSchema = z.object({ steps: z.array(diskStepSchema), appends: z.array(appendSchema) });
type Intent = z.infer<typeof intentSchema>;

/** Makes a change to the disk, the journals and the index atomic. Calls must not overlap. */
export interface Journal {
  /** Undoes the transaction that a crash interrupted. Call it before `loadSpace`. */
  recover(): Promise<void>;
  /** Brings the index and one space's journal into agreement. */
  loadSpace(space: MarkerSpace): Promise<void>;
  /** Finishes a rollback that the disk refused earlier. Call it before reading the disk for a plan. */
  finishRollback(): Promise<void>;
  commit(steps: DiskStep[], records: JournalRecord[]): Promise<void>;
}

export interface JournalParts {
  disk: Disk;
  database: SqlDatabase;
  storage: StorageState;
  createHasher: CreateHasher;
  logger: Logger;
}

export function createJournal(parts: JournalParts): Journal {
  const { disk, database, storage, createHasher, logger } = parts;
  let failedIntent: Intent | null = null;

  async function getAppliedBytes(spaceId: string): Promise<number> {
    const [row] = await database.queryRows<{ appliedBytes: number }>(
      'SELECT appliedBytes FROM journal_offsets WHERE spaceId = ?',
      [spaceId],
    );
    return row?.appliedBytes ?? 0;
  }

  /** Rewrites a journal that is shorter than the index says. Returns the offset that is applied. */
  async function restoreLostJournal(space: MarkerSpace): Promise<number> {
    const appliedBytes = await getAppliedBytes(space.id);
    const sizeBytes = (await disk.stat(getJournalPath(space)))?.sizeBytes ?? -1;
    if (sizeBytes >= appliedBytes) return appliedBytes;
    logger.info({ spaceId: space.id }, 'writing a journal from the index');
    await clearIntent();
    await createSpaceMetadata(disk, space);
    return rewriteJournal(parts, space);
  }

  async function prepareAppend(spaceId: string, records: JournalRecord[]) {
    const bytes = encodeJsonLines(records.filter(({ file }) => file.spaceId === spaceId));
    const space = storage.getSpace(spaceId);
    const append: Append = {
      spaceId,
      path: getJournalPath(space),
      offset: await restoreLostJournal(space),
      length: bytes.byteLength,
      contentHash: await hashBytes(bytes, createHasher),
    };
    return { append, bytes };
  }

  function writeAppend({ path, offset }: Append, bytes: Uint8Array): Promise<void> {
    return withOpenFile(disk, path, 'write', async (file) => {
      await file.write([bytes], offset);
      await file.flush();
    });
  }

  async function isAppendComplete(append: Append): Promise<boolean> {
    if ((await getAppliedBytes(append.spaceId)) >= append.offset + append.length) return true;
    if (!(await disk.stat(append.path))) return false;
    // A killed process may have left the append in the system's cache, where it is not yet a commit.
    await withOpenFile(disk, append.path, 'write', (file) => file.flush());
    return (await hashDiskFile(parts, append.path, { range: append })) === append.contentHash;
  }

  /** The journals are cut first, so that a crash during the rollback still reads as uncommitted. */
  async function rollBack({ steps, appends }: Intent): Promise<void> {
    for (const { path, offset } of appends) {
      if (((await disk.stat(path))?.sizeBytes ?? -1) < offset) continue;
      await withOpenFile(disk, path, 'write', async (file) => {
        await file.truncate(offset);
        await file.flush();
      });
    }
    await undoSteps(disk, steps);
    await clearIntent();
  }

  function clearIntent(): Promise<void> {
    return overwriteFile(disk, INTENT_PATH, new Uint8Array());
  }

  async function finishRollback(): Promise<void> {
    if (failedIntent) await rollBack(failedIntent);
    failedIntent = null;
  }

  async function commit(steps: DiskStep[], records: JournalRecord[]): Promise<void> {
    const spaceIds = [...new Set(records.map(({ file }) => file.spaceId))];
    const writes = await awaitAll(spaceIds.map((spaceId) => prepareAppend(spaceId, records)));
    const intent = { steps, appends: writes.map(({ append }) => append) };
    try {
      if (steps.length > 0) await overwriteFile(disk, INTENT_PATH, encodeJsonLine(intent));
      await applySteps(disk, steps);
      await awaitAll(writes.map(({ append, bytes }) => writeAppend(append, bytes)));
      await database.runBatch([
        ...buildRecordStatements(records),
        ...intent.appends.map(({ spaceId, offset, length }) =>
          buildOffsetStatement(spaceId, offset + length),
        ),
      ]);
    } catch (error) {
      failedIntent = intent;
      await finishRollback().catch((err: unknown) => logger.error({ err }, 'rollback postponed'));
      throw error;
    }
    if (steps.length === 0) return;
    // Recovery ignores the intent of a committed transaction, so this needs no flush and may fail.
    await withOpenFile(disk, INTENT_PATH, 'write', (file) => file.truncate(0)).catch(
      (err: unknown) => logger.warn({ err }, 'intent not cleared'),
    );
  }

  return {
    commit,
    finishRollback,
    async recover() {
      failedIntent = null;
      const intent = await readJsonFile(disk, INTENT_PATH, intentSchema);
      if (!intent) return;
      const isCommitted = (await awaitAll(intent.appends.map(isAppendComplete))).every(Boolean);
      if (isCommitted) return clearIntent();
      logger.warn({ stepCount: intent.steps.length }, 'rolling back an interrupted transaction');
      await rollBack(intent);
    },
    async loadSpace(space) {
      await replayJournal(parts, space, await restoreLostJournal(space));
    },
  };
}
