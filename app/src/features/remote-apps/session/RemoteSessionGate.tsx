import type { RemoteSession } from '@tuckloft/core/remote-apps/remote-app-service';
import type { ReactNode } from 'react';
import { useIsOffline } from '../../../account/use-is-offline';
import { EmptyState } from '../../../kit/EmptyState';
import { LoadingState } from '../../../kit/LoadingState';
import { Screen } from '../../../kit/Screen';
import { MissingEntryState } from '../MissingEntryState';
import { useRemoteApps, useRemoteSession } from '../remote-app-queries';
import { SessionFailure } from './SessionFailure';

interface RemoteSessionGateProps {
  nodeId: string;
  remoteAppId: string;
  /** Replaces the Back button while the gate shows its own screen. */
  leading?: ReactNode;
  children(session: RemoteSession): ReactNode;
}

/** Shows each connection state until the entry is connected, and then the screen that `children` returns. */
export function RemoteSessionGate({
  nodeId,
  remoteAppId,
  leading,
  children,
}: RemoteSessionGateProps) {
  const isOffline = useIsOffline();
  const list = useRemoteApps(nodeId);
  const remoteApp = list.data?.remoteApps.find(({ id }) => id === remoteAppId);
  const { data: session, error, refetch } = useRemoteSession(remoteApp);
  if (session) return children(session);

  function renderState() {
    if (isOffline) {
      return (
        <EmptyState
          icon="offline"
          title="Offline"
          message="Remote apps open when you are back online."
        />
      );
    }
    if (!remoteApp) return <MissingEntryState list={list} />;
    if (!error) return <LoadingState message={`Connecting to ${remoteApp.host}…`} />;
    return <SessionFailure remoteApp={remoteApp} error={error} onRetry={refetch} />;
  }

  return (
    <Screen layout="scroll" title={remoteApp?.name} leading={leading}>
      {renderState()}
    </Screen>
  );
}
