import { useState } from 'react';
import { MediaViewer } from '../../media/MediaViewer';
import type { ViewerAction, ViewerItem } from '../../media/viewer-item';
import type { BrowserEntry, BrowserSource } from '../browser/browser-source';
import type { BrowserAction } from './browser-action';
import type { RunTask } from './use-foreground-task';
import { useOpenContent } from './use-open-content';

/** Music pages through music, and pictures and videos through each other. */
const VIEWER_GROUPS = {
  image: 'visual',
  video: 'visual',
  music: 'audio',
  document: null,
  other: null,
};

function getViewerGroup({ isFolder, category }: BrowserEntry): string | null {
  return isFolder ? null : VIEWER_GROUPS[category];
}

/** Opens media in the viewer, and anything else through the system. Render `viewer`. */
export function useOpenFile<Entry extends BrowserEntry>(
  source: BrowserSource<Entry>,
  runTask: RunTask,
  getEntryActions: (entries: Entry[]) => BrowserAction[],
) {
  const openContent = useOpenContent(runTask);
  const [pages, setPages] = useState<{
    entries: Entry[];
    items: ViewerItem[];
    initialIndex: number;
  }>();
  const closeViewer = () => setPages(undefined);

  function openFile(openedEntry: Entry, listedEntries: Entry[]) {
    const group = getViewerGroup(openedEntry);
    if (!group) return openContent(source.openContent(openedEntry));
    const entries = listedEntries.filter((entry) => getViewerGroup(entry) === group);
    const items = entries.map((entry) => ({
      ...entry,
      file: source.getSpaceFile?.(entry),
      openContent: () => source.openContent(entry),
    }));
    setPages({ entries, items, initialIndex: entries.indexOf(openedEntry) });
  }

  function getViewerActions({ id }: ViewerItem): ViewerAction[] {
    return getEntryActions(pages?.entries.filter((entry) => entry.id === id) ?? [])
      .filter(({ icon }) => icon === 'download' || icon === 'delete')
      .map((action) => ({
        ...action,
        onPress() {
          closeViewer();
          action.onPress();
        },
      }));
  }

  const viewer = pages && (
    <MediaViewer
      itemCount={pages.items.length}
      initialIndex={pages.initialIndex}
      getItem={(index) => pages.items[index]}
      getActions={getViewerActions}
      onClose={closeViewer}
    />
  );
  return { openFile, viewer };
}
