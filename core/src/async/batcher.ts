interface PendingCall<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface BatchGroup<Item, Result> {
  pendingCalls: PendingCall<Item, Result>[];
  runningCount: number;
}

/**
 * Turns single calls into batched ones without adding a delay: calls that arrive while a batch of
 * the same `groupKey` runs form the next batch. `runBatch` returns results in the order of `items`.
 */
export function createBatcher<Item, Result>(
  maxBatchSize: number,
  runBatch: (groupKey: string, items: Item[]) => Promise<Result[]>,
): (groupKey: string, item: Item) => Promise<Result> {
  const groups = new Map<string, BatchGroup<Item, Result>>();

  async function settleCalls(groupKey: string, calls: PendingCall<Item, Result>[]) {
    try {
      const results = await runBatch(
        groupKey,
        calls.map(({ item }) => item),
      );
      if (results.length !== calls.length) {
        throw new Error(`expected ${calls.length} batch results, received ${results.length}`);
      }
      results.forEach((result, index) => calls[index]?.resolve(result));
    } catch (error) {
      for (const call of calls) call.reject(error);
    }
  }

  function startBatches(groupKey: string): void {
    const group = groups.get(groupKey);
    if (!group) return;
    while (group.pendingCalls.length >= (group.runningCount === 0 ? 1 : maxBatchSize)) {
      group.runningCount += 1;
      void settleCalls(groupKey, group.pendingCalls.splice(0, maxBatchSize)).then(() => {
        group.runningCount -= 1;
        startBatches(groupKey);
      });
    }
    if (group.runningCount === 0) groups.delete(groupKey);
  }

  return (groupKey, item) =>
    new Promise((resolve, reject) => {
      const group = groups.get(groupKey) ?? { pendingCalls: [], runningCount: 0 };
      groups.set(groupKey, group);
      const pendingCount = group.pendingCalls.push({ item, resolve, reject });
      if (pendingCount !== 1 && pendingCount !== maxBatchSize) return;
      // Deferred, so that calls made in one synchronous loop share the first batch.
      void Promise.resolve().then(() => startBatches(groupKey));
    });
}
