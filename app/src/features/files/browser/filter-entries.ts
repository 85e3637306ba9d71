import { getNameSortKey } from '@tuckloft/core/rules/listing-order';
import { foldCase } from '@tuckloft/core/rules/paths';
import type { BrowserEntry, BrowserQuery } from './browser-source';

/** Filters and sorts one folder in memory, in the order that a space's listing has. */
export function filterEntries<Entry extends BrowserEntry>(
  entries: Entry[],
  { category, search = '', sort, order }: BrowserQuery,
): Entry[] {
  const searchKey = foldCase(search);
  const direction = order === 'asc' ? 1 : -1;
  return entries
    .filter((entry) => !category || (!entry.isFolder && entry.category === category))
    .filter((entry) => foldCase(entry.name).includes(searchKey))
    .map((entry) => ({
      entry,
      key: sort === 'name' ? getNameSortKey(entry.name) : (entry[sort] ?? ''),
    }))
    .sort((left, right) => {
      if (left.entry.isFolder !== right.entry.isFolder) return left.entry.isFolder ? -1 : 1;
      if (left.key === right.key) return 0;
      return left.key < right.key ? -direction : direction;
    })
    .map(({ entry }) => entry);
}
