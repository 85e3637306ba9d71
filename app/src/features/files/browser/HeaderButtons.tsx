import { StyleSheet } from 'react-native';
import { Button } from '../../../kit/Button';
import { IconButton } from '../../../kit/IconButton';
import { getPressAnchor, useMenu, type MenuItem } from '../../../kit/menu/use-menu';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/use-layout';
import type { BrowserAction } from '../actions/browser-action';

export function MoreButton({ items }: { items: MenuItem[] }) {
  const { openMenu } = useMenu();
  return (
    <IconButton
      icon="more"
      label="More"
      onPress={(event) => openMenu({ items, anchor: getPressAnchor(event) })}
    />
  );
}

export function ActionButton({ action }: { action: BrowserAction }) {
  return <IconButton icon={action.icon} label={action.label} onPress={() => action.onPress()} />;
}

/** Shows the action's label if the width allows. */
export function BulkActionButton({ action }: { action: BrowserAction }) {
  if (!useLayout().hasSidebar) return <ActionButton action={action} />;
  return (
    <Button
      variant={action.isDestructive ? 'danger' : 'quiet'}
      size="small"
      icon={action.icon}
      label={action.label}
      onPress={() => action.onPress()}
      style={styles.labelled}
    />
  );
}

const styles = StyleSheet.create({ labelled: { marginEnd: spacing.sm } });
