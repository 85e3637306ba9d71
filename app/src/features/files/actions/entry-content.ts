import type { ContentSource } from '@tuckloft/core/gateway/content-gateway';
import type { LocalFiles } from '@tuckloft/core/ports/local-files';
import { getAvailableName } from '@tuckloft/core/rules/available-name';
import { foldCase } from '@tuckloft/core/rules/paths';
import { v4 as createUuid } from 'uuid';
import type { BrowserEntry, BrowserSource, ForegroundTask } from '../browser/browser-source';
import type { ArchiveItem } from '../file-platform';

type ReadableSource<Entry extends BrowserEntry> = Pick<
  BrowserSource<Entry>,
  'listEntries' | 'openContent'
>;

async function listChildren<Entry extends BrowserEntry>(
  source: ReadableSource<Entry>,
  path: string,
) {
  const { signal } = new AbortController();
  const children: Entry[] = [];
  let cursor: string | undefined;
  do {
    const page = await source.listEntries({ path, sort: 'name', order: 'asc', cursor }, signal);
    for (const child of page.files) children.push(child);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return children;
}

/** Yields `entries` and all their descendants. Equal names, as search results have, are numbered. */
export async function* walkEntries<Entry extends BrowserEntry>(
  source: ReadableSource<Entry>,
  entries: Entry[],
  pathPrefix = '',
): AsyncGenerator<ArchiveItem> {
  const takenNameKeys = new Set<string>();
  for (const entry of entries) {
    const name = getAvailableName(entry.name, takenNameKeys);
    takenNameKeys.add(foldCase(name));
    const relativePath = pathPrefix + name;
    const content = entry.isFolder ? null : source.openContent(entry);
    yield { relativePath, modifiedAt: entry.modifiedAt, content };
    if (entry.isFolder) {
      yield* walkEntries(source, await listChildren(source, entry.path), `${relativePath}/`);
    }
  }
}

/** Returns a function that wraps sources so that their reads add up to one progress figure. */
export function createProgressCounter(task: ForegroundTask, totalBytes: number) {
  let doneBytes = 0;
  task.onProgress({ doneBytes, totalBytes });
  return (source: ContentSource): ContentSource => ({
    ...source,
    async *readRange(range, signal) {
      for await (const bytes of source.readRange(range, signal)) {
        doneBytes += bytes.byteLength;
        task.onProgress({ doneBytes, totalBytes });
        yield bytes;
      }
    },
  });
}

/** Saves the files of a source that has no download queue. */
export async function saveItems(
  localFiles: LocalFiles,
  items: AsyncIterable<ArchiveItem>,
  task: ForegroundTask,
): Promise<void> {
  const listedItems: ArchiveItem[] = [];
  for await (const item of items) listedItems.push(item);
  const totalBytes = listedItems.reduce((sum, { content }) => sum + (content?.sizeBytes ?? 0), 0);
  const countProgress = createProgressCounter(task, totalBytes);

  for (const { relativePath, modifiedAt, content } of listedItems) {
    if (!content) continue;
    const sink = await localFiles.openSink(createUuid(), relativePath);
    try {
      await sink.write(0, countProgress(content).readRange({ offset: 0 }, task.signal));
      const modifiedAtMs = modifiedAt ? Date.parse(modifiedAt) : 0;
      await sink.commit({ modifiedAtMs, mimeType: content.mimeType });
    } catch (error) {
      await sink.discard();
      throw error;
    }
  }
}
