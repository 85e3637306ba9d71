import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../kit/Icon';
import { Text } from '../../../kit/Text';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';

export function DropOverlay({ folderName }: { folderName: string }) {
  const { accent } = useColors();
  return (
    <View style={[styles.frame, { borderColor: accent }]}>
      <View style={[styles.capsule, { backgroundColor: accent }]}>
        <Icon name="upload" size={20} color="onAccent" />
        <Text variant="bodyStrong" color="onAccent" numberOfLines={1} style={styles.label}>
          Drop to upload to {folderName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: spacing.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.group,
    borderWidth: 2,
    borderRadius: radii.notice,
    pointerEvents: 'none',
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.group,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});
