import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { useLayout } from '../theme/use-layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'style' | 'feedback'> {
  title: string;
  detail?: string;
  detailColor?: ColorRole;
  /** A picture or icon before the text. */
  leading?: ReactNode;
  /** Passive content after the text, such as a badge or chevron. */
  trailing?: ReactNode;
  /** Buttons beside the row. They are siblings of its pressable area, not nested in it. */
  actions?: ReactNode;
  isSelected?: boolean;
  /** Names the whole row, with its actions. */
  id?: string;
  /** Further lines under the detail, such as a progress bar. */
  children?: ReactNode;
}

/** A bare list row, pressable when given `onPress`. Lists put a `Divider` between rows. */
export function ListRow({
  title,
  detail,
  detailColor = 'muted',
  leading,
  trailing,
  actions,
  isSelected,
  id,
  children,
  ...touchableProps
}: ListRowProps) {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text numberOfLines={hasLargeText ? 2 : 1} ellipsizeMode={hasLargeText ? 'tail' : 'middle'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color={detailColor} numberOfLines={hasLargeText ? 5 : 3} isTabular>
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <View id={id} style={[styles.row, isSelected && { backgroundColor: colors.selected }]}>
      {touchableProps.onPress ? (
        <Touchable
          style={[styles.content, Boolean(actions) && styles.besideActions]}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.minRowHeight,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  besideActions: { borderTopEndRadius: radii.input, borderBottomEndRadius: radii.input },
  text: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.sm },
});
