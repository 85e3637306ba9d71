import { displayNameSchema } from '@tuckloft/core/contract/models/fields';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../account/use-account';
import { Avatar } from '../../components/Avatar';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { Text } from '../../kit/Text';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useRenameUser, useUserRefresh } from '../../queries/user';
import { spacing } from '../../theme/metrics';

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
      <View style={styles.profile}>
        <Avatar name={user.displayName} size="card" />
        <View style={styles.identity}>
          <Text variant="title">{user.displayName}</Text>
          <Text variant="detail" color="muted" selectable>
            {user.email}
          </Text>
        </View>
      </View>
      <FormRow icon="person" label="Change name" onPress={promptForName} />
      <FormRow
        icon="devices"
        label="Signed-in devices"
        onPress={() => openScreen('SignedInDevices')}
      />
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
  identity: { flex: 1 },
});
