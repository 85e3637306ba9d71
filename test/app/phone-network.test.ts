// The phone's adapters against a real link server. Node's equivalents replace the native modules.
import { createHash, randomBytes } from 'node:crypto';
import { phoneCipher } from '@tuckloft/app/src/phone/network/cipher';
import { createPhoneHasher } from '@tuckloft/app/src/phone/network/hasher';
import { createPhoneNetwork } from '@tuckloft/app/src/phone/network/phone-network';
import { toByteArray } from 'react-native-quick-base64';
import { afterEach, expect, it, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createCleanupStack } from '../support/cleanup-stack';
import { startLinkPair } from '../support/network/link-pair';
import { echoHandlers, MEBIBYTE, sendEcho } from '../support/network/link-traffic';

vi.stubGlobal('WebSocket', WebSocket);
vi.mock('react-native-quick-crypto', async () => ({ ...(await import('node:crypto')), Buffer }));
vi.mock('react-native-quick-base64', async () => {
  const { nodeBase64 } = await import('@tuckloft/agent/network/base64');
  return { fromByteArray: nodeBase64.encodeBase64, toByteArray: vi.fn(nodeBase64.decodeBase64) };
});
vi.mock('react-native-webrtc', async () => {
  const { RTCPeerConnection } = await import('node-datachannel/polyfill');
  const loopbackConfiguration = { iceServers: [], bindAddress: '127.0.0.1' };
  return { RTCPeerConnection: RTCPeerConnection.bind(null, loopbackConfiguration) };
});

const CONTENT = randomBytes(2 * MEBIBYTE);
const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

it.each(['websocket', 'webrtc'] as const)(
  'exchanges base64 text with a computer over %s',
  async (kind) => {
    const decodeBase64 = vi.mocked(toByteArray).mockClear();
    const client = { network: createPhoneNetwork() };
    const { connection } = await startLinkPair(cleanup, echoHandlers, { kind, client });

    expect((await sendEcho(connection, CONTENT)).equals(CONTENT)).toBe(true);
    expect(decodeBase64.mock.calls.join().length).toBeGreaterThan(CONTENT.length);
  },
);

it('serves a computer over a data channel', async () => {
  const server = { network: createPhoneNetwork(), startListener: undefined };
  const { connection } = await startLinkPair(cleanup, echoHandlers, { kind: 'webrtc', server });

  expect((await sendEcho(connection, CONTENT)).equals(CONTENT)).toBe(true);
});

it('refuses to decrypt an altered record', () => {
  const parameters = [new Uint8Array(12), new Uint8Array(), randomBytes(32)] as const;
  const record = phoneCipher.chaCha20Poly1305Encrypt(new Uint8Array(100), ...parameters).subarray();

  record.fill(0, 0, 16);

  expect(() => phoneCipher.chaCha20Poly1305Decrypt(record, ...parameters)).toThrow('authenticate');
});

it('hashes content that arrives in parts', async () => {
  const hasher = await createPhoneHasher();

  await hasher.update(CONTENT.subarray(0, 1000));
  await hasher.update(CONTENT.subarray(1000));

  expect(hasher.digestHex()).toBe(createHash('sha256').update(CONTENT).digest('hex'));
});
