import { v5 as deriveUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { User } from '../contract/models/user';
import { createHubClient } from '../hub-client/hub-client';
import { parseIdentity } from '../link/identity';
import { createConnectionManager } from '../routing/connection-manager';
import { createHttpBroker } from '../routing/session-broker';
import type { Account, CloseReason } from './account';
import type { ClientParts } from './client-parts';
import { openFileServices } from './file-services';
import type { Credentials, Installation } from './installation';
import { createNodesStore, openNodeDirectory } from './node-directory';
import { observeHubClient } from './observed-hub-client';
import { openErasableSecureStore, scopeSecureStore } from './secure-scopes';

export interface OpenAccount {
  account: Account;
  closeAccount(reason: CloseReason): Promise<void>;
}

interface AccountOptions {
  parts: ClientParts;
  installation: Installation;
  credentials: Credentials;
  onTokenRefused(): void;
}

/** Assembles the services of one signed-in user from local state alone. */
export async function openAccount(options: AccountOptions): Promise<OpenAccount> {
  const { parts, installation, credentials, onTokenRefused } = options;
  const { device, clock, logger, networkMonitor, createHasher } = parts;
  const { hubUrl, accessToken } = credentials;
  // The hub's URL is part of the id, so another hub cannot claim a user id to open its data.
  const id = deriveUuid(`${hubUrl}/${credentials.user.id}`, deriveUuid.URL);
  const databaseName = `account-${id}`;
  const database = await parts.databases.openDatabase(databaseName);
  const secureStore = await openErasableSecureStore(
    scopeSecureStore(installation.secureStore, id),
    database,
  );
  const userStore = createStore(() => ({ user: credentials.user }));
  const closeTasks = new Set<Parameters<Account['addCloseTask']>[0]>();
  const lifetime = new AbortController();
  const { signal } = lifetime;

  const nodesStore = createNodesStore();
  const hub = observeHubClient(createHubClient({ ...parts, hubUrl, accessToken }), clock, {
    onTokenRefused,
    onReachabilityChange(isHubReachable) {
      if (nodesStore.getState().isHubReachable !== isHubReachable)
        nodesStore.setState({ isHubReachable });
    },
    onAccessRemoved() {
      nodes.refreshNodes().catch((err: unknown) => logger.debug({ err }, 'node refresh failed'));
    },
  });
  const nodes = await openNodeDirectory({ store: nodesStore, hub, database, signal });
  const identity = parseIdentity(credentials.serializedIdentity);
  const connections = createConnectionManager({
    ...parts,
    identity,
    broker: createHttpBroker(hub),
    secureStore,
  });
  nodesStore.subscribe((state, previous) => {
    const removedNodes = previous.nodes.filter(
      ({ id }) => !state.nodes.some((node) => node.id === id),
    );
    for (const node of removedNodes) connections.disconnect(node.id);
  });
  const { closeServices, ...fileServices } = await openFileServices({
    ...parts,
    database,
    hub,
    nodes,
    connections,
    signal,
  });

  async function setUser(user: User): Promise<void> {
    if (signal.aborted) return;
    userStore.setState({ user });
    await installation.writeCredentials({ ...credentials, user });
  }

  async function closeAccount(reason: CloseReason): Promise<void> {
    lifetime.abort();
    for (const task of [...closeTasks, closeServices]) {
      try {
        await task(reason);
      } catch (err) {
        logger.error({ err }, 'account close task failed');
      }
    }
    connections.close();
    // A refused token also tells a lost device that it was signed out.
    if (reason !== 'shutdown') await secureStore.deleteAllItems();
    await database.close();
    if (reason === 'signOut') await parts.databases.deleteDatabase(databaseName);
  }

  const account: Account = {
    id,
    installId: installation.getSettings().installId,
    devicePublicKey: identity.publicKey,
    hubUrl,
    device,
    clock,
    logger,
    networkMonitor,
    createHasher,
    userStore,
    setUser,
    hub,
    database,
    secureStore,
    nodes,
    connections,
    ...fileServices,
    addCloseTask(task) {
      closeTasks.add(task);
      return () => closeTasks.delete(task);
    },
  };
  return { account, closeAccount };
}
