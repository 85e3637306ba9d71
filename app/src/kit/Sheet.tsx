import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { useLayout } from '../theme/use-layout';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SHEET_PADDING = 20;

interface SheetProps {
  title: string;
  isVisible?: boolean;
  onClose(): void;
  /**
   * - `column`: as high as its padded content, which scrolls when it must.
   * - `fill`: tall and unpadded, for children that scroll by themselves.
   */
  layout?: 'column' | 'fill';
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on phones, and a centred panel on wider screens. */
export function Sheet({
  title,
  isVisible = true,
  onClose,
  layout = 'column',
  footer,
  children,
}: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCentered = useLayout().hasTwoColumns;
  if (!isVisible) return null;

  return (
    <Overlay label={title} onClose={onClose} style={isCentered ? styles.center : styles.bottom}>
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, borderColor: colors.hairline },
          isCentered ? styles.centeredSheet : { paddingBottom: insets.bottom },
          layout === 'fill' && styles.tallSheet,
        ]}
      >
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="title" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
        </View>
        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
  centeredSheet: {
    maxWidth: sizes.formWidth,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.dialog,
  },
  tallSheet: { height: 640 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingStart: SHEET_PADDING,
    paddingBottom: spacing.xs,
  },
  fill: { flex: 1 },
  column: { gap: spacing.gutter, padding: SHEET_PADDING, paddingTop: spacing.sm },
  footer: { gap: spacing.sm, padding: SHEET_PADDING, paddingTop: spacing.sm },
});
