/**
 * Runs `task` for each item, at most `concurrency` at once, taking items only as needed. After a
 * failure it starts no more, waits for the running tasks and rejects with the first error.
 */
export async function runConcurrently<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  concurrency: number,
  task: (item: Item) => Promise<void>,
): Promise<void> {
  const runningTasks = new Set<Promise<void>>();
  const errors: unknown[] = [];
  let resumeLoop = () => {};
  try {
    for await (const item of items) {
      const runningTask: Promise<void> = task(item)
        .catch((error: unknown) => void errors.push(error))
        .finally(() => {
          runningTasks.delete(runningTask);
          // Refilling half of the window at once lets the new tasks share batched requests.
          if (runningTasks.size <= concurrency / 2) resumeLoop();
        });
      runningTasks.add(runningTask);
      if (runningTasks.size >= concurrency)
        await new Promise<void>((resolve) => (resumeLoop = resolve));
      if (errors.length > 0) break;
    }
  } finally {
    await Promise.all(runningTasks);
  }
  if (errors.length > 0) throw errors[0];
}
