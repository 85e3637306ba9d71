import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { yamux } from '@libp2p/yamux';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { nodeRoutes } from '@tuckloft/core/contract/node-routes';
import {
  createFrameDecoder,
  encodeFrame,
  encodeJsonFrame,
  FrameType,
  type Frame,
} from '@tuckloft/core/link/frames';
import { generateIdentity } from '@tuckloft/core/link/identity';
import { HANDSHAKE_TIMEOUT_MS } from '@tuckloft/core/link/link-server';
import type { OpenPipe } from '@tuckloft/core/link/network-parts';
import { openOutboundLink } from '@tuckloft/core/link/outbound-link';
import { openSecureChannel } from '@tuckloft/core/link/secure-channel';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { createCleanupStack } from '../../support/cleanup-stack';
import {
  connectToLinkServer,
  createLoopbackNetwork,
  startTestLinkServer,
  type TestLinkServer,
} from '../../support/network/link-pair';
import { DUPLEX_ROUTE, echoHandlers, sendEcho } from '../../support/network/link-traffic';
import { createTestClock } from '../../support/test-clock';

const MAX_JSON_BYTES = 200;
const cleanup = createCleanupStack();
const network = createLoopbackNetwork();
let server: TestLinkServer;

beforeAll(async () => {
  const refuseRequest = () => Promise.reject(new TuckloftError('forbidden'));
  const handlers = Object.fromEntries(Object.keys(nodeRoutes).map((name) => [name, refuseRequest]));
  server = await startTestLinkServer(cleanup, { ...handlers, ...echoHandlers });
});
afterAll(() => cleanup.runAll());

/** Mostly well-formed headers with arbitrary payloads, since random bytes rarely pass the header. */
const frameLikeBytes = fc.oneof(
  fc.uint8Array({ minLength: 1, maxLength: 40 }),
  fc
    .tuple(fc.nat(7), fc.oneof(fc.json({ maxDepth: 2 }), fc.string()))
    .map(([type, text]) => encodeFrame(type as FrameType, Buffer.from(text)).subarray()),
);

const yamuxLikeBytes = fc
  .tuple(fc.nat(4), fc.nat(15), fc.nat(5), fc.oneof(fc.nat(12), fc.nat()), frameLikeBytes)
  .map(([type, flags, streamId, length, payload]) => {
    const header = Buffer.from([0, type, 0, flags, 0, 0, 0, streamId, 0, 0, 0, 0]);
    const isDataFrame = type === 0;
    header.writeUInt32BE(isDataFrame ? payload.length : length, 8);
    return isDataFrame ? Buffer.concat([header, payload]) : header;
  });

function getServerUrl(target = server): string {
  return target.listDirectUrls()[0] ?? '';
}

async function getDialOptions(target = server) {
  const openPipe: OpenPipe = (events) => network.openWebSocketPipe(getServerUrl(target), events);
  return { openPipe, identity: await generateIdentity(), signal: new AbortController().signal };
}

async function openRawChannel(target = server) {
  const { stream } = await openSecureChannel({
    ...(await getDialOptions(target)),
    cipher: network.cipher,
    expectedPublicKey: target.publicKey,
  });
  cleanup.add(() => stream.close());
  return stream;
}

/** Resolves once the node has accepted or refused the link. */
async function openRawMuxer(target = server) {
  const muxer = yamux({ enableKeepAlive: false })().createStreamMuxer(await openRawChannel(target));
  await once(muxer, 'stream');
  return muxer;
}

async function expectServerIsHealthy(): Promise<void> {
  const { connection } = await connectToLinkServer(cleanup, server);
  expect(String(await sendEcho(connection, 'hello'))).toBe('hello');
  expect(server.logLines.join()).not.toContain('request handler failed');
}

describe('the frame decoder', () => {
  it('decodes a message however its bytes are split', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.array(fc.uint8Array()),
        fc.integer({ min: 1, max: 50 }),
        (head, payloads, sliceBytes) => {
          const encoded = encodeJsonFrame(FrameType.head, head);
          for (const payload of payloads) encoded.append(encodeFrame(FrameType.data, payload));
          encoded.append(encodeFrame(FrameType.end));
          const frames: Frame[] = [];
          const decoder = createFrameDecoder(MAX_JSON_BYTES, (frame) => frames.push(frame));

          for (let offset = 0; offset < encoded.length; offset += sliceBytes) {
            decoder.decodeBytes(encoded.subarray().subarray(offset, offset + sliceBytes));
          }

          const data = frames.flatMap((frame) => (frame.type === 'data' ? [frame.bytes] : []));
          expect(Buffer.concat(data)).toEqual(Buffer.concat(payloads));
          expect([frames[0], frames.at(-1)]).toEqual([
            { type: 'head', value: head },
            { type: 'end' },
          ]);
        },
      ),
    );
  });

  it('refuses arbitrary bytes with a clear error, or buffers at most one JSON frame', () => {
    fc.assert(
      fc.property(fc.array(frameLikeBytes), (buffers) => {
        const decoder = createFrameDecoder(MAX_JSON_BYTES, () => {});
        try {
          for (const buffer of buffers) decoder.decodeBytes(buffer);
        } catch (error) {
          return error instanceof TuckloftError && error.status < 500;
        }
        return decoder.getBufferedBytes() < MAX_JSON_BYTES + 4;
      }),
      { numRuns: 1000 },
    );
  });
});

describe('a link server', () => {
  it('answers any route and input with a refusal that names the cause', async () => {
    const { identity, ...dialOptions } = await getDialOptions();
    const link = await openOutboundLink(
      { identity, network, clock: createTestClock() },
      { ...dialOptions, publicKey: server.publicKey },
    );
    cleanup.add(() => link.close());
    const routes = fc.oneof(
      fc.constantFrom(...Object.keys(nodeRoutes)),
      fc.constantFrom('__proto__', 'constructor', 'toString'),
      fc.string(),
    );

    await fc.assert(
      fc.asyncProperty(routes, fc.jsonValue(), async (route, input) => {
        const error = await link.sendRequest(route, input).catch((thrown: unknown) => thrown);
        expect(error).toHaveProperty(
          'code',
          expect.stringMatching(/^(invalid_request|unsupported|forbidden)$/),
        );
      }),
      { numRuns: 300 },
    );
  });

  it('survives arbitrary frames on request streams', async () => {
    const muxer = await openRawMuxer();

    for (const buffers of fc.sample(fc.array(frameLikeBytes, { minLength: 1 }), 300)) {
      const stream = await muxer.createStream();
      for (const buffer of buffers) stream.send(buffer);
    }
    await muxer.ping();

    await expectServerIsHealthy();
  });

  it('survives arbitrary multiplexer frames from an accepted peer', async () => {
    for (const buffers of fc.sample(fc.array(yamuxLikeBytes, { minLength: 1 }), 60)) {
      const channel = await openRawChannel();
      await once(channel, 'message');
      channel.send(Buffer.concat(buffers));
    }

    await expectServerIsHealthy();
  });

  it('closes a socket that sends garbage in place of a handshake', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (payload) => {
        const socket = new WebSocket(getServerUrl());
        await once(socket, 'open');
        const record = Buffer.concat([Buffer.from([0, payload.length]), payload]);

        socket.send(Buffer.concat([record, record]));

        await once(socket, 'close');
      }),
      { numRuns: 40 },
    );
    await expectServerIsHealthy();
  });

  it('closes a socket that stays silent until the handshake timeout', async () => {
    const clock = createTestClock();
    const target = await startTestLinkServer(cleanup, {}, { clock });
    const socket = new WebSocket(getServerUrl(target));
    await once(socket, 'open');

    clock.advanceTime(HANDSHAKE_TIMEOUT_MS);

    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
  });

  it('runs no handler for a refused peer that sends requests anyway', async () => {
    let callCount = 0;
    const target = await startTestLinkServer(
      cleanup,
      {
        async [DUPLEX_ROUTE]() {
          callCount += 1;
          return { output: null };
        },
      },
      { authorizePeer: () => Promise.reject(new TuckloftError('forbidden')) },
    );
    const stream = await (await openRawMuxer(target)).createStream();

    const input = { id: randomUUID(), offset: 0 };
    stream.send(encodeJsonFrame(FrameType.head, { route: DUPLEX_ROUTE, input }));
    await once(stream, 'close');

    expect(callCount).toBe(0);
  });
});
