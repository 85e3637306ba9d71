import type { ByteStream } from '@tuckloft/core/streams/byte-stream';

/** Safari's streams are not async iterables. */
export async function* readStream(stream: ReadableStream<Uint8Array>): ByteStream {
  const reader = stream.getReader();
  try {
    for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
  } finally {
    await reader.cancel();
  }
}
