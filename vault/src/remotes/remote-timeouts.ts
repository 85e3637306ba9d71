import { withTimeout } from '@tuckloft/core/async/with-timeout';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Clock } from '@tuckloft/core/ports/clock';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';

/** Covers name resolution, connecting and signing in, and leaves 2 of 10 seconds for the link. */
export const CONNECT_TIMEOUT_MS = 8_000;
/** For a listing, or the next bytes of a file. A sleeping disk needs time to spin up. */
export const RESPONSE_TIMEOUT_MS = 60_000;

/** Rejects with `remote_timeout` when `promise` has not settled after `timeoutMs`. */
export function withRemoteTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  clock: Clock,
): Promise<Result> {
  const createTimeoutError = () => new TuckloftError('remote_timeout');
  return withTimeout(promise, { clock, timeoutMs, createTimeoutError });
}

/** Fails with `remote_timeout` when `stream` takes over `RESPONSE_TIMEOUT_MS` for one chunk. */
export function limitChunkDelay(stream: ByteStream, clock: Clock): ByteStream {
  return {
    [Symbol.asyncIterator]() {
      const iterator = stream[Symbol.asyncIterator]();
      return {
        next: () => withRemoteTimeout(iterator.next(), RESPONSE_TIMEOUT_MS, clock),
        return: iterator.return?.bind(iterator),
      };
    },
  };
}
