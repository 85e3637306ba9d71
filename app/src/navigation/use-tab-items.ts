import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../account/use-account';
import { tabs, type TabDefinition } from './tabs';

export interface TabBadge {
  count: number;
  state: 'active' | 'failed';
}

export interface TabItem extends TabDefinition {
  isSelected: boolean;
  badge: TabBadge | null;
  accessibleLabel: string;
  onPress(): void;
}

/** The items of the tab bar and of the sidebar. */
export function useTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  const transfersBadge = useTransfersBadge();
  return tabs.map((tab, index) => {
    const isSelected = state.index === index;
    const badge = tab.name === 'TransfersTab' ? transfersBadge : null;
    return {
      ...tab,
      isSelected,
      badge,
      accessibleLabel: badge ? `${tab.label}, ${badge.count} ${badge.state}` : tab.label,
      onPress() {
        // The selected tab's stack handles this event by returning to its first screen.
        const target = state.routes[index]?.key;
        const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
        if (!isSelected && !event.defaultPrevented) navigation.navigate(tab.name);
      },
    };
  });
}

function useTransfersBadge(): TabBadge | null {
  const { queued, running, failed } = useStore(
    useAccount().transfers.store,
    useShallow((state) => state.summary.countByState),
  );
  if (queued + running > 0) return { count: queued + running, state: 'active' };
  return failed > 0 ? { count: failed, state: 'failed' } : null;
}
