import { Screen } from '../../../kit/Screen';
import type { ScreenProps } from '../../../navigation/screen-params';
import { MissingEntryState } from '../MissingEntryState';
import { useRemoteApps } from '../remote-app-queries';
import { RemoteAppForm } from './RemoteAppForm';

export function AddRemoteAppScreen({ route }: ScreenProps<'AddRemoteApp'>) {
  return <RemoteAppForm nodeId={route.params.nodeId} />;
}

export function EditRemoteAppScreen({ route }: ScreenProps<'EditRemoteApp'>) {
  const { nodeId, remoteAppId } = route.params;
  const list = useRemoteApps(nodeId);
  const saved = list.data?.remoteApps.find(({ id }) => id === remoteAppId);
  if (saved) return <RemoteAppForm key={saved.id} nodeId={nodeId} saved={saved} />;
  return (
    <Screen title="Edit remote app">
      <MissingEntryState list={list} />
    </Screen>
  );
}
