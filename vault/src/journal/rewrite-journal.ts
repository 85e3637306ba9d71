import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { encodeJsonLines } from '@tuckloft/core/streams/json-lines';
import { fromStoredFileRow, parseRowJson, type StoredFileRow } from '../catalog/stored-file';
import type { Disk } from '../disk/disk';
import { withOpenFile } from '../disk/disk-files';
import { getJournalPath } from '../storage/layout';
import type { MarkerSpace } from '../storage/marker';
import { queryPages } from '../catalog/query-pages';
import type { JournalRecord } from './journal-record';
import { buildOffsetStatement } from './record-statements';

interface TrashRow {
  id: string;
  deletedAt: string;
  rowJson: string;
}

async function* listRecords(
  database: SqlDatabase,
  spaceId: string,
): AsyncGenerator<JournalRecord[]> {
  // The trash comes first, because a live entry may have the path of a trashed one.
  for await (const roots of queryPages<TrashRow>(database, 'trash', 'spaceId = ? AND id = rootId', [
    spaceId,
  ])) {
    for (const { id, deletedAt: at, rowJson } of roots) {
      for await (const rows of queryPages<TrashRow>(database, 'trash', 'rootId = ?', [id])) {
        yield rows.map((row) => ({ type: 'create', at, file: parseRowJson(row.rowJson) }));
      }
      yield [{ type: 'trash', at, file: parseRowJson(rowJson) }];
    }
  }
  const versionPages = queryPages<{ replacedAt: string; rowJson: string }>(
    database,
    'versions',
    'spaceId = ?',
    [spaceId],
  );
  for await (const rows of versionPages) {
    yield rows.map((row) => ({
      type: 'keepVersion',
      at: row.replacedAt,
      file: parseRowJson(row.rowJson),
    }));
  }
  // The unary plus keeps SQLite on the rowid order instead of sorting the space for each page.
  for await (const rows of queryPages<StoredFileRow>(database, 'files', '+spaceId = ?', [
    spaceId,
  ])) {
    yield rows.map((row) => ({ type: 'create', at: row.modifiedAt, file: fromStoredFileRow(row) }));
  }
}

/** Writes a new journal from the index, after the old one was lost or cut. Returns its size. */
export async function rewriteJournal(
  { disk, database }: { disk: Disk; database: SqlDatabase },
  space: MarkerSpace,
): Promise<number> {
  // No journal reaches this offset, so an interrupted rewrite starts again.
  await database.runBatch([buildOffsetStatement(space.id, Number.MAX_SAFE_INTEGER)]);
  let offset = 0;
  await withOpenFile(disk, getJournalPath(space), 'write', async (file) => {
    await file.truncate(0);
    for await (const records of listRecords(database, space.id)) {
      const bytes = encodeJsonLines(records);
      await file.write([bytes], offset);
      offset += bytes.byteLength;
    }
    await file.flush();
  });
  await database.runBatch([buildOffsetStatement(space.id, offset)]);
  return offset;
}
