import { parsePairingLink } from '@tuckloft/core/rules/pairing-link';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AccountContext, useAccount } from '../../account/use-account';
import { Button } from '../../kit/Button';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/toast/use-toast';
import { useNodeMutation } from '../../queries/nodes';
import { lightColors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { claimNode } from '../pairing/claim-node';

const QR_CODE_SIZE = 200;

interface PairingCardProps {
  code: string;
  link: string;
}

export function PairingCard({ code, link }: PairingCardProps) {
  const isSignedIn = useContext(AccountContext) !== null;
  return (
    <View style={styles.card}>
      <Text role="heading" aria-level={2} variant="section" isCentered>
        Ready to pair
      </Text>
      <View accessible role="img" aria-label="Pairing QR code" style={styles.qrCode}>
        <QRCode value={link} size={QR_CODE_SIZE} ecl="L" />
      </View>
      <Text variant="largeCode" selectable isCentered>
        {code}
      </Text>
      <Text color="muted" isCentered>
        On your everyday phone, choose Add device, then scan or type this code.
      </Text>
      {isSignedIn && <ClaimButton code={code} link={link} />}
    </View>
  );
}

function ClaimButton({ code, link }: PairingCardProps) {
  const account = useAccount();
  const { showError } = useToast();
  const claim = useNodeMutation(() => claimNode(account, parsePairingLink(link) ?? code));
  return (
    <Button
      label="Pair with my account"
      isLoading={claim.isPending}
      onPress={() => claim.mutate(undefined, { onError: showError })}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', gap: spacing.gutter, width: '100%', maxWidth: sizes.dialogWidth },
  // Cameras need dark modules on a light margin, also in the dark theme.
  qrCode: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radii.notice,
    backgroundColor: lightColors.page,
  },
});
