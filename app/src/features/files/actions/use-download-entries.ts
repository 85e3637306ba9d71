import { getBaseName, getParentPath } from '@tuckloft/core/rules/paths';
import { useDialogs } from '../../../kit/dialogs/use-dialogs';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import type { BrowserEntry, BrowserSource } from '../browser/browser-source';
import { describeSubject } from '../entries/describe-entry';
import type { DownloadManager } from '../file-platform';
import { saveItems, walkEntries } from './entry-content';
import type { RunTask } from './use-foreground-task';

export function useDownloadEntries<Entry extends BrowserEntry>(
  source: BrowserSource<Entry>,
  runTask: RunTask,
): (entries: Entry[]) => Promise<void> {
  const { downloadManager, downloadDirectory, localFiles } = usePlatform().files;
  const { confirm } = useDialogs();
  const { showToast } = useToast();

  async function downloadInBrowser(manager: DownloadManager, entries: Entry[]) {
    const [first] = entries;
    if (!first) return;
    if (entries.length > 1 || first.isFolder) {
      const stem = entries.length > 1 ? getBaseName(getParentPath(first.path)) : first.name;
      const name = `${stem || source.title}.zip`;
      showToast(`Downloading “${name}”. Keep this tab open.`);
      await manager.saveArchive(name, walkEntries(source, entries));
    } else if (source.queueDownloads && (await manager.canStageDownload(first.sizeBytes))) {
      await source.queueDownloads(entries);
    } else {
      showToast(`Downloading “${first.name}”. Keep this tab open.`);
      await manager.saveContent(source.openContent(first));
    }
  }

  async function ensureDownloadDirectory(): Promise<boolean> {
    if (!downloadDirectory || (await downloadDirectory.isChosen())) return true;
    const isConfirmed = await confirm({
      title: 'Where should downloads go?',
      message: 'Choose or create a folder on this phone. You are asked only once.',
      confirmLabel: 'Choose folder',
    });
    return isConfirmed && downloadDirectory.choose();
  }

  async function downloadOnPhone(entries: Entry[]) {
    if (!(await ensureDownloadDirectory())) return;
    if (source.queueDownloads) return source.queueDownloads(entries);
    await runTask('Downloading', async (task) => {
      await saveItems(localFiles, walkEntries(source, entries), task);
      showToast(`Downloaded ${describeSubject(entries)}`);
    });
  }

  return (entries) =>
    downloadManager ? downloadInBrowser(downloadManager, entries) : downloadOnPhone(entries);
}
