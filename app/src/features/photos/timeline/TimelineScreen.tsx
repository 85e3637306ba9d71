import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { formatNumber } from '@tuckloft/core/format/format-count';
import type { ItemPosition } from '@tuckloft/core/timeline/timeline-layout';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../kit/Button';
import { ErrorState } from '../../../kit/ErrorState';
import { IconButton } from '../../../kit/IconButton';
import { LoadingState } from '../../../kit/LoadingState';
import { Screen } from '../../../kit/Screen';
import type { ScreenHeaderProps } from '../../../kit/ScreenHeader';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/use-layout';
import { useBackAction } from '../../files/browser/use-back-action';
import { SpaceBanner } from '../../files/SpaceBanner';
import { useSpaceChanges } from '../../files/use-space-changes';
import { ViewerModal } from '../../media/ViewerModal';
import { NoSpaceState } from '../../spaces/NoSpaceState';
import { SpaceCapsule } from '../../spaces/SpaceCapsule';
import { useSelectedSpace } from '../../spaces/use-selected-space';
import { BackupStatusButton } from '../backup/BackupStatusButton';
import { EmptyTimeline } from './EmptyTimeline';
import { RestoreNotice } from './RestoreNotice';
import { TimelineGrid } from './TimelineGrid';
import { TimelineViewer } from './TimelineViewer';
import { useItemActions } from './use-item-actions';
import { useTimelineDays } from './use-timeline';
import { useTimelineSelection } from './use-timeline-selection';

export function TimelineScreen() {
  const { selection, selectSpace } = useSelectedSpace('photos');
  if (!selection) {
    return (
      <Screen title="Photos" hasLargeTitle>
        <NoSpaceState />
      </Screen>
    );
  }
  return (
    <SpaceTimeline key={selection.space.id} location={selection} onSelectSpace={selectSpace} />
  );
}

interface SpaceTimelineProps {
  location: SpaceLocation;
  onSelectSpace(spaceId: string): void;
}

function SpaceTimeline({ location, onSelectSpace }: SpaceTimelineProps) {
  const spaceId = location.space.id;
  const { data: days, error, refetch } = useTimelineDays(spaceId);
  const selection = useTimelineSelection(spaceId);
  const { getActions, restoreTask } = useItemActions(location, {
    onStart: selection.stopSelecting,
  });
  const [viewedPosition, setViewedPosition] = useState<ItemPosition | null>(null);
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const { hasSidebar, hasLargeText } = useLayout();
  const closeViewer = () => setViewedPosition(null);
  useSpaceChanges(spaceId);
  useBackAction(selection.isActive ? selection.stopSelecting : null);

  function getHeaderProps(): ScreenHeaderProps {
    if (selection.isActive) {
      const files = selection.items.map(({ file }) => file);
      return {
        title: files.length === 0 ? 'Select items' : `${formatNumber(files.length)} selected`,
        leading: (
          <IconButton icon="close" label="Stop selecting" onPress={selection.stopSelecting} />
        ),
        actions: getActions(files).map((action) =>
          hasSidebar ? (
            <Button
              key={action.label}
              variant="plain"
              size="small"
              isDisabled={files.length === 0}
              {...action}
            />
          ) : (
            <IconButton key={action.label} isDisabled={files.length === 0} {...action} />
          ),
        ),
      };
    }
    return {
      title: 'Photos',
      hasLargeTitle: true,
      actions: days?.length ? (
        <>
          <IconButton
            icon="calendar"
            label="Go to month"
            onPress={() => setIsMonthSheetOpen(true)}
          />
          <IconButton icon="select" label="Select" onPress={selection.startSelecting} />
        </>
      ) : null,
    };
  }

  function renderContent() {
    if (error)
      return <ErrorState title="Photos could not be loaded" error={error} onRetry={refetch} />;
    if (!days) return <LoadingState />;
    if (days.length === 0) return <EmptyTimeline {...location} />;
    return (
      <TimelineGrid
        spaceId={spaceId}
        days={days}
        selection={selection}
        isMonthSheetOpen={isMonthSheetOpen}
        onMonthSheetClose={() => setIsMonthSheetOpen(false)}
        onOpen={setViewedPosition}
      />
    );
  }

  return (
    <Screen
      {...getHeaderProps()}
      banner={<SpaceBanner node={location.node} offlineDetail="Showing saved thumbnails." />}
    >
      <View style={[styles.toolbar, hasLargeText && styles.wrapping]}>
        <SpaceCapsule selection={location} onSelect={onSelectSpace} />
        <BackupStatusButton />
      </View>
      <RestoreNotice task={restoreTask} />
      {renderContent()}
      {viewedPosition && days && (
        <ViewerModal onClose={closeViewer}>
          <TimelineViewer
            location={location}
            days={days}
            initialPosition={viewedPosition}
            onClose={closeViewer}
          />
        </ViewerModal>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap' },
});
