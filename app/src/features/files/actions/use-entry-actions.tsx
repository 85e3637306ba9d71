import { getParentPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { useState, type ReactNode } from 'react';
import { useToast } from '../../../kit/toast/use-toast';
import { useNodes } from '../../../queries/nodes';
import { listSpaceLocations } from '../../spaces/space-selection';
import type { BrowserEntry, BrowserSource } from '../browser/browser-source';
import { DetailsSheet } from '../entries/DetailsSheet';
import { joinGroups, listActions, type BrowserAction } from './browser-action';
import { isDestinationSpace, type DestinationPurpose } from './destination-rules';
import { DestinationPicker } from './DestinationPicker';
import { useDownloadEntries } from './use-download-entries';
import type { EntryChanges } from './use-entry-changes';
import type { RunTask } from './use-foreground-task';

const DESTINATION_ACTIONS = {
  Move: { label: 'Move', icon: 'move', shortcuts: ['m'], isPrimary: true },
  Copy: { label: 'Copy', icon: 'copy', shortcuts: ['c'] },
  Send: { label: 'Send to another device', icon: 'send' },
} satisfies Record<DestinationPurpose, Omit<BrowserAction, 'onPress'>>;

interface EntryActionOptions<Entry extends BrowserEntry> {
  source: BrowserSource<Entry>;
  path: string;
  changes: EntryChanges<Entry>;
  runTask: RunTask;
  getExtraActions?(entry: Entry): BrowserAction[];
  onNavigate(path: string): void;
  /** Called when an action has taken over the selected entries. */
  onActionStarted(): void;
}

/** Lists what may be done with some entries. Render `sheet`, in which those actions ask or show more. */
export function useEntryActions<Entry extends BrowserEntry>(options: EntryActionOptions<Entry>) {
  const { source, path, changes, runTask, getExtraActions, onNavigate, onActionStarted } = options;
  const { nodes } = useNodes();
  const { showError } = useToast();
  const downloadEntries = useDownloadEntries(source, runTask);
  const [sheet, setSheet] = useState<ReactNode>(null);
  const closeSheet = () => setSheet(null);

  function startAction(action: Promise<void>) {
    closeSheet();
    onActionStarted();
    action.catch(showError);
  }

  function getDestinationAction(purpose: DestinationPurpose, entries: Entry[]) {
    const request = { purpose, entries, source };
    const locations = listSpaceLocations(nodes).filter((location) =>
      isDestinationSpace(request, location),
    );
    const currentLocation = locations.find(({ space }) => space.id === source.spaceId);
    const initialLocation = currentLocation ?? locations[0];
    if (!initialLocation) return undefined;
    const picker = (
      <DestinationPicker
        request={request}
        initialLocation={initialLocation}
        initialPath={currentLocation ? path : ROOT_PATH}
        onChoose={(destination) =>
          startAction(changes.relocateEntries(purpose, entries, destination))
        }
        onClose={closeSheet}
      />
    );
    return { ...DESTINATION_ACTIONS[purpose], onPress: () => setSheet(picker) };
  }

  function getSingleEntryActions(entry: Entry): BrowserAction[] {
    const parentPath = getParentPath(entry.path);
    return listActions(
      source.renameEntry &&
        source.canRenameEntry?.(entry) !== false && {
          label: 'Rename',
          icon: 'rename',
          shortcuts: ['F2'],
          onPress: () => startAction(changes.renameEntry(entry)),
        },
      parentPath !== path && {
        label: 'Show in folder',
        icon: 'folder',
        onPress: () => onNavigate(parentPath),
      },
      ...(getExtraActions?.(entry) ?? []),
      {
        label: 'Details',
        icon: 'info',
        shortcuts: ['i'],
        onPress: () =>
          setSheet(<DetailsSheet source={source} entry={entry} onClose={closeSheet} />),
      },
    );
  }

  function getEntryActions(entries: Entry[]): BrowserAction[] {
    const [first] = entries;
    if (!first) return [];
    return joinGroups(
      listActions(
        {
          label: 'Download',
          icon: 'download',
          shortcuts: ['d'],
          isPrimary: true,
          onPress: () => startAction(downloadEntries(entries)),
        },
        source.moveEntries && getDestinationAction('Move', entries),
        source.copyEntries && getDestinationAction('Copy', entries),
        source.sendEntries && getDestinationAction('Send', entries),
      ),
      entries.length === 1 ? getSingleEntryActions(first) : [],
      listActions(
        source.deleteEntries && {
          label: 'Delete',
          icon: 'delete',
          shortcuts: ['Delete', 'Mod+Backspace'],
          isPrimary: true,
          isDestructive: true,
          onPress: () => startAction(changes.deleteEntries(entries)),
        },
      ),
    );
  }

  return { getEntryActions, sheet };
}
