import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { HubRoutes } from '@tuckloft/core/contract/hub-routes';
import cors from 'cors';
import express, { type Express } from 'express';
import type { HubContext } from '../hub-context';
import { createAppOriginMiddleware } from '../remote-apps/app-origin-middleware';
import { createActiveRequests, type ActiveRequests } from './active-requests';
import { createApiRouter } from './api-router';
import { createBrowserBuildRouter } from './browser-build';
import { createErrorHandler } from './error-handler';
import { createMetricsEndpoint } from './metrics-endpoint';
import { createRequestTelemetry } from './request-telemetry';
import type { RouteHandlers } from './route-handlers';
import { createSecurityHeaders } from './security-headers';
import { routeUpgrades, type UpgradeHandler } from './socket-upgrades';

/** Time for receiving a request. It does not limit how long a response is held. */
const REQUEST_TIMEOUT_MS = 30_000;
/** Longer than the usual idle timeout of a proxy, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_GRACE_MS = 5_000;
const LISTEN_BACKLOG = 4096;
const PREFLIGHT_CACHE_SECONDS = 7200;

interface HttpServerParts {
  handlers: RouteHandlers<HubRoutes>;
  upgrades: Record<string, UpgradeHandler>;
  publicDirectory?: string;
}

export interface HttpServer {
  port: number;
  /** Stops listening, ends long polls, and gives other requests a grace period. WebSockets stay open. */
  drainRequests(): Promise<void>;
}

function createApp(
  context: HubContext,
  parts: HttpServerParts,
  activeRequests: ActiveRequests,
): Express {
  const { settings, metrics, logger } = context;
  const app = express().set('etag', false);
  app.use(createRequestTelemetry(context));
  app.use(createAppOriginMiddleware(settings));
  app.use(createSecurityHeaders(settings));
  app.use(cors({ origin: settings.corsOrigins, maxAge: PREFLIGHT_CACHE_SECONDS }));
  if (settings.metricsToken)
    app.get('/metrics', createMetricsEndpoint(metrics, settings.metricsToken));
  app.use(createApiRouter(context, parts.handlers, activeRequests));
  if (parts.publicDirectory) app.use(createBrowserBuildRouter(parts.publicDirectory));
  app.use((_request, _response, next) => next(new TuckloftError('not_found')));
  app.use(createErrorHandler(logger));
  return app;
}

export async function startHttpServer(
  context: HubContext,
  parts: HttpServerParts,
): Promise<HttpServer> {
  const { host, port } = context.settings;
  const activeRequests = createActiveRequests();
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context, parts, activeRequests),
  );
  routeUpgrades(server, parts.upgrades);
  await once(server.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async drainRequests() {
      server.close();
      const graceTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await activeRequests.abortAll();
      clearTimeout(graceTimer);
      server.closeAllConnections();
    },
  };
}
