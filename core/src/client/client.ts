import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseInput, TuckloftError } from '../contract/errors';
import { hubRoutes } from '../contract/hub-routes';
import { createHubClient } from '../hub-client/hub-client';
import { generateIdentity, serializeIdentity } from '../link/identity';
import type { Account, CloseReason } from './account';
import type { ClientParts } from './client-parts';
import { normalizeHubUrl } from './hub-url';
import { openInstallation, type Credentials } from './installation';
import { openAccount, type OpenAccount } from './open-account';

const SIGN_OUT_TIMEOUT_MS = 3_000;

export interface SessionState {
  /** `locked`: the secure store cannot be read yet. Nobody was signed out; call `restoreSession`. */
  status: 'locked' | 'signedOut' | 'signedIn';
  /** Non-null exactly while `status` is `signedIn`. */
  account: Account | null;
  hubUrl: string | null;
  /** Set after the hub refused this account's token. Its queue and ledger are kept. */
  expiredEmail: string | null;
}

export interface Client {
  sessionStore: StoreApi<SessionState>;
  /** Reads the secure store again while `status` is `locked`. */
  restoreSession(): Promise<void>;
  /** Accepts an address as typed. Only valid while nobody is signed in. */
  setServerAddress(address: string): Promise<void>;
  requestCode(input: { email: string; inviteCode?: string }): Promise<void>;
  verifyCode(input: { email: string; code: string; inviteCode?: string }): Promise<Account>;
  /** Erases the account's secrets and database from this device, also while offline. */
  signOut(): Promise<void>;
  /** Deletes the account on the hub, then erases it from this device as `signOut` does. */
  deleteAccount(): Promise<void>;
  close(): Promise<void>;
}

/** Resolves once any saved session is restored. That needs no network. */
export async function createClient(parts: ClientParts): Promise<Client> {
  const { fetch, clock, logger } = parts;
  const installation = await openInstallation(parts);
  const { hubUrl, expiredEmail } = installation.getSettings();
  const sessionStore = createStore<SessionState>(() => ({
    status: 'locked',
    account: null,
    hubUrl: hubUrl ?? (parts.defaultHubUrl ? normalizeHubUrl(parts.defaultHubUrl) : null),
    expiredEmail,
  }));
  const runExclusive = pLimit(1);
  let session: (OpenAccount & { credentials: Credentials }) | null = null;

  function getHubUrl(): string {
    const { hubUrl } = sessionStore.getState();
    if (!hubUrl) throw new TuckloftError('invalid_request', 'Set the server address first');
    return hubUrl;
  }

  async function startSession(credentials: Credentials): Promise<Account> {
    const onTokenRefused = () =>
      void runExclusive(() => expireSession(credentials)).catch((err: unknown) =>
        logger.error({ err }, 'failed to end a session whose token was refused'),
      );
    const opened = await openAccount({ parts, installation, credentials, onTokenRefused });
    session = { ...opened, credentials };
    const { account } = opened;
    sessionStore.setState({
      status: 'signedIn',
      account,
      hubUrl: account.hubUrl,
      expiredEmail: null,
    });
    return account;
  }

  async function endSession(reason: CloseReason, expiredEmail: string | null = null) {
    const endedSession = session;
    session = null;
    sessionStore.setState({ status: 'signedOut', account: null, expiredEmail });
    await endedSession?.closeAccount(reason);
  }

  async function expireSession(credentials: Credentials): Promise<void> {
    if (session?.credentials !== credentials) return;
    await endSession('tokenRefused', credentials.user.email);
    await installation.updateSettings({ expiredEmail: credentials.user.email });
    await installation.deleteCredentials();
  }

  async function restoreSession(): Promise<void> {
    if (sessionStore.getState().status !== 'locked') return;
    let credentials: Credentials | null;
    try {
      credentials = await installation.readCredentials();
    } catch (err) {
      logger.warn({ err }, 'secure store is unreadable; the session stays locked');
      return;
    }
    if (credentials) await startSession(credentials);
    else sessionStore.setState({ status: 'signedOut' });
  }

  async function revokeToken({ hubUrl, accessToken }: Credentials): Promise<void> {
    await createHubClient({ hubUrl, accessToken, fetch, clock })
      .call('POST /auth/sign-out', {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS })
      .catch((err: unknown) => logger.warn({ err }, 'the hub did not confirm the sign-out'));
  }

  const verifyCode: Client['verifyCode'] = async (input) => {
    const hubUrl = getHubUrl();
    // A new key for each sign-in, so a key that was signed out remotely never becomes valid again.
    const identity = await generateIdentity();
    const device = { ...parts.device, publicKey: identity.publicKey };
    const request = parseInput(hubRoutes['POST /auth/verify'].input, { ...input, device });
    const hub = createHubClient({ hubUrl, fetch, clock });
    const { accessToken, user } = await hub.call('POST /auth/verify', request);

    if (session) {
      await revokeToken(session.credentials);
      await endSession('shutdown');
    }
    const credentials = {
      hubUrl,
      accessToken,
      user,
      serializedIdentity: serializeIdentity(identity),
    };
    await installation.writeCredentials(credentials);
    await installation.updateSettings({ hubUrl, expiredEmail: null });
    return startSession(credentials);
  };

  async function signOut(): Promise<void> {
    if (!session) return;
    const { credentials } = session;
    await installation.deleteCredentials();
    await Promise.all([endSession('signOut'), revokeToken(credentials)]);
  }

  await restoreSession();
  return {
    sessionStore,
    restoreSession: () => runExclusive(restoreSession),
    async setServerAddress(address) {
      const hubUrl = normalizeHubUrl(address);
      if (session && session.credentials.hubUrl !== hubUrl) {
        throw new TuckloftError('conflict', `Sign out of ${session.credentials.hubUrl} first`);
      }
      await installation.updateSettings({ hubUrl });
      sessionStore.setState({ hubUrl });
    },
    async requestCode(input) {
      const request = parseInput(hubRoutes['POST /auth/code'].input, input);
      await createHubClient({ hubUrl: getHubUrl(), fetch, clock }).call('POST /auth/code', request);
    },
    verifyCode: (input) => runExclusive(() => verifyCode(input)),
    signOut: () => runExclusive(signOut),
    // Exclusive, or the sync loop's refused token would end the session first and keep its data.
    deleteAccount: () =>
      runExclusive(async () => {
        await session?.account.hub.call('DELETE /account', {});
        await signOut();
      }),
    close: () =>
      runExclusive(async () => {
        await endSession('shutdown');
        await installation.close();
      }),
  };
}
