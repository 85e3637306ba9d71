import { LINK_SOCKET_PATH } from '@tuckloft/core/contract/hub/session-routes';
import type { NetworkParts } from '@tuckloft/core/link/network-parts';
import { createSocketGate } from './socket-gate';

export interface RelaySwitch {
  network: NetworkParts;
  /** While forced, every direct route fails, so links reach the relay after the usual 8 seconds. */
  setRelayForced(isForced: boolean): void;
}

export function createRelaySwitch(network: NetworkParts): RelaySwitch {
  const directGate = createSocketGate();
  return {
    network: {
      ...network,
      openWebSocketPipe: (url, events) =>
        url.endsWith(LINK_SOCKET_PATH)
          ? directGate.guardSocket(events, (guarded) => network.openWebSocketPipe(url, guarded))
          : network.openWebSocketPipe(url, events),
      openWebRtcPipe: (stunUrl, events) =>
        directGate.guardSocket(events, (guarded) => network.openWebRtcPipe(stunUrl, guarded)),
    },
    setRelayForced: directGate.setBlocked,
  };
}
