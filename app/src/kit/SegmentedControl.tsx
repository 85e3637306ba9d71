import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { useColors, useIsDark } from '../theme/use-colors';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the whole control. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const selectedColor = useIsDark() ? colors.pressed : colors.page;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.tile }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedColor }]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text variant="detailStrong" color={color} isCentered style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.capsule },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: 3, borderRadius: radii.capsule },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});
