import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Duplex } from 'node:stream';
import { hubMethods, MAX_CONTROL_MESSAGE_BYTES } from '@tuckloft/core/contract/control/hub-methods';
import { nodeMethods } from '@tuckloft/core/contract/control/node-methods';
import type { HubSessionMethods } from '@tuckloft/core/contract/control/session-methods';
import { createControlChannel } from '@tuckloft/core/control-channel/control-channel';
import { Gauge } from 'prom-client';
import { WebSocket, WebSocketServer } from 'ws';
import { mapDatabaseError } from '../database/database-errors';
import { getClientAddress } from '../http/client-address';
import { refuseUpgrade, type UpgradeHandler } from '../http/socket-upgrades';
import type { HubContext } from '../hub-context';
import { recordNodeActivity } from '../nodes/node-presence';
import { createNodeSession, type NodeCallHandlers } from './node-session';

const HEARTBEAT_INTERVAL_MS = 25_000;
/** A node that leaves this much unread is not keeping up, and is disconnected. */
const MAX_BUFFERED_BYTES = 2 * MAX_CONTROL_MESSAGE_BYTES;
const MAX_UNCLAIMED_BYTES = 1_000_000;

interface AcceptedSocket {
  socket: WebSocket;
  rawSocket: Duplex;
  clientAddress: string;
}

export interface ControlServer {
  handleUpgrade: UpgradeHandler;
  close(): Promise<void>;
}

/**
 * Terminates a socket that is silent or unauthenticated for a whole interval. This measures the
 * transport, so it uses real time: a jump of the clock says nothing about a socket.
 */
function startHeartbeat(socket: WebSocket, isAuthenticated: () => boolean): void {
  let hasTraffic = true;
  const recordTraffic = () => (hasTraffic = true);
  const timer = setInterval(() => {
    if (!hasTraffic || !isAuthenticated()) return socket.terminate();
    hasTraffic = false;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', recordTraffic).on('message', recordTraffic);
  socket.once('close', () => clearInterval(timer));
}

/** Anybody can generate a key, so only a claimed node may make the hub buffer large messages. */
function limitUnclaimedBytes(rawSocket: Duplex, isClaimed: () => Promise<boolean>): void {
  let receivedBytes = 0;
  rawSocket.on('data', function countBytes(bytes: Buffer) {
    receivedBytes += bytes.length;
    if (receivedBytes <= MAX_UNCLAIMED_BYTES) return;
    rawSocket.off('data', countBytes).pause();
    isClaimed().then(
      (isAllowed) => (isAllowed ? rawSocket.resume() : rawSocket.destroy()),
      () => rawSocket.destroy(),
    );
  });
}

function serveSocket(
  context: HubContext,
  { socket, rawSocket, clientAddress }: AcceptedSocket,
  sessionHandlers: NodeCallHandlers<HubSessionMethods>,
): void {
  const { clock, logger, nodeGateway, rateLimiter, backgroundTasks } = context;
  const socketId = randomUUID();
  const terminate = () => socket.terminate();
  let attachedNodeId: string | null = null;
  const isClaimed = async () =>
    attachedNodeId !== null && (await context.access.listUserIds(attachedNodeId)).length > 0;

  async function attachNode(nodeId: string): Promise<void> {
    const detachSocket = await nodeGateway.attachSocket(nodeId, { channel, terminate });
    if (socket.readyState === WebSocket.CLOSED) return detachSocket();
    attachedNodeId = nodeId;
    logger.info({ nodeId }, 'node connected');
    socket.once('close', () => {
      detachSocket();
      logger.info({ nodeId }, 'node disconnected');
      backgroundTasks.startTask('recording a disconnection', () =>
        recordNodeActivity(context, nodeId),
      );
    });
  }

  const channel = createControlChannel({
    localMethods: hubMethods,
    handlers: createNodeSession(context, { clientAddress, sessionHandlers, attachNode }),
    remoteMethods: nodeMethods,
    sendMessage: (text) =>
      socket.bufferedAmount > MAX_BUFFERED_BYTES ? terminate() : socket.send(text),
    mapError: mapDatabaseError,
    clock,
    logger,
  });
  socket.on('message', (data: Buffer) => {
    rateLimiter.consumePoint('controlMessagesPerSocket', socketId).catch(terminate);
    channel.receiveMessage(data.toString());
  });
  socket.on('error', (error) => logger.debug({ err: error }, 'control socket failed'));
  socket.once('close', () => channel.close());
  startHeartbeat(socket, () => attachedNodeId !== null);
  limitUnclaimedBytes(rawSocket, isClaimed);
}

export function createControlServer(
  context: HubContext,
  sessionHandlers: NodeCallHandlers<HubSessionMethods>,
): ControlServer {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_CONTROL_MESSAGE_BYTES });
  new Gauge({
    name: 'tuckloft_control_sockets',
    help: 'Control sockets that nodes hold open to this instance.',
    registers: [context.metrics],
    collect() {
      this.set(server.clients.size);
    },
  });

  return {
    handleUpgrade(request, rawSocket, head) {
      const clientAddress = getClientAddress(request, context.settings);
      context.rateLimiter.consumePoint('unclaimedSocketsPerAddress', clientAddress).then(
        () =>
          server.handleUpgrade(request, rawSocket, head, (socket) =>
            serveSocket(context, { socket, rawSocket, clientAddress }, sessionHandlers),
          ),
        () => refuseUpgrade(rawSocket, '429 Too Many Requests'),
      );
    },
    async close() {
      const closed = once(server, 'close');
      server.close();
      for (const socket of server.clients) socket.terminate();
      await closed;
    },
  };
}
