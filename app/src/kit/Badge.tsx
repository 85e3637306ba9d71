import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: 'muted' | 'accent' | 'good' | 'warning' | 'danger';
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tile }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.badge,
  },
});
