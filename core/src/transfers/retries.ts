import { hasErrorCode } from '../contract/errors';
import { sleep, type Clock } from '../ports/clock';
import { RETRY_DELAYS_MS } from '../rules/limits';

/** True when there is no path to the node. A queued transfer then waits, and uses no retry. */
export function isUnreachableError(error: unknown): boolean {
  return hasErrorCode(error, 'hub_unreachable', 'node_offline', 'unavailable');
}

/** True when the request may not have reached its peer, so it says nothing about the request itself. */
export function isConnectivityError(error: unknown): boolean {
  return isUnreachableError(error) || hasErrorCode(error, 'connection_lost', 'timeout');
}

export function isRetryableError(error: unknown): boolean {
  return (
    isConnectivityError(error) ||
    hasErrorCode(error, 'source_changed', 'hash_mismatch', 'file_busy', 'disk_error', 'internal')
  );
}

export interface RetryOptions {
  clock: Clock;
  signal?: AbortSignal;
  /** Defaults to `isRetryableError`. Return false to handle an outage by waiting instead. */
  shouldRetry?(error: unknown): boolean;
  /** Called before each delay. `failureCount` counts from 1. */
  onRetry?(error: unknown, failureCount: number): void;
}

/**
 * Runs `attempt`, and again after each of `RETRY_DELAYS_MS`. The limit applies per chunk, so
 * `attempt` calls `resetRetries` whenever a chunk is confirmed.
 */
export async function runWithRetries<Result>(
  attempt: (resetRetries: () => void) => Promise<Result>,
  { clock, signal, shouldRetry = isRetryableError, onRetry }: RetryOptions,
): Promise<Result> {
  let chunkFailureCount = 0;
  // These failures discard confirmed chunks, so progress must not reset their count.
  let fileFailureCount = 0;
  for (;;) {
    try {
      return await attempt(() => (chunkFailureCount = 0));
    } catch (error) {
      const delayMs = RETRY_DELAYS_MS[chunkFailureCount + fileFailureCount];
      if (signal?.aborted || delayMs === undefined || !shouldRetry(error)) throw error;
      if (isConnectivityError(error)) chunkFailureCount += 1;
      else fileFailureCount += 1;
      onRetry?.(error, chunkFailureCount + fileFailureCount);
      await sleep(clock, delayMs, signal);
      if (signal?.aborted) throw error;
    }
  }
}
