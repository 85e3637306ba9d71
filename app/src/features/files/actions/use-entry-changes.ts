import { getBaseName, splitExtension } from '@tuckloft/core/rules/paths';
import { useRef } from 'react';
import { useAccount } from '../../../account/use-account';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { useToast } from '../../../kit/toast/use-toast';
import { getSpaceLabel } from '../../spaces/space-selection';
import type { BrowserEntry, BrowserSource, Destination } from '../browser/browser-source';
import { describeSubject } from '../entries/describe-entry';
import type { DestinationPurpose } from './destination-rules';
import { typedNameSchema } from './use-create-folder';
import type { RunTask } from './use-foreground-task';
import { useRunChange } from './use-run-change';

/** Each asks what it must, changes the source and reports the outcome. Failures reject. */
export interface EntryChanges<Entry> {
  renameEntry(entry: Entry): Promise<void>;
  deleteEntries(entries: Entry[]): Promise<void>;
  undoDelete(): void;
  relocateEntries(
    purpose: DestinationPurpose,
    entries: Entry[],
    destination: Destination,
  ): Promise<void>;
}

export function useEntryChanges<Entry extends BrowserEntry>(
  source: BrowserSource<Entry>,
  runTask: RunTask,
): EntryChanges<Entry> {
  const { nodes } = useAccount();
  const { confirm, prompt } = useDialogs();
  const { showToast, showError } = useToast();
  const runChange = useRunChange(source.queryKey);
  const lastDeletedEntries = useRef<Entry[]>([]);
  const { renameEntry, deleteEntries, restoreEntries, moveEntries, copyEntries, sendEntries } =
    source;

  function undoDelete() {
    const entries = lastDeletedEntries.current;
    lastDeletedEntries.current = [];
    if (!restoreEntries || entries.length === 0) return;
    runChange(restoreEntries(entries), `Restored ${describeSubject(entries)}`).catch(showError);
  }

  function confirmPermanentDelete(entries: Entry[]): Promise<boolean> {
    return confirm({
      title: `Delete ${describeSubject(entries)}?`,
      message: `${source.title} has no trash, so this cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  return {
    undoDelete,
    async renameEntry(entry) {
      if (!renameEntry) return;
      const stem = entry.isFolder ? entry.name : splitExtension(entry.name).stem;
      await prompt({
        title: entry.isFolder ? 'Rename folder' : 'Rename file',
        label: 'Name',
        confirmLabel: 'Rename',
        initialValue: entry.name,
        initialSelection: { start: 0, end: stem.length },
        schema: typedNameSchema,
        onSubmit: async (name) => name === entry.name || runChange(renameEntry(entry, name)),
      });
    },
    async deleteEntries(entries) {
      if (!deleteEntries) return;
      const subject = describeSubject(entries);
      if (source.capabilities.hasTrash) {
        lastDeletedEntries.current = entries;
        const undoAction = { label: 'Undo', onPress: undoDelete };
        await runChange(deleteEntries(entries), `Moved ${subject} to Trash`, undoAction);
      } else if (await confirmPermanentDelete(entries)) {
        await runChange(deleteEntries(entries), `Deleted ${subject}`);
      }
    },
    async relocateEntries(purpose, entries, destination) {
      const { node, space } = nodes.getSpace(destination.spaceId);
      const subject = describeSubject(entries);
      const folderName = getBaseName(destination.path) || getSpaceLabel(space);
      if (purpose === 'Move' && moveEntries) {
        await runChange(moveEntries(entries, destination), `Moved ${subject} to ${folderName}`);
      } else if (purpose === 'Copy' && copyEntries) {
        const copy = runTask('Copying', (task) => copyEntries(entries, destination, task));
        await runChange(copy, `Copied ${subject} to ${folderName}`);
      } else if (purpose === 'Send' && sendEntries) {
        await sendEntries(entries, destination);
        showToast(`Sending ${subject} to ${node.name}`);
      }
    },
  };
}
