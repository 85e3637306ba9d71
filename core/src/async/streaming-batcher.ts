import { TuckloftError } from '../contract/errors';
import { createBatcher } from './batcher';
import { rejectOnAbort, subscribeToAbort } from './cancellation';

interface StreamedCall<Item, Result> {
  item: Item;
  signal: AbortSignal | undefined;
  resolve(result: Result): void;
}

const isAborted = ({ signal }: { signal?: AbortSignal }) => signal?.aborted === true;

/**
 * A batcher whose calls end one by one, as `runBatch` yields their results in order. An aborted call
 * rejects at once and is left out of a batch that has not started. A running batch is aborted once
 * all of its unanswered calls are.
 */
export function createStreamingBatcher<Item, Result>(
  maxBatchSize: number,
  runBatch: (groupKey: string, items: Item[], signal: AbortSignal) => AsyncIterable<Result>,
): (groupKey: string, item: Item, signal?: AbortSignal) => Promise<Result> {
  async function answerCalls(groupKey: string, calls: StreamedCall<Item, Result>[]) {
    const unansweredCalls = calls.filter((call) => !isAborted(call));
    if (unansweredCalls.length === 0) return calls;
    const controller = new AbortController();
    const subscriptions = unansweredCalls.map(({ signal }) =>
      subscribeToAbort(signal, () => {
        if (unansweredCalls.every(isAborted)) controller.abort();
      }),
    );
    const items = unansweredCalls.map(({ item }) => item);
    try {
      for await (const result of runBatch(groupKey, items, controller.signal))
        unansweredCalls.shift()?.resolve(result);
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
    if (unansweredCalls.length > 0) throw new TuckloftError('connection_lost');
    return calls;
  }

  const addCall = createBatcher(maxBatchSize, answerCalls);
  return (groupKey, item, signal) =>
    rejectOnAbort(
      new Promise((resolve, reject) => {
        addCall(groupKey, { item, signal, resolve }).catch(reject);
      }),
      signal,
    );
}
