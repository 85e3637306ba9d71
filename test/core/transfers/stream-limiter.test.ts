import { createStreamLimiter } from '@tuckloft/core/transfers/stream-limiter';
import { expect, it } from 'vitest';

/** Queues 1,000 tasks that never finish, and counts those that start. */
async function countStartedTasks(
  sizeBytes: number,
  { endsBody }: { endsBody: boolean },
): Promise<number> {
  const limitStreams = createStreamLimiter();
  let startedCount = 0;
  for (let index = 0; index < 1000; index++) {
    void limitStreams(sizeBytes, undefined, (onBodyEnd) => {
      startedCount += 1;
      if (endsBody) onBodyEnd();
      return new Promise(() => {});
    });
  }
  await new Promise(setImmediate);
  return startedCount;
}

it.each([
  { sizeBytes: 16_000, expectedCount: 512 },
  { sizeBytes: 128 * 1024, expectedCount: 256 },
  { sizeBytes: 200_000, expectedCount: 48 },
  { sizeBytes: 3_000_000, expectedCount: 8 },
  { sizeBytes: 5_000_000_000, expectedCount: 8 },
])(
  'sends $expectedCount bodies of $sizeBytes bytes at once',
  async ({ sizeBytes, expectedCount }) => {
    expect(await countStartedTasks(sizeBytes, { endsBody: false })).toBe(expectedCount);
  },
);

it.each([
  { sizeBytes: 200_000, expectedCount: 128 },
  { sizeBytes: 3_000_000, expectedCount: 44 },
  { sizeBytes: 5_000_000_000, expectedCount: 16 },
])(
  'lets $expectedCount files of $sizeBytes bytes wait for their commit',
  async ({ sizeBytes, expectedCount }) => {
    expect(await countStartedTasks(sizeBytes, { endsBody: true })).toBe(expectedCount);
  },
);
