import type { NodeConnection } from '@tuckloft/core/link/node-connection';
import { createSmallUploadSender } from '@tuckloft/core/transfers/small-upload-sender';
import { afterEach, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import { startTestFileStore } from '../../support/vault/file-store-fixture';
import { admitSmallUpload } from '../../support/vault/small-uploads';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

const CANCELLED = { reason: { message: 'The request was cancelled' } };

/** Admits `fileCount` files. `onRequest` runs as each request for their content begins. */
async function prepareUploads(fileCount: number, onRequest?: (signal?: AbortSignal) => void) {
  const { shared } = await startTestFileStore(cleanup);
  const connection: NodeConnection = {
    ...shared.connection,
    openStream(name, input, options) {
      onRequest?.(options?.signal);
      return shared.connection.openStream(name, input, options);
    },
  };
  const sendUpload = createSmallUploadSender(() => connection);
  const controllers = Array.from({ length: fileCount }, () => new AbortController());
  const uploads = await Promise.all(
    controllers.map(async ({ signal }, index) => {
      const content = Buffer.from(`file ${index}`);
      return {
        ...(await admitSmallUpload(shared, `/${index}.txt`, content)),
        content,
        options: { signal },
      };
    }),
  );
  const sendAll = () =>
    Promise.allSettled(uploads.map((upload) => sendUpload(shared.spaceId, upload)));
  return { shared, controllers, sendAll };
}

it('sends 40 concurrent files in two requests', async () => {
  let requestCount = 0;
  const { shared, sendAll } = await prepareUploads(40, () => requestCount++);

  await sendAll();

  expect(requestCount).toBe(2);
  expect(await shared.listPaths()).toHaveLength(40);
});

it('leaves out a file that was paused while it waited for its request', async () => {
  const { shared, controllers, sendAll } = await prepareUploads(2);

  const outcomes = sendAll();
  controllers[0]?.abort();

  expect(await outcomes).toMatchObject([CANCELLED, { value: { file: { path: '/1.txt' } } }]);
  expect(await shared.listPaths()).toEqual(['/1.txt']);
});

it('cancels a request only once all of its files are cancelled', async () => {
  const abortStates: (boolean | undefined)[] = [];
  const { controllers, sendAll } = await prepareUploads(2, (signal) => {
    for (const controller of controllers) {
      controller.abort();
      abortStates.push(signal?.aborted);
    }
  });

  expect(await sendAll()).toMatchObject([CANCELLED, CANCELLED]);

  expect(abortStates).toEqual([false, true]);
});
