import type { NetworkMonitor, NetworkState } from '@tuckloft/core/ports/network-monitor';

/** The Network Information API, which only Chromium has. */
type NavigatorWithConnection = Navigator & { connection?: EventTarget & { type?: string } };

export function createBrowserNetworkMonitor(): NetworkMonitor {
  const { connection }: NavigatorWithConnection = navigator;

  function getState(): NetworkState {
    return { isConnected: navigator.onLine, isCellular: connection?.type === 'cellular' };
  }

  return {
    getState,
    subscribe(listener) {
      const subscription = new AbortController();
      const options = { signal: subscription.signal };
      const notifyListener = () => listener(getState());
      let connectionType = connection?.type;
      window.addEventListener('online', notifyListener, options);
      window.addEventListener('offline', notifyListener, options);
      connection?.addEventListener(
        'change',
        () => {
          // The event also fires for every new estimate of speed, which is no change of network.
          if (connection.type !== connectionType) notifyListener();
          connectionType = connection.type;
        },
        options,
      );
      return () => subscription.abort();
    },
  };
}
