import { randomUUID } from 'node:crypto';
import type { NodeMethods } from '@tuckloft/core/contract/control/node-methods';
import type { EndpointInput, EndpointOutput } from '@tuckloft/core/contract/endpoint';
import {
  fromErrorBody,
  hasErrorCode,
  toErrorBody,
  TuckloftError,
  type ErrorBody,
} from '@tuckloft/core/contract/errors';
import {
  DEFAULT_CALL_TIMEOUT_MS,
  type ControlCallOptions,
  type ControlChannel,
} from '@tuckloft/core/control-channel/control-channel';
import type { Clock } from '@tuckloft/core/ports/clock';
import { openMessageQueue } from '../bus/message-queue';
import type { MessageBus, Unsubscribe } from '../bus/message-bus';
import type { BackgroundTasks } from '../maintenance/background-tasks';

/** How often a forwarded call checks that some instance still holds the node's socket. */
const PRESENCE_CHECK_INTERVAL_MS = 2_000;

export interface NodeSocket {
  channel: ControlChannel<NodeMethods>;
  terminate(): void;
}

/** Reaches a node's control socket on whichever instance holds it. */
export interface NodeGateway {
  /** Rejects with the node's error, with `node_offline`, or with `timeout`. */
  callNode<Name extends keyof NodeMethods>(
    nodeId: string,
    name: Name,
    input: EndpointInput<NodeMethods[Name]>,
    options?: ControlCallOptions,
  ): Promise<EndpointOutput<NodeMethods[Name]>>;
  isOnline(nodeId: string): Promise<boolean>;
  /** Routes the node's calls to `socket`, and terminates any earlier socket of that node. */
  attachSocket(nodeId: string, socket: NodeSocket): Promise<Unsubscribe>;
}

interface NodeCall {
  name: keyof NodeMethods;
  input: EndpointInput<NodeMethods[keyof NodeMethods]>;
  timeoutMs: number;
}
type NodeMessage =
  { type: 'call'; call: NodeCall; replyChannel: string } | { type: 'attached'; socketId: string };
type CallReply = { output: unknown } | { error: ErrorBody };

interface NodeGatewayParts {
  bus: MessageBus;
  clock: Clock;
  backgroundTasks: BackgroundTasks;
}

/** A node is online while its channel has a subscriber, so presence ends with a crashed instance. */
function getNodeChannel(nodeId: string): string {
  return `node:${nodeId}`;
}

async function callSocket(
  { channel }: NodeSocket,
  { name, input, timeoutMs }: NodeCall,
): Promise<unknown> {
  try {
    return await channel.call(name, input, { timeoutMs });
  } catch (cause) {
    if (hasErrorCode(cause, 'connection_lost'))
      throw new TuckloftError('node_offline', undefined, { cause });
    // Passed on as it is, this answer would let a node sign its members out.
    if (hasErrorCode(cause, 'unauthorized'))
      throw new TuckloftError('forbidden', undefined, { cause });
    throw cause;
  }
}

async function forwardCall(
  { bus, clock }: NodeGatewayParts,
  nodeId: string,
  call: NodeCall,
): Promise<unknown> {
  const nodeChannel = getNodeChannel(nodeId);
  const replyChannel = `reply:${randomUUID()}`;
  const deadline = clock.now() + call.timeoutMs;
  const replies = await openMessageQueue(bus, replyChannel, clock);
  try {
    let isOnline = await bus.publish(nodeChannel, {
      type: 'call',
      call,
      replyChannel,
    } satisfies NodeMessage);
    while (isOnline) {
      const remainingMs = deadline - clock.now();
      if (remainingMs <= 0) throw new TuckloftError('timeout');
      const [reply] = (await replies.takeMessages(
        Math.min(remainingMs, PRESENCE_CHECK_INTERVAL_MS),
      )) as CallReply[];
      if (reply && 'error' in reply) throw fromErrorBody(reply.error);
      if (reply) return reply.output;
      isOnline = await bus.hasSubscriber(nodeChannel);
    }
    throw new TuckloftError('node_offline');
  } finally {
    replies.close();
  }
}

export function createNodeGateway(parts: NodeGatewayParts): NodeGateway {
  const { bus, backgroundTasks } = parts;
  const localSockets = new Map<string, NodeSocket>();

  async function handleForwardedCall(socket: NodeSocket, call: NodeCall, replyChannel: string) {
    const reply: CallReply = await callSocket(socket, call).then(
      (output) => ({ output }),
      (error) => ({ error: toErrorBody(error) }),
    );
    await bus.publish(replyChannel, reply);
  }

  return {
    async callNode(nodeId, name, input, { timeoutMs = DEFAULT_CALL_TIMEOUT_MS } = {}) {
      const call = { name, input, timeoutMs };
      const socket = localSockets.get(nodeId);
      const output = await (socket ? callSocket(socket, call) : forwardCall(parts, nodeId, call));
      return output as EndpointOutput<NodeMethods[typeof name]>;
    },
    isOnline: async (nodeId) =>
      localSockets.has(nodeId) || bus.hasSubscriber(getNodeChannel(nodeId)),
    async attachSocket(nodeId, socket) {
      const nodeChannel = getNodeChannel(nodeId);
      const socketId = randomUUID();
      await bus.publish(nodeChannel, { type: 'attached', socketId } satisfies NodeMessage);
      const unsubscribe = await bus.subscribe(nodeChannel, (payload) => {
        const message = payload as NodeMessage;
        if (message.type === 'call') {
          backgroundTasks.startTask('answering a forwarded call', () =>
            handleForwardedCall(socket, message.call, message.replyChannel),
          );
        } else if (message.socketId !== socketId) {
          socket.terminate();
        }
      });
      localSockets.set(nodeId, socket);
      return () => {
        unsubscribe();
        if (localSockets.get(nodeId) === socket) localSockets.delete(nodeId);
      };
    },
  };
}
