import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { MAX_UNREAD_BYTES } from '@tuckloft/core/link/link';
import type { NodeConnection, NodeHandlers } from '@tuckloft/core/link/node-connection';
import { MAX_WINDOW_BYTES } from '@tuckloft/core/link/send-window';
import { afterEach, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import { startLinkPair, startTappedLinkPair } from '../../support/network/link-pair';
import {
  countBytes,
  createCountingSource,
  DUPLEX_ROUTE,
  MEBIBYTE,
  openDuplexStream,
  type DuplexHandlers,
} from '../../support/network/link-traffic';

const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

const smallRequestHandlers: NodeHandlers<'GET /files/:id/versions'> = {
  'GET /files/:id/versions': async () => ({ output: { versions: [] } }),
};

const stalledHandlers: DuplexHandlers = {
  async [DUPLEX_ROUTE]({ signal }) {
    await once(signal, 'abort');
    return { output: null };
  },
};

/** Gives bulk streams ample turns to run ahead, and shows that the link still answers. */
async function runRoundTrips(connection: NodeConnection): Promise<void> {
  for (let index = 0; index < 100; index++) {
    await connection.call('GET /files/:id/versions', { id: randomUUID() });
  }
}

function startUploads(connection: NodeConnection, uploadCount: number) {
  const sources = Array.from({ length: uploadCount }, () => createCountingSource());
  void Promise.allSettled(sources.map(({ body }) => openDuplexStream(connection, { body })));
  return {
    sources,
    getPulledBytes: () => sources.reduce((total, source) => total + source.pulledBytes, 0),
  };
}

it('stops pulling an upload that the node does not read', async () => {
  const { connection } = await startLinkPair(cleanup, {
    ...stalledHandlers,
    ...smallRequestHandlers,
  });
  const { getPulledBytes } = startUploads(connection, 1);

  await runRoundTrips(connection);

  expect(getPulledBytes()).toBeGreaterThan(MEBIBYTE);
  expect(getPulledBytes()).toBeLessThan(5 * MEBIBYTE);
});

it('pauses a download that the caller does not read, and resumes it', async () => {
  const source = createCountingSource(24 * MEBIBYTE);
  const { connection } = await startLinkPair(cleanup, {
    [DUPLEX_ROUTE]: async () => ({ output: null, body: source.body }),
    ...smallRequestHandlers,
  });
  const { body } = await openDuplexStream(connection);

  await runRoundTrips(connection);

  expect(source.pulledBytes).toBeLessThan(5 * MEBIBYTE);
  expect(await countBytes(body)).toBe(24 * MEBIBYTE);
});

it('hands the socket no more than one window of unacknowledged bytes', async () => {
  const { connection, proxy, manager, server } = await startTappedLinkPair(cleanup, {
    ...stalledHandlers,
    ...smallRequestHandlers,
  });
  await manager.connect(server.nodeId);
  let sentBytes = 0;
  proxy.transformChunk = (chunk) => {
    sentBytes += chunk.length;
    return null;
  };
  const otherPair = await startLinkPair(cleanup, smallRequestHandlers);

  startUploads(connection, 16);
  await runRoundTrips(otherPair.connection);

  expect(sentBytes).toBeGreaterThan(0);
  expect(sentBytes).toBeLessThan(MAX_WINDOW_BYTES);
});

it("drops requests when one peer's unread bytes together pass the limit", async () => {
  const { connection } = await startLinkPair(cleanup, stalledHandlers);

  const { sources } = startUploads(connection, MAX_UNREAD_BYTES / MEBIBYTE);

  await expect.poll(() => sources.some(({ isClosed }) => isClosed)).toBe(true);
});

it('closes a source that yields after its link has closed with a full window', async () => {
  const { connection, proxy, manager, server } = await startTappedLinkPair(
    cleanup,
    stalledHandlers,
  );
  await manager.connect(server.nodeId);
  proxy.transformChunk = () => null;
  const slowSource = new PassThrough();
  const response = openDuplexStream(connection, { body: slowSource });
  await expect.poll(startUploads(connection, 8).getPulledBytes).toBeGreaterThan(MEBIBYTE);
  manager.close();
  await expect(response).rejects.toMatchObject({ code: 'connection_lost' });

  slowSource.write(Buffer.alloc(MEBIBYTE));

  await expect.poll(() => slowSource.destroyed).toBe(true);
});
