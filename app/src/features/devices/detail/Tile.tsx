import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Icon } from '../../../kit/Icon';
import type { IconName } from '../../../kit/icon-names';
import { Text } from '../../../kit/Text';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { useLayout } from '../../../theme/use-layout';

const PRESSED_SCALE = 0.95;

interface TileProps {
  icon: IconName;
  title: string;
  caption: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A half-width button for a wrapping row. */
export function Tile({ icon, title, caption, isDisabled, onPress }: TileProps) {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={[styles.cell, hasLargeText && styles.fullWidth, scaleStyle]}>
      <Pressable
        role="button"
        disabled={isDisabled}
        onPress={onPress}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
        onPressOut={() => scale.set(withSpring(1))}
        style={[styles.tile, { backgroundColor: colors.surface }, isDisabled && styles.disabled]}
      >
        <Icon name={icon} size={26} color={isDisabled ? 'muted' : 'accent'} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        </View>
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  fullWidth: { flexBasis: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 80,
    padding: spacing.sm,
    paddingStart: spacing.gutter,
    borderRadius: radii.tile,
  },
  disabled: { opacity: 0.6 },
  text: { flex: 1 },
});
