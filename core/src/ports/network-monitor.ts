export interface NetworkState {
  /** True on any network, including one without internet access. */
  isConnected: boolean;
  isCellular: boolean;
}

export interface NetworkMonitor {
  getState(): NetworkState;
  /** Calls `listener` on every network change, even when the state compares equal. */
  subscribe(listener: (state: NetworkState) => void): () => void;
}
