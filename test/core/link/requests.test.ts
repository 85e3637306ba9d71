import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { generateIdentity } from '@tuckloft/core/link/identity';
import { collectBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import { startLinkPair } from '../../support/network/link-pair';
import {
  countBytes,
  createCountingSource,
  DUPLEX_ROUTE,
  echoHandlers,
  MEBIBYTE,
  openDuplexStream,
  sendEcho,
  type DuplexHandlers,
} from '../../support/network/link-traffic';

const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

function startPair(handler: DuplexHandlers[typeof DUPLEX_ROUTE]) {
  return startLinkPair(cleanup, { [DUPLEX_ROUTE]: handler });
}

async function* generateThenThrow(text: string, error: Error): ByteStream {
  yield Buffer.from(text);
  throw error;
}

describe.each(['websocket', 'webrtc'] as const)('a link over %s', (kind) => {
  it('carries a large body in both directions at once', async () => {
    const { connection } = await startLinkPair(cleanup, echoHandlers, { kind });
    const content = randomBytes(12 * MEBIBYTE + 17);

    expect((await sendEcho(connection, content)).equals(content)).toBe(true);
  });

  it('keeps 1,500 concurrent requests apart', async () => {
    const { connection } = await startLinkPair(cleanup, echoHandlers, { kind });
    const texts = Array.from({ length: 1500 }, (_, index) => `request ${index}`);

    const responses = await Promise.all(texts.map((text) => sendEcho(connection, text)));

    expect(responses.map(String)).toEqual(texts);
  });

  it('reports the direct mode', async () => {
    const { connection, getStatus } = await startLinkPair(cleanup, echoHandlers, { kind });

    expect(await openDuplexStream(connection)).toMatchObject({ mode: 'direct' });
    expect(getStatus()).toMatchObject({ phase: 'connected', mode: 'direct', routeKind: kind });
  });
});

describe('a request', () => {
  it('reaches its handler with the parsed input and the key that the caller proved', async () => {
    const identity = await generateIdentity();
    const id = randomUUID();
    const requests: unknown[] = [];
    const { connection } = await startLinkPair(
      cleanup,
      {
        async 'DELETE /spaces/:id/trash'({ input, peerPublicKey }) {
          requests.push({ input, peerPublicKey });
          return { output: { freedBytes: 7 } };
        },
      },
      { client: { identity } },
    );

    expect(await connection.call('DELETE /spaces/:id/trash', { id })).toEqual({ freedBytes: 7 });
    expect(requests).toEqual([
      { input: { id, includeVersions: false }, peerPublicKey: identity.publicKey },
    ]);
  });

  it('is answered while its body is still open', async () => {
    const { connection } = await startLinkPair(cleanup, echoHandlers);
    const keystrokes = new PassThrough();
    const { body } = await openDuplexStream(connection, { body: keystrokes });

    keystrokes.write('ls');

    expect(String((await body[Symbol.asyncIterator]().next()).value)).toBe('ls');
  });

  it('is refused with the name of an invalid field', async () => {
    const { connection } = await startLinkPair(cleanup, echoHandlers);

    const response = connection.call(DUPLEX_ROUTE, { id: randomUUID(), offset: -1 });

    await expect(response).rejects.toMatchObject({ code: 'invalid_request' });
    await expect(response).rejects.toThrow(/^offset:/);
  });

  it('is refused when its input exceeds the size limit', async () => {
    const { connection } = await startLinkPair(cleanup, echoHandlers);

    await expect(
      connection.call(DUPLEX_ROUTE, { id: 'x'.repeat(3_000_000), offset: 0 }),
    ).rejects.toMatchObject({ code: 'request_too_large' });
  });

  it("fails with its handler's error", async () => {
    const { connection } = await startPair(() =>
      Promise.reject(new TuckloftError('quota_reached')),
    );

    await expect(openDuplexStream(connection)).rejects.toMatchObject({ code: 'quota_reached' });
  });

  it('hides an unexpected error from the caller and logs it on the node', async () => {
    const { connection, server } = await startPair(() => Promise.reject(new Error('/secret/path')));

    await expect(openDuplexStream(connection)).rejects.toThrow('Something went wrong');
    expect(server.logLines.join()).toContain('/secret/path');
  });

  it('delivers the bytes before an error in the response body, then the error', async () => {
    const { connection } = await startPair(async () => ({
      output: null,
      body: generateThenThrow('partial', new TuckloftError('file_damaged')),
    }));
    const iterator = (await openDuplexStream(connection)).body[Symbol.asyncIterator]();

    expect(String((await iterator.next()).value)).toBe('partial');
    await expect(iterator.next()).rejects.toMatchObject({ code: 'file_damaged' });
  });

  it('fails with the error of its own body', async () => {
    const { connection } = await startLinkPair(cleanup, echoHandlers);
    const body = generateThenThrow('partial', new TuckloftError('file_unreadable'));

    await expect(
      openDuplexStream(connection, { body }).then((response) => countBytes(response.body)),
    ).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  it('never presents an interrupted body to its handler as complete', async () => {
    let received: Promise<unknown> | undefined;
    const { connection } = await startPair(async ({ body }) => {
      received = collectBytes(body, MEBIBYTE);
      await received;
      return { output: null };
    });
    const body = new PassThrough();
    const response = openDuplexStream(connection, { body });
    body.write('partial');
    await expect.poll(() => received !== undefined).toBe(true);

    body.destroy(new Error('read failed'));

    await expect(response).rejects.toThrow('read failed');
    await expect(received).rejects.toMatchObject({ code: 'connection_lost' });
  });

  it("aborts its handler's signal when the caller cancels", async () => {
    let handlerSignal: AbortSignal | undefined;
    const { connection } = await startPair(async ({ signal }) => {
      handlerSignal = signal;
      await once(signal, 'abort');
      return { output: null };
    });
    const controller = new AbortController();
    const response = openDuplexStream(connection, { signal: controller.signal });
    await expect.poll(() => handlerSignal).toBeDefined();

    controller.abort();

    await expect(response).rejects.toThrow('The request was cancelled');
    await expect.poll(() => handlerSignal?.aborted).toBe(true);
  });

  it("closes the node's source when the caller stops reading", async () => {
    const source = createCountingSource();
    const { connection } = await startPair(async () => ({ output: null, body: source.body }));

    const { body } = await openDuplexStream(connection);
    await body[Symbol.asyncIterator]().return?.();

    await expect.poll(() => source.isClosed).toBe(true);
  });

  it("closes the caller's source when the node answers early", async () => {
    const source = createCountingSource();
    const { connection } = await startPair(async () => ({ output: null }));

    await openDuplexStream(connection, { body: source.body });

    await expect.poll(() => source.isClosed).toBe(true);
  });
});
