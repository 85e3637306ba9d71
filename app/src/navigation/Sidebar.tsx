import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { findFocusedRoute } from '@react-navigation/native';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Mark } from '../artwork/Mark';
import { DeviceSwitcher } from '../features/spaces/DeviceSwitcher';
import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { radii, sizes, spacing } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { CountBadge } from './CountBadge';
import { useTabItems, type TabItem } from './use-tab-items';

export function Sidebar(props: BottomTabBarProps) {
  const items = useTabItems(props);
  const screenParams: { nodeId?: string } | undefined = findFocusedRoute(props.state)?.params;
  return <SidebarPanel items={items} screenNodeId={screenParams?.nodeId} {...props.insets} />;
}

type SidebarPanelProps = BottomTabBarProps['insets'] & {
  items: TabItem[];
  screenNodeId: string | undefined;
};

/** Memoized, because the navigator renders its tab bar again for every screen that opens. */
const SidebarPanel = memo(function SidebarPanel(props: SidebarPanelProps) {
  const { items, screenNodeId, top, bottom, left } = props;
  const colors = useColors();
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { backgroundColor: colors.surface, borderColor: colors.hairline },
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <Mark size={28} />
          <Text variant="title">Tuckloft</Text>
        </View>
        <View role="tablist" aria-label="Sections" style={styles.tabs}>
          {items.map((item) => (
            <SidebarRow key={item.name} {...item} />
          ))}
        </View>
        <DeviceSwitcher
          currentTab={items.find((item) => item.isSelected)?.name}
          screenNodeId={screenNodeId}
        />
      </ScrollView>
    </View>
  );
});

function SidebarRow({ label, accessibleLabel, icon, badge, isSelected, onPress }: TabItem) {
  const colors = useColors();
  return (
    <Touchable
      role="tab"
      aria-label={accessibleLabel}
      aria-selected={isSelected}
      feedback={isSelected ? 'fade' : 'highlight'}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: colors.tile }]}
    >
      <Icon name={icon} size={22} color={isSelected ? 'accent' : 'muted'} />
      <Text variant={isSelected ? 'bodyStrong' : 'body'} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {badge && <CountBadge {...badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebarWidth, borderEndWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 9, padding: 9 },
  tabs: { flexGrow: 1, gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  label: { flex: 1 },
});
