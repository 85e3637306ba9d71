import { parsePairingLink, type PairingLink } from '@tuckloft/core/rules/pairing-link';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ShortCodeForm } from '../../components/ShortCodeForm';
import { FormIntro } from '../../kit/FormIntro';
import { Screen } from '../../kit/Screen';
import { Text } from '../../kit/Text';
import type { ScreenProps } from '../../navigation/screen-params';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { usePlatform } from '../../platform/use-platform';
import { useNodeMutation } from '../../queries/nodes';
import { spacing } from '../../theme/metrics';
import { claimNode } from './claim-node';
import { ScanButton } from './ScanButton';
import { ServeCommand } from './ServeCommand';

export function PairingScreen({ route }: ScreenProps<'Pairing'>) {
  const account = useAccount();
  const { qrScanner } = usePlatform();
  const { replaceScreen } = useAppNavigation();
  const claim = useNodeMutation((source: string | PairingLink) => claimNode(account, source));
  // A link from another app only fills in the code; the user still confirms it.
  const openedLink = parsePairingLink(route.params?.link ?? '');

  async function pairNode(source: string | PairingLink) {
    const node = await claim.mutateAsync(source);
    replaceScreen('DeviceDetail', { nodeId: node.id });
  }

  return (
    <Screen layout="form" banner={<OfflineBanner detail="Pairing needs a connection." />}>
      <FormIntro
        icon="link"
        title="Pair a device"
        message={`${qrScanner ? 'Scan or type' : 'Type'} the code that your storage device shows. A code works for 10 minutes.`}
      />
      <ShortCodeForm
        label="Pairing code"
        submitLabel="Pair device"
        initialCode={openedLink?.code}
        onSubmit={(code) => pairNode(code === openedLink?.code ? openedLink : code)}
      />
      {qrScanner && <ScanButton scanner={qrScanner} onScan={pairNode} />}
      <View style={styles.help}>
        <Text variant="detail" color="muted">
          No code yet? Run this on the computer that will hold your files:
        </Text>
        <ServeCommand />
        <Text variant="detail" color="muted">
          On a spare phone, open Tuckloft and choose “Use this device as storage”.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { gap: spacing.sm, marginTop: spacing.gutter },
});
