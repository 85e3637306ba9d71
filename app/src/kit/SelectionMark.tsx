import { StyleSheet, View } from 'react-native';
import { lightColors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  /** Pins the mark to the top right of a cell, with a ring that shows on any picture. */
  isOverlay?: boolean;
}

/** Decorative: the row or cell around it carries `aria-checked`. */
export function SelectionMark({ isSelected, isOverlay }: SelectionMarkProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.mark,
        { borderColor: colors.muted },
        isOverlay && { backgroundColor: lightColors.pressed },
        isSelected && { backgroundColor: colors.accent, borderColor: colors.accent },
        isOverlay && styles.overlay,
      ]}
    >
      {isSelected && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.capsule,
    pointerEvents: 'none',
  },
  overlay: {
    position: 'absolute',
    top: 6,
    right: 6,
    borderColor: lightColors.page,
    boxShadow: `0 0 3px 1px ${lightColors.scrim}`,
  },
});
