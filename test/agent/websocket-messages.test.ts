import { hash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createPipeListener } from '@tuckloft/agent/network/pipe-listener';
import { afterEach, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { createCleanupStack } from '../support/cleanup-stack';

const MESSAGE_SIZES = [
  1, 500_000, 20_000, 65_536, 65_526, 3, 131_072, 16_384, 1_000_000, 0, 70_000,
];

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

/** Returns a socket to a listener that keeps every message. */
async function connectToListener() {
  const receivedMessages: Uint8Array[] = [];
  const listener = await createPipeListener({ hubUrl: 'http://localhost', port: 0 })((openPipe) =>
    openPipe({ onOpen() {}, onClose() {}, onMessage: (bytes) => receivedMessages.push(bytes) }),
  );
  cleanup.add(listener.close);
  const socket = new WebSocket(listener.listUrls()[0] ?? '');
  await once(socket, 'open');
  return { socket, receivedMessages };
}

const hashMessage = (message: Uint8Array) => hash('sha256', message);

it.each([
  { framing: 'one frame each', frameBytes: Infinity },
  { framing: "a browser's frames", frameBytes: 131_000 },
  { framing: 'frames smaller than a read', frameBytes: 17_000 },
])('keeps earlier messages intact while later ones arrive in $framing', async ({ frameBytes }) => {
  const { socket, receivedMessages } = await connectToListener();
  const messages = [...MESSAGE_SIZES, ...MESSAGE_SIZES].map((sizeBytes) => randomBytes(sizeBytes));

  for (const message of messages) {
    for (let offset = 0; offset <= message.byteLength; offset += frameBytes) {
      const endOffset = offset + frameBytes;
      socket.send(message.subarray(offset, endOffset), { fin: endOffset > message.byteLength });
    }
  }

  await expect.poll(() => receivedMessages.length).toBe(messages.length);
  expect(receivedMessages.map(hashMessage)).toEqual(messages.map(hashMessage));
});
