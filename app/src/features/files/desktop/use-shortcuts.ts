import type { BrowserEntry } from '../browser/browser-source';
import { useColumnCount } from '../browser/EntryList';
import type { BrowserController } from '../browser/use-browser-controller';

/** Returns a function that finds what a shortcut does now, if anything. */
export function useShortcuts<Entry extends BrowserEntry>(browser: BrowserController<Entry>) {
  const { view, selection } = browser;
  const columnCount = useColumnCount(view.layout);
  const cursorSteps: Record<string, number> = {
    ArrowUp: -columnCount,
    ArrowDown: columnCount,
    ...(view.layout === 'grid' && { ArrowLeft: -1, ArrowRight: 1 }),
  };

  function openSearch() {
    selection.stopSelecting();
    view.setSearchText(view.searchText ?? '');
  }

  return (shortcut: string): (() => void) | undefined => {
    const step = cursorSteps[shortcut.replace(/^Shift\+/, '')];
    if (step)
      return () => selection.moveCursor({ step, isExtending: shortcut.startsWith('Shift+') });

    const [onlyEntry] = selection.selectedItems.length === 1 ? selection.selectedItems : [];
    const handlers: Record<string, (() => void) | undefined> = {
      Enter: onlyEntry && (() => browser.openEntry(onlyEntry)),
      Escape: selection.isSelecting ? selection.stopSelecting : () => view.setSearchText(null),
      Backspace: browser.openParentFolder,
      'Mod+z': browser.changes.undoDelete,
      'Mod+f': openSearch,
      '/': openSearch,
    };
    const actions = [
      ...browser.getEntryActions(selection.selectedItems),
      ...browser.addActions,
      ...browser.menuActions,
      browser.selectAllAction,
      browser.layoutAction,
    ];
    return (
      handlers[shortcut] ?? actions.find((action) => action.shortcuts?.includes(shortcut))?.onPress
    );
  };
}
