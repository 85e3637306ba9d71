// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- other workspaces compile this file
/// <reference path="./stun.d.ts" />
import { createSocket, type RemoteInfo } from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import stun from '@msimerson/stun';
import type { Logger } from '@tuckloft/core/ports/logger';

const IPV4_MAPPED_PREFIX = /^::ffff:/;

export interface StunServer {
  port: number;
  close(): Promise<void>;
}

function createResponse(packet: Buffer, sender: RemoteInfo): Buffer | null {
  const request = stun.decode(packet);
  if (request.type !== stun.constants.STUN_BINDING_REQUEST) return null;
  const response = stun.createMessage(stun.constants.STUN_BINDING_RESPONSE, request.transactionId);
  response.addXorAddress(sender.address.replace(IPV4_MAPPED_PREFIX, ''), sender.port);
  return response.toBuffer();
}

/** Tells each device the public address and port that its NAT gave it. */
export async function startStunServer(options: {
  host: string;
  port: number;
  logger: Logger;
}): Promise<StunServer> {
  const { host, port, logger } = options;
  const socket = createSocket(isIPv6(host) ? 'udp6' : 'udp4');
  const logFailure = (error: unknown) => logger.debug({ err: error }, 'STUN packet dropped');

  socket.on('message', (packet, sender) => {
    try {
      const response = createResponse(packet, sender);
      if (response) socket.send(response, sender.port, sender.address);
    } catch (error) {
      logFailure(error);
    }
  });
  await once(socket.bind(port, host), 'listening');
  socket.on('error', logFailure);
  return {
    port: socket.address().port,
    close: () => new Promise((resolve) => socket.close(resolve)),
  };
}
