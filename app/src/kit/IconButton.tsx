import { StyleSheet } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { radii, sizes } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Touchable } from './Touchable';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  color?: ColorRole;
  /** Draws a round tile behind the icon. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isFilled, isDisabled }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      feedback={isFilled ? 'fade' : 'highlight'}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: colors.tile }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
