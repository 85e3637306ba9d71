import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { fontFamilies, textStyles } from '../theme/typography';
import { useColors } from '../theme/use-colors';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** A muted note under the field. `error` replaces it. */
  hint?: string;
  error?: string;
  /** Shows large monospace text without autocorrection, for sign-in and pairing codes. */
  isCode?: boolean;
  /** A control at the end of the field, such as a unit or a button. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** An outlined field with its label and error. Forms use it through `FormField`. */
export function TextField({
  label,
  hint,
  error,
  isCode,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <View style={styles.field}>
      <Text variant="detailStrong" color="muted" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.outline,
          { borderColor },
          isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          aria-label={label}
          autoCorrect={isCode ? false : undefined}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isCode && styles.code, { color: colors.text }, style]}
          {...inputProps}
        />
        {accessory}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.input,
  },
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: {
    fontFamily: fontFamilies.monospace,
    fontSize: textStyles.largeCode.fontSize,
    letterSpacing: textStyles.largeCode.letterSpacing,
  },
});
