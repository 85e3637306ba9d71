import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createBatcher } from '@tuckloft/core/async/batcher';
import { createBurstLimiter } from '@tuckloft/core/async/burst-limiter';
import { runConcurrently } from '@tuckloft/core/async/run-concurrently';
import { createStreamLimiter } from '@tuckloft/core/transfers/stream-limiter';
import { describe, expect, it } from 'vitest';

describe('createBatcher', () => {
  it('groups concurrent calls by key and size, and gives each its own result', async () => {
    const batches: string[] = [];
    const doubleNumber = createBatcher(2, async (key, numbers: number[]) => {
      batches.push(`${key}:${numbers.join()}`);
      return numbers.map((number) => number * 2);
    });

    const results = await Promise.all(
      [1, 2, 3, 5].map((number) => doubleNumber(number % 2 ? 'odd' : 'even', number)),
    );

    expect(results).toEqual([2, 4, 6, 10]);
    expect(batches).toEqual(['odd:1,3', 'even:2', 'odd:5']);
  });

  it('fails only the calls of the batch that failed', async () => {
    const echoText = createBatcher(1, async (_key, texts: string[]) => {
      if (texts.includes('bad')) throw new Error('batch failed');
      return texts;
    });

    const results = await Promise.allSettled([echoText('', 'bad'), echoText('', 'good')]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('createStreamLimiter', () => {
  const LARGE_BYTES = 1e9;

  function createSaturatedLimiter() {
    const limitStreams = createStreamLimiter();
    for (let index = 0; index < 100; index++)
      void limitStreams(LARGE_BYTES, undefined, () => new Promise(() => {}));
    return limitStreams;
  }

  it('runs a small file while large ones hold every large slot', async () => {
    expect(await createSaturatedLimiter()(1000, undefined, async () => 'sent')).toBe('sent');
  });

  it('rejects a waiting task as soon as it is aborted', async () => {
    const controller = new AbortController();
    const task = createSaturatedLimiter()(LARGE_BYTES, controller.signal, async () => 'sent');

    controller.abort();

    await expect(task).rejects.toMatchObject({ code: 'connection_lost' });
  });
});

describe('createBurstLimiter', () => {
  it('starts waiting tasks together once half of the running ones have ended or failed', async () => {
    const limitTasks = createBurstLimiter(4);
    const failTasks: (() => void)[] = [];
    const runTask = () => new Promise((_resolve, reject) => failTasks.push(reject));
    void Promise.allSettled(Array.from({ length: 10 }, () => limitTasks(runTask)));
    const startedCounts = [failTasks.length];

    for (let index = 0; index < 4; index++) {
      failTasks[index]?.();
      await yieldToEventLoop();
      startedCounts.push(failTasks.length);
    }

    expect(startedCounts).toEqual([4, 4, 6, 6, 8]);
  });
});

describe('runConcurrently', () => {
  it('after a failure lets running tasks finish and starts no more', async () => {
    const finishedItems: number[] = [];

    const run = runConcurrently([1, 2, 3, 4], 2, async (item) => {
      await yieldToEventLoop();
      if (item === 1) throw new Error('task failed');
      finishedItems.push(item);
    });

    await expect(run).rejects.toThrow('task failed');
    expect(finishedItems).toEqual([2]);
  });
});
