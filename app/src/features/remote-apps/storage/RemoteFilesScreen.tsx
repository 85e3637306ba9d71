import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { RemoteSession } from '@tuckloft/core/remote-apps/remote-app-service';
import { ROOT_PATH } from '@tuckloft/core/rules/paths';
import { useMemo } from 'react';
import { ErrorState } from '../../../kit/ErrorState';
import type { ScreenProps } from '../../../navigation/screen-params';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { usePlatform } from '../../../platform/use-platform';
import { FileBrowser } from '../../files/browser/FileBrowser';
import { SessionFailure } from '../session/SessionFailure';
import { SessionGate } from '../session/SessionGate';
import { createRemoteSource } from './remote-source';

export function RemoteFilesScreen({ route }: ScreenProps<'RemoteFiles'>) {
  const { nodeId, remoteAppId, path = ROOT_PATH } = route.params;
  return (
    <SessionGate nodeId={nodeId} remoteAppId={remoteAppId}>
      {(session) => <RemoteFileBrowser session={session} path={path} />}
    </SessionGate>
  );
}

function RemoteFileBrowser({ session, path }: { session: RemoteSession; path: string }) {
  const { remoteApp } = session;
  const { localFiles } = usePlatform().files;
  const { pushScreen, goBack } = useAppNavigation();
  const source = useMemo(() => createRemoteSource(session, localFiles), [session, localFiles]);

  return (
    <FileBrowser
      source={source}
      path={path}
      onNavigate={(newPath) =>
        pushScreen('RemoteFiles', {
          nodeId: remoteApp.nodeId,
          remoteAppId: remoteApp.id,
          path: newPath,
        })
      }
      onExit={goBack}
      renderError={(error, retry) =>
        hasErrorCode(error, 'not_found', 'forbidden') ? (
          <ErrorState title="This folder could not be opened" error={error} onRetry={retry} />
        ) : (
          <SessionFailure remoteApp={remoteApp} error={error} onRetry={retry} />
        )
      }
    />
  );
}
