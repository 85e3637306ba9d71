import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { SAMPLE_PASSWORD, SAMPLE_USERNAME } from '@tuckloft/dev/remote-apps/sample-credentials';
import { describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { startPhoneGateway } from '../../support/remote-servers/remote-app-fixture';
import { createTarget } from '../../support/remote-servers/remote-target';
import { startRouterApp, type RouterAppOptions } from '../../support/remote-servers/router-app';
import { startTestSystem } from '../../support/system/system-fixture';
import { setUpSystemSuite } from '../../support/system/system-suite';

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();
const system = await startTestSystem(fileCleanup, hub);

async function openRouter(options: RouterAppOptions = {}, fields: Partial<RemoteTarget> = {}) {
  const router = await startRouterApp(cleanup, options);
  const gateway = await startPhoneGateway(
    cleanup,
    system,
    createTarget({ type: 'router', port: router.port, ...fields }),
  );
  const startResponse = await fetch(gateway.startUrl, { redirect: 'manual' });
  const [cookie = ''] = startResponse.headers.get('set-cookie')?.split(';') ?? [];
  const pageHeaders = {
    cookie,
    origin: gateway.origin,
    referer: `${gateway.origin}/`,
    accept: 'text/html,application/xhtml+xml',
  };

  /** Sends what a page inside the web view would. */
  function fetchPath(path: string, init: Omit<RequestInit, 'headers'> & { headers?: object } = {}) {
    return fetch(gateway.origin + path, { ...init, headers: { ...pageHeaders, ...init.headers } });
  }
  return {
    router,
    gateway,
    pageHeaders,
    fetchPath,
    logIn: () => fetchPath('/login', { method: 'POST' }),
  };
}

describe('the web tunnel', () => {
  it('signs in to an app that checks Host, Origin and Referer', async () => {
    const { logIn } = await openRouter();

    expect(await (await logIn()).text()).toContain('Signed in');
  });

  it("leaves another site's Origin for the app to refuse", async () => {
    const { fetchPath } = await openRouter();

    const response = await fetchPath('/login', {
      method: 'POST',
      headers: { origin: 'http://other.localhost' },
    });

    expect(response.status).toBe(403);
  });

  it("keeps a redirect to the app's own absolute address inside the tunnel", async () => {
    const { gateway, logIn } = await openRouter();

    expect((await logIn()).url).toBe(`${gateway.origin}/status`);
  });

  it('keeps the absolute links of a page inside the tunnel', async () => {
    const { gateway, logIn } = await openRouter();

    expect(await (await logIn()).text()).toContain(`href="${gateway.origin}/about"`);
  });

  it('keeps the cookies of two entries apart, although they share a name and one is Secure', async () => {
    const entries = [
      await openRouter(),
      await openRouter({ cookieAttributes: 'Secure; Domain=127.0.0.1' }),
    ];
    for (const { logIn } of entries) await logIn();

    for (const { router, fetchPath } of entries) {
      expect(await (await fetchPath('/status')).text()).toContain('Signed in');
      expect(router.requests.at(-1)?.headers.cookie).toBe(`${router.sessionCookie}; csrf=token`);
    }
  });

  it('gives the web view only the cookies that scripts may read', async () => {
    const { logIn } = await openRouter();

    expect((await logIn()).headers.getSetCookie()).toEqual(['csrf=token; Path=/']);
  });

  it('decodes a response that was compressed unasked', async () => {
    const { fetchPath } = await openRouter();

    const response = await fetchPath('/about');

    expect(response.headers.has('content-encoding')).toBe(false);
    expect(await response.text()).toContain('Firmware');
  });

  it('streams a large upload', async () => {
    const { fetchPath } = await openRouter();
    const body = randomBytes(5_000_000);

    const response = await fetchPath('/upload', { method: 'POST', body });

    expect(await response.text()).toBe(createHash('sha256').update(body).digest('hex'));
  });

  it('does not pass off an interrupted response as complete', async () => {
    const { gateway, pageHeaders: headers } = await openRouter();

    // Node's fetch accepts a truncated body on a connection that is marked to close.
    const response = await new Promise<IncomingMessage>((resolve) => {
      get(`${gateway.origin}/interrupted`, { headers }, resolve);
    });

    await expect(response.toArray()).rejects.toThrow('aborted');
  });

  it('carries a WebSocket', async () => {
    const { gateway, pageHeaders } = await openRouter();
    const socket = new WebSocket(gateway.origin.replace('http', 'ws'), { headers: pageHeaders });
    cleanup.add(() => socket.terminate());
    await once(socket, 'open');

    socket.send('ping');

    expect(await once(socket, 'message')).toEqual([Buffer.from('ping'), false]);
  });

  it('reports a page that fails to load', async () => {
    const { router, gateway, fetchPath } = await openRouter();
    await router.close();

    expect((await fetchPath('/')).status).toBe(502);
    expect(gateway.pageErrors).toMatchObject([{ code: 'remote_refused' }]);
  });

  it.each(['', 'tuckloft-gateway=guess'])(
    'refuses another program on the phone that sends the cookie "%s"',
    async (cookie) => {
      const { router, fetchPath } = await openRouter();
      const requestCount = router.requests.length;

      expect((await fetchPath('/', { headers: { cookie } })).status).toBe(403);
      expect(router.requests).toHaveLength(requestCount);
    },
  );
});

describe('Basic authentication', () => {
  const options = { basicCredentials: `${SAMPLE_USERNAME}:${SAMPLE_PASSWORD}` };

  it('is answered by the node', async () => {
    const { logIn } = await openRouter(options);

    expect(await (await logIn()).text()).toContain('Signed in');
  });

  it('reports a wrong password', async () => {
    await expect(openRouter(options, { secret: 'wrong' })).rejects.toMatchObject({
      code: 'remote_auth_failed',
    });
  });

  it('reports an entry that has no password', async () => {
    await expect(openRouter(options, { authMethod: 'none' })).rejects.toThrow(
      'asks for a username and password',
    );
  });

  it('is not sent to an app that does not ask for it', async () => {
    const { router, logIn } = await openRouter();

    await logIn();

    expect(router.requests.filter(({ headers }) => headers.authorization)).toHaveLength(0);
  });
});
