import { parseHubSettings, type HubEnvironment } from '@tuckloft/hub/settings/hub-settings';
import { expect, it } from 'vitest';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/tuckloft',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Tuckloft <hub@example.com>',
  PUBLIC_URL: 'https://hub.example.com/',
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(parseHubSettings(REQUIRED)).toMatchObject({
    host: '127.0.0.1',
    stunHost: '127.0.0.1',
    port: 4000,
    trustedProxyCount: 0,
  });
});

it('takes the default port from PUBLIC_URL', () => {
  expect(parseHubSettings({ ...REQUIRED, PUBLIC_URL: 'http://localhost:8123' }).port).toBe(8123);
});

it('serves STUN on the UDP port with the number of PORT by default', () => {
  expect(parseHubSettings({ ...REQUIRED, PORT: '8123' }).stunPort).toBe(8123);
});

it('lifts a relay limit that is set to 0', () => {
  const { relayBytesPerSecond } = parseHubSettings({
    ...REQUIRED,
    RELAY_PLUS_BYTES_PER_SECOND: '0',
  });
  expect(relayBytesPerSecond).toEqual({ free: 2_000_000, plus: null });
});

it('names every missing variable in one line', () => {
  expect(() => parseHubSettings({ SMTP_URL: '' })).toThrow(
    /^DATABASE_URL is not set .*SMTP_URL is not set .*MAIL_FROM .*PUBLIC_URL .*$/,
  );
});

it.each<[HubEnvironment, string]>([
  [{ PORT: 'http' }, 'PORT is invalid (expected an integer from 0 to 65535)'],
  [
    { PUBLIC_URL: 'hub.example.com' },
    'PUBLIC_URL is invalid (expected a URL such as https://hub.example.com)',
  ],
  [
    { PUBLIC_URL: 'https://example.com/hub' },
    'PUBLIC_URL is invalid (expected a URL without a path)',
  ],
  [
    { REDIS_URL: 'http://:secret@host' },
    'REDIS_URL is invalid (expected a URL such as redis://host:6379)',
  ],
  [
    { GOOGLE_PACKAGE_NAME: 'app' },
    'GOOGLE_PUBLIC_KEY is not set (required with GOOGLE_PACKAGE_NAME)',
  ],
  [
    { APPLE_BUNDLE_ID: 'app', APPLE_ROOT_CERTIFICATES: 'AAAA' },
    'APPLE_ROOT_CERTIFICATES is invalid (expected a certificate as base64 DER)',
  ],
])('refuses %j', (variables, expectedMessage) => {
  expect(() => parseHubSettings({ ...REQUIRED, ...variables })).toThrow(new Error(expectedMessage));
});
