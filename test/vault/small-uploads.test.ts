import { randomBytes } from 'node:crypto';
import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import { MAX_SMALL_UPLOAD_COUNT } from '@tuckloft/core/contract/node/upload-routes';
import { SMALL_FILE_BYTES } from '@tuckloft/core/rules/limits';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { MAX_CONCURRENT_SMALL_FILES } from '@tuckloft/vault/uploads/upload-receiver';
import { afterEach, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createCrashDisk } from '../support/vault/crash-disk';
import { SHARED_SPACE_ID, startTestFileStore, WRITER } from '../support/vault/file-store-fixture';
import { createDiskHook } from '../support/vault/intercepted-disk';
import { admitSmallUpload, sendSmallUploads } from '../support/vault/small-uploads';
import { hashContent } from '../support/vault/space-client';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

it('stores each file of a batch, and answers in request order', async () => {
  const { shared } = await startTestFileStore(cleanup);
  const contents = [randomBytes(SMALL_FILE_BYTES), '', 'hello'];
  const uploads = await Promise.all(
    contents.map((content, index) => admitSmallUpload(shared, `/${index}.bin`, content)),
  );

  expect(await sendSmallUploads(shared, uploads)).toMatchObject(
    contents.map((content, index) => ({
      file: { path: `/${index}.bin`, contentHash: hashContent(content) },
    })),
  );
});

it('publishes the entries of a batch once each, and a folder before its content', async () => {
  const { shared, getInstance } = await startTestFileStore(cleanup);
  const publishedPaths: string[] = [];
  getInstance().catalog.subscribe((changes) =>
    publishedPaths.push(...changes.map(({ payload }) => payload.file.path)),
  );
  const folders = Array.from({ length: MAX_SMALL_UPLOAD_COUNT }, (_, index) => `/${index}`);
  const uploads = folders.map((folder) => admitSmallUpload(shared, `${folder}/a.txt`, 'hello'));

  await sendSmallUploads(shared, await Promise.all(uploads));

  expect(publishedPaths).toEqual(folders.flatMap((folder) => [folder, `${folder}/a.txt`]));
});

it('keeps a confirmed batch through a power cut', async () => {
  const crashDisk = createCrashDisk();
  const { shared } = await startTestFileStore(cleanup, crashDisk);
  await sendSmallUploads(shared, [
    await admitSmallUpload(shared, '/a.txt', 'first'),
    await admitSmallUpload(shared, '/Trip/b.txt', 'second'),
  ]);

  const survivingTree = crashDisk.getTreeAfterCrash({ keepsNames: false, keepsContent: false });
  const restarted = (await startTestFileStore(cleanup, createCrashDisk(survivingTree))).shared;

  expect(await restarted.readText((await restarted.getFile('/a.txt')).id)).toBe('first');
  expect(await restarted.readText((await restarted.getFile('/Trip/b.txt')).id)).toBe('second');
});

it('refuses only the file whose content differs from its hash', async () => {
  const { shared } = await startTestFileStore(cleanup);
  const alteredUpload = {
    ...(await admitSmallUpload(shared, '/altered.txt', 'hello')),
    content: 'jello',
  };
  const intactUpload = await admitSmallUpload(shared, '/intact.txt', 'hello');

  const outcomes = await sendSmallUploads(shared, [alteredUpload, intactUpload]);

  expect(outcomes).toMatchObject([{ error: { code: 'hash_mismatch' } }, { state: 'stored' }]);
  expect(await shared.listPaths()).toEqual(['/intact.txt']);
});

it('refuses a file that is larger than its admission', async () => {
  const { shared } = await startTestFileStore(cleanup);
  const { uploadId } = await admitSmallUpload(shared, '/a.txt', 'hi');
  const upload = { uploadId, content: 'hello', sizeBytes: 5, contentHash: hashContent('hello') };

  expect(await sendSmallUploads(shared, [upload])).toMatchObject([
    { error: { code: 'not_found' } },
  ]);
});

it('stores a file once when a batch names it twice', async () => {
  const { shared } = await startTestFileStore(cleanup);
  const upload = await admitSmallUpload(shared, '/a.txt', 'hello');

  await sendSmallUploads(shared, [upload, upload]);

  expect(await shared.listPaths()).toEqual(['/a.txt']);
});

it("does not let one device complete another's upload", async () => {
  const { shared, openSpace } = await startTestFileStore(cleanup);
  const upload = await admitSmallUpload(shared, '/a.txt', 'hello');

  expect(await sendSmallUploads(openSpace(WRITER, SHARED_SPACE_ID), [upload])).toMatchObject([
    { error: { code: 'not_found' } },
  ]);
});

it('takes in a bounded number of files while the disk is stalled', async () => {
  const hook = createDiskHook();
  const { shared, disk } = await startTestFileStore(cleanup, {
    disk: hook.wrapDisk(createMemoryDisk()),
  });
  const uploads = await Promise.all(
    Array.from({ length: MAX_CONCURRENT_SMALL_FILES + 100 }, (_, index) =>
      admitSmallUpload(shared, `/${index}.txt`, 'hello'),
    ),
  );
  const stalledFlushes: (() => void)[] = [];
  hook.beforeCall = ({ name }) =>
    name === 'flush' && new Promise<void>((resolve) => stalledFlushes.push(resolve));

  const requests = splitIntoBatches(uploads, MAX_SMALL_UPLOAD_COUNT).map((batch) =>
    sendSmallUploads(shared, batch),
  );
  await expect.poll(() => stalledFlushes.length).toBeGreaterThanOrEqual(MAX_CONCURRENT_SMALL_FILES);
  const stagedFiles = await disk.listDirectory(STAGING_DIRECTORY);
  hook.beforeCall = undefined;
  for (const resumeFlush of stalledFlushes) resumeFlush();
  await Promise.all(requests);

  expect(stagedFiles).toHaveLength(MAX_CONCURRENT_SMALL_FILES);
  expect(await shared.listPaths()).toHaveLength(uploads.length);
});

it.each([
  { content: 'hel', message: 'shorter than its declared size' },
  { content: 'hello!', message: 'longer than its declared size' },
])('fails a request whose body is $message', async ({ content, message }) => {
  const { shared } = await startTestFileStore(cleanup);
  const upload = await admitSmallUpload(shared, '/a.txt', 'hello');

  await expect(sendSmallUploads(shared, [{ ...upload, content }])).rejects.toThrow(message);
});
