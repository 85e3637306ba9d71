import { parseInput, TuckloftError } from '@tuckloft/core/contract/errors';
import { hubRoutes, type HubRouteName, type HubRoutes } from '@tuckloft/core/contract/hub-routes';
import { MAX_REQUEST_BYTES } from '@tuckloft/core/rules/limits';
import express, { Router, type Request, type Response } from 'express';
import { authenticateRequest } from '../accounts/access-tokens';
import type { HubContext } from '../hub-context';
import type { ActiveRequests } from './active-requests';
import { getClientAddress } from './client-address';
import { PUBLIC_ROUTE_NAMES, type AnonymousCaller, type RouteHandlers } from './route-handlers';

type RouterMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';
type UntypedHandler = (input: unknown, caller: AnonymousCaller) => Promise<unknown>;

/** Path parameters win over the body or the query, so a field cannot redirect a request. */
function collectFields(request: Request): object {
  const hasBody = request.method !== 'GET' && request.method !== 'DELETE';
  if (hasBody && request.is('json') === false && Number(request.get('content-length')) > 0) {
    throw new TuckloftError('invalid_request', 'Content-Type must be application/json');
  }
  return { ...(hasBody ? (request.body as object | undefined) : request.query), ...request.params };
}

/** Registers every route of the contract. A route needs a token unless it is listed as public. */
export function createApiRouter(
  context: HubContext,
  handlers: RouteHandlers<HubRoutes>,
  activeRequests: ActiveRequests,
): Router {
  const { rateLimiter, settings } = context;
  const router = Router();
  const parseJsonBody = express.json({ limit: MAX_REQUEST_BYTES });

  async function identifyCaller(name: HubRouteName, request: Request, response: Response) {
    const caller = {
      address: getClientAddress(request, settings),
      signal: activeRequests.trackRequest(response),
    };
    if (PUBLIC_ROUTE_NAMES.some((publicName) => publicName === name)) {
      if (name !== 'GET /health')
        await rateLimiter.consumePoint('anonymousRequestsPerAddress', caller.address);
      return caller;
    }
    const identity = await authenticateRequest(context, request.headers.authorization);
    await rateLimiter.consumePoint('requestsPerUser', identity.userId);
    return { ...caller, ...identity };
  }

  for (const name of Object.keys(hubRoutes) as HubRouteName[]) {
    const [method = '', path = ''] = name.split(' ');
    const handleRequest = handlers[name] as UntypedHandler;
    router[method.toLowerCase() as RouterMethod](path, parseJsonBody, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      const caller = await identifyCaller(name, request, response);
      const output = await handleRequest(
        parseInput(hubRoutes[name].input, collectFields(request)),
        caller,
      );
      if (output === null) response.status(204).end();
      else response.json(output);
    });
  }
  return router;
}
