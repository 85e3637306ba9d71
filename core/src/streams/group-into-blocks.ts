import { DISK_BLOCK_BYTES } from '../rules/limits';
import type { ByteStream } from './byte-stream';

interface WriteBlock {
  buffers: Uint8Array[];
  byteCount: number;
}

/** Regroups `content`, without copying, into blocks of `DISK_BLOCK_BYTES`. The last may be shorter. */
export async function* groupIntoBlocks(content: ByteStream): AsyncGenerator<WriteBlock> {
  let block: WriteBlock = { buffers: [], byteCount: 0 };
  for await (const buffer of content) {
    for (let offset = 0; offset < buffer.byteLength;) {
      const slice = buffer.subarray(offset, offset + DISK_BLOCK_BYTES - block.byteCount);
      block.buffers.push(slice);
      block.byteCount += slice.byteLength;
      offset += slice.byteLength;
      if (block.byteCount < DISK_BLOCK_BYTES) continue;
      yield block;
      block = { buffers: [], byteCount: 0 };
    }
  }
  if (block.byteCount > 0) yield block;
}
