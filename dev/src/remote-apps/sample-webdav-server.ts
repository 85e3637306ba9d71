import { createServer, type RequestListener } from 'node:http';
import webdav from 'webdav-server';
import { serveOnLoopback, type LoopbackServer } from '../server/loopback-server';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from './sample-credentials';

const { HTTPDigestAuthentication, PhysicalFileSystem, SimpleUserManager, WebDAVServer } = webdav.v2;

/** Serves `rootDirectory` with Digest authentication only. */
export function startSampleWebdavServer(rootDirectory: string): Promise<LoopbackServer> {
  const users = new SimpleUserManager();
  users.addUser(SAMPLE_USERNAME, SAMPLE_PASSWORD, true);
  const server = new WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new HTTPDigestAuthentication(users, 'sample'),
    rootFileSystem: new PhysicalFileSystem(rootDirectory),
  });
  const executeRequest = server.executeRequest as RequestListener;
  return serveOnLoopback(createServer(executeRequest.bind(server)));
}
