import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_REQUEST_BYTES } from '@tuckloft/core/rules/limits';
import { RATE_LIMITS } from '@tuckloft/hub/rate-limits/rate-limiter';
import { afterAll, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { publishFiles, setUpHubSuite } from './hub-suite';

const METRICS_TOKEN = 'metrics-token-for-tests';
const PAGE = '<!doctype html><title>Tuckloft</title>';

const directoryCleanup = createCleanupStack();
afterAll(directoryCleanup.runAll);
const publicDirectory = await createTemporaryDirectory(directoryCleanup);
await mkdir(join(publicDirectory, '_expo/static'), { recursive: true });
await writeFile(join(publicDirectory, 'index.html'), PAGE);
await writeFile(join(publicDirectory, '_expo/static/index-1a2b.js'), '');

const { hub, createHousehold, connectToDatabase } = await setUpHubSuite({
  publicDirectory,
  environment: { METRICS_TOKEN, TRUSTED_PROXY_COUNT: '1', CORS_ORIGINS: 'https://app.example.com' },
});

function requestCode(body: string, headers: Record<string, string> = {}): Promise<Response> {
  return fetch(`${hub.url}/auth/code`, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
}

describe('malformed requests', () => {
  it.each([
    ['broken JSON', () => requestCode('{'), 400, 'The request body is not a JSON object'],
    [
      'an invalid field',
      () => requestCode('{"email":"nobody"}'),
      400,
      'email: Enter a valid email address',
    ],
    [
      'another content type',
      () => requestCode('{}', { 'content-type': 'text/plain' }),
      400,
      'Content-Type must be application/json',
    ],
    [
      'an oversized body',
      () => requestCode(' '.repeat(MAX_REQUEST_BYTES + 1)),
      413,
      'The request is too large',
    ],
    [
      'a broken escape in the path',
      () => fetch(`${hub.url}/files/%E0%A4`),
      400,
      'The request is not valid',
    ],
    ['an unknown path', () => fetch(`${hub.url}/nodes/a/b/c`), 404, 'Not found'],
  ])('answers %s with a JSON error', async (_description, sendRequest, status, message) => {
    const response = await sendRequest();
    expect([response.status, await response.json()]).toMatchObject([
      status,
      { error: { message } },
    ]);
  });
});

describe('the browser build', () => {
  it.each(['/', '/app', '/app/files?path=/a.txt'])('is served at %s', async (path) => {
    expect(await (await fetch(hub.url + path)).text()).toBe(PAGE);
  });

  it('does not hide an API route from a browser', async () => {
    expect((await fetch(`${hub.url}/nodes`, { headers: { accept: 'text/html' } })).status).toBe(
      401,
    );
  });

  it('may run only its own scripts', async () => {
    expect((await fetch(hub.url)).headers.get('content-security-policy')).toContain(
      "script-src 'self' 'wasm-unsafe-eval';",
    );
  });

  it.each([
    ['/', 'no-cache'],
    ['/_expo/static/index-1a2b.js', 'public, max-age=31536000, immutable'],
    ['/health', 'no-store'],
  ])('lets %s be cached with %s', async (path, cacheControl) => {
    expect((await fetch(hub.url + path)).headers.get('cache-control')).toBe(cacheControl);
  });
});

it.each([
  ['https://app.example.com', 'https://app.example.com'],
  ['https://other.example.com', null],
])('answers a page of %s with the allowed origin %s', async (origin, allowedOrigin) => {
  const { headers } = await fetch(`${hub.url}/health`, { headers: { origin } });
  expect(headers.get('access-control-allow-origin')).toBe(allowedOrigin);
});

it('limits guesses by the network that the proxy saw, not by one that the client claims', async () => {
  const guessInvite = (forwardedFor: string) =>
    requestCode('{"email":"a@example.com","inviteCode":"AAAAAAAA"}', {
      'x-forwarded-for': forwardedFor,
    });
  for (let index = 0; index < RATE_LIMITS.failedCodesPerAddress.points; index++) {
    await guessInvite(`192.0.2.${index}, 2a00:0:0:1::${index}`);
  }
  const refusal = await guessInvite('2a00:0:0:1::ffff');
  expect([refusal.status, refusal.headers.has('retry-after')]).toEqual([429, true]);
  expect((await guessInvite('2a00:0:0:2::1')).status).toBe(404);
});

describe('metrics', () => {
  it('need the token', async () => {
    expect((await fetch(`${hub.url}/metrics`)).status).toBe(401);
  });

  it('count requests by route pattern', async () => {
    const { listGrants } = await createHousehold();
    await listGrants();
    const response = await fetch(`${hub.url}/metrics`, {
      headers: { authorization: `Bearer ${METRICS_TOKEN}` },
    });
    expect(await response.text()).toContain(
      '_count{method="GET",route="/nodes/:id/grants",status="200"} 1',
    );
  });
});

describe('the log', () => {
  it('holds no email, token, code or file name', async () => {
    const { owner, node, createInvite } = await createHousehold();
    const { code } = await createInvite('read');
    await owner.client.call('DELETE /invites/:code', { code });
    await publishFiles(node, node.sharedSpaceId, ['/Medical/scan.pdf']);
    await owner.client.call('GET /spaces/:id/files', { id: node.sharedSpaceId, path: '/Medical' });
    await expect.poll(() => hub.logLines.join()).toContain('/spaces/:id/files');
    expect(hub.logLines.join()).not.toMatch(
      new RegExp([owner.email, owner.accessToken, code, 'Medical'].join('|')),
    );
  });

  it('holds no file name after a query has failed', async () => {
    const { node } = await createHousehold();
    const database = await connectToDatabase();
    await database.query(
      `ALTER TABLE file_entries ADD CONSTRAINT test_failure CHECK (name <> 'divorce.pdf')`,
    );
    await expect(publishFiles(node, node.sharedSpaceId, ['/divorce.pdf'])).rejects.toMatchObject({
      code: 'internal',
    });
    expect(hub.logLines.join()).toContain('test_failure');
    expect(hub.logLines.join()).not.toContain('divorce');
  });
});
