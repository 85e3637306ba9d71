import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { useLayout } from '../theme/use-layout';

/** The safe-area insets that the tab bar or sidebar does not already cover. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { hasSidebar } = useLayout();
  if (!isInsideTabs) return insets;
  return hasSidebar ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}
