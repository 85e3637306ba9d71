import { getParentPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { useState, type ReactNode } from 'react';
import { useMenu, type MenuAnchor } from '../../../kit/menu/use-menu';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import { joinGroups, listActions, type BrowserAction } from '../actions/browser-action';
import { useAddActions, type AddActions } from '../actions/use-add-actions';
import { useEntryActions } from '../actions/use-entry-actions';
import { useEntryChanges, type EntryChanges } from '../actions/use-entry-changes';
import { useForegroundTask } from '../actions/use-foreground-task';
import { useOpenFile } from '../actions/use-open-file';
import { ShortcutsSheet } from '../desktop/ShortcutsSheet';
import { describeSubject } from '../entries/describe-entry';
import type { BrowserEntry } from './browser-source';
import type { FileBrowserProps } from './file-browser-props';
import { useBrowserView, type BrowserView } from './use-browser-view';
import { useListing, type Listing } from './use-listing';
import { useSelection, type SelectionControls } from './use-selection';

export interface BrowserController<Entry extends BrowserEntry>
  extends FileBrowserProps<Entry>, AddActions {
  view: BrowserView;
  listing: Listing<Entry>;
  selection: SelectionControls<Entry>;
  changes: EntryChanges<Entry>;
  selectAllAction: BrowserAction;
  layoutAction: BrowserAction;
  /** The last group of the header's menu. */
  menuActions: BrowserAction[];
  /** The sheets and dialogs that actions have opened. */
  overlays: ReactNode;
  getEntryActions(entries: Entry[]): BrowserAction[];
  /** The whole selection when it contains `entry`, and otherwise `entry` alone. */
  getTargetEntries(entry: Entry): Entry[];
  openEntry(entry: Entry): void;
  openEntryMenu(entry: Entry, anchor: MenuAnchor | undefined): void;
  openFolderMenu(anchor: MenuAnchor): void;
  /** Absent on the first screen of the Files tab. */
  openParentFolder: (() => void) | undefined;
}

/** Connects the state and the actions of one folder. */
export function useBrowserController<Entry extends BrowserEntry>(
  props: FileBrowserProps<Entry>,
): BrowserController<Entry> {
  const { source, path, onNavigate, onExit, onOpenFile, extraMenuActions = [] } = props;
  const { desktopInput } = usePlatform().files;
  const { openMenu } = useMenu();
  const { showError } = useToast();
  const [areShortcutsShown, setAreShortcutsShown] = useState(false);
  const view = useBrowserView(path, source.capabilities.canQuery);
  const listing = useListing(source, view.query);
  const selection = useSelection(listing.entries);
  const { runTask, taskDialog } = useForegroundTask();
  const changes = useEntryChanges(source, runTask);
  const { addActions, uploadItems } = useAddActions(source, path, runTask);
  const { getEntryActions, sheet } = useEntryActions({
    ...props,
    changes,
    runTask,
    onActionStarted: selection.stopSelecting,
  });
  const { openFile, viewer } = useOpenFile(source, runTask, getEntryActions);

  const selectAllAction: BrowserAction = {
    label: 'Select all',
    icon: 'selectAll',
    shortcuts: ['Mod+a'],
    onPress: () => void listing.loadAll().then(selection.selectItems, showError),
  };
  const layoutAction: BrowserAction = {
    label: view.layout === 'list' ? 'Show as grid' : 'Show as list',
    icon: view.layout === 'list' ? 'grid' : 'list',
    shortcuts: ['v'],
    onPress: view.toggleLayout,
  };
  const menuActions = listActions(
    ...extraMenuActions,
    desktopInput && {
      label: 'Keyboard shortcuts',
      icon: 'keyboard',
      shortcuts: ['?'],
      onPress: () => setAreShortcutsShown(true),
    },
  );
  const getTargetEntries = (entry: Entry) =>
    selection.selectedIds.has(entry.id) ? selection.selectedItems : [entry];

  return {
    ...props,
    view,
    listing,
    selection,
    changes,
    addActions,
    selectAllAction,
    layoutAction,
    menuActions,
    overlays: (
      <>
        {sheet}
        {viewer}
        {taskDialog}
        {areShortcutsShown && <ShortcutsSheet onClose={() => setAreShortcutsShown(false)} />}
      </>
    ),
    uploadItems,
    getEntryActions,
    getTargetEntries,
    openEntry(entry) {
      selection.stopSelecting();
      // A search covers the whole space, so the current folder can be one of its results.
      if (entry.path === path) view.setSearchText(null);
      else if (entry.isFolder)
        void listing.preloadFolder(entry.path).then(() => onNavigate(entry.path));
      else if (!onOpenFile?.(entry)) openFile(entry, listing.entries);
    },
    openEntryMenu(entry, anchor) {
      const entries = getTargetEntries(entry);
      const title = entries.length === 1 ? entry.name : describeSubject(entries);
      openMenu({ title, anchor, items: getEntryActions(entries) });
    },
    openFolderMenu: (anchor) =>
      openMenu({ anchor, items: joinGroups(addActions, [selectAllAction, layoutAction]) }),
    openParentFolder: path === ROOT_PATH ? onExit : () => onNavigate(getParentPath(path)),
  };
}
