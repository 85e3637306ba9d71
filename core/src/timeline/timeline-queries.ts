import type { FileEntry } from '../contract/models/file-entry';
import { migrateDatabase, type Migration } from '../database/migrate-database';
import { fromFileRow, type FileRow } from '../file-index/file-row';
import type { SqlDatabase } from '../ports/sql-database';

/** How far from a UTC-stamped item a neighbour may be for its offset to apply. */
const NEIGHBOUR_WINDOW_SECONDS = 3 * 24 * 60 * 60;

// SQLite uses an index on an expression only when a query repeats that expression exactly.
const IS_TILE = "category IN ('image', 'video') AND NOT isFolder AND NOT isCompanion";
/** Indexed too, so that counting days reads no table row. */
const TILE_COLUMNS = 'category, isFolder, isCompanion';
const TIMESTAMP = 'coalesce(takenAt, modifiedAt)';
const HAS_LOCAL_TIME = `${IS_TILE} AND substr(takenAt, -1) <> 'Z'`;
const HAS_UTC_TIME = `${IS_TILE} AND substr(${TIMESTAMP}, -1) = 'Z'`;
const HAS_OFFSET = "substr(takenAt, -6, 1) IN ('+', '-')";

const MIGRATIONS: Migration[] = [
  [
    `CREATE INDEX timeline_by_local_time ON files (spaceId, takenAt, ${TILE_COLUMNS})
      WHERE ${HAS_LOCAL_TIME}`,
    `CREATE INDEX timeline_by_utc_time ON files (spaceId, ${TIMESTAMP}, ${TILE_COLUMNS})
      WHERE ${HAS_UTC_TIME}`,
    `CREATE INDEX timeline_offsets ON files (spaceId, unixepoch(takenAt), takenAt) WHERE ${HAS_OFFSET}`,
    'CREATE INDEX timeline_companions ON files (spaceId, groupId) WHERE isCompanion',
  ],
];

function buildNeighbourSql(direction: 'earlier' | 'later'): string {
  const range =
    direction === 'earlier'
      ? `instant - ${NEIGHBOUR_WINDOW_SECONDS} AND instant ORDER BY unixepoch(takenAt) DESC`
      : `instant AND instant + ${NEIGHBOUR_WINDOW_SECONDS} ORDER BY unixepoch(takenAt)`;
  return `(SELECT takenAt FROM files INDEXED BY timeline_offsets
    WHERE spaceId = (SELECT spaceId FROM input) AND ${HAS_OFFSET}
      AND unixepoch(takenAt) BETWEEN ${range} LIMIT 1)`;
}

/**
 * Defines `tiles (fileRowId, localTime)`. A UTC stamp takes the offset of the nearest item that has
 * one, and otherwise the viewer's offset.
 */
const TILES_SQL = `
  WITH input (spaceId, oldestDay, newestDay, viewerOffsetSeconds) AS (VALUES (?, ?, ?, ?)),
  instants AS (
    SELECT rowid AS fileRowId, unixepoch(${TIMESTAMP}) AS instant FROM files INDEXED BY timeline_by_utc_time
    WHERE spaceId = (SELECT spaceId FROM input) AND ${HAS_UTC_TIME}
      AND ${TIMESTAMP} BETWEEN date((SELECT oldestDay FROM input), '-1 day')
        AND date((SELECT newestDay FROM input), '+2 days')
  ), neighbours AS MATERIALIZED (
    SELECT *, ${buildNeighbourSql('earlier')} AS earlier, ${buildNeighbourSql('later')} AS later FROM instants
  ), nearest AS (
    SELECT *, iif(earlier IS NULL OR unixepoch(later) - instant < instant - unixepoch(earlier), later, earlier) AS neighbour
    FROM neighbours
  ), placed AS (
    SELECT fileRowId, strftime('%Y-%m-%dT%H:%M:%S',
      instant + coalesce(unixepoch(substr(neighbour, 1, 19)) - unixepoch(neighbour), (SELECT viewerOffsetSeconds FROM input)), 'unixepoch') AS localTime
    FROM nearest
  ), tiles AS (
    SELECT rowid AS fileRowId, substr(takenAt, 1, 19) AS localTime FROM files INDEXED BY timeline_by_local_time
    WHERE spaceId = (SELECT spaceId FROM input) AND ${HAS_LOCAL_TIME}
      AND takenAt BETWEEN (SELECT oldestDay FROM input)
        AND date((SELECT newestDay FROM input), '+1 day')
    UNION ALL
    SELECT * FROM placed WHERE localTime BETWEEN (SELECT oldestDay FROM input)
        AND date((SELECT newestDay FROM input), '+1 day')
  )`;

export interface TimelineScope {
  spaceId: string;
  viewerOffsetMinutes: number;
}

/** Both days are `YYYY-MM-DD` and inclusive. */
export interface DayRange {
  oldestDay: string;
  newestDay: string;
}

export interface TimelineDay {
  day: string;
  itemCount: number;
}

export interface TimelineItem {
  file: FileEntry;
  /** `YYYY-MM-DDTHH:mm:ss` at the location where the item was taken. */
  localTime: string;
}

const ALL_DAYS: DayRange = { oldestDay: '0000-01-02', newestDay: '9999-12-29' };

/** Adds the Timeline's indexes to the replica's `files` table. */
export function migrateTimeline(database: SqlDatabase): Promise<void> {
  return migrateDatabase(database, 'timeline', MIGRATIONS);
}

/** Returns every day that has items, newest first. */
export function listTimelineDays(
  database: SqlDatabase,
  scope: TimelineScope,
): Promise<TimelineDay[]> {
  return database.queryRows(
    `${TILES_SQL} SELECT substr(localTime, 1, 10) AS day, count(*) AS itemCount FROM tiles
     GROUP BY day ORDER BY day DESC`,
    buildParams(scope, ALL_DAYS),
  );
}

/** Returns the items of the days in `range`, newest first. */
export async function listTimelineItems(
  database: SqlDatabase,
  scope: TimelineScope,
  range: DayRange,
  page = { offset: 0, limit: Number.MAX_SAFE_INTEGER },
): Promise<TimelineItem[]> {
  const rows = await database.queryRows<FileRow & { localTime: string }>(
    `${TILES_SQL} SELECT files.*, localTime FROM tiles CROSS JOIN files ON files.rowid = fileRowId
     ORDER BY localTime DESC, sortKey DESC, id LIMIT ? OFFSET ?`,
    [...buildParams(scope, range), page.limit, page.offset],
  );
  return rows.map((row) => ({ file: fromFileRow(row), localTime: row.localTime }));
}

/** Returns the other parts of the items in `files`, such as the clips of Live Photos. */
export async function listCompanions(
  database: SqlDatabase,
  spaceId: string,
  files: FileEntry[],
): Promise<FileEntry[]> {
  const rows = await database.queryRows<FileRow>(
    `SELECT * FROM files INDEXED BY timeline_companions
     WHERE spaceId = ? AND isCompanion AND groupId IN (SELECT value FROM json_each(?))`,
    [spaceId, JSON.stringify(files.flatMap(({ groupId }) => groupId ?? []))],
  );
  return rows.map(fromFileRow);
}

function buildParams(scope: TimelineScope, range: DayRange) {
  return [scope.spaceId, range.oldestDay, range.newestDay, scope.viewerOffsetMinutes * 60];
}
