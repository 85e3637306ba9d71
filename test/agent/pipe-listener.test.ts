import { resolveBindAddress } from '@tuckloft/agent/network/addresses';
import { createPipeListener } from '@tuckloft/agent/network/pipe-listener';
import { startWebRtcNegotiation } from '@tuckloft/core/link/webrtc-negotiation';
import { systemClock } from '@tuckloft/core/ports/clock';
import { afterEach, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createLoopbackNetwork } from '../support/network/link-pair';

const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

async function startListener(port: number) {
  const listener = await createPipeListener({ hubUrl: 'http://localhost:4000', port })(() => {});
  cleanup.add(() => listener.close());
  return listener;
}

it.each([
  { hubUrl: 'http://127.0.0.1:4000', host: undefined, expected: '127.0.0.1' },
  { hubUrl: 'http://[::1]:4000', host: undefined, expected: '127.0.0.1' },
  { hubUrl: 'https://hub.example.com', host: undefined, expected: undefined },
  { hubUrl: 'https://hub.example.com', host: 'localhost', expected: '127.0.0.1' },
  { hubUrl: 'https://hub.example.com', host: '192.0.2.7', expected: '192.0.2.7' },
  { hubUrl: 'http://localhost:4000', host: '0.0.0.0', expected: undefined },
])(
  'resolves hub $hubUrl and host $host to the bind address $expected',
  ({ expected, ...options }) => {
    expect(resolveBindAddress(options)).toBe(expected);
  },
);

it('refuses a host that is not an IP address', () => {
  expect(() => resolveBindAddress({ hubUrl: 'https://hub.example.com', host: 'attic' })).toThrow(
    'The host must be an IP address, not "attic"',
  );
});

it('advertises only loopback when the hub is on loopback', async () => {
  const listener = await startListener(0);

  expect(listener.listUrls().map((url) => new URL(url).hostname)).toEqual(['127.0.0.1']);
});

it('gathers only loopback candidates when the hub is on loopback', async () => {
  const parts = { network: createLoopbackNetwork(), clock: systemClock };
  const negotiation = startWebRtcNegotiation(parts, null, {
    onOpen() {},
    onMessage() {},
    onClose() {},
  });
  cleanup.add(() => negotiation.pipe.close());

  const candidates = (await negotiation.createOffer()).matchAll(/^a=candidate:(?:\S+ ){4}(\S+)/gm);

  expect([...candidates].map(([, address]) => address)).toEqual(['127.0.0.1']);
});

it('names the port when it is taken', async () => {
  const [url = ''] = (await startListener(0)).listUrls();
  const { port } = new URL(url);

  await expect(startListener(Number(port))).rejects.toThrow(
    `Cannot listen on 127.0.0.1, port ${port}`,
  );
});
