import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { getItemIndex, type ItemPosition } from '@tuckloft/core/timeline/timeline-layout';
import { listCompanions, type TimelineDay } from '@tuckloft/core/timeline/timeline-queries';
import { useState } from 'react';
import { useAccount } from '../../../account/use-account';
import { useToast } from '../../../kit/toast/use-toast';
import { openFileContent } from '../../files/space-source';
import { MediaViewer } from '../../media/MediaViewer';
import { Viewer } from '../../media/Viewer';
import type { ViewerAction, ViewerItem } from '../../media/viewer-item';
import { RestoreNotice } from './RestoreNotice';
import { useItemActions } from './use-item-actions';
import { useTimelineSnapshot } from './use-timeline-snapshot';

interface TimelineViewerProps {
  location: SpaceLocation;
  days: TimelineDay[];
  initialPosition: ItemPosition;
  onClose(): void;
}

/** Pages through the whole Timeline. Render it inside a `ViewerModal`. */
export function TimelineViewer({ location, days, initialPosition, onClose }: TimelineViewerProps) {
  const account = useAccount();
  const { showToast, showError } = useToast();
  const [index, setIndex] = useState(() => getItemIndex(days, initialPosition));
  const [liveClip, setLiveClip] = useState<FileEntry | null>(null);
  const snapshot = useTimelineSnapshot(location.space.id, days, index);
  const currentIndex = Math.min(index, snapshot.itemCount - 1);
  const { getActions, restoreTask } = useItemActions(location, {
    onDeleted: () => (snapshot.itemCount === 1 ? onClose() : snapshot.removeItem(currentIndex)),
  });

  const toViewerItem = (file: FileEntry, localTime?: string): ViewerItem => ({
    ...file,
    file,
    localTime,
    openContent: () => openFileContent(account, file),
  });

  function getItem(itemIndex: number): ViewerItem | undefined {
    const item = snapshot.getItem(itemIndex);
    return item && toViewerItem(item.file, item.localTime);
  }

  async function playLiveClip(file: FileEntry): Promise<void> {
    const [clip] = await listCompanions(account.database, file.spaceId, [file]);
    if (clip) setLiveClip(clip);
    else showToast('The moving part of this photo is not backed up');
  }

  function getViewerActions({ file }: ViewerItem): ViewerAction[] {
    if (!file) return [];
    const liveAction: ViewerAction = {
      label: 'Play Live',
      icon: 'livePhoto',
      onPress: () => void playLiveClip(file).catch(showError),
    };
    return file.groupId ? [liveAction, ...getActions([file])] : getActions([file]);
  }

  return (
    <>
      <Viewer
        itemCount={snapshot.itemCount}
        index={currentIndex}
        getItem={getItem}
        getActions={getViewerActions}
        notice={<RestoreNotice task={restoreTask} />}
        onIndexChange={setIndex}
        onClose={onClose}
      />
      {liveClip && (
        <MediaViewer
          itemCount={1}
          initialIndex={0}
          getItem={() => toViewerItem(liveClip)}
          onClose={() => setLiveClip(null)}
        />
      )}
    </>
  );
}
