import type { SignedInDevice } from '@tuckloft/core/contract/models/user';
import { useNow } from '../../account/use-now';
import { DevicePicture } from '../../artwork/DevicePicture';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { formatDate, formatRelativeTime } from '../../format/format-date';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { IconButton } from '../../kit/IconButton';
import { ListRow } from '../../kit/ListRow';
import { Screen } from '../../kit/Screen';
import { useToast } from '../../kit/toast/use-toast';
import { useSignedInDevices, useSignOutDevice } from '../../queries/signed-in-devices';

export function SignedInDevicesScreen() {
  const query = useSignedInDevices();
  return (
    <Screen
      title="Signed-in devices"
      layout="grouped"
      banner={<OfflineBanner />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} errorTitle="Devices could not be loaded">
        {(devices) => <DeviceGroups devices={devices} />}
      </QueryContent>
    </Screen>
  );
}

function DeviceGroups({ devices }: { devices: SignedInDevice[] }) {
  const currentDevice = devices.find(({ isCurrent }) => isCurrent);
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);
  return (
    <>
      <FormGroup title="This device">
        {currentDevice && <SessionRow device={currentDevice} />}
      </FormGroup>
      <FormGroup
        title="Other devices"
        note="You get an email at each new sign-in. Sign out any device that you have lost or do not recognise."
      >
        {otherDevices.map((device) => (
          <SessionRow key={device.id} device={device} />
        ))}
        {otherDevices.length === 0 && <FormRow label="You are signed in nowhere else" />}
      </FormGroup>
    </>
  );
}

function SessionRow({ device }: { device: SignedInDevice }) {
  const nowMs = useNow();
  const dialogs = useDialogs();
  const { showError } = useToast();
  const signOutDevice = useSignOutDevice();
  const activity = device.isCurrent ? 'now' : formatRelativeTime(device.lastUsedAt, nowMs);

  async function confirmSignOut() {
    const isConfirmed = await dialogs.confirm({
      title: `Sign out ${device.name}?`,
      message: 'It loses access to your files, and its backups stop until it signs in again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) signOutDevice.mutate(device.id, { onError: showError });
  }

  return (
    <ListRow
      title={device.name}
      detail={`Active ${activity}\nSigned in ${formatDate(device.createdAt)}`}
      leading={<DevicePicture device={device} size={40} />}
      actions={
        !device.isCurrent && (
          <IconButton
            icon="signOut"
            color="danger"
            label={`Sign out ${device.name}`}
            isDisabled={signOutDevice.isPending}
            onPress={() => void confirmSignOut()}
          />
        )
      }
    />
  );
}
