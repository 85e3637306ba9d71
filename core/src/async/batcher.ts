interface QueuedCall<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

/**
 * Turns single calls into batches: calls that arrive while one batch runs form the next.
 * `runBatch` returns one output per input, in order. Its failure rejects every call of that batch.
 */
export function createBatcher<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
  maxBatchSize: number,
): (input: Input) => Promise<Output> {
  const queue: QueuedCall<Input, Output>[] = [];
  let isDraining = false;

  async function drainQueue(): Promise<void> {
    isDraining = true;
    // Lets the calls of the current tick join the first batch.
    await Promise.resolve();
    while (queue.length > 0) {
      const calls = queue.splice(0, maxBatchSize);
      try {
        const outputs = await runBatch(calls.map(({ input }) => input));
        if (outputs.length !== calls.length) {
          throw new Error(`runBatch returned ${outputs.length} outputs for ${calls.length} inputs`);
        }
        outputs.forEach((output, index) => calls[index]?.resolve(output));
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
    }
    isDraining = false;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject });
      if (!isDraining) void drainQueue();
    });
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
