import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { ROOT_PATH } from '@tuckloft/core/rules/paths';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../kit/Button';
import { EmptyState } from '../../../kit/EmptyState';
import { ErrorState } from '../../../kit/ErrorState';
import { Icon } from '../../../kit/Icon';
import { IconButton } from '../../../kit/IconButton';
import { ListRow } from '../../../kit/ListRow';
import { LoadingState } from '../../../kit/LoadingState';
import { Sheet } from '../../../kit/Sheet';
import { VirtualList } from '../../../kit/VirtualList';
import { spacing } from '../../../theme/metrics';
import { SpaceCapsule } from '../../spaces/SpaceCapsule';
import { Breadcrumb } from '../browser/Breadcrumb';
import type { BrowserSource, Destination } from '../browser/browser-source';
import { useListing } from '../browser/use-listing';
import { describeSubject } from '../entries/describe-entry';
import { ROW_PICTURE_SIZE, RowDivider } from '../entries/EntryRow';
import { FolderArtwork } from '../entries/FileArtwork';
import { useSpaceSource } from '../use-space-source';
import {
  isDestinationSpace,
  isInsideEntries,
  isValidDestination,
  type DestinationRequest,
} from './destination-rules';
import { useCreateFolder } from './use-create-folder';

interface DestinationPickerProps {
  request: DestinationRequest;
  initialLocation: SpaceLocation;
  initialPath: string;
  onChoose(destination: Destination): void;
  onClose(): void;
}

export function DestinationPicker(props: DestinationPickerProps) {
  const { request, initialLocation, initialPath, onChoose, onClose } = props;
  const [{ location, path }, setFolder] = useState({
    location: initialLocation,
    path: initialPath,
  });
  const source = useSpaceSource(location.space);
  const createFolder = useCreateFolder(source);
  const destination = { nodeId: location.node.id, spaceId: location.space.id, path };
  const openFolder = (nextPath: string) => setFolder({ location, path: nextPath });

  return (
    <Sheet
      layout="fill"
      title={`${request.purpose} ${describeSubject(request.entries)}`}
      onClose={onClose}
      footer={
        <Button
          label={`${request.purpose} here`}
          isDisabled={!isValidDestination(request, destination)}
          onPress={() => onChoose(destination)}
        />
      }
    >
      <View style={styles.toolbar}>
        <SpaceCapsule
          selection={location}
          filter={(candidate) => isDestinationSpace(request, candidate)}
          onSelect={(_spaceId, nextLocation) =>
            setFolder({ location: nextLocation, path: ROOT_PATH })
          }
        />
        {createFolder && (
          <IconButton icon="newFolder" label="New folder" onPress={() => createFolder(path)} />
        )}
      </View>
      <Breadcrumb rootTitle={source.title} path={path} onNavigate={openFolder} />
      <FolderList
        key={`${destination.spaceId}${path}`}
        source={source}
        path={path}
        isExcluded={(folderPath) => isInsideEntries(request, { ...destination, path: folderPath })}
        onOpen={openFolder}
      />
    </Sheet>
  );
}

interface FolderListProps {
  source: BrowserSource;
  path: string;
  isExcluded(path: string): boolean;
  onOpen(path: string): void;
}

function FolderList({ source, path, isExcluded, onOpen }: FolderListProps) {
  const query = useMemo(() => ({ path, sort: 'name', order: 'asc' }) as const, [path]);
  const { entries, error, isLoading, hasMore, loadMore, refetch } = useListing(source, query);
  const folders = entries.filter((entry) => entry.isFolder);

  if (folders.length === 0) {
    if (error)
      return <ErrorState title="Folders could not be loaded" error={error} onRetry={refetch} />;
    if (isLoading && !hasMore) return <LoadingState />;
    return (
      <EmptyState
        icon="folder"
        title="No folders inside"
        message="Use this folder, or create a new one."
      />
    );
  }
  return (
    <VirtualList
      data={folders}
      keyExtractor={(folder) => folder.id}
      ItemSeparatorComponent={RowDivider}
      // Folders are listed first, so the first file ends the list.
      onEndReached={folders.length === entries.length ? loadMore : null}
      renderItem={({ item: folder }) => (
        <ListRow
          title={folder.name}
          leading={<FolderArtwork size={ROW_PICTURE_SIZE} />}
          trailing={<Icon name="chevronRight" color="muted" />}
          disabled={isExcluded(folder.path)}
          onPress={() => onOpen(folder.path)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.md,
  },
});
