import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { fontFamilies, textStyles } from '../theme/typography';
import { useColors } from '../theme/use-colors';
import { Icon } from './Icon';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible label, also shown as the placeholder. */
  label: string;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View style={[styles.capsule, { backgroundColor: colors.tile }]}>
      <Icon name="search" size={20} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
