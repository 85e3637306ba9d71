import { Uint8ArrayList } from 'uint8arraylist';
import { TuckloftError } from '../contract/errors';
import type { ByteStream } from './byte-stream';

/** Yields each item with the next `sizeBytes` of `stream`. Throws unless the sizes add up to its length. */
export async function* splitBySize<Item extends { sizeBytes: number }>(
  stream: ByteStream,
  items: Item[],
): AsyncGenerator<[Item, Uint8ArrayList]> {
  const iterator = stream[Symbol.asyncIterator]();
  const pending = new Uint8ArrayList();

  async function readAtLeast(byteCount: number): Promise<boolean> {
    while (pending.byteLength < byteCount) {
      const result = await iterator.next();
      if (result.done) return false;
      pending.append(result.value);
    }
    return true;
  }

  for (const item of items) {
    if (!(await readAtLeast(item.sizeBytes))) {
      throw new TuckloftError('invalid_request', 'The content is shorter than its declared size');
    }
    const bytes = pending.sublist(0, item.sizeBytes);
    pending.consume(item.sizeBytes);
    yield [item, bytes];
  }
  if (await readAtLeast(1)) {
    throw new TuckloftError('invalid_request', 'The content is longer than its declared size');
  }
}
