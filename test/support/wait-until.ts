import pWaitFor from 'p-wait-for';

const POLL_INTERVAL_MS = 50;
const DEFAULT_TIMEOUT_MS = 60_000;

/** Polls `condition`. For benchmarks and fixtures, which cannot use `expect.poll`. */
export function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  return pWaitFor(condition, { interval: POLL_INTERVAL_MS, timeout: timeoutMs });
}
