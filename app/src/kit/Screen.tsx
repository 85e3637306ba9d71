import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useScreenInsets } from './use-screen-insets';

/** Keeps a focused field's error and the button below it above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

type ScrollLayout = 'scroll' | 'column' | 'grouped' | 'form';

interface ScreenProps extends ScreenHeaderProps {
  /**
   * - `fill`: children fill the screen and scroll by themselves, as a FlashList does.
   * - `scroll`: scrolls, edge to edge.
   * - `column`: scrolls a padded, centred column with space between its children.
   * - `grouped`: a `column` of form groups on the grouped background.
   * - `form`: a narrower `column` of fields.
   */
  layout?: 'fill' | ScrollLayout;
  /** Stays under the header while the content scrolls, such as the offline banner. */
  banner?: ReactNode;
  /** Stays at the bottom, padded and centred, such as the main button. */
  footer?: ReactNode;
  /** Enables pull to refresh in the scrolling layouts. It must not reject. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({
  layout = 'fill',
  banner,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps) {
  const colors = useColors();
  const insets = useScreenInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: layout === 'grouped' ? colors.surface : colors.page,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <ScreenHeader {...headerProps} />
      {banner}
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollingContent layout={layout} onRefresh={onRefresh}>
          {children}
        </ScrollingContent>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

interface ScrollingContentProps extends Pick<ScreenProps, 'onRefresh' | 'children'> {
  layout: ScrollLayout;
}

function ScrollingContent({ layout, onRefresh, children }: ScrollingContentProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.scrollContent,
        layout !== 'scroll' && styles.column,
        layout === 'form' && styles.form,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.group },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.columnWidth,
    gap: spacing.group,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  form: { maxWidth: sizes.formWidth, gap: spacing.gutter },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    gap: spacing.sm,
    padding: spacing.gutter,
  },
});
