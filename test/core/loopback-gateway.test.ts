import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ContentSource } from '@tuckloft/core/gateway/content-gateway';
import { REQUEST_HEAD_TIMEOUT_MS } from '@tuckloft/core/gateway/http-head';
import { createLoopbackGateway } from '@tuckloft/core/gateway/loopback-gateway';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { listenOnLoopback } from '@tuckloft/dev/stand-ins/loopback-tcp';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createTestClock } from '../support/test-clock';
import { createTestLogger } from '../support/test-logger';

const CONTENT = randomBytes(1000);
const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

async function publishContent(overrides: Partial<ContentSource> = {}, content = CONTENT) {
  const clock = createTestClock();
  const gateway = createLoopbackGateway({
    listenOnLoopback,
    clock,
    logger: createTestLogger('gateway').logger,
  });
  const published = await gateway.publishContent({
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    sizeBytes: content.length,
    readRange: ({ offset, length = Infinity }) =>
      streamBytes(content.subarray(offset, offset + length)),
    ...overrides,
  });
  cleanup.add(published.release);
  return { ...published, clock };
}

async function connectSocket(url: string) {
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname);
  // The gateway resets connections that it refuses.
  socket.on('error', () => socket.destroy());
  cleanup.add(() => socket.destroy());
  await once(socket, 'connect');
  return socket.resume();
}

describe('ranges', () => {
  it.each([
    ['bytes=0-1', 0, 1],
    ['bytes=900-', 900, 999],
    ['bytes=-10', 990, 999],
    ['bytes=990-5000', 990, 999],
  ])('serves %s', async (range, start, end) => {
    const response = await fetch((await publishContent()).url, { headers: { range } });
    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end}/1000`);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(CONTENT.subarray(start, end + 1));
  });

  it('joins the segments of a long range', async () => {
    const content = randomBytes(3_000_000);
    const { url } = await publishContent({}, content);
    const response = await fetch(url, { headers: { range: 'bytes=7-' } });
    expect(content.subarray(7).equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('serves the whole content without a Range header', async () => {
    const response = await fetch((await publishContent()).url);
    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(CONTENT);
  });

  it('answers 416 for a range past the end', async () => {
    const response = await fetch((await publishContent()).url, {
      headers: { range: 'bytes=1000-' },
    });
    expect(response.status).toBe(416);
  });

  it('serves an empty file', async () => {
    const response = await fetch((await publishContent({ sizeBytes: 0 })).url);
    expect([response.status, await response.text()]).toEqual([200, '']);
  });
});

describe('access', () => {
  it('answers 404 for an unknown token', async () => {
    const response = await fetch(
      new URL(`/${randomUUID()}/clip.mp4`, (await publishContent()).url),
    );
    expect(response.status).toBe(404);
  });

  it('stops listening after release', async () => {
    const { url, release } = await publishContent();
    release();
    await expect(fetch(url)).rejects.toThrow();
  });

  it.each(['text/html', 'image/svg+xml', 'application/xhtml+xml', 'image/png\r\nx-injected: 1'])(
    'serves %j as a sandboxed attachment',
    async (mimeType) => {
      const { headers } = await fetch((await publishContent({ mimeType })).url);
      expect(headers.get('content-type')).toBe('application/octet-stream');
      expect(headers.get('content-disposition')).toMatch(/^attachment;/);
      expect(headers.get('content-security-policy')).toMatch(/^sandbox/);
    },
  );

  it('percent-encodes the file name in its header', async () => {
    const { headers } = await fetch((await publishContent({ name: `a"\r\n#é'.mp4` })).url);
    expect(headers.get('content-disposition')).toBe(
      "inline; filename*=UTF-8''a%22%0D%0A%23%C3%A9%27.mp4",
    );
  });
});

describe('connections', () => {
  it('answers with the status of a source that cannot be read', async () => {
    const { url } = await publishContent({
      readRange() {
        throw new TuckloftError('node_offline');
      },
    });
    expect((await fetch(url)).status).toBe(503);
  });

  it('fails the response when the source fails midway', async () => {
    const { url } = await publishContent({
      async *readRange() {
        yield CONTENT.subarray(0, 10);
        throw new TuckloftError('connection_lost');
      },
    });
    await expect(fetch(url).then((response) => response.arrayBuffer())).rejects.toThrow();
  });

  it('stops reading the source when the player disconnects', async () => {
    let isReading = true;
    const { url } = await publishContent({
      sizeBytes: 2 ** 40,
      async *readRange() {
        try {
          for (;;) yield new Uint8Array(65_536);
        } finally {
          isReading = false;
        }
      },
    });
    await (await fetch(url)).body?.cancel();
    await expect.poll(() => isReading).toBe(false);
  });

  it.each([
    ['malformed', 'hello\r\n\r\n'],
    ['oversized', `GET / HTTP/1.1\r\nx-padding: ${'a'.repeat(40_000)}`],
  ])('closes a connection whose request head is %s', async (_name, request) => {
    const socket = await connectSocket((await publishContent()).url);
    socket.write(request);
    await expect.poll(() => socket.destroyed).toBe(true);
  });

  it('closes a connection that sends no request', async () => {
    const { url, clock } = await publishContent();
    const socket = await connectSocket(url);
    // Connections are accepted in order, so this response shows that the timeout is running.
    await fetch(url);
    clock.advanceTime(REQUEST_HEAD_TIMEOUT_MS);
    await expect.poll(() => socket.destroyed, { timeout: 5000 }).toBe(true);
  });
});
