import { createPublicKey, verify } from 'node:crypto';
import { isIP } from 'node:net';
import { formatChallenge } from '@tuckloft/core/contract/control/hub-methods';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import proxyAddress from 'proxy-addr';

const matchPrivateRange = proxyAddress.compile([
  'loopback',
  'linklocal',
  'uniquelocal',
  '100.64.0.0/10',
]);
const LOCAL_HOST_NAME_PATTERN = /^[^.]+$|\.(localhost|local|lan|internal|home\.arpa)$/;

function isPrivateHost(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '');
  return isIP(address) ? matchPrivateRange(address, 0) : LOCAL_HOST_NAME_PATTERN.test(host);
}

interface ChallengeResponse {
  publicKey: string;
  hubOrigin: string;
  signature: string;
}

/**
 * The signature names the hub that the node meant to reach, so another hub cannot replay it here.
 * A node on the hub's own network may know the hub by a private address instead of `publicUrl`.
 */
export function verifyChallenge(
  { publicKey, hubOrigin, signature }: ChallengeResponse,
  expected: { nonce: string; publicUrl: string; clientAddress: string },
): void {
  const isLocalOrigin =
    URL.canParse(hubOrigin) &&
    isPrivateHost(new URL(hubOrigin).hostname) &&
    isPrivateHost(expected.clientAddress);
  if (hubOrigin !== expected.publicUrl && !isLocalOrigin) {
    throw new TuckloftError('unauthorized', `The address of this server is ${expected.publicUrl}`);
  }
  const key = createPublicKey({ key: { kty: 'OKP', crv: 'Ed25519', x: publicKey }, format: 'jwk' });
  const challenge = Buffer.from(formatChallenge(hubOrigin, expected.nonce));
  if (!verify(null, challenge, key, Buffer.from(signature, 'base64url'))) {
    throw new TuckloftError('unauthorized', 'The storage device did not prove its identity');
  }
}
