import { parseInput } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import {
  fileQuerySchema,
  type FilePage,
  type FileQuery,
  type FileQueryInput,
} from '../contract/models/file-query';
import { MAX_PAGE_SIZE } from '../rules/limits';

/** Yields every entry that matches `query`, fetching one page at a time. */
export async function* iterateFiles(
  fetchPage: (query: FileQuery) => Promise<FilePage>,
  input: FileQueryInput,
): AsyncGenerator<FileEntry> {
  const query = parseInput(fileQuerySchema, { limit: MAX_PAGE_SIZE, ...input });
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ ...query, cursor });
    yield* page.files;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
