import type { Account } from '../client/account';
import { hasErrorCode, TuckloftError } from '../contract/errors';
import type { RemoteAddress, RemoteApp } from '../contract/models/remote-app';
import type {
  RemoteSecret,
  RemoteTarget,
  StorageCapabilities,
} from '../contract/node/remote-routes';
import type { NodeConnection } from '../link/node-connection';
import type { RemoteAppSubmission } from './remote-app-form';
import { createRemoteCredentials, type RemoteCredentials } from './remote-credentials';

const IDENTITY_ERROR_CODES = ['remote_untrusted', 'remote_identity_changed'] as const;

/** An entry to which its node has connected and signed in. */
export interface RemoteSession {
  remoteApp: RemoteApp;
  /** Null unless the entry is a storage source. */
  capabilities: StorageCapabilities | null;
  /** Calls `sendRequest` again, in a new session, when the node has restarted or expired the old one. */
  runRequest<Result>(sendRequest: (connection: NodeConnection) => Promise<Result>): Promise<Result>;
}

/** `saved` is the entry that a submission edits. Its secret applies unless a new one was typed. */
export interface RemoteAppService {
  credentials: RemoteCredentials;
  saveRemoteApp(
    nodeId: string,
    submission: RemoteAppSubmission,
    saved?: RemoteApp,
  ): Promise<RemoteApp>;
  deleteRemoteApp(remoteApp: RemoteApp): Promise<void>;
  testConnection(nodeId: string, submission: RemoteAppSubmission, saved?: RemoteApp): Promise<void>;
  /** Rejects with `secret_required` when this device has no secret for the entry. */
  openSession(remoteApp: RemoteApp): Promise<RemoteSession>;
}

/** Returns the fingerprint that the user must confirm before the failed call can succeed. */
export function getUnconfirmedFingerprint(error: unknown): string | null {
  const isIdentityError = hasErrorCode(error, ...IDENTITY_ERROR_CODES);
  return (isIdentityError && error instanceof TuckloftError && error.details?.fingerprint) || null;
}

export function createRemoteAppService(
  account: Pick<Account, 'hub' | 'connections' | 'secureStore' | 'logger'>,
): RemoteAppService {
  const { hub, connections } = account;
  const credentials = createRemoteCredentials(account.secureStore);

  async function resolveSecret({ settings, secret }: RemoteAppSubmission, saved?: RemoteApp) {
    if (secret || saved?.authMethod !== settings.authMethod) return secret;
    return credentials.readSecret(saved);
  }

  async function createTarget(
    nodeId: string,
    address: RemoteAddress,
    secret: RemoteSecret | null,
  ): Promise<RemoteTarget> {
    if (!secret && address.authMethod !== 'none') throw new TuckloftError('secret_required');
    const fingerprint = await credentials.readFingerprint({ ...address, nodeId });
    return { ...address, secret: '', ...secret, fingerprint: fingerprint ?? undefined };
  }

  async function openSession(remoteApp: RemoteApp): Promise<RemoteSession> {
    const { id, nodeId } = remoteApp;
    const connection = connections.getConnection(nodeId);
    let reopening: Promise<unknown> | null = null;
    let isTargetRefused = false;

    async function sendTarget() {
      const target = await createTarget(nodeId, remoteApp, await credentials.readSecret(remoteApp));
      return connection.call('PUT /remote/:id/session', { id, target });
    }

    async function reopenSession() {
      await (reopening ??= sendTarget().finally(() => (reopening = null)));
      isTargetRefused = false;
    }

    return {
      remoteApp,
      capabilities: (await sendTarget()).capabilities,
      async runRequest(sendRequest) {
        // The user may since have entered a new secret or confirmed a new fingerprint.
        if (isTargetRefused) await reopenSession();
        try {
          return await sendRequest(connection);
        } catch (error) {
          isTargetRefused ||= hasErrorCode(error, 'remote_auth_failed', ...IDENTITY_ERROR_CODES);
          if (!hasErrorCode(error, 'secret_required')) throw error;
          await reopenSession();
          return sendRequest(connection);
        }
      },
    };
  }

  return {
    credentials,
    openSession,

    async saveRemoteApp(nodeId, submission, saved) {
      const secret = await resolveSecret(submission, saved);
      const { remoteApp } = saved
        ? await hub.call('PUT /remote-apps/:id', { ...submission.settings, id: saved.id })
        : await hub.call('POST /nodes/:id/remote-apps', { ...submission.settings, id: nodeId });
      if (secret) await credentials.saveSecret(remoteApp, secret);
      else await credentials.deleteSecret(remoteApp);
      return remoteApp;
    },

    async deleteRemoteApp(remoteApp) {
      const { id, nodeId } = remoteApp;
      await hub.call('DELETE /remote-apps/:id', { id });
      await credentials.deleteSecret(remoteApp);
      // Deleting must not wait for an offline node, on which the session expires by itself.
      connections
        .getConnection(nodeId)
        .call('DELETE /remote/:id/session', { id })
        .catch((err: unknown) =>
          account.logger.debug({ err, id }, 'remote session was not closed'),
        );
    },

    async testConnection(nodeId, submission, saved) {
      const secret = await resolveSecret(submission, saved);
      const target = await createTarget(nodeId, submission.settings, secret);
      await connections.getConnection(nodeId).call('POST /remote/test', { target });
    },
  };
}
