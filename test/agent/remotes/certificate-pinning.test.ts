import { KeyObject, X509Certificate } from 'node:crypto';
import { createServer } from 'node:https';
import { serveOnLoopback } from '@tuckloft/dev/server/loopback-server';
import { issueCertificate } from '@tuckloft/dev/stand-ins/test-store-certificates';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import {
  createTarget,
  getRemoteFiles,
  loopbackConnector,
  pinTarget,
  verifyTarget,
} from '../../support/remote-servers/remote-target';
import { startRouterApp } from '../../support/remote-servers/router-app';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

async function generateSelfSignedCertificate() {
  const { privateKey, certificate } = await issueCertificate('router', {});
  return {
    key: KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }),
    cert: new X509Certificate(Buffer.from(certificate, 'base64')).toString(),
  };
}

async function startHttpsServer(type: 'web' | 'webdav' | 's3') {
  const identity = await generateSelfSignedCertificate();
  let requestCount = 0;
  const server = createServer(identity, (_request, response) => {
    requestCount += 1;
    response.end();
  });
  const { port, close } = await serveOnLoopback(server);
  cleanup.add(close);
  return {
    target: createTarget({ type, port, isHttps: true, bucket: 'files' }),
    fingerprint: new X509Certificate(identity.cert).fingerprint256,
    getRequestCount: () => requestCount,
    replaceCertificate: async () => server.setSecureContext(await generateSelfSignedCertificate()),
  };
}

describe.each(['web', 'webdav', 's3'] as const)(
  'the self-signed certificate of a %s entry',
  (type) => {
    it('is reported with its fingerprint before any request is sent', async () => {
      const { target, fingerprint, getRequestCount } = await startHttpsServer(type);

      await expect(verifyTarget(target)).rejects.toMatchObject({
        code: 'remote_untrusted',
        details: { fingerprint },
      });
      expect(getRequestCount()).toBe(0);
    });

    it('stops every request once it has changed', async () => {
      const { target, replaceCertificate, getRequestCount } = await startHttpsServer(type);
      const pinnedTarget = await pinTarget(target);

      await replaceCertificate();

      await expect(verifyTarget(pinnedTarget)).rejects.toMatchObject({
        code: 'remote_identity_changed',
      });
      expect(getRequestCount()).toBe(0);
    });
  },
);

it('reports the new fingerprint when a WebDAV listing meets a changed certificate', async () => {
  const { target, fingerprint } = await startHttpsServer('webdav');
  const client = loopbackConnector({ ...target, fingerprint: 'earlier' });
  cleanup.add(client.close);

  await expect(getRemoteFiles(client).listFiles('/')).rejects.toMatchObject({
    code: 'remote_identity_changed',
    details: { fingerprint },
  });
});

it('accepts a pinned certificate', async () => {
  const { target, fingerprint, getRequestCount } = await startHttpsServer('web');

  await verifyTarget({ ...target, fingerprint });

  expect(getRequestCount()).toBe(1);
});

it('reports HTTPS on a port that serves plain HTTP', async () => {
  const { port } = await startRouterApp(cleanup);

  await expect(verifyTarget(createTarget({ type: 'web', port, isHttps: true }))).rejects.toThrow(
    'whether the app uses HTTPS',
  );
});
