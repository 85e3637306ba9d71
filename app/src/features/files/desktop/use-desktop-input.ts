import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import { isValidDestination } from '../actions/destination-rules';
import type { BrowserEntry } from '../browser/browser-source';
import type { BrowserController } from '../browser/use-browser-controller';
import type { DesktopListener, DragOrigin } from '../desktop-input';
import { useShortcuts } from './use-shortcuts';

interface DropTarget {
  path: string;
  origin: DragOrigin;
}

/**
 * Adds shortcuts, modified clicks, context menus and drag and drop to the view whose `id` is the
 * returned `scopeId`. The key of each target in it is the path of an entry or of an ancestor folder.
 */
export function useDesktopInput<Entry extends BrowserEntry>(browser: BrowserController<Entry>) {
  const { source, path, listing, selection } = browser;
  const { desktopInput } = usePlatform().files;
  const { showError } = useToast();
  const scopeId = useId();
  const isFocused = useIsFocused();
  const findShortcutHandler = useShortcuts(browser);
  const draggedEntries = useRef<Entry[]>([]);
  const [dropTarget, setDropTarget] = useState<DropTarget | null>(null);

  const findEntry = (targetKey: string | null) =>
    listing.entries.find((entry) => entry.path === targetKey);
  const getDropPath = (targetKey: string | null) =>
    targetKey === null || findEntry(targetKey)?.isFolder === false ? path : targetKey;

  function getMoveDestination(targetKey: string | null) {
    if (!source.spaceId || getDropPath(targetKey) !== targetKey) return null;
    const destination = { nodeId: source.nodeId, spaceId: source.spaceId, path: targetKey };
    const request = { purpose: 'Move', entries: draggedEntries.current, source } as const;
    return isValidDestination(request, destination) ? destination : null;
  }

  const getListener = useEffectEvent((): DesktopListener => ({
    onShortcut(shortcut) {
      const handler = findShortcutHandler(shortcut);
      handler?.();
      return handler !== undefined;
    },
    onModifiedClick(targetKey, modifier) {
      const entry = findEntry(targetKey);
      if (entry && modifier === 'Shift') selection.extendToItem(entry);
      else if (entry) selection.toggleItem(entry);
    },
    onContextMenu(targetKey, anchor) {
      const entry = findEntry(targetKey);
      if (entry) browser.openEntryMenu(entry, anchor);
      else browser.openFolderMenu(anchor);
    },
    onDragStart(targetKey) {
      const entry = source.moveEntries && findEntry(targetKey);
      draggedEntries.current = entry ? browser.getTargetEntries(entry) : [];
      return entry !== undefined;
    },
    onDragOver(targetKey, origin) {
      const isAccepted = Boolean(
        origin === 'system' ? source.uploadFiles : getMoveDestination(targetKey),
      );
      const dropPath = getDropPath(targetKey);
      if (!isAccepted) setDropTarget(null);
      else if (dropPath !== dropTarget?.path) setDropTarget({ path: dropPath, origin });
      return isAccepted;
    },
    onDragEnd: () => setDropTarget(null),
    onDrop(targetKey, items) {
      if (items) return browser.uploadItems(items, getDropPath(targetKey));
      const destination = getMoveDestination(targetKey);
      if (!destination) return;
      selection.stopSelecting();
      browser.changes.relocateEntries('Move', draggedEntries.current, destination).catch(showError);
    },
  }));

  useEffect(() => {
    if (isFocused) return desktopInput?.observeScope(scopeId, () => getListener());
  }, [desktopInput, isFocused, scopeId]);

  return { scopeId, dropTarget };
}
