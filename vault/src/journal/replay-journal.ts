import type { Logger } from '@tuckloft/core/ports/logger';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { DISK_BLOCK_BYTES } from '@tuckloft/core/rules/limits';
import { toString } from 'uint8arrays';
import { buildForceSnapshotStatement } from '../catalog/outbox';
import type { Disk } from '../disk/disk';
import { parseJson, withOpenFile } from '../disk/disk-files';
import { getJournalPath } from '../storage/layout';
import type { MarkerSpace } from '../storage/marker';
import { journalRecordSchema } from './journal-record';
import { buildOffsetStatement, buildRecordStatements } from './record-statements';

const NEWLINE_BYTE = 0x0a;

/** A skipped line may have created a folder. The scanner indexes its descendants again. */
const DELETE_ORPHANS_SQL = `
  WITH RECURSIVE reachable (id, spaceId) AS (
    SELECT id, spaceId FROM files WHERE spaceId = ? AND parentId IS NULL
    UNION ALL
    SELECT files.id, files.spaceId
    FROM reachable JOIN files ON files.spaceId = reachable.spaceId AND files.parentId = reachable.id
  )
  DELETE FROM files WHERE spaceId = ? AND id NOT IN (SELECT id FROM reachable)`;

/** Applies a journal to the index from `startOffset`. It skips damaged lines and cuts a torn last one. */
export async function replayJournal(
  { disk, database, logger }: { disk: Disk; database: SqlDatabase; logger: Logger },
  space: MarkerSpace,
  startOffset: number,
): Promise<void> {
  let damagedLineCount = 0;
  await withOpenFile(disk, getJournalPath(space), 'write', async (file) => {
    // The lines of a killed process may be in the system's cache only.
    await file.flush();
    const buffer = new Uint8Array(DISK_BLOCK_BYTES);
    for (let offset = startOffset; ;) {
      const block = buffer.subarray(0, await file.read(buffer, offset));
      const completeBytes = block.lastIndexOf(NEWLINE_BYTE) + 1;
      if (completeBytes === 0 && block.byteLength < DISK_BLOCK_BYTES) return file.truncate(offset);

      // A whole block without a line break is damage, and parses as one invalid line.
      const consumedBytes = completeBytes || block.byteLength;
      const lines = toString(block.subarray(0, consumedBytes - 1)).split('\n');
      const records = lines
        .flatMap((line) => parseJson(line, journalRecordSchema) ?? [])
        .map((record) => ({ ...record, file: { ...record.file, spaceId: space.id } }));
      damagedLineCount += lines.length - records.length;
      offset += consumedBytes;
      await database.runBatch([
        ...buildRecordStatements(records),
        buildOffsetStatement(space.id, offset),
      ]);
    }
  });
  if (damagedLineCount === 0) return;
  logger.warn({ spaceId: space.id, damagedLineCount }, 'skipped damaged journal lines');
  await database.runBatch([
    { sql: DELETE_ORPHANS_SQL, params: [space.id, space.id] },
    buildForceSnapshotStatement(),
  ]);
}
