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
      <View style={WIDTH_STYLES[layout]}>
        <ScreenHeader {...headerProps} />
        {banner}
      </View>
      {layout === 'fill' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollingContent layout={layout} hasFooter={Boolean(footer)} onRefresh={onRefresh}>
          {children}
        </ScrollingContent>
      )}
      {footer ? <View style={[styles.formWidth, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

interface ScrollingContentProps extends Pick<ScreenProps, 'onRefresh' | 'children'> {
  layout: ScrollLayout;
  hasFooter: boolean;
}

function ScrollingContent({ layout, hasFooter, onRefresh, children }: ScrollingContentProps) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isClippedByFooter = hasFooter && contentHeight > frameHeight;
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
    <View
      onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
      style={[
        styles.scrollFrame,
        isScrolled && { borderTopColor: colors.hairline },
        isClippedByFooter && { borderBottomColor: colors.hairline },
      ]}
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        // The footer may hold the screen's only controls, and a keyboard must still scroll the rest.
        tabIndex={isClippedByFooter ? 0 : undefined}
        scrollEventThrottle={16}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={[
          styles.scrollContent,
          WIDTH_STYLES[layout],
          layout !== 'scroll' && styles.column,
          layout === 'form' && styles.form,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columnWidth: { alignSelf: 'center', width: '100%', maxWidth: sizes.columnWidth },
  formWidth: { alignSelf: 'center', width: '100%', maxWidth: sizes.formWidth },
  scrollFrame: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
  },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.group },
  column: { gap: spacing.group, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
  form: { gap: spacing.gutter },
  footer: { gap: spacing.sm, padding: spacing.gutter },
});

const WIDTH_STYLES = {
  fill: null,
  scroll: null,
  column: styles.columnWidth,
  grouped: styles.columnWidth,
  form: styles.formWidth,
};
