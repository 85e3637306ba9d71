import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { Divider } from './Divider';
import { Text } from './Text';

interface FormGroupProps {
  title?: string;
  /** A muted explanation under the rows. */
  note?: string;
  /** Rows. A divider is drawn between direct children. */
  children: ReactNode;
}

export function FormGroup({ title, note, children }: FormGroupProps) {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="detailStrong"
          color="muted"
          style={styles.text}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.rows, { backgroundColor: colors.raised, borderColor: colors.hairline }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.gutter} />}
            {row}
          </Fragment>
        ))}
      </View>
      {note ? (
        <Text variant="caption" color="muted" style={styles.text}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.gutter },
  rows: {
    overflow: 'hidden',
    borderRadius: radii.group,
    borderWidth: Platform.OS === 'ios' ? 0 : 1,
  },
});
