import { hash, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { CHUNK_BYTES } from '@tuckloft/core/rules/limits';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { writeBehind, type WriteTarget } from '@tuckloft/core/streams/write-behind';
import { expect, it } from 'vitest';

const BUFFER = new Uint8Array(1_000_000);

const neverSettle = () => new Promise<void>(() => {});

function createSource(bufferCount: number, endError?: Error) {
  let readBytes = 0;
  async function* readBuffers(): ByteStream {
    for (let index = 0; index < bufferCount; index++) {
      readBytes += BUFFER.byteLength;
      yield BUFFER;
    }
    if (endError) throw endError;
  }
  return { content: readBuffers(), getReadBytes: () => readBytes };
}

/** Each call takes one turn of the event loop. */
function createRecordingTarget() {
  const flushes: { endOffset: number; writtenOffset: number }[] = [];
  let writtenOffset = 0;
  const target: WriteTarget = {
    async writeBuffers(_buffers, _offset, endOffset) {
      await waitForNextTurn();
      writtenOffset = endOffset;
    },
    async flushChunks(endOffset) {
      const flush = { endOffset, writtenOffset };
      await waitForNextTurn();
      flushes.push(flush);
    },
  };
  return { target, flushes };
}

it('writes every byte at its offset', async () => {
  const buffers = [3, 2_500_000, 0, 700_000, 9_000_000].map((sizeBytes) => randomBytes(sizeBytes));
  const expected = Buffer.concat([Buffer.alloc(CHUNK_BYTES), ...buffers]);
  const file = Buffer.alloc(expected.byteLength);
  const target: WriteTarget = {
    writeBuffers: async (parts, offset) => file.set(Buffer.concat(parts), offset),
    flushChunks: async () => {},
  };

  const endOffset = await writeBehind(target, CHUNK_BYTES, Readable.from(buffers));

  expect(endOffset).toBe(expected.byteLength);
  expect(hash('sha256', file)).toBe(hash('sha256', expected));
});

it('starts a flush only after its chunks are written', async () => {
  const { target, flushes } = createRecordingTarget();

  await writeBehind(target, 0, createSource(30).content);

  expect(flushes.at(-1)?.endOffset).toBe(3 * CHUNK_BYTES);
  expect(flushes.filter(({ endOffset, writtenOffset }) => endOffset > writtenOffset)).toEqual([]);
});

it('flushes the completed chunks before it reports a failure of the content', async () => {
  const { target, flushes } = createRecordingTarget();
  const { content } = createSource(20, new Error('link lost'));

  await expect(writeBehind(target, 0, content)).rejects.toThrow('link lost');

  expect(flushes.at(-1)?.endOffset).toBe(2 * CHUNK_BYTES);
});

it('attempts no flush after one has failed', async () => {
  let flushCount = 0;
  const target: WriteTarget = {
    ...createRecordingTarget().target,
    async flushChunks() {
      flushCount += 1;
      throw new Error('flush failed');
    },
  };

  await expect(writeBehind(target, 0, createSource(Infinity).content)).rejects.toThrow(
    'flush failed',
  );

  expect(flushCount).toBe(1);
});

it.each([
  { method: 'writeBuffers', maxReadBytes: CHUNK_BYTES },
  { method: 'flushChunks', maxReadBytes: 11 * CHUNK_BYTES },
])('stops reading while $method is stalled', async ({ method, maxReadBytes }) => {
  const { content, getReadBytes } = createSource(500);
  const target = { async writeBuffers() {}, async flushChunks() {}, [method]: neverSettle };

  void writeBehind(target, 0, content);
  await waitForNextTurn();

  expect(getReadBytes()).toBeGreaterThan(0);
  expect(getReadBytes()).toBeLessThan(maxReadBytes);
});
