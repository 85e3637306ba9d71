import { displayNameSchema } from '@tuckloft/core/contract/models/fields';
import { useUser } from '../../account/use-account';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useRenameUser, useUserRefresh } from '../../queries/user';

export function AccountGroup() {
  const user = useUser();
  const dialogs = useDialogs();
  const { openScreen } = useAppNavigation();
  const renameUser = useRenameUser();
  useUserRefresh();

  function promptForName() {
    void dialogs.prompt({
      title: 'Your name',
      message: 'People who share a device with you see it.',
      label: 'Name',
      confirmLabel: 'Save',
      initialValue: user.displayName,
      schema: displayNameSchema,
      onSubmit: renameUser.mutateAsync,
    });
  }

  return (
    <FormGroup title="Account">
      <FormRow label="Name" value={user.displayName} onPress={promptForName} />
      <FormRow label="Email" value={user.email} />
      <FormRow label="Signed-in devices" onPress={() => openScreen('SignedInDevices')} />
    </FormGroup>
  );
}
