import { createStreamLimiter } from '@tuckloft/core/transfers/stream-limiter';
import { expect, it } from 'vitest';

/** Queues 100 large tasks that never finish, and counts those that start. */
async function countStartedTasks({ endsBody }: { endsBody: boolean }): Promise<number> {
  const limitStreams = createStreamLimiter();
  let startedCount = 0;
  for (let index = 0; index < 100; index++) {
    void limitStreams(3_000_000, undefined, (onBodyEnd) => {
      startedCount += 1;
      if (endsBody) onBodyEnd();
      return new Promise(() => {});
    });
  }
  await new Promise(setImmediate);
  return startedCount;
}

it('sends 8 large bodies at once', async () => {
  expect(await countStartedTasks({ endsBody: false })).toBe(8);
});

it('starts more large files while sent ones wait for their commit, up to 20', async () => {
  expect(await countStartedTasks({ endsBody: true })).toBe(20);
});
