import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import stun from '@msimerson/stun';
import { startStunServer } from '@tuckloft/hub/stun/stun-server';
import fc from 'fast-check';
import { afterEach, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import { createTestLogger } from '../../support/test-logger';

const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

async function connectToStunServer() {
  const { logger } = createTestLogger('stun');
  const server = await startStunServer({ host: '127.0.0.1', port: 0, logger });
  cleanup.add(() => server.close());
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  cleanup.add(() => socket.close());
  socket.connect(server.port, '127.0.0.1');
  await once(socket, 'connect');

  async function requestAddress() {
    socket.send(stun.createMessage(stun.constants.STUN_BINDING_REQUEST).toBuffer());
    const [packet] = (await once(socket, 'message')) as [Buffer];
    return stun.decode(packet).getXorAddress();
  }
  return { socket, requestAddress };
}

it('tells a device the address and port that its request came from', async () => {
  const { socket, requestAddress } = await connectToStunServer();

  expect(await requestAddress()).toMatchObject({
    address: '127.0.0.1',
    port: socket.address().port,
  });
});

it('ignores malformed packets', async () => {
  const { socket, requestAddress } = await connectToStunServer();

  for (const packet of fc.sample(fc.uint8Array({ maxLength: 60, size: 'max', min: 2 }), 50)) {
    socket.send(packet);
  }

  expect(await requestAddress()).toMatchObject({ port: socket.address().port });
});
