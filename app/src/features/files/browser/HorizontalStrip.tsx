import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { sizes, spacing } from '../../../theme/metrics';

interface HorizontalStripProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** One row of controls that scrolls sideways when it does not fit. */
export function HorizontalStrip({ contentContainerStyle, ...props }: HorizontalStripProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
  },
});
