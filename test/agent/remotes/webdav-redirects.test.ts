import { createServer } from 'node:http';
import { serveOnLoopback } from '@tuckloft/dev/server/loopback-server';
import { afterEach, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import {
  createTarget,
  getRemoteFiles,
  loopbackConnector,
} from '../../support/remote-servers/remote-target';
import { startRouterApp } from '../../support/remote-servers/router-app';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

it("connects only to the entry's own port, wherever its server redirects", async () => {
  const otherServer = await startRouterApp(cleanup);
  const location = `http://127.0.0.1:${otherServer.port}/`;
  const server = await serveOnLoopback(
    createServer((_request, response) => response.writeHead(307, { location }).end()),
  );
  cleanup.add(server.close);
  const client = loopbackConnector(createTarget({ type: 'webdav', port: server.port }));
  cleanup.add(client.close);

  await expect(getRemoteFiles(client).listFiles('/')).rejects.toThrow('redirect');

  expect(otherServer.requests).toHaveLength(0);
});
