import { formatPairingLink, parsePairingLink } from '@tuckloft/core/rules/pairing-link';
import { expect, it } from 'vitest';

const LINK = {
  hubUrl: 'https://hub.example.com:8443',
  code: 'ABCD2345',
  publicKey: 'k'.repeat(43),
};

it('reads the link that it formats', () => {
  expect(parsePairingLink(formatPairingLink(LINK))).toEqual(LINK);
});

it.each([
  ['another QR code', 'https://example.com'],
  ['a link without a key', formatPairingLink({ ...LINK, publicKey: '' })],
  ['a hub that is not a web address', formatPairingLink({ ...LINK, hubUrl: 'file:///hub' })],
])('refuses %s', (_description, text) => {
  expect(parsePairingLink(text)).toBeNull();
});
