import { createOffsetStage } from '../async/offset-stage';
import { CHUNK_BYTES, getChunkStart } from '../rules/limits';
import type { ByteStream } from './byte-stream';
import { groupIntoBlocks } from './group-into-blocks';

/** Bounds the memory of one stream. */
const MAX_UNWRITTEN_BYTES = 2 * 1024 * 1024;
/** Lets writing go on through one slow flush, and bounds what a power cut makes a sender repeat. */
const MAX_UNFLUSHED_BYTES = 8 * CHUNK_BYTES;

export interface WriteTarget {
  /** Writes all of `buffers`, one after another, from `offset` up to `endOffset`. */
  writeBuffers(buffers: Uint8Array[], offset: number, endOffset: number): Promise<void>;
  /** Makes the bytes before `endOffset`, a multiple of `CHUNK_BYTES`, durable. */
  flushChunks(endOffset: number): Promise<void>;
}

/**
 * Writes `content` from `startOffset` while it still arrives, and flushes its whole chunks behind
 * the writes. Resolves to the end offset; the bytes past the last whole chunk are not flushed.
 * When `content` fails, the chunks that it completed are still written and flushed.
 */
export async function writeBehind(
  target: WriteTarget,
  startOffset: number,
  content: ByteStream,
): Promise<number> {
  const unwrittenBuffers: Uint8Array[] = [];
  const flushStage = createOffsetStage(startOffset, (_offset, endOffset) =>
    target.flushChunks(endOffset),
  );
  const writeStage = createOffsetStage(startOffset, async (offset, endOffset) => {
    await target.writeBuffers(unwrittenBuffers.splice(0), offset, endOffset);
    flushStage.requestOffset(getChunkStart(endOffset));
    await flushStage.waitForBacklog(MAX_UNFLUSHED_BYTES);
  });
  let receivedOffset = startOffset;
  try {
    for await (const { buffers, byteCount } of groupIntoBlocks(content)) {
      for (const buffer of buffers) unwrittenBuffers.push(buffer);
      receivedOffset += byteCount;
      writeStage.requestOffset(receivedOffset);
      await writeStage.waitForBacklog(MAX_UNWRITTEN_BYTES);
    }
  } finally {
    await writeStage.waitForBacklog(0).finally(() => flushStage.waitForBacklog(0));
  }
  return receivedOffset;
}
