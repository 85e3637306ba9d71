import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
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
  const pressTab = useLatestCallback((tab: TabDefinition, index: number) => {
    // The selected tab's stack handles this event by returning to its first screen.
    const target = state.routes[index]?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) navigation.navigate(tab.name);
  });
  return useMemo(
    () =>
      tabs.map((tab, index) => {
        const badge = tab.name === 'TransfersTab' ? transfersBadge : null;
        return {
          ...tab,
          isSelected: state.index === index,
          badge,
          accessibleLabel: badge ? `${tab.label}, ${badge.count} ${badge.state}` : tab.label,
          onPress: () => pressTab(tab, index),
        };
      }),
    [state.index, transfersBadge, pressTab],
  );
}

function useTransfersBadge(): TabBadge | null {
  return useStore(
    useAccount().transfers.store,
    useShallow(({ summary }): TabBadge | null => {
      const { queued, running, failed } = summary.countByState;
      if (queued + running > 0) return { count: queued + running, state: 'active' };
      return failed > 0 ? { count: failed, state: 'failed' } : null;
    }),
  );
}
