import { collectBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { readAhead } from '@tuckloft/core/streams/read-ahead';
import { expect, it } from 'vitest';

it('passes on the error of a read that ran ahead', async () => {
  async function* readSource(): ByteStream {
    yield Uint8Array.of(1);
    throw new Error('read failed');
  }

  await expect(collectBytes(readAhead(readSource()), Infinity)).rejects.toThrow('read failed');
});

it('finishes the pending read and closes the source when the consumer stops early', async () => {
  const events: string[] = [];
  async function* readSource(): ByteStream {
    try {
      for (let index = 0; ; index++) {
        await new Promise(setImmediate);
        events.push(`read ${index}`);
        yield Uint8Array.of(index);
      }
    } finally {
      events.push('close');
    }
  }

  for await (const buffer of readAhead(readSource())) if (buffer[0] === 0) break;

  expect(events).toEqual(['read 0', 'read 1', 'close']);
});
