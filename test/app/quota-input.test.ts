import { parseByteSize } from '@tuckloft/app/src/features/devices/storage/parse-byte-size';
import { createQuotaSchema } from '@tuckloft/app/src/features/devices/storage/quota-schema';
import { expect, test } from 'vitest';

const quotaSchema = createQuotaSchema({ usedBytes: 1_234_567_890, capacityBytes: 269_600_000_000 });

test.each([
  ['500', 500e9],
  [' 500 gb ', 500e9],
  ['1.5TB', 1.5e12],
  ['1,5 T', 1.5e12],
  ['0,250', 250e6],
  ['1,500 MB', 1.5e9],
  ['1 500 MB', 1.5e9],
  ['２０ＧＢ', 20e9],
  ['0 B', 0],
])('the typed size "%s" is %d bytes', (text, expected) => {
  expect(parseByteSize(text)).toBe(expected);
});

test.each(['', 'lots', '-5 GB', '1.2.3', '.', '5 GiB', '1e3'])(
  '"%s" is refused with an example',
  (text) => {
    expect(quotaSchema.safeParse(text).error?.issues[0]?.message).toBe(
      'Enter a size such as 500 GB',
    );
  },
);

test('a quota below the used bytes names the minimum', () => {
  expect(quotaSchema.safeParse('1 GB').error?.issues[0]?.message).toContain('at least 1.23 GB');
});

test('a quota above the capacity names the maximum', () => {
  expect(quotaSchema.safeParse('271 GB').error?.issues[0]?.message).toContain('at most 270 GB');
});

test.each([
  ['1.23 GB', 1_234_567_890],
  ['270 GB', 269_600_000_000],
])('the rounded bound %s is accepted as the exact one', (text, expected) => {
  expect(quotaSchema.parse(text)).toBe(expected);
});
