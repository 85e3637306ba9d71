import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DevicePicture } from '../../artwork/DevicePicture';
import { Text } from '../../kit/Text';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { ServeCommand } from '../pairing/ServeCommand';

interface NoDevicesStateProps {
  /** The buttons under the steps. */
  children: ReactNode;
}

export function NoDevicesState({ children }: NoDevicesStateProps) {
  return (
    <View style={styles.state}>
      <View>
        <View style={styles.pictures}>
          <DevicePicture device={{ platform: 'nas', name: '' }} size={60} />
          <DevicePicture device={{ platform: 'linux', name: '' }} size={112} />
          <DevicePicture device={{ platform: 'ios', name: '' }} size={60} />
        </View>
        <Text role="heading" aria-level={2} variant="section" isCentered>
          No storage device yet
        </Text>
      </View>
      <View style={styles.steps}>
        <PairingStep number={1} text="Choose a computer that can stay switched on." />
        <PairingStep number={2} text="Start Tuckloft on it:">
          <ServeCommand />
        </PairingStep>
        <PairingStep number={3} text="Add it here with the code that it shows." />
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

function PairingStep(props: { number: number; text: string; children?: ReactNode }) {
  const colors = useColors();
  return (
    <View style={styles.step}>
      <View style={[styles.number, { backgroundColor: colors.tile }]}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
          {props.number}
        </Text>
      </View>
      <View style={styles.stepText}>
        <Text>{props.text}</Text>
        {props.children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.group,
    width: '100%',
    maxWidth: sizes.formWidth,
    paddingHorizontal: spacing.group,
  },
  pictures: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  steps: { gap: spacing.gutter },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  stepText: { flex: 1, gap: spacing.sm },
  buttons: { gap: spacing.sm },
});
