import { useIsFocused } from '@react-navigation/native';

const POLL_INTERVAL_MS = 10_000;

/** Query options for data that other people change: it is refetched while its screen is in front. */
export function useFocusedPolling() {
  return { subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}
