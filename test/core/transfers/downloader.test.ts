import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { createNodeHasher } from '@tuckloft/agent/adapters/hasher';
import { createDownloadDirectory } from '@tuckloft/agent/cli/local/download-directory';
import { toErrorBody, TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { NodeRouteName } from '@tuckloft/core/contract/node-routes';
import type { NodeConnection } from '@tuckloft/core/link/node-connection';
import { SMALL_FILE_BYTES } from '@tuckloft/core/rules/limits';
import { collectBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { createDownloader } from '@tuckloft/core/transfers/downloader';
import { MAX_UNSENT_BATCHES } from '@tuckloft/vault/catalog/content-handlers';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { flipFirstByte } from '../../support/vault/disk-tree';
import { startTestFileStore, WRITER } from '../../support/vault/file-store-fixture';

const BATCH_ROUTE = 'POST /spaces/:id/contents';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

async function prepareDownloads(
  onRequest?: (name: NodeRouteName) => void,
  alterBody = (body: ByteStream) => body,
) {
  const store = await startTestFileStore(cleanup);
  const outputDirectory = await createTemporaryDirectory(cleanup);
  const localFiles = createDownloadDirectory(outputDirectory);
  const connection: NodeConnection = {
    ...store.shared.connection,
    async openStream(name, ...request) {
      onRequest?.(name);
      const stream = await store.shared.connection.openStream(name, ...request);
      return { ...stream, body: alterBody(stream.body) };
    },
  };
  const downloader = createDownloader({
    getConnection: () => connection,
    createHasher: createNodeHasher,
  });

  /** Resolves to the saved text, or to the code of the failure. */
  function downloadText(file: FileEntry, signal?: AbortSignal): Promise<string> {
    const openSink = () => localFiles.openSink(`${file.id}-${file.version}`, file.name);
    return downloader.downloadFile({ spaceId: file.spaceId, file, openSink, signal }).then(
      (path) => readFile(path, 'utf8'),
      (error: unknown) => toErrorBody(error).code,
    );
  }

  return {
    ...store,
    downloadText,
    downloadTexts: (files: FileEntry[]) => Promise.all(files.map((file) => downloadText(file))),
    listOutput: () => readdir(outputDirectory),
  };
}

it('fetches 40 small files in two requests, and a larger one by itself', async () => {
  const routes: NodeRouteName[] = [];
  const { shared, downloadTexts } = await prepareDownloads((name) => routes.push(name));
  const longestSmallText = randomBytes(SMALL_FILE_BYTES / 2).toString('hex');
  const texts = Array.from({ length: 39 }, (_, length) => longestSmallText.slice(0, length));
  texts.push(longestSmallText, `${longestSmallText}!`);
  const files = await Promise.all(texts.map((text, index) => shared.uploadFile(`/${index}`, text)));

  expect(await downloadTexts(files)).toEqual(texts);
  expect(routes.sort()).toEqual(['GET /files/:id/content', BATCH_ROUTE, BATCH_ROUTE]);
});

it('fetches the named version of a file that was edited', async () => {
  const { shared, downloadTexts } = await prepareDownloads();
  const oldFile = await shared.uploadFile('/a.txt', 'old');
  const newFile = await shared.editFile(oldFile, 'newer');

  expect(await downloadTexts([oldFile, newFile])).toEqual(['old', 'newer']);
});

it('fails only the deleted, damaged and mismatched files of a batch, and saves none of them', async () => {
  const { shared, disk, downloadTexts, listOutput } = await prepareDownloads();
  const deletedFile = await shared.uploadFile('/deleted', 'one');
  const damagedFile = await shared.uploadFile('/damaged', 'two');
  const otherFile = {
    ...(await shared.uploadFile('/other', 'three')),
    contentHash: '0'.repeat(64),
  };
  const intactFile = await shared.uploadFile('/intact', 'four');
  await shared.deleteFile(deletedFile.id);
  await flipFirstByte(disk, '/Shared/damaged');

  const results = await downloadTexts([deletedFile, damagedFile, otherFile, intactFile]);

  expect(results).toEqual(['not_found', 'file_damaged', 'hash_mismatch', 'four']);
  expect(await listOutput()).toEqual(['intact']);
});

it('saves the rest of a batch when one file is paused during the request', async () => {
  const controller = new AbortController();
  const { shared, downloadText, listOutput } = await prepareDownloads(() => controller.abort());
  const pausedFile = await shared.uploadFile('/paused', 'one');
  const keptFile = await shared.uploadFile('/kept', 'two');

  const results = [downloadText(pausedFile, controller.signal), downloadText(keptFile)];

  expect(await Promise.all(results)).toEqual(['connection_lost', 'two']);
  expect(await listOutput()).toEqual(['kept']);
});

it('keeps the files of a batch that arrived before the link was lost', async () => {
  const { shared, downloadTexts } = await prepareDownloads(undefined, async function* (body) {
    yield (await collectBytes(body, Infinity)).subarray(0, 4);
    throw new TuckloftError('connection_lost');
  });
  const files = [await shared.uploadFile('/a', 'one'), await shared.uploadFile('/b', 'two')];

  expect(await downloadTexts(files)).toEqual(['one', 'connection_lost']);
});

describe('the node', () => {
  it("gives no byte of another member's file, or of one that is too large for a batch", async () => {
    const { shared, openSpace } = await startTestFileStore(cleanup);
    const files = [
      await openSpace(WRITER, WRITER.spaceId).uploadFile('/diary', 'secret'),
      await shared.uploadFile('/large', randomBytes(SMALL_FILE_BYTES + 1)),
      await shared.uploadFile('/small', 'hello'),
    ];

    const response = await shared.connection.openStream(BATCH_ROUTE, { id: shared.spaceId, files });

    expect(response.output.results).toMatchObject([
      { error: { code: 'not_found' } },
      { error: { code: 'request_too_large' } },
      { state: 'sent', sizeBytes: 5 },
    ]);
    expect(Buffer.from(await collectBytes(response.body, Infinity)).toString()).toBe('hello');
  });

  it('reads no further batch for a peer until it takes or cancels an earlier one', async () => {
    const { shared, openSpace } = await startTestFileStore(cleanup);
    const input = { id: shared.spaceId, files: [await shared.uploadFile('/a.txt', 'hello')] };
    const controller = new AbortController();
    await shared.connection.call(BATCH_ROUTE, input, { signal: controller.signal });
    for (let count = 1; count < MAX_UNSENT_BATCHES; count++)
      await shared.connection.call(BATCH_ROUTE, input);
    let isAnswered = false;

    const lastRequest = shared.connection.call(BATCH_ROUTE, input).then(() => (isAnswered = true));
    await openSpace(WRITER, input.id).connection.call(BATCH_ROUTE, input);
    expect(isAnswered).toBe(false);

    controller.abort();
    expect(await lastRequest).toBe(true);
  });

  it('keeps back a batch that it has read when the caller loses access', async () => {
    const { shared, openSpace, changeAccessList } = await startTestFileStore(cleanup);
    const input = { id: shared.spaceId, files: [await shared.uploadFile('/a.txt', 'hello')] };
    const { body } = await openSpace(WRITER, input.id).connection.openStream(BATCH_ROUTE, input);

    await changeAccessList({ users: [] });

    await expect(collectBytes(body, Infinity)).rejects.toMatchObject({ code: 'access_removed' });
  });
});
