import { deferRejection } from '../async/defer-rejection';
import type { ByteStream } from './byte-stream';

/** Requests each buffer of `stream` while the consumer still works on the previous one. */
export async function* readAhead(stream: ByteStream): ByteStream {
  const iterator = stream[Symbol.asyncIterator]();
  try {
    let result = await iterator.next();
    while (!result.done) {
      const nextResult = deferRejection(iterator.next());
      yield result.value;
      result = await nextResult;
    }
  } finally {
    // A generator runs `return` after its pending `next`, so no read outlives this stream.
    await iterator.return?.();
  }
}
