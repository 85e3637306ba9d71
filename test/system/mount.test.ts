import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as startRequest } from 'node:http';
import { join } from 'node:path';
import { startMountServer } from '@tuckloft/agent/mount/mount-server';
import { expect, it } from 'vitest';
import { listPaths, uploadText } from '../support/system/device-actions';
import { startTestSystem } from '../support/system/system-fixture';
import { setUpSystemSuite } from '../support/system/system-suite';

const QUOTA_BYTES = 100_000;

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();
const {
  device,
  node,
  sharedSpaceId: spaceId,
  sharedDirectory,
  addMember,
} = await startTestSystem(fileCleanup, hub);
const { account } = device;
await account.hub.call('PATCH /nodes/:id', { id: node.id, quotaBytes: QUOTA_BYTES });
await uploadText(device, spaceId, '/outside.txt');
await uploadText(device, spaceId, '/Drive/digits.txt', '0123456789');
const mount = await startMountServer({ account, spaceId, rootPath: '/Drive', port: 0 });
fileCleanup.add(mount.close);
const connection = account.getSpaceConnection(spaceId);

const getAuthorization = ({ username, password } = mount) =>
  `Basic ${btoa(`${username}:${password}`)}`;

async function sendRequest(
  method: string,
  path: string,
  body?: string,
  headers: Record<string, string> = {},
) {
  const response = await fetch(mount.url + path, {
    method,
    body,
    headers: { authorization: getAuthorization(), ...headers },
  });
  return { status: response.status, text: await response.text() };
}

async function findFileId(path: string): Promise<string> {
  return (await connection.call('GET /spaces/:id/entry', { id: spaceId, path })).file?.id ?? '';
}

it('refuses a wrong password', async () => {
  const authorization = getAuthorization({ ...mount, password: 'wrong' });

  expect(await sendRequest('GET', 'digits.txt', undefined, { authorization })).toMatchObject({
    status: 401,
  });
});

it('serves a range', async () => {
  expect(await sendRequest('GET', 'digits.txt', undefined, { range: 'bytes=2-4' })).toEqual({
    status: 206,
    text: '234',
  });
});

it('stores awkward names unchanged, and other devices see them', async () => {
  await sendRequest('PUT', encodeURIComponent('a #1? x%20y.txt'), 'text');

  await expect.poll(() => listPaths(device, spaceId)).toContain('/Drive/a #1? x%20y.txt');
});

it('keeps replaced content as a version', async () => {
  await sendRequest('PUT', 'notes.txt', 'first');
  await sendRequest('PUT', 'notes.txt', 'second');

  const { versions } = await connection.call('GET /files/:id/versions', {
    id: await findFileId('/Drive/notes.txt'),
  });
  expect(versions).toMatchObject([{ sizeBytes: 'first'.length }]);
  expect((await sendRequest('GET', 'notes.txt')).text).toBe('second');
});

it('puts a deleted folder in the trash as one item', async () => {
  await uploadText(device, spaceId, '/Drive/Junk/a.txt');

  await sendRequest('DELETE', 'Junk');

  const { items } = await connection.call('GET /spaces/:id/trash', { id: spaceId });
  expect(items.map(({ file }) => file.path).filter((path) => path.includes('Junk'))).toEqual([
    '/Drive/Junk',
  ]);
});

it('renames a folder by letter case, and its files keep their ids', async () => {
  const file = await uploadText(device, spaceId, '/Drive/trips/plan.txt');

  await sendRequest('MOVE', 'trips', undefined, { destination: `${mount.url}Trips` });

  expect(await readdir(join(sharedDirectory, 'Drive'))).toContain('Trips');
  expect(await findFileId('/Drive/Trips/plan.txt')).toBe(file.id);
});

it('answers 507 when the quota is reached', async () => {
  expect(await sendRequest('PUT', 'large.txt', 'x'.repeat(QUOTA_BYTES))).toEqual({
    status: 507,
    text: 'Quota reached',
  });
});

it('keeps the destination when a copy over it fails', async () => {
  await sendRequest('PUT', 'most.txt', 'x'.repeat(QUOTA_BYTES * 0.6));

  const { status } = await sendRequest('COPY', 'most.txt', undefined, {
    destination: `${mount.url}digits.txt`,
  });

  expect(status).toBe(507);
  expect((await sendRequest('GET', 'digits.txt')).text).toBe('0123456789');
});

it('keeps the old content when an upload is cut short', async () => {
  const headers = {
    authorization: getAuthorization(),
    'content-length': 1000,
    expect: '100-continue',
  };
  const request = startRequest(`${mount.url}digits.txt`, { method: 'PUT', headers });
  await once(request, 'continue');

  request.write('partial', () => request.destroy());
  await once(request, 'error');
  await sendRequest('PUT', 'later.txt', 'stored after the cut');

  expect((await sendRequest('GET', 'digits.txt')).text).toBe('0123456789');
});

it.each([
  ['content-range', 'bytes 0-1/10', 400],
  ['content-encoding', 'gzip', 415],
])('refuses an upload with %s', async (name, value, status) => {
  expect(await sendRequest('PUT', 'digits.txt', 'xx', { [name]: value })).toMatchObject({ status });
});

it.each(['..%2Foutside.txt', '%ff.txt'])('refuses the path %s', async (path) => {
  expect(await sendRequest('GET', path)).toMatchObject({ status: 400 });
});

it("refuses a read-only member's write", async () => {
  const member = await addMember('read');
  const memberMount = await startMountServer({
    account: member.account,
    spaceId,
    rootPath: '/',
    port: 0,
  });
  cleanup.add(memberMount.close);
  const headers = { authorization: getAuthorization(memberMount) };

  const response = await fetch(`${memberMount.url}outside.txt`, { method: 'DELETE', headers });

  expect([response.status, await response.text()]).toEqual([403, 'You can only view these files']);
});
