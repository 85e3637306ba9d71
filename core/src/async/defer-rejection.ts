/** Marks the rejection of `promise` as handled until a later `await` receives it. */
export function deferRejection<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => {});
  return promise;
}
