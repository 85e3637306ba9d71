import type { FileEntry } from '../contract/models/file-entry';
import type { FilePage, FileQueryInput } from '../contract/models/file-query';
import { MAX_PAGE_SIZE } from '../rules/limits';

/** Yields every entry that matches `query`, fetching one page at a time. */
export async function* iterateFiles(
  fetchPage: (query: FileQueryInput) => Promise<FilePage>,
  query: FileQueryInput,
): AsyncGenerator<FileEntry> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: MAX_PAGE_SIZE, ...query, cursor });
    yield* page.files;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
