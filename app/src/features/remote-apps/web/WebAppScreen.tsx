import { EmptyState } from '../../../kit/EmptyState';
import { Screen } from '../../../kit/Screen';
import type { ScreenProps } from '../../../navigation/screen-params';
import { usePlatform } from '../../../platform/use-platform';
import { CloseButton } from '../CloseButton';
import { useRemoteApps } from '../remote-app-queries';
import { RemoteSessionGate } from '../session/RemoteSessionGate';
import { WebAppView } from './WebAppView';

export function WebAppScreen({ route }: ScreenProps<'WebApp'>) {
  const { nodeId, remoteAppId } = route.params;
  const { requiresAppOrigin } = usePlatform().remoteApps;
  const appsUrl = useRemoteApps(nodeId).data?.appsUrl;
  const appOrigin = appsUrl?.replace('*', remoteAppId) ?? null;

  if (requiresAppOrigin && appsUrl === null) {
    return (
      <Screen layout="scroll" leading={<CloseButton />}>
        <EmptyState
          icon="phone"
          title="Open it on your phone"
          message="Your server is not set up to show web apps in a browser. They open in the Tuckloft app on any phone or tablet."
        />
      </Screen>
    );
  }
  return (
    <RemoteSessionGate nodeId={nodeId} remoteAppId={remoteAppId} leading={<CloseButton />}>
      {(session) => <WebAppView session={session} appOrigin={appOrigin} />}
    </RemoteSessionGate>
  );
}
