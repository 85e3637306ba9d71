import { randomUUID } from 'node:crypto';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { buildUpsertStatement, migrateFileTable } from '@tuckloft/core/file-index/file-table';
import {
  buildTimelineLayout,
  findItemPosition,
  findMonthAt,
  getItemIndex,
} from '@tuckloft/core/timeline/timeline-layout';
import {
  listTimelineDays,
  listTimelineItems,
  migrateTimeline,
} from '@tuckloft/core/timeline/timeline-queries';
import { describe, expect, it } from 'vitest';
import { createEntryTree } from '../support/data/entry-tree';

/** Returns the Timeline of `files` as `[day, ...names]`, and checks each day's count. */
async function readTimeline(files: Record<string, Partial<FileEntry>>, viewerOffsetHours = 0) {
  const database = openSqliteDatabase(':memory:');
  const scope = { spaceId: randomUUID(), viewerOffsetMinutes: viewerOffsetHours * 60 };
  const tree = createEntryTree(scope.spaceId);
  for (const [path, fields] of Object.entries(files)) tree.addFile(`/${path}`, fields);
  await migrateFileTable(database);
  await migrateTimeline(database);
  await database.runBatch(tree.listEntries().map(buildUpsertStatement));
  const timeline: string[][] = [];
  for (const { day, itemCount } of await listTimelineDays(database, scope)) {
    const items = await listTimelineItems(database, scope, { oldestDay: day, newestDay: day });
    expect(items).toHaveLength(itemCount);
    timeline.push([day, ...items.map(({ file }) => file.name)]);
  }
  await database.close();
  return timeline;
}

describe('the Timeline', () => {
  it('groups the pictures and videos of every folder by day, newest first', async () => {
    const timeline = await readTimeline({
      'morning.jpg': { takenAt: '2027-01-07T00:00:00' },
      'Work/evening.mp4': { takenAt: '2027-01-07T23:59:59+01:00' },
      'earlier.heic': { takenAt: '2027-01-06T23:59:59' },
    });
    expect(timeline).toEqual([
      ['2027-01-07', 'evening.mp4', 'morning.jpg'],
      ['2027-01-06', 'earlier.heic'],
    ]);
  });

  it('leaves out documents, companions and other spaces', async () => {
    const timeline = await readTimeline({
      'notes.txt': {},
      'live.mov': { isCompanion: true },
      'other.jpg': { spaceId: randomUUID() },
    });
    expect(timeline).toEqual([]);
  });

  it.each([-11, 0, 13])(
    'shows a photo on the day that it was taken to a viewer at UTC offset %i',
    async (offsetHours) => {
      const timeline = await readTimeline(
        { 'a.jpg': { takenAt: '2026-12-27T22:00:00+08:00' } },
        offsetHours,
      );
      expect(timeline).toEqual([['2026-12-27', 'a.jpg']]);
    },
  );

  it('puts a video stamped in UTC beside the photo taken a minute earlier', async () => {
    const timeline = await readTimeline({
      'photo.jpg': { takenAt: '2026-07-04T23:30:00-07:00' },
      'video.mp4': { takenAt: '2026-07-05T06:31:00Z' },
    });
    expect(timeline).toEqual([['2026-07-04', 'video.mp4', 'photo.jpg']]);
  });

  it('gives a video between two zones the offset of the nearer photo', async () => {
    const timeline = await readTimeline({
      'departure.jpg': { takenAt: '2026-07-03T09:00:00-07:00' },
      'video.mp4': { takenAt: '2026-07-04T22:00:00Z' },
      'arrival.jpg': { takenAt: '2026-07-05T08:00:00+09:00' },
    });
    expect(timeline[0]).toEqual(['2026-07-05', 'arrival.jpg', 'video.mp4']);
  });

  it("uses the viewer's offset for a UTC stamp without a near neighbour", async () => {
    const files = {
      'old.jpg': { takenAt: '2026-01-01T12:00:00+09:00' },
      'video.mp4': { takenAt: '2026-07-05T02:00:00Z' },
    };
    expect((await readTimeline(files, -5))[0]).toEqual(['2026-07-04', 'video.mp4']);
  });

  it('shows a picture under its file time until the node has read its date', async () => {
    expect(await readTimeline({ 'new.jpg': { modifiedAt: '2025-03-02T12:00:00.000Z' } })).toEqual([
      ['2025-03-02', 'new.jpg'],
    ]);
  });
});

describe('the Timeline layout', () => {
  const days = [
    { day: '2027-01-07', itemCount: 4 },
    { day: '2027-01-02', itemCount: 1 },
    { day: '2026-12-31', itemCount: 3 },
  ];
  const layout = buildTimelineLayout(days, 3);

  const describeRows = (columnCount: number) =>
    buildTimelineLayout(days, columnCount).rows.map((row) =>
      row.type === 'month'
        ? `${row.month}: ${row.itemCount}`
        : row.runs.map(({ tileCount }) => tileCount),
    );

  it('starts a new row after a day that takes several', () => {
    expect(describeRows(3)).toEqual(['2027-01: 5', [3], [1], [1], '2026-12: 3', [3]]);
  });

  it('puts short days side by side, but never across months', () => {
    expect(describeRows(8)).toEqual(['2027-01: 5', [4, 1], '2026-12: 3', [3]]);
  });

  it("maps the scrubber's ends to the newest and the oldest month", () => {
    expect([0, 1].map((fraction) => findMonthAt(layout, fraction)?.month)).toEqual([
      '2027-01',
      '2026-12',
    ]);
  });

  it("converts between a tile's position and the viewer's index", () => {
    const position = { day: '2026-12-31', dayOffset: 1 };
    expect(getItemIndex(days, position)).toBe(6);
    expect([-1, 6, 8].map((index) => findItemPosition(days, index))).toEqual([
      null,
      position,
      null,
    ]);
  });
});
