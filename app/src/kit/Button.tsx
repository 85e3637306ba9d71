import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorRole } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  quiet: { background: 'tile', foreground: 'text' },
  danger: { background: 'tile', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

/** An action that a notice, toast or empty state offers as a button. */
export interface ButtonAction {
  label: string;
  onPress(event: GestureResponderEvent): void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A capsule button. It stretches across a column unless `style` or its parent aligns it. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isLoading,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback={background ? 'fade' : 'highlight'}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && (
        <View aria-hidden>
          <Spinner color={foreground} />
        </View>
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={size === 'small' ? 'detailStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.group },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter },
  label: { flexShrink: 1 },
});
