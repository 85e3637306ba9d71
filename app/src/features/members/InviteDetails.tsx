import type { Invite } from '@tuckloft/core/contract/models/membership';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { formatDate } from '../../format/format-date';
import { Button } from '../../kit/Button';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/toast/use-toast';
import { useCopyText } from '../../kit/use-copy-text';
import { formatInviteUrl } from '../../navigation/app-urls';
import { usePlatform } from '../../platform/use-platform';
import { useCancelInvite } from '../../queries/invites';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { ACCESS_LABELS } from './access-options';

interface InviteDetailsProps {
  node: StorageNode;
  invite: Invite;
  onCancelled(): void;
}

export function InviteDetails({ node, invite, onCancelled }: InviteDetailsProps) {
  const colors = useColors();
  const dialogs = useDialogs();
  const copyText = useCopyText();
  const { hubUrl } = useAccount();
  const { shareText } = usePlatform();
  const { showError } = useToast();
  const cancelInvite = useCancelInvite(node.id);

  const message = [
    `${node.ownerName} invited you to ${node.name} on Tuckloft.`,
    `Server: ${hubUrl}`,
    `Invitation code: ${invite.code}`,
    `In a browser: ${formatInviteUrl(hubUrl, invite.code)}`,
  ].join('\n');

  async function confirmCancellation() {
    const isConfirmed = await dialogs.confirm({
      title: 'Cancel this invitation?',
      message: 'Its code stops working.',
      confirmLabel: 'Cancel invitation',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed)
      cancelInvite.mutate(invite.code, { onSuccess: onCancelled, onError: showError });
  }

  return (
    <>
      <View style={[styles.card, { backgroundColor: colors.raised }]}>
        <Text variant="largeCode" selectable isCentered>
          {invite.code}
        </Text>
        <Text variant="detail" color="muted" isCentered>
          {ACCESS_LABELS[invite.access]} · Works once, until {formatDate(invite.expiresAt)}
        </Text>
      </View>
      <Text variant="detail" color="muted" isCentered>
        They choose “I have an invitation” when signing in, or on Devices.
      </Text>
      <View style={styles.buttons}>
        {shareText ? (
          <Button
            icon="share"
            label="Share"
            onPress={() => void shareText(message).catch(showError)}
          />
        ) : (
          <Button
            icon="link"
            label="Copy invitation"
            onPress={() => copyText(message, 'Invitation copied')}
          />
        )}
        <Button
          variant="quiet"
          icon="copy"
          label="Copy code"
          onPress={() => copyText(invite.code, 'Code copied')}
        />
        <Button
          variant="danger"
          label="Cancel invitation"
          isLoading={cancelInvite.isPending}
          onPress={() => void confirmCancellation()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingVertical: spacing.group,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.notice,
  },
  buttons: { gap: spacing.sm },
});
