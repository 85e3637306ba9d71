import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { readdir, readFile, stat, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { createFileStager } from '@tuckloft/agent/disk/stage-files';
import { createStagingThread } from '@tuckloft/agent/disk/staging-thread';
import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import { MAX_SMALL_UPLOAD_COUNT } from '@tuckloft/core/contract/node/upload-routes';
import { STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { build } from 'esbuild';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { REPOSITORY_DIRECTORY } from '../../scripts/repository-paths';
import { createCleanupStack } from '../support/cleanup-stack';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { startTestFileStore } from '../support/vault/file-store-fixture';
import { admitSmallUpload, sendSmallUploads } from '../support/vault/small-uploads';
import { hashContent, UPLOAD_MODIFIED_AT } from '../support/vault/space-client';

const cleanup = createCleanupStack();
afterAll(cleanup.runAll);
afterEach(() => void vi.restoreAllMocks().useRealTimers());

const scratchDirectory = await createTemporaryDirectory(cleanup);
const workerPath = join(scratchDirectory, 'staging-worker.mjs');
await build({
  entryPoints: [join(REPOSITORY_DIRECTORY, 'agent/src/disk/staging-worker.ts')],
  outfile: workerPath,
  bundle: true,
  platform: 'node',
  format: 'esm',
});
const stageFile = createStagingThread(pathToFileURL(workerPath));

async function startStore() {
  const directory = await createTemporaryDirectory(cleanup);
  const disk = createNodeDisk(directory, stageFile);
  return { ...(await startTestFileStore(cleanup, { disk })), directory };
}

/** Stages "hello" on this thread, with `flushDescriptor` in place of the system's flush. */
async function stageWithFlush(flushDescriptor: (descriptor: number) => Error | null) {
  vi.spyOn(fs, 'fsync').mockImplementation((descriptor, callback) => {
    setImmediate(() => callback(flushDescriptor(descriptor)));
  });
  const job = { jobId: 0, systemPath: join(scratchDirectory, 'a'), sizeBytes: 5, modifiedAtMs: 0 };
  const [result] = await createFileStager()({ jobs: [job], content: Buffer.from('hello') });
  return result;
}

it('stores the content and time of many files of different sizes', async () => {
  const { shared, directory } = await startStore();
  const contents = Array.from({ length: 100 }, (_, index) => randomBytes((index * 37) % 1000));
  const uploads = await Promise.all(
    contents.map((content, index) => admitSmallUpload(shared, `/${index}`, content)),
  );

  const batches = splitIntoBatches(uploads, MAX_SMALL_UPLOAD_COUNT);
  await Promise.all(batches.map((batch) => sendSmallUploads(shared, batch)));

  for (const [index, content] of contents.entries()) {
    const path = join(directory, `Shared/${index}`);
    expect(await readFile(path)).toEqual(content);
    expect((await stat(path)).mtime.toISOString()).toBe(UPLOAD_MODIFIED_AT);
  }
});

it('refuses and removes a file whose content differs from its hash', async () => {
  const { shared, directory } = await startStore();
  const upload = { ...(await admitSmallUpload(shared, '/a.txt', 'hello')), content: 'jello' };

  const outcomes = await sendSmallUploads(shared, [upload]);

  expect(outcomes).toMatchObject([{ error: { code: 'hash_mismatch' } }]);
  expect(await readdir(join(directory, STAGING_DIRECTORY))).toEqual([]);
});

it('fails only the files that it cannot create, and writes through no link', async () => {
  const { disk, directory } = await startStore();
  await writeFile(join(directory, 'target'), 'kept');
  await writeFile(join(directory, 'retried'), 'an earlier attempt');
  await symlink('target', join(directory, 'link'));

  const results = await Promise.allSettled(
    ['/missing/a', '/link', '/retried'].map(async (path) =>
      disk.stageFile?.(path, [Buffer.from('he'), Buffer.from('llo')], 0),
    ),
  );

  expect(results).toMatchObject([
    { reason: { code: 'not_found' } },
    { reason: { code: 'invalid_path' } },
    { value: { contentHash: hashContent('hello'), stat: { sizeBytes: 5 } } },
  ]);
  expect(await readFile(join(directory, 'target'), 'utf8')).toBe('kept');
});

it('starts a new thread after an idle one has ended', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const stageOnOwnThread = createStagingThread(pathToFileURL(workerPath));
  const path = join(scratchDirectory, 'idle');
  await stageOnOwnThread(path, [Buffer.from('first')], 0);

  vi.runAllTimers();

  const { contentHash } = await stageOnOwnThread(path, [Buffer.from('second')], 0);
  expect(contentHash).toBe(hashContent('second'));
});

it('hashes what the file holds after its flush', async () => {
  const result = await stageWithFlush((descriptor) => {
    fs.writeSync(descriptor, 'j', 0);
    return null;
  });

  expect(result).toMatchObject({ readBack: { contentHash: hashContent('jello') } });
});

it('fails a file whose flush fails', async () => {
  const result = await stageWithFlush(() => Object.assign(new Error(), { code: 'EIO', errno: -5 }));

  expect(result).toMatchObject({ failure: { code: 'EIO', errno: -5 } });
});
