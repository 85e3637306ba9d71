import type { IconName } from '../../../kit/icon-names';
import type { MenuItem } from '../../../kit/menu/use-menu';

/** An action that is currently available. Menus, header buttons and the keyboard all run these. */
export interface BrowserAction extends MenuItem {
  icon: IconName;
  shortcuts?: string[];
  /** Gets a button of its own in the header, if the width allows. */
  isPrimary?: boolean;
}

/** Drops the actions that are not available. */
export function listActions(...actions: (BrowserAction | false | undefined)[]): BrowserAction[] {
  return actions.filter((action) => action !== false && action !== undefined);
}

/** Concatenates the groups with a divider between them. */
export function joinGroups<Item extends MenuItem>(...groups: Item[][]): Item[] {
  return groups.flatMap((group) =>
    group.map((item, index) => ({ ...item, startsGroup: index === 0 })),
  );
}
