// Entry of the thread that `createThreadedHashing` starts.
import { createHash, type Hash } from 'node:crypto';
import { readSync } from 'node:fs';
import { parentPort } from 'node:worker_threads';
import { freeBuffer } from '../memory/transient-buffers';
import type { HashRequest, HashResponse } from './hash-protocol';

const hashes = new Map<number, Hash>();
/** Small enough to stay in the processor's cache between the read and the hash. */
const readBuffer = Buffer.allocUnsafe(256 * 1024);

function hashFileRange(hash: Hash, descriptor: number, offset: number, length: number): number {
  let byteCount = 0;
  try {
    while (byteCount < length) {
      const readLength = Math.min(readBuffer.byteLength, length - byteCount);
      const bytesRead = readSync(descriptor, readBuffer, 0, readLength, offset + byteCount);
      if (bytesRead === 0) break;
      hash.update(readBuffer.subarray(0, bytesRead));
      byteCount += bytesRead;
    }
  } catch {
    // The caller reads the rest itself, and so gets the error with its code.
  }
  return byteCount;
}

function handleRequest(request: HashRequest): HashResponse {
  const hash = hashes.get(request.hashId) ?? createHash('sha256');
  hashes.set(request.hashId, hash);
  switch (request.type) {
    case 'hashBuffers':
      for (const buffer of request.buffers) {
        hash.update(buffer);
        freeBuffer(buffer);
      }
      return null;
    case 'hashFileRange':
      return hashFileRange(hash, request.descriptor, request.offset, request.length);
    case 'digest':
      hashes.delete(request.hashId);
      return hash.digest('hex');
  }
}

parentPort?.on('message', (request: HashRequest) =>
  parentPort?.postMessage(handleRequest(request)),
);
