type Cleanup = () => unknown;

/** Collects the teardown steps of fixtures, so that tests and benchmarks can share them. */
export interface CleanupStack {
  add(cleanup: Cleanup): void;
  /** Runs every step in reverse order, also after one has failed. The stack can then be reused. */
  runAll(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];
  return {
    add: (cleanup) => cleanups.push(cleanup),
    async runAll() {
      const errors: unknown[] = [];
      for (const cleanup of cleanups.splice(0).reverse()) {
        try {
          await cleanup();
        } catch (error) {
          errors.push(error);
        }
      }
      if (errors.length > 0) throw new AggregateError(errors, 'cleanup failed');
    },
  };
}
