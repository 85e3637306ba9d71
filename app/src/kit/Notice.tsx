import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { useLayout } from '../theme/use-layout';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Text } from './Text';

const TONES = {
  info: { icon: 'info', color: 'muted' },
  good: { icon: 'success', color: 'good' },
  warning: { icon: 'warning', color: 'warning' },
  danger: { icon: 'error', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorRole }>;

/** Alpha channel, in hex, of the tone's colour behind the text. */
const TINT_ALPHA = '1F';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonAction;
  /** Adds the page gutter, for use outside a padded column. */
  isInset?: boolean;
}

/** An inline status message, such as the Offline banner. */
export function Notice({ message, title, tone = 'info', icon, action, isInset }: NoticeProps) {
  const { color, icon: toneIcon } = TONES[tone];
  const backgroundColor = useColors()[color] + TINT_ALPHA;
  const { hasLargeText } = useLayout();
  const button = action && (
    <Button
      variant="plain"
      size="small"
      style={hasLargeText ? styles.stackedAction : styles.action}
      {...action}
    />
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, isInset && styles.inset, { backgroundColor }]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={color} />
      <View style={styles.text}>
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="detail">{message}</Text>
        {hasLargeText && button}
      </View>
      {!hasLargeText && button}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.xs,
    borderRadius: radii.notice,
  },
  inset: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  text: { flex: 1, padding: spacing.md },
  action: { maxWidth: '45%' },
  stackedAction: { alignSelf: 'flex-start', marginStart: -spacing.gutter },
});
