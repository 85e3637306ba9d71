import { formatRelativeTime } from '@tuckloft/app/src/format/format-date';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount } from '@tuckloft/core/format/format-count';
import { formatDuration, formatPlaybackTime } from '@tuckloft/core/format/format-duration';
import { HOUR_MS, MINUTE_MS } from '@tuckloft/core/rules/durations';
import { expect, test } from 'vitest';

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1_000, '1 KB'],
  [999_600, '1 MB'],
  [1_254_000_000, '1.25 GB'],
  [4e12, '4 TB'],
])('%d bytes are shown in decimal units as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  [200, '1 s'],
  [59_800, '1 min'],
  [80 * MINUTE_MS, '1 h 20 min'],
  [2 * HOUR_MS, '2 h'],
  [70 * HOUR_MS, '3 days'],
])('a duration of %d ms is rounded to %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [7_000, '0:07'],
  [3_723_000, '1:02:03'],
])('a playback time of %d ms is shown as %s', (durationMs, expected) => {
  expect(formatPlaybackTime(durationMs)).toBe(expected);
});

test.each([
  [1, '1 file'],
  [12_500, '12,500 files'],
])('a count of %d reads %s', (count, expected) => {
  expect(formatCount(count, 'file')).toBe(expected);
});

test.each([
  [-5 * MINUTE_MS, 'just now'],
  [5 * MINUTE_MS, '5 min ago'],
  [3 * HOUR_MS, '3 h ago'],
  [30 * HOUR_MS, '1 day ago'],
  [240 * HOUR_MS, '10 Jan 2027'],
])('a time %d ms in the past reads %s', (ageMs, expected) => {
  const nowMs = new Date(2027, 0, 20, 12).getTime();

  expect(formatRelativeTime(nowMs - ageMs, nowMs)).toBe(expected);
});
