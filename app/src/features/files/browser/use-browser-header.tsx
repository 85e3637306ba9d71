import { MAX_NAME_BYTES } from '@tuckloft/core/rules/limits';
import { getBaseName } from '@tuckloft/core/rules/paths';
import { IconButton } from '../../../kit/IconButton';
import type { MenuItem } from '../../../kit/menu/use-menu';
import type { ScreenHeaderProps } from '../../../kit/ScreenHeader';
import { SearchField } from '../../../kit/SearchField';
import { useLayout } from '../../../theme/use-layout';
import { joinGroups } from '../actions/browser-action';
import { AddButton } from './AddButton';
import type { BrowserEntry } from './browser-source';
import { ActionButton, MoreButton } from './HeaderButtons';
import { getSelectionHeader } from './selection-header';
import type { BrowserController } from './use-browser-controller';
import { SORT_FIELDS, SORT_LABELS, type BrowserView } from './use-browser-view';

function getSortItems({ query, sortBy }: BrowserView): MenuItem[] {
  const orderIcon = query.order === 'asc' ? 'arrowUp' : 'arrowDown';
  return SORT_FIELDS.map((field) => ({
    label: `Sort by ${SORT_LABELS[field].toLowerCase()}`,
    icon: field === query.sort ? orderIcon : 'sort',
    isChecked: field === query.sort,
    onPress: () => sortBy(field),
  }));
}

function getSearchHeader(
  { searchText, setSearchText }: BrowserView,
  scopeName: string,
): ScreenHeaderProps {
  const closeSearch = () => setSearchText(null);
  return {
    leading: <IconButton icon="back" label="Close search" onPress={closeSearch} />,
    center: (
      <SearchField
        autoFocus
        label={`Search ${scopeName}`}
        maxLength={MAX_NAME_BYTES}
        value={searchText ?? ''}
        onChangeText={setSearchText}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && closeSearch()}
      />
    ),
  };
}

export function useBrowserHeader<Entry extends BrowserEntry>(
  browser: BrowserController<Entry>,
): ScreenHeaderProps {
  const { source, path, view, listing, selection, layoutAction, openParentFolder } = browser;
  const isWide = useLayout().hasTwoColumns;
  const folderName = getBaseName(path) || source.title;
  const selectButton = (
    <IconButton
      icon="select"
      label="Select"
      isDisabled={listing.entries.length === 0}
      onPress={() => selection.selectItems([])}
    />
  );

  if (selection.isSelecting) {
    const actions = browser.getEntryActions(selection.selectedItems);
    return getSelectionHeader(selection, actions, browser.selectAllAction);
  }
  if (view.searchText !== null) {
    const scopeName = source.capabilities.canQuery ? source.title : folderName;
    return { ...getSearchHeader(view, scopeName), actions: selectButton };
  }
  return {
    title: openParentFolder ? folderName : 'Files',
    hasLargeTitle: !openParentFolder,
    leading: openParentFolder ? (
      <IconButton icon="back" label="Back" onPress={() => openParentFolder()} />
    ) : null,
    actions: (
      <>
        <IconButton icon="search" label="Search" onPress={() => view.setSearchText('')} />
        {isWide && <ActionButton action={layoutAction} />}
        {selectButton}
        <MoreButton
          items={joinGroups(isWide ? [] : [layoutAction], getSortItems(view), browser.menuActions)}
        />
        {isWide && <AddButton actions={browser.addActions} />}
      </>
    ),
  };
}
