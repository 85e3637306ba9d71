import type { NetworkMonitor, NetworkState } from '@tuckloft/core/ports/network-monitor';
import * as Network from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

function toNetworkState({ isConnected, type }: Network.NetworkState): NetworkState {
  // Not `isInternetReachable`: a home network without internet access still reaches its node.
  return {
    isConnected: isConnected ?? false,
    isCellular: type === Network.NetworkStateType.CELLULAR,
  };
}

/** Listens for the life of the process. */
export async function createPhoneNetworkMonitor(): Promise<NetworkMonitor> {
  let lastState = await Network.getNetworkStateAsync();
  const store = createStore(() => toNetworkState(lastState));

  function publishState(state: Network.NetworkState): void {
    lastState = state;
    store.setState(toNetworkState(state));
  }

  Network.addNetworkStateListener((state) => {
    // Android repeats the state whenever a network's capabilities, such as its speed, change.
    if (!shallow(state, lastState)) publishState(state);
  });
  // A suspended app misses network events, and the system may have closed its sockets.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void Network.getNetworkStateAsync().then(publishState);
  });
  return { getState: store.getState, subscribe: store.subscribe };
}
