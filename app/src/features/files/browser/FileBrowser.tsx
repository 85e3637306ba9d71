import { getBaseName, getParentPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import { StyleSheet, View } from 'react-native';
import { formatError } from '../../../format/format-error';
import { ErrorState } from '../../../kit/ErrorState';
import { LoadingState } from '../../../kit/LoadingState';
import { Notice } from '../../../kit/Notice';
import { Screen } from '../../../kit/Screen';
import { useLayout } from '../../../theme/use-layout';
import { getTargetViewId } from '../desktop-input';
import { DropOverlay } from '../desktop/DropOverlay';
import { useDesktopInput } from '../desktop/use-desktop-input';
import type { EntryCellProps } from '../entries/entry-cell';
import { AddButton } from './AddButton';
import { Breadcrumb } from './Breadcrumb';
import type { BrowserEntry } from './browser-source';
import { CategoryChips } from './CategoryChips';
import { EmptyListing } from './EmptyListing';
import { EntryList } from './EntryList';
import type { FileBrowserProps } from './file-browser-props';
import { useBrowserController } from './use-browser-controller';
import { useBrowserHeader } from './use-browser-header';

/** A whole screen that browses one folder of `source`. */
export function FileBrowser<Entry extends BrowserEntry>(props: FileBrowserProps<Entry>) {
  // The filters and the selection belong to one folder.
  return <FolderView key={JSON.stringify([props.source.queryKey, props.path])} {...props} />;
}

function FolderView<Entry extends BrowserEntry>(props: FileBrowserProps<Entry>) {
  const { source, path, locationBar, queuedActions, renderError } = props;
  const browser = useBrowserController(props);
  const { view, listing, selection, addActions } = browser;
  const headerProps = useBrowserHeader(browser);
  const { scopeId, dropTarget } = useDesktopInput(browser);
  const hasFloatingButton =
    !useLayout().hasTwoColumns && !selection.isSelecting && view.searchText === null;
  const getFolderName = (folderPath: string) => getBaseName(folderPath) || source.title;
  const retryListing = () => void listing.refetch();

  function getNote(entry: Entry): string | null {
    const queuedAction = queuedActions?.filter(({ fileId }) => fileId === entry.id).at(-1);
    if (queuedAction) return `Queued: ${queuedAction.name}`;
    const parentPath = getParentPath(entry.path);
    return parentPath === path ? null : `In ${getFolderName(parentPath)}`;
  }

  const getCellProps = (entry: Entry): EntryCellProps => ({
    entry,
    file: source.getSpaceFile?.(entry),
    viewId: getTargetViewId(scopeId, entry.path),
    note: getNote(entry),
    isSelecting: selection.isSelecting,
    isSelected: selection.selectedIds.has(entry.id),
    isDropTarget: entry.path === dropTarget?.path,
    onPress: () => (selection.isSelecting ? selection.toggleItem(entry) : browser.openEntry(entry)),
    onOpenMenu: (anchor) => browser.openEntryMenu(entry, anchor),
  });

  async function refreshListing() {
    await props.onRefresh?.();
    await listing.refetch();
  }

  function renderListing() {
    if (listing.entries.length > 0) {
      return (
        <EntryList
          listing={listing}
          view={view}
          cursorId={selection.cursorId}
          getCellProps={getCellProps}
          onRefresh={refreshListing}
        />
      );
    }
    if (listing.isLoading) return <LoadingState />;
    if (!listing.error) {
      return (
        <EmptyListing view={view} uploadAction={addActions.find(({ icon }) => icon === 'upload')} />
      );
    }
    return (
      renderError?.(listing.error, retryListing) ?? (
        <ErrorState
          title="This folder could not be opened"
          error={listing.error}
          onRetry={retryListing}
        />
      )
    );
  }

  return (
    <View id={scopeId} style={styles.fill}>
      <Screen {...headerProps} banner={props.banner}>
        {(path === ROOT_PATH && locationBar) || (
          <Breadcrumb
            rootTitle={source.title}
            path={path}
            onNavigate={props.onNavigate}
            getViewId={(ancestorPath) => getTargetViewId(scopeId, ancestorPath)}
            dropTargetPath={dropTarget?.path}
          />
        )}
        <CategoryChips category={view.query.category} onChange={view.setCategory} />
        {listing.error && listing.entries.length > 0 ? (
          <Notice
            isInset
            tone="warning"
            message={formatError(listing.error)}
            action={{ label: 'Retry', onPress: retryListing }}
          />
        ) : null}
        <View style={styles.fill}>
          {renderListing()}
          {hasFloatingButton && <AddButton isFloating actions={addActions} />}
          {dropTarget?.origin === 'system' && (
            <DropOverlay folderName={getFolderName(dropTarget.path)} />
          )}
        </View>
        {props.statusBar}
      </Screen>
      {browser.overlays}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
