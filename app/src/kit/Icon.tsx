import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { useColors } from '../theme/use-colors';
import { Glyph } from './Glyph';
import type { IconName } from './icon-names';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A colour value that replaces `color`, such as one of `categoryColors`. */
  tint?: string;
}

/** A decorative icon. The control around it carries the accessible label. */
export function Icon({ name, size = 24, color = 'text', tint }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Glyph name={name} size={size} tint={tint ?? colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
