import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '../../../kit/IconButton';
import { Text } from '../../../kit/Text';
import { sizes, spacing } from '../../../theme/metrics';
import { fontFamilies, textStyles } from '../../../theme/typography';
import { useColors } from '../../../theme/use-colors';
import { useLayout } from '../../../theme/use-layout';

interface FieldRowProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  onChangeText?(text: string, previousText: string): void;
}

/** A row of a `FormGroup` with its label at the left and a text value of the form at the right. */
export function FieldRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  secureTextEntry,
  onChangeText,
  onBlur,
  ...inputProps
}: FieldRowProps<Values, Output>) {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isStacked = useLayout().hasLargeText || inputProps.multiline;

  return (
    <View style={isFocused && { backgroundColor: colors.hovered }}>
      <View style={!isStacked && styles.row}>
        <Text
          color={isFocused ? 'accent' : 'text'}
          style={isStacked ? styles.stackedLabel : styles.label}
          aria-hidden
        >
          {label}
        </Text>
        <View style={[styles.row, !isStacked && styles.fill]}>
          <TextInput
            ref={field.ref}
            aria-label={label}
            value={field.value}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            secureTextEntry={secureTextEntry && !isRevealed}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            onChangeText={(text) => {
              field.onChange(text);
              onChangeText?.(text, field.value);
            }}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              field.onBlur();
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
            {...inputProps}
          />
          {secureTextEntry && (
            <IconButton
              icon={isRevealed ? 'hide' : 'show'}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              color="muted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </View>
      </View>
      {fieldState.error && (
        <Text role="alert" aria-live="polite" variant="detail" color="danger" style={styles.error}>
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  label: { minWidth: 112, paddingStart: spacing.gutter },
  stackedLabel: { paddingStart: spacing.gutter, paddingTop: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.minRowHeight,
    paddingHorizontal: spacing.gutter,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    height: 112,
    paddingVertical: spacing.sm,
    fontFamily: fontFamilies.monospace,
    fontSize: textStyles.caption.fontSize,
    textAlignVertical: 'top',
  },
  error: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
