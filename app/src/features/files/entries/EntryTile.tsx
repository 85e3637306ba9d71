import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { StyleSheet, View } from 'react-native';
import { SelectionMark } from '../../../kit/SelectionMark';
import { Text } from '../../../kit/Text';
import { Touchable } from '../../../kit/Touchable';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/use-colors';
import { getPressableProps, type EntryCellProps } from './entry-cell';
import { EntryPicture } from './EntryPicture';

const PICTURE_SIZE = 84;

export function EntryTile(cell: EntryCellProps) {
  const colors = useColors();
  const { entry, isSelected } = cell;
  const isHighlighted = isSelected || cell.isDropTarget;
  return (
    <View
      id={cell.viewId}
      style={[styles.cell, isHighlighted && { backgroundColor: colors.selected }]}
    >
      <Touchable style={styles.tile} {...getPressableProps(cell)}>
        <EntryPicture entry={entry} file={cell.file} size={PICTURE_SIZE} />
        <View style={styles.text}>
          <Text variant="detail" isCentered numberOfLines={2}>
            {entry.name}
          </Text>
          <Text variant="caption" color="muted" isCentered numberOfLines={1}>
            {cell.note ?? (entry.isFolder ? 'Folder' : formatBytes(entry.sizeBytes))}
          </Text>
        </View>
        {cell.isSelecting && (
          <View style={[styles.mark, { backgroundColor: colors.page }]}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, margin: 2, borderRadius: radii.input },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  mark: { position: 'absolute', top: spacing.xs, end: spacing.xs, borderRadius: radii.capsule },
  text: { alignSelf: 'stretch' },
});
