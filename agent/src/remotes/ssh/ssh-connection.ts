import { createHash } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import ssh2, { type AnyAuthMethod, type AuthHandlerMiddleware, type Client } from 'ssh2';
import { findIdentityError } from '../server-identity';
import type { TargetDialer } from '../target-dialer';

/** Keeps an idle connection alive through NATs, and detects a dead server after three misses. */
const KEEP_ALIVE_INTERVAL_MS = 15_000;

/** Opens an authenticated connection. The host key is checked before any credential is sent. */
export async function openSshConnection(
  target: RemoteTarget,
  dialer: TargetDialer,
): Promise<Client> {
  const authMethods = listAuthMethods(target);
  const sock = await dialer.openTcpSocket();
  const client = new ssh2.Client();

  return new Promise((resolve, reject) => {
    function failConnection(error: TuckloftError) {
      reject(error);
      sock.destroy();
    }
    function handleProtocolFailure(cause?: Error) {
      const message = 'No SSH connection could be made. Check the port';
      failConnection(new TuckloftError('remote_failed', message, { cause }));
    }
    function verifyHostKey(hostKey: Buffer): boolean {
      const identityError = findIdentityError(target, formatHostKeyFingerprint(hostKey));
      if (identityError) reject(identityError);
      return identityError === null;
    }

    let hasSentCredentials = false;
    // Only one method carries the secret, because servers count every attempt towards a lockout.
    const authHandler: AuthHandlerMiddleware = (offeredTypes, _isPartialSuccess, authenticate) => {
      if (!offeredTypes) return authenticate('none');
      const method = authMethods.find(({ type }) => offeredTypes.includes(type));
      if (hasSentCredentials || !method) return failConnection(createAuthError(target, !method));
      hasSentCredentials = true;
      authenticate(method);
    };

    client.on('ready', () => resolve(client));
    client.on('error', handleProtocolFailure).on('close', handleProtocolFailure);
    client.connect({
      sock,
      username: target.username ?? '',
      hostVerifier: verifyHostKey,
      authHandler,
      keepaliveInterval: KEEP_ALIVE_INTERVAL_MS,
    });
  });
}

/** The format that `ssh-keygen -l` prints. */
function formatHostKeyFingerprint(hostKey: Buffer): string {
  return `SHA256:${createHash('sha256').update(hostKey).digest('base64').replace(/=+$/, '')}`;
}

function listAuthMethods(target: RemoteTarget): AnyAuthMethod[] {
  const username = target.username ?? '';
  if (target.authMethod === 'privateKey') {
    const key = ssh2.utils.parseKey(target.secret, target.passphrase);
    if (key instanceof Error || !key.isPrivateKey()) {
      const message = 'The private key could not be read. Check the key and its passphrase';
      throw new TuckloftError('remote_auth_failed', message);
    }
    return [{ type: 'publickey', username, key }];
  }
  return [
    { type: 'password', username, password: target.secret },
    {
      type: 'keyboard-interactive',
      username,
      prompt: (_name, _instructions, _language, prompts, sendAnswers) =>
        sendAnswers(prompts.map(({ echo }) => (echo ? '' : target.secret))),
    },
  ];
}

function createAuthError({ authMethod }: RemoteTarget, isMethodRefused: boolean): TuckloftError {
  if (authMethod === 'privateKey') {
    return new TuckloftError('remote_auth_failed', 'The username or private key was not accepted');
  }
  return isMethodRefused
    ? new TuckloftError('remote_failed', 'This server takes no passwords. Use a private key')
    : new TuckloftError('remote_auth_failed');
}
