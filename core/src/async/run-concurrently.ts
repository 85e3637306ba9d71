export interface ConcurrencyOptions {
  concurrency: number;
  /** Aborts the running tasks and starts no more. */
  signal: AbortSignal;
}

/**
 * Runs `runTask` on `items` in order. The first failure aborts the other tasks, and is thrown once
 * they have all ended. Failures after an abort are effects of the abort, and are dropped.
 */
export async function runConcurrently<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  { concurrency, signal }: ConcurrencyOptions,
  runTask: (item: Item, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  // One controller per worker, because Node warns about a signal with more than ten listeners.
  const controllers = Array.from({ length: concurrency }, () => new AbortController());
  const abortWorkers = () => controllers.forEach((controller) => controller.abort());
  const sharedItems = shareItems(items);
  const errors: unknown[] = [];

  async function runWorker({ signal: workerSignal }: AbortController): Promise<void> {
    try {
      for await (const item of sharedItems) {
        if (workerSignal.aborted) return;
        await runTask(item, workerSignal);
      }
    } catch (error) {
      if (!workerSignal.aborted) errors.push(error);
      abortWorkers();
    }
  }

  if (signal.aborted) return;
  signal.addEventListener('abort', abortWorkers);
  await Promise.all(controllers.map(runWorker));
  signal.removeEventListener('abort', abortWorkers);
  if (errors.length > 0) throw errors[0];
}

async function* shareItems<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
): AsyncGenerator<Item> {
  yield* items;
}
