import { randomBytes } from 'node:crypto';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import {
  MAX_PIPE_MESSAGE_BYTES,
  RELAY_SOCKET_PATH,
} from '@tuckloft/core/contract/hub/session-routes';
import { Counter, Gauge } from 'prom-client';
import { WebSocketServer } from 'ws';
import { refuseUpgrade, type UpgradeHandler } from '../http/socket-upgrades';
import type { HubContext } from '../hub-context';
import { createRelayMeter, type RelayAccounts, type RelayMeter } from './relay-meter';
import { createRelayPair, type RelayPair } from './relay-pair';

export const MAX_PAIRS_PER_ACCOUNT = 32;

export interface RelayReservation {
  /** Each URL admits one socket, once. */
  callerUrl: string;
  nodeUrl: string;
  cancel(): void;
}

/** The relay of one instance. Its URLs name the instance, so both ends meet in this process. */
export interface Relay {
  /** Reserves a pair whose bytes count against `userId`. The caller has checked its access. */
  reservePair(userId: string): Promise<RelayReservation>;
  handleUpgrade: UpgradeHandler;
  /** Closes every pair and saves the usage. */
  close(): Promise<void>;
}

interface RelayParts extends Pick<HubContext, 'clock' | 'logger' | 'metrics'> {
  instanceUrl: string;
  accounts: RelayAccounts;
}

interface ActiveAccount {
  meter: RelayMeter;
  pairs: Set<RelayPair>;
}

const generateTicket = () => randomBytes(32).toString('base64url');

export function createRelay(parts: RelayParts): Relay {
  const baseUrl = parts.instanceUrl.replace(/^http/, 'ws') + RELAY_SOCKET_PATH;
  const activeAccounts = new Map<string, ActiveAccount>();
  const pairsByTicket = new Map<string, RelayPair>();
  const pendingSaves = new Set<Promise<void>>();
  let isClosed = false;
  const socketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    // Pongs to a socket that is not read would queue up without limit.
    autoPong: false,
    maxPayload: MAX_PIPE_MESSAGE_BYTES,
  });
  const byteCounter = new Counter({
    name: 'tuckloft_relay_bytes_total',
    help: 'Bytes copied by the relay',
    registers: [parts.metrics],
  });
  const pairGauge = new Gauge({
    name: 'tuckloft_relay_pairs',
    help: 'Relayed links that are open or reserved',
    registers: [parts.metrics],
  });

  function releaseAccount(userId: string, { meter }: ActiveAccount): void {
    activeAccounts.delete(userId);
    const save = meter.close().finally(() => pendingSaves.delete(save));
    pendingSaves.add(save);
  }

  function addPair(userId: string, account: ActiveAccount): RelayReservation {
    const callerTicket = generateTicket();
    const nodeTicket = generateTicket();
    const pair = createRelayPair({
      clock: parts.clock,
      countBytes(byteCount) {
        byteCounter.inc(byteCount);
        return account.meter.countBytes(byteCount);
      },
      onClose() {
        pairGauge.dec();
        pairsByTicket.delete(callerTicket);
        pairsByTicket.delete(nodeTicket);
        account.pairs.delete(pair);
        if (account.pairs.size === 0) releaseAccount(userId, account);
      },
    });
    pairGauge.inc();
    pairsByTicket.set(callerTicket, pair).set(nodeTicket, pair);
    account.pairs.add(pair);
    return {
      callerUrl: `${baseUrl}?ticket=${callerTicket}`,
      nodeUrl: `${baseUrl}?ticket=${nodeTicket}`,
      cancel: pair.close,
    };
  }

  return {
    async reservePair(userId) {
      const bytesPerSecond = await parts.accounts.getBytesPerSecond(userId);
      if (isClosed) throw new TuckloftError('unavailable');
      const account = activeAccounts.get(userId) ?? {
        meter: createRelayMeter(parts, userId, bytesPerSecond),
        pairs: new Set(),
      };
      if (account.pairs.size >= MAX_PAIRS_PER_ACCOUNT) throw new TuckloftError('rate_limited');
      activeAccounts.set(userId, account);
      return addPair(userId, account);
    },
    handleUpgrade(request, connection, head) {
      const ticket = new URLSearchParams(request.url?.split('?')[1]).get('ticket') ?? '';
      const pair = pairsByTicket.get(ticket);
      if (!pair) return refuseUpgrade(connection, '403 Forbidden');
      pairsByTicket.delete(ticket);
      socketServer.handleUpgrade(request, connection, head, pair.attachSocket);
    },
    async close() {
      isClosed = true;
      for (const { pairs } of activeAccounts.values()) for (const pair of pairs) pair.close();
      await Promise.all(pendingSaves);
    },
  };
}
