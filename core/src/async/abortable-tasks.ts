import { runConcurrently } from './run-concurrently';

/**
 * Runs `runTask` on `items`, each with a signal of its own. The first failure aborts the other
 * tasks and is thrown once they have ended. Aborting `signal` does the same, and resolves.
 */
export async function runAbortableTasks<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  { concurrency, signal }: { concurrency: number; signal: AbortSignal },
  runTask: (item: Item, signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controllers = new Set<AbortController>();
  const abortTasks = () => controllers.forEach((controller) => controller.abort());
  signal.addEventListener('abort', abortTasks);
  try {
    await runConcurrently(items, concurrency, async (item) => {
      if (signal.aborted) throw new Error('signal was aborted');
      const controller = new AbortController();
      controllers.add(controller);
      try {
        await runTask(item, controller.signal);
      } catch (error) {
        abortTasks();
        throw error;
      } finally {
        controllers.delete(controller);
      }
    });
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    signal.removeEventListener('abort', abortTasks);
  }
}
