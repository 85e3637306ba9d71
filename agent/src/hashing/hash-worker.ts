// Entry of the thread that `createThreadedHashing` starts.
import { createHash, type Hash } from 'node:crypto';
import { parentPort } from 'node:worker_threads';
import { freeBuffer } from '../memory/transient-buffers';
import type { HashRequest, HashResponse } from './hash-protocol';

const hashes = new Map<number, Hash>();

function handleRequest(request: HashRequest): HashResponse {
  const hash = hashes.get(request.hashId) ?? createHash('sha256');
  if (request.type === 'update') {
    hashes.set(request.hashId, hash.update(request.bytes));
    freeBuffer(request.bytes);
    return '';
  }
  hashes.delete(request.hashId);
  return hash.digest('hex');
}

parentPort?.on('message', (request: HashRequest) =>
  parentPort?.postMessage(handleRequest(request)),
);
