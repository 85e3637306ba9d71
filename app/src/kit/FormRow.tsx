import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { useLayout } from '../theme/use-layout';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface FormRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  /** Makes the row an action: its label takes this colour, and it has no chevron. */
  tone?: 'accent' | 'danger';
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: (event: GestureResponderEvent) => void;
}

/** A row of a `FormGroup`: the label first, then a value, control or chevron. */
export function FormRow({
  label,
  detail,
  value,
  icon,
  tone,
  isDisabled,
  onPress,
  trailing = onPress && !tone ? <Icon name="chevronRight" size={20} color="muted" /> : null,
  ...accessibilityProps
}: FormRowProps) {
  const { hasLargeText } = useLayout();
  const hasTrailingValue = Boolean(value) && !hasLargeText;
  const rowStyle = [styles.row, hasLargeText && styles.wrapping];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={tone ?? 'muted'} />}
      <View
        style={[
          hasTrailingValue ? styles.textBesideValue : styles.text,
          hasLargeText && styles.largeText,
        ]}
      >
        <Text color={tone}>{label}</Text>
        {value && hasLargeText ? <Text color="muted">{value}</Text> : null}
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {hasTrailingValue ? (
        <Text color="muted" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.minRowHeight,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  // With large text, a wide trailing button wraps under the label.
  wrapping: { flexWrap: 'wrap' },
  largeText: { minWidth: '50%' },
  text: { flex: 1 },
  textBesideValue: { flexGrow: 1, maxWidth: '65%' },
  value: { flexShrink: 1, minWidth: 0, marginStart: 'auto', textAlign: 'right' },
});
