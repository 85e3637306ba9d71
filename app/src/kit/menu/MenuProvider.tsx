import { useMemo, useState, type PropsWithChildren } from 'react';
import { ActionSheetIOS, Platform } from 'react-native';
import { Menu } from './Menu';
import { MenuContext, type MenuRequest } from './use-menu';

export function MenuProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<MenuRequest | null>(null);
  const menu = useMemo(
    () => ({ openMenu: Platform.OS === 'ios' ? openActionSheet : setRequest }),
    [],
  );
  return (
    <MenuContext value={menu}>
      {children}
      {request && <Menu {...request} onClose={() => setRequest(null)} />}
    </MenuContext>
  );
}

/** Unlike a second `Modal`, the system's action sheet can open above a sheet. */
function openActionSheet({ title, items }: MenuRequest): void {
  const labels = items.map((item) => (item.isChecked ? `✓ ${item.label}` : item.label));
  ActionSheetIOS.showActionSheetWithOptions(
    {
      title,
      options: [...labels, 'Cancel'],
      cancelButtonIndex: items.length,
      destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
    },
    (index) => items[index]?.onPress(),
  );
}
