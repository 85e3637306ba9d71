import { parseInput } from '@tuckloft/core/contract/errors';
import { nodeRoutes, type NodeRouteName } from '@tuckloft/core/contract/node-routes';
import type {
  NodeCallOptions,
  NodeConnection,
  NodeHandlers,
  NodeRequest,
  NodeStream,
} from '@tuckloft/core/link/node-connection';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import type * as z from 'zod';

/** Calls a node's handlers as the peer with `peerPublicKey`, with validated input but without a link. */
export function connectToHandlers(
  getHandlers: () => Partial<NodeHandlers>,
  peerPublicKey: string,
): NodeConnection {
  async function openStream<Name extends NodeRouteName>(
    name: Name,
    rawInput: unknown,
    {
      body = streamBytes(new Uint8Array()),
      signal = new AbortController().signal,
    }: NodeCallOptions = {},
  ): Promise<NodeStream<Name>> {
    const handleRequest: NodeHandlers[Name] | undefined = getHandlers()[name];
    if (!handleRequest) throw new Error(`no handler for ${name}`);
    const inputSchema: z.ZodType = nodeRoutes[name].input;
    const input = parseInput(inputSchema, rawInput) as NodeRequest<Name>['input'];
    const response = await handleRequest({ input, body, peerPublicKey, signal });
    return {
      body: streamBytes(new Uint8Array()),
      ...response,
      mode: 'direct',
      hasBetterRoute: () => false,
    };
  }

  return {
    openStream,
    call: async (name, input, options) => (await openStream(name, input, options)).output,
  };
}
