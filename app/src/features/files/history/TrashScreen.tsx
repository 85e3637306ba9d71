import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../account/use-now';
import { Button } from '../../../kit/Button';
import { EmptyState } from '../../../kit/EmptyState';
import { ErrorState } from '../../../kit/ErrorState';
import { LoadingState } from '../../../kit/LoadingState';
import { Screen } from '../../../kit/Screen';
import { Text } from '../../../kit/Text';
import { useToast } from '../../../kit/toast/use-toast';
import { VirtualList } from '../../../kit/VirtualList';
import type { ScreenProps } from '../../../navigation/screen-params';
import { useSpace } from '../../../queries/nodes';
import { spacing } from '../../../theme/metrics';
import { getLocationLabel } from '../../spaces/space-selection';
import { listActions } from '../actions/browser-action';
import { getSelectionHeader } from '../browser/selection-header';
import { useSelection } from '../browser/use-selection';
import { RowDivider } from '../entries/EntryRow';
import { SpaceBanner } from '../SpaceBanner';
import { TrashRow } from './TrashRow';
import { useTrashChanges, useTrashListing, type TrashedFile } from './use-trash';

export function TrashScreen({ route }: ScreenProps<'Trash'>) {
  const location = useSpace(route.params.spaceId);
  if (location?.space.access === 'readwrite') return <SpaceTrash location={location} />;
  return (
    <Screen title="Trash">
      <EmptyState
        icon="blocked"
        title="You cannot open this trash"
        message="Ask the device’s owner for access."
      />
    </Screen>
  );
}

function SpaceTrash({ location }: { location: SpaceLocation }) {
  const nowMs = useNow();
  const { showError } = useToast();
  const { files, isLoading, error, refetch, loadMore, loadAll } = useTrashListing(
    location.space.id,
  );
  const { canErase, hasOldVersions, restoreFiles, eraseFiles, emptyTrash } =
    useTrashChanges(location);
  const selection = useSelection(files);

  function changeSelected(change: (files: TrashedFile[]) => Promise<void>) {
    change(selection.selectedItems).catch(showError);
    selection.stopSelecting();
  }

  function getHeaderProps() {
    if (selection.selectedItems.length === 0) {
      const canEmpty = canErase && !error && (files.length > 0 || hasOldVersions);
      const onPress = () => void emptyTrash().catch(showError);
      return {
        title: 'Trash',
        actions: canEmpty && (
          <Button variant="plain" size="small" label="Empty" onPress={onPress} />
        ),
      };
    }
    const actions = listActions(
      {
        label: 'Restore',
        icon: 'restore',
        isPrimary: true,
        onPress: () => changeSelected(restoreFiles),
      },
      canErase && {
        label: 'Delete forever',
        icon: 'deleteForever',
        isDestructive: true,
        isPrimary: true,
        onPress: () => changeSelected(eraseFiles),
      },
    );
    return getSelectionHeader(selection, actions, {
      label: 'Select all',
      icon: 'selectAll',
      onPress: () => void loadAll().then(selection.selectItems, showError),
    });
  }

  function renderRow(file: TrashedFile) {
    return (
      <TrashRow
        file={file}
        nowMs={nowMs}
        isSelected={selection.selectedIds.has(file.id)}
        isSelecting={selection.selectedItems.length > 0}
        onPress={() => selection.toggleItem(file)}
        onRestore={() => void restoreFiles([file]).catch(showError)}
      />
    );
  }

  function renderListing() {
    if (isLoading) return <LoadingState />;
    if (error)
      return <ErrorState title="The trash could not be opened" error={error} onRetry={refetch} />;
    if (files.length === 0) {
      return (
        <EmptyState
          icon="delete"
          title="The trash is empty"
          message="Deleted files stay here for 30 days, so that you can restore them."
        />
      );
    }
    return (
      <VirtualList
        data={files}
        keyExtractor={(file) => file.id}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={
          <Text variant="detail" color="muted" style={styles.note}>
            Deleted from {getLocationLabel(location)}. Items use storage until they are deleted
            forever, after 30 days.
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
      />
    );
  }

  return (
    <Screen {...getHeaderProps()} banner={<SpaceBanner node={location.node} />}>
      {renderListing()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
