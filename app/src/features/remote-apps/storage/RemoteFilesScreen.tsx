import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { RemoteSession } from '@tuckloft/core/remote-apps/remote-app-service';
import { isWithinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { useMemo } from 'react';
import { ErrorState } from '../../../kit/ErrorState';
import type { ScreenParams, ScreenProps } from '../../../navigation/screen-params';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { usePlatform } from '../../../platform/use-platform';
import { FileBrowser } from '../../files/browser/FileBrowser';
import { showFolderScreen } from '../../files/browser/show-folder-screen';
import { SessionFailure } from '../session/SessionFailure';
import { RemoteSessionGate } from '../session/RemoteSessionGate';
import { createRemoteSource } from './remote-source';

export function RemoteFilesScreen({ navigation, route }: ScreenProps<'RemoteFiles'>) {
  const { nodeId, remoteAppId, path = ROOT_PATH } = route.params;

  function showFolder(folderPath: string) {
    showFolderScreen<ScreenParams['RemoteFiles']>(navigation, {
      name: route.name,
      params: { nodeId, remoteAppId, path: folderPath },
      isDescendant: isWithinPath(folderPath, path),
      matchesParams: (candidate) =>
        candidate?.remoteAppId === remoteAppId && (candidate.path ?? ROOT_PATH) === folderPath,
    });
  }

  return (
    <RemoteSessionGate nodeId={nodeId} remoteAppId={remoteAppId}>
      {(session) => <RemoteFileBrowser session={session} path={path} onNavigate={showFolder} />}
    </RemoteSessionGate>
  );
}

interface RemoteFileBrowserProps {
  session: RemoteSession;
  path: string;
  onNavigate(path: string): void;
}

function RemoteFileBrowser({ session, path, onNavigate }: RemoteFileBrowserProps) {
  const { remoteApp } = session;
  const { localFiles } = usePlatform().files;
  const { goBack } = useAppNavigation();
  const source = useMemo(() => createRemoteSource(session, localFiles), [session, localFiles]);

  return (
    <FileBrowser
      source={source}
      path={path}
      onNavigate={onNavigate}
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
