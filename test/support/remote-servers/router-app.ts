import { createHash, randomUUID } from 'node:crypto';
import { createServer, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { serveOnLoopback } from '@tuckloft/dev/server/loopback-server';
import express from 'express';
import { WebSocketServer } from 'ws';
import type { CleanupStack } from '../cleanup-stack';

export interface RouterAppOptions {
  cookieAttributes?: string;
  /** `username:password`. Every request then needs Basic authentication. */
  basicCredentials?: string;
  /** Served with Range support below `/media`. */
  mediaDirectory?: string;
}

/** A web app with the habits of routers: strict origin checks, absolute URLs and no framing. */
export async function startRouterApp(cleanup: CleanupStack, options: RouterAppOptions = {}) {
  const app = express();
  const httpServer = createServer(app);
  const server = await serveOnLoopback(httpServer);
  cleanup.add(server.close);
  const origin = `http://127.0.0.1:${server.port}`;
  const sessionCookie = `session=${randomUUID()}`;
  const requests: IncomingMessage[] = [];

  function isOwnRequest({ method, headers }: IncomingMessage): boolean {
    const isFromOwnPage = headers.origin === origin && !!headers.referer?.startsWith(`${origin}/`);
    return `http://${headers.host}` === origin && (method !== 'POST' || isFromOwnPage);
  }

  app.use((request, response, next) => {
    requests.push(request);
    response.set({
      'x-frame-options': 'DENY',
      'content-security-policy': "frame-ancestors 'none'",
    });
    const { basicCredentials } = options;
    if (basicCredentials && request.headers.authorization !== `Basic ${btoa(basicCredentials)}`) {
      return response.set('www-authenticate', 'Basic realm="router"').sendStatus(401);
    }
    return isOwnRequest(request) ? next() : response.sendStatus(403);
  });
  app.get('/', (_request, response) => {
    response.send(
      '<!doctype html><h1>Router</h1><form method="post" action="/login"><button>Log in</button></form>',
    );
  });
  app.post('/login', (_request, response) => {
    response.set('set-cookie', [
      `${sessionCookie}; HttpOnly; ${options.cookieAttributes ?? ''}`,
      'csrf=token',
    ]);
    response.redirect(303, `${origin}/status`);
  });
  app.get('/status', (request, response) => {
    if (!request.headers.cookie?.includes(sessionCookie)) return response.redirect('/');
    response.send(`<!doctype html><h1>Signed in</h1><a href="${origin}/about">About</a>`);
  });
  app.get('/about', (_request, response) => {
    response
      .type('html')
      .set('content-encoding', 'gzip')
      .send(gzipSync('<!doctype html><h1>Firmware</h1>'));
  });
  app.post('/upload', async (request, response) => {
    response.type('text').send(
      createHash('sha256')
        .update(await buffer(request))
        .digest('hex'),
    );
  });
  app.get('/interrupted', (_request, response) => {
    response.type('text').write('first half', () => response.destroy());
  });
  if (options.mediaDirectory) app.use('/media', express.static(options.mediaDirectory));

  new WebSocketServer({ server: httpServer }).on('connection', (socket, request) => {
    if (request.headers.origin !== origin) return socket.terminate();
    socket.on('message', (data, isBinary) => socket.send(data, { binary: isBinary }));
  });
  return { ...server, sessionCookie, requests };
}
