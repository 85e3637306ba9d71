import * as z from 'zod';
import { parseInput, TuckloftError } from '../contract/errors';
import { nodeRoutes, type NodeRouteName } from '../contract/node-routes';
import type { Logger } from '../ports/logger';
import type { NodeHandlers, NodeRequest, NodeResponse } from './node-connection';
import type { RequestStream } from './request-stream';

const requestHeadSchema = z.object({ route: z.string().max(200), input: z.unknown() });
const OUTDATED_NODE_MESSAGE = 'Update Tuckloft on the storage device to do that';

interface ServeContext {
  handlers: NodeHandlers;
  peerPublicKey: string;
  logger: Logger;
}

function isRouteName(route: string): route is NodeRouteName {
  return Object.hasOwn(nodeRoutes, route);
}

function callHandler<Name extends NodeRouteName>(
  handlers: NodeHandlers,
  name: Name,
  request: Omit<NodeRequest<Name>, 'input'> & { input: unknown },
): Promise<NodeResponse<Name>> {
  const inputSchema: z.ZodType = nodeRoutes[name].input;
  const input = parseInput(inputSchema, request.input) as NodeRequest<Name>['input'];
  return handlers[name]({ ...request, input });
}

/** Validates one request, runs its handler and writes the response or the error. Never rejects. */
export async function serveRequest(
  request: RequestStream,
  { handlers, peerPublicKey, logger }: ServeContext,
): Promise<void> {
  const controller = new AbortController();
  let isComplete = false;
  void request.closed.then(() => {
    if (!isComplete) controller.abort();
  });
  try {
    const { route, input } = parseInput(requestHeadSchema, await request.readHead());
    if (!isRouteName(route)) throw new TuckloftError('unsupported', OUTDATED_NODE_MESSAGE);
    const { output, body } = await callHandler(handlers, route, {
      input,
      body: request.body,
      peerPublicKey,
      signal: controller.signal,
    });
    await request.writeMessage(output, body);
    isComplete = true;
  } catch (error) {
    const isExpected = error instanceof TuckloftError || controller.signal.aborted;
    if (!isExpected) logger.error({ err: error }, 'request handler failed');
    request.writeError(error);
    controller.abort();
  }
}
