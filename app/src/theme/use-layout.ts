import { useWindowDimensions } from 'react-native';
import { breakpoints, sizes } from './metrics';

/** From this system text scale, two labels no longer fit side by side on a phone. */
const LARGE_FONT_SCALE = 1.3;

export interface Layout {
  hasTwoColumns: boolean;
  hasSidebar: boolean;
  hasLargeText: boolean;
  /** Width of a screen inside the tabs. */
  contentWidth: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const hasSidebar = width >= breakpoints.sidebar;
  return {
    hasTwoColumns: width >= breakpoints.twoColumns,
    hasSidebar,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    contentWidth: hasSidebar ? width - sizes.sidebarWidth : width,
  };
}
