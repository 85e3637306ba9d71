import type { Category } from '@tuckloft/core/contract/models/file-entry';
import type { SortField } from '@tuckloft/core/contract/models/file-query';
import { ROOT_PATH } from '@tuckloft/core/rules/paths';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../../account/use-account';
import { usePreferencesStore } from '../../../account/use-preferences';
import type { BrowserQuery } from './browser-source';
import { useBackAction } from './use-back-action';

const SEARCH_DEBOUNCE_MS = 150;

export const SORT_FIELDS: SortField[] = ['name', 'modifiedAt', 'sizeBytes'];
export const SORT_LABELS: Record<SortField, string> = {
  name: 'Name',
  modifiedAt: 'Modified',
  sizeBytes: 'Size',
};

/** How a folder is shown. The layout and the order are remembered; the filters are not. */
export interface BrowserView {
  query: BrowserQuery;
  layout: 'list' | 'grid';
  /** Null while the search field is closed. */
  searchText: string | null;
  setSearchText(text: string | null): void;
  setCategory(category: Category | undefined): void;
  toggleLayout(): void;
  /** Choosing the current field again reverses the order. */
  sortBy(field: SortField): void;
}

export function useBrowserView(path: string, canSearchFromRoot: boolean): BrowserView {
  const { clock } = useAccount();
  const preferences = usePreferencesStore();
  const { filesLayout: layout, filesSort: sort, filesOrder: order } = useStore(preferences);
  const [category, setCategory] = useState<Category>();
  const [searchText, setSearchText] = useState<string | null>(null);
  const [search, setSearch] = useState<string>();
  useBackAction(searchText === null ? null : () => setSearchText(null));

  useEffect(
    () =>
      clock.setTimeout(
        () => setSearch(searchText?.trim() || undefined),
        searchText ? SEARCH_DEBOUNCE_MS : 0,
      ),
    [clock, searchText],
  );

  const query = useMemo(
    () => ({
      path: search && canSearchFromRoot ? ROOT_PATH : path,
      category,
      search,
      sort,
      order,
    }),
    [path, canSearchFromRoot, category, search, sort, order],
  );

  function sortBy(field: SortField) {
    const isAscending = field === sort ? order === 'desc' : field === 'name';
    preferences.setState({ filesSort: field, filesOrder: isAscending ? 'asc' : 'desc' });
  }

  const toggleLayout = () =>
    preferences.setState({ filesLayout: layout === 'list' ? 'grid' : 'list' });
  return { query, layout, searchText, setSearchText, setCategory, toggleLayout, sortBy };
}
