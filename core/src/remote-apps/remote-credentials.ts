import * as z from 'zod';
import type { RemoteAddress, RemoteApp } from '../contract/models/remote-app';
import { remoteSecretSchema, type RemoteSecret } from '../contract/node/remote-routes';
import type { SecureStore } from '../ports/secure-store';

const savedSecretSchema = z.object({ recipient: z.string(), value: remoteSecretSchema });

type Server = Pick<RemoteApp, 'nodeId' | 'host' | 'port'>;

/** This device's secrets and confirmed server identities. They exist only in its secure store. */
export interface RemoteCredentials {
  /** Resolves to null when no secret was saved for the entry's present address and username. */
  readSecret(remoteApp: RemoteApp): Promise<RemoteSecret | null>;
  saveSecret(remoteApp: RemoteApp, secret: RemoteSecret): Promise<void>;
  deleteSecret(remoteApp: RemoteApp): Promise<void>;
  readFingerprint(server: Server): Promise<string | null>;
  pinFingerprint(server: Server, fingerprint: string): Promise<void>;
}

export function createRemoteCredentials(secureStore: SecureStore): RemoteCredentials {
  const getSecretKey = ({ secretRef }: RemoteApp) => `remote-secret.${secretRef}`;
  const getPinKey = ({ nodeId, host, port }: Server) =>
    `remote-pin.${nodeId}.${host.replaceAll(':', '_')}.${port}`;

  return {
    async readSecret(remoteApp) {
      const json = await secureStore.getItem(getSecretKey(remoteApp));
      if (json === null) return null;
      const { recipient, value } = savedSecretSchema.parse(JSON.parse(json));
      return recipient === describeRecipient(remoteApp) ? value : null;
    },
    saveSecret: (remoteApp, value) =>
      secureStore.setItem(
        getSecretKey(remoteApp),
        JSON.stringify({ recipient: describeRecipient(remoteApp), value }),
      ),
    deleteSecret: (remoteApp) => secureStore.deleteItem(getSecretKey(remoteApp)),
    readFingerprint: (server) => secureStore.getItem(getPinKey(server)),
    pinFingerprint: (server, fingerprint) => secureStore.setItem(getPinKey(server), fingerprint),
  };
}

/** Entries come from the hub. Binding a secret to its recipient stops an edit from redirecting it. */
function describeRecipient(remoteApp: RemoteAddress & Server): string {
  const { nodeId, type, isHttps, host, port, username, authMethod } = remoteApp;
  return JSON.stringify([nodeId, type, isHttps, host, port, username, authMethod]);
}
