import { once } from 'node:events';
import { connect as connectTcp, isIP, type LookupFunction, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { RemoteTarget } from '@tuckloft/core/contract/node/remote-routes';
import { CONNECT_TIMEOUT_MS } from '@tuckloft/vault/remotes/remote-timeouts';
import { findIdentityError } from './server-identity';

const TCP_KEEP_ALIVE_DELAY_MS = 30_000;

/** The only source of sockets for protocol clients, so that they reach nothing but the target. */
export interface TargetDialer {
  openTcpSocket(): Promise<Socket>;
  /** Resolves only after the certificate is accepted, so nothing is sent to an unknown server. */
  openTlsSocket(): Promise<Socket>;
  /** Destroys every open socket and refuses new ones. */
  close(): void;
}

export function createTargetDialer(target: RemoteTarget, lookup: LookupFunction): TargetDialer {
  const { host, port } = target;
  const openSockets = new Set<Socket>();
  let isClosed = false;

  async function waitUntilConnected(socket: Socket, event: 'connect' | 'secureConnect') {
    const handleTimeout = () => socket.destroy(new TuckloftError('remote_timeout'));
    const untrackSocket = () => openSockets.delete(socket);
    openSockets.add(socket);
    socket.on('close', untrackSocket).on('error', untrackSocket);
    socket.setTimeout(CONNECT_TIMEOUT_MS, handleTimeout);
    if (isClosed) socket.destroy(new TuckloftError('connection_lost'));
    try {
      await once(socket, event);
    } catch (error) {
      throw toConnectError(error);
    }
    socket.setTimeout(0, handleTimeout).setNoDelay().setKeepAlive(true, TCP_KEEP_ALIVE_DELAY_MS);
  }

  return {
    async openTcpSocket() {
      const socket = connectTcp({ host, port, lookup });
      await waitUntilConnected(socket, 'connect');
      return socket;
    },

    async openTlsSocket() {
      const servername = isIP(host) ? undefined : host;
      const socket = connectTls({ host, port, lookup, servername, rejectUnauthorized: false });
      await waitUntilConnected(socket, 'secureConnect');
      if (socket.authorized) return socket;
      const identityError = findIdentityError(target, socket.getPeerCertificate().fingerprint256);
      if (!identityError) return socket;
      socket.destroy();
      throw identityError;
    },

    close() {
      isClosed = true;
      for (const socket of openSockets) socket.destroy(new TuckloftError('connection_lost'));
    },
  };
}

function toConnectError(cause: unknown): TuckloftError {
  if (cause instanceof TuckloftError) return cause;
  const code = cause instanceof Error && 'code' in cause ? String(cause.code) : '';
  if (code === 'ECONNREFUSED') return new TuckloftError('remote_refused', undefined, { cause });
  if (code === 'ETIMEDOUT') return new TuckloftError('remote_timeout', undefined, { cause });
  if (code === 'ENOTFOUND' || code.startsWith('EAI_')) {
    return new TuckloftError('remote_unknown_host', undefined, { cause });
  }
  const isTlsFailure = code.startsWith('ERR_SSL') || code === 'EPROTO' || code === 'ECONNRESET';
  const message = isTlsFailure
    ? 'A secure connection could not be made. Check the port, and whether the app uses HTTPS'
    : 'That address cannot be reached from the storage device';
  return new TuckloftError('remote_failed', message, { cause });
}
