import { hash, randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { MAX_RETAINED_BYTES } from '@tuckloft/agent/hashing/hash-input';
import {
  createThreadedHashing,
  MIN_THREADED_BYTES,
} from '@tuckloft/agent/hashing/threaded-hashing';
import { consumeTransient, markTransient } from '@tuckloft/agent/memory/transient-buffers';
import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import { withOpenFile } from '@tuckloft/vault/disk/disk-files';
import { advanceHash, hashDiskFile } from '@tuckloft/vault/disk/disk-hashing';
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

function splitIntoTransientBlocks(content: Buffer, blockBytes: number): Buffer[] {
  return Array.from({ length: content.byteLength / blockBytes }, (_, index) =>
    markTransient(Buffer.from(content.subarray(index * blockBytes, (index + 1) * blockBytes))),
  );
}

async function createDiskWithFile(content: Buffer) {
  const directory = await createTemporaryDirectory(cleanup);
  await writeFile(join(directory, 'file'), content);
  return createNodeDisk(directory);
}

/** Passes `content` through one reused buffer of `bufferBytes`. */
async function hashOnThread(content: Buffer, bufferBytes: number): Promise<string> {
  const hasher = await createHasher(MIN_THREADED_BYTES);
  const buffer = Buffer.alloc(bufferBytes);
  for (let offset = 0; offset < content.byteLength; offset += bufferBytes) {
    await hasher.update(buffer.subarray(0, content.copy(buffer, 0, offset)));
  }
  return hasher.digestHex();
}

it.each([0, 1, 2 ** 21 - 1, 2 ** 21, 2 ** 21 + 1, 5_000_000])(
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

it.each([0, 2, 100])('hashes buffers whose consumer lags by %i', async (lagCount) => {
  const content = randomBytes(2 * MAX_RETAINED_BYTES);
  const blocks = splitIntoTransientBlocks(content, 2 ** 19);
  const hasher = await createHasher(content.byteLength);

  for (const [index, block] of blocks.entries()) {
    await hasher.update(block);
    const consumedBlock = blocks[index - lagCount];
    if (consumedBlock) consumeTransient(consumedBlock);
  }

  expect(await hasher.digestHex()).toBe(hash('sha256', content));
});

it('leaves hashed buffers intact for a consumer that reads them after the digest', async () => {
  const content = randomBytes(2 * MAX_RETAINED_BYTES);
  const blocks = splitIntoTransientBlocks(content, 2 ** 19);
  const hasher = await createHasher(content.byteLength);

  for (const block of blocks) await hasher.update(block);
  await hasher.digestHex();

  expect(Buffer.concat(blocks).equals(content)).toBe(true);
});

it('gives two hashers of one stream the same digest', async () => {
  const content = randomBytes(MAX_RETAINED_BYTES);
  const hashers = [await createHasher(content.byteLength), await createHasher(content.byteLength)];

  for (const block of splitIntoTransientBlocks(content, 2 ** 19)) {
    for (const hasher of hashers) await hasher.update(block);
    consumeTransient(block);
  }

  for (const hasher of hashers) expect(await hasher.digestHex()).toBe(hash('sha256', content));
});

it('hashes a range of a file that the thread reads itself', async () => {
  const content = randomBytes(10_000_000);
  const disk = await createDiskWithFile(content);
  const range = { offset: 3, length: 9_000_000 };

  const digest = await hashDiskFile({ disk, createHasher }, '/file', { range });

  expect(digest).toBe(hash('sha256', content.subarray(3, 9_000_003)));
});

it('stops at the end of a file that is shorter than the range', async () => {
  const disk = await createDiskWithFile(randomBytes(300_000));
  const progress = { hasher: await createHasher(1_000_000), offset: 0 };

  await withOpenFile(disk, '/file', 'read', (file) =>
    advanceHash(file, progress, 1_000_000, () => false),
  );

  expect(progress.offset).toBe(300_000);
});

it('reports a read that fails on the thread, rather than a short file', async () => {
  const disk = createNodeDisk(await createTemporaryDirectory(cleanup));
  await disk.createDirectory('/directory');
  const progress = { hasher: await createHasher(1_000_000), offset: 0 };

  const hashing = withOpenFile(disk, '/directory', 'read', (file) =>
    advanceHash(file, progress, 1_000_000, () => false),
  );

  await expect(hashing).rejects.toMatchObject({ cause: { code: 'EISDIR' } });
});
