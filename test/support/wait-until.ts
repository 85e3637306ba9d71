import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 60_000;

/** Polls `condition`. For benchmarks and fixtures, which cannot use `expect.poll`. */
export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline)
      throw new Error(`condition was not met within ${timeoutMs} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
