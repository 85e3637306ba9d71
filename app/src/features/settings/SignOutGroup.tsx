import { emailSchema } from '@tuckloft/core/contract/models/fields';
import { formatCount } from '@tuckloft/core/format/format-count';
import { useAccount } from '../../account/use-account';
import { useClient } from '../../account/use-client';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { useToast } from '../../kit/toast/use-toast';

export function SignOutGroup() {
  const client = useClient();
  const { transfers, userStore } = useAccount();
  const dialogs = useDialogs();
  const { showError } = useToast();

  async function confirmSignOut() {
    const { queued, running, paused, failed } = transfers.store.getState().summary.countByState;
    const unfinishedCount = queued + running + paused + failed;
    const transferWarning =
      unfinishedCount > 0
        ? `${formatCount(unfinishedCount, 'unfinished transfer')} will be dropped. `
        : '';
    const isConfirmed = await dialogs.confirm({
      title: 'Sign out?',
      message: `${transferWarning}Backup stops, and saved passwords, drafts and thumbnails are cleared from here. Files on your storage devices stay.`,
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await client.signOut();
  }

  function confirmDeletion() {
    const { email } = userStore.getState().user;
    void dialogs.prompt({
      title: 'Delete your account?',
      message:
        'Your devices are unpaired, their members lose access, and Plus ends. Files stay on the devices’ disks. This cannot be undone. Type your email to confirm.',
      label: 'Email',
      confirmLabel: 'Delete account',
      isDestructive: true,
      keyboardType: 'email-address',
      schema: emailSchema.refine((typedEmail) => typedEmail === email, `Type ${email} to confirm`),
      onSubmit: () => client.deleteAccount(),
    });
  }

  return (
    <FormGroup>
      <FormRow
        tone="danger"
        icon="signOut"
        label="Sign out"
        onPress={() => void confirmSignOut().catch(showError)}
      />
      <FormRow
        tone="danger"
        icon="deleteForever"
        label="Delete account"
        onPress={confirmDeletion}
      />
    </FormGroup>
  );
}
