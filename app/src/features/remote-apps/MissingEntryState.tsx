import { EmptyState } from '../../kit/EmptyState';
import { ErrorState } from '../../kit/ErrorState';
import { LoadingState } from '../../kit/LoadingState';
import type { useRemoteApps } from './remote-app-queries';

/** Explains why `list` does not hold the entry that a screen was opened for. */
export function MissingEntryState({ list }: { list: ReturnType<typeof useRemoteApps> }) {
  if (list.isPending || list.isFetching) return <LoadingState />;
  if (list.error)
    return (
      <ErrorState title="The app could not be loaded" error={list.error} onRetry={list.refetch} />
    );
  return (
    <EmptyState
      icon="apps"
      title="This app was deleted"
      message="Go back to see your other remote apps."
    />
  );
}
