import { hash, randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  createThreadedHashing,
  MIN_THREADED_BYTES,
} from '@tuckloft/agent/hashing/threaded-hashing';
import { markTransient } from '@tuckloft/agent/memory/transient-buffers';
import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import { build } from 'esbuild';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../scripts/repository-paths';
import { createCleanupStack } from '../support/cleanup-stack';
import { createTemporaryDirectory } from '../support/temporary-directory';

const cleanup = createCleanupStack();
let createHasher: CreateHasher;

beforeAll(async () => {
  const outfile = join(await createTemporaryDirectory(cleanup), 'hash-worker.mjs');
  const entryPath = join(REPOSITORY_DIRECTORY, 'agent/src/hashing/hash-worker.ts');
  await build({ entryPoints: [entryPath], outfile, bundle: true, platform: 'node', format: 'esm' });
  createHasher = createThreadedHashing(pathToFileURL(outfile));
});
afterAll(cleanup.runAll);

/** Passes `content` through one reused buffer of `bufferBytes`. */
async function hashOnThread(content: Buffer, bufferBytes: number): Promise<string> {
  const hasher = await createHasher(MIN_THREADED_BYTES);
  const buffer = Buffer.alloc(bufferBytes);
  for (let offset = 0; offset < content.byteLength; offset += bufferBytes) {
    await hasher.update(buffer.subarray(0, content.copy(buffer, 0, offset)));
  }
  return hasher.digestHex();
}

it.each([0, 1, 2 ** 19 - 1, 2 ** 19, 2 ** 19 + 1, 3_000_000])(
  'gives the SHA-256 of %i bytes',
  async (sizeBytes) => {
    const content = randomBytes(sizeBytes);

    expect(await hashOnThread(content, 65_519)).toBe(hash('sha256', content));
  },
);

it('hashes copied and consumed buffers in order', async () => {
  const content = randomBytes(3 * MIN_THREADED_BYTES);
  const getPart = (index: number) =>
    content.subarray(index * MIN_THREADED_BYTES, (index + 1) * MIN_THREADED_BYTES);
  const hasher = await createHasher(content.byteLength);

  await hasher.update(getPart(0));
  await hasher.consumeBytes?.(markTransient(Buffer.from(getPart(1))));
  await hasher.consumeBytes?.(getPart(2));

  expect(await hasher.digestHex()).toBe(hash('sha256', content));
});

it('keeps concurrent hashes apart while its queue is full', async () => {
  const contents = Array.from({ length: 24 }, () => randomBytes(1_500_000));

  const digests = await Promise.all(contents.map((content) => hashOnThread(content, 2 ** 20)));

  expect(digests).toEqual(contents.map((content) => hash('sha256', content)));
});
