import { createHash } from 'node:crypto';
import { createNodeHasher } from '@tuckloft/agent/adapters/hasher';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ByteRange, ContentSource } from '@tuckloft/core/gateway/content-gateway';
import { createVerifiedSource } from '@tuckloft/core/gateway/verified-source';
import { systemClock, type Clock } from '@tuckloft/core/ports/clock';
import { collectBytes } from '@tuckloft/core/streams/byte-stream';
import { expect, it, vi } from 'vitest';

const CONTENT = Buffer.from('0123456789');
const CONTENT_HASH = createHash('sha256').update(CONTENT).digest('hex');
const immediateClock: Clock = {
  ...systemClock,
  setTimeout: (callback) => systemClock.setTimeout(callback, 0),
};

function readVerified(readRange: ContentSource['readRange'], range: ByteRange = { offset: 0 }) {
  const source = { name: 'a.bin', mimeType: '', sizeBytes: CONTENT.length, readRange };
  const parts = { clock: immediateClock, createHasher: createNodeHasher };
  return createVerifiedSource(source, CONTENT_HASH, parts).readRange(
    range,
    new AbortController().signal,
  );
}

async function* readOneBytePerConnection({ offset, length = CONTENT.length - offset }: ByteRange) {
  if (length > 0) yield CONTENT.subarray(offset, offset + 1);
  if (length > 1) throw new TuckloftError('connection_lost');
}

it.each([
  [{ offset: 0 }, '0123456789'],
  [{ offset: 2, length: 3 }, '234'],
])('resumes the range %j after each lost connection', async (range, expected) => {
  const bytes = await collectBytes(readVerified(readOneBytePerConnection, range), Infinity);
  expect(Buffer.from(bytes).toString()).toBe(expected);
});

it('does not retry a source that is unreachable from the start', async () => {
  const next = vi.fn(() => Promise.reject(new TuckloftError('node_offline')));
  const stream = readVerified(() => ({ [Symbol.asyncIterator]: () => ({ next }) }));
  await expect(collectBytes(stream, Infinity)).rejects.toMatchObject({ code: 'node_offline' });
  expect(next).toHaveBeenCalledOnce();
});

it('withholds the end of content whose hash is wrong', async () => {
  const stream = readVerified(async function* () {
    yield Buffer.from('X1234');
    yield Buffer.from('56789');
  });
  const iterator = stream[Symbol.asyncIterator]();
  await iterator.next();
  await expect(iterator.next()).rejects.toMatchObject({ code: 'hash_mismatch' });
});
