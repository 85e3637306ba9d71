import { useIsOffline } from '../../account/use-is-offline';
import { EmptyState } from '../../kit/EmptyState';
import { LoadingState } from '../../kit/LoadingState';
import { useRefreshNodes } from '../../queries/nodes';

/** Shown until the node list has been fetched once on this device. */
export function NodesPendingState() {
  const refreshNodes = useRefreshNodes();
  if (!useIsOffline()) return <LoadingState />;
  return (
    <EmptyState
      icon="offline"
      title="The server cannot be reached"
      message="Check your connection. Your devices appear as soon as it answers."
      action={{ label: 'Retry', onPress: () => void refreshNodes() }}
    />
  );
}
