import { TuckloftError } from '@tuckloft/core/contract/errors';
import { generateIdentity, loadIdentity, signText } from '@tuckloft/core/link/identity';
import { createMemorySecureStore } from '@tuckloft/dev/stand-ins/memory-secure-store';
import { createPublicKey, verify } from 'node:crypto';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import {
  connectToLinkServer,
  createFixedBroker,
  listWebSocketRoutes,
  startLinkPair,
  startTappedLinkPair,
  startTestLinkServer,
} from '../../support/network/link-pair';
import {
  countBytes,
  echoHandlers,
  infiniteStreamHandlers,
  openDuplexStream,
  sendEcho,
} from '../../support/network/link-traffic';
import { flipLastByte } from '../../support/network/tap-proxy';

const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

describe('an identity', () => {
  it('is generated once and then read from the secure store', async () => {
    const secureStore = createMemorySecureStore();

    const first = await loadIdentity(secureStore);

    expect((await loadIdentity(secureStore)).publicKey).toBe(first.publicKey);
  });

  it('makes standard Ed25519 signatures', async () => {
    const identity = await generateIdentity();
    const key = { kty: 'OKP', crv: 'Ed25519', x: identity.publicKey };

    const signature = Buffer.from(await signText(identity, 'nonce'), 'base64url');

    const publicKey = createPublicKey({ key, format: 'jwk' });
    expect(verify(null, Buffer.from('nonce'), publicKey, signature)).toBe(true);
  });
});

describe('a link', () => {
  it('shows neither content nor route names on the wire', async () => {
    const { connection, proxy } = await startTappedLinkPair(cleanup, echoHandlers);
    let traffic = '';
    proxy.transformChunk = (chunk) => {
      traffic += chunk.toString('latin1');
      return chunk;
    };
    const content = 'private-marker '.repeat(1000);

    await sendEcho(connection, content);

    expect(traffic.length).toBeGreaterThan(2 * content.length);
    expect(traffic).not.toMatch(/private-marker|uploads/);
  });

  it('ends with a clear error when a byte is altered', async () => {
    const { connection, proxy } = await startTappedLinkPair(cleanup, infiniteStreamHandlers);
    const { body } = await openDuplexStream(connection);

    proxy.transformChunk = (chunk, direction) =>
      direction === 'fromTarget' && chunk.length > 1000 ? flipLastByte(chunk) : chunk;

    await expect(countBytes(body)).rejects.toThrow('data was altered on the way');
  });

  it("never reveals the caller's key to a node that proves another key", async () => {
    const seenKeys: string[] = [];
    const wrongKeyServer = await startTestLinkServer(cleanup, echoHandlers, {
      authorizePeer: (publicKey) => void seenKeys.push(publicKey),
    });
    const { publicKey: expectedKey } = await generateIdentity();
    const { connection } = await connectToLinkServer(cleanup, wrongKeyServer, {
      broker: createFixedBroker(expectedKey, listWebSocketRoutes(wrongKeyServer)),
    });

    await expect(sendEcho(connection, 'secret')).rejects.toMatchObject({ code: 'key_mismatch' });
    expect(seenKeys).toEqual([]);
  });

  it("gives a refused caller the node's reason", async () => {
    const { connection, server } = await startLinkPair(cleanup, echoHandlers, {
      server: { authorizePeer: () => Promise.reject(new TuckloftError('forbidden')) },
    });

    await expect(sendEcho(connection, 'hello')).rejects.toMatchObject({ code: 'forbidden' });
    expect(server.listPeerKeys()).toEqual([]);
  });
});

describe("closing a peer's links", () => {
  it.each(['websocket', 'webrtc'] as const)(
    'ends its download over %s with the reason',
    async (kind) => {
      const identity = await generateIdentity();
      const { connection, server } = await startLinkPair(cleanup, infiniteStreamHandlers, {
        kind,
        client: { identity },
      });
      const { body } = await openDuplexStream(connection);

      server.closePeerLinks(identity.publicKey, new TuckloftError('access_removed'));

      await expect(countBytes(body)).rejects.toMatchObject({ code: 'access_removed' });
    },
  );

  it("leaves other peers' links open", async () => {
    const [revoked, other] = [await generateIdentity(), await generateIdentity()];
    const server = await startTestLinkServer(cleanup, echoHandlers);
    for (const identity of [revoked, other]) {
      await sendEcho(
        (await connectToLinkServer(cleanup, server, { identity })).connection,
        'hello',
      );
    }

    server.closePeerLinks(revoked.publicKey, new TuckloftError('access_removed'));

    expect(server.listPeerKeys()).toEqual([other.publicKey]);
  });
});
