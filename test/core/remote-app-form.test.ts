import { parsePastedAddress } from '@tuckloft/core/remote-apps/pasted-address';
import {
  createRemoteAppFormSchema,
  getInitialFormValues,
  type RemoteAppFormValues,
} from '@tuckloft/core/remote-apps/remote-app-form';
import { getStartPath, replaceRemoteOrigin } from '@tuckloft/core/remote-apps/remote-origin';
import { describe, expect, it } from 'vitest';

function submitForm(values: Partial<RemoteAppFormValues>) {
  return createRemoteAppFormSchema().safeParse({
    ...getInitialFormValues('web'),
    name: 'NAS',
    host: 'nas',
    ...values,
  });
}

function listInvalidFields(values: Partial<RemoteAppFormValues>) {
  return submitForm(values).error?.issues.map(({ path }) => path.join('.'));
}

describe('an address pasted into Host', () => {
  it.each([
    [
      'web',
      'https://nas.local:5001/photos?view=all#top',
      { type: 'web', isHttps: true, host: 'nas.local', port: '5001', path: '/photos?view=all#top' },
    ],
    [
      'downloader',
      ' http://nas/ ',
      { type: 'downloader', isHttps: false, host: 'nas', port: '80', path: '/' },
    ],
    ['router', 'http://[::1]:8080', { type: 'router', isHttps: false, host: '::1', port: '8080' }],
    [
      'webdav',
      'https://nas/dav/My%20Files',
      { type: 'webdav', isHttps: true, host: 'nas', port: '', path: '/dav/My Files' },
    ],
    [
      's3',
      'http://nas:9000/photos/2026',
      { type: 's3', isHttps: false, host: 'nas', port: '9000', bucket: 'photos', path: '/2026' },
    ],
    [
      'web',
      '\\\\nas\\media\\films',
      { type: 'samba', isHttps: false, host: 'nas', port: '', share: 'media', path: '/films' },
    ],
    ['ssh', 'admin@nas:2222', { host: 'nas', port: '2222', username: 'admin' }],
  ] as const)('fills the %s form from %s', (type, text, expected) => {
    expect(parsePastedAddress(text, type)).toEqual(expected);
  });

  it('moves a password into the secret field', () => {
    expect(parsePastedAddress('sftp://admin:p%40ss@nas/srv', 'web')).toMatchObject({
      type: 'sftp',
      host: 'nas',
      username: 'admin',
      secret: 'p@ss',
    });
  });

  it.each(['nas.local', '::1', '', 'two words', 'https://'])('leaves "%s" as typed', (text) => {
    expect(parsePastedAddress(text, 'web')).toBeNull();
  });
});

describe('the remote-app form', () => {
  it.each([
    ['web', false, 80],
    ['webdav', true, 443],
    ['sftp', true, 22],
    ['samba', false, 445],
  ] as const)('gives %s (HTTPS: %s) the default port %i', (type, isHttps, expectedPort) => {
    expect(
      submitForm({ type, isHttps, username: 'admin', share: 'media' }).data?.settings.port,
    ).toBe(expectedPort);
  });

  it('separates the secret from the settings, and keeps its spaces', () => {
    const { data } = submitForm({ username: 'admin', secret: ' pass phrase ' });

    expect(data?.secret).toEqual({ secret: ' pass phrase ' });
    expect(JSON.stringify(data?.settings)).not.toContain('pass phrase');
  });

  it('drops the fields of other types', () => {
    expect(
      submitForm({ bucket: 'a/b', share: 'media', usesPrivateKey: true }).data?.settings,
    ).toMatchObject({ bucket: null, share: null, authMethod: 'none' });
  });

  it('reports every invalid field at once', () => {
    expect(listInvalidFields({ type: 's3', name: ' ', host: '', port: 'abc' })).toEqual([
      'host',
      'port',
      'name',
      'bucket',
      'username',
    ]);
  });

  it.each(['-oProxyCommand', 'nas\r\nx: y', 'a b', '127.0.0.256', '127.1', 'nas/path'])(
    'refuses the host %j',
    (host) => {
      expect(listInvalidFields({ host })).toEqual(['host']);
    },
  );

  it.each(['0', '65536', '1e3', '-1', '80.5'])('refuses the port %s', (port) => {
    expect(listInvalidFields({ port })).toEqual(['port']);
  });

  it('refuses a public key in place of a private one', () => {
    expect(
      listInvalidFields({
        type: 'ssh',
        username: 'admin',
        usesPrivateKey: true,
        secret: 'ssh-ed25519 AAAA',
      }),
    ).toEqual(['secret']);
  });
});

describe("a web app's URLs", () => {
  it.each([
    ['http://nas/a', 'http://gateway/a'],
    ['HTTP://NAS:80/a', 'http://gateway/a'],
    ['http://nas:8080/a', 'http://nas:8080/a'],
    ['http://nas.example/a', 'http://nas.example/a'],
  ])('rewrites %s as %s', (url, expected) => {
    expect(
      replaceRemoteOrigin(url, { host: 'nas', port: 80, isHttps: false }, 'http://gateway'),
    ).toBe(expected);
  });

  it.each([
    ['', '/'],
    ['web ui/ä?q=a%20b', '/web%20ui/%C3%A4?q=a%20b'],
    ['//other/path', '/other/path'],
  ])('starts the path "%s" at %s', (path, expected) => {
    expect(getStartPath({ path })).toBe(expected);
  });
});
