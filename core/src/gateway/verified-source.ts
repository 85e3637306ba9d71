import { TuckloftError } from '../contract/errors';
import type { Clock } from '../ports/clock';
import type { CreateHasher } from '../ports/hashing';
import type { ByteStream } from '../streams/byte-stream';
import { isConnectivityError, runWithRetries } from '../transfers/retries';
import type { ByteRange, ContentSource } from './content-gateway';

async function* readWithResume(
  source: ContentSource,
  { offset, length }: ByteRange,
  options: { clock: Clock; signal: AbortSignal },
): ByteStream {
  let doneBytes = 0;
  const openIterator = () => {
    const remainder = { offset: offset + doneBytes, length: length && length - doneBytes };
    return source.readRange(remainder, options.signal)[Symbol.asyncIterator]();
  };
  let iterator = openIterator();
  try {
    for (;;) {
      const next = await runWithRetries(() => iterator.next(), {
        ...options,
        // A source that is unreachable from the start fails at once.
        shouldRetry: (error) => doneBytes > 0 && isConnectivityError(error),
        onRetry: () => (iterator = openIterator()),
      });
      if (next.done) return;
      doneBytes += next.value.byteLength;
      yield next.value;
    }
  } finally {
    await iterator.return?.();
  }
}

/** Withholds the last buffer until the hash matches, so wrong content never reaches its full length. */
async function* verifyHash(
  stream: ByteStream,
  expectedHash: string,
  createHasher: CreateHasher,
): ByteStream {
  const hasher = await createHasher();
  let lastBuffer: Uint8Array | null = null;
  for await (const buffer of stream) {
    await hasher.update(buffer);
    if (lastBuffer) yield lastBuffer;
    lastBuffer = buffer;
  }
  if ((await hasher.digestHex()) !== expectedHash) throw new TuckloftError('hash_mismatch');
  if (lastBuffer) yield lastBuffer;
}

/** Resumes reads after a lost connection, and checks reads of the whole file against `contentHash`. */
export function createVerifiedSource(
  source: ContentSource,
  contentHash: string,
  { clock, createHasher }: { clock: Clock; createHasher: CreateHasher },
): ContentSource {
  return {
    ...source,
    readRange(range, signal) {
      const stream = readWithResume(source, range, { clock, signal });
      const { offset, length = source.sizeBytes } = range;
      const isWholeFile = offset === 0 && length === source.sizeBytes;
      return isWholeFile ? verifyHash(stream, contentHash, createHasher) : stream;
    },
  };
}
