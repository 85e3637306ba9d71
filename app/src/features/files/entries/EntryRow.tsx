import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../../format/format-date';
import { joinDetails } from '../../../format/join-details';
import { Divider } from '../../../kit/Divider';
import { IconButton } from '../../../kit/IconButton';
import { ListRow } from '../../../kit/ListRow';
import { getPressAnchor } from '../../../kit/menu/use-menu';
import { SelectionMark } from '../../../kit/SelectionMark';
import { Text } from '../../../kit/Text';
import { sizes, spacing } from '../../../theme/metrics';
import { describeEntry } from './describe-entry';
import { getPressableProps, type EntryCellProps } from './entry-cell';
import { EntryPicture } from './EntryPicture';

export const ROW_PICTURE_SIZE = 40;
export const ROW_TEXT_INSET = spacing.gutter + ROW_PICTURE_SIZE + spacing.md;
export const COLUMN_WIDTHS = {
  modifiedAt: 176,
  sizeBytes: 80,
  actions: sizes.touchTarget + spacing.sm,
};

export function RowDivider() {
  return <Divider inset={ROW_TEXT_INSET} />;
}

interface EntryRowProps extends EntryCellProps {
  /** Shows the date and size beside the name instead of under it. */
  hasColumns: boolean;
}

export function EntryRow({ hasColumns, ...cell }: EntryRowProps) {
  const { entry, note, isSelecting, isSelected } = cell;
  const size = entry.isFolder ? null : formatBytes(entry.sizeBytes);
  const narrowDetail = note ? joinDetails(size, note) : describeEntry(entry);
  const columns = hasColumns && (
    <>
      <Text variant="detail" color="muted" numberOfLines={1} style={styles.date}>
        {entry.modifiedAt ? formatDateTime(entry.modifiedAt) : '—'}
      </Text>
      <Text variant="detail" color="muted" numberOfLines={1} isTabular style={styles.size}>
        {size ?? '—'}
      </Text>
    </>
  );
  const mark = isSelecting && (
    <View style={styles.mark}>
      <SelectionMark isSelected={isSelected} />
    </View>
  );
  const menuButton = !isSelecting && (
    <IconButton
      icon="more"
      color="muted"
      label={`Actions for ${entry.name}`}
      onPress={(event) => cell.onOpenMenu(getPressAnchor(event))}
    />
  );

  return (
    <ListRow
      id={cell.viewId}
      title={entry.name}
      detail={hasColumns ? (note ?? undefined) : narrowDetail}
      leading={<EntryPicture entry={entry} file={cell.file} size={ROW_PICTURE_SIZE} />}
      trailing={
        <>
          {columns}
          {mark}
        </>
      }
      actions={menuButton}
      isSelected={isSelected || cell.isDropTarget}
      {...getPressableProps(cell)}
    />
  );
}

const styles = StyleSheet.create({
  date: { width: COLUMN_WIDTHS.modifiedAt },
  size: { width: COLUMN_WIDTHS.sizeBytes, textAlign: 'right' },
  mark: { width: COLUMN_WIDTHS.actions - spacing.md, alignItems: 'flex-end' },
});
