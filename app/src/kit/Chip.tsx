import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  isSelected: boolean;
}

/** One choice of a filter. Put chips in a container with `role="radiogroup"`. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      feedback="fade"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.capsule, { backgroundColor: isSelected ? colors.text : colors.tile }]}>
        <Text variant="detailStrong" color={isSelected ? 'page' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.capsule },
  capsule: { paddingHorizontal: 14, paddingVertical: 6, borderRadius: radii.capsule },
});
