import { createContext } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { IconName } from '../icon-names';
import { useRequiredContext } from '../use-required-context';

export interface MenuItem {
  label: string;
  /** A muted second line. */
  detail?: string;
  icon?: IconName;
  /** Set on every item of a single choice. */
  isChecked?: boolean;
  isDestructive?: boolean;
  /** Draws a divider above the item. */
  startsGroup?: boolean;
  onPress(): void;
}

/** A position in window coordinates. */
export interface MenuAnchor {
  x: number;
  y: number;
}

export interface MenuRequest {
  title?: string;
  items: MenuItem[];
  /** Where the menu opens. Without it, the menu is centred. */
  anchor?: MenuAnchor;
}

export const MenuContext = createContext<{ openMenu(request: MenuRequest): void } | null>(null);

export function useMenu() {
  return useRequiredContext(MenuContext, 'MenuContext');
}

/** The position of a press. A press made with a keyboard has none. */
export function getPressAnchor(event: GestureResponderEvent): MenuAnchor | undefined {
  const { pageX, pageY } = event.nativeEvent;
  return pageX || pageY ? { x: pageX, y: pageY } : undefined;
}
