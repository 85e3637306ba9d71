import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import type { HubMethods } from '@tuckloft/core/contract/control/hub-methods';
import type { NodeMethods } from '@tuckloft/core/contract/control/node-methods';
import { toErrorBody, TuckloftError } from '@tuckloft/core/contract/errors';
import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import type {
  ControlChannel,
  MethodHandlers,
} from '@tuckloft/core/control-channel/control-channel';
import { subscribeToAbort } from '@tuckloft/core/async/cancellation';
import { formatPairingLink } from '@tuckloft/core/rules/pairing-link';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccessStore } from '../access/access-store';
import type { VaultContext } from '../vault-context';
import { authenticateNode, type AuthenticationParts } from './authenticate-node';
import { openControlSocket } from './control-socket';
import { createHubTasks } from './hub-tasks';
import { createPublisher } from './publisher';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 8_000;
/** Lets the commits of files in flight share one batch. */
const PUBLISH_DELAY_MS = 50;
/** More commits usually follow a large one, and fewer batches cost the node and the hub less. */
const BULK_PUBLISH_DELAY_MS = 300;
const MIN_BULK_CHANGE_COUNT = 4;
const REPORT_DELAY_MS = 500;

export interface HubSessionState {
  isConnected: boolean;
  /** Why the last attempt to connect failed, in words for the user. */
  connectionError: string | null;
  /** The code to type and the text of its QR. Null once the node is claimed, and while offline. */
  pairing: { code: string; link: string } | null;
}

export interface HubSession {
  store: StoreApi<HubSessionState>;
  callHub: VaultContext['callHub'];
  applyAccessList(accessList: AccessList | null): Promise<void>;
  publishChanges(): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

export interface HubSessionParts extends AuthenticationParts {
  accessStore: AccessStore;
  getHandlers(): MethodHandlers<NodeMethods>;
  reconcileStorage(): Promise<void>;
}

/** Keeps the node connected to the hub, and reconnects by itself. */
export function createHubSession(parts: HubSessionParts): HubSession {
  const { vault, identity, services, accessStore, reporter } = parts;
  const { clock, logger } = vault;
  const store = createStore<HubSessionState>(() => ({
    isConnected: false,
    connectionError: null,
    pairing: null,
  }));
  const runExclusive = pLimit(1);
  let socketLifetime = new AbortController();
  let channel: ControlChannel<HubMethods> | null = null;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let unsubscribeFromNetwork: (() => void) | undefined;

  const callHub: HubSession['callHub'] = async (name, input, options) => {
    if (!channel) throw new TuckloftError('hub_unreachable');
    return channel.call(name, input, options);
  };
  const publisher = createPublisher(services, callHub);
  const tasks = createHubTasks({
    ...parts,
    publisher,
    callHub,
    applyAccessList,
    closeSocket: () => socketLifetime.abort(),
    showPairingCode(code) {
      const link = formatPairingLink({ hubUrl: vault.hubUrl, code, publicKey: identity.publicKey });
      store.setState({ pairing: { code, link } });
    },
  });
  const connecting = createBackgroundTask({
    ...vault,
    name: 'hub connection',
    retryDelayMs: MAX_RECONNECT_DELAY_MS,
    run: runConnection,
  });

  services.outbox.subscribe((changes) =>
    tasks.publishing.schedule(
      changes.length < MIN_BULK_CHANGE_COUNT ? PUBLISH_DELAY_MS : BULK_PUBLISH_DELAY_MS,
    ),
  );
  services.storage.store.subscribe(checkHistory);
  reporter.store.subscribe(() => tasks.reporting.schedule(REPORT_DELAY_MS));

  function checkHistory(): void {
    publisher.requestHistoryCheck();
    tasks.publishing.schedule();
  }

  async function applyAccessList(accessList: AccessList | null): Promise<void> {
    const wasClaimed = accessStore.store.getState().accessList !== null;
    await runExclusive(() => accessStore.saveAccessList(accessList));
    if (accessList) {
      store.setState({ pairing: null });
      if (!wasClaimed) tasks.lease.schedule();
      // The list is in force whatever the disk does, and the disk check tries again.
      await parts
        .reconcileStorage()
        .catch((err: unknown) => logger.error({ err }, 'spaces not set up'));
      checkHistory();
    } else if (wasClaimed && channel) {
      // The hub reads the manifest when a node authenticates, so the next pairing needs a new socket.
      const lifetime = socketLifetime;
      clock.setTimeout(() => lifetime.abort(), MIN_RECONNECT_DELAY_MS);
    }
  }

  async function connectToHub(lifetime: AbortController): Promise<void> {
    const openedChannel = await openControlSocket(vault, parts.getHandlers(), lifetime);
    const previousList = accessStore.store.getState().accessList;
    const sentAtMs = clock.now();
    const { accessList } = await authenticateNode(openedChannel, parts);
    // A list that the hub pushed during the call is newer than "unclaimed".
    if (accessList || accessStore.store.getState().accessList === previousList)
      await applyAccessList(accessList);
    accessStore.renewLease(sentAtMs);
    channel = openedChannel;
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    for (const task of Object.values(tasks)) task.start();
    store.setState({ isConnected: true, connectionError: null });
    logger.info({}, 'connected to the hub');
  }

  async function runConnection(signal: AbortSignal): Promise<void> {
    const lifetime = (socketLifetime = new AbortController());
    const unsubscribe = subscribeToAbort(signal, () => lifetime.abort());
    let failure: unknown = new TuckloftError('connection_lost');
    try {
      await connectToHub(lifetime);
      await new Promise<void>((resolve) => subscribeToAbort(lifetime.signal, resolve));
    } catch (error) {
      failure = error;
    }
    unsubscribe();
    lifetime.abort();
    channel = null;
    await Promise.all(Object.values(tasks).map((task) => task.stop()));

    const connectionError = signal.aborted ? null : toErrorBody(failure).message;
    if (connectionError && connectionError !== store.getState().connectionError) {
      logger.warn({ err: failure }, 'not connected to the hub');
    }
    store.setState({ isConnected: false, connectionError, pairing: null });
    // The jitter spreads out the nodes of a hub that restarts.
    connecting.schedule(reconnectDelayMs * (0.5 + Math.random() / 2));
    reconnectDelayMs = Math.min(MAX_RECONNECT_DELAY_MS, reconnectDelayMs * 2);
  }

  return {
    store,
    callHub,
    applyAccessList,
    publishChanges: publisher.publishChanges,
    start() {
      connecting.start();
      unsubscribeFromNetwork = vault.networkMonitor.subscribe(() =>
        (channel ? tasks.lease : connecting).schedule(),
      );
    },
    async stop() {
      unsubscribeFromNetwork?.();
      await connecting.stop();
      accessStore.endLease();
    },
  };
}
