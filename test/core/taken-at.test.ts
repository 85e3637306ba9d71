import { parseMetadataDate, resolveTakenAt } from '@tuckloft/core/rules/taken-at';
import { describe, expect, test } from 'vitest';

const modifiedAt = '2027-01-08T09:30:00.250Z';
const galleryDate = '2026-06-01T10:00:00+02:00';

describe('parseMetadataDate', () => {
  test.each([
    ['2026:12:27 22:00:00', '2026-12-27T22:00:00'],
    ['2026:12:27 22:00:00+08:00', '2026-12-27T22:00:00+08:00'],
    ['2026-12-27T22:00:00.52-0700', '2026-12-27T22:00:00-07:00'],
    ['2026-12-27 22:00:00 UTC', '2026-12-27T22:00:00Z'],
    ['2026-12-27T22:00+01:00', '2026-12-27T22:00:00+01:00'],
    ['2026-12-27T22:00:00+0800 / 2026-12-27T22:00:00+0800', '2026-12-27T22:00:00+08:00'],
  ])('reads %s as local time with its offset', (text, expected) => {
    expect(parseMetadataDate(text)).toBe(expected);
  });

  test.each([
    '0000:00:00 00:00:00',
    '123456:01:01 10:00:00',
    '2026:02:30 10:00:00',
    '1904-01-01 00:00:00 UTC',
    '    :  :     :  :  ',
  ])('rejects the implausible date "%s"', (text) => {
    expect(parseMetadataDate(text)).toBeUndefined();
  });
});

describe('resolveTakenAt', () => {
  test('prefers the metadata to every other source', () => {
    const metadataDate = '2018-07-31T14:52:07';
    const name = 'IMG-20190203-WA0001.jpg';
    expect(resolveTakenAt({ metadataDate, name, galleryDate, modifiedAt })).toBe(metadataDate);
  });

  test.each([
    ['IMG-20190203-WA0001.jpg', '2019-02-03T12:00:00'],
    ['PXL_20210410_114400123.jpg', '2021-04-10T11:44:00'],
    ['IMG20230709203633.jpg', '2023-07-09T20:36:33'],
    ['Screenshot 2024-03-05 at 18.02.11.png', '2024-03-05T18:02:11'],
    ['Screenshot 2024-03-05 at 10.02.11 PM.png', '2024-03-05T12:00:00'],
  ])('prefers the date in the name %s to the gallery date', (name, expected) => {
    expect(resolveTakenAt({ name, galleryDate, modifiedAt })).toBe(expected);
  });

  test('takes the time from the gallery when it agrees with the day in the name', () => {
    const name = 'IMG-20260601-WA0001.jpg';
    expect(resolveTakenAt({ name, galleryDate, modifiedAt })).toBe(galleryDate);
  });

  test.each(['IMG_0001.jpg', '1620190203555.jpg', 'a3f20190203c.jpg', 'scan 20191345.jpg'])(
    'finds no date in the name %s',
    (name) => {
      expect(resolveTakenAt({ name, galleryDate, modifiedAt })).toBe(galleryDate);
    },
  );

  test('falls back to the time of the file when the gallery date is unset', () => {
    const sources = { name: 'IMG_0001.jpg', galleryDate: '1970-01-01T00:00:00Z', modifiedAt };
    expect(resolveTakenAt(sources)).toBe('2027-01-08T09:30:00Z');
  });
});
