import { parsePairingLink, type PairingLink } from '@tuckloft/core/rules/pairing-link';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../kit/Sheet';
import { Text } from '../../kit/Text';
import { darkColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import type { QrScanner } from './qr-scanner';

interface ScannerSheetProps {
  scanner: QrScanner;
  /** Called once, for the first pairing code seen. */
  onScan(link: PairingLink): void;
  onClose(): void;
}

export function ScannerSheet({ scanner, onScan, onClose }: ScannerSheetProps) {
  const hasScanned = useRef(false);
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text: string) {
    const link = parsePairingLink(text);
    if (!link) {
      setHasSeenOtherCode(true);
    } else if (!hasScanned.current) {
      hasScanned.current = true;
      onScan(link);
    }
  }

  return (
    <Sheet title="Scan QR code" onClose={onClose}>
      <View style={styles.viewfinder}>
        <scanner.Viewfinder onScan={handleScan} />
        <View style={styles.guide} />
      </View>
      <Text aria-live="polite" color={hasSeenOtherCode ? 'warning' : 'muted'} isCentered>
        {hasSeenOtherCode
          ? 'That is not a Tuckloft pairing code. Scan the one on your storage device.'
          : 'Point the camera at the code on your storage device.'}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.notice,
    backgroundColor: darkColors.page,
  },
  guide: {
    position: 'absolute',
    inset: '16%',
    borderWidth: 3,
    borderColor: darkColors.text,
    borderRadius: radii.dialog,
    pointerEvents: 'none',
  },
});
