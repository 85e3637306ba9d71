import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { formatPlaybackTime } from '@tuckloft/core/format/format-duration';
import type { ItemPosition } from '@tuckloft/core/timeline/timeline-layout';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../format/format-date';
import { Icon } from '../../../kit/Icon';
import { useColors } from '../../../theme/use-colors';
import { FileThumbnail } from '../../media/FileThumbnail';
import { TILE_GAP } from '../grid-metrics';
import { MediaTile, type TileBadge } from '../MediaTile';
import { useRowItems } from './use-timeline';
import type { TimelineSelection } from './use-timeline-selection';

interface TileRowProps extends ItemPosition {
  spaceId: string;
  itemCount: number;
  tileSize: number;
  selection: TimelineSelection;
  onOpen(position: ItemPosition): void;
}

export function TileRow({
  spaceId,
  day,
  dayOffset,
  itemCount,
  tileSize,
  selection,
  onOpen,
}: TileRowProps) {
  const colors = useColors();
  const items = useRowItems(spaceId, { day, dayOffset }, itemCount);

  // Tiles are keyed by column, so that a recycled row keeps its views.
  function renderTile(columnIndex: number) {
    const item = items[columnIndex];
    if (!item) {
      return (
        <View
          key={columnIndex}
          style={{ width: tileSize, height: tileSize, backgroundColor: colors.tile }}
        />
      );
    }
    const { file } = item;
    const isVideo = file.category === 'video';
    const toggleItem = () => selection.toggleItem(item);
    return (
      <MediaTile
        key={columnIndex}
        label={`${isVideo ? 'Video' : 'Photo'} ${file.name}, ${formatDate(day)}`}
        size={tileSize}
        badge={getBadge(file)}
        isSelected={selection.isActive ? selection.isSelected(item) : undefined}
        onPress={
          selection.isActive
            ? toggleItem
            : () => onOpen({ day, dayOffset: dayOffset + columnIndex })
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
    <View style={styles.row}>
      {Array.from({ length: itemCount }, (_, columnIndex) => renderTile(columnIndex))}
    </View>
  );
}

function getBadge({ category, durationMs, groupId }: FileEntry): TileBadge | undefined {
  if (category === 'video')
    return { icon: 'play', text: durationMs ? formatPlaybackTime(durationMs) : undefined };
  return groupId ? { icon: 'livePhoto' } : undefined;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
