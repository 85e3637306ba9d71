import { useWindowDimensions } from 'react-native';
import { breakpoints, sizes } from './metrics';

export interface Layout {
  hasTwoColumns: boolean;
  hasSidebar: boolean;
  /** Width of a screen inside the tabs. */
  contentWidth: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const hasSidebar = width >= breakpoints.sidebar;
  return {
    hasTwoColumns: width >= breakpoints.twoColumns,
    hasSidebar,
    contentWidth: hasSidebar ? width - sizes.sidebarWidth : width,
  };
}
