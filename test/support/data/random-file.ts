import { createCipheriv, randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

const ZERO_BLOCK = Buffer.alloc(4 * 1024 * 1024);

/** An AES key stream is incompressible, and faster to produce than `randomBytes`. */
function* generateRandomBlocks(sizeBytes: number): Generator<Buffer> {
  const cipher = createCipheriv('aes-128-ctr', randomBytes(16), randomBytes(16));
  for (let remainingBytes = sizeBytes; remainingBytes > 0; remainingBytes -= ZERO_BLOCK.length) {
    yield cipher.update(ZERO_BLOCK.subarray(0, remainingBytes));
  }
}

export function writeRandomFile(path: string, sizeBytes: number): Promise<void> {
  return writeFile(path, generateRandomBlocks(sizeBytes));
}
