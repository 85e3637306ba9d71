import { createBackgroundTask, type BackgroundTask } from '@tuckloft/core/async/background-task';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import { ACCESS_LEASE_MS, CODE_LIFETIME_MS } from '@tuckloft/core/rules/limits';
import type { AccessStore } from '../access/access-store';
import type { StorageServices } from '../storage-services';
import type { VaultContext } from '../vault-context';
import type { NodeReporter } from './node-report';
import type { Publisher } from './publisher';

const LEASE_INTERVAL_MS = ACCESS_LEASE_MS / 3;
const LEASE_TIMEOUT_MS = 8_000;
const RETRY_DELAY_MS = 2_000;
/** A code is replaced early, so that nobody starts typing one that is about to expire. */
const CODE_RENEWAL_MS = CODE_LIFETIME_MS - 30_000;

export interface HubTaskParts {
  services: StorageServices;
  accessStore: AccessStore;
  reporter: NodeReporter;
  publisher: Publisher;
  callHub: VaultContext['callHub'];
  applyAccessList(accessList: AccessList | null): Promise<void>;
  showPairingCode(code: string): void;
  closeSocket(): void;
}

export type HubTasks = Record<'lease' | 'pairing' | 'publishing' | 'reporting', BackgroundTask>;

/** The work that repeats while the control socket is authenticated. */
export function createHubTasks(parts: HubTaskParts): HubTasks {
  const { services, accessStore, reporter, publisher, callHub } = parts;
  const getAccessList = () => accessStore.store.getState().accessList;
  const createTask = (name: string, run: () => Promise<void>) =>
    createBackgroundTask({ ...services, name, run, retryDelayMs: RETRY_DELAY_MS });

  async function renewLease(): Promise<void> {
    const accessList = getAccessList();
    const options = { timeoutMs: LEASE_TIMEOUT_MS };
    if (!accessList)
      return void (await callHub('reportStatus', reporter.store.getState(), options));
    const sentAtMs = services.clock.now();
    const renewal = await callHub('renewLease', { version: accessList.version }, options);
    if (renewal.accessList) await parts.applyAccessList(renewal.accessList);
    accessStore.renewLease(sentAtMs);
  }

  const tasks: HubTasks = {
    // This is also the heartbeat that notices a half-open socket.
    lease: createTask('lease renewal', async () => {
      await renewLease().catch((error: unknown) => {
        if (!hasErrorCode(error, 'unavailable')) parts.closeSocket();
        throw error;
      });
      tasks.lease.schedule(LEASE_INTERVAL_MS);
    }),
    pairing: createTask('pairing code', async () => {
      if (getAccessList()) return;
      const { code } = await callHub('createPairingCode', {});
      if (!getAccessList()) parts.showPairingCode(code);
      tasks.pairing.schedule(CODE_RENEWAL_MS);
    }),
    publishing: createTask('publishing', async () => {
      if (getAccessList() && services.storage.store.getState().isOpen)
        await publisher.publishChanges();
    }),
    reporting: createTask('status report', async () => {
      await callHub('reportStatus', reporter.store.getState());
    }),
  };
  return tasks;
}
