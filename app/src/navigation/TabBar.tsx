import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { radii } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { CountBadge } from './CountBadge';
import { useTabItems, type TabItem } from './use-tab-items';

export function TabBar(props: BottomTabBarProps) {
  const colors = useColors();
  const items = useTabItems(props);
  const { bottom, left, right } = props.insets;
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[
        styles.bar,
        { backgroundColor: colors.page, borderColor: colors.hairline },
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      {items.map((item) => (
        <TabButton key={item.name} {...item} />
      ))}
    </View>
  );
}

function TabButton({ label, accessibleLabel, icon, badge, isSelected, onPress }: TabItem) {
  const colors = useColors();
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={accessibleLabel}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      feedback="fade"
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.selected }]}>
        <Icon name={icon} color={color} />
        <View style={styles.badge}>{badge && <CountBadge {...badge} />}</View>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, maxWidth: 128, alignItems: 'center', gap: 1, paddingVertical: 6 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  badge: { position: 'absolute', top: -3, start: 32, width: 44, alignItems: 'flex-start' },
});
