import { OfflineBanner } from '../../components/OfflineBanner';
import { ShortCodeForm } from '../../components/ShortCodeForm';
import { FormIntro } from '../../kit/FormIntro';
import { Screen } from '../../kit/Screen';
import type { ScreenProps } from '../../navigation/screen-params';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useAcceptInvite } from '../../queries/nodes';

export function JoinDeviceScreen({ route }: ScreenProps<'JoinDevice'>) {
  const { replaceScreen } = useAppNavigation();
  const acceptInvite = useAcceptInvite();

  async function joinNode(code: string) {
    const { node } = await acceptInvite.mutateAsync(code);
    replaceScreen('DeviceDetail', { nodeId: node.id });
  }

  return (
    <Screen layout="form" banner={<OfflineBanner detail="Joining needs a connection." />}>
      <FormIntro
        icon="people"
        title="Join a device"
        message="Enter the code from the person who invited you. Their device then appears in your list."
      />
      <ShortCodeForm
        label="Invitation code"
        submitLabel="Join"
        initialCode={route.params?.inviteCode}
        onSubmit={joinNode}
      />
    </Screen>
  );
}
