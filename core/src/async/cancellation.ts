import { TuckloftError } from '../contract/errors';

export function createCancelledError(): TuckloftError {
  return new TuckloftError('connection_lost', 'The request was cancelled');
}

export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw createCancelledError();
}

/** Calls `listener` when `signal` aborts, or now if it has. Returns the unsubscribe function. */
export function subscribeToAbort(signal: AbortSignal | undefined, listener: () => void) {
  if (signal?.aborted) listener();
  else signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}

/** Settles as `promise` does, or rejects as soon as `signal` aborts. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal?: AbortSignal,
): Promise<Value> {
  if (!signal) return promise;
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () => reject(createCancelledError()));
    void promise.then(resolve, reject).finally(unsubscribe);
  });
}
