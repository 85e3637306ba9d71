import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../theme/use-colors';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `highlight` tints a control that has no background; `fade` dims one that has. */
  feedback?: 'highlight' | 'fade';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** The base of every control: a button with hovered, pressed and disabled states. */
export function Touchable({ feedback = 'highlight', style, ...pressableProps }: TouchableProps) {
  const colors = useColors();
  const [isHovered, setIsHovered] = useState(false);

  function getFeedbackStyle(isPressed: boolean): StyleProp<ViewStyle> {
    if (pressableProps.disabled) return styles.disabled;
    if (!isPressed && !isHovered) return null;
    if (feedback === 'fade') return isPressed ? styles.pressed : styles.hovered;
    return { backgroundColor: isPressed ? colors.pressed : colors.hovered };
  }

  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [style, getFeedbackStyle(pressed)]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
