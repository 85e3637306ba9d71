import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { darkColors, lightColors, type ColorRole, type Colors } from '../theme/colors';
import { textStyles, type TextVariant } from '../theme/typography';
import { useIsDark } from '../theme/use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Uses digits of equal width, for figures that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const colorStyles = useIsDark() ? darkStyles : lightStyles;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

/** In a browser, an inline style is compiled again on every render. */
function createColorStyles(colors: Colors) {
  return StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
  );
}

const lightStyles = createColorStyles(lightColors);
const darkStyles = createColorStyles(darkColors);
const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
