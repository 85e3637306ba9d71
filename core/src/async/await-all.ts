/** Like `Promise.all`, but it rejects only after all have settled, so cleanup cannot race with them. */
export async function awaitAll<Value>(promises: Promise<Value>[]): Promise<Value[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
