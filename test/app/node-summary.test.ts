import { formatPresence, formatStorageUse } from '@tuckloft/app/src/features/devices/node-summary';
import { listStorageShares } from '@tuckloft/app/src/features/devices/storage/storage-breakdown';
import { DAY_MS, HOUR_MS } from '@tuckloft/core/rules/durations';
import { expect, test } from 'vitest';

const nowMs = new Date(2027, 0, 20, 12).getTime();

function formatOfflinePresence(offlineMs: number): string {
  const lastSeenAt = new Date(nowMs - offlineMs).toISOString();
  return formatPresence({ status: 'offline', lastSeenAt }, { nowMs, isStale: false });
}

test('a node that left two minutes ago is only last seen', () => {
  expect(formatOfflinePresence(120_000)).toBe('Last seen 2 min ago');
});

test('a node that left more than two minutes ago is offline since that time', () => {
  expect(formatOfflinePresence(121_000)).toMatch(/^Offline since 11.57/);
});

test('a node that left days ago is offline since that date', () => {
  expect(formatOfflinePresence(3 * DAY_MS)).toBe('Offline since 17 Jan 2027');
});

test('a cached node is only last seen online while the hub is unreachable', () => {
  const node = { status: 'online' as const, lastSeenAt: new Date(nowMs - HOUR_MS).toISOString() };

  expect(formatPresence(node, { nowMs, isStale: true })).toBe('Last seen online');
});

test.each([
  [null, '1 GB of 50 GB used'],
  [10e9, '1 GB of 10 GB used'],
  [80e9, '1 GB of 50 GB used'],
])('with a quota of %s the storage use reads %s', (quotaBytes, expected) => {
  expect(formatStorageUse({ usedBytes: 1e9, capacityBytes: 50e9, quotaBytes })).toBe(expected);
});

test('used bytes are split into the categories of one space, its trash and the rest', () => {
  const bytesByCategory = { image: 40, video: 0, music: 0, document: 10, other: 0 };
  const usage = { spaceId: 'space', fileCount: 2, bytesByCategory, trashBytes: 5, versionBytes: 0 };

  const shares = listStorageShares({ usedBytes: 100, spaceUsage: [usage] }, 'space');

  expect(shares.map(({ label, byteCount }) => [label, byteCount])).toEqual([
    ['Images', 40],
    ['Documents', 10],
    ['Trash', 5],
    ['Other spaces', 45],
  ]);
});
