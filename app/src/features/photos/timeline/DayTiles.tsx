import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { formatPlaybackTime } from '@tuckloft/core/format/format-duration';
import type { ItemPosition, TileRun } from '@tuckloft/core/timeline/timeline-layout';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../format/format-date';
import { Icon } from '../../../kit/Icon';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { FileThumbnail } from '../../media/FileThumbnail';
import { TILE_GAP } from '../grid-metrics';
import { MediaTile, type TileBadge } from '../MediaTile';
import { PeriodHeading } from './PeriodHeading';
import { useRowItems } from './use-timeline';
import type { TimelineSelection } from './use-timeline-selection';

interface DayTilesProps {
  spaceId: string;
  run: TileRun;
  tileSize: number;
  /** Narrows the tiles to leave a gap before the next day in the row. */
  hasTrailingGap: boolean;
  selection: TimelineSelection;
  onOpen(position: ItemPosition): void;
}

export function DayTiles({
  spaceId,
  run,
  tileSize,
  hasTrailingGap,
  selection,
  onOpen,
}: DayTilesProps) {
  const { day, dayOffset, tileCount, dayItemCount } = run;
  const colors = useColors();
  const items = useRowItems(spaceId, run, tileCount);
  const size = {
    width: tileSize - (hasTrailingGap ? spacing.sm / tileCount : 0),
    height: tileSize,
  };

  // Tiles are keyed by index, so that a recycled row keeps its views.
  function renderTile(index: number) {
    const item = items[index];
    if (!item) return <View key={index} style={[size, { backgroundColor: colors.tile }]} />;
    const { file } = item;
    const isVideo = file.category === 'video';
    const toggleItem = () => selection.toggleItem(item);
    return (
      <MediaTile
        key={index}
        label={`${isVideo ? 'Video' : 'Photo'} ${file.name}, ${formatDate(day)}`}
        size={size}
        badge={getBadge(file)}
        isSelected={selection.isActive ? selection.isSelected(item) : undefined}
        onPress={
          selection.isActive ? toggleItem : () => onOpen({ day, dayOffset: dayOffset + index })
        }
        onLongPress={toggleItem}
      >
        <FileThumbnail
          file={file}
          placeholder={null}
          fallback={<Icon name={isVideo ? 'video' : 'image'} size={32} color="muted" />}
        />
      </MediaTile>
    );
  }

  return (
    <View style={{ width: tileCount * (tileSize + TILE_GAP) - TILE_GAP }}>
      {dayOffset === 0 && (
        <PeriodHeading type="day" period={day} itemCount={dayItemCount} selection={selection} />
      )}
      <View style={styles.tiles}>
        {Array.from({ length: tileCount }, (_, index) => renderTile(index))}
      </View>
    </View>
  );
}

function getBadge({ category, durationMs, groupId }: FileEntry): TileBadge | undefined {
  if (category === 'video')
    return { icon: 'play', text: durationMs ? formatPlaybackTime(durationMs) : undefined };
  return groupId ? { icon: 'livePhoto' } : undefined;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: TILE_GAP },
});
