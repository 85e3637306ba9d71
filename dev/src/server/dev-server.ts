import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { Socket } from 'node:net';
import express, { type Express, type RequestHandler } from 'express';
import { createProxyServer } from 'httpxy';
import { PUBLIC_SCRIPTS_DIRECTORY } from '../../../scripts/repository-paths';
import type { TestStore } from '../stand-ins/test-store';
import { devPurchaseSchema, type DevState } from './dev-api-contract';
import { DEV_HOSTNAMES } from './dev-origins';
import { createGalleryRouter } from './gallery-routes';

export interface DevServerOptions {
  port: number;
  /** The dev app comes from a running Metro or from an export. */
  appSource: { metroUrl: string } | { exportDirectory: string };
  galleryDirectory: string;
  store: TestStore;
  getState(): DevState;
}

/** Serves the dev app and the dev panel's API from one loopback origin. */
export async function startDevServer(
  options: DevServerOptions,
): Promise<{ close(): Promise<void> }> {
  const app = express();
  const server = createServer(app);
  app.use(rejectForeignHost);
  app.get('/dev-api/state', (_request, response) => response.json(options.getState()));
  app.post('/dev-api/purchases', express.json(), async (request, response) => {
    const { userId } = devPurchaseSchema.parse(request.body);
    response.json({ receipt: await options.store.issueReceipt({ store: 'google', userId }) });
  });
  app.use('/dev-api/gallery', createGalleryRouter(options.galleryDirectory));
  app.use(express.static(PUBLIC_SCRIPTS_DIRECTORY));
  if ('metroUrl' in options.appSource) proxyToMetro(app, server, options.appSource.metroUrl);
  else serveExport(app, options.appSource.exportDirectory);

  await once(server.listen(options.port, '127.0.0.1'), 'listening');
  return {
    async close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Keeps a web page that rebinds its name to 127.0.0.1 away from the codes and the gallery. */
const rejectForeignHost: RequestHandler = (request, response, next) => {
  if (DEV_HOSTNAMES.includes(request.hostname)) next();
  else response.sendStatus(403);
};

function proxyToMetro(app: Express, server: Server, metroUrl: string): void {
  const proxy = createProxyServer({ target: metroUrl });
  app.use((request, response) => proxy.web(request, response));
  server.on('upgrade', (request, socket: Socket, head) => {
    proxy.ws(request, socket, {}, head).catch(() => socket.destroy());
  });
}

function serveExport(app: Express, exportDirectory: string): void {
  app.use(express.static(exportDirectory));
  app.get('/app{/*path}', (_request, response) =>
    response.sendFile('index.html', { root: exportDirectory }),
  );
}
