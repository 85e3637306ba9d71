import { IconButton } from '../../../kit/IconButton';
import { getPressAnchor, useMenu, type MenuItem } from '../../../kit/menu/use-menu';
import type { BrowserAction } from '../actions/browser-action';

export function MoreButton({ items, label = 'More' }: { items: MenuItem[]; label?: string }) {
  const { openMenu } = useMenu();
  return (
    <IconButton
      icon="more"
      label={label}
      onPress={(event) => openMenu({ items, anchor: getPressAnchor(event) })}
    />
  );
}

export function ActionButton({ action }: { action: BrowserAction }) {
  return <IconButton icon={action.icon} label={action.label} onPress={() => action.onPress()} />;
}
