import { TuckloftError } from '../contract/errors';

/** The link reports an aborted request with the same code. */
export function createAbortError(): TuckloftError {
  return new TuckloftError('connection_lost', 'The transfer was stopped');
}

export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw createAbortError();
}

/** Stops waiting for an operation that takes no signal and may never settle, such as a local read. */
export function rejectOnAbort<Result>(
  operation: Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  if (!signal) return operation;
  return new Promise((resolve, reject) => {
    const rejectOperation = () => reject(createAbortError());
    if (signal.aborted) rejectOperation();
    signal.addEventListener('abort', rejectOperation);
    void operation
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectOperation));
  });
}
