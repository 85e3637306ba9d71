import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={48} color="muted" />
      <Text role="heading" aria-level={2} variant="section" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="muted" isCentered>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    padding: spacing.section,
  },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.gutter },
});
