import type { HubFetch } from '@tuckloft/core/hub-client/hub-client';
import { subscribeToAbort } from '@tuckloft/core/async/cancellation';
import type { NetworkParts } from '@tuckloft/core/link/network-parts';
import type { NetworkMonitor, NetworkState } from '@tuckloft/core/ports/network-monitor';
import { createSocketGate } from './socket-gate';

interface NetworkAccess {
  network: NetworkParts;
  fetch: HubFetch;
}

/** Airplane mode: while `networkMonitor` reports no network, sockets close and requests fail. */
export function createNetworkCut({
  network,
  fetch,
  networkMonitor,
}: NetworkAccess & { networkMonitor: NetworkMonitor }): NetworkAccess {
  const gate = createSocketGate();
  const pendingRequests = new Set<AbortController>();

  function applyState({ isConnected }: NetworkState): void {
    gate.setBlocked(!isConnected);
    if (!isConnected) for (const request of pendingRequests) request.abort();
  }

  applyState(networkMonitor.getState());
  networkMonitor.subscribe(applyState);
  return {
    network: {
      ...network,
      openTextSocket: (url, events) =>
        gate.guardSocket(events, (guarded) => network.openTextSocket(url, guarded)),
      openWebSocketPipe: (url, events) =>
        gate.guardSocket(events, (guarded) => network.openWebSocketPipe(url, guarded)),
      openWebRtcPipe: (stunUrl, events) =>
        gate.guardSocket(events, (guarded) => network.openWebRtcPipe(stunUrl, guarded)),
    },
    async fetch(url, init) {
      if (!networkMonitor.getState().isConnected) throw new TypeError('network is disconnected');
      const request = new AbortController();
      subscribeToAbort(init.signal, () => request.abort());
      pendingRequests.add(request);
      try {
        return await fetch(url, { ...init, signal: request.signal });
      } finally {
        pendingRequests.delete(request);
      }
    },
  };
}
