import type { SortField } from '@tuckloft/core/contract/models/file-query';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../kit/Divider';
import { Icon } from '../../../kit/Icon';
import { Text } from '../../../kit/Text';
import { Touchable } from '../../../kit/Touchable';
import { sizes, spacing } from '../../../theme/metrics';
import { COLUMN_WIDTHS, ROW_TEXT_INSET } from '../entries/EntryRow';
import { SORT_FIELDS, SORT_LABELS, type BrowserView } from './use-browser-view';

export function ColumnHeader({ view }: { view: BrowserView }) {
  const { sort, order } = view.query;

  function renderColumn(field: SortField) {
    return (
      <Touchable
        key={field}
        aria-label={`Sort by ${SORT_LABELS[field].toLowerCase()}`}
        feedback="fade"
        onPress={() => view.sortBy(field)}
        style={[styles.column, styles[field]]}
      >
        <Text variant="detailStrong" color={field === sort ? 'text' : 'muted'}>
          {SORT_LABELS[field]}
        </Text>
        {field === sort && <Icon name={order === 'asc' ? 'arrowUp' : 'arrowDown'} size={16} />}
      </Touchable>
    );
  }

  return (
    <>
      <View style={styles.header}>{SORT_FIELDS.map(renderColumn)}</View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingStart: ROW_TEXT_INSET,
    paddingEnd: spacing.gutter + COLUMN_WIDTHS.actions,
  },
  column: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  name: { flex: 1 },
  modifiedAt: { width: COLUMN_WIDTHS.modifiedAt },
  sizeBytes: { width: COLUMN_WIDTHS.sizeBytes, justifyContent: 'flex-end' },
});
