import { TuckloftError } from '@tuckloft/core/contract/errors';
import { sleep, type Clock } from '@tuckloft/core/ports/clock';
import { DISK_BLOCK_BYTES } from '@tuckloft/core/rules/limits';
import { Paths } from 'expo-file-system';

const MAX_BLOCKING_MS = 50;

export type RunDiskCall = <Result>(call: () => Result | Promise<Result>) => Promise<Result>;

/** expo-file-system has no error code for a full disk, so the free space decides. */
function toDiskError(cause: unknown): TuckloftError {
  if (cause instanceof TuckloftError) return cause;
  const code = Paths.availableDiskSpace < DISK_BLOCK_BYTES ? 'disk_full' : 'disk_error';
  return new TuckloftError(code, undefined, { cause });
}

/** File calls are synchronous, so the runner pauses between them for sockets and touches. */
export function createDiskCallRunner(clock: Clock): RunDiskCall {
  let yieldAtMs = 0;
  return async (call) => {
    if (clock.now() >= yieldAtMs) {
      await sleep(clock, 0);
      yieldAtMs = clock.now() + MAX_BLOCKING_MS;
    }
    try {
      return await call();
    } catch (cause) {
      throw toDiskError(cause);
    }
  };
}
