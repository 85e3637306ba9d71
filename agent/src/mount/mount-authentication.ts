import { hash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Request, RequestHandler } from 'express';

const REALM = 'Tuckloft';
const DIGEST_PARAMETER_PATTERN = /(\w+)=(?:"([^"]*)"|([^\s,]+))/g;

export interface MountCredentials {
  username: string;
  password: string;
}

export function generateCredentials(): MountCredentials {
  return {
    username: `tuckloft-${randomBytes(2).toString('hex')}`,
    password: randomBytes(16).toString('hex'),
  };
}

function isSameSecret(actual: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', actual, 'buffer'), hash('sha256', expected, 'buffer'));
}

const hashDigestFields = (...fields: (string | undefined)[]) => hash('md5', fields.join(':'));

/** Accepts Basic, which rclone needs, and Digest, without which Explorer refuses plain HTTP. */
export function createAuthentication({ username, password }: MountCredentials): RequestHandler {
  const nonce = randomBytes(16).toString('hex');

  function isValidDigest(request: Request, parameterText: string): boolean {
    const parameters = new Map(
      [...parameterText.matchAll(DIGEST_PARAMETER_PATTERN)].map(([, name, quoted, unquoted]) => [
        name,
        quoted ?? unquoted,
      ]),
    );
    const expectedResponse = hashDigestFields(
      hashDigestFields(username, REALM, password),
      nonce,
      parameters.get('nc'),
      parameters.get('cnonce'),
      'auth',
      hashDigestFields(request.method, parameters.get('uri')),
    );
    return isSameSecret(parameters.get('response') ?? '', expectedResponse);
  }

  function isAuthenticated(request: Request): boolean {
    const [, scheme = '', value = ''] =
      /^(\w+) +(.*)$/.exec(request.get('authorization') ?? '') ?? [];
    if (scheme.toLowerCase() === 'digest') return isValidDigest(request, value);
    return scheme.toLowerCase() === 'basic' && isSameSecret(value, btoa(`${username}:${password}`));
  }

  return (request, response, next) => {
    if (isAuthenticated(request)) return next();
    response.set('WWW-Authenticate', [
      `Digest realm="${REALM}", qop="auth", algorithm=MD5, nonce="${nonce}"`,
      `Basic realm="${REALM}"`,
    ]);
    response.sendStatus(401);
  };
}
