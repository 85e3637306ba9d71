import { normalizeHubUrl } from '@tuckloft/core/client/hub-url';
import { expect, it } from 'vitest';

it.each([
  ['cloud.example.com', 'https://cloud.example.com'],
  [' HTTPS://Cloud.Example.com:443/ ', 'https://cloud.example.com'],
  ['https://example.com/tuckloft/?from=mail#top', 'https://example.com/tuckloft'],
  ['localhost:4000', 'http://localhost:4000'],
  ['[::1]:4000', 'http://[::1]:4000'],
  ['192.0.2.1:4000', 'https://192.0.2.1:4000'],
  ['127.0.0.1.example.com', 'https://127.0.0.1.example.com'],
])('reads "%s" as %s', (address, expectedUrl) => {
  expect(normalizeHubUrl(address)).toBe(expectedUrl);
});

it.each(['', 'my server', 'ftp://example.com', 'user@example.com', 'example.com:99999'])(
  'refuses "%s" with an example',
  (address) => {
    expect(() => normalizeHubUrl(address)).toThrow('such as cloud.example.com');
  },
);
