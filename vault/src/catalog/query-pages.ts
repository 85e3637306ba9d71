import type { SqlDatabase, SqlValue } from '@tuckloft/core/ports/sql-database';

/** A page of entries with the longest paths, fully escaped, still fits one control message. */
export const ROW_PAGE_SIZE = 500;

/** Yields the matching rows of `table` in insertion order. Rows may be deleted between pages. */
export async function* queryPages<Row>(
  database: SqlDatabase,
  table: string,
  condition = 'TRUE',
  params: SqlValue[] = [],
): AsyncGenerator<Row[]> {
  for (let lastRowId = 0; ;) {
    const rows = await database.queryRows<Row & { pageRowId: number }>(
      `SELECT rowid AS pageRowId, * FROM ${table} WHERE (${condition}) AND rowid > ? ORDER BY rowid LIMIT ?`,
      [...params, lastRowId, ROW_PAGE_SIZE],
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    lastRowId = lastRow.pageRowId;
    yield rows;
  }
}
