import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { getPressAnchor, type MenuAnchor } from '../../../kit/menu/use-menu';
import type { TouchableProps } from '../../../kit/Touchable';
import type { BrowserEntry } from '../browser/browser-source';

/** The props of a list row and of a grid tile. */
export interface EntryCellProps {
  entry: BrowserEntry;
  file: FileEntry | undefined;
  viewId: string;
  /** The folder of a search result, or the state of a queued action. */
  note: string | null;
  isSelecting: boolean;
  isSelected: boolean;
  isDropTarget: boolean;
  onPress(): void;
  onOpenMenu(anchor: MenuAnchor | undefined): void;
}

export function getPressableProps(cell: EntryCellProps): Omit<TouchableProps, 'style'> {
  return {
    role: cell.isSelecting ? 'checkbox' : 'button',
    'aria-checked': cell.isSelecting ? cell.isSelected : undefined,
    onPress: cell.onPress,
    onLongPress: (event) => cell.onOpenMenu(getPressAnchor(event)),
  };
}
