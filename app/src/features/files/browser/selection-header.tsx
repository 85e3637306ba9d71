import { formatNumber } from '@tuckloft/core/format/format-count';
import { IconButton } from '../../../kit/IconButton';
import type { ScreenHeaderProps } from '../../../kit/ScreenHeader';
import { joinGroups, type BrowserAction } from '../actions/browser-action';
import { ActionButton, BulkActionButton, MoreButton } from './HeaderButtons';
import type { SelectionControls } from './use-selection';

/** While selecting, the title is the count and the buttons are the bulk actions. */
export function getSelectionHeader(
  {
    selectedItems,
    stopSelecting,
  }: Pick<SelectionControls<unknown>, 'selectedItems' | 'stopSelecting'>,
  actions: BrowserAction[],
  selectAllAction: BrowserAction,
): ScreenHeaderProps {
  const primaryActions = actions.filter((action) => action.isPrimary);
  const otherActions = actions.filter((action) => !action.isPrimary);
  return {
    title:
      selectedItems.length > 0 ? `${formatNumber(selectedItems.length)} selected` : 'Select items',
    leading: <IconButton icon="close" label="Stop selecting" onPress={stopSelecting} />,
    actions: (
      <>
        {primaryActions.map((action) => (
          <BulkActionButton key={action.label} action={action} />
        ))}
        {otherActions.length > 0 ? (
          <MoreButton items={joinGroups([selectAllAction], otherActions)} />
        ) : (
          <ActionButton action={selectAllAction} />
        )}
      </>
    ),
  };
}
