import { createBatcher } from './batcher';
import { createCancelledError, rejectOnAbort, subscribeToAbort } from './cancellation';

interface AbortableCall<Item> {
  item: Item;
  signal: AbortSignal | undefined;
}

const isAborted = ({ signal }: AbortableCall<unknown>) => signal?.aborted === true;

/**
 * A batcher whose calls can be aborted one by one. Such a call rejects at once and is left out of a
 * batch that has not started. A running batch is aborted once all of its calls are.
 */
export function createAbortableBatcher<Item, Result extends object>(
  maxBatchSize: number,
  runBatch: (groupKey: string, items: Item[], signal: AbortSignal) => Promise<Result[]>,
): (groupKey: string, item: Item, signal?: AbortSignal) => Promise<Result> {
  async function runCalls(groupKey: string, calls: AbortableCall<Item>[]): Promise<Result[]> {
    const controller = new AbortController();
    const subscriptions = calls.map(({ signal }) =>
      subscribeToAbort(signal, () => {
        if (calls.every(isAborted)) controller.abort();
      }),
    );
    const items = calls.map(({ item }) => item);
    try {
      return await runBatch(groupKey, items, controller.signal);
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
  }

  const addCall = createBatcher(maxBatchSize, async (groupKey, calls: AbortableCall<Item>[]) => {
    const liveCalls = calls.filter((call) => !isAborted(call));
    const results = liveCalls.length > 0 ? await runCalls(groupKey, liveCalls) : [];
    return calls.map((call) => results[liveCalls.indexOf(call)]);
  });

  return async (groupKey, item, signal) => {
    const result = await rejectOnAbort(addCall(groupKey, { item, signal }), signal);
    if (!result) throw createCancelledError();
    return result;
  };
}
