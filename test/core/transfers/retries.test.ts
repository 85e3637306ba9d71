import { TuckloftError, type ErrorCode } from '@tuckloft/core/contract/errors';
import type { Clock } from '@tuckloft/core/ports/clock';
import { runWithRetries } from '@tuckloft/core/transfers/retries';
import { expect, it } from 'vitest';

/** Fails `failureCount` times with `code`, and returns the delays that were taken. */
async function runFailingTask(
  code: ErrorCode,
  { failureCount = Infinity, confirmsChunk = false } = {},
) {
  const delaysMs: number[] = [];
  const clock: Clock = {
    now: Date.now,
    setTimeout(callback, delayMs) {
      delaysMs.push(delayMs);
      const immediate = setImmediate(callback);
      return () => clearImmediate(immediate);
    },
  };
  const [result] = await Promise.allSettled([
    runWithRetries(
      async (resetRetries) => {
        if (confirmsChunk) resetRetries();
        if (delaysMs.length < failureCount) throw new TuckloftError(code);
      },
      { clock },
    ),
  ]);
  return { status: result.status, delaysMs };
}

it('waits 2, 4, 8, 16 and 32 seconds, then gives up', async () => {
  expect(await runFailingTask('connection_lost')).toEqual({
    status: 'rejected',
    delaysMs: [2000, 4000, 8000, 16_000, 32_000],
  });
});

it('gives each chunk its own five retries', async () => {
  const outcome = await runFailingTask('connection_lost', { failureCount: 7, confirmsChunk: true });

  expect(outcome).toEqual({ status: 'fulfilled', delaysMs: Array<number>(7).fill(2000) });
});

it('gives up on a file whose chunks arrive but whose hash never matches', async () => {
  const { status, delaysMs } = await runFailingTask('hash_mismatch', { confirmsChunk: true });

  expect(status).toBe('rejected');
  expect(delaysMs).toHaveLength(5);
});

it('does not retry a refusal', async () => {
  expect(await runFailingTask('quota_reached')).toEqual({ status: 'rejected', delaysMs: [] });
});
