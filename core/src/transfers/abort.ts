import { createCancelledError } from '../link/cancellation';

export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw createCancelledError();
}
