import { randomBytes, randomUUID } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { CHUNK_BYTES } from '@tuckloft/core/rules/limits';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { INTENT_PATH, STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { RESUMABLE_UPLOAD_LIFETIME_MS } from '@tuckloft/vault/uploads/upload-registry';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createCrashDisk } from '../support/vault/crash-disk';
import { flipFirstByte, readDiskText } from '../support/vault/disk-tree';
import {
  SHARED_SPACE_ID,
  startFileStoreOnRealDisk,
  startTestFileStore,
  WRITER,
} from '../support/vault/file-store-fixture';
import { createDiskHook } from '../support/vault/intercepted-disk';
import {
  createUploadBody,
  createUploadRequest,
  hashContent,
  UPLOAD_MODIFIED_AT,
  type SpaceClient,
} from '../support/vault/space-client';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

const LARGE_CONTENT = randomBytes(2 * CHUNK_BYTES + 1000);

async function sendFirstChunk(space: SpaceClient) {
  const request = createUploadRequest('/large.bin', LARGE_CONTENT.byteLength);
  await space.admitUpload(request);
  await space.sendBody(request.uploadId, streamBytes(LARGE_CONTENT.subarray(0, CHUNK_BYTES + 500)));
  return request;
}

describe('storing', () => {
  it("writes a plain file under its own name, with the sender's time", async () => {
    const { shared, disk } = await startFileStoreOnRealDisk(cleanup);

    await shared.uploadFile('/Photos/2027/a.txt', 'hello');

    expect(await readDiskText(disk, '/Shared/Photos/2027/a.txt')).toBe('hello');
    expect(await disk.stat('/Shared/Photos/2027/a.txt')).toMatchObject({
      modifiedAtMs: Date.parse(UPLOAD_MODIFIED_AT),
    });
  });

  it('answers with the entry and none of its storage fields', async () => {
    const { shared } = await startTestFileStore(cleanup);

    const file = await shared.uploadFile('/a.JPG', 'picture');

    expect(file).toMatchObject({
      contentHash: hashContent('picture'),
      category: 'image',
      version: 1,
      modifiedByDevice: 'Pixel 8',
    });
    expect(file).not.toHaveProperty('userId');
  });

  it.each([0, CHUNK_BYTES])('stores a file of exactly %i bytes', async (sizeBytes) => {
    const { shared } = await startFileStoreOnRealDisk(cleanup);
    const content = LARGE_CONTENT.subarray(0, sizeBytes);

    const file = await shared.uploadFile('/a.bin', content);

    expect(hashContent(await shared.readBytes(file.id))).toBe(hashContent(content));
  });

  it('commits files in flight together', async () => {
    const hook = createDiskHook();
    const { shared } = await startTestFileStore(cleanup, {
      disk: hook.wrapDisk(createMemoryDisk()),
    });
    let commitCount = 0;
    hook.beforeCall = ({ name, path }) =>
      (commitCount += Number(name === 'flush' && path === INTENT_PATH));

    await Promise.all(
      Array.from({ length: 100 }, (_, index) =>
        shared.uploadFile(`/New/${index}.txt`, `file ${index}`),
      ),
    );

    expect(await shared.listPaths()).toHaveLength(101);
    expect(commitCount).toBeLessThan(5);
  });

  it('refuses a body that is longer than its declared size', async () => {
    const { shared } = await startTestFileStore(cleanup);

    await expect(shared.uploadFile('/a.txt', 'too long', { sizeBytes: 3 })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('refuses a file above the size limit of the disk before any byte is sent', async () => {
    const { shared } = await startTestFileStore(cleanup, {
      disk: createMemoryDisk({ maxFileBytes: 10_000_000 }),
    });

    await expect(
      shared.admitUpload(createUploadRequest('/a.mp4', 10_000_001)),
    ).rejects.toMatchObject({ code: 'file_too_large' });
  });

  it('stores the other files of a group when one has a file for a parent', async () => {
    const { shared } = await startTestFileStore(cleanup);
    await shared.uploadFile('/a.txt', 'a');

    const results = await Promise.allSettled(
      ['/b.txt', '/a.txt/c.txt', '/d.txt'].map((path) => shared.uploadFile(path, 'text')),
    );

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'invalid_path' } },
      { status: 'fulfilled' },
    ]);
  });
});

describe('verification', () => {
  it('refuses a file in which a byte flipped on its way to the disk', async () => {
    const [hook, disk] = [createDiskHook(), createMemoryDisk()];
    const { shared } = await startTestFileStore(cleanup, { disk: hook.wrapDisk(disk) });
    hook.beforeCall = ({ name, path }) =>
      name === 'flush' && path.startsWith(STAGING_DIRECTORY) && flipFirstByte(disk, path);

    await expect(shared.uploadFile('/a.txt', 'hello')).rejects.toMatchObject({
      code: 'hash_mismatch',
    });

    expect(await shared.listPaths()).toEqual([]);
    expect(await disk.listDirectory(STAGING_DIRECTORY)).toEqual([]);
  });

  it('takes a file again after the last step of its write failed', async () => {
    const hook = createDiskHook();
    const { shared } = await startTestFileStore(cleanup, {
      disk: hook.wrapDisk(createMemoryDisk()),
    });
    const uploadId = randomUUID();
    hook.beforeCall = ({ name }) =>
      name === 'rename' && Promise.reject(new TuckloftError('disk_error'));
    await expect(shared.uploadFile('/a.txt', 'hello', { uploadId })).rejects.toMatchObject({
      code: 'disk_error',
    });
    hook.beforeCall = undefined;

    await shared.uploadFile('/a.txt', 'hello', { uploadId });

    expect(await shared.listPaths()).toEqual(['/a.txt']);
  });
});

describe('resuming', () => {
  it('confirms every whole chunk before it stores the file', async () => {
    const { shared } = await startFileStoreOnRealDisk(cleanup);
    const request = createUploadRequest('/large.bin', LARGE_CONTENT.byteLength);
    await shared.admitUpload(request);

    const lines = await shared.sendBody(request.uploadId, createUploadBody(LARGE_CONTENT));

    expect(lines.slice(-2)).toMatchObject([
      { state: 'confirmed', offset: 2 * CHUNK_BYTES },
      { state: 'stored' },
    ]);
  });

  it('continues from the last confirmed chunk after a power cut', async () => {
    const crashDisk = createCrashDisk();
    const request = await sendFirstChunk((await startTestFileStore(cleanup, crashDisk)).shared);
    const survivingTree = crashDisk.getTreeAfterCrash({ keepsNames: false, keepsContent: false });
    const { shared } = await startTestFileStore(cleanup, createCrashDisk(survivingTree));

    expect(await shared.admitUpload(request)).toEqual({ state: 'ready', offset: CHUNK_BYTES });
    expect(await shared.uploadFile(request.path, LARGE_CONTENT, request)).toMatchObject({
      contentHash: hashContent(LARGE_CONTENT),
    });
  });

  it('accepts a chunk again whose confirmation the sender missed', async () => {
    const { shared } = await startTestFileStore(cleanup);
    const { uploadId } = await sendFirstChunk(shared);

    const lines = await shared.sendBody(uploadId, createUploadBody(LARGE_CONTENT));

    expect(lines.at(-1)).toMatchObject({ file: { contentHash: hashContent(LARGE_CONTENT) } });
  });

  it('refuses an offset past the confirmed one', async () => {
    const { shared } = await startTestFileStore(cleanup);
    const { uploadId } = await sendFirstChunk(shared);
    const offset = 2 * CHUNK_BYTES;

    expect(
      await shared.sendBody(uploadId, createUploadBody(LARGE_CONTENT, offset), offset),
    ).toMatchObject([{ error: { code: 'conflict' } }]);
  });

  it('never stores a mix of two versions of the source', async () => {
    const { shared } = await startTestFileStore(cleanup);
    const request = await sendFirstChunk(shared);

    await expect(
      shared.uploadFile(request.path, Buffer.alloc(request.sizeBytes), request),
    ).rejects.toMatchObject({ code: 'hash_mismatch' });

    expect(await shared.admitUpload(request)).toEqual({ state: 'ready', offset: 0 });
  });

  it('lets a new request take over from one on a dead link', async () => {
    const { shared } = await startTestFileStore(cleanup);
    const request = createUploadRequest('/a.txt', 5);
    await shared.admitUpload(request);
    const stalledBody = {
      [Symbol.asyncIterator]: () => ({ next: () => new Promise<never>(() => undefined) }),
    };
    await shared.connection.openStream(
      'PUT /uploads/:id',
      { id: request.uploadId, offset: 0 },
      { body: stalledBody },
    );

    expect(await shared.sendBody(request.uploadId, createUploadBody('hello'))).toMatchObject([
      { state: 'stored' },
    ]);
  });

  it("does not let one device write to another's upload", async () => {
    const { shared, openSpace } = await startTestFileStore(cleanup);
    const request = createUploadRequest('/a.txt', 5);
    await shared.admitUpload(request);

    await expect(
      openSpace(WRITER, SHARED_SPACE_ID).sendBody(request.uploadId, createUploadBody('hello')),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('abandoned uploads', () => {
  it('never lists them, and gets their bytes and quota back', async () => {
    const quotaBytes = LARGE_CONTENT.byteLength + 49 * 1000;
    const { shared, disk, clock } = await startTestFileStore(cleanup, {
      accessList: { quotaBytes },
    });
    await sendFirstChunk(shared);
    for (let index = 0; index < 49; index++) {
      const request = createUploadRequest(`/${index}.bin`, 1000);
      await shared.admitUpload(request);
      await shared.sendBody(request.uploadId, streamBytes(new Uint8Array(500)));
    }
    expect(await shared.listPaths()).toEqual([]);

    clock.advanceTime(RESUMABLE_UPLOAD_LIFETIME_MS);

    await expect.poll(() => disk.listDirectory(STAGING_DIRECTORY)).toEqual([]);
    expect(await shared.admitUpload(createUploadRequest('/all.bin', quotaBytes))).toMatchObject({
      state: 'ready',
    });
  });

  it('removes the staged bytes of a cancelled upload', async () => {
    const { shared, disk } = await startTestFileStore(cleanup);
    const { uploadId } = await sendFirstChunk(shared);

    await shared.connection.call('POST /uploads/cancel', { uploadIds: [uploadId] });

    expect(await disk.listDirectory(STAGING_DIRECTORY)).toEqual([]);
  });
});
